import type { Schema } from '@/data';
import {
  addDays,
  formatCount,
  formatDuration,
  getToday,
  joinDetails,
  splitInstant,
} from '@/utils';

const LISTED_DAY_COUNT = 30;

type Shift = Schema<'Shift'>;

export interface LaterShiftItem {
  section: { detail: string; title: string };
  shift: Shift;
}

/** Splits `shifts`, which are ordered by start time, into the next 30 days and the remainder. */
export function buildLaterShiftItems(
  shifts: readonly Shift[],
  timeZone: string,
): Record<'listedItems' | 'remainingItems', LaterShiftItem[]> {
  const lastDate = addDays(getToday(timeZone), LISTED_DAY_COUNT);
  const listedShifts = shifts.filter(
    ({ startsAt }) => splitInstant(startsAt, timeZone).date <= lastDate,
  );
  return {
    listedItems: buildSectionItems(
      `Next ${LISTED_DAY_COUNT} days`,
      listedShifts,
    ),
    remainingItems: buildSectionItems(
      'Later',
      shifts.slice(listedShifts.length),
    ),
  };
}

function buildSectionItems(
  title: string,
  shifts: readonly Shift[],
): LaterShiftItem[] {
  const totalMinutes = shifts.reduce(
    (sum, shift) => sum + shift.contractedMinutes,
    0,
  );
  const detail = joinDetails(
    formatCount(shifts.length, 'shift'),
    formatDuration(totalMinutes),
  );
  return shifts.map((shift) => ({ section: { detail, title }, shift }));
}
