import type { Schema } from '@/data';
import type { CoverResource } from '@/data/services/staffing';
import { getShiftTimes, getShiftTitle } from '@/screens/shared';
import { toIsoInstant } from '@/utils';

/** The seat to cover. Its times are those of the shift, with setup and teardown. */
export type CoverTarget = {
  endsAt: string;
  id: string;
  isCancelled: boolean;
  locationId: string;
  locationName: string;
  openSeatCount: number;
  resource: CoverResource;
  startsAt: string;
  timezone: string;
  title: string;
};

export function buildBookingTarget(
  booking: Schema<'Booking'>,
  organization: Schema<'Organization'>,
): CoverTarget {
  const { shiftEnd, shiftStart } = getShiftTimes(booking, organization);
  return {
    endsAt: toIsoInstant(shiftEnd),
    id: booking.id,
    isCancelled: booking.status === 'cancelled',
    locationId: booking.locationId,
    locationName: booking.locationName,
    openSeatCount: booking.crewNeeded - booking.filledSeatCount,
    resource: 'bookings',
    startsAt: toIsoInstant(shiftStart),
    timezone: booking.timezone,
    title: booking.clientName,
  };
}

export function buildShiftTarget(shift: Schema<'Shift'>): CoverTarget {
  return {
    endsAt: shift.endsAt,
    id: shift.id,
    isCancelled: false,
    locationId: shift.locationId,
    locationName: shift.location.name,
    openSeatCount:
      shift.status === 'no_show' || shift.status === 'cancelled' ? 1 : 0,
    resource: 'shifts',
    startsAt: shift.startsAt,
    timezone: shift.location.timezone,
    title: getShiftTitle(shift),
  };
}

/** `arrivesAt` replaces the start for a member who joins after it. */
export function buildNewShift(
  target: CoverTarget,
  memberId: string,
  arrivesAt: string | undefined,
): Schema<'NewShift'> {
  const { endsAt, id, locationId, resource, startsAt } = target;
  return resource === 'bookings'
    ? { bookingId: id, memberId, startsAt: arrivesAt }
    : { endsAt, locationId, memberId, startsAt: arrivesAt ?? startsAt };
}
