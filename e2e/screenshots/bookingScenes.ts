import type { DevApi } from '../../dev/DevApi';
import {
  addBooking,
  addLocation,
  addMember,
  addShift,
  createOrganization,
  getTimeAfter,
} from '../support';
import { LONG_NAMES } from './eventNight';

export const AFTER_TRIAL = getTimeAfter(31 * 24 * 60);

/**
 * Creates a booking with long names at a draft location, which starts 10 minutes after START_TIME.
 * Of its four seats, one is confirmed, one is unconfirmed and one was declined.
 */
export async function createTroubledBooking(server: DevApi) {
  const owner = await createOrganization(server);
  const location = await addLocation(owner, {
    address: '12480 Old Northwest Riverside Boulevard, Building C',
    lat: null,
    lng: null,
    name: LONG_NAMES.venue,
  });
  const booking = await addBooking(owner, {
    clientName: LONG_NAMES.client,
    crewNeeded: 4,
    crewNotes:
      'Load in at the north dock. Ask for the banquet captain, and wear all black.',
    locationId: location.id,
    priceMinor: 1_245_050,
  });

  async function assignMember(displayName: string) {
    const member = await addMember(owner, { displayName });
    const { id } = await addShift(owner, {
      bookingId: booking.id,
      memberId: member.memberId,
    });
    return { api: member.api, path: { id } };
  }

  const confirmed = await assignMember('Maya Chen');
  await confirmed.api.post('/shifts/{id}/confirm', { path: confirmed.path });
  const unconfirmed = await assignMember(LONG_NAMES.crew);
  const declined = await assignMember('Theo Park');
  await declined.api.post('/shifts/{id}/decline', {
    body: { reason: 'Out of town for my sister’s graduation.' },
    path: declined.path,
  });
  return { booking, location, owner, shiftId: unconfirmed.path.id };
}
