import type { Page } from '@playwright/test';

import {
  createStaffedBooking,
  expect,
  fillField,
  getTimeAfter,
  getVisibleText,
  pressButton,
  setDistanceFromVenue,
  test,
  type Member,
} from './support';

function loadShift(member: Member, { id }: { id: string }) {
  return member.api.get('/shifts/{id}', { path: { id } });
}

async function checkInFrom(page: Page, meters: number) {
  await setDistanceFromVenue(page, meters);
  await pressButton(page, 'Check in');
}

test('acceptance check 2: a check-in at 40 m starts the timer', async ({
  openApp,
  server,
}) => {
  const { crew, shift } = await createStaffedBooking(server);
  const page = await openApp(crew);

  await checkInFrom(page, 40);

  await expect(page.getByRole('heading', { name: 'On shift' })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^0:00:(?!00)\d\d$/);
  expect(await loadShift(crew, shift)).toMatchObject({ status: 'checked_in' });
});

test('acceptance check 3: a check-in at 600 m is refused with the distance', async ({
  openApp,
  server,
}) => {
  const { crew, shift } = await createStaffedBooking(server);
  const page = await openApp(crew);

  await checkInFrom(page, 600);

  await expect(page.getByText('You are 600 m from the site')).toBeVisible();
  expect(await loadShift(crew, shift)).toMatchObject({
    status: 'scheduled',
    timeEntry: null,
  });
});

test('acceptance check 4: a check-in 15 minutes after the start is late and flagged', async ({
  openApp,
  server,
}) => {
  const { crew, owner, shift } = await createStaffedBooking(server);
  await server.setClock(getTimeAfter(25));
  const page = await openApp(crew);

  await checkInFrom(page, 40);

  await expect(page.getByRole('heading', { name: 'On shift' })).toBeVisible();
  await expect(getVisibleText(page, /^Late$/)).toBeVisible();
  expect(await loadShift(crew, shift)).toMatchObject({ status: 'late' });
  const ownerPage = await openApp(owner, { screen: ['Timesheets'] });
  await expect(
    ownerPage.getByTestId('timesheet-row').getByText('Late', { exact: true }),
  ).toBeVisible();
});

test('a check-out from outside stores its note and its flag', async ({
  openApp,
  server,
}) => {
  const { crew, shift } = await createStaffedBooking(server);
  const page = await openApp(crew);
  await checkInFrom(page, 40);
  await expect(page.getByRole('heading', { name: 'On shift' })).toBeVisible();
  await setDistanceFromVenue(page, 600);

  await pressButton(page, 'Check out');
  await server.setClock(getTimeAfter(250));
  await pressButton(page, 'Check out now');
  await fillField(page, 'Note', 'At the van');
  await pressButton(page, 'Check out with note');
  await pressButton(page, 'Done');

  await expect(page.getByText('No shifts scheduled yet.')).toBeVisible();
  expect(await loadShift(crew, shift)).toMatchObject({
    timeEntry: { flags: ['outside_checkout'], note: 'At the van' },
  });
});

test('a confirmation on Home clears the marker on an open board', async ({
  openApp,
  server,
}) => {
  const { crew, owner, shift } = await createStaffedBooking(server);
  const ownerPage = await openApp(owner, { screen: ['Board'] });
  const boardRow = ownerPage.getByTestId(`board-shift-${shift.id}`);
  await expect(boardRow).toContainText('Not confirmed');

  await pressButton(await openApp(crew), 'Confirm');

  await expect(boardRow).toContainText('Starts at 5:00 PM');
});

test('a decline on Home takes the shift off the schedule', async ({
  openApp,
  server,
}) => {
  const { crew, shift } = await createStaffedBooking(server);
  const page = await openApp(crew);

  await pressButton(page, 'Decline');
  await page.getByRole('radio', { name: 'No transport' }).click();
  await pressButton(page, 'Decline shift');

  await expect(page.getByText('No shifts scheduled yet.')).toBeVisible();
  expect(await loadShift(crew, shift)).toMatchObject({
    declineReason: 'No transport',
    status: 'cancelled',
  });
});
