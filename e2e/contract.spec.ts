import axios from 'axios';

import { convertToApiError } from '@/data/apiError';
import { createTypedApi, type TypedApi } from '@/data/typedApi';

import type { DevApi } from '../dev/DevApi';
import { moveNorth } from '../dev/fakes/coordinates';
import { createMemoryApi } from '../test/memoryApi';
import { addMinutes } from '../test/memoryApi/store';
import {
  test as base,
  createStaffedBooking,
  expect,
  findPayPeriodId,
  VENUE,
} from './support';

/** An API at START_TIME, with a four-hour shift that starts in 10 minutes. Its member is unavailable at weekends. */
interface Subject {
  advanceClock: (minutes: number) => Promise<void> | void;
  crew: TypedApi;
  crewId: string;
  importer: TypedApi;
  owner: TypedApi;
  payPeriodId: string;
  shiftId: string;
}

const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];
const TODAY = { from: '2027-06-12', to: '2027-06-12' };
const NEARBY = { ...moveNorth(VENUE, 40), accuracy: 10 };
const DISTANT = { ...moveNorth(VENUE, 600), accuracy: 10 };
const FRIDAY_RECORD = {
  clientName: 'Rossi wedding',
  crewNeeded: 1,
  endsAt: '2027-07-10T01:00:00Z',
  externalId: 'friday',
  locationName: 'Harbor Loft',
  priceMinor: 50_000,
  startsAt: '2027-07-09T21:00:00Z',
};

function createMemorySubject(): Subject {
  const { adapter, advanceClock, crew, owner, payPeriod, shift, store } =
    createMemoryApi();
  crew.availableWeekdays = WORKING_WEEKDAYS;

  function createClient(token: string): TypedApi {
    const client = axios.create({
      adapter,
      headers: { Authorization: `Bearer ${token}` },
    });
    client.interceptors.response.use(undefined, async (error: unknown) => {
      throw await convertToApiError(error);
    });
    return createTypedApi(client);
  }

  return {
    advanceClock,
    crew: createClient(crew.token),
    crewId: crew.id,
    importer: createClient(store.importKey),
    owner: createClient(owner.token),
    payPeriodId: payPeriod.id,
    shiftId: shift.id,
  };
}

async function createServerSubject(server: DevApi): Promise<Subject> {
  const { crew, owner, shift } = await createStaffedBooking(server);
  const rules = WORKING_WEEKDAYS.map((weekday) => ({
    available: true,
    endTime: '00:00',
    startTime: '00:00',
    weekday,
  }));
  await crew.api.put('/availability', { body: { rules } });
  const { importKey } = await owner.api.post('/organization/import-key');

  return {
    async advanceClock(minutes) {
      await server.setClock(addMinutes(await server.readClock(), minutes));
      await server.runJobs();
    },
    crew: crew.api,
    crewId: crew.memberId,
    importer: createTypedApi(
      server.createHttpClient({ Authorization: `Bearer ${importKey}` }),
    ),
    owner: owner.api,
    payPeriodId: await findPayPeriodId(owner, TODAY.from),
    shiftId: shift.id,
  };
}

const test = base.extend<{ implementation: string; subject: Subject }>({
  implementation: ['server', { option: true }],
  subject: async ({ implementation, server }, use) => {
    await use(
      implementation === 'server'
        ? await createServerSubject(server)
        : createMemorySubject(),
    );
  },
});

function checkIn({ crew, shiftId }: Subject, body = NEARBY) {
  return crew.post('/shifts/{id}/check-in', { body, path: { id: shiftId } });
}

function checkOut(
  { crew, shiftId }: Subject,
  body: typeof NEARBY & { note?: string } = NEARBY,
) {
  return crew.post('/shifts/{id}/check-out', { body, path: { id: shiftId } });
}

function lockPayPeriod({ owner, payPeriodId }: Subject) {
  return owner.post('/payperiods/{id}/lock', { path: { id: payPeriodId } });
}

