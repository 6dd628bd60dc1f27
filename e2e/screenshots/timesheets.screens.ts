import type { Page } from '@playwright/test';

import type { ScreenTarget } from '@/navigation/types';

import type { DevApi } from '../../dev/DevApi';
import {
  addBooking,
  addLocation,
  addMember,
  addShift,
  captureScreen,
  createOrganization,
  createStaffedBooking,
  expect,
  getTimeAfter,
  getVisibleText,
  lockPayPeriod,
  pickDateOrTime,
  setOffline,
  signInAs,
  test,
  VENUE,
  type PathMatcher,
} from '../support';

const MINUTES_PER_DAY = 24 * 60;
const DETAIL_PATH = /^\/timesheets\/./;
const RELIABILITY_PATH = /\/reliability$/;

/** One shift with long names: late, checked out off site, edited, and repriced. */
async function createFlaggedShift(server: DevApi) {
  const owner = await createOrganization(server);
  const crew = await addMember(owner, {
    displayName: 'Maximiliana Featherstonehaugh-Okonkwo',
  });
  const location = await addLocation(owner, {
    name: 'The Grand Conservatory at Willowbrook Botanical Gardens',
  });
  const booking = await addBooking(owner, {
    clientName: 'Vanderbilt-Castellanos fiftieth anniversary celebration',
    locationId: location.id,
  });
  const shift = await addShift(owner, {
    bookingId: booking.id,
    memberId: crew.memberId,
  });
  const path = { id: shift.id };
  await server.setClock(getTimeAfter(28));
  await crew.api.post('/shifts/{id}/check-in', {
    body: { ...VENUE, accuracy: 10, lat: 40.00036 },
    path,
  });
  await server.setClock(getTimeAfter(330));
  const { timeEntry } = await crew.api.post('/shifts/{id}/check-out', {
    body: {
      ...VENUE,
      accuracy: 10,
      lat: 40.02,
      note: 'Remembered on the bus.',
    },
    path,
  });
  const entryId = timeEntry?.id ?? '';
  await server.setClock(getTimeAfter(MINUTES_PER_DAY));
  await owner.api.patch('/time-entries/{id}', {
    body: {
      checkOutAt: getTimeAfter(300),
      note: 'Left the venue at 9:50, after loading the van.',
      version: timeEntry?.version ?? 0,
    },
    path: { id: entryId },
  });
  await owner.api.patch('/members/{id}', {
    body: { hourlyRateMinor: 2250, rateEffectiveAt: getTimeAfter(0) },
    path: { id: crew.memberId },
  });
  return { crew, entryId, owner, shiftId: shift.id };
}

async function captureWithText(
  page: Page,
  text: RegExp | string,
  name: string,
  height?: number,
) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name, { height });
}

test('timesheets of the demo company', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    screen: ['Timesheets'],
  });
  await captureWithText(page, 'Contracted', 'list');
  await page.getByRole('radio', { name: /^Flagged/ }).click();
  await captureWithText(page, 'Add end', 'list-flagged');
  await page.getByRole('radio', { name: /^To approve/ }).click();
  await captureWithText(page, /^Approve$/, 'list-unapproved');
  await setOffline(page);
  await captureWithText(page, /Last updated/, 'list-offline');
  await setOffline(page, false);
  await page.getByRole('button', { name: 'Choose dates' }).click();
  await captureWithText(page, 'Last month', 'list-range');
  await page.getByRole('radio', { name: 'Last month' }).click();
  await page.getByRole('radio', { name: /^All/ }).click();
  await captureWithText(page, /locked for payroll/, 'list-locked');
});

test('hours and reliability of the demo company', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await signInAs(server, 'crew'), {
    screen: ['Hours'],
  });
  await captureWithText(page, 'Your pay', 'hours');
  await page.getByRole('button', { name: /^Reliability/ }).click();
  await captureWithText(page, 'out of 100', 'reliability');
});

