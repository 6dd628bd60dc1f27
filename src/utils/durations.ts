import { Duration } from 'luxon';

import { DISPLAY_LOCALE } from './dates';
import { formatNumber, MINUS_SIGN } from './text';

/** Formats whole, non-negative minutes as "4 h 30 min", "6 h" or "45 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${formatNumber(minutes)} min`;
  }
  return minutes === 0
    ? `${formatNumber(hours)} h`
    : `${formatNumber(hours)} h ${formatNumber(minutes)} min`;
}

/** Formats a difference as "+30 min", "−1 h 15 min" or "0 min". */
export function formatSignedDuration(totalMinutes: number): string {
  if (totalMinutes === 0) {
    return formatDuration(0);
  }
  return (
    (totalMinutes > 0 ? '+' : MINUS_SIGN) +
    formatDuration(Math.abs(totalMinutes))
  );
}

/** Formats a running timer as "2:23:08". A negative `totalSeconds` counts as zero. */
export function formatTimer(totalSeconds: number): string {
  return toDuration(totalSeconds).toFormat('h:mm:ss');
}

/** Formats a countdown as "0:24". A negative `totalSeconds` counts as zero. */
export function formatCountdown(totalSeconds: number): string {
  return toDuration(totalSeconds).toFormat('m:ss');
}

function toDuration(totalSeconds: number): Duration {
  return Duration.fromObject(
    { seconds: Math.max(0, Math.floor(totalSeconds)) },
    { locale: DISPLAY_LOCALE },
  );
}
