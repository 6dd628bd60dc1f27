import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationMs, spacing } from '@/assets/theme';

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Fades and raises its children on mount, unless the phone asks for reduced motion. */
export function FadeIn({ children, style }: Props): ReactElement {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.sm }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs.normal }));
  }, [progress]);

  return <Animated.View style={[style, entryStyle]}>{children}</Animated.View>;
}
