import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Schema } from '@/data';
import {
  createCalendarFeed,
  fetchCalendarFeed,
  revokeCalendarFeed,
} from '@/data/services/calendar';

type CalendarFeed = Schema<'CalendarFeed'>;

const FEED_QUERY_KEY = ['me', 'calendar-feed'];

export function useCalendarFeed(): UseQueryResult<CalendarFeed> {
  return useQuery({
    // The address is a credential, so it stays out of the cache on disk.
    meta: { persist: false },
    queryFn: ({ signal }) => fetchCalendarFeed(signal),
    queryKey: FEED_QUERY_KEY,
  });
}

export function useSetCalendarFeedEnabled(): UseMutationResult<
  CalendarFeed,
  Error,
  boolean
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isEnabled) =>
      isEnabled ? createCalendarFeed() : revokeCalendarFeed(),
    onSuccess: (feed) => queryClient.setQueryData(FEED_QUERY_KEY, feed),
  });
}
