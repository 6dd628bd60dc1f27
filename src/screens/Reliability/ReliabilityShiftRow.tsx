import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { DateTile, ListRow, StatusChip } from '@/components';
import type { Schema } from '@/data';
import { getEventTitle, ShiftStatusChip } from '@/screens/shared';
import { formatDuration, formatTime, getMinutesBetween } from '@/utils';

type ReliabilityShift = Schema<'ReliabilityShift'>;

export function ReliabilityShiftRow({
  shift,
}: {
  shift: ReliabilityShift;
}): ReactElement {
  const navigation = useNavigation();
  const { outcome, shiftId, startsAt, timezone } = shift;

  return (
    <ListRow
      leading={<DateTile caption="month" date={startsAt} timeZone={timezone} />}
      onPress={() => navigation.navigate('TimesheetDetail', { shiftId })}
      subtitle={describeArrival(shift)}
      title={getEventTitle(shift)}
      trailing={
        outcome === 'on_time' ? (
          <StatusChip icon={Check} label="On time" tone="positive" />
        ) : (
          <ShiftStatusChip shift={{ status: outcome }} />
        )
      }
    />
  );
}

function describeArrival({
  checkInAt,
  outcome,
  startsAt,
  timezone,
}: ReliabilityShift): string {
  if (checkInAt === null) {
    return `Due at ${formatTime(startsAt, timezone)}`;
  }
  return outcome === 'late'
    ? `${formatDuration(getMinutesBetween(startsAt, checkInAt))} after the start`
    : `In at ${formatTime(checkInAt, timezone)}`;
}
