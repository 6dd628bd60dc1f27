import type { QueryParameters, ResponseBody, Schema } from '@/data';

import {
  countUnfilledSeats,
  type Shift,
  type Store,
  type StoredMember,
} from './store';

function sortByStart(shifts: Shift[]): Shift[] {
  return [...shifts].sort(
    (left, right) => Date.parse(left.startsAt) - Date.parse(right.startsAt),
  );
}

export function listOwnShifts(
  store: Store,
  caller: StoredMember,
  query: QueryParameters<'get', '/shifts'>,
): ResponseBody<'get', '/shifts'> {
  const items = store.shifts
    .filter((shift) => shift.memberId === caller.id)
    .filter(
      (shift) =>
        store.overlapsDates(shift, query) ||
        (query.includeOpen && shift.timeEntry?.checkOutAt === null),
    );
  return { items: sortByStart(items), nextCursor: null };
}

export function getBoard(store: Store): Schema<'Board'> {
  const date = store.getLocalDate(store.now);
  const today = { from: date, to: date };
  const bookings = store.bookings.filter(
    (booking) =>
      booking.status === 'confirmed' && store.overlapsDates(booking, today),
  );
  const shifts = store.shifts.filter(
    (shift) =>
      shift.timeEntry?.checkOutAt === null ||
      (shift.status !== 'cancelled' && store.overlapsDates(shift, today)),
  );
  const locations = store.locations
    .map(({ id, lat, name, timezone }) => ({
      bookings: bookings
        .filter((booking) => booking.location.id === id)
        .map((booking) => ({
          clientName: booking.clientName,
          endsAt: booking.endsAt,
          id: booking.id,
          startsAt: booking.startsAt,
          unfilledSeatCount: countUnfilledSeats(store, booking),
        })),
      declinedShifts: [],
      hasPin: lat !== null,
      id,
      name,
      shifts: sortByStart(shifts.filter((shift) => shift.locationId === id)),
      timezone,
    }))
    .filter((location) => location.bookings.length + location.shifts.length > 0)
    .sort((left, right) => left.name.localeCompare(right.name));
  return { date, locations, upcomingDrafts: [] };
}
