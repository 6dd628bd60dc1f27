import type { DateTime } from 'luxon';

import type { Schema } from '@/data';
import { parseDateTime } from '@/utils';

type Shift = Schema<'Shift'>;
type TimeEntry = Schema<'TimeEntry'>;

export type ShiftWithEntry = Shift & { timeEntry: TimeEntry };

export function hasEntry(shift: Shift): shift is ShiftWithEntry {
  return shift.timeEntry !== null;
}

export function hasOpenEntry(shift: Shift): boolean {
  return shift.timeEntry?.checkOutAt === null;
}

/** True for an open entry whose end only the member can state. */
export function isCheckOutForgotten({ timeEntry }: Shift): boolean {
  return (
    timeEntry?.checkOutAt === null &&
    (timeEntry.flags.includes('missing_checkout') ||
      timeEntry.nextCheckInAt !== null)
  );
}

export function hasEnded(
  { endsAt }: { endsAt: string },
  now: DateTime,
): boolean {
  return now > parseDateTime(endsAt);
}

export function hasCheckInOpened(shift: Shift, now: DateTime): boolean {
  return now >= parseDateTime(shift.checkInOpensAt);
}

/** True until the member checks in, the shift ends or it is cancelled. */
export function isAwaitingCheckIn(shift: Shift, now: DateTime): boolean {
  return (
    !shift.timeEntry && shift.status !== 'cancelled' && !hasEnded(shift, now)
  );
}

export function canDecline(shift: Shift, now: DateTime): boolean {
  return shift.status === 'scheduled' && now < parseDateTime(shift.startsAt);
}

export function needsConfirmation(shift: Shift, now: DateTime): boolean {
  return shift.confirmedAt === null && canDecline(shift, now);
}

/** True for a no-show or a decline while a replacement could still work the shift. */
export function canBeCovered(shift: Shift, now: DateTime): boolean {
  return (
    (shift.status === 'no_show' || shift.declinedAt !== null) &&
    !hasEnded(shift, now)
  );
}
