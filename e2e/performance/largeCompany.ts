import type { Schema } from '@/data';

import type { DevApi } from '../../dev/DevApi';
import {
  addLocation,
  addShift,
  createEmailAddress,
  createImportKey,
  createOrganization,
  getTimeAfter,
  postRecords,
  type Member,
} from '../support';

const MEMBER_COUNT = 500;
const LOCATION_COUNT = 50;
const CREW_PER_EVENT_TODAY = 4;
const MINUTES_PER_DAY = 24 * 60;
const BATCH_SIZE = 8;

/** 2,000 bookings, as day offsets from START_TIME, June 12. */
const BOOKING_DAYS = [
  ...spreadOverDays(450, -9, 9),
  ...spreadOverDays(50, 0, 1),
  ...spreadOverDays(500, 1, 18),
  ...spreadOverDays(1000, 19, 31),
];

const ALWAYS_AVAILABLE = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
  available: true,
  endTime: '00:00',
  startTime: '00:00',
  weekday,
}));

function spreadOverDays(count: number, firstDay: number, dayCount: number) {
  return Array.from(
    { length: count },
    (_, index) => firstDay + (index % dayCount),
  );
}

async function mapInBatches<Result>(
  count: number,
  create: (index: number) => Promise<Result>,
) {
  const results: Result[] = [];
  for (let start = 0; start < count; start += BATCH_SIZE) {
    const length = Math.min(BATCH_SIZE, count - start);
    results.push(
      ...(await Promise.all(
        Array.from({ length }, (_, offset) => create(start + offset)),
      )),
    );
  }
  return results;
}

async function inviteAvailableMember(owner: Member, index: number) {
  const { id } = await owner.api.post('/members', {
    body: {
      displayName: `Member ${index + 1}`,
      hourlyRateMinor: 2000,
      identifier: createEmailAddress(),
      role: 'crew',
    },
  });
  await owner.api.put('/members/{id}/availability', {
    body: { rules: ALWAYS_AVAILABLE },
    path: { id },
  });
  return id;
}

async function importBookings(owner: Member) {
  const records = BOOKING_DAYS.map((day, index) => ({
    clientName: `Client ${index + 1}`,
    crewNeeded: day === 0 ? CREW_PER_EVENT_TODAY : 2,
    endsAt: getTimeAfter(day * MINUTES_PER_DAY + 250),
    externalId: `B-${index}`,
    locationName: `Venue ${(index % LOCATION_COUNT) + 1}`,
    priceMinor: 90_000,
    startsAt: getTimeAfter(day * MINUTES_PER_DAY + 10),
  }));
  await postRecords(owner, await createImportKey(owner), records);
}

async function recordPastWork(owner: Member, memberIds: string[]) {
  const { items } = await owner.api.get('/bookings', {
    query: { filter: 'past', limit: 500 },
  });
  await mapInBatches(items.length, async (index) => {
    const { endsAt, id, startsAt } = items[index] as Schema<'Booking'>;
    const shift = await addShift(owner, {
      bookingId: id,
      memberId: String(memberIds[index]),
    });
    await owner.api.post('/time-entries', {
      body: {
        checkInAt: startsAt,
        checkOutAt: endsAt,
        note: 'No signal',
        shiftId: shift.id,
      },
    });
  });
}

async function staffToday(owner: Member, memberIds: string[]) {
  const { items } = await owner.api.get('/bookings', {
    query: { filter: 'upcoming', limit: 50 },
  });
  await mapInBatches(items.length * CREW_PER_EVENT_TODAY, (index) =>
    addShift(owner, {
      bookingId: items[index % items.length]?.id,
      memberId: String(memberIds[index]),
    }),
  );
}

/** Creates the company through the API, and resolves to its owner. */
export async function createLargeCompany(server: DevApi): Promise<Member> {
  const owner = await createOrganization(server);
  await mapInBatches(LOCATION_COUNT, (index) =>
    addLocation(owner, { name: `Venue ${index + 1}` }),
  );
  const memberIds = await mapInBatches(MEMBER_COUNT, (index) =>
    inviteAvailableMember(owner, index),
  );
  await importBookings(owner);
  await recordPastWork(owner, memberIds);
  await staffToday(owner, memberIds);
  return owner;
}
