import { z } from 'zod';

import type { Schema } from '@/data';
import {
  buildScheduleSchema,
  type ScheduleValues,
} from '@/screens/Assignments';
import { buildNameSchema, MAX_NOTE_LENGTH } from '@/screens/shared';
import { buildMoneySchema, formatMoneyInput } from '@/utils';

export const MAX_CREW_COUNT = 100;
const MAX_DAY_COUNT = 14;
const MAX_PRICE_MINOR = 100_000_000_000;

export const CREW_NOTES_FIELD = {
  label: 'Notes for the crew',
  maxLength: MAX_NOTE_LENGTH,
  multiline: true,
  name: 'crewNotes',
  placeholder: 'Parking, dress code, who to ask for',
} as const;

export interface BookingValues extends ScheduleValues {
  clientName: string;
  crewNeeded: number;
  crewNotes: string;
  /** Text in major units, which the schema converts. */
  priceMinor: string;
}

export function buildBookingSchema(
  currencyDigits: number,
): z.ZodType<Schema<'NewBooking'>, BookingValues> {
  return buildScheduleSchema(MAX_DAY_COUNT).safeExtend({
    clientName: buildNameSchema('Enter the client or event.'),
    crewNeeded: z.number(),
    crewNotes: z.string(),
    priceMinor: buildMoneySchema(currencyDigits).pipe(
      z.number().max(MAX_PRICE_MINOR, 'This amount is too large.'),
    ),
  });
}

export function buildEmptyValues(locationId: string): BookingValues {
  return {
    clientName: '',
    crewNeeded: 1,
    crewNotes: '',
    endsAt: '',
    locationId,
    priceMinor: '',
    startsAt: '',
  };
}

export function buildBookingValues(
  booking: Schema<'Booking'>,
  currencyDigits: number,
): BookingValues {
  const {
    clientName,
    crewNeeded,
    crewNotes,
    endsAt,
    locationId,
    priceMinor,
    startsAt,
  } = booking;
  return {
    clientName,
    crewNeeded,
    crewNotes,
    endsAt,
    locationId,
    priceMinor: formatMoneyInput(priceMinor, currencyDigits),
    startsAt,
  };
}
