import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Schema } from '@/data';
import { checkOut, fetchShift } from '@/data/services/shifts';
import { DEPENDENT_TOPICS } from '@/hooks/live';
import { usePlatformServices } from '@/platform';

import { locateDevice, type PositionRefusal } from './position';
import { useCacheShift } from './queries';
import { hasOpenEntry, isCheckOutForgotten } from './shiftState';

/** Why a check-out needs a note. */
export type CheckOutRefusal = PositionRefusal | { kind: 'forgotten' };

/** One attempt to check out without a note. Resolves to null once the shift has no open entry. */
export function useCheckOutOnSite(
  shiftId: string,
): UseMutationResult<CheckOutRefusal | null, Error, void> {
  const { geolocation } = usePlatformServices();
  const cacheShift = useCacheShift();

  async function attemptCheckOut(): Promise<CheckOutRefusal | null> {
    const shift = cacheShift(await fetchShift(shiftId));
    if (!hasOpenEntry(shift)) {
      return null;
    }
    // Where the member is now says nothing about where they finished, so no position is read.
    if (isCheckOutForgotten(shift)) {
      return { kind: 'forgotten' };
    }
    const located = await locateDevice(geolocation, shift.location);
    if (located.kind !== 'inside') {
      return located;
    }
    cacheShift(await checkOut(shiftId, located.reading.position));
    return null;
  }

  return useMutation({
    meta: { invalidates: DEPENDENT_TOPICS.shifts },
    mutationFn: attemptCheckOut,
  });
}

export function useCheckOutWithNote(
  shiftId: string,
): UseMutationResult<Schema<'Shift'>, Error, Schema<'CheckOutRequest'>> {
  return useMutation({
    meta: { invalidates: DEPENDENT_TOPICS.shifts },
    mutationFn: (body) => checkOut(shiftId, body),
    onSuccess: useCacheShift(),
  });
}
