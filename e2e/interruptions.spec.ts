import {
  addMember,
  createEmailAddress,
  createOrganization,
  createStaffedBooking,
  expect,
  fillField,
  getTimeAfter,
  getVisibleText,
  pressButton,
  setOffline,
  test,
} from './support';

test('a deactivated member’s open app says that access has ended', async ({
  openApp,
  server,
}) => {
  const { crew, owner } = await createStaffedBooking(server);
  const page = await openApp(crew);
  await expect(page.getByTestId('next-shift')).toBeVisible();

  await owner.api.patch('/members/{id}', {
    body: { active: false },
    path: { id: crew.memberId },
  });

  await expect(
    page.getByText('You no longer have access to Test Events.'),
  ).toBeVisible();
  await expect(page.getByText('Alvarez wedding')).toBeHidden();
});

test('a demoted lead’s open form closes, and the app says why', async ({
  openApp,
  server,
}) => {
  const { owner, shift } = await createStaffedBooking(server);
  const lead = await addMember(owner, { role: 'lead' });
  const page = await openApp(lead, {
    screen: ['TimeEntryForm', { shiftId: shift.id }],
  });
  await fillField(page, 'Note', 'Phone died');

  await owner.api.patch('/members/{id}', {
    body: { role: 'crew' },
    path: { id: lead.memberId },
  });

  await expect(page.getByText('Your role is now Crew.')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Hours' })).toBeVisible();
});

test('a double tap on Send invite sends one invitation', async ({
  openApp,
  server,
}) => {
  const email = createEmailAddress();
  const page = await openApp(await createOrganization(server), {
    screen: ['InviteMember'],
  });
  await fillField(page, 'Full name', 'Ana Silva');
  await fillField(page, 'E-mail address', email);
  await fillField(page, 'Hourly rate', '20');

  await page.getByRole('button', { name: 'Send invite' }).dblclick();

  await expect(page.getByText('Invite sent to Ana Silva')).toBeVisible();
  await server.runJobs();
  expect(await server.readMessages(email)).toHaveLength(1);
});

test('a double tap on Assign assigns once, without an error', async ({
  openApp,
  server,
}) => {
  const { booking, owner } = await createStaffedBooking(server);
  await addMember(owner, { displayName: 'Ana Silva' });
  const page = await openApp(owner, {
    screen: ['CrewPicker', { bookingId: booking.id }],
  });

  await page.getByRole('button', { name: 'Assign Ana Silva' }).dblclick();

  await expect(page.getByRole('status')).toHaveText('Ana Silva assigned');
});

test('an offline check-in is refused, and succeeds after reconnecting', async ({
  openApp,
  server,
}) => {
  const page = await openApp((await createStaffedBooking(server)).crew);
  await expect(page.getByTestId('next-shift')).toBeVisible();
  await setOffline(page);
  await pressButton(page, 'Check in');
  await expect(getVisibleText(page, /^You need a connection/)).toBeVisible();

  await setOffline(page, false);
  await pressButton(page, 'Try again');

  await expect(page.getByRole('timer')).toBeVisible();
});

test('a notification says when its shift has been removed', async ({
  openApp,
  server,
}) => {
  const { crew, owner, shift } = await createStaffedBooking(server);
  await owner.api.delete('/shifts/{id}', { path: { id: shift.id } });
  const page = await openApp(crew, { screen: ['Inbox'] });

  await pressButton(page, /^You have a new shift/);

  await expect(page.getByText('This shift has been removed.')).toBeVisible();
});

test('a no-show notification leads to its booking after the event', async ({
  openApp,
  server,
}) => {
  const { owner } = await createStaffedBooking(server);
  await server.setClock(getTimeAfter(40));
  await server.runJobs();
  await server.setClock(getTimeAfter(300));
  const page = await openApp(owner, { screen: ['Inbox'] });

  await pressButton(page, /^Casey Crew hasn’t checked in/);
  await pressButton(page, 'Open booking');

  await expect(
    page.getByRole('button', { name: 'Excuse Casey Crew' }),
  ).toBeVisible();
});
