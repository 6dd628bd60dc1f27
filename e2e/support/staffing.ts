import { addBooking, addLocation, addMember } from './builders';
import type { Member } from './users';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

/** Adds a member who is available all day, every day except `weekdayOff`. */
export async function addAvailableMember(
  owner: Member,
  fields: { displayName: string; identifier?: string },
  weekdayOff?: number,
) {
  const member = await addMember(owner, fields);
  const rules = EVERY_DAY.map((weekday) => ({
    available: weekday !== weekdayOff,
    endTime: '00:00',
    startTime: '00:00',
    weekday,
  }));
  await member.api.put('/availability', { body: { rules } });
  return member;
}

/** Adds a booking on Saturday, July 3, from 5 to 9 PM. */
export async function addJulyBooking(owner: Member, crewNeeded = 1) {
  const location = await addLocation(owner);
  return addBooking(owner, {
    clientName: 'Rossi wedding',
    crewNeeded,
    endsAt: '2027-07-04T01:00:00Z',
    locationId: location.id,
    startsAt: '2027-07-03T21:00:00Z',
  });
}
