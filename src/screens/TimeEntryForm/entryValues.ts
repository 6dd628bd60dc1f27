import { DateTime } from 'luxon';
import { z } from 'zod';

import type { Schema } from '@/data';
import type { TimeEntryWrite } from '@/hooks/timesheets';
import { parseDateTime } from '@/utils';

type TimesheetRow = Schema<'TimesheetRow'>;

/** The times are RFC 3339 instants, or "" while empty. */
const valuesSchema = z.object({
  checkInAt: z.string(),
  checkOutAt: z.string(),
  isStillWorking: z.boolean(),
  note: z.string().trim().min(1, 'Say why you’re setting these times.'),
});

export type EntryValues = z.infer<typeof valuesSchema>;

export function isFuture(instant: string): boolean {
  return parseDateTime(instant) > DateTime.now();
}

/** A closed entry cannot be reopened. */
export function canStayOpen({ timeEntry }: TimesheetRow): boolean {
  return !timeEntry?.checkOutAt;
}

/** The check-out of an open or a new entry starts empty, because only a person can know it. */
export function buildInitialValues(row: TimesheetRow): EntryValues {
  const scheduledCheckIn = isFuture(row.startsAt) ? '' : row.startsAt;
  return {
    checkInAt: row.timeEntry?.checkInAt ?? scheduledCheckIn,
    checkOutAt: row.timeEntry?.checkOutAt ?? '',
    isStillWorking: canStayOpen(row) && isFuture(row.endsAt),
    note: '',
  };
}

/** Returns null for an entry that stays open. */
export function getCheckOut(
  row: TimesheetRow,
  values: Pick<EntryValues, 'checkOutAt' | 'isStillWorking'>,
): null | string {
  return canStayOpen(row) && values.isStillWorking ? null : values.checkOutAt;
}

export function buildEntrySchema(
  row: TimesheetRow,
): z.ZodType<EntryValues, EntryValues> {
  return valuesSchema.superRefine((values, context) => {
    const checkOutAt = getCheckOut(row, values);
    const errors = {
      checkInAt: validateCheckIn(values.checkInAt),
      checkOutAt: validateCheckOut(values.checkInAt, checkOutAt),
    };
    if (isUnchanged(row, values.checkInAt, checkOutAt)) {
      errors.checkInAt = 'Change the check-in or the check-out first.';
    }
    for (const [name, message] of Object.entries(errors)) {
      if (message !== null) {
        context.addIssue({ code: 'custom', message, path: [name] });
      }
    }
  });
}

export function buildWrite(
  row: TimesheetRow,
  values: EntryValues,
  newEntryId: string,
): TimeEntryWrite {
  const { checkInAt, note } = values;
  const fields = { checkInAt, checkOutAt: getCheckOut(row, values), note };
  const entry = row.timeEntry;
  return entry
    ? { changes: { ...fields, version: entry.version }, id: entry.id }
    : { newEntry: { ...fields, id: newEntryId, shiftId: row.shiftId } };
}

function validateCheckIn(checkInAt: string): null | string {
  if (checkInAt === '') {
    return 'Choose when they started.';
  }
  return isFuture(checkInAt) ? 'That time hasn’t come yet.' : null;
}

function validateCheckOut(
  checkInAt: string,
  checkOutAt: null | string,
): null | string {
  if (checkOutAt === null) {
    return null;
  }
  if (checkOutAt === '') {
    return 'Choose when they finished.';
  }
  if (parseDateTime(checkOutAt) < parseDateTime(checkInAt)) {
    return 'That’s before the check-in. Past midnight? Change the date too.';
  }
  return isFuture(checkOutAt) ? 'That time hasn’t come yet.' : null;
}

function isUnchanged(
  { timeEntry }: TimesheetRow,
  checkInAt: string,
  checkOutAt: null | string,
): boolean {
  return (
    timeEntry !== null &&
    isSameInstant(checkInAt, timeEntry.checkInAt) &&
    isSameInstant(checkOutAt, timeEntry.checkOutAt)
  );
}

function isSameInstant(left: null | string, right: null | string): boolean {
  return left && right
    ? parseDateTime(left).equals(parseDateTime(right))
    : left === right;
}
