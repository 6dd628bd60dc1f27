import type { DateTime } from 'luxon';

import type { Schema } from '@/data';
import {
  hasCheckInOpened,
  hasEntry,
  hasOpenEntry,
  isAwaitingCheckIn,
  isCheckOutForgotten,
  type ShiftWithEntry,
} from '@/hooks/shifts';

type Shift = Schema<'Shift'>;

export interface Schedule {
  forgottenShifts: Shift[];
  laterShifts: Shift[];
  /** While a timer runs, the next shift has its own card only once its check-in has opened. */
  nextShift: Shift | undefined;
  runningShift: ShiftWithEntry | undefined;
}

/** Sorts `shifts`, which are ordered by start time, into the parts of Home. */
export function organizeSchedule(
  shifts: readonly Shift[],
  now: DateTime,
): Schedule {
  const runningShift = shifts
    .filter((shift) => hasEntry(shift))
    .find((shift) => hasOpenEntry(shift) && !isCheckOutForgotten(shift));
  const upcomingShifts = shifts.filter((shift) =>
    isAwaitingCheckIn(shift, now),
  );
  const nextShift = upcomingShifts.find(
    (shift) => !runningShift || hasCheckInOpened(shift, now),
  );
  return {
    forgottenShifts: shifts.filter((shift) => isCheckOutForgotten(shift)),
    laterShifts: upcomingShifts.filter((shift) => shift !== nextShift),
    nextShift,
    runningShift,
  };
}
