import { DateTime } from 'luxon';

import { addBooking, addShift, TIME_ZONE } from './builders';
import type { Member } from './users';

interface Work {
  clientName?: string;
  /** Leaves the entry without a check-out. */
  isOpen?: boolean;
  locationId: string;
  memberId: string;
  minutes: number;
  priceMinor?: number;
  /** A local time in TIME_ZONE, such as `2027-06-11T17:00`. */
  startsAt: string;
}

/** Creates a past booking, a shift on it, and a manual entry for the whole shift. */
export async function recordWork(
  owner: Member,
  { isOpen = false, memberId, minutes, startsAt, ...bookingFields }: Work,
): Promise<void> {
  const start = DateTime.fromISO(startsAt, { zone: TIME_ZONE });
  const checkInAt = start.toJSDate().toISOString();
  const checkOutAt = start.plus({ minutes }).toJSDate().toISOString();
  const booking = await addBooking(owner, {
    ...bookingFields,
    endsAt: checkOutAt,
    startsAt: checkInAt,
  });
  const shift = await addShift(owner, { bookingId: booking.id, memberId });
  await owner.api.post('/time-entries', {
    body: {
      checkInAt,
      checkOutAt: isOpen ? null : checkOutAt,
      note: 'Phone died',
      shiftId: shift.id,
    },
  });
}

/** Locks the pay period that contains the `YYYY-MM-DD` date, and resolves to its id. */
export async function lockPayPeriod(
  owner: Member,
  date: string,
): Promise<string> {
  const id = await findPayPeriodId(owner, date);
  await owner.api.post('/payperiods/{id}/lock', { path: { id } });
  return id;
}

export async function findPayPeriodId(
  member: Member,
  date: string,
): Promise<string> {
  const { items } = await member.api.get('/payperiods');
  const period = items.find(
    ({ endDate, startDate }) => startDate <= date && date <= endDate,
  );
  if (!period) {
    throw new Error(`no pay period contains ${date}`);
  }
  return period.id;
}
