import {
  addShift,
  captureScreen,
  createStaffedBooking,
  expect,
  getTimeAfter,
  openScreen,
  pickFieldValue,
  pressButton,
  signInAs,
  test,
} from '../support';
import { createTroubledBooking } from './bookingScenes';

test('crew picker, after the start', async ({ openApp, server }) => {
  const owner = await signInAs(server, 'owner');
  const { items } = await owner.api.get('/bookings', {
    query: { filter: 'unassigned' },
  });
  const page = await openApp(owner, {
    screen: ['CrewPicker', { bookingId: items[0]?.id ?? '' }],
  });
  const firstButton = page.getByRole('button', { name: /^Assign / }).first();
  await expect(firstButton).toBeVisible();
  await captureScreen(page, 'picker');
  await captureScreen(page, 'picker-whole', { height: 1650 });

  await firstButton.click();
  await expect(page.getByRole('radio', { name: 'Now' })).toBeVisible();
  await captureScreen(page, 'arrival');
});

test('crew picker, with long names and a warning', async ({
  openApp,
  server,
}) => {
  const { booking, owner } = await createTroubledBooking(server);
  const page = await openApp(owner, {
    screen: ['CrewPicker', { bookingId: booking.id }],
  });
  await expect(page.getByText('On this booking')).toBeVisible();
  await captureScreen(page, 'picker-long-names');

  await pressButton(page, 'Assign Theo Park');
  await captureScreen(page, 'warning');
});

test('crew picker, loading', async ({ openApp, server }) => {
  const { booking, owner } = await createStaffedBooking(server);
  const page = await openApp(owner, {
    heldPaths: ['/crew-options'],
    screen: ['CrewPicker', { bookingId: booking.id }],
  });
  await expect(page.getByRole('button', { name: 'Invite crew' })).toBeVisible();
  await captureScreen(page, 'picker-loading');
});

test('crew picker, error', async ({ openApp, server }) => {
  const { booking, owner } = await createStaffedBooking(server);
  const page = await openApp(owner, {
    failingPaths: ['/crew-options'],
    screen: ['CrewPicker', { bookingId: booking.id }],
  });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'picker-error');
});

test('shift form, editing', async ({ openApp, server }) => {
  const { owner, shiftId } = await createTroubledBooking(server);
  const page = await openApp(owner, { screen: ['ShiftForm', { shiftId }] });
  await pickFieldValue(page, 'End time', '22:45');
  await captureScreen(page, 'shift-edit');
});

test('shift form, locked', async ({ openApp, server }) => {
  const { owner, shift } = await createStaffedBooking(server);
  await server.setClock(getTimeAfter(45));
  const page = await openApp(owner, {
    screen: ['ShiftForm', { shiftId: shift.id }],
  });
  await expect(page.getByText(/stays on record/)).toBeVisible();
  await captureScreen(page, 'shift-locked');
});

test('shifts without a booking', async ({ openApp, server }) => {
  const { crew, location, owner } = await createStaffedBooking(server);
  const page = await openApp(owner, { screen: ['StandaloneShifts'] });
  await expect(page.getByText('None coming up')).toBeVisible();
  await captureScreen(page, 'standalone-empty');

  for (const [member, startMinutes] of [
    [crew, 970],
    [owner, 970],
    [crew, 3850],
  ] as const) {
    await addShift(owner, {
      endsAt: getTimeAfter(startMinutes + 180),
      locationId: location.id,
      memberId: member.memberId,
      startsAt: getTimeAfter(startMinutes),
    });
  }
  await expect(page.getByText('Tue, June 15')).toBeVisible();
  await captureScreen(page, 'standalone');

  await openScreen(page, 'ShiftForm');
  await expect(page.getByRole('button', { name: 'Save shift' })).toBeVisible();
  await captureScreen(page, 'shift-new');

  await pickFieldValue(page, 'Start time', '10:00');
  await page.getByRole('button', { name: /^Crew member/ }).click();
  await captureScreen(page, 'shift-member');

  await page.getByRole('radio', { name: /Casey Crew/ }).click();
  await captureScreen(page, 'shift-busy');
});
