import { getServerNow, type Schema } from '@/data';
import { parseDateTime } from '@/utils';

type Booking = Schema<'Booking'>;

function hasEnded({ endsAt }: Booking): boolean {
  return parseDateTime(endsAt) <= getServerNow();
}

/** Confirmed and not ended, so that its crew and its pin still matter. */
export function isActive(booking: Booking): boolean {
  return booking.status === 'confirmed' && !hasEnded(booking);
}

export function countOpenSeats(booking: Booking): number {
  return isActive(booking)
    ? Math.max(0, booking.crewNeeded - booking.filledSeatCount)
    : 0;
}

export function countUnconfirmed({ crew }: Booking): number {
  return crew.filter(
    ({ confirmed, status }) => status === 'scheduled' && !confirmed,
  ).length;
}

export function countNoShows({ crew }: Booking): number {
  return crew.filter(({ status }) => status === 'no_show').length;
}

/** Formats "1 of 2". */
export function formatSeats({ crewNeeded, filledSeatCount }: Booking): string {
  return `${filledSeatCount} of ${crewNeeded}`;
}
