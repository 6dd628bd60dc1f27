import type { Schema } from '@/data';
import {
  formatDateTime,
  formatHourlyRate,
  formatTime,
  splitInstant,
  type CurrencyFormat,
} from '@/utils';

/** Describes each value that an audit record changed, such as "Out: 10:00 PM → 10:30 PM". */
export function describeChanges(
  { after, before }: Pick<Schema<'AuditRecord'>, 'after' | 'before'>,
  timeZone: string,
  currencyFormat: CurrencyFormat,
): string[] {
  if (!after) {
    return [];
  }
  const previousRate = before?.hourlyRateMinor ?? null;
  if (previousRate !== null && after.hourlyRateMinor !== null) {
    return [
      `${formatHourlyRate(previousRate, currencyFormat)} → ${formatHourlyRate(after.hourlyRateMinor, currencyFormat)}`,
    ];
  }
  return [
    describeTimeChange('In', before?.checkInAt, after.checkInAt, timeZone),
    describeTimeChange('Out', before?.checkOutAt, after.checkOutAt, timeZone),
  ].filter((change) => change !== null);
}

function describeTimeChange(
  label: string,
  before: null | string | undefined,
  after: null | string,
  timeZone: string,
): null | string {
  if (after === null || after === before) {
    return null;
  }
  if (!before) {
    return `${label}: ${formatDateTime(after, timeZone)}`;
  }
  const isSameDay =
    splitInstant(before, timeZone).date === splitInstant(after, timeZone).date;
  const formatInstant = isSameDay ? formatTime : formatDateTime;
  return `${label}: ${formatInstant(before, timeZone)} → ${formatInstant(after, timeZone)}`;
}
