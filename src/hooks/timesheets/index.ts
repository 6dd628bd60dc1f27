import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { invalidateTopics, type QueryParameters, type Schema } from '@/data';
import {
  approveTimeEntry,
  approveUnflaggedEntries,
  createTimeEntry,
  fetchOwnHours,
  fetchReliabilityRecord,
  fetchTimesheet,
  fetchTimesheetDetail,
  updateTimeEntry,
} from '@/data/services/timesheets';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import type { DateRange } from '@/utils';

type TimeEntry = Schema<'TimeEntry'>;

export type TimesheetFilter = NonNullable<
  QueryParameters<'get', '/timesheets'>['filter']
>;

export type TimeEntryWrite =
  | { changes: Schema<'TimeEntryUpdate'>; id: string }
  | { newEntry: Schema<'NewTimeEntry'> };

export function useTimesheet(
  range: DateRange,
  filter: TimesheetFilter,
): PagedQuery<Schema<'Timesheet'>> {
  return usePagedQuery({
    fetchPage: (cursor, signal) =>
      fetchTimesheet({ ...range, cursor, filter }, signal),
    // Keeps the counts on the filter control while another filter loads.
    keepPreviousData: true,
    queryKey: ['timesheets', 'list', range, filter],
  });
}

export function useOwnHours(range: DateRange): PagedQuery<Schema<'Timesheet'>> {
  return usePagedQuery({
    fetchPage: (cursor, signal) => fetchOwnHours({ ...range, cursor }, signal),
    queryKey: ['timesheets', 'own', range],
  });
}

export function useTimesheetDetail(
  shiftId: string,
): UseQueryResult<Schema<'TimesheetDetail'>> {
  return useQuery({
    queryFn: ({ signal }) => fetchTimesheetDetail(shiftId, signal),
    queryKey: ['timesheets', 'detail', shiftId],
  });
}

export function useReliabilityRecord(
  memberId: string,
): PagedQuery<Schema<'ReliabilityRecord'>> {
  return usePagedQuery({
    fetchPage: (cursor, signal) =>
      fetchReliabilityRecord(memberId, cursor, signal),
    queryKey: ['timesheets', 'reliability', memberId],
  });
}

/**
 * A write stays pending until the rows have been refetched, so that no stale button reappears.
 * A failure refetches too, because a conflict or a lock means that the rows have changed.
 */
function useRefetchTimesheets(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateTopics(queryClient, ['timesheets']);
}

export function useSaveTimeEntry(): UseMutationResult<
  TimeEntry,
  Error,
  TimeEntryWrite
> {
  return useMutation({
    meta: {
      invalidates: [
        'attention',
        'bookings',
        'members',
        'payroll',
        'reports',
        'shifts',
      ],
    },
    mutationFn: (write) =>
      'newEntry' in write
        ? createTimeEntry(write.newEntry)
        : updateTimeEntry(write.id, write.changes),
    onSettled: useRefetchTimesheets(),
  });
}

export function useApproveTimeEntry(): UseMutationResult<
  TimeEntry,
  Error,
  TimeEntry
> {
  return useMutation({
    meta: { invalidates: ['attention', 'payroll', 'shifts'] },
    mutationFn: approveTimeEntry,
    onSettled: useRefetchTimesheets(),
  });
}

export function useApproveUnflaggedEntries(): UseMutationResult<
  Schema<'BulkApprovalResult'>,
  Error,
  DateRange
> {
  return useMutation({
    meta: { invalidates: ['attention', 'payroll', 'shifts'] },
    mutationFn: approveUnflaggedEntries,
    onSettled: useRefetchTimesheets(),
  });
}