test('a flagged shift with long names', async ({ openApp, server }) => {
  const { crew, owner } = await createFlaggedShift(server);
  const page = await openApp(owner, { screen: ['Timesheets'] });
  await captureWithText(page, 'Contracted', 'list-long-names');
  await page.getByText('Contracted').click();
  await captureWithText(page, 'History', 'detail', 1500);
  await page.getByRole('button', { name: 'Edit times' }).click();
  await captureWithText(page, /will see the change/, 'form-edit');
  await page.getByRole('button', { name: /^Check-out time/ }).click();
  await pickDateOrTime(page, '01:00');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureWithText(page, /^Say why/, 'form-invalid');

  const crewPage = await openApp(crew, { screen: ['Hours'] });
  await captureWithText(crewPage, 'Your pay', 'hours-long-names');
});

test('a conflict and a lock in the form', async ({ openApp, server }) => {
  const { entryId, owner, shiftId } = await createFlaggedShift(server);
  const page = await openApp(owner, { screen: ['TimeEntryForm', { shiftId }] });
  await page.getByRole('textbox', { name: 'Note' }).fill('Stayed to pack up');
  await owner.api.patch('/time-entries/{id}', {
    body: { checkInAt: getTimeAfter(10), note: 'Was unloading', version: 4 },
    path: { id: entryId },
  });
  await captureWithText(page, 'Save anyway', 'form-conflict');

  await lockPayPeriod(owner, '2027-06-12');
  await captureWithText(page, 'Pay period locked.', 'form-locked');
  const detailPage = await openApp(owner, {
    screen: ['TimesheetDetail', { shiftId }],
  });
  await captureWithText(detailPage, 'Pay period locked.', 'detail-locked');
});

test('a no-show', async ({ openApp, server }) => {
  const { owner, shift } = await createStaffedBooking(server);
  await server.setClock(getTimeAfter(MINUTES_PER_DAY));
  const page = await openApp(owner, {
    screen: ['TimesheetDetail', { shiftId: shift.id }],
  });
  await captureWithText(page, 'No check-in', 'detail-no-show');
  await page.getByRole('button', { name: 'Add times' }).click();
  await captureWithText(page, 'Still working', 'form-add');
});

test('after the trial', async ({ openApp, server }) => {
  const { owner } = await createFlaggedShift(server);
  await server.setClock(getTimeAfter(31 * MINUTES_PER_DAY));
  const page = await openApp(owner, {
    screen: ['Timesheets', { from: '2027-06-07', to: '2027-06-13' }],
  });
  await captureWithText(page, 'Contracted', 'list-read-only');
});

test('empty states', async ({ openApp, server }) => {
  const { crew, owner } = await createStaffedBooking(server);
  const page = await openApp(owner, { screen: ['Timesheets'] });
  await captureWithText(page, 'No shifts on these dates', 'list-empty');

  const crewPage = await openApp(crew, { screen: ['Hours'] });
  await captureWithText(crewPage, 'No hours in this period', 'hours-empty');
  await crewPage.getByRole('button', { name: /^Reliability/ }).click();
  await captureWithText(crewPage, 'out of 100', 'reliability-empty');
});

test('loading and error states', async ({ openApp, server }) => {
  test.slow();
  const { owner, shift } = await createStaffedBooking(server);
  const screens = [
    ['list', '/timesheets', ['Timesheets']],
    ['detail', DETAIL_PATH, ['TimesheetDetail', { shiftId: shift.id }]],
    ['form', DETAIL_PATH, ['TimeEntryForm', { shiftId: shift.id }]],
    ['hours', '/hours', ['Hours']],
    [
      'reliability',
      RELIABILITY_PATH,
      ['Reliability', { memberId: owner.memberId }],
    ],
  ] satisfies [string, PathMatcher, ScreenTarget][];

  for (const [name, path, screen] of screens) {
    const loadingPage = await openApp(owner, { heldPaths: [path], screen });
    await expect(loadingPage.getByRole('progressbar').first()).toBeVisible();
    await captureScreen(loadingPage, `${name}-loading`);
    await loadingPage.close();

    const errorPage = await openApp(owner, { failingPaths: [path], screen });
    await captureWithText(errorPage, 'Retry', `${name}-error`);
    await errorPage.close();
  }
});
