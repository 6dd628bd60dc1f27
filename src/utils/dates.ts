import { DateTime, Info } from 'luxon';

/** Inclusive calendar dates, as `YYYY-MM-DD`. */
export type DateRange = { from: string; to: string };

export const DISPLAY_LOCALE = 'en-US';

/** Returns undefined, which is the phone's zone, for a `timeZone` that is newer than the phone's zone data. */
export function resolveTimeZone(timeZone?: string): string | undefined {
  return Info.normalizeZone(timeZone).isValid ? timeZone : undefined;
}

/**
 * Parses an RFC 3339 instant or a `YYYY-MM-DD` date into `timeZone` (default: the phone's).
 * A date keeps its calendar day in every zone.
 */
export function parseDateTime(value: string, timeZone?: string): DateTime {
  return DateTime.fromISO(value, {
    locale: DISPLAY_LOCALE,
    zone: resolveTimeZone(timeZone),
  });
}

export function toIsoDate(dateTime: DateTime): string {
  return dateTime.toFormat('yyyy-MM-dd', { locale: DISPLAY_LOCALE });
}

export function toIsoInstant(dateTime: DateTime): string {
  return dateTime.toJSDate().toISOString();
}

/** Returns the current date in `timeZone`, as `YYYY-MM-DD`. */
export function getToday(timeZone?: string): string {
  return toIsoDate(DateTime.now().setZone(resolveTimeZone(timeZone)));
}

export function addDays(date: string, dayCount: number): string {
  return toIsoDate(parseDateTime(date, 'utc').plus({ days: dayCount }));
}

/** Counts the days of `range`, both ends included. */
export function countDays({ from, to }: DateRange): number {
  return (
    parseDateTime(to, 'utc').diff(parseDateTime(from, 'utc'), 'days').days + 1
  );
}

/** Returns the week (from Monday), month or year that is `offset` units from the one containing `date`. */
export function getCalendarRange(
  unit: 'month' | 'week' | 'year',
  date: string,
  offset = 0,
): DateRange {
  const anchor = parseDateTime(date, 'utc').plus({ [unit]: offset });
  return {
    from: toIsoDate(anchor.startOf(unit)),
    to: toIsoDate(anchor.endOf(unit)),
  };
}

const DATE_PATTERNS = {
  full: 'cccc, LLLL d',
  medium: 'ccc, LLLL d',
  monthDay: 'LLLL d',
  short: 'ccc, LLL d',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

/**
 * Formats an instant or a date: "Saturday, June 12" (`full`), "Sat, June 12" (`medium`),
 * "Sat, Jun 12" (`short`) or "June 12" (`monthDay`). Another year than the current one is appended.
 */
export function formatDate(
  value: string,
  timeZone?: string,
  style: DateStyle = 'medium',
): string {
  const dateTime = parseDateTime(value, timeZone);
  return dateTime.toFormat(DATE_PATTERNS[style]) + formatYearSuffix(dateTime);
}

/** Formats "Today", "Tomorrow" or "Yesterday", and any other day as `formatDate` does. */
export function formatRelativeDate(
  value: string,
  timeZone?: string,
  style: DateStyle = 'medium',
): string {
  const today = getToday(timeZone);
  const labelsByDate = {
    [addDays(today, -1)]: 'Yesterday',
    [addDays(today, 1)]: 'Tomorrow',
    [today]: 'Today',
  };
  return (
    labelsByDate[toIsoDate(parseDateTime(value, timeZone))] ??
    formatDate(value, timeZone, style)
  );
}

/** Formats "June 7 – 13", "June 28 – July 4" or "Dec 28, 2026 – Jan 3, 2027". */
export function formatDateRange({ from, to }: DateRange): string {
  const start = parseDateTime(from);
  const end = parseDateTime(to);
  if (from === to) {
    return formatDate(from, undefined, 'monthDay');
  }
  if (start.year !== end.year) {
    return `${start.toFormat('LLL d, yyyy')} – ${end.toFormat('LLL d, yyyy')}`;
  }
  const endPattern = start.month === end.month ? 'd' : 'LLLL d';
  return `${start.toFormat('LLLL d')} – ${end.toFormat(endPattern)}${formatYearSuffix(end)}`;
}

/** Formats "July", or "July 2028" outside the current year. */
export function formatMonth(date: string): string {
  const dateTime = parseDateTime(date);
  return dateTime.toFormat(isCurrentYear(dateTime) ? 'LLLL' : 'LLLL yyyy');
}

function formatYearSuffix(dateTime: DateTime): string {
  return isCurrentYear(dateTime) ? '' : dateTime.toFormat(', yyyy');
}

function isCurrentYear(dateTime: DateTime): boolean {
  return dateTime.year === DateTime.now().setZone(dateTime.zone).year;
}
