import type { Page } from '@playwright/test';
import { DateTime } from 'luxon';

import type { DevApi } from '../dev/DevApi';
import {
  chooseImportFile,
  createEmailAddress,
  expect,
  fillField,
  getVisibleText,
  openTab,
  pickFieldValue,
  pressButton,
  readDevice,
  returnToForeground,
  setDistanceFromVenue,
  signInByEmail,
  test,
  TIME_ZONE,
  VENUE,
} from './support';

const BOOKING_EXPORT = [
  'Lumen Booths - events report',
  'Event ID,Client Name,Venue,Event Date,Start Time,End Time,Total,Staff,Status',
  'E-101,Alvarez wedding,Harbor Loft,07/03/2027,5:00 PM,11:00 PM,"$2,450.00",3,Confirmed',
  'E-102,Northwind party,The Glasshouse,07/09/2027,6:00 PM,10:00 PM,$900.00,1,Confirmed',
  'E-103,Okafor birthday,Harbor Loft,07/17/2027,7:00 PM,11:00 PM,$650.00,1,Canceled',
  'E-104,Bell gala,Harbor Loft,TBD,7:00 PM,11:00 PM,"$1,200.00",2,Confirmed',
];

/** Sets the clock to a local time in TIME_ZONE, runs the jobs, and brings `page` to the foreground. */
async function advanceClock(server: DevApi, localTime: string, page: Page) {
  const time = DateTime.fromISO(localTime, { zone: TIME_ZONE });
  await server.setClock(time.toJSDate().toISOString());
  await server.runJobs();
  await returnToForeground(page);
}

async function expectText(page: Page, text: RegExp | string) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
}

async function inviteMember(page: Page, name: string, role = 'Crew') {
  const email = createEmailAddress();
  await fillField(page, 'Full name', name);
  await fillField(page, 'E-mail address', email);
  await fillField(page, 'Hourly rate', '20');
  await page.getByRole('radio', { exact: true, name: role }).click();
  await pressButton(page, 'Send invite');
  await expectText(page, `Invite sent to ${name}`);
  return email;
}

async function addEveningHours(page: Page, weekday: string) {
  await pressButton(page, new RegExp(`^${weekday}: `));
  await pressButton(page, 'Save');
  await expect(page.getByLabel(`${weekday}: 5 – 11 PM`)).toBeVisible();
}

