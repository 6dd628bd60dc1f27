import { z } from 'zod';

import { getServerNow } from '@/data';
import { isCheckOutForgotten, type ShiftWithEntry } from '@/hooks/shifts';
import { formatDateTime, parseDateTime } from '@/utils';

export interface CheckOutValues {
  checkOutAt: string;
  hasLeftEarlier: boolean;
  note: string;
}

type CheckOutFields = { checkOutAt?: string; note: string };

export function buildCheckOutSchema(
  shift: ShiftWithEntry,
): z.ZodType<CheckOutFields, CheckOutValues> {
  return z
    .object({
      checkOutAt: z.string(),
      hasLeftEarlier: z.boolean(),
      note: z.string().trim().min(1, 'Add a note to explain.'),
    })
    .superRefine(({ checkOutAt, hasLeftEarlier }, context) => {
      const message =
        hasLeftEarlier || isCheckOutForgotten(shift)
          ? findTimeError(checkOutAt, shift)
          : null;
      if (message) {
        context.addIssue({ code: 'custom', message, path: ['checkOutAt'] });
      }
    })
    .transform(({ checkOutAt, hasLeftEarlier, note }) =>
      hasLeftEarlier || isCheckOutForgotten(shift)
        ? { checkOutAt, note }
        : { note },
    );
}

function findTimeError(
  checkOutAt: string,
  { location, timeEntry }: ShiftWithEntry,
): null | string {
  if (!checkOutAt) {
    return 'Enter the time you left.';
  }
  const { checkInAt, nextCheckInAt } = timeEntry;
  const time = parseDateTime(checkOutAt);
  if (time < parseDateTime(checkInAt)) {
    return `Pick a time after your check-in (${formatDateTime(checkInAt, location.timezone)}).`;
  }
  if (nextCheckInAt && time > parseDateTime(nextCheckInAt)) {
    return `Pick a time before your next check-in (${formatDateTime(nextCheckInAt, location.timezone)}).`;
  }
  return time > getServerNow() ? 'That time hasn’t come yet.' : null;
}
