import Ban from 'lucide-react-native/icons/ban';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import UserX from 'lucide-react-native/icons/user-x';
import type { ComponentProps, ReactElement } from 'react';

import { StatusChip } from '@/components';
import type { Schema } from '@/data';

const APPEARANCES = {
  cancelled: { icon: Ban, label: 'Cancelled', tone: 'muted' },
  checked_in: { icon: Check, label: 'Checked in', tone: 'positive' },
  declined: { icon: Ban, label: 'Declined', tone: 'negative' },
  done: { icon: CheckCheck, label: 'Done', tone: 'muted' },
  late: { icon: ClockAlert, label: 'Late', tone: 'caution' },
  no_show: { icon: UserX, label: 'No-show', tone: 'negative' },
  scheduled: { icon: Calendar, label: 'Scheduled', tone: 'accent' },
} satisfies Record<
  'declined' | Schema<'ShiftStatus'>,
  ComponentProps<typeof StatusChip>
>;

interface Props {
  shift: { declinedAt?: null | string; status: Schema<'ShiftStatus'> };
}

export function ShiftStatusChip({ shift }: Props): ReactElement {
  return (
    <StatusChip
      {...APPEARANCES[shift.declinedAt ? 'declined' : shift.status]}
    />
  );
}
