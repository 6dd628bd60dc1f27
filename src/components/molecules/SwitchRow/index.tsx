import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import {
  applyOpacity,
  createThemedStyles,
  durationMs,
  radius,
} from '@/assets/theme';
import { Touchable, type IconComponent } from '@/components/atoms';

import { ListRow, ROW_HIT_SLOP } from '../ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

type Props = {
  disabled?: boolean;
  icon?: IconComponent;
  onChange: (value: boolean) => void;
  subtitle?: string;
  title: string;
  value: boolean;
};

/** The whole row is the switch, so that its target is large and a screen reader stops on it once. */
export function SwitchRow({
  disabled = false,
  onChange,
  value,
  ...rowProps
}: Props): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: durationMs.fast,
        }),
      },
    ],
  }));

  return (
    <Touchable
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      aria-label={rowProps.title}
      disabled={disabled}
      hitSlop={ROW_HIT_SLOP}
      onPress={() => onChange(!value)}
      role="switch"
      style={disabled && styles.disabled}
    >
      <ListRow
        {...rowProps}
        control={
          <View style={[styles.track, value && styles.checked]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  checked: { backgroundColor: colors.actionFill },
  disabled: { opacity: 0.6 },
  thumb: {
    backgroundColor: colors.onAction,
    borderRadius: radius.full,
    height: THUMB_SIZE,
    width: THUMB_SIZE,
  },
  track: {
    backgroundColor: applyOpacity(colors.foregroundMuted, 0.4),
    borderRadius: radius.full,
    padding: TRACK_PADDING,
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
  },
}));
