import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  getToneColor,
  typography,
  useTheme,
  type TextVariant,
  type Tone,
} from '@/assets/theme';

type Props = TextProps & {
  align?: 'center' | 'left' | 'right';
  /** Takes the remaining width of a row, and wraps within it. */
  fill?: boolean;
  tabular?: boolean;
  tone?: Tone;
  variant?: TextVariant;
};

// Large variants scale less, as the platforms' own titles do.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.2,
  section: 1.7,
  title: 1.5,
};

export function AppText({
  align,
  fill = false,
  style,
  tabular = false,
  tone = 'default',
  variant = 'body',
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: getToneColor(colors, tone), textAlign: align },
        fill ? styles.fill : styles.shrink,
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, maxWidth: '100%', minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
});
