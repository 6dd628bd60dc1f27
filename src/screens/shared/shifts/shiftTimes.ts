import type { DateTime } from 'luxon';

import type { Schema } from '@/data';
import { parseDateTime } from '@/utils';

/** Returns the times of a booking's new shift: its own, widened by setup and teardown. */
export function getShiftTimes(
  booking: Schema<'Booking'>,
  { setupMinutes, teardownMinutes }: Schema<'Organization'>,
): { shiftEnd: DateTime; shiftStart: DateTime } {
  return {
    shiftEnd: parseDateTime(booking.endsAt).plus({ minutes: teardownMinutes }),
    shiftStart: parseDateTime(booking.startsAt).minus({
      minutes: setupMinutes,
    }),
  };
}
