import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Schema } from '@/data';
import { confirmShift, declineShift } from '@/data/services/shifts';
import { DEPENDENT_TOPICS } from '@/hooks/live';

import { useCacheShift } from './queries';

type Shift = Schema<'Shift'>;

export function useConfirmShift(
  shiftId: string,
): UseMutationResult<Shift, Error, void> {
  return useMutation({
    meta: { invalidates: DEPENDENT_TOPICS.shifts },
    mutationFn: () => confirmShift(shiftId),
    onSuccess: useCacheShift(),
  });
}

/** The variable is the reason. */
export function useDeclineShift(
  shiftId: string,
): UseMutationResult<Shift, Error, string> {
  return useMutation({
    meta: { invalidates: DEPENDENT_TOPICS.shifts },
    mutationFn: (reason) => declineShift(shiftId, reason),
    onSuccess: useCacheShift(),
  });
}
