import type { DateTime } from 'luxon';

import type { Schema } from '@/data';
import { canBeCovered, hasEnded } from '@/hooks/shifts';

type Booking = Schema<'BoardBooking'>;
type Location = Schema<'BoardLocation'>;
type Shift = Schema<'Shift'>;

/** What a group of rows is about: a booking, or shifts without one on the board. */
export interface BoardEvent {
  clientName: null | string;
  endsAt: string;
  startsAt: string;
}

type ItemContent =
  | { bookingId: string; seatCount: number; type: 'seats' }
  | {
      event: BoardEvent;
      timeZone: string;
      type: 'event';
      /** Set on a location's first event. */ venue?: Pick<
        Location,
        'hasPin' | 'id' | 'name'
      >;
    }
  | { isOverdue: boolean; needsCover: boolean; shift: Shift; type: 'shift' };

/** One row. It holds only what it shows, so that an unchanged row compares equal after a refetch. */
export type BoardItem = ItemContent & { key: string; locationId: string };

interface EventGroup {
  booking?: Booking;
  event: BoardEvent;
  shifts: Shift[];
}

/** The rows that need a decision come first. */
const STATUS_ORDER: Schema<'ShiftStatus'>[] = [
  'no_show',
  'cancelled',
  'late',
  'checked_in',
  'scheduled',
  'done',
];

export function buildBoardItems(
  board: Schema<'Board'>,
  now: DateTime,
): BoardItem[] {
  return board.locations
    .map((location) => buildLocationItems(location, now))
    .sort((left, right) => rankLocation(left, now) - rankLocation(right, now))
    .flat();
}

/** Locations that need crew come first, and those whose events have all ended last. */
function rankLocation(items: BoardItem[], now: DateTime): number {
  if (
    items.some(
      (item) =>
        item.type === 'seats' || (item.type === 'shift' && item.needsCover),
    )
  ) {
    return 0;
  }
  return items.some(
    (item) => item.type === 'event' && !hasEnded(item.event, now),
  )
    ? 1
    : 2;
}

function buildLocationItems(location: Location, now: DateTime): BoardItem[] {
  const { hasPin, id, name, timezone } = location;
  return groupByEvent(location)
    .map(([key, group]) => ({ ...group, key, rows: buildCrewRows(group, now) }))
    .filter(({ booking, rows }) => booking !== undefined || rows.length > 0)
    .flatMap(({ event, key, rows }, index) => [
      {
        event,
        key: `event ${id} ${key}`,
        timeZone: timezone,
        type: 'event' as const,
        venue: index === 0 ? { hasPin, id, name } : undefined,
      },
      ...rows,
    ])
    .map((item) => ({ ...item, locationId: id }));
}

function groupByEvent({
  bookings,
  declinedShifts,
  shifts,
}: Location): [string, EventGroup][] {
  const groups = new Map<string, EventGroup>();
  for (const booking of bookings) {
    const { clientName, endsAt, id, startsAt } = booking;
    groups.set(id, {
      booking,
      event: { clientName, endsAt, startsAt },
      shifts: [],
    });
  }
  for (const shift of [...shifts, ...declinedShifts]) {
    const { bookingId, clientName, endsAt, startsAt } = shift;
    const key = bookingId ?? `${startsAt} ${endsAt}`;
    const group = groups.get(key) ?? {
      event: { clientName, endsAt, startsAt },
      shifts: [],
    };
    group.shifts.push(shift);
    groups.set(key, group);
  }
  return [...groups].sort(
    ([, left], [, right]) =>
      Date.parse(left.event.startsAt) - Date.parse(right.event.startsAt),
  );
}

/** Each unfilled seat offers cover once: on a no-show or a decline, or else on a row of its own. */
function buildCrewRows(
  { booking, shifts }: EventGroup,
  now: DateTime,
): (ItemContent & { key: string })[] {
  const sortedShifts = [...shifts].sort(
    (left, right) =>
      STATUS_ORDER.indexOf(left.status) - STATUS_ORDER.indexOf(right.status),
  );
  const unfilledSeatCount =
    booking && !hasEnded(booking, now) ? booking.unfilledSeatCount : 0;
  const shiftsToCover = sortedShifts
    .filter((shift) => canBeCovered(shift, now))
    .filter(
      (shift, index) => shift.bookingId === null || index < unfilledSeatCount,
    );
  const shiftRows = sortedShifts
    .filter(
      (shift) => shift.declinedAt === null || shiftsToCover.includes(shift),
    )
    .map((shift) => ({
      isOverdue: isOverdue(shift, now),
      key: shift.id,
      needsCover: shiftsToCover.includes(shift),
      shift,
      type: 'shift' as const,
    }));

  const seatCount = unfilledSeatCount - shiftsToCover.length;
  return booking && seatCount > 0
    ? [
        {
          bookingId: booking.id,
          key: `seats ${booking.id}`,
          seatCount,
          type: 'seats',
        },
        ...shiftRows,
      ]
    : shiftRows;
}

/** True without a check-in from the first full minute after the start until the shift is a no-show. */
function isOverdue({ startsAt, status }: Shift, now: DateTime): boolean {
  return (
    status === 'scheduled' &&
    now.minus({ minutes: 1 }).toMillis() >= Date.parse(startsAt)
  );
}
