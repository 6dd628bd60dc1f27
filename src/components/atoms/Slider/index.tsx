import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { createThemedStyles, radius, sizes } from '@/assets/theme';

const THUMB_SIZE = 26;

type Props = {
  disabled?: boolean;
  /** Read by screen readers only, as is `valueText`. */
  label: string;
  max: number;
  min: number;
  onChange: (value: number) => void;
  step: number;
  value: number;
  valueText: string;
};

export function Slider({
  disabled = false,
  label,
  max,
  min,
  onChange,
  step,
  value,
  valueText,
}: Props): ReactElement {
  const styles = useStyles();
  const [travelWidth, setTravelWidth] = useState(1);
  const thumbOffset = clamp((value - min) / (max - min), 0, 1) * travelWidth;

  function selectValue(rawValue: number): void {
    const nextValue = clamp(
      min + Math.round((rawValue - min) / step) * step,
      min,
      max,
    );
    if (!disabled && nextValue !== value) {
      onChange(nextValue);
    }
  }

  function selectPosition({ x }: { x: number }): void {
    selectValue(min + ((x - THUMB_SIZE / 2) / travelWidth) * (max - min));
  }

  const gesture = useCompetingGestures(
    usePanGesture({
      activeOffsetX: [-4, 4],
      onUpdate: selectPosition,
      runOnJS: true,
    }),
    useTapGesture({ onActivate: selectPosition, runOnJS: true }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        accessible
        aria-disabled={disabled}
        aria-label={label}
        aria-valuemax={max}
        aria-valuemin={min}
        aria-valuenow={value}
        aria-valuetext={valueText}
        onAccessibilityAction={({ nativeEvent }) =>
          selectValue(
            value + (nativeEvent.actionName === 'increment' ? step : -step),
          )
        }
        onLayout={({ nativeEvent }) =>
          setTravelWidth(Math.max(1, nativeEvent.layout.width - THUMB_SIZE))
        }
        role="slider"
        style={[styles.container, disabled && styles.disabled]}
      >
        <View style={styles.track}>
          <View style={[styles.bar, { width: thumbOffset + THUMB_SIZE / 2 }]} />
        </View>
        <View style={[styles.thumb, { left: thumbOffset }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.accent, height: '100%' },
  container: { height: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: 0.5 },
  thumb: {
    backgroundColor: colors.onAction,
    borderColor: colors.accent,
    borderRadius: radius.full,
    borderWidth: 4,
    height: THUMB_SIZE,
    position: 'absolute',
    width: THUMB_SIZE,
  },
  track: {
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.full,
    height: 6,
    overflow: 'hidden',
  },
}));
