import {
  addBooking,
  checkIn,
  createStaffedBooking,
  expect,
  getTimeAfter,
  getVisibleText,
  test,
} from './support';

test('opening the inbox clears the unread badge', async ({
  openApp,
  server,
}) => {
  const { crew } = await createStaffedBooking(server);
  const page = await openApp(crew);

  await page.getByRole('button', { name: /^Notifications.*1/ }).click();
  await expect(getVisibleText(page, 'You have a new shift')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(
    page.getByRole('button', { exact: true, name: 'Notifications' }),
  ).toBeVisible();
});

test('an unfilled seat under Needs attention opens Find cover', async ({
  openApp,
  server,
}) => {
  const { location, owner } = await createStaffedBooking(server);
  await addBooking(owner, { clientName: 'Bell gala', locationId: location.id });
  const page = await openApp(owner);

  await getVisibleText(page, '1 seat to fill').click();

  await expect(page.getByRole('heading', { name: 'Find cover' })).toBeVisible();
});

test('a missing check-out under Needs attention opens the time entry', async ({
  openApp,
  server,
}) => {
  const { crew, owner, shift } = await createStaffedBooking(server);
  await checkIn(crew, shift);
  await server.setClock(getTimeAfter(9 * 60));
  const page = await openApp(owner);

  await getVisibleText(page, '1 missing check-out').click();

  await expect(page.getByRole('heading', { name: /Edit times/ })).toBeVisible();
});

test('a confirmation removes the shift from Needs attention', async ({
  openApp,
  server,
}) => {
  const { crew, owner, shift } = await createStaffedBooking(server);
  const page = await openApp(owner);
  await expect(getVisibleText(page, '1 shift not confirmed')).toBeVisible();

  await crew.api.post('/shifts/{id}/confirm', { path: { id: shift.id } });

  await expect(getVisibleText(page, 'All clear')).toBeVisible();
});
