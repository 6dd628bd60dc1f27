import {
  addBooking,
  addLocation,
  captureScreen,
  checkIn,
  checkOut,
  createOrganization,
  expect,
  getTimeAfter,
  openScreen,
  setOffline,
  signInAs,
  test,
} from '../support';
import { createEventNight, LONG_NAMES } from './eventNight';

test('board', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    screen: ['Board'],
  });
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Find cover/ }).first(),
  ).toBeVisible();
  await captureScreen(page, 'live');

  await setOffline(page);
  await expect(page.getByText(/Last updated/).last()).toBeVisible();
  await captureScreen(page, 'offline');
});

test('board, with a decline, open seats, no pin and long names', async ({
  openApp,
  server,
}) => {
  const { crew, owner, shift } = await createEventNight(server, LONG_NAMES);
  await crew.api.post('/shifts/{id}/decline', {
    body: { reason: 'I’m sick' },
    path: { id: shift.id },
  });
  const draft = await addLocation(owner, {
    lat: null,
    lng: null,
    name: 'Ridge Barn',
  });
  await addBooking(owner, {
    clientName: 'Moreau reunion',
    crewNeeded: 2,
    locationId: draft.id,
  });
  await addBooking(owner, {
    endsAt: getTimeAfter(3000),
    locationId: draft.id,
    startsAt: getTimeAfter(2890),
  });
  const page = await openApp(owner, {
    failingPaths: ['/events'],
    screen: ['Board'],
  });
  await expect(page.getByText('2 seats to fill')).toBeVisible();
  await captureScreen(page, 'problems-long-names', { height: 1100 });
});

test('board, empty', async ({ openApp, server }) => {
  const page = await openApp(await createOrganization(server), {
    screen: ['Board'],
  });
  await expect(page.getByText('No shifts today')).toBeVisible();
  await captureScreen(page, 'empty');
});

test('board, loading', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    heldPaths: ['/board'],
    screen: ['Board'],
  });
  await expect(page.getByRole('heading', { name: 'Board' })).toBeVisible();
  await captureScreen(page, 'loading');
});

test('board, error', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    failingPaths: ['/board'],
    screen: ['Board'],
  });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'error');
});

test('shift detail, for its member', async ({ openApp, server }) => {
  const { crew, shift } = await createEventNight(server);
  const page = await openApp(crew, {
    screen: ['ShiftDetail', { shiftId: shift.id }],
  });
  await expect(page.getByText('Your lead')).toBeVisible();
  await captureScreen(page, 'shift-own');
});

test('shift detail, for a manager', async ({ openApp, server }) => {
  const { owner, shift, teammate, teammateShift } = await createEventNight(
    server,
    LONG_NAMES,
  );
  await server.setClock(getTimeAfter(25));
  await checkIn(teammate, teammateShift);
  await server.setClock(getTimeAfter(200));
  await checkOut(teammate, teammateShift);
  const page = await openApp(owner, {
    screen: ['ShiftDetail', { shiftId: shift.id }],
  });
  await expect(page.getByText('Add time entry')).toBeVisible();
  await captureScreen(page, 'shift-no-show-long-names');

  await openScreen(page, 'ShiftDetail', { shiftId: teammateShift.id });
  await expect(page.getByText('Checked out')).toBeVisible();
  await captureScreen(page, 'shift-done-long-names');
});

test('shift detail, removed', async ({ openApp, server }) => {
  const { crew, owner, shift } = await createEventNight(server);
  const page = await openApp(crew, {
    screen: ['ShiftDetail', { shiftId: shift.id }],
  });
  await owner.api.delete('/shifts/{id}', { path: { id: shift.id } });
  await expect(page.getByText('No longer available')).toBeVisible();
  await captureScreen(page, 'shift-removed');
});
