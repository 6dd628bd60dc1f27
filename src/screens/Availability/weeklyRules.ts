import type { Schema } from '@/data';
import { formatTimeOfDayRange } from '@/utils';

export type Rule = Schema<'AvailabilityRule'>;

/** `HH:MM` times. A range whose end is not after its start runs into the next day. */
export type TimeRange = Pick<Rule, 'endTime' | 'startTime'>;

export interface Weekday {
  name: string;
  /** ISO 8601: 1 is Monday. */
  number: number;
  shortName: string;
}

export const WEEKDAYS: Weekday[] = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
].map((name, index) => ({
  name,
  number: index + 1,
  shortName: name.slice(0, 3),
}));

export const MINUTES_PER_DAY = 24 * 60;

const MIDNIGHT = '00:00';

export const ALL_DAY: TimeRange = { endTime: MIDNIGHT, startTime: MIDNIGHT };

export interface DaySchedule {
  /** The parts of the day that a rule with `available: false` removes. */
  blockedRanges: TimeRange[];
  /** The end of the previous day's overnight range. */
  carryOver: TimeRange | undefined;
  ranges: TimeRange[];
}

export function isAllDay({ endTime, startTime }: TimeRange): boolean {
  return startTime === MIDNIGHT && endTime === MIDNIGHT;
}

export function formatRange({ endTime, startTime }: TimeRange): string {
  return formatTimeOfDayRange(startTime, endTime);
}

/** Returns minutes since midnight, up to the end of the day on which `range` starts. */
export function getDaySpan({ endTime, startTime }: TimeRange): {
  end: number;
  start: number;
} {
  return {
    end: endTime > startTime ? convertToMinutes(endTime) : MINUTES_PER_DAY,
    start: convertToMinutes(startTime),
  };
}

export function getDaySchedule(
  rules: readonly Rule[],
  weekday: number,
): DaySchedule {
  const blockedRanges = listRanges(rules, weekday, false);
  if (blockedRanges.some((range) => isAllDay(range))) {
    return { blockedRanges: [], carryOver: undefined, ranges: [] };
  }
  const latestEndTime = listRanges(rules, weekday === 1 ? 7 : weekday - 1, true)
    .filter(
      ({ endTime, startTime }) => endTime <= startTime && endTime !== MIDNIGHT,
    )
    .map(({ endTime }) => endTime)
    .sort()
    .at(-1);
  return {
    blockedRanges,
    carryOver:
      latestEndTime === undefined
        ? undefined
        : { endTime: latestEndTime, startTime: MIDNIGHT },
    ranges: listRanges(rules, weekday, true),
  };
}

export function describeDay({
  blockedRanges,
  carryOver,
  ranges,
}: DaySchedule): string {
  if (ranges.length === 0) {
    return carryOver ? `Only ${formatRange(carryOver)}` : 'Not available';
  }
  return [
    ...ranges.map((range) => formatRange(range)),
    ...blockedRanges.map((range) => `except ${formatRange(range)}`),
  ].join(', ');
}

/**
 * Replaces every rule of `weekdays`. A day without ranges gets no rule, because one with
 * `available: false` would also cut off the previous day's overnight range.
 */
export function replaceWeekdays(
  rules: readonly Rule[],
  weekdays: readonly number[],
  ranges: readonly TimeRange[],
): Rule[] {
  return [
    ...rules.filter(
      ({ weekday }) => weekday === undefined || !weekdays.includes(weekday),
    ),
    ...weekdays.flatMap((weekday) =>
      ranges.map((range) => ({ ...range, available: true, weekday })),
    ),
  ];
}

function listRanges(
  rules: readonly Rule[],
  weekday: number,
  available: boolean,
): TimeRange[] {
  return rules
    .filter((rule) => rule.weekday === weekday && rule.available === available)
    .map(({ endTime, startTime }) => ({ endTime, startTime }));
}

function convertToMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}
