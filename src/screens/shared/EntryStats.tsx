import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Row, Stat } from '@/components';
import type { ShiftWithEntry } from '@/hooks/shifts';
import { formatDistance, formatDuration, formatTime } from '@/utils';

/** Below this window width, three figures of the usual size would wrap. */
const MIN_WIDTH_FOR_MEDIUM_STATS = 375;

/** The times of an entry: so far while it is open, and in total once it is closed. */
export function EntryStats({ shift }: { shift: ShiftWithEntry }): ReactElement {
  const { actualMinutes, checkInAt, checkInDistanceM, checkOutAt } =
    shift.timeEntry;
  const { timezone } = shift.location;
  const size =
    useWindowDimensions().width < MIN_WIDTH_FOR_MEDIUM_STATS
      ? 'small'
      : 'medium';

  return (
    <Row align="flex-start" gap="sm">
      <Stat
        label="Checked in"
        size={size}
        value={formatTime(checkInAt, timezone)}
      />
      <Stat
        label={checkOutAt ? 'Checked out' : 'Shift ends'}
        size={size}
        value={formatTime(checkOutAt ?? shift.endsAt, timezone)}
      />
      {actualMinutes !== null && (
        <Stat
          label="Worked"
          size={size}
          value={formatDuration(actualMinutes)}
        />
      )}
      {actualMinutes === null && checkInDistanceM !== null && (
        <Stat
          label="From the pin"
          size={size}
          value={formatDistance(checkInDistanceM)}
        />
      )}
    </Row>
  );
}
