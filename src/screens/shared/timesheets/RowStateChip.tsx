import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentProps, ReactElement } from 'react';

import { StatusChip } from '@/components';
import type { Schema } from '@/data';

import { ShiftStatusChip } from '../shifts/ShiftStatusChip';

const APPEARANCES = {
  approved: { icon: Check, label: 'Approved', tone: 'positive' },
  incomplete: { icon: CircleDashed, label: 'Incomplete', tone: 'accent' },
  locked: { icon: Lock, label: 'Locked', tone: 'muted' },
  unapproved: { icon: Hourglass, label: 'Not approved', tone: 'muted' },
} satisfies Record<string, ComponentProps<typeof StatusChip>>;

/** How far a timesheet row's entry has come, or its shift's status when it has no entry. */
export function RowStateChip({
  row,
}: {
  row: Schema<'TimesheetRow'>;
}): ReactElement {
  const { locked, timeEntry } = row;
  if (!timeEntry) {
    return <ShiftStatusChip shift={row} />;
  }
  if (timeEntry.checkOutAt === null) {
    return <StatusChip {...APPEARANCES.incomplete} />;
  }
  if (timeEntry.approved) {
    return <StatusChip {...APPEARANCES.approved} />;
  }
  return <StatusChip {...APPEARANCES[locked ? 'locked' : 'unapproved']} />;
}
