import { DateTime } from 'luxon';

import { createMemoryApi, type MemoryApi } from '../../../test/memoryApi';
import { checkIn } from '../../../test/memoryApi/attendance';
import { getBoard } from '../../../test/memoryApi/schedule';
import { addMinutes } from '../../../test/memoryApi/store';
import { buildBoardItems } from './buildBoardItems';

const ON_SITE = { accuracy: 10, lat: 40, lng: -74 };

function describeRows({ store }: MemoryApi): string[] {
  return buildBoardItems(getBoard(store), DateTime.fromISO(store.now)).map(
    (item) => {
      if (item.type === 'shift') {
        return item.needsCover
          ? `${item.shift.memberName}, cover`
          : item.shift.memberName;
      }
      return item.type === 'seats'
        ? `${item.seatCount} seats`
        : (item.venue?.name ?? 'next event');
    },
  );
}

test('a no-show comes first and offers cover', () => {
  const api = createMemoryApi();
  api.booking.crewNeeded = 2;
  checkIn(api.store, api.shift, ON_SITE);
  api.store.addShift(api.booking, api.store.addMember('Ines Roy'));

  api.advanceClock(40);

  expect(describeRows(api)).toEqual([
    'Harbor Loft',
    'Ines Roy, cover',
    'Casey Crew',
  ]);
});

test('a no-show whose seat was filled offers no cover', () => {
  const api = createMemoryApi();
  api.advanceClock(40);

  checkIn(
    api.store,
    api.store.addShift(api.booking, api.store.addMember('Ines Roy')),
    ON_SITE,
  );

  expect(describeRows(api)).toEqual(['Harbor Loft', 'Casey Crew', 'Ines Roy']);
});

test('the row of unfilled seats leaves out a no-show’s seat', () => {
  const api = createMemoryApi();
  api.booking.crewNeeded = 3;

  api.advanceClock(40);

  expect(describeRows(api)).toEqual([
    'Harbor Loft',
    '2 seats',
    'Casey Crew, cover',
  ]);
});

test('an event that has ended offers no cover', () => {
  const api = createMemoryApi();
  api.booking.crewNeeded = 3;

  api.advanceClock(251);

  expect(describeRows(api)).toEqual(['Harbor Loft', 'Casey Crew']);
});

test('a location that needs crew comes first, and a finished one last', () => {
  const api = createMemoryApi();
  const { booking, store } = api;
  store.addBooking({
    ...booking,
    id: 'unstaffed',
    location: store.addLocation({ name: 'Union Hall' }),
  });
  store.addBooking({
    endsAt: addMinutes(store.now, -60),
    location: store.addLocation({ name: 'Elm Garden' }),
    startsAt: addMinutes(store.now, -120),
  });

  expect(describeRows(api)).toEqual([
    'Union Hall',
    '1 seats',
    'Harbor Loft',
    'Casey Crew',
    'Elm Garden',
  ]);
});
