import { z } from 'zod';

import {
  getMinutesBetween,
  parseDateTime,
  resolveTimeZone,
  toIsoInstant,
} from '@/utils';

const MINUTES_PER_DAY = 24 * 60;
const DEFAULT_DURATION_MINUTES = 4 * 60;

/** The fields that the booking form and the shift form share. A time is "" until it is picked. */
export interface ScheduleValues {
  endsAt: string;
  locationId: string;
  startsAt: string;
}

type Times = Pick<ScheduleValues, 'endsAt' | 'startsAt'>;

export function buildScheduleSchema(
  maxDayCount: number,
): z.ZodObject<Record<keyof ScheduleValues, z.ZodString>> {
  return z
    .object({
      endsAt: z.string().min(1, 'Pick when it ends.'),
      locationId: z.string().min(1, 'Choose a location.'),
      startsAt: z.string().min(1, 'Pick when it starts.'),
    })
    .refine((times) => (getDurationMinutes(times) ?? 1) > 0, {
      error: 'The end must be after the start.',
      path: ['endsAt'],
    })
    .refine(
      (times) =>
        (getDurationMinutes(times) ?? 0) <= maxDayCount * MINUTES_PER_DAY,
      {
        error: `It can last at most ${maxDayCount} days.`,
        path: ['endsAt'],
      },
    );
}

/** Undefined until both times are picked. */
export function getDurationMinutes({
  endsAt,
  startsAt,
}: Times): number | undefined {
  return startsAt && endsAt ? getMinutesBetween(startsAt, endsAt) : undefined;
}

/** Returns the end that keeps the duration of `previous` when the start moves to `startsAt`. */
export function computeEndForStart(startsAt: string, previous: Times): string {
  const previousMinutes = getDurationMinutes(previous) ?? 0;
  const minutes =
    previousMinutes > 0 ? previousMinutes : DEFAULT_DURATION_MINUTES;
  return toIsoInstant(parseDateTime(startsAt).plus({ minutes }));
}

/**
 * After a pick of only the time of day, an event shorter than a day ends at the first such time
 * after its start. So 1 AM moves to the next day, and 11 PM moves back.
 */
export function adjustEndDate(
  endsAt: string,
  previous: Times,
  timeZone: string,
): string {
  const end = parseDateTime(endsAt, timeZone);
  const start = parseDateTime(previous.startsAt, timeZone);
  const previousMinutes = getDurationMinutes(previous);
  if (
    previousMinutes === undefined ||
    previousMinutes >= MINUTES_PER_DAY ||
    !end.hasSame(parseDateTime(previous.endsAt, timeZone), 'day')
  ) {
    return endsAt;
  }
  const sameDayEnd = start.set({ hour: end.hour, minute: end.minute });
  return toIsoInstant(
    sameDayEnd > start ? sameDayEnd : sameDayEnd.plus({ days: 1 }),
  );
}

/** Returns the instant that has the same wall-clock time in `toZone` as `instant` has in `fromZone`. */
export function convertWallClockTime(
  instant: string,
  fromZone: string,
  toZone: string,
): string {
  return toIsoInstant(
    parseDateTime(instant, fromZone).setZone(resolveTimeZone(toZone), {
      keepLocalTime: true,
    }),
  );
}
