import type { Page } from '@playwright/test';

import type { DevApi } from '../dev/DevApi';
import {
  createEmailAddress,
  expect,
  fillField,
  getTimeAfter,
  getVisibleText,
  pickFieldValue,
  pressButton,
  setDistanceFromVenue,
  signInByEmail,
  test,
  VENUE,
} from './support';

async function signUpWithLocation(page: Page, server: DevApi) {
  await signInByEmail(page, server, createEmailAddress());
  await fillField(page, 'Business name', 'Lumen Booths');
  await fillField(page, 'Your name', 'Olivia Owner');
  await pressButton(page, 'Start free trial');

  await pressButton(page, 'Add location');
  await fillField(page, 'Coordinates', `${VENUE.lat}, ${VENUE.lng}`);
  await fillField(page, 'Name', 'Harbor Loft');
  await pressButton(page, 'Save location');
  await expect(
    page.getByRole('button', { name: /^Harbor Loft/ }),
  ).toBeVisible();
  await pressButton(page, 'Back');
}

async function inviteCrew(page: Page, email: string) {
  await pressButton(page, /^Invite your crew/);
  await fillField(page, 'Full name', 'Casey Crew');
  await fillField(page, 'E-mail address', email);
  await fillField(page, 'Hourly rate', '20');
  await pressButton(page, 'Send invite');
}

async function addStaffedBooking(page: Page) {
  await pressButton(page, /^Add your first booking/);
  await fillField(page, 'Client', 'Alvarez wedding');
  await pickFieldValue(page, 'Start date', '2027-06-12');
  await pickFieldValue(page, 'Start time', '17:00');
  await pickFieldValue(page, 'End time', '21:00');
  await fillField(page, 'Package price', '500');
  await pressButton(page, 'Save booking');

  await pressButton(page, 'Assign crew');
  await pressButton(page, /^Assign Casey Crew/);
  await expect(page.getByRole('heading', { name: 'Assign crew' })).toBeHidden();
  await pressButton(page, 'Back');
}

test('a new owner’s open board follows a new member from check-in to check-out', async ({
  openApp,
  server,
}) => {
  const crewEmail = createEmailAddress();
  const ownerPage = await openApp();
  await signUpWithLocation(ownerPage, server);
  await inviteCrew(ownerPage, crewEmail);
  await addStaffedBooking(ownerPage);
  await ownerPage.getByRole('tab', { name: 'Board' }).click();
  const boardRow = ownerPage.getByTestId(/^board-shift-/);
  await expect(ownerPage.getByText('Live', { exact: true })).toBeVisible();
  await expect(boardRow).toContainText('Scheduled');

  const crewPage = await openApp();
  await signInByEmail(crewPage, server, crewEmail);
  await pressButton(crewPage, 'Accept invite from Lumen Booths');
  await setDistanceFromVenue(crewPage, 600);
  await pressButton(crewPage, 'Check in');
  await expect(crewPage.getByText('You are 600 m from the site')).toBeVisible();
  await expect(boardRow).toContainText('Scheduled');

  await setDistanceFromVenue(crewPage, 40);
  await pressButton(crewPage, 'Try again');
  await expect(
    crewPage.getByRole('heading', { name: 'On shift' }),
  ).toBeVisible();
  await expect(boardRow).toContainText('Checked in');

  await pressButton(crewPage, 'Check out');
  await server.setClock(getTimeAfter(120));
  await pressButton(crewPage, 'Check out now');
  await expect(getVisibleText(crewPage, 'You’re checked out')).toBeVisible();
  await expect(boardRow).toContainText('4:50 – 6:50 PM');
  await expect(boardRow).toContainText('Done');
});
