import type { Page } from '@playwright/test';

import type { DevApi } from '../dev/DevApi';
import {
  addMember,
  addShift,
  createStaffedBooking,
  expect,
  fillField,
  getTimeAfter,
  lockPayPeriod,
  pickDateOrTime,
  pressButton,
  readDevice,
  test,
  VENUE,
  type Member,
} from './support';

// Minutes after START_TIME. The shift is from 5:00 to 9:00 PM on a Saturday.
const SHIFT_START = 10;
const SHIFT_END = 250;
const MONDAY = 40 * 60;

const SHIFT_DATE = '2027-06-12';

async function recordAttendance(
  action: 'check-in' | 'check-out',
  member: Member,
  shiftId: string,
  minutes: number,
) {
  await member.server.setClock(getTimeAfter(minutes));
  await member.api.post(`/shifts/{id}/${action}`, {
    body: { ...VENUE, accuracy: 10 },
    path: { id: shiftId },
  });
}

async function createWorkedShift(server: DevApi, checkOutMinutes = SHIFT_END) {
  const staffed = await createStaffedBooking(server);
  const { crew, shift } = staffed;
  await recordAttendance('check-in', crew, shift.id, SHIFT_START);
  await recordAttendance('check-out', crew, shift.id, checkOutMinutes);
  await server.setClock(getTimeAfter(MONDAY));
  return staffed;
}

async function fetchEntry(owner: Member, shiftId: string) {
  const { row } = await owner.api.get('/timesheets/{id}', {
    path: { id: shiftId },
  });
  return row.timeEntry;
}

function getButton(page: Page, name: RegExp | string) {
  return page.getByRole('button', { exact: true, name });
}

async function enterCheckOut(page: Page, time: string, note: string) {
  await pressButton(page, /^Check-out time/);
  await pickDateOrTime(page, time);
  await fillField(page, 'Note', note);
}

test('acceptance check 6: 270 of 240 minutes is flagged and exported', async ({
  openApp,
  server,
}) => {
  const { owner } = await createWorkedShift(server, SHIFT_END + 30);
  const page = await openApp(owner, { screen: ['Timesheets'] });
  await expect(page.getByTestId('timesheet-row')).toContainText('Over hours');

  await pressButton(page, 'Export CSV');

  await expect
    .poll(() => readDevice(page))
    .toMatchObject({
      sharedFiles: [{ name: 'timesheets-2027-06-07-to-2027-06-20.csv' }],
    });
  const { sharedFiles } = await readDevice(page);
  const [columns = [], cells = []] = (sharedFiles[0]?.text ?? '')
    .split('\r\n')
    .map((line) => line.split(','));
  expect(
    Object.fromEntries(columns.map((name, index) => [name, cells[index]])),
  ).toMatchObject({
    actual_minutes: '270',
    contracted_minutes: '240',
    flags: 'over_hours',
  });
});

test('acceptance check 8: an edit in a locked period is refused', async ({
  openApp,
  server,
}) => {
  const { owner, shift } = await createWorkedShift(server);
  // Without live updates the form learns of the lock only from the refusal.
  const page = await openApp(owner, {
    heldPaths: ['/events'],
    screen: ['TimeEntryForm', { shiftId: shift.id }],
  });
  await enterCheckOut(page, '21:30', 'Stayed to pack up');
  await lockPayPeriod(owner, SHIFT_DATE);

  await pressButton(page, 'Save');

  await expect(page.getByText('Pay period locked.')).toBeVisible();
  expect(await fetchEntry(owner, shift.id)).toMatchObject({
    actualMinutes: 240,
  });
});

test('a row in a locked period offers no edit', async ({ openApp, server }) => {
  const { owner, shift } = await createWorkedShift(server);
  await lockPayPeriod(owner, SHIFT_DATE);

  const page = await openApp(owner, {
    screen: ['TimesheetDetail', { shiftId: shift.id }],
  });

  await expect(page.getByText('Pay period locked.')).toBeVisible();
  await expect(getButton(page, 'Edit times')).toBeHidden();
});

