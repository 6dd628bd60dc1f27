import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/assets/theme';
import {
  AppText,
  Button,
  Column,
  DateTimeInput,
  IconButton,
  Row,
} from '@/components';

import { formatRange, type TimeRange } from './weeklyRules';

const MAX_RANGE_COUNT = 6;
const EVENING: TimeRange = { endTime: '23:00', startTime: '17:00' };
const MORNING: TimeRange = { endTime: '12:00', startTime: '09:00' };

export const DEFAULT_RANGES = [EVENING];

interface Props {
  onChange: (ranges: TimeRange[]) => void;
  ranges: readonly TimeRange[];
}

export function RangeEditor({ onChange, ranges }: Props): ReactElement {
  const hasEvening = ranges.some(
    ({ startTime }) => startTime >= MORNING.endTime,
  );

  function updateRange(index: number, changes: Partial<TimeRange>): void {
    onChange(
      ranges.map((range, otherIndex) =>
        otherIndex === index ? { ...range, ...changes } : range,
      ),
    );
  }

  return (
    <Column gap="xs">
      {ranges.map((range, index) => (
        <View key={index}>
          <Row style={styles.heading}>
            <AppText fill variant="bodyStrong">
              {formatRange(range)}
            </AppText>
            {ranges.length > 1 && (
              <IconButton
                icon={Trash}
                label={`Remove ${formatRange(range)}`}
                onPress={() =>
                  onChange(
                    ranges.filter((_, otherIndex) => otherIndex !== index),
                  )
                }
                tone="muted"
                variant="plain"
              />
            )}
          </Row>
          <Row gap="sm" wrap>
            <View style={styles.time}>
              <DateTimeInput
                label="From"
                mode="time"
                onChange={(startTime) => updateRange(index, { startTime })}
                value={range.startTime}
              />
            </View>
            <AppText tone="muted">to</AppText>
            <View style={styles.time}>
              <DateTimeInput
                label="Until"
                mode="time"
                onChange={(endTime) => updateRange(index, { endTime })}
                value={range.endTime}
              />
            </View>
          </Row>
        </View>
      ))}
      {ranges.length < MAX_RANGE_COUNT && (
        <Row>
          <Button
            icon={Plus}
            label="Add more hours"
            onPress={() =>
              onChange([...ranges, hasEvening ? MORNING : EVENING])
            }
            variant="link"
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget },
  time: { flexBasis: 124, flexGrow: 1 },
});
