import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Ticket from 'lucide-react-native/icons/ticket';
import type { DateTime } from 'luxon';
import type { ReactElement } from 'react';

import { ListCard, ListRow, type ListRowProps } from '@/components';
import type { Schema } from '@/data';
import { useIsReadOnly, useMembership } from '@/hooks/session';
import { hasCheckInOpened, hasOpenEntry } from '@/hooks/shifts';

const EDITABLE_STATUSES = new Set<Schema<'ShiftStatus'>>([
  'checked_in',
  'late',
  'scheduled',
]);

interface Props {
  now: DateTime;
  shift: Schema<'Shift'>;
}

export function ManagerActions({ now, shift }: Props): null | ReactElement {
  const navigation = useNavigation();
  const { memberId, role } = useMembership();
  const canWrite = !useIsReadOnly();
  const { bookingId, id: shiftId, status, timeEntry } = shift;
  const canWriteEntry =
    canWrite && (role === 'owner' || shift.memberId !== memberId);

  const candidates: (false | ListRowProps)[] = [
    canWriteEntry &&
      !timeEntry &&
      status !== 'cancelled' &&
      hasCheckInOpened(shift, now) && {
        icon: ClockPlus,
        onPress: () => navigation.navigate('TimeEntryForm', { shiftId }),
        subtitle: 'For a dead phone or no signal',
        title: 'Add time entry',
      },
    canWriteEntry &&
      hasOpenEntry(shift) && {
        icon: ClockPlus,
        onPress: () => navigation.navigate('TimeEntryForm', { shiftId }),
        subtitle: 'For a dead phone or no signal',
        title: 'Add check-out time',
      },
    bookingId !== null && {
      icon: Ticket,
      onPress: () => navigation.navigate('BookingDetail', { bookingId }),
      title: 'Open booking',
    },
    canWrite &&
      EDITABLE_STATUSES.has(status) && {
        icon: CalendarClock,
        onPress: () => navigation.navigate('ShiftForm', { shiftId }),
        title: 'Edit shift',
      },
  ];
  const rows = candidates.filter((row) => row !== false);

  return rows.length === 0 ? null : (
    <ListCard>
      {rows.map((row) => (
        <ListRow {...row} key={row.title} />
      ))}
    </ListCard>
  );
}
