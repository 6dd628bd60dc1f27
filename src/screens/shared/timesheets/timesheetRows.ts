import type { Schema } from '@/data';
import { formatTime, formatTimeRange } from '@/utils';

type TimesheetRow = Schema<'TimesheetRow'>;

const DURATION_FLAGS = new Set<Schema<'FlagKind'>>([
  'early_leave',
  'late',
  'over_hours',
]);

/** Formats "6:00 – 10:30 PM", or "In at 6:00 PM" for an open entry. */
export function formatEntryTimes(
  { checkInAt, checkOutAt }: { checkInAt: string; checkOutAt: null | string },
  timeZone: string,
): string {
  return checkOutAt === null
    ? `In at ${formatTime(checkInAt, timeZone)}`
    : formatTimeRange(checkInAt, checkOutAt, timeZone);
}

/** As `formatEntryTimes`, and "Due at 6:00 PM" for a row without an entry. */
export function formatRowTimes(row: TimesheetRow): string {
  return row.timeEntry
    ? formatEntryTimes(row.timeEntry, row.timezone)
    : `Due at ${formatTime(row.startsAt, row.timezone)}`;
}

export function hasDurationFlag({ flags }: TimesheetRow): boolean {
  return flags.some((flag) => DURATION_FLAGS.has(flag));
}

/** Returns the row's entry if the user can approve it now. */
export function getApprovableEntry({
  canEdit,
  timeEntry,
}: TimesheetRow): null | Schema<'TimeEntry'> {
  return canEdit && timeEntry?.checkOutAt && !timeEntry.approved
    ? timeEntry
    : null;
}
