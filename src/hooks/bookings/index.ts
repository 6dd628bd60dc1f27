import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Page, QueryParameters, Schema } from '@/data';
import {
  createBooking,
  fetchBooking,
  fetchBookings,
  fetchBookingSummary,
  updateBooking,
} from '@/data/services/bookings';
import { useCreateOrUpdate } from '@/hooks/creationRetries';
import { DEPENDENT_TOPICS } from '@/hooks/live';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';

type Booking = Schema<'Booking'>;

export type BookingFilter = NonNullable<
  QueryParameters<'get', '/bookings'>['filter']
>;

const LIST_KEY = ['bookings', 'list'] as const;
const PAGE_SIZE = 30;

function getBookingKey(id: string | undefined): unknown[] {
  return ['bookings', 'detail', id];
}

export function useBookings(
  filter: BookingFilter,
  search: string,
): PagedQuery<Page<Booking>> {
  return usePagedQuery({
    fetchPage: (cursor, signal) =>
      fetchBookings(
        { cursor, filter, limit: PAGE_SIZE, search: search || undefined },
        signal,
      ),
    keepPreviousData: search !== '',
    queryKey: [...LIST_KEY, filter, search],
  });
}

export function useBookingSummary(): UseQueryResult<Schema<'BookingSummary'>> {
  return useQuery({
    queryFn: ({ signal }) => fetchBookingSummary(signal),
    queryKey: ['bookings', 'summary'],
  });
}

/** Returns the booking from a cached list, so that its detail opens at once, and offline. */
function findListedBooking(
  queryClient: QueryClient,
  id: string | undefined,
): undefined | { booking: Booking; updatedAt: number } {
  const copies = queryClient
    .getQueriesData<InfiniteData<Page<Booking>>>({ queryKey: LIST_KEY })
    .flatMap(([queryKey, data]) => {
      const booking = data?.pages
        .flatMap((page) => page.items)
        .find((item) => item.id === id);
      return booking
        ? [
            {
              booking,
              updatedAt:
                queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
            },
          ]
        : [];
    });
  return copies.sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

/** Idle while `id` is undefined. */
export function useBooking(id: string | undefined): UseQueryResult<Booking> {
  const queryClient = useQueryClient();
  return useQuery({
    initialData: () => findListedBooking(queryClient, id)?.booking,
    initialDataUpdatedAt: () => findListedBooking(queryClient, id)?.updatedAt,
    queryFn:
      id === undefined ? skipToken : ({ signal }) => fetchBooking(id, signal),
    queryKey: getBookingKey(id),
  });
}

export function useCreateBooking(): UseMutationResult<
  Booking,
  Error,
  Schema<'NewBooking'>
> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { invalidates: DEPENDENT_TOPICS.bookings },
    mutationFn: useCreateOrUpdate(createBooking, updateBooking),
    onSuccess: (booking) =>
      queryClient.setQueryData(getBookingKey(booking.id), booking),
  });
}

export function useUpdateBooking(
  id: string,
): UseMutationResult<Booking, Error, Schema<'BookingUpdate'>> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { invalidates: DEPENDENT_TOPICS.bookings },
    mutationFn: (changes) => updateBooking(id, changes),
    onSuccess: (booking) =>
      queryClient.setQueryData(getBookingKey(id), booking),
  });
}
