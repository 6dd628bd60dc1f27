import { DateTime } from 'luxon';

import {
  DISPLAY_LOCALE,
  formatDate,
  formatRelativeDate,
  parseDateTime,
  toIsoDate,
  toIsoInstant,
} from './dates';
import { formatDuration } from './durations';

type RangeOptions = {
  /** Omits ":00", as in "6 – 10 PM". */
  compact?: boolean;
};

/** Formats an instant as "5:00 PM", with the zone's name when its offset differs from the phone's. */
export function formatTime(instant: string, timeZone?: string): string {
  const dateTime = parseDateTime(instant, timeZone);
  return dateTime.toFormat('h:mm a') + formatZoneSuffix(dateTime);
}

/** Formats "Today, 5:00 PM" or "Sat, Jun 12, 5:00 PM". */
export function formatDateTime(instant: string, timeZone?: string): string {
  return `${formatRelativeDate(instant, timeZone, 'short')}, ${formatTime(instant, timeZone)}`;
}

/** Formats "5:00 – 11:00 PM" or "4:00 PM – 12:00 AM", with the zone's name as `formatTime` does. */
export function formatTimeRange(
  startsAt: string,
  endsAt: string,
  timeZone?: string,
  { compact = false }: RangeOptions = {},
): string {
  const start = parseDateTime(startsAt, timeZone);
  const end = parseDateTime(endsAt, timeZone);
  const isMultiDay = end.diff(start, 'hours').hours >= 24;
  const endDate = isMultiDay
    ? `${formatDate(endsAt, timeZone, 'short')}, `
    : '';
  return joinTimes(start, end, compact, endDate) + formatZoneSuffix(start);
}

/** Formats "Today, 5:00 – 11:00 PM · 6 h". */
export function formatSchedule(
  startsAt: string,
  endsAt: string,
  timeZone?: string,
): string {
  const day = formatRelativeDate(startsAt, timeZone, 'short');
  const duration = formatDuration(getMinutesBetween(startsAt, endsAt));
  return `${day}, ${formatTimeRange(startsAt, endsAt, timeZone)} · ${duration}`;
}

/** Formats an `HH:MM` time of day as "5:00 PM". */
export function formatTimeOfDay(time: string): string {
  return parseTimeOfDay(time).toFormat('h:mm a');
}

/** Formats `HH:MM` times as "5 – 11 PM", "4 PM – 2 AM next day" or "All day". */
export function formatTimeOfDayRange(
  startTime: string,
  endTime: string,
): string {
  if (startTime === '00:00' && endTime === '00:00') {
    return 'All day';
  }
  const endsNextDay = endTime <= startTime;
  const end = parseTimeOfDay(endTime).plus({ days: endsNextDay ? 1 : 0 });
  const range = joinTimes(parseTimeOfDay(startTime), end, true);
  return endsNextDay && endTime !== '00:00' ? `${range} next day` : range;
}

/** Formats a past instant as "Just now", "5 min ago" or "3 h ago", and after a day as `formatDateTime` does. */
export function formatTimeAgo(instant: string): string {
  const minutes = Math.floor(
    DateTime.now().diff(parseDateTime(instant), 'minutes').minutes,
  );
  if (minutes < 1) {
    return 'Just now';
  }
  if (minutes < 60) {
    return `${formatDuration(minutes)} ago`;
  }
  return minutes < 24 * 60
    ? `${formatDuration(minutes - (minutes % 60))} ago`
    : formatDateTime(instant);
}

/** Formats an IANA zone by its city: "America/New_York" becomes "New York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Splits `instant` (default: now) into its `YYYY-MM-DD` date and `HH:MM` time in `timeZone`. */
export function splitInstant(
  instant: string | undefined,
  timeZone: string,
): { date: string; time: string } {
  const dateTime = parseDateTime(
    instant ?? toIsoInstant(DateTime.now()),
    timeZone,
  );
  return { date: toIsoDate(dateTime), time: dateTime.toFormat('HH:mm') };
}

/** Returns the instant of a `YYYY-MM-DD` date and an `HH:MM` time in `timeZone`. */
export function combineDateAndTime(
  date: string,
  time: string,
  timeZone: string,
): string {
  return toIsoInstant(parseDateTime(`${date}T${time}`, timeZone));
}

/** Returns the elapsed time, rounded to the minute. */
export function getMinutesBetween(startsAt: string, endsAt: string): number {
  return Math.round(
    parseDateTime(endsAt).diff(parseDateTime(startsAt), 'minutes').minutes,
  );
}

/** Returns " PDT" when the offset of `dateTime` differs from the phone's at that instant, else "". */
export function formatZoneSuffix(dateTime: DateTime): string {
  return dateTime.offset === dateTime.toLocal().offset
    ? ''
    : ` ${dateTime.toFormat('ZZZZ')}`;
}

function joinTimes(
  start: DateTime,
  end: DateTime,
  compact: boolean,
  endPrefix = '',
): string {
  const getPattern = (time: DateTime): string =>
    compact && time.minute === 0 ? 'h' : 'h:mm';
  const sharesMeridiem =
    start.hasSame(end, 'day') && start.toFormat('a') === end.toFormat('a');
  const startText = start.toFormat(
    sharesMeridiem ? getPattern(start) : `${getPattern(start)} a`,
  );
  return `${startText} – ${endPrefix}${end.toFormat(`${getPattern(end)} a`)}`;
}

function parseTimeOfDay(time: string): DateTime {
  return DateTime.fromISO(`2000-01-01T${time}`, {
    locale: DISPLAY_LOCALE,
    zone: 'utc',
  });
}
