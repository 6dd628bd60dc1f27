import type { Schema } from '@/data';

import {
  countUnfilledSeats,
  type Store,
  type StoredBooking,
  type StoredMember,
} from './store';

type Interval = { endsAt: string; startsAt: string };

/** The fields of the plan that the API contract fixes. */
type Plan = Pick<Schema<'StaffPlan'>, 'month' | 'proposals' | 'unfilledSeats'>;

function overlaps(left: Interval, right: Interval): boolean {
  return (
    Date.parse(left.startsAt) < Date.parse(right.endsAt) &&
    Date.parse(right.startsAt) < Date.parse(left.endsAt)
  );
}

function isAvailable(
  store: Store,
  member: StoredMember,
  booking: StoredBooking,
): boolean {
  const lastInstant = store
    .parseLocal(booking.endsAt)
    .minus({ milliseconds: 1 });
  return [store.parseLocal(booking.startsAt), lastInstant].every(
    ({ weekday }) => member.availableWeekdays.includes(weekday),
  );
}

/** First-fit under the availability and overlap constraints. Ranking is the server's alone. */
export function generateProposals(
  store: Store,
  request: Schema<'MonthRequest'>,
): Plan {
  const month =
    request.month ??
    store.parseLocal(store.now).plus({ months: 1 }).toFormat('yyyy-MM-01');
  const bookings = store.bookings.filter(
    ({ startsAt, status }) =>
      status === 'confirmed' &&
      store.parseLocal(startsAt).hasSame(store.parseLocal(month), 'month'),
  );
  const commitments: (Interval & { memberId: string })[] = store.shifts.filter(
    ({ status }) => status !== 'cancelled',
  );
  const plan: Plan = { month, proposals: [], unfilledSeats: [] };

  for (const booking of bookings) {
    const availableMembers = store.members.filter((member) =>
      isAvailable(store, member, booking),
    );
    const freeMembers = availableMembers.filter(({ id }) =>
      commitments.every(
        (other) => other.memberId !== id || !overlaps(other, booking),
      ),
    );
    const seatCount = countUnfilledSeats(store, booking);

    for (const { id: memberId } of freeMembers.slice(0, seatCount)) {
      commitments.push({ ...booking, memberId });
      plan.proposals.push({
        bookingId: booking.id,
        id: store.createId(),
        memberId,
        month,
        reason: 'Available',
        state: 'proposed',
      });
    }
    if (freeMembers.length < seatCount) {
      plan.unfilledSeats.push({
        bookingId: booking.id,
        busyCount: availableMembers.length - freeMembers.length,
        eligibleCount: 0,
        reason: 'Needs crew',
        seatCount: seatCount - freeMembers.length,
        unavailableCount: store.members.length - availableMembers.length,
      });
    }
  }
  return plan;
}
