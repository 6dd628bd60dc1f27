import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, useTheme } from '@/assets/theme';

const PULSE_DURATION_MS = 800;

type Props = {
  height?: number;
  shape?: keyof typeof radius;
  width?: DimensionValue;
};

export function SkeletonBlock({
  height = 14,
  shape = 'full',
  width = '100%',
}: Props): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[
        {
          backgroundColor: colors.surfaceRaised,
          borderRadius: radius[shape],
          height,
          width,
        },
        pulseStyle,
      ]}
    />
  );
}
