import {
  addMember,
  addShift,
  checkIn,
  createPhoneNumber,
  createStaffedBooking,
  expect,
  getTimeAfter,
  getVisibleText,
  openScreen,
  pressButton,
  readDevice,
  restartApp,
  restoreRequests,
  returnToForeground,
  test,
  waitUntilCached,
} from './support';

test('acceptance check 5: an open board shows a no-show 30 minutes after the start', async ({
  openApp,
  server,
}) => {
  const { owner, shift } = await createStaffedBooking(server);
  const page = await openApp(owner, { screen: ['Board'] });
  const row = page.getByTestId(`board-shift-${shift.id}`);
  await expect(row).toContainText('Scheduled');

  await server.setClock(getTimeAfter(40));
  await server.runJobs();

  await expect(row).toContainText('No-show');
  await expect(
    row.getByRole('button', { name: 'Find cover for Casey Crew' }),
  ).toBeVisible();
});

test('Call on a no-show dials the member', async ({ openApp, server }) => {
  const { booking, owner } = await createStaffedBooking(server);
  await owner.api.patch('/bookings/{id}', {
    body: { crewNeeded: 2 },
    path: { id: booking.id },
  });
  const member = await addMember(owner, {
    displayName: 'Ines Roy',
    identifier: createPhoneNumber(),
  });
  await addShift(owner, { bookingId: booking.id, memberId: member.memberId });
  await server.setClock(getTimeAfter(40));
  const page = await openApp(owner, { screen: ['Board'] });

  await pressButton(page, 'Call Ines Roy');

  expect(await readDevice(page)).toMatchObject({
    dialedNumbers: [member.identifier],
  });
});

test('with the stream down, the board polls', async ({ openApp, server }) => {
  const { crew, owner, shift } = await createStaffedBooking(server);
  const page = await openApp(owner, {
    failingPaths: ['/events'],
    screen: ['Board'],
  });
  const row = page.getByTestId(`board-shift-${shift.id}`);
  await expect(row).toContainText('Scheduled');

  await checkIn(crew, shift);

  await expect(row).toContainText('Checked in');
  await expect(page.getByText('Connecting')).toBeVisible();
});

test('a return to the foreground reconnects the stream', async ({
  openApp,
  server,
}) => {
  const { owner } = await createStaffedBooking(server);
  const page = await openApp(owner, {
    heldPaths: ['/events'],
    screen: ['Board'],
  });
  await expect(page.getByText('Connecting')).toBeVisible();

  await restoreRequests(page);
  await returnToForeground(page);

  await expect(page.getByText('Live', { exact: true })).toBeVisible();
});

test('after an offline start, the board opens from the cache with "Last updated"', async ({
  openApp,
  server,
}) => {
  const { owner, shift } = await createStaffedBooking(server);
  const page = await openApp(owner, { screen: ['Board'] });
  await waitUntilCached(page, 'upcomingDrafts');

  await restartApp(page, { isOnline: false });
  await openScreen(page, 'Board');

  await expect(page.getByTestId(`board-shift-${shift.id}`)).toContainText(
    'Casey Crew',
  );
  await expect(getVisibleText(page, /^Last updated/).last()).toBeVisible();
});

test('a shift is removed from its detail', async ({ openApp, server }) => {
  const { owner } = await createStaffedBooking(server);
  const page = await openApp(owner, { screen: ['Board'] });

  await pressButton(page, /^Casey Crew .*Scheduled/);
  await pressButton(page, 'Remove from shift');
  await pressButton(page, /^Remove/);

  await expect(getVisibleText(page, /^1 seat to fill$/).last()).toBeVisible();
  await expect(page.getByTestId(/^board-shift-/)).toHaveCount(0);
});

test('a member who is overdue can be called before the no-show', async ({
  openApp,
  server,
}) => {
  const { booking, owner } = await createStaffedBooking(server);
  const { memberId } = await addMember(owner, {
    displayName: 'Ines Roy',
    identifier: createPhoneNumber(),
  });
  const shift = await addShift(owner, { bookingId: booking.id, memberId });
  await server.setClock(getTimeAfter(15));

  const page = await openApp(owner, { screen: ['Board'] });

  const row = page.getByTestId(`board-shift-${shift.id}`);
  await expect(row).toContainText('Was due at 5:00 PM');
  await expect(
    row.getByRole('button', { name: 'Call Ines Roy' }),
  ).toBeVisible();
});
