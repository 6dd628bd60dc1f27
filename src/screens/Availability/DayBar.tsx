import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { createThemedStyles, radius } from '@/assets/theme';

import {
  getDaySpan,
  MINUTES_PER_DAY,
  type DaySchedule,
  type TimeRange,
} from './weeklyRules';

const BAR_HEIGHT = 6;

/** A day from midnight to midnight, filled where the member is available. */
export function DayBar({ schedule }: { schedule: DaySchedule }): ReactElement {
  const styles = useStyles();
  const { blockedRanges, carryOver, ranges } = schedule;

  return (
    <View aria-hidden style={styles.track}>
      {carryOver && (
        <View
          style={[styles.segment, styles.carryOver, positionRange(carryOver)]}
        />
      )}
      {ranges.map((range, index) => (
        <View key={index} style={[styles.segment, positionRange(range)]} />
      ))}
      {blockedRanges.map((range, index) => (
        <View
          key={index}
          style={[styles.segment, styles.blocked, positionRange(range)]}
        />
      ))}
    </View>
  );
}

function positionRange(range: TimeRange): ViewStyle {
  const { end, start } = getDaySpan(range);
  return {
    left: `${(100 * start) / MINUTES_PER_DAY}%`,
    width: `${(100 * (end - start)) / MINUTES_PER_DAY}%`,
  };
}

const useStyles = createThemedStyles((colors) => ({
  blocked: { backgroundColor: colors.surfaceRaised, borderRadius: 0 },
  carryOver: { opacity: 0.45 },
  segment: {
    backgroundColor: colors.accent,
    borderRadius: radius.full,
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    position: 'absolute',
  },
  track: {
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.full,
    height: BAR_HEIGHT,
    overflow: 'hidden',
  },
}));
