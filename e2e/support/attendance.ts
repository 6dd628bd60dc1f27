import { moveNorth } from '../../dev/fakes/coordinates';
import { VENUE } from './builders';
import type { Member } from './users';

const NEARBY_POSITION = { ...moveNorth(VENUE, 40), accuracy: 10 };

let nextLineNumber = 1000;

/** Tests in one worker share a database, so each user needs a new number. */
export function createPhoneNumber(): string {
  return `+1212555${nextLineNumber++}`;
}

/** Checks in through the API, 40 m from VENUE. */
export function checkIn(member: Member, { id }: { id: string }) {
  return member.api.post('/shifts/{id}/check-in', {
    body: NEARBY_POSITION,
    path: { id },
  });
}

/** Checks out through the API, 40 m from VENUE. */
export function checkOut(member: Member, { id }: { id: string }) {
  return member.api.post('/shifts/{id}/check-out', {
    body: NEARBY_POSITION,
    path: { id },
  });
}
