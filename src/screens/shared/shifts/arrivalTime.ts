import type { DateTime } from 'luxon';

import { toIsoInstant } from '@/utils';

/** Returns the instant of the `HH:MM` time that is nearest to `now`, so that 00:15 at 23:50 is tomorrow. */
export function resolveArrivalTime(time: string, now: DateTime): string {
  const [hour, minute] = time.split(':').map(Number);
  const today = now.set({ hour, millisecond: 0, minute, second: 0 });
  return toIsoInstant(
    today.minus({ days: Math.round(today.diff(now, 'days').days) }),
  );
}
