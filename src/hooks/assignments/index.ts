import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Page, Schema } from '@/data';
import {
  createShift,
  excuseNoShow,
  fetchCrewOptions,
  fetchStandaloneShifts,
  removeShift,
  updateShift,
  type ShiftSlot,
} from '@/data/services/assignments';
import { DEPENDENT_TOPICS } from '@/hooks/live';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';

type Shift = Schema<'Shift'>;

const CREATION_KEY = ['shifts', 'create'];

/** Every active member, with their availability for `slot`. Idle while `slot` is undefined. */
export function useCrewOptions(
  slot: ShiftSlot | undefined,
): UseQueryResult<Schema<'CrewOption'>[]> {
  return useQuery({
    meta: { persist: false },
    queryFn: slot ? ({ signal }) => fetchCrewOptions(slot, signal) : skipToken,
    queryKey: ['bookings', 'crew-options', slot],
  });
}

/** The upcoming shifts that have no booking. */
export function useStandaloneShifts(): PagedQuery<Page<Shift>> {
  return usePagedQuery({
    fetchPage: fetchStandaloneShifts,
    queryKey: ['shifts', 'standalone'],
  });
}

export function useCreateShift(): UseMutationResult<
  Shift,
  Error,
  Schema<'NewShift'>
> {
  return useMutation({
    meta: { invalidates: DEPENDENT_TOPICS.shifts },
    mutationFn: createShift,
    mutationKey: CREATION_KEY,
  });
}

/** The returned function is current at once, whereas `isPending` waits for a render that a double tap can precede. */
export function useIsCreatingShift(): () => boolean {
  const queryClient = useQueryClient();
  return () => queryClient.isMutating({ mutationKey: CREATION_KEY }) > 0;
}

export function useUpdateShift(
  id: string,
): UseMutationResult<Shift, Error, Schema<'ShiftUpdate'>> {
  return useMutation({
    meta: { invalidates: DEPENDENT_TOPICS.shifts },
    mutationFn: (changes) => updateShift(id, changes),
  });
}

export function useRemoveShift(): UseMutationResult<Shift, Error, string> {
  return useMutation({
    meta: { invalidates: DEPENDENT_TOPICS.shifts },
    mutationFn: removeShift,
  });
}

export function useExcuseNoShow(): UseMutationResult<
  Shift,
  Error,
  { note?: string; shiftId: string }
> {
  return useMutation({
    meta: { invalidates: DEPENDENT_TOPICS.shifts },
    mutationFn: ({ note, shiftId }) => excuseNoShow(shiftId, note),
  });
}
