import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { DeviceState } from '../../../dev/fakes/FakeDevice';
import { createMemoryApi, type MemoryApi } from '../../../test/memoryApi';
import { checkIn } from '../../../test/memoryApi/attendance';
import { addMinutes } from '../../../test/memoryApi/store';
import { renderApp } from '../../../test/renderApp';

/** Opens Home as the crew member, 40 m from the venue unless `device` says otherwise. */
async function openHome(api: MemoryApi, device: Partial<DeviceState> = {}) {
  const fakes = await renderApp({
    adapter: api.adapter,
    device: { position: { metersFromVenue: 40 }, ...device },
    token: api.crew.token,
  });
  await screen.findByRole('button', { name: 'Check in' });
  return fakes;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function tapCheckIn(api: MemoryApi, device?: Partial<DeviceState>) {
  const fakes = await openHome(api, device);
  pressButton('Check in');
  return fakes;
}

test('one tap inside the radius checks in and shows the timer', async () => {
  const api = createMemoryApi();

  const { device } = await tapCheckIn(api);

  expect(await screen.findByText('of 4 h')).toBeOnTheScreen();
  expect(api.shift.status).toBe('checked_in');
  expect(device.state.positionReadCount).toBe(1);
});

test('outside the radius, it shows the distance and creates no entry', async () => {
  const api = createMemoryApi();

  await tapCheckIn(api, { position: { metersFromVenue: 600 } });

  expect(
    await screen.findByText('You are 600 m from the site'),
  ).toBeOnTheScreen();
  expect(api.shift.timeEntry).toBeNull();
});

test('the geofence test uses a pin that moved after Home loaded', async () => {
  const api = createMemoryApi();
  await openHome(api, { position: { lat: 41, lng: -74 } });
  api.location.lat = 41;

  pressButton('Check in');

  expect(await screen.findByText('of 4 h')).toBeOnTheScreen();
});

test('an imprecise position is read once more', async () => {
  await tapCheckIn(createMemoryApi(), { accuracySequence: [900] });

  expect(await screen.findByText('of 4 h')).toBeOnTheScreen();
});

test('a second imprecise position is refused', async () => {
  const { device } = await tapCheckIn(createMemoryApi(), { accuracy: 201 });

  expect(await screen.findByText('Location too imprecise.')).toBeOnTheScreen();
  expect(device.state.positionReadCount).toBe(2);
});

test.each([
  ['services_off', 'Location services are off'],
  ['timeout', 'Finding you took too long'],
  ['stale', 'Your position is out of date'],
  ['unavailable', 'Couldn’t find your position'],
] as const)(
  'the position failure %s is explained',
  async (positionFailure, title) => {
    await tapCheckIn(createMemoryApi(), { positionFailure });

    expect(await screen.findByText(title)).toBeOnTheScreen();
  },
);

test.each([
  ['blocked', 'Location access is off'],
  ['approximate', 'Precise location is off'],
] as const)(
  'the permission %s offers the settings',
  async (permission, title) => {
    const { device } = await tapCheckIn(createMemoryApi(), { permission });
    await screen.findByText(title);

    pressButton('Open settings');

    expect(device.state.settingsOpenCount).toBe(1);
  },
);

test('a permission granted in the settings is noticed without reading the position', async () => {
  const { device } = await tapCheckIn(createMemoryApi(), {
    permission: 'blocked',
  });
  await screen.findByText('Location access is off');

  act(() => {
    focusManager.setFocused(false);
    device.update({ permission: 'granted' });
    focusManager.setFocused(true);
  });

  expect(await screen.findByText('Ready to check in')).toBeOnTheScreen();
  expect(device.state.positionReadCount).toBe(1);
});

test.each([
  [-21, 'Too early to check in'],
  [251, 'This shift has ended'],
])(
  '%i minutes later on the server, it refuses without reading the position',
  async (minutes, title) => {
    const api = createMemoryApi();
    const { device } = await openHome(api);
    api.advanceClock(minutes);

    pressButton('Check in');

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(device.state.positionReadCount).toBe(0);
  },
);

test('a location without a pin is explained', async () => {
  const api = createMemoryApi();
  Object.assign(api.location, { lat: null, lng: null });

  await tapCheckIn(api);

  expect(await screen.findByText('This site has no pin yet')).toBeOnTheScreen();
});

test('offline, it says so, and succeeds on the next try', async () => {
  const { device } = await openHome(createMemoryApi());
  act(() => device.update({ isOnline: false }));
  pressButton('Check in');
  await screen.findByText('You’re offline');

  act(() => device.update({ isOnline: true }));
  pressButton('Try again');

  expect(await screen.findByText('of 4 h')).toBeOnTheScreen();
});

test('a mocked position checks in with a notice', async () => {
  const api = createMemoryApi();

  await tapCheckIn(api, { isMocked: true });

  expect(await screen.findByText(/simulated location/)).toBeOnTheScreen();
  expect(api.shift.timeEntry?.flags).toEqual(['mock_location']);
});

test('an open entry on another shift leads to its check-out', async () => {
  const api = createMemoryApi();
  const { booking, crew, location, shift, store } = api;
  store.addShift(
    store.addBooking({
      endsAt: addMinutes(booking.endsAt, 120),
      location,
      startsAt: booking.endsAt,
    }),
    crew,
  );
  checkIn(store, shift, { accuracy: 10, lat: 40, lng: -74 });
  api.advanceClock(240);
  await tapCheckIn(api);
  await screen.findByText('You’re still checked in');

  pressButton('Check out of that shift');

  expect(await screen.findByText('You’re checked out')).toBeOnTheScreen();
  expect(shift.status).toBe('done');
});

test('after a refusal, the lead can be called', async () => {
  const api = createMemoryApi();
  const { device } = await tapCheckIn(api, {
    position: { metersFromVenue: 600 },
  });

  fireEvent.press(
    await screen.findByRole('button', { name: 'Call your lead' }),
  );

  expect(device.state.dialedNumbers).toEqual([api.owner.phone]);
});
