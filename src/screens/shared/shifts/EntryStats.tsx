import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, DetailRow, Row, Stat } from '@/components';
import type { ShiftWithEntry } from '@/hooks/shifts';
import {
  formatDistance,
  formatDuration,
  formatTime,
  formatZoneSuffix,
  parseDateTime,
} from '@/utils';

/** Below this window width, three figures of the usual size would wrap. */
const MIN_WIDTH_FOR_MEDIUM_STATS = 375;

/** The times of an entry: so far while it is open, and in total once it is closed. */
export function EntryStats({ shift }: { shift: ShiftWithEntry }): ReactElement {
  const size =
    useWindowDimensions().width < MIN_WIDTH_FOR_MEDIUM_STATS
      ? 'small'
      : 'medium';
  const stats = buildStats(shift);
  // Times that name their zone do not fit side by side.
  const namesZone =
    formatZoneSuffix(
      parseDateTime(shift.timeEntry.checkInAt, shift.location.timezone),
    ) !== '';

  return namesZone ? (
    <Column gap="sm">
      {stats.map((stat) => (
        <DetailRow {...stat} key={stat.label} />
      ))}
    </Column>
  ) : (
    <Row align="flex-start" gap="sm" wrap>
      {stats.map((stat) => (
        <Stat {...stat} key={stat.label} size={size} />
      ))}
    </Row>
  );
}

function buildStats({
  endsAt,
  location,
  timeEntry,
}: ShiftWithEntry): { label: string; value: string }[] {
  const { actualMinutes, checkInAt, checkInDistanceM, checkOutAt } = timeEntry;
  const stats = [
    { label: 'Checked in', value: formatTime(checkInAt, location.timezone) },
    {
      label: checkOutAt ? 'Checked out' : 'Shift ends',
      value: formatTime(checkOutAt ?? endsAt, location.timezone),
    },
  ];
  if (actualMinutes !== null) {
    stats.push({ label: 'Worked', value: formatDuration(actualMinutes) });
  } else if (checkInDistanceM !== null) {
    stats.push({
      label: 'From the pin',
      value: formatDistance(checkInDistanceM),
    });
  }
  return stats;
}
