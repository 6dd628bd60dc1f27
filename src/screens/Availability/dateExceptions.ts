import { addDays, countDays, formatCount, type DateRange } from '@/utils';

import { ALL_DAY, formatRange, isAllDay, type Rule } from './weeklyRules';

/** The same dated rule on consecutive dates. */
export type DateException = DateRange &
  Pick<Rule, 'available' | 'endTime' | 'startTime'>;

export function createDaysOff(dates: DateRange): DateException {
  return { ...dates, ...ALL_DAY, available: false };
}

/** `rules` are in date order, as the API returns them. */
export function listExceptions(
  rules: readonly Rule[],
  today: string,
): DateException[] {
  const exceptions: DateException[] = [];
  for (const { available, date, endTime, startTime } of rules) {
    if (date === undefined || date < today) {
      continue;
    }
    const exception = { available, endTime, from: date, startTime, to: date };
    const previousDate = addDays(date, -1);
    const adjacent = exceptions.find(
      (other) => other.to >= previousDate && hasSameHours(other, exception),
    );
    if (adjacent) {
      adjacent.to = date;
    } else {
      exceptions.push(exception);
    }
  }
  return exceptions;
}

export function removeException(
  rules: readonly Rule[],
  exception: DateException,
): Rule[] {
  const { from, to } = exception;
  return rules.filter(
    (rule) =>
      rule.date === undefined ||
      rule.date < from ||
      rule.date > to ||
      !hasSameHours(rule, exception),
  );
}

/** Also drops past dates, which would otherwise accumulate up to the server's limit on rules. */
export function addException(
  rules: readonly Rule[],
  exception: DateException,
  today: string,
): Rule[] {
  const { available, endTime, from, startTime } = exception;
  // Yesterday's rule can run overnight into today.
  const yesterday = addDays(today, -1);
  return [
    ...removeException(rules, exception).filter(
      ({ date }) => date === undefined || date >= yesterday,
    ),
    ...Array.from({ length: countDays(exception) }, (_, index) => ({
      available,
      date: addDays(from, index),
      endTime,
      startTime,
    })),
  ];
}

export function describeException(exception: DateException): string {
  const state = exception.available ? 'Available' : 'Unavailable';
  if (!isAllDay(exception)) {
    return `${state} ${formatRange(exception)}`;
  }
  const dayCount = countDays(exception);
  return dayCount === 1
    ? `${state} all day`
    : `${state} for ${formatCount(dayCount, 'day')}`;
}

function hasSameHours(first: Rule, second: Rule): boolean {
  return (
    first.available === second.available &&
    first.startTime === second.startTime &&
    first.endTime === second.endTime
  );
}
