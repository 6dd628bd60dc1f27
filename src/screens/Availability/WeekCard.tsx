import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/assets/theme';
import {
  AppText,
  Card,
  Column,
  Icon,
  Row,
  SkeletonBlock,
  SkeletonGroup,
  Touchable,
} from '@/components';

import { DayBar } from './DayBar';
import {
  describeDay,
  getDaySchedule,
  WEEKDAYS,
  type DaySchedule,
  type Rule,
  type Weekday,
} from './weeklyRules';

const NAME_WIDTH = 38;

interface Props {
  /** Without it, the card is read-only. */
  onEditDay?: (weekday: Weekday) => void;
  rules: readonly Rule[];
}

export function WeekCard({ onEditDay, rules }: Props): ReactElement {
  return (
    <Card gap="none" style={styles.card}>
      {WEEKDAYS.map((weekday) => (
        <DayRow
          key={weekday.number}
          onPress={onEditDay && (() => onEditDay(weekday))}
          schedule={getDaySchedule(rules, weekday.number)}
          weekday={weekday}
        />
      ))}
    </Card>
  );
}

export function WeekSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card gap="none" style={styles.card}>
        {WEEKDAYS.map(({ number }) => (
          <Row key={number} style={styles.row}>
            <SkeletonBlock width={NAME_WIDTH} />
            <Column fill gap="sm">
              <SkeletonBlock height={10} width="40%" />
              <SkeletonBlock height={6} />
            </Column>
          </Row>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

function DayRow({
  onPress,
  schedule,
  weekday,
}: {
  onPress: (() => void) | undefined;
  schedule: DaySchedule;
  weekday: Weekday;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  const description = describeDay(schedule);
  const label = `${weekday.name}: ${description}`;
  const hasRanges = schedule.ranges.length > 0;
  const content = (
    <Row style={styles.row}>
      <AppText style={{ width: NAME_WIDTH * fontScale }} variant="bodyStrong">
        {weekday.shortName}
      </AppText>
      <Column fill gap="sm">
        <AppText tone={hasRanges ? 'default' : 'muted'} variant="caption">
          {description}
        </AppText>
        <DayBar schedule={schedule} />
      </Column>
      {onPress && <Icon icon={hasRanges ? ChevronRight : Plus} />}
    </Row>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  row: { minHeight: 52, paddingVertical: spacing.sm },
});
