import type { Page } from '@playwright/test';

import type { DeviceState } from '../../dev/fakes/FakeDevice';
import {
  addShift,
  captureScreen,
  checkIn,
  expect,
  getTimeAfter,
  openScreen,
  returnToForeground,
  setDistanceFromVenue,
  test,
  updateDevice,
} from '../support';
import { createEventNight, LONG_NAMES } from './eventNight';

const WORKING_DEVICE = {
  accuracy: 12,
  isOnline: true,
  permission: 'granted',
  positionDelayMs: 0,
  positionFailure: null,
} as const;

const DEVICE_STATES: [
  name: string,
  title: string,
  device: Partial<DeviceState>,
][] = [
  [
    'outside',
    'You are 238 m from the site',
    { position: { lat: 40.0014, lng: -73.99789 } },
  ],
  ['too-imprecise', 'Location too imprecise.', { accuracy: 850 }],
  ['permission-denied', 'Location access is off', { permission: 'blocked' }],
  ['approximate', 'Precise location is off', { permission: 'approximate' }],
  [
    'services-off',
    'Location services are off',
    { positionFailure: 'services_off' },
  ],
  ['timeout', 'Finding you took too long', { positionFailure: 'timeout' }],
  ['stale', 'Your position is out of date', { positionFailure: 'stale' }],
  ['offline', 'You’re offline', { isOnline: false }],
  ['locating', 'Finding your position…', { positionDelayMs: 200_000 }],
];

async function captureCheckIn(
  page: Page,
  shiftId: string,
  name: string,
  title: string,
) {
  await openScreen(page, 'CheckIn', { shiftId });
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await captureScreen(page, name);
  await page.getByRole('button', { name: 'Back' }).click();
}

test('check-in, refused by the device', async ({ openApp, server }) => {
  const { crew, shift } = await createEventNight(server);
  const page = await openApp(crew);
  await expect(page.getByTestId('next-shift')).toBeVisible();

  for (const [name, title, device] of DEVICE_STATES) {
    await updateDevice(page, { ...WORKING_DEVICE, ...device });
    await captureCheckIn(page, shift.id, name, title);
  }
});

test('check-in, refused by the schedule', async ({ openApp, server }) => {
  const { crew, location, owner, shift } = await createEventNight(server);
  const laterShift = await addShift(owner, {
    endsAt: getTimeAfter(430),
    locationId: location.id,
    memberId: crew.memberId,
    startsAt: getTimeAfter(370),
  });
  await checkIn(crew, shift);
  const page = await openApp(crew);
  await captureCheckIn(
    page,
    laterShift.id,
    'too-early',
    'Too early to check in',
  );

  await server.setClock(getTimeAfter(350));
  await captureCheckIn(
    page,
    laterShift.id,
    'open-entry',
    'You’re still checked in',
  );

  await server.setClock(getTimeAfter(440));
  await captureCheckIn(page, laterShift.id, 'ended', 'This shift has ended');
});

test('check-in, no pin and long names', async ({ openApp, server }) => {
  const { crew, shift } = await createEventNight(server, LONG_NAMES, {
    lat: null,
    lng: null,
  });
  await captureCheckIn(
    await openApp(crew),
    shift.id,
    'no-pin-long-names',
    'This site has no pin yet',
  );
});

test('on shift, and check-out with a note', async ({ openApp, server }) => {
  const { crew, shift } = await createEventNight(server);
  await checkIn(crew, shift);
  await server.setClock(getTimeAfter(143));
  const page = await openApp(crew, {
    screen: ['OnShift', { shiftId: shift.id }],
  });
  await expect(page.getByText('of 6 h')).toBeVisible();
  await captureScreen(page, 'on-shift');

  await setDistanceFromVenue(page, 600);
  await page.getByRole('button', { name: 'Check out' }).click();
  await captureScreen(page, 'check-out-early');

  await page.getByRole('button', { name: 'Check out now' }).click();
  await page.getByRole('switch', { name: 'I left earlier' }).click();
  await page.getByRole('button', { name: 'Check out with note' }).click();
  await expect(page.getByText('Add a note to explain.')).toBeVisible();
  await captureScreen(page, 'check-out-note');

  await page.getByRole('switch', { name: 'I left earlier' }).click();
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('Took the booth back to the warehouse.');
  await page.getByRole('button', { name: 'Check out with note' }).click();
  await expect(
    page.getByRole('heading', { name: 'You’re checked out' }),
  ).toBeVisible();
  await captureScreen(page, 'checked-out');
});

test('on shift, late with a mocked position, then forgotten', async ({
  openApp,
  server,
}) => {
  const { crew, shift } = await createEventNight(server, LONG_NAMES);
  await server.setClock(getTimeAfter(26));
  const page = await openApp(crew, {
    device: { isMocked: true },
    screen: ['CheckIn', { shiftId: shift.id }],
  });
  await expect(page.getByText(/simulated location/)).toBeVisible();
  await captureScreen(page, 'on-shift-mocked-long-names');

  await server.setClock(getTimeAfter(20 * 60));
  await returnToForeground(page);
  await openScreen(page, 'CheckOut', { shiftId: shift.id });
  await expect(page.getByText('Left at')).toBeVisible();
  await captureScreen(page, 'check-out-forgotten');
});

test('on shift, in another time zone', async ({ openApp, server }) => {
  const { crew, shift } = await createEventNight(server, undefined, {
    timezone: 'America/Los_Angeles',
  });
  await checkIn(crew, shift);
  await server.setClock(getTimeAfter(143));
  const page = await openApp(crew, {
    screen: ['OnShift', { shiftId: shift.id }],
  });
  await expect(page.getByText('of 6 h')).toBeVisible();
  await captureScreen(page, 'on-shift-other-zone');
});
