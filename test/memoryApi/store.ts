import { DateTime } from 'luxon';

import type { Schema } from '@/data';
import type { DateRange } from '@/utils/dates';

export type Shift = Schema<'Shift'>;
export type StoredLocation = Schema<'ShiftLocation'> & { id: string };

export type StoredBooking = Pick<
  Schema<'Booking'>,
  | 'clientName'
  | 'crewNeeded'
  | 'endsAt'
  | 'externalId'
  | 'id'
  | 'priceMinor'
  | 'source'
  | 'startsAt'
  | 'status'
> & { location: StoredLocation };

export interface StoredMember {
  /** ISO weekdays on which the member is available all day. */
  availableWeekdays: number[];
  displayName: string;
  id: string;
  phone: null | string;
  /** A lead covers all locations. */
  role: Schema<'Role'>;
  token: string;
}

/** Thrown by a route, and sent as the API's error body. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: Schema<'ErrorCode'>,
    readonly details: Record<string, unknown> = {},
  ) {
    super(code);
  }
}

export function getMinutesSince(instant: string, now: string): number {
  return (Date.parse(now) - Date.parse(instant)) / 60_000;
}

export function addMinutes(instant: string, minutes: number): string {
  return new Date(Date.parse(instant) + minutes * 60_000).toISOString();
}

/** The data of one organization. */
export class Store {
  readonly bookings: StoredBooking[] = [];
  readonly importKey = 'import-key';
  readonly locations: StoredLocation[] = [];
  readonly members: StoredMember[] = [];
  readonly payPeriods: Schema<'PayPeriod'>[] = [];
  readonly shifts: Shift[] = [];
  readonly timezone = 'America/New_York';
  private idCount = 0;

  /** `now` is the frozen clock, in RFC 3339. */
  constructor(public now: string) {}

  addBooking(
    fields: Partial<StoredBooking> &
      Pick<StoredBooking, 'endsAt' | 'location' | 'startsAt'>,
  ): StoredBooking {
    const booking: StoredBooking = {
      clientName: 'Alvarez wedding',
      crewNeeded: 1,
      externalId: null,
      id: this.createId(),
      priceMinor: 50_000,
      source: 'manual',
      status: 'confirmed',
      ...fields,
    };
    this.bookings.push(booking);
    return booking;
  }

  addLocation(fields: Partial<StoredLocation> = {}): StoredLocation {
    const location = {
      address: '18 Pier Street',
      id: this.createId(),
      lat: 40,
      lng: -74,
      name: 'Harbor Loft',
      radiusM: 100,
      timezone: this.timezone,
      ...fields,
    };
    this.locations.push(location);
    return location;
  }

  addMember(
    displayName: string,
    fields: Partial<StoredMember> = {},
  ): StoredMember {
    const id = this.createId();
    const member: StoredMember = {
      availableWeekdays: [],
      displayName,
      id,
      phone: null,
      role: 'crew',
      token: `token-${id}`,
      ...fields,
    };
    this.members.push(member);
    return member;
  }

  addShift(booking: StoredBooking, member: StoredMember): Shift {
    const lead = this.members.find(
      ({ id, phone, role }) => role !== 'crew' && phone && id !== member.id,
    );
    const shift: Shift = {
      ...getSchedule(booking),
      bookingId: booking.id,
      confirmedAt: null,
      crewNotes: '',
      declinedAt: null,
      declineReason: null,
      id: this.createId(),
      lead: lead?.phone ? { name: lead.displayName, phone: lead.phone } : null,
      memberId: member.id,
      memberName: member.displayName,
      memberPhone: member.phone,
      status: 'scheduled',
      teammateNames: [],
      timeEntry: null,
    };
    this.shifts.push(shift);
    return shift;
  }

  createId(): string {
    this.idCount += 1;
    return `id-${this.idCount}`;
  }

  getLocalDate(instant: string): string {
    return this.parseLocal(instant).toFormat('yyyy-MM-dd');
  }

  getShiftsOf(booking: StoredBooking): Shift[] {
    return this.shifts.filter((shift) => shift.bookingId === booking.id);
  }

  overlapsDates(
    { endsAt, startsAt }: { endsAt: string; startsAt: string },
    { from, to }: DateRange,
  ): boolean {
    return (
      this.getLocalDate(startsAt) <= to &&
      this.parseLocal(endsAt) > this.parseLocal(from)
    );
  }

  parseLocal(value: string): DateTime {
    return DateTime.fromISO(value, { zone: this.timezone });
  }
}

/** The fields that a shift copies from its booking. */
export function getSchedule({
  clientName,
  endsAt,
  location,
  startsAt,
}: StoredBooking) {
  return {
    checkInOpensAt: addMinutes(startsAt, -30),
    clientName,
    contractedMinutes: getMinutesSince(startsAt, endsAt),
    endsAt,
    location,
    locationId: location.id,
    startsAt,
  };
}

export function countUnfilledSeats(
  store: Store,
  booking: StoredBooking,
): number {
  const filledSeats = store
    .getShiftsOf(booking)
    .filter(({ status }) => status !== 'cancelled' && status !== 'no_show');
  return Math.max(0, booking.crewNeeded - filledSeats.length);
}
