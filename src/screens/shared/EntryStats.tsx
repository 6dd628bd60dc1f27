import type { ReactElement } from 'react';

import { Row, Stat } from '@/components';
import type { ShiftWithEntry } from '@/hooks/shifts';
import { formatDistance, formatDuration, formatTime } from '@/utils';

/** The times of an entry: so far while it is open, and in total once it is closed. */
export function EntryStats({ shift }: { shift: ShiftWithEntry }): ReactElement {
  const { actualMinutes, checkInAt, checkInDistanceM, checkOutAt } =
    shift.timeEntry;
  const { timezone } = shift.location;

  return (
    <Row align="flex-start" gap="sm">
      <Stat label="Checked in" value={formatTime(checkInAt, timezone)} />
      <Stat
        label={checkOutAt ? 'Checked out' : 'Ends'}
        value={formatTime(checkOutAt ?? shift.endsAt, timezone)}
      />
      {actualMinutes !== null && (
        <Stat label="Worked" value={formatDuration(actualMinutes)} />
      )}
      {actualMinutes === null && checkInDistanceM !== null && (
        <Stat label="From the pin" value={formatDistance(checkInDistanceM)} />
      )}
    </Row>
  );
}