for (const implementation of ['server', 'in-memory API']) {
  test.describe(implementation, () => {
    test.use({ implementation });

    test('lists only the caller’s shifts', async ({ subject }) => {
      const crewPage = await subject.crew.get('/shifts', { query: TODAY });
      const ownerPage = await subject.owner.get('/shifts', { query: TODAY });

      expect(crewPage.items).toMatchObject([
        {
          contractedMinutes: 240,
          id: subject.shiftId,
          status: 'scheduled',
          timeEntry: null,
        },
      ]);
      expect(ownerPage).toEqual({ items: [], nextCursor: null });
    });

    test('checks in at 40 m once', async ({ subject }) => {
      const shift = await checkIn(subject);

      expect(shift).toMatchObject({
        status: 'checked_in',
        timeEntry: { checkInDistanceM: expect.closeTo(40), flags: [] },
      });
      expect(await checkIn(subject)).toEqual(shift);
    });

    test('refuses a check-in at 600 m', async ({ subject }) => {
      await expect(checkIn(subject, DISTANT)).rejects.toMatchObject({
        code: 'outside_geofence',
        details: { distanceM: expect.closeTo(600) },
        status: 422,
      });
    });

    test('refuses a check-in before the window', async ({ subject }) => {
      await subject.advanceClock(-21);

      await expect(checkIn(subject)).rejects.toMatchObject({
        code: 'outside_check_in_window',
        status: 422,
      });
    });

    test('flags a check-in 15 minutes after the start', async ({ subject }) => {
      await subject.advanceClock(25);

      expect(await checkIn(subject)).toMatchObject({
        status: 'late',
        timeEntry: { flags: ['late'] },
      });
    });

    test('checks out from outside only with a note', async ({ subject }) => {
      await checkIn(subject);
      await subject.advanceClock(250);

      await expect(checkOut(subject, DISTANT)).rejects.toMatchObject({
        code: 'note_required',
        status: 422,
      });
      expect(
        await checkOut(subject, { ...DISTANT, note: 'At the van' }),
      ).toMatchObject({
        status: 'done',
        timeEntry: { actualMinutes: 250, flags: ['outside_checkout'] },
      });
    });

    test('needs a stated end 4 hours after the shift', async ({ subject }) => {
      await checkIn(subject);
      await subject.advanceClock(490);

      await expect(checkOut(subject)).rejects.toMatchObject({
        code: 'check_out_at_required',
        status: 422,
      });
    });

    test('shows a no-show on the board after 30 minutes', async ({
      subject,
    }) => {
      await subject.advanceClock(40);

      expect(await subject.owner.get('/board')).toMatchObject({
        date: TODAY.from,
        locations: [
          {
            bookings: [{ unfilledSeatCount: 1 }],
            name: 'Harbor Loft',
            shifts: [{ status: 'no_show' }],
          },
        ],
      });
    });

    test('refuses the board to crew', async ({ subject }) => {
      await expect(subject.crew.get('/board')).rejects.toMatchObject({
        code: 'forbidden',
        status: 403,
      });
    });

    test('upserts an imported booking by externalId', async ({ subject }) => {
      const changedRecord = { ...FRIDAY_RECORD, priceMinor: 60_000 };

      const results = [];
      for (const body of [FRIDAY_RECORD, changedRecord, changedRecord]) {
        results.push(await subject.importer.post('/import/bookings', { body }));
      }

      expect(results).toMatchObject([
        { createdCount: 1, unchangedCount: 0, updatedCount: 0 },
        { createdCount: 0, unchangedCount: 0, updatedCount: 1 },
        { createdCount: 0, unchangedCount: 1, updatedCount: 0 },
      ]);
    });

    test('exports contracted and actual minutes', async ({ subject }) => {
      await checkIn(subject);
      await subject.advanceClock(270);
      await checkOut(subject);

      const file = await subject.owner.download('/timesheets.csv', {
        query: TODAY,
      });

      const [header = [], row = []] = Buffer.from(file)
        .toString()
        .trim()
        .split(/\r?\n/)
        .map((line) => line.split(','));
      const cells = Object.fromEntries(
        header.map((column, index) => [column, row[index]]),
      );
      expect(cells).toMatchObject({
        actual_minutes: '270',
        contracted_minutes: '240',
        flags: 'over_hours',
      });
    });

    test('refuses to lock a period with an open entry', async ({ subject }) => {
      await checkIn(subject);

      await expect(lockPayPeriod(subject)).rejects.toMatchObject({
        code: 'pay_period_has_open_entries',
        status: 409,
      });
    });

    test('puts a check-in after a lock in the next period', async ({
      subject,
    }) => {
      expect(await lockPayPeriod(subject)).toMatchObject({
        endDate: '2027-06-20',
        locked: true,
      });

      expect(await checkIn(subject)).toMatchObject({
        timeEntry: { accountingDate: '2027-06-21' },
      });
    });

    test('proposes a member only for a day on which they are available', async ({
      subject,
    }) => {
      const saturdayRecord = {
        ...FRIDAY_RECORD,
        endsAt: '2027-07-11T01:00:00Z',
        externalId: 'saturday',
        startsAt: '2027-07-10T21:00:00Z',
      };
      await subject.importer.post('/import/bookings', {
        body: [FRIDAY_RECORD, saturdayRecord],
      });

      expect(
        await subject.owner.post('/staff/proposals', { body: {} }),
      ).toMatchObject({
        month: '2027-07-01',
        proposals: [{ memberId: subject.crewId, state: 'proposed' }],
        unfilledSeats: [{ seatCount: 1 }],
      });
    });
  });
}
