import type { Page } from '@playwright/test';

import {
  addMember,
  createStaffedBooking,
  expect,
  getTimeAfter,
  getVisibleText,
  pressButton,
  setDistanceFromVenue,
  test,
} from './support';
import { addAvailableMember } from './support/staffing';

async function openNotification(page: Page, title: string) {
  await page.getByRole('button', { name: /^Notifications.*1/ }).click();
  await getVisibleText(page, title).click();
}

async function checkInOnTime(page: Page) {
  await setDistanceFromVenue(page, 40);
  await pressButton(page, 'Check in');
  await expect(page.getByRole('timer').last()).toBeVisible();
}

test('a decline notifies the lead, whose cover checks in on time', async ({
  openApp,
  server,
}) => {
  const { crew, owner } = await createStaffedBooking(server);
  const lead = await addMember(owner, {
    displayName: 'Priya Nair',
    role: 'lead',
  });
  const cover = await addAvailableMember(owner, { displayName: 'Ben Ortiz' });
  await server.setClock(getTimeAfter(-120));
  const [crewPage, leadPage, coverPage] = [
    await openApp(crew),
    await openApp(lead),
    await openApp(cover),
  ];

  await pressButton(crewPage, 'Decline');
  await crewPage.getByRole('radio', { name: 'No transport' }).click();
  await pressButton(crewPage, 'Decline shift');
  await openNotification(leadPage, 'Casey Crew declined a shift');
  await server.setClock(getTimeAfter(0));
  await pressButton(leadPage, 'Assign Ben Ortiz');
  await checkInOnTime(coverPage);

  const [leadMessage] = await server.readMessages(lead.identifier);
  expect(leadMessage).toContain('Reason: No transport');
  const board = await lead.api.get('/board');
  expect(board.locations[0]?.shifts).toContainEqual(
    expect.objectContaining({ memberId: cover.memberId, status: 'checked_in' }),
  );
});

test('a no-show notifies the lead, whose cover checks in on time', async ({
  openApp,
  server,
}) => {
  const { crew, owner } = await createStaffedBooking(server);
  const lead = await addMember(owner, {
    displayName: 'Priya Nair',
    role: 'lead',
  });
  const cover = await addAvailableMember(owner, { displayName: 'Ben Ortiz' });
  await server.setClock(getTimeAfter(40));
  const leadPage = await openApp(lead);

  await server.runJobs();
  await openNotification(leadPage, 'Casey Crew hasn’t checked in');
  await pressButton(leadPage, 'Assign Ben Ortiz');
  await leadPage.getByRole('radio', { name: '30 min' }).click();
  await pressButton(leadPage, 'Assign from 6:00 PM');
  await expect(getVisibleText(leadPage, 'Ben Ortiz assigned')).toBeVisible();
  await server.setClock(getTimeAfter(72));
  await checkInOnTime(await openApp(cover));

  const board = await lead.api.get('/board');
  expect(
    board.locations[0]?.shifts.map(({ memberId, status }) => [
      memberId,
      status,
    ]),
  ).toEqual(
    expect.arrayContaining([
      [crew.memberId, 'no_show'],
      [cover.memberId, 'checked_in'],
    ]),
  );
});
