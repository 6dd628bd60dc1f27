import type { DevApi } from '../../dev/DevApi';
import {
  addBooking,
  addLocation,
  addMember,
  addShift,
  createOrganization,
  createPhoneNumber,
  getTimeAfter,
} from '../support';

export const LONG_NAMES = {
  client:
    'The Montgomery-Featherstonehaugh fiftieth anniversary gala and silent auction',
  crew: 'Maximiliana Featherstonehaugh-Wolfeschlegel',
  venue: 'The Grand Conservatory at Saint Bartholomew’s Botanical Gardens',
};

const USUAL_NAMES = {
  client: 'Alvarez wedding',
  crew: 'Maya Chen',
  venue: 'Harbor Loft',
};

/** A six-hour booking with two crew that starts 10 minutes after START_TIME, and a lead with a phone. */
export async function createEventNight(
  server: DevApi,
  names = USUAL_NAMES,
  locationFields: object = {},
) {
  const owner = await createOrganization(server, { displayName: 'Dana Reyes' });
  const lead = await addMember(owner, {
    displayName: 'Priya Nair',
    identifier: createPhoneNumber(),
    role: 'lead',
  });
  const crew = await addMember(owner, {
    displayName: names.crew,
    identifier: createPhoneNumber(),
  });
  const teammate = await addMember(owner, {
    displayName: 'Theo Park',
    identifier: createPhoneNumber(),
  });
  const location = await addLocation(owner, {
    name: names.venue,
    ...locationFields,
  });
  const booking = await addBooking(owner, {
    clientName: names.client,
    crewNeeded: 2,
    crewNotes: 'Load in at the north dock.',
    endsAt: getTimeAfter(370),
    locationId: location.id,
  });
  const shift = await addShift(owner, {
    bookingId: booking.id,
    memberId: crew.memberId,
  });
  const teammateShift = await addShift(owner, {
    bookingId: booking.id,
    memberId: teammate.memberId,
  });
  return {
    booking,
    crew,
    lead,
    location,
    owner,
    shift,
    teammate,
    teammateShift,
  };
}