test('a lead adds and approves the times of a member whose phone died', async ({
  openApp,
  server,
}) => {
  const { owner } = await createStaffedBooking(server);
  const lead = await addMember(owner, { displayName: 'Lee', role: 'lead' });
  await server.setClock(getTimeAfter(MONDAY));
  const page = await openApp(lead, { screen: ['Timesheets'] });

  await pressButton(page, /Casey Crew Due at/);
  await pressButton(page, 'Add times');
  await pressButton(page, /^Use scheduled end/);
  await page.getByRole('radio', { name: 'Phone died' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByText('Lee added the times')).toBeVisible();
  await pressButton(page, 'Approve Casey Crew');
  await expect(page.getByText('4 h worked · $80 in pay')).toBeVisible();
  await expect(page.getByTestId('timesheet-row')).toContainText('Approved');
});

test('an entry added during the shift stays open', async ({
  openApp,
  server,
}) => {
  const { owner, shift } = await createStaffedBooking(server);
  await server.setClock(getTimeAfter(SHIFT_START + 45));
  const page = await openApp(owner, {
    screen: ['TimeEntryForm', { shiftId: shift.id }],
  });

  await page.getByRole('radio', { name: 'No signal' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByText('Times saved')).toBeVisible();
  expect(await fetchEntry(owner, shift.id)).toMatchObject({
    checkOutAt: null,
    flags: ['edited'],
  });
});

test('approving all leaves the flagged row for its own approval', async ({
  openApp,
  server,
}) => {
  const { booking, crew, owner, shift } = await createStaffedBooking(server);
  const lateMember = await addMember(owner, { displayName: 'Theo Park' });
  const lateShift = await addShift(owner, {
    bookingId: booking.id,
    memberId: lateMember.memberId,
  });
  await recordAttendance('check-in', crew, shift.id, SHIFT_START);
  await recordAttendance('check-in', lateMember, lateShift.id, 30);
  await recordAttendance('check-out', crew, shift.id, SHIFT_END);
  await recordAttendance('check-out', lateMember, lateShift.id, SHIFT_END);
  const page = await openApp(owner, { screen: ['Timesheets'] });

  await pressButton(page, 'Approve 1 without flags');
  await page.getByRole('radio', { name: 'To approve · 1' }).click();
  await pressButton(page, 'Approve Theo Park');

  await expect(page.getByText('Nothing to approve')).toBeVisible();
});

test('To approve leaves out the own row of a lead', async ({
  openApp,
  server,
}) => {
  const { booking, crew, owner, shift } = await createStaffedBooking(server);
  const lead = await addMember(owner, {
    displayName: 'Priya Nair',
    role: 'lead',
  });
  const leadShift = await addShift(owner, {
    bookingId: booking.id,
    memberId: lead.memberId,
  });
  await recordAttendance('check-in', crew, shift.id, SHIFT_START);
  await recordAttendance('check-in', lead, leadShift.id, SHIFT_START);
  await recordAttendance('check-out', crew, shift.id, SHIFT_END);
  await recordAttendance('check-out', lead, leadShift.id, SHIFT_END);
  const page = await openApp(lead, { screen: ['Timesheets'] });

  await page.getByRole('radio', { name: 'To approve · 1' }).click();

  await expect(page.getByTestId('timesheet-row')).toHaveText([/Casey Crew/]);
});

test('a lead is offered a time entry for crew, but not for another lead', async ({
  openApp,
  server,
}) => {
  const { booking, owner, shift } = await createStaffedBooking(server);
  const lead = await addMember(owner, { role: 'lead' });
  const otherLead = await addMember(owner, { role: 'lead' });
  const otherLeadShift = await addShift(owner, {
    bookingId: booking.id,
    memberId: otherLead.memberId,
  });

  const otherLeadPage = await openApp(lead, {
    screen: ['ShiftDetail', { shiftId: otherLeadShift.id }],
  });
  await expect(getButton(otherLeadPage, 'Edit shift')).toBeVisible();
  const crewPage = await openApp(lead, {
    screen: ['ShiftDetail', { shiftId: shift.id }],
  });

  await expect(getButton(crewPage, /^Add time entry/)).toBeVisible();
  await expect(getButton(otherLeadPage, /^Add time entry/)).toBeHidden();
});

test('the member sees an edit and its note in Hours', async ({
  openApp,
  server,
}) => {
  const { crew, owner, shift } = await createWorkedShift(server);
  const crewPage = await openApp(crew, { screen: ['Hours'] });
  const ownerPage = await openApp(owner, {
    screen: ['TimeEntryForm', { shiftId: shift.id }],
  });

  await enterCheckOut(ownerPage, '21:30', 'Stayed to pack up');
  await pressButton(ownerPage, 'Save');

  const row = getButton(crewPage, /Olivia Owner: “Stayed to pack up”/);
  await expect(row).toContainText('$90.00');
  await row.click();
  await expect(crewPage.getByText('Out: 9:00 PM → 9:30 PM')).toBeVisible();
});

test('an edit needs a note', async ({ openApp, server }) => {
  const { owner, shift } = await createWorkedShift(server);
  const page = await openApp(owner, {
    screen: ['TimeEntryForm', { shiftId: shift.id }],
  });

  await enterCheckOut(page, '21:30', ' ');
  await pressButton(page, 'Save');

  await expect(page.getByText(/^Say why/)).toBeVisible();
});

test('a version conflict keeps both the input and the other write', async ({
  openApp,
  server,
}) => {
  const { crew, owner, shift } = await createStaffedBooking(server);
  await recordAttendance('check-in', crew, shift.id, SHIFT_START + 20);
  const page = await openApp(owner, {
    heldPaths: ['/events'],
    screen: ['TimeEntryForm', { shiftId: shift.id }],
  });
  await pressButton(page, /^Check-in time/);
  await pickDateOrTime(page, '17:00');
  await fillField(page, 'Note', 'Was unloading');
  await recordAttendance('check-out', crew, shift.id, SHIFT_END);

  await pressButton(page, 'Save');
  await expect(page.getByText(/It now says: 5:20 – 9:00 PM/)).toBeVisible();
  await pressButton(page, 'Save anyway');

  await expect(page.getByText('Times saved')).toBeVisible();
  expect(await fetchEntry(owner, shift.id)).toMatchObject({
    actualMinutes: 240,
  });
});

test('a member reaches their reliability record from Hours', async ({
  openApp,
  server,
}) => {
  const { crew } = await createWorkedShift(server);
  const page = await openApp(crew, { screen: ['Hours'] });

  await pressButton(page, /^Reliability/);

  await expect(getButton(page, /Alvarez wedding.*On time/)).toBeVisible();
});
