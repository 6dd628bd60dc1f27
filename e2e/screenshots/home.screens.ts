import {
  addBooking,
  addMember,
  addShift,
  captureScreen,
  checkIn,
  createOrganization,
  expect,
  getTimeAfter,
  setOffline,
  signInAs,
  test,
} from '../support';
import { createEventNight, LONG_NAMES } from './eventNight';

test('home, crew', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'crew'));
  await expect(page.getByText('Next 30 days')).toBeVisible();
  await captureScreen(page, 'crew');

  await setOffline(page);
  await expect(page.getByText(/Last updated/)).toBeVisible();
  await captureScreen(page, 'offline');
});

test('home, owner', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'));
  await expect(page.getByText('Crew today')).toBeVisible();
  await expect(page.getByText(/to approve/)).toBeVisible();
  await captureScreen(page, 'owner');
});

test('home, unconfirmed and declining', async ({ openApp, server }) => {
  const { crew } = await createEventNight(server, LONG_NAMES);
  await server.setClock(getTimeAfter(-24 * 60));
  const page = await openApp(crew);
  await expect(page.getByText('Not confirmed')).toBeVisible();
  await captureScreen(page, 'unconfirmed-long-names');

  await page.getByRole('button', { name: 'Decline' }).click();
  await page.getByRole('radio', { name: 'No transport' }).click();
  await captureScreen(page, 'decline');
});

test('home, on shift', async ({ openApp, server }) => {
  const { crew, location, owner, shift } = await createEventNight(server);
  const booking = await addBooking(owner, {
    clientName: 'Okafor birthday',
    endsAt: getTimeAfter(24 * 60 + 250),
    locationId: location.id,
    startsAt: getTimeAfter(24 * 60 + 10),
  });
  await addShift(owner, { bookingId: booking.id, memberId: crew.memberId });
  await checkIn(crew, shift);
  await server.setClock(getTimeAfter(143));
  const page = await openApp(crew);
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(page, 'on-shift');

  await server.setClock(getTimeAfter(23 * 60));
  await page.reload();
  await expect(page.getByText('You didn’t check out')).toBeVisible();
  await captureScreen(page, 'forgotten-check-out');
});

test('home, empty', async ({ openApp, server }) => {
  const page = await openApp(await addMember(await createOrganization(server)));
  await expect(page.getByText('No shifts scheduled yet.')).toBeVisible();
  await captureScreen(page, 'empty');
});

test('home, loading', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'crew'), {
    heldPaths: ['/shifts'],
  });
  await expect(page.getByLabel('Loading').first()).toBeVisible();
  await captureScreen(page, 'loading');
});

test('home, error', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'crew'), {
    failingPaths: ['/shifts'],
  });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'error');
});
