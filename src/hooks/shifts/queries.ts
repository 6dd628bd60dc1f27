import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Schema } from '@/data';
import { fetchBoard, fetchOwnShifts, fetchShift } from '@/data/services/shifts';
import { useIsLive } from '@/hooks/live';
import { useMembership } from '@/hooks/session';
import { addDays, getToday } from '@/utils';

type Board = Schema<'Board'>;
type Shift = Schema<'Shift'>;

/** Reaches the end of next month, for which auto-staff creates shifts. */
const SCHEDULE_DAY_COUNT = 62;

/** A status also changes with the time alone, which no event reports. */
const REFETCH_INTERVAL_MS = 60_000;
const BOARD_POLLING_INTERVAL_MS = 5000;

// Neither key holds a date, so that the cache still opens offline on the next day.
const BOARD_KEY = ['shifts', 'board'];
const OWN_SHIFTS_KEY = ['shifts', 'own'];

function getShiftKey(id: string): string[] {
  return ['shifts', 'detail', id];
}

/** The user's shifts from today on, and any with an open entry, by start time. */
export function useOwnShifts(): UseQueryResult<Shift[]> {
  const { timezone } = useMembership();
  return useQuery({
    queryFn: ({ signal }) => {
      const from = getToday(timezone);
      const to = addDays(from, SCHEDULE_DAY_COUNT);
      return fetchOwnShifts({ from, includeOpen: true, to }, signal);
    },
    queryKey: OWN_SHIFTS_KEY,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useBoard(): UseQueryResult<Board> {
  return useQuery({
    queryFn: ({ signal }) => fetchBoard(signal),
    queryKey: BOARD_KEY,
    refetchInterval: useIsLive()
      ? REFETCH_INTERVAL_MS
      : BOARD_POLLING_INTERVAL_MS,
  });
}

/** Starts from the copy in a cached list, so that a listed shift opens at once, also offline. */
export function useShift(id: string): UseQueryResult<Shift> {
  const queryClient = useQueryClient();
  return useQuery({
    initialData: () => findListedShift(queryClient, id)?.shift,
    initialDataUpdatedAt: () => findListedShift(queryClient, id)?.updatedAt,
    queryFn: ({ signal }) => fetchShift(id, signal),
    queryKey: getShiftKey(id),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** Shows a response on every screen of its shift, without waiting for a refetch. */
export function useCacheShift(): (shift: Shift) => Shift {
  const queryClient = useQueryClient();
  return (shift) => {
    queryClient.setQueryData(getShiftKey(shift.id), shift);
    queryClient.setQueryData<Shift[]>(OWN_SHIFTS_KEY, (shifts) =>
      shifts?.map((listed) => (listed.id === shift.id ? shift : listed)),
    );
    return shift;
  };
}

function findListedShift(
  queryClient: QueryClient,
  id: string,
): undefined | { shift: Shift; updatedAt: number } {
  const ownShifts = queryClient.getQueryState<Shift[]>(OWN_SHIFTS_KEY);
  const ownShift = ownShifts?.data?.find((shift) => shift.id === id);
  if (ownShifts && ownShift) {
    return { shift: ownShift, updatedAt: ownShifts.dataUpdatedAt };
  }
  const board = queryClient.getQueryState<Board>(BOARD_KEY);
  const boardShift = board?.data?.locations
    .flatMap(({ declinedShifts, shifts }) => [...shifts, ...declinedShifts])
    .find((shift) => shift.id === id);
  return (
    board && boardShift && { shift: boardShift, updatedAt: board.dataUpdatedAt }
  );
}
