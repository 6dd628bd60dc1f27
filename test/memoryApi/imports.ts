import { isDeepStrictEqual } from 'node:util';

import type { Schema } from '@/data';

import { getSchedule, type Store, type StoredBooking } from './store';

/** Upserts valid records. Row errors are the server's alone. */
export function importBookings(
  store: Store,
  body: Schema<'ImportRecords'>,
): Schema<'ImportResult'> {
  const result: Schema<'ImportResult'> = {
    bookings: [],
    createdCount: 0,
    errors: [],
    newLocations: [],
    unchangedCount: 0,
    updatedCount: 0,
  };

  for (const record of [body].flat()) {
    const { clientName, endsAt, externalId, locationName, startsAt } = record;
    let location = store.locations.find(
      ({ name }) => name.toLowerCase() === locationName.toLowerCase(),
    );
    if (!location) {
      location = store.addLocation({
        address: '',
        lat: null,
        lng: null,
        name: locationName,
      });
      result.newLocations.push({ id: location.id, name: location.name });
    }
    const existing = store.bookings.find(
      (booking) => booking.externalId === externalId,
    );
    const fields = {
      clientName,
      crewNeeded: record.crewNeeded ?? existing?.crewNeeded ?? 1,
      endsAt,
      externalId,
      priceMinor: record.priceMinor ?? existing?.priceMinor ?? 0,
      startsAt,
      status: record.status ?? existing?.status ?? 'confirmed',
    };

    if (!existing) {
      store.addBooking({ ...fields, location, source: 'api' });
      result.createdCount += 1;
    } else if (
      isDeepStrictEqual(existing, { ...existing, ...fields, location })
    ) {
      result.unchangedCount += 1;
      continue;
    } else {
      updateShifts(store, Object.assign(existing, fields, { location }));
      result.updatedCount += 1;
    }
    result.bookings.push({
      ...fields,
      isNew: !existing,
      locationName,
      timezone: location.timezone,
    });
  }
  return result;
}

function updateShifts(store: Store, booking: StoredBooking): void {
  for (const shift of store.getShiftsOf(booking)) {
    if (booking.status === 'cancelled') {
      shift.status = 'cancelled';
    } else if (!shift.timeEntry) {
      Object.assign(shift, getSchedule(booking));
    }
  }
}