test('an owner, a lead and a crew member work a month, from sign-up to the end of the trial', async ({
  openApp,
  server,
}) => {
  test.slow();
  const owner = await openApp();
  const lead = await openApp();
  const crew = await openApp();

  await test.step('the owner signs up and pins a venue', async () => {
    await signInByEmail(owner, server, createEmailAddress());
    await fillField(owner, 'Business name', 'Lumen Booths');
    await fillField(owner, 'Your name', 'Olivia Owner');
    await pressButton(owner, 'Start free trial');
    await pressButton(owner, 'Add location');
    await fillField(owner, 'Coordinates', `${VENUE.lat}, ${VENUE.lng}`);
    await fillField(owner, 'Name', 'Harbor Loft');
    await pressButton(owner, 'Save location');
    await expectText(owner, '1 location');
    await pressButton(owner, 'Back');
    await expectText(owner, '1 of 3 done');
  });

  await test.step('the owner invites a lead and three crew, two of whom never install the app', async () => {
    await pressButton(owner, /^Invite your crew/);
    const leadEmail = await inviteMember(owner, 'Priya Nair', 'Team lead');
    await openTab(owner, 'More');
    await pressButton(owner, /^Crew/);
    await pressButton(owner, 'Invite someone');
    const crewEmail = await inviteMember(owner, 'Casey Crew');
    for (const name of ['Ana Silva', 'Ben Ortiz']) {
      await pressButton(owner, 'Invite someone');
      await inviteMember(owner, name);
      await pressButton(owner, new RegExp(`^${name}`));
      await pressButton(owner, /^Availability/);
      await addEveningHours(owner, 'Saturday');
      await pressButton(owner, 'Back');
      await pressButton(owner, 'Back');
    }
    await pressButton(owner, 'Back');

    await signInByEmail(lead, server, leadEmail);
    await pressButton(lead, 'Accept invite from Lumen Booths');
    await signInByEmail(crew, server, crewEmail);
    await pressButton(crew, 'Accept invite from Lumen Booths');
  });

  await test.step('the crew member sets their availability', async () => {
    await pressButton(crew, 'Set your availability');
    await addEveningHours(crew, 'Friday');
    await addEveningHours(crew, 'Saturday');
    await openTab(crew, 'Home');
  });

  await test.step('the owner imports a booking export and pins its new venue', async () => {
    await openTab(owner, 'Bookings');
    await pressButton(owner, 'Import bookings');
    await chooseImportFile(owner, BOOKING_EXPORT);
    await pressButton(owner, 'Preview import');
    await expectText(owner, '1 skipped row');
    await pressButton(owner, 'Import 3 bookings');
    await pressButton(owner, 'Place pin');
    await fillField(owner, 'Coordinates', '40.05, -74');
    await pressButton(owner, 'Save location');
    await expectText(owner, 'Pinned');
    await pressButton(owner, 'View bookings');
    await expectText(owner, '$2,450');
  });

  await test.step('the owner approves auto-staff’s proposals for July', async () => {
    await openTab(owner, 'More');
    await pressButton(owner, /^Auto-staff/);
    await pressButton(owner, 'Suggest crew');
    await expectText(owner, '4 of 4 seats');
    await pressButton(owner, 'Accept all');
    await pressButton(owner, 'Approve all accepted (4)');
    await expectText(owner, '4 shifts assigned');
    await pressButton(owner, 'Done');
    await pressButton(owner, 'Back');
  });

  await test.step('the crew member confirms one shift and declines the other', async () => {
    await expectText(crew, 'Alvarez wedding');
    await pressButton(crew, 'Confirm');
    await pressButton(crew, /^(?!Confirm).*Northwind party/);
    await pressButton(crew, 'Decline');
    await crew.getByRole('radio', { name: 'Other plans' }).click();
    await pressButton(crew, 'Decline shift');
    await expectText(crew, 'Reason: Other plans');
    await pressButton(crew, 'Back');
  });

  await test.step('the lead takes the declined shift', async () => {
    await openTab(lead, 'More');
    await pressButton(lead, /^Availability/);
    await addEveningHours(lead, 'Friday');
    await addEveningHours(lead, 'Saturday');
    await pressButton(lead, 'Back');
    await openTab(lead, 'Home');
    await pressButton(lead, /^Notifications/);
    await pressButton(lead, /^Casey Crew declined a shift/);
    await pressButton(lead, 'Assign Priya Nair');
    await expectText(lead, 'Priya Nair assigned');
    await pressButton(lead, 'Back');
  });

  await test.step('on the night, the crew member checks in and the lead enters a dead phone’s time', async () => {
    await advanceClock(server, '2027-07-03T16:55', crew);
    await setDistanceFromVenue(crew, 40);
    await pressButton(crew, 'Check in');
    await expect(crew.getByRole('timer')).toBeVisible();
    await pressButton(crew, 'Back');

    await advanceClock(server, '2027-07-03T17:15', lead);
    await openTab(lead, 'Board');
    await pressButton(lead, /^Ana Silva/);
    await pressButton(lead, /^Add time entry/);
    await lead.getByRole('radio', { name: 'Phone died' }).click();
    await pressButton(lead, 'Save');
    await expectText(lead, 'Times saved');
    await pressButton(lead, 'Back');
  });

  await test.step('the lead covers a no-show', async () => {
    await advanceClock(server, '2027-07-03T17:30', lead);
    await pressButton(lead, 'Find cover for Ben Ortiz');
    await pressButton(lead, 'Assign Priya Nair');
    await lead.getByRole('radio', { name: 'Now' }).click();
    await pressButton(lead, 'Assign from 5:30 PM');
    await openTab(lead, 'Home');
    await setDistanceFromVenue(lead, 40);
    await pressButton(lead, 'Check in');
    await expect(lead.getByRole('timer')).toBeVisible();
    await advanceClock(server, '2027-07-03T23:00', lead);
    await expect(lead.getByRole('timer')).toHaveText(/^5:30/);
    await pressButton(lead, 'Check out');
    await pressButton(lead, 'Done');
  });

  await test.step('the next morning, the two missing check-outs get their end times', async () => {
    await advanceClock(server, '2027-07-04T09:00', crew);
    await pressButton(crew, 'Enter the time you left');
    await pickFieldValue(crew, 'Left at time', '23:30');
    await fillField(crew, 'Note', 'Loaded the van');
    await pressButton(crew, 'Check out with note');
    await expectText(crew, '6 h 35 min');
    await pressButton(crew, 'Done');

    await returnToForeground(lead);
    await pressButton(lead, /^1 missing check-out/);
    await pressButton(lead, 'Use scheduled end, 11:00 PM');
    await lead.getByRole('radio', { name: 'Phone died' }).click();
    await pressButton(lead, 'Save');
    await expectText(lead, '2 timesheets to approve');
  });

  await test.step('the lead approves the crew’s hours, and the owner the lead’s', async () => {
    await pressButton(lead, /^2 timesheets to approve/);
    await pressButton(lead, 'Approve Ana Silva');
    await pressButton(lead, 'Approve Casey Crew');

    await advanceClock(server, '2027-07-05T09:00', owner);
    await openTab(owner, 'Timesheets');
    await pressButton(owner, 'Approve 1 without flags');
    await pressButton(owner, 'Continue to Payroll');
  });

  await test.step('the owner locks the pay period and exports it', async () => {
    await expectText(owner, 'June 21 – July 4');
    await pressButton(owner, 'Lock period');
    await pressButton(owner, 'Lock');
    await expectText(owner, 'Period locked');
    await pressButton(owner, 'Export');
    await pressButton(owner, /^Gusto hours import/);
    await expect
      .poll(() => readDevice(owner))
      .toMatchObject({
        sharedFiles: [{ text: expect.stringContaining('Crew,Casey,6.58,') }],
      });
    await pressButton(owner, 'Back');

    await returnToForeground(crew);
    await openTab(crew, 'Hours');
  });

  await test.step('the owner reads July’s profit', async () => {
    await openTab(owner, 'More');
    await pressButton(owner, /^Reports/);
    await owner.getByRole('radio', { name: 'Month' }).click();
    await expect(
      owner.getByLabel('Profit: $2,988.33', { exact: true }),
    ).toBeVisible();
    await pressButton(owner, 'Back');
  });

  await test.step('the trial ends', async () => {
    await advanceClock(server, '2027-07-13T09:00', owner);
    await openTab(owner, 'Bookings');
    await expectText(owner, 'Your trial has ended');
    await expect(
      owner.getByRole('button', { name: 'New booking' }),
    ).toBeDisabled();
  });
});
