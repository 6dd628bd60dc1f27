import type { DevApi } from '../dev/DevApi';
import {
  addBooking,
  addLocation,
  addMember,
  createOrganization,
  createStaffedBooking,
  expect,
  getTimeAfter,
  pickFieldValue,
  setOffline,
  test,
} from './support';

const MINUTES_PER_DAY = 24 * 60;

test('an owner creates a booking, and its location on the way', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const page = await openApp(owner, { screen: ['Bookings'] });
  await page.getByRole('button', { name: 'New booking' }).click();
  await page.getByRole('textbox', { name: 'Client' }).fill('Bell gala');
  await pickFieldValue(page, 'Start date', '2027-06-19');
  await pickFieldValue(page, 'Start time', '19:00');
  await pickFieldValue(page, 'End time', '01:00');
  await page.getByRole('textbox', { name: 'Package price' }).fill('1,450.50');

  await page.getByRole('button', { name: 'New location' }).click();
  await page.getByRole('button', { name: 'Use my position' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('The Foundry');
  await page.getByRole('button', { name: 'Save location' }).click();
  await page.getByRole('button', { name: 'Increase Crew needed' }).click();
  await page.getByRole('button', { name: 'Save booking' }).click();

  await expect(page.getByRole('heading', { name: 'Bell gala' })).toBeVisible();
  const { items } = await owner.api.get('/bookings');
  expect(items).toMatchObject([
    {
      crewNeeded: 2,
      endsAt: '2027-06-20T05:00:00Z',
      locationName: 'The Foundry',
      priceMinor: 145_050,
      startsAt: '2027-06-19T23:00:00Z',
    },
  ]);
});

test('a new time and new notes reach the crew', async ({ openApp, server }) => {
  const { booking, crew, owner } = await createStaffedBooking(server);
  const page = await openApp(owner, {
    screen: ['BookingDetail', { bookingId: booking.id }],
  });
  const crewPage = await openApp(crew);

  await page.getByRole('button', { name: 'Edit booking' }).click();
  await pickFieldValue(page, 'Start time', '18:00');
  await page.getByRole('button', { name: 'Save booking' }).click();
  await expect(crewPage.getByText('Today, 6:00 – 10:00 PM')).toBeVisible();

  await page.getByRole('button', { name: 'Add notes' }).click();
  await page
    .getByRole('textbox', { name: 'Notes for the crew' })
    .fill('Use the north dock.');
  await page.getByRole('button', { exact: true, name: 'Save' }).click();
  await expect(crewPage.getByText('Use the north dock.')).toBeVisible();
});

test('a failed save keeps the input', async ({ openApp, server }) => {
  const { booking, owner } = await createStaffedBooking(server);
  const page = await openApp(owner, {
    screen: ['BookingForm', { bookingId: booking.id }],
  });
  const clientInput = page.getByRole('textbox', { name: 'Client' });
  await clientInput.fill('Bell gala');
  await setOffline(page);

  await page.getByRole('button', { name: 'Save booking' }).click();

  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await expect(clientInput).toHaveValue('Bell gala');
});

test('an open form follows another change and keeps its own', async ({
  openApp,
  server,
}) => {
  const { booking, owner } = await createStaffedBooking(server);
  const page = await openApp(owner, {
    screen: ['BookingForm', { bookingId: booking.id }],
  });
  const path = { id: booking.id };
  await page.getByRole('textbox', { name: 'Client' }).fill('Bell gala');

  await owner.api.patch('/bookings/{id}', {
    body: { priceMinor: 65_000 },
    path,
  });
  await expect(
    page.getByRole('textbox', { name: 'Package price' }),
  ).toHaveValue('650');
  await page.getByRole('button', { name: 'Save booking' }).click();

  await expect(page.getByText('Booking saved')).toBeVisible();
  expect(await owner.api.get('/bookings/{id}', { path })).toMatchObject({
    clientName: 'Bell gala',
    priceMinor: 65_000,
  });
});

test('a listed booking opens offline', async ({ openApp, server }) => {
  const { owner } = await createStaffedBooking(server);
  const page = await openApp(owner, { screen: ['Bookings'] });
  await expect(page.getByTestId('booking-card')).toBeVisible();
  await setOffline(page);

  await page.getByRole('button', { name: /^Alvarez wedding,/ }).click();

  await expect(
    page.getByRole('heading', { name: 'Alvarez wedding' }),
  ).toBeVisible();
  await expect(page.getByText(/Last updated/).last()).toBeVisible();
});

test('a booking that is cancelled and confirmed again needs crew', async ({
  openApp,
  server,
}) => {
  const { booking, owner } = await createStaffedBooking(server);
  const page = await openApp(owner, {
    screen: ['BookingDetail', { bookingId: booking.id }],
  });

  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Cancel booking' })
    .click();
  await page.getByRole('button', { name: 'Confirm again' }).click();
  await page.getByRole('button', { name: 'Confirm booking' }).click();

  await expect(page.getByText('1 open seat')).toBeVisible();
});

test('the filters separate upcoming, unassigned and past bookings', async ({
  openApp,
  server,
}) => {
  const { location, owner } = await createStaffedBooking(server);
  await addBooking(owner, { clientName: 'Bell gala', locationId: location.id });
  await addBooking(owner, {
    clientName: 'Harlow mixer',
    endsAt: getTimeAfter(-60),
    locationId: location.id,
    startsAt: getTimeAfter(-120),
  });
  const page = await openApp(owner, { screen: ['Bookings'] });
  const cards = page.getByTestId('booking-card');
  await expect(page.getByText('2 upcoming · 1 needs crew')).toBeVisible();
  await expect(cards).toHaveCount(2);

  await page.getByRole('radio', { name: 'Unassigned' }).click();
  await expect(cards).toHaveText([/Bell gala/]);

  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(cards).toHaveText([/Harlow mixer/]);
});

test.describe('with more bookings than one page', () => {
  async function createBusyOrganization(server: DevApi) {
    const owner = await createOrganization(server);
    const location = await addLocation(owner);
    await Promise.all(
      Array.from({ length: 35 }, (_, index) =>
        addBooking(owner, {
          clientName: `Client ${index + 1}`,
          endsAt: getTimeAfter((index + 1) * MINUTES_PER_DAY + 60),
          locationId: location.id,
          startsAt: getTimeAfter((index + 1) * MINUTES_PER_DAY),
        }),
      ),
    );
    return owner;
  }

  test('scrolling loads the next page', async ({ openApp, server }) => {
    const page = await openApp(await createBusyOrganization(server), {
      screen: ['Bookings'],
    });
    await page.getByRole('button', { name: /^Client 1,/ }).hover();

    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(
        page.getByRole('button', { name: /^Client 35,/ }),
      ).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [100], timeout: 20_000 });
  });

  test('search finds a client beyond the first page', async ({
    openApp,
    server,
  }) => {
    const page = await openApp(await createBusyOrganization(server), {
      screen: ['Bookings'],
    });

    await page.getByRole('button', { name: 'Search bookings' }).click();
    await page.getByRole('searchbox').fill('ent 34');

    await expect(page.getByTestId('booking-card')).toHaveText([/Client 34/]);
  });
});

