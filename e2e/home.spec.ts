import {
  addBooking,
  addMember,
  addShift,
  checkIn,
  checkOut,
  createOrganization,
  createStaffedBooking,
  expect,
  getTimeAfter,
  getVisibleText,
  openTab,
  pressButton,
  returnToForeground,
  setDistanceFromVenue,
  test,
  type Member,
} from './support';

const MINUTES_PER_DAY = 24 * 60;

async function addLaterShift(
  {
    crew,
    location,
    owner,
  }: { crew: Member; location: { id: string }; owner: Member },
  dayCount: number,
) {
  const booking = await addBooking(owner, {
    clientName: 'Bell gala',
    endsAt: getTimeAfter(dayCount * MINUTES_PER_DAY + 250),
    locationId: location.id,
    startsAt: getTimeAfter(dayCount * MINUTES_PER_DAY + 10),
  });
  return addShift(owner, { bookingId: booking.id, memberId: crew.memberId });
}

test('one tap confirms a listed shift', async ({ openApp, server }) => {
  const staffed = await createStaffedBooking(server);
  const { id } = await addLaterShift(staffed, 7);
  const page = await openApp(staffed.crew);

  await pressButton(page, 'Confirm Bell gala on June 19');

  await expect(page.getByText('Shift confirmed')).toBeVisible();
  expect(
    await staffed.crew.api.get('/shifts/{id}', { path: { id } }),
  ).toMatchObject({ confirmedAt: expect.any(String) });
});

test('a shift after the next 30 days is listed on request', async ({
  openApp,
  server,
}) => {
  const staffed = await createStaffedBooking(server);
  await addLaterShift(staffed, 45);
  const page = await openApp(staffed.crew);
  await expect(page.getByText('Alvarez wedding')).toBeVisible();
  await expect(page.getByText('Bell gala')).toBeHidden();

  await pressButton(page, 'Show 1 later shift');

  await expect(page.getByText('Bell gala')).toBeVisible();
});

test('the last of many shifts is rendered only after scrolling', async ({
  openApp,
  server,
}) => {
  const staffed = await createStaffedBooking(server);
  for (let dayCount = 1; dayCount <= 30; dayCount += 1) {
    await addLaterShift(staffed, dayCount);
  }
  const page = await openApp(staffed.crew);
  const lastButton = page.getByRole('button', {
    name: 'Confirm Bell gala on July 12',
  });
  await page.getByText('30 shifts · 120 h').hover();
  await expect(lastButton).toHaveCount(0);

  await page.mouse.wheel(0, 10_000);

  await expect(lastButton).toBeVisible();
});

test('Home stops asking for availability once it is set', async ({
  openApp,
  server,
}) => {
  const crew = await addMember(await createOrganization(server));
  const page = await openApp(crew);
  const button = page.getByRole('button', { name: 'Set your availability' });

  await button.click();
  await pressButton(page, /^Saturday: /);
  await pressButton(page, 'Save');
  await openTab(page, 'Home');

  await expect(getVisibleText(page, 'No shifts scheduled yet.')).toBeVisible();
  await expect(button).toBeHidden();
});

test('a phone in another time zone shows the venue’s time and names its zone', async ({
  openApp,
  server,
}) => {
  const { crew } = await createStaffedBooking(server);

  const page = await openApp(crew, { timeZone: 'Asia/Tokyo' });

  await expect(page.getByTestId('next-shift')).toContainText(
    'Today, 5:00 – 9:00 PM EDT',
  );
});

test('an owner works a shift', async ({ openApp, server }) => {
  const { booking, owner } = await createStaffedBooking(server);
  await addShift(owner, { bookingId: booking.id, memberId: owner.memberId });
  const page = await openApp(owner);
  await setDistanceFromVenue(page, 40);

  await pressButton(page, 'Check in');
  await expect(page.getByRole('heading', { name: 'On shift' })).toBeVisible();
  await server.setClock(getTimeAfter(250));
  await returnToForeground(page);
  await expect(page.getByRole('timer')).toHaveText(/^4:10/);
  await pressButton(page, 'Check out');

  await expect(getVisibleText(page, 'You’re checked out')).toBeVisible();
});

test('the dates that Needs attention selects end with the visit to Timesheets', async ({
  openApp,
  server,
}) => {
  const { crew, owner, shift } = await createStaffedBooking(server);
  await checkIn(crew, shift);
  await server.setClock(getTimeAfter(250));
  await checkOut(crew, shift);
  const page = await openApp(owner);
  await pressButton(page, /^1 timesheet to approve/);
  await expect(page.getByTestId('timesheet-row')).toBeVisible();
  await expect(getVisibleText(page, 'May 31 – June 13')).toBeHidden();

  await openTab(page, 'Home');
  await openTab(page, 'Timesheets');

  await expect(getVisibleText(page, 'May 31 – June 13')).toBeVisible();
});
