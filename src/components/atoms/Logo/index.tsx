import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';

import { brandColor, useTheme } from '@/assets/theme';

const LOGO_SIZES = { large: 72, small: 40 } as const;

type Props = { size?: keyof typeof LOGO_SIZES };

export function Logo({ size = 'large' }: Props): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg
        height={LOGO_SIZES[size]}
        viewBox="0 0 72 72"
        width={LOGO_SIZES[size]}
      >
        <Rect fill={brandColor} height={72} rx={20} width={72} />
        <Ellipse
          cx={36}
          cy={54}
          fill="none"
          rx={19}
          ry={6.5}
          stroke={colors.onAction}
          strokeOpacity={0.55}
          strokeWidth={2.5}
        />
        <Path
          d="M36 12c-8.3 0-15 6.6-15 14.8C21 37.5 36 54 36 54s15-16.5 15-27.2C51 18.6 44.3 12 36 12z"
          fill={colors.onAction}
        />
        <Path
          d="m29.5 27.5 4.5 4.5 8.5-9"
          fill="none"
          stroke={brandColor}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeWidth={3.5}
        />
      </Svg>
    </View>
  );
}
