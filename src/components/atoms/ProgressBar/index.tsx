import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import {
  createThemedStyles,
  durationMs,
  getToneColor,
  radius,
  useTheme,
  type StatusTone,
} from '@/assets/theme';

type Props = {
  /** Read by screen readers only. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  tone?: StatusTone;
};

export function ProgressBar({
  label,
  progress,
  tone = 'accent',
}: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  const width = `${String(percent)}%` as `${number}%`;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(width, { duration: durationMs.slow }),
  }));

  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      role="progressbar"
      style={styles.track}
    >
      <Animated.View
        style={[
          styles.bar,
          { backgroundColor: getToneColor(colors, tone) },
          widthStyle,
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderRadius: radius.full, height: '100%' },
  track: {
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.full,
    height: 6,
    overflow: 'hidden',
  },
}));
