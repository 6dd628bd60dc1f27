import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getToneColor, useTheme, type Tone } from '@/assets/theme';

const ICON_SIZES = { large: 24, medium: 20, small: 14, xlarge: 32 } as const;

export type IconComponent = LucideIcon;

type Props = {
  icon: IconComponent;
  size?: keyof typeof ICON_SIZES;
  tone?: Tone;
};

/** A decorative icon, hidden from screen readers: the text or control beside it carries the label. */
export function Icon({
  icon: Glyph,
  size = 'medium',
  tone = 'muted',
}: Props): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph
        color={getToneColor(colors, tone)}
        size={ICON_SIZES[size]}
        strokeWidth={size === 'small' ? 2.2 : 1.8}
      />
    </View>
  );
}
