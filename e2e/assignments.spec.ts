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
  test,
} from './support';

async function createUnstaffedBooking(server: DevApi) {
  const owner = await createOrganization(server);
  const crew = await addMember(owner);
  const location = await addLocation(owner, { name: 'Harbor Loft' });
  const booking = await addBooking(owner, { locationId: location.id });
  return { booking, crew, owner };
}

test('an owner assigns and removes crew, and the crew’s Home follows', async ({
  openApp,
  server,
}) => {
  const { booking, crew, owner } = await createUnstaffedBooking(server);
  const page = await openApp(owner, {
    screen: ['BookingDetail', { bookingId: booking.id }],
  });
  const crewPage = await openApp(crew);

  await page.getByRole('button', { name: 'Assign crew' }).click();
  await page.getByRole('button', { name: 'Assign Casey Crew' }).click();
  await expect(
    page.getByRole('button', { name: /Casey Crew.*Not confirmed/ }),
  ).toBeVisible();
  await expect(crewPage.getByText('Alvarez wedding')).toBeVisible();

  await page.getByRole('button', { name: 'Remove Casey Crew' }).click();
  await page.getByRole('button', { exact: true, name: 'Remove' }).click();
  await expect(page.getByText('1 open seat')).toBeVisible();
  await expect(crewPage.getByText('No shifts scheduled yet.')).toBeVisible();
});

test('an unavailable member is assigned only after a warning', async ({
  openApp,
  server,
}) => {
  const { booking, crew, owner } = await createUnstaffedBooking(server);
  await crew.api.put('/availability', {
    body: {
      rules: [
        { available: false, endTime: '00:00', startTime: '00:00', weekday: 6 },
      ],
    },
  });
  const page = await openApp(owner, {
    screen: ['BookingDetail', { bookingId: booking.id }],
  });
  await page.getByRole('button', { name: 'Assign crew' }).click();

  await page.getByRole('button', { name: 'Assign Casey Crew' }).click();
  await expect(page.getByRole('dialog')).toContainText(
    'outside the hours that Casey can work',
  );
  await page.getByRole('button', { name: 'Assign anyway' }).click();

  await expect(
    page.getByRole('button', { name: /Casey Crew.*Not confirmed/ }),
  ).toBeVisible();
});

test('the picker says what a busy member is on', async ({
  openApp,
  server,
}) => {
  const { location, owner } = await createStaffedBooking(server);
  const booking = await addBooking(owner, {
    clientName: 'Bell gala',
    locationId: location.id,
  });

  const page = await openApp(owner, {
    screen: ['CrewPicker', { bookingId: booking.id }],
  });

  await expect(page.getByText('Alvarez wedding · 5 – 9 PM')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Assign Casey Crew' }),
  ).toHaveCount(0);
});

test('an assignment after the start begins at the stated arrival time', async ({
  openApp,
  server,
}) => {
  const { booking, owner } = await createUnstaffedBooking(server);
  await server.setClock(getTimeAfter(70));
  const page = await openApp(owner, {
    screen: ['BookingDetail', { bookingId: booking.id }],
  });
  await page.getByRole('button', { name: 'Assign crew' }).click();

  await page.getByRole('button', { name: 'Assign Casey Crew' }).click();
  await pickFieldValue(page, 'Arrival time', '18:20');
  await page.getByRole('button', { name: 'Assign from 6:20 PM' }).click();

  await expect(
    page.getByRole('button', { name: /Casey Crew.*6:20 – 9 PM/ }),
  ).toBeVisible();
});

test('an owner excuses a no-show', async ({ openApp, server }) => {
  const { booking, owner, shift } = await createStaffedBooking(server);
  await server.setClock(getTimeAfter(40));
  const page = await openApp(owner, {
    screen: ['BookingDetail', { bookingId: booking.id }],
  });

  await page.getByRole('button', { name: 'Excuse Casey Crew' }).click();
  await page.getByRole('button', { name: 'Excuse no-show' }).click();

  await expect(page.getByText('1 open seat')).toBeVisible();
  expect(
    await owner.api.get('/shifts/{id}', { path: { id: shift.id } }),
  ).toMatchObject({ status: 'cancelled' });
});

test('an owner edits a shift’s end and its contracted hours', async ({
  openApp,
  server,
}) => {
  const { owner, shift } = await createStaffedBooking(server);
  const page = await openApp(owner, {
    screen: ['ShiftForm', { shiftId: shift.id }],
  });

  await pickFieldValue(page, 'End time', '22:00');
  await page.getByRole('button', { name: 'Decrease Contracted' }).click();
  await page.getByRole('button', { name: 'Save shift' }).click();

  await expect(page.getByText('Shift saved')).toBeVisible();
  expect(
    await owner.api.get('/shifts/{id}', { path: { id: shift.id } }),
  ).toMatchObject({
    contractedMinutes: 285,
    endsAt: '2027-06-13T02:00:00Z',
  });
});

test('an owner adds a shift without a booking', async ({ openApp, server }) => {
  const { owner } = await createUnstaffedBooking(server);
  const page = await openApp(owner, { screen: ['Bookings'] });
  await page.getByRole('button', { name: 'Shifts without a booking' }).click();

  await page.getByRole('button', { name: 'Add shift' }).click();
  await pickFieldValue(page, 'Start time', '09:00');
  await page.getByRole('button', { name: /^Crew member/ }).click();
  await page.getByRole('radio', { name: /Casey Crew/ }).click();
  await page.getByRole('button', { name: 'Save shift' }).click();

  await expect(
    page.getByRole('button', { name: /Casey Crew.*9 AM – 1 PM · Harbor Loft/ }),
  ).toBeVisible();
});
