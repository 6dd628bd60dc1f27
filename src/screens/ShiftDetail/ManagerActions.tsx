import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Ticket from 'lucide-react-native/icons/ticket';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';

import { ListCard, ListRow, type ListRowProps } from '@/components';
import type { Schema } from '@/data';
import { useIsReadOnly } from '@/hooks/session';
import { hasCheckInOpened, hasOpenEntry } from '@/hooks/shifts';
import { useTimesheetDetail } from '@/hooks/timesheets';
import { ExcuseNoShowSheet, RemoveShiftSheet } from '@/screens/shared';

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
  const canWrite = !useIsReadOnly();
  const [openSheet, setOpenSheet] = useState<'excuse' | 'remove' | null>(null);
  const { bookingId, id: shiftId, status, timeEntry } = shift;
  const canWriteEntry = useTimesheetDetail(shiftId).data?.row.canEdit ?? false;

  const candidates: (false | ListRowProps)[] = [
    canWriteEntry &&
      !timeEntry &&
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
    canWrite &&
      status === 'no_show' && {
        icon: UserCheck,
        onPress: () => setOpenSheet('excuse'),
        subtitle: 'Takes it off their record',
        title: 'Excuse no-show',
      },
    canWrite &&
      status === 'scheduled' && {
        icon: UserMinus,
        onPress: () => setOpenSheet('remove'),
        title: 'Remove from shift',
        tone: 'negative',
      },
  ];
  const rows = candidates.filter((row) => row !== false);
  const sheetProps = { onClose: () => setOpenSheet(null), shift };

  return rows.length === 0 ? null : (
    <>
      <ListCard>
        {rows.map((row) => (
          <ListRow {...row} key={row.title} />
        ))}
      </ListCard>
      {openSheet === 'excuse' && <ExcuseNoShowSheet {...sheetProps} />}
      {openSheet === 'remove' && (
        <RemoveShiftSheet
          {...sheetProps}
          onRemoved={() => navigation.goBack()}
        />
      )}
    </>
  );
}
