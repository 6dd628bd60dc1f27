import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getServerNow, isApiError, type Schema } from '@/data';
import { checkIn, fetchShift } from '@/data/services/shifts';
import { DEPENDENT_TOPICS } from '@/hooks/live';
import { usePlatformServices } from '@/platform';

import { locateDevice, type PositionRefusal } from './position';
import { useCacheShift } from './queries';
import { hasCheckInOpened, hasEnded } from './shiftState';

type ScheduleRefusal = { kind: 'cancelled' | 'ended' | 'too_early' };

export type CheckInRefusal =
  | PositionRefusal
  | ScheduleRefusal
  | { kind: 'open_entry'; openShiftId: string };

export type CheckInOutcome = CheckInRefusal | { kind: 'checked_in' };

/** One attempt to check in. A position is sent only when it is inside the geofence. */
export function useCheckIn(
  shiftId: string,
): UseMutationResult<CheckInOutcome, Error, void> {
  const { geolocation } = usePlatformServices();
  const cacheShift = useCacheShift();

  async function attemptCheckIn(): Promise<CheckInOutcome> {
    // The cached shift can have an old pin or old times, and the response corrects the clock.
    const shift = cacheShift(await fetchShift(shiftId));
    if (shift.timeEntry) {
      return { kind: 'checked_in' };
    }
    const refusal = findScheduleRefusal(shift);
    if (refusal) {
      return refusal;
    }
    const located = await locateDevice(geolocation, shift.location);
    if (located.kind !== 'inside') {
      return located;
    }
    try {
      cacheShift(await checkIn(shiftId, located.reading.position));
      return { kind: 'checked_in' };
    } catch (error) {
      if (isApiError(error, 'open_entry_exists')) {
        return {
          kind: 'open_entry',
          openShiftId: String(error.details.shiftId),
        };
      }
      throw error;
    }
  }

  return useMutation({
    meta: { invalidates: DEPENDENT_TOPICS.shifts },
    mutationFn: attemptCheckIn,
  });
}

function findScheduleRefusal(shift: Schema<'Shift'>): null | ScheduleRefusal {
  const now = getServerNow();
  if (shift.status === 'cancelled') {
    return { kind: 'cancelled' };
  }
  if (hasEnded(shift, now)) {
    return { kind: 'ended' };
  }
  return hasCheckInOpened(shift, now) ? null : { kind: 'too_early' };
}
