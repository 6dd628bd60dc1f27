import {
  captureScreen,
  createOrganization,
  expect,
  getTimeAfter,
  openScreen,
  pickFieldValue,
  pressButton,
  setOffline,
  signInAs,
  test,
} from '../support';
import { AFTER_TRIAL, createTroubledBooking } from './bookingScenes';
import { LONG_NAMES } from './eventNight';

test('bookings', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    screen: ['Bookings'],
  });
  const firstCard = page.getByTestId('booking-card').first();
  await expect(firstCard).toBeVisible();
  await captureScreen(page, 'upcoming');

  for (const filter of ['Unassigned', 'Past']) {
    await page.getByRole('radio', { name: filter }).click();
    await expect(firstCard).toBeVisible();
    await captureScreen(page, filter.toLowerCase());
  }

  await setOffline(page);
  await expect(page.getByText(/Last updated/).last()).toBeVisible();
  await captureScreen(page, 'offline');

  await setOffline(page, false);
  await pressButton(page, 'Search bookings');
  await page.getByRole('searchbox').fill('Zebra');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'search-empty');
});

test('bookings, empty', async ({ openApp, server }) => {
  const page = await openApp(await createOrganization(server), {
    screen: ['Bookings'],
  });
  await expect(page.getByText('No upcoming bookings')).toBeVisible();
  await captureScreen(page, 'empty');

  await pressButton(page, 'Add a booking');
  await expect(page.getByRole('textbox', { name: 'Client' })).toBeVisible();
  await captureScreen(page, 'form-new');

  await pressButton(page, 'Save booking');
  await expect(page.getByText('Choose a location.')).toBeVisible();
  await captureScreen(page, 'form-errors');
});

test('bookings, loading', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    heldPaths: [/^\/bookings/],
    screen: ['Bookings'],
  });
  await expect(page.getByRole('radio', { name: 'Past' })).toBeVisible();
  await captureScreen(page, 'loading');

  await openScreen(page, 'BookingDetail', { bookingId: crypto.randomUUID() });
  await captureScreen(page, 'detail-loading');
});

test('bookings, error', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    failingPaths: [/^\/bookings/],
    screen: ['Bookings'],
  });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'error');
});

test('booking detail and form', async ({ openApp, server }) => {
  const owner = await signInAs(server, 'owner');
  const { items } = await owner.api.get('/bookings');
  const booking = items.find(
    ({ crew, crewNotes, startsAt }) =>
      crew.length > 1 && crewNotes && startsAt > getTimeAfter(60),
  );
  const page = await openApp(owner, {
    screen: ['BookingDetail', { bookingId: booking?.id ?? '' }],
  });
  await expect(page.getByText('Notes for the crew')).toBeVisible();
  await captureScreen(page, 'detail');

  await pressButton(page, 'Edit booking');
  await pickFieldValue(page, 'Start time', '19:30');
  await captureScreen(page, 'form-edit', { height: 1050 });
});

test('booking detail, with long names, a decline and no pin', async ({
  openApp,
  server,
}) => {
  const { owner } = await createTroubledBooking(server);
  const page = await openApp(owner, { screen: ['Bookings'] });
  await expect(page.getByTestId('booking-card')).toBeVisible();
  await captureScreen(page, 'long-names');

  await page.getByRole('button', { name: `${LONG_NAMES.client},` }).click();
  await expect(page.getByText('2 open seats')).toBeVisible();
  await captureScreen(page, 'detail-long-names', { height: 1350 });

  await pressButton(page, 'Remove Maya Chen');
  await captureScreen(page, 'remove');
  await pressButton(page, 'Keep shift');

  await pressButton(page, 'Edit notes');
  await captureScreen(page, 'notes');
  await pressButton(page, 'Close');

  await pressButton(page, 'Cancel booking');
  await captureScreen(page, 'cancel');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Cancel booking' })
    .click();
  await expect(page.getByText('Booking cancelled')).toBeVisible();
  await expect(page.getByText('Booking cancelled')).toBeHidden();
  await captureScreen(page, 'detail-cancelled');
});

test('booking detail, with no-shows', async ({ openApp, server }) => {
  const { booking, owner } = await createTroubledBooking(server);
  await server.setClock(getTimeAfter(45));
  const page = await openApp(owner, {
    screen: ['BookingDetail', { bookingId: booking.id }],
  });
  await expect(
    page.getByRole('button', { name: 'Excuse Maya Chen' }),
  ).toBeVisible();
  await captureScreen(page, 'detail-no-show', { height: 1200 });

  await pressButton(page, 'Excuse Maya Chen');
  await captureScreen(page, 'excuse');
});

test('bookings, after the trial', async ({ openApp, server }) => {
  const { owner } = await createTroubledBooking(server);
  await server.setClock(AFTER_TRIAL);
  const page = await openApp(owner, {
    screen: ['Bookings', { filter: 'past' }],
  });
  await expect(page.getByTestId('booking-card')).toBeVisible();
  await captureScreen(page, 'read-only');

  await page.getByRole('button', { name: `${LONG_NAMES.client},` }).click();
  await expect(page.getByText('Notes for the crew')).toBeVisible();
  await captureScreen(page, 'detail-read-only');
});
