import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import {
  getTintColor,
  getToneColor,
  spacing,
  useTheme,
  type StatusTone,
} from '@/assets/theme';

const RING_SIZES = {
  large: { diameter: 270, strokeWidth: 14 },
  medium: { diameter: 160, strokeWidth: 12 },
  small: { diameter: 64, strokeWidth: 6 },
} as const;

type Props = {
  /** Centered in the ring. It states the value, since the ring is hidden from screen readers. */
  children: ReactNode;
  /** From 0 to 1. */
  progress: number;
  size?: keyof typeof RING_SIZES;
  tone?: StatusTone;
};

export function ProgressRing({
  children,
  progress,
  size = 'large',
  tone = 'positive',
}: Props): ReactElement {
  const { colors } = useTheme();
  const { diameter, strokeWidth } = RING_SIZES[size];
  const center = diameter / 2;
  const circle = {
    cx: center,
    cy: center,
    fill: 'none',
    r: center - strokeWidth / 2,
    strokeWidth,
  };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View style={[styles.container, { height: diameter, width: diameter }]}>
      <View aria-hidden style={styles.ring}>
        <Svg height={diameter} width={diameter}>
          <Circle {...circle} stroke={getTintColor(colors, 'accent')} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={getToneColor(colors, tone)}
              strokeDasharray={[
                circumference * clamp(progress, 0, 1),
                circumference,
              ]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.xs,
    justifyContent: 'center',
  },
  // An SVG circle starts at three o'clock.
  ring: {
    left: 0,
    position: 'absolute',
    top: 0,
    transform: [{ rotate: '-90deg' }],
  },
});