test('a lead can assign crew but not edit the booking', async ({
  openApp,
  server,
}) => {
  const { booking, owner } = await createStaffedBooking(server);
  const lead = await addMember(owner, {
    displayName: 'Lee Lead',
    role: 'lead',
  });

  const page = await openApp(lead, {
    screen: ['BookingDetail', { bookingId: booking.id }],
  });

  await expect(page.getByRole('button', { name: 'Assign crew' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /(Edit|Cancel) booking/ }),
  ).toHaveCount(0);
});

test('acceptance check 12: after the trial, Bookings is read-only and crew still check in', async ({
  openApp,
  server,
}) => {
  const { booking, crew, owner } = await createStaffedBooking(server);
  const expiredMinutes = 31 * MINUTES_PER_DAY;
  await owner.api.patch('/bookings/{id}', {
    body: {
      endsAt: getTimeAfter(expiredMinutes + 250),
      startsAt: getTimeAfter(expiredMinutes + 10),
    },
    path: { id: booking.id },
  });
  await server.setClock(getTimeAfter(expiredMinutes));

  const page = await openApp(owner, { screen: ['Bookings'] });
  await expect(
    page.getByText('Your trial has ended').filter({ visible: true }).last(),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'New booking' }),
  ).toBeDisabled();
  await page.getByRole('button', { name: /^Alvarez wedding,/ }).click();
  await expect(page.getByRole('button', { name: /Casey Crew/ })).toBeVisible();
  await expect(
    page.getByRole('button', {
      name: /Assign crew|Edit booking|Cancel booking|Remove|notes/,
    }),
  ).toHaveCount(0);

  const crewPage = await openApp(crew);
  await crewPage.getByRole('button', { exact: true, name: 'Check in' }).click();
  await expect(crewPage.getByRole('timer')).toBeVisible();
});
