import {
  addDays,
  countDays,
  formatDateRange,
  formatMonth,
  getCalendarRange,
  type DateRange,
} from '@/utils';

export type RangeUnit = 'custom' | 'month' | 'week' | 'year';

export type ReportRange = { dates: DateRange; unit: RangeUnit };

/** The server's limits for a range. */
export const RANGE_LIMITS = {
  from: '2000-01-01',
  maxDayCount: 3661,
  to: '2099-12-31',
};

/** Returns the adjacent range in the direction of `step`, or undefined outside the server's limits. */
export function getAdjacentRange(
  { dates, unit }: ReportRange,
  step: -1 | 1,
): ReportRange | undefined {
  const dayOffset = step * countDays(dates);
  const adjacentDates =
    unit === 'custom'
      ? {
          from: addDays(dates.from, dayOffset),
          to: addDays(dates.to, dayOffset),
        }
      : getCalendarRange(unit, dates.from, step);
  return adjacentDates.from >= RANGE_LIMITS.from &&
    adjacentDates.to <= RANGE_LIMITS.to
    ? { dates: adjacentDates, unit }
    : undefined;
}

export function formatReportRange({ dates, unit }: ReportRange): string {
  if (unit === 'year') {
    return dates.from.slice(0, 4);
  }
  return unit === 'month' ? formatMonth(dates.from) : formatDateRange(dates);
}
