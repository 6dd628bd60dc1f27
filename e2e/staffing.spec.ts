import type { Route } from '@playwright/test';

import {
  addBooking,
  addLocation,
  createOrganization,
  createStaffedBooking,
  expect,
  getTimeAfter,
  getVisibleText,
  openScreen,
  pressButton,
  readDevice,
  test,
} from './support';
import { addAvailableMember, addJulyBooking } from './support/staffing';

const SATURDAY = 6;

test('acceptance check 10: a member who is unavailable on Saturdays is not proposed', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  await addAvailableMember(owner, { displayName: 'Ana Silva' }, SATURDAY);
  await addAvailableMember(owner, { displayName: 'Ben Ortiz' });
  await addJulyBooking(owner, 2);
  const page = await openApp(owner, { screen: ['AutoStaff'] });

  await pressButton(page, 'Suggest crew');

  await expect(getVisibleText(page, 'Ben Ortiz')).toBeVisible();
  await expect(getVisibleText(page, '1 of 2 seats')).toBeVisible();
  await expect(getVisibleText(page, 'Ana Silva')).toHaveCount(0);
});

test('a swapped and approved proposal reaches the Home of the crew member', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  await addAvailableMember(owner, { displayName: 'Ana Silva' });
  const ben = await addAvailableMember(owner, { displayName: 'Ben Ortiz' });
  await addJulyBooking(owner);
  const page = await openApp(owner, { screen: ['AutoStaff'] });

  await pressButton(page, 'Suggest crew');
  await pressButton(page, 'Swap Ana Silva for Rossi wedding');
  await pressButton(page, /^Choose Ben Ortiz\. Free for the whole shift/);
  await pressButton(page, 'Approve all accepted (1)');

  await expect(getVisibleText(page, '1 shift assigned')).toBeVisible();
  await expect(
    getVisibleText(await openApp(ben), 'Rossi wedding'),
  ).toBeVisible();
});

test('decisions survive leaving the screen', async ({ openApp, server }) => {
  const owner = await createOrganization(server);
  await addAvailableMember(owner, { displayName: 'Ana Silva' });
  await addAvailableMember(owner, { displayName: 'Ben Ortiz' });
  await addJulyBooking(owner, 2);
  const page = await openApp(owner, { screen: ['AutoStaff'] });
  await pressButton(page, 'Suggest crew');
  await pressButton(page, 'Reject Ana Silva for Rossi wedding');
  await expect(getVisibleText(page, 'Rejected')).toBeVisible();
  await pressButton(page, 'Accept all');
  await expect(getVisibleText(page, 'Approve all accepted (1)')).toBeVisible();

  const reopenedPage = await openApp(owner, { screen: ['AutoStaff'] });

  await expect(getVisibleText(reopenedPage, 'Rejected')).toBeVisible();
  await expect(
    getVisibleText(reopenedPage, 'Approve all accepted (1)'),
  ).toBeVisible();
});

test('approval lists a proposal whose booking was cancelled', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  await addAvailableMember(owner, { displayName: 'Ana Silva' });
  const { id } = await addJulyBooking(owner);
  await addBooking(owner, {
    endsAt: '2027-07-11T01:00:00Z',
    locationId: (await addLocation(owner)).id,
    startsAt: '2027-07-10T21:00:00Z',
  });
  await owner.api.post('/staff/proposals', { body: {} });
  await owner.api.post('/staff/proposals/accept', { body: {} });
  await owner.api.patch('/bookings/{id}', {
    body: { status: 'cancelled' },
    path: { id },
  });
  const page = await openApp(owner, { screen: ['AutoStaff'] });

  await pressButton(page, 'Approve all accepted (1)');

  await expect(getVisibleText(page, '1 skipped')).toBeVisible();
  await expect(getVisibleText(page, 'Ana Silva · Rossi wedding')).toBeVisible();
});

test('Needs attention opens Auto-staff on the month of the first open seat', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  await addBooking(owner, { locationId: (await addLocation(owner)).id });
  await addJulyBooking(owner);
  const page = await openApp(owner);

  await pressButton(page, /^2 seats to fill/);
  await pressButton(page, 'Fill them with Auto-staff');

  await expect(page.getByRole('radio', { name: 'This month' })).toBeChecked();
});

test('a decision that fails after its row is gone is reported', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  await addAvailableMember(owner, { displayName: 'Ana Silva' });
  await addJulyBooking(owner);
  await owner.api.post('/staff/proposals', { body: {} });
  const page = await openApp(owner, { screen: ['AutoStaff'] });
  const heldRoutes: Route[] = [];
  await page.route('**/staff/proposals/*', (route) => heldRoutes.push(route));
  await pressButton(page, 'Accept Ana Silva for Rossi wedding');
  await page.getByRole('radio', { name: 'This month' }).click();
  await expect(getVisibleText(page, 'No upcoming bookings')).toBeVisible();

  await heldRoutes[0]?.abort();

  await expect(getVisibleText(page, 'Can’t reach Crewpin')).toBeVisible();
});

test('one tap covers a declined shift from its start', async ({
  openApp,
  server,
}) => {
  const { crew, owner, shift } = await createStaffedBooking(server);
  const ben = await addAvailableMember(owner, { displayName: 'Ben Ortiz' });
  await crew.api.post('/shifts/{id}/decline', {
    body: { reason: 'Ill' },
    path: { id: shift.id },
  });
  const page = await openApp(owner, {
    screen: ['FindCover', { shiftId: shift.id }],
  });

  await pressButton(page, 'Assign Ben Ortiz');

  await expect(getVisibleText(page, 'Ben Ortiz assigned')).toBeVisible();
  await expect(
    getVisibleText(await openApp(ben), 'Today, 5:00 – 9:00 PM'),
  ).toBeVisible();
});

test('cover for a no-show starts at the stated arrival', async ({
  openApp,
  server,
}) => {
  const { owner, shift } = await createStaffedBooking(server);
  const ben = await addAvailableMember(owner, { displayName: 'Ben Ortiz' });
  await server.setClock(getTimeAfter(40));
  const page = await openApp(owner, {
    screen: ['FindCover', { shiftId: shift.id }],
  });

  await pressButton(page, 'Assign Ben Ortiz');
  await page.getByRole('radio', { name: '15 min' }).click();
  await pressButton(page, 'Assign from 5:45 PM');

  await expect(getVisibleText(page, 'Ben Ortiz assigned')).toBeVisible();
  await expect(
    getVisibleText(await openApp(ben), 'Today, 5:45 – 9:00 PM'),
  ).toBeVisible();
});

test('a booking with all its crew offers no cover', async ({
  openApp,
  server,
}) => {
  const { booking, owner } = await createStaffedBooking(server);
  const page = await openApp(owner);

  await openScreen(page, 'FindCover', { bookingId: booking.id });

  await expect(getVisibleText(page, 'has all the crew it needs')).toBeVisible();
});

test('Call opens the dialer with the number of the candidate', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  await addAvailableMember(owner, {
    displayName: 'Ben Ortiz',
    identifier: '+12125550175',
  });
  const booking = await addJulyBooking(owner);
  const page = await openApp(owner, {
    screen: ['FindCover', { bookingId: booking.id }],
  });

  await pressButton(page, 'Call Ben Ortiz');

  expect((await readDevice(page)).dialedNumbers).toEqual(['+12125550175']);
});
