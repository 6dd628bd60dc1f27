import { api, type QueryParameters, type Schema } from '@/data';
import type { DateRange } from '@/utils';

type TimeEntry = Schema<'TimeEntry'>;
type Timesheet = Schema<'Timesheet'>;

export function fetchTimesheet(
  query: QueryParameters<'get', '/timesheets'>,
  signal: AbortSignal,
): Promise<Timesheet> {
  return api.get('/timesheets', { query, signal });
}

export function fetchOwnHours(
  query: QueryParameters<'get', '/hours'>,
  signal: AbortSignal,
): Promise<Timesheet> {
  return api.get('/hours', { query, signal });
}

export function fetchTimesheetDetail(
  shiftId: string,
  signal: AbortSignal,
): Promise<Schema<'TimesheetDetail'>> {
  return api.get('/timesheets/{id}', { path: { id: shiftId }, signal });
}

export function fetchReliabilityRecord(
  memberId: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Schema<'ReliabilityRecord'>> {
  return api.get('/members/{id}/reliability', {
    path: { id: memberId },
    query: { cursor },
    signal,
  });
}

export function downloadTimesheet(range: DateRange): Promise<ArrayBuffer> {
  return api.download('/timesheets.csv', { query: range });
}

export function createTimeEntry(
  body: Schema<'NewTimeEntry'>,
): Promise<TimeEntry> {
  return api.post('/time-entries', { body });
}

export function updateTimeEntry(
  id: string,
  body: Schema<'TimeEntryUpdate'>,
): Promise<TimeEntry> {
  return api.patch('/time-entries/{id}', { body, path: { id } });
}

export function approveTimeEntry({
  id,
  version,
}: TimeEntry): Promise<TimeEntry> {
  return api.post('/time-entries/{id}/approve', {
    body: { version },
    path: { id },
  });
}

export function approveUnflaggedEntries(
  range: DateRange,
): Promise<Schema<'BulkApprovalResult'>> {
  return api.post('/timesheets/approve', { query: range });
}
