import {
  addBooking,
  addLocation,
  addShift,
  captureScreen,
  createOrganization,
  createStaffedBooking,
  expect,
  getTimeAfter,
  getVisibleText,
  holdRequests,
  pressButton,
  setOffline,
  signInAs,
  test,
} from '../support';
import { addAvailableMember, addJulyBooking } from '../support/staffing';

const LONG_NAME = 'Maximiliana Wolfeschlegelstein-Featherstonehaugh';
const AFTER_TRIAL_MINUTES = 31 * 24 * 60;

test('auto-staff, a month of the demo company', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    screen: ['AutoStaff'],
  });
  await expect(getVisibleText(page, 'Suggest crew')).toBeVisible();
  await captureScreen(page, 'start');

  await pressButton(page, 'Suggest crew');
  await page
    .getByRole('button', { name: /^Accept .* for / })
    .first()
    .click();
  await expect(getVisibleText(page, 'Approve all accepted (1)')).toBeVisible();
  await captureScreen(page, 'review');

  await page
    .getByRole('button', { name: /^Swap / })
    .first()
    .click();
  await expect(getVisibleText(page, 'best match first')).toBeVisible();
  await captureScreen(page, 'swap');
  await pressButton(page, 'Close');

  await pressButton(page, 'Crew hours');
  await captureScreen(page, 'hours');
  await pressButton(page, 'Close');

  await holdRequests(page, '/staff/proposals');
  await pressButton(page, 'Suggest again');
  await captureScreen(page, 'generating');
});

test('auto-staff, every kind of row and the approval', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const booking = await addJulyBooking(owner, 4);
  await addShift(owner, { bookingId: booking.id, memberId: owner.memberId });
  await addAvailableMember(owner, { displayName: 'Ana Silva' });
  const ben = await addAvailableMember(owner, { displayName: 'Ben Ortiz' });
  await addAvailableMember(owner, { displayName: LONG_NAME });
  await owner.api.post('/staff/proposals', { body: {} });
  await owner.api.post('/staff/proposals/accept', { body: {} });
  await ben.api.put('/availability', { body: { rules: [] } });
  await addAvailableMember(owner, { displayName: 'Theo Park' });
  const page = await openApp(owner, { screen: ['AutoStaff'] });
  await pressButton(page, /^Accepted: Ana Silva/);
  await pressButton(page, /^Reject Ana Silva/);
  await expect(getVisibleText(page, 'Rejected')).toBeVisible();
  await captureScreen(page, 'rows', { height: 1050 });

  await pressButton(page, 'Approve all accepted (2)');
  await expect(getVisibleText(page, '1 skipped')).toBeVisible();
  await captureScreen(page, 'approved');
});

test('auto-staff, fully staffed, empty and offline', async ({
  openApp,
  server,
}) => {
  const { owner } = await createStaffedBooking(server);
  const page = await openApp(owner, { screen: ['AutoStaff'] });
  await expect(getVisibleText(page, 'No upcoming bookings')).toBeVisible();
  await captureScreen(page, 'empty');

  await page.getByRole('radio', { name: 'This month' }).click();
  await expect(getVisibleText(page, 'fully staffed')).toBeVisible();
  await setOffline(page);
  await captureScreen(page, 'staffed-offline');
});

test('auto-staff, read-only', async ({ openApp, server }) => {
  const owner = await createOrganization(server);
  await addAvailableMember(owner, { displayName: 'Ana Silva' });
  const location = await addLocation(owner);
  await addBooking(owner, {
    endsAt: '2027-08-08T01:00:00Z',
    locationId: location.id,
    startsAt: '2027-08-07T21:00:00Z',
  });
  await owner.api.post('/staff/proposals', { body: { month: '2027-08-01' } });
  await server.setClock(getTimeAfter(AFTER_TRIAL_MINUTES));
  const page = await openApp(owner, { screen: ['AutoStaff'] });
  await expect(getVisibleText(page, 'Ana Silva')).toBeVisible();
  await captureScreen(page, 'read-only');
});

test('auto-staff, loading and error', async ({ openApp, server }) => {
  const owner = await createOrganization(server);
  await captureScreen(
    await openApp(owner, {
      heldPaths: ['/staff/proposals'],
      screen: ['AutoStaff'],
    }),
    'loading',
  );
  const page = await openApp(owner, {
    failingPaths: ['/staff/proposals'],
    screen: ['AutoStaff'],
  });
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'error');
});

test('find cover, a no-show of the demo company', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    screen: ['Board'],
  });
  await page
    .getByRole('button', { name: /^Find cover/ })
    .first()
    .click();
  await expect(getVisibleText(page, 'best match first')).toBeVisible();
  await captureScreen(page, 'cover');

  await page
    .getByRole('button', { name: /^Assign / })
    .first()
    .click();
  await expect(getVisibleText(page, 'arrive?')).toBeVisible();
  await captureScreen(page, 'cover-arrival');
});

test('find cover, nobody free and a long name', async ({ openApp, server }) => {
  const owner = await createOrganization(server);
  const { id } = await addJulyBooking(owner, 2);
  const page = await openApp(owner, {
    screen: ['FindCover', { bookingId: id }],
  });
  await expect(getVisibleText(page, 'Nobody is free')).toBeVisible();
  await captureScreen(page, 'cover-empty');

  await addAvailableMember(owner, { displayName: LONG_NAME });
  await expect(getVisibleText(page, LONG_NAME)).toBeVisible();
  await captureScreen(page, 'cover-long-name');

  await setOffline(page);
  await expect(getVisibleText(page, 'Last updated')).toBeVisible();
  await captureScreen(page, 'cover-offline');
});

test('find cover, covered, loading and error', async ({ openApp, server }) => {
  const { booking, owner } = await createStaffedBooking(server);
  const coveredPage = await openApp(owner, {
    screen: ['FindCover', { bookingId: booking.id }],
  });
  await expect(getVisibleText(coveredPage, 'Covered')).toBeVisible();
  await captureScreen(coveredPage, 'cover-covered');

  const { id } = await addJulyBooking(owner);
  const loadingPage = await openApp(owner, {
    heldPaths: [/candidates$/],
    screen: ['FindCover', { bookingId: id }],
  });
  await expect(getVisibleText(loadingPage, 'Needs 1')).toBeVisible();
  await captureScreen(loadingPage, 'cover-loading');

  const page = await openApp(owner, {
    failingPaths: [/candidates$/],
    screen: ['FindCover', { bookingId: id }],
  });
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'cover-error');
});
