import type { DevApi } from '../dev/DevApi';
import {
  addLocation,
  addMember,
  createOrganization,
  expect,
  failRequests,
  fillField,
  getTimeAfter,
  lockPayPeriod,
  pressButton,
  readDevice,
  recordWork,
  test,
} from './support';

/** An owner, and a crew member who worked 4 h 30 min at $20 in the current period (June 7 to 20). */
async function createPayroll(server: DevApi) {
  const owner = await createOrganization(server);
  const crew = await addMember(owner);
  const location = await addLocation(owner);
  const work = {
    locationId: location.id,
    memberId: crew.memberId,
    minutes: 270,
  };
  await recordWork(owner, { ...work, startsAt: '2027-06-11T17:00' });
  return { crew, owner, work };
}

test('locking before the period ends asks for confirmation', async ({
  openApp,
  server,
}) => {
  const { owner } = await createPayroll(server);
  const page = await openApp(owner, { screen: ['Payroll'] });

  await page.getByRole('button', { name: 'Lock period' }).click();
  await expect(page.getByText('This period hasn’t ended')).toBeVisible();
  await page.getByRole('button', { name: 'Lock early' }).click();

  await expect(page.getByText('Locked by Olivia Owner')).toBeVisible();
  const { items } = await owner.api.get('/payperiods');
  expect(items).toMatchObject([{ locked: true }]);
});

test('unlocking requires a note, which the history shows', async ({
  openApp,
  server,
}) => {
  const { owner } = await createPayroll(server);
  await lockPayPeriod(owner, '2027-06-11');
  const page = await openApp(owner, { screen: ['Payroll'] });
  await page.getByRole('button', { name: 'Unlock' }).click();
  const sheet = page.getByRole('dialog');

  await sheet.getByRole('button', { exact: true, name: 'Unlock' }).click();
  await expect(sheet.getByText('Say why you’re unlocking it.')).toBeVisible();
  await sheet.getByLabel('Reason').fill('Casey stayed late');
  await sheet.getByRole('button', { exact: true, name: 'Unlock' }).click();

  await expect(page.getByText('“Casey stayed late”')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Lock period' })).toBeVisible();
});

test('an open entry blocks the lock and leads to its timesheet row', async ({
  openApp,
  server,
}) => {
  const { owner, work } = await createPayroll(server);
  await recordWork(owner, {
    ...work,
    clientName: 'Bell gala',
    isOpen: true,
    startsAt: '2027-06-12T08:00',
  });
  const page = await openApp(owner, { screen: ['Payroll'] });

  await page.getByRole('button', { name: 'Lock period' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Casey Crew' })
    .click();
  await page
    .getByRole('button', { name: /Bell gala.*Not checked out/ })
    .click();

  await expect(page.getByRole('button', { name: 'Edit times' })).toBeVisible();
});

test('a missing rate leads to the member, and setting it prices the hours', async ({
  openApp,
  server,
}) => {
  const { owner, work } = await createPayroll(server);
  await recordWork(owner, {
    ...work,
    memberId: owner.memberId,
    minutes: 60,
    startsAt: '2027-06-10T17:00',
  });
  const page = await openApp(owner, { screen: ['Payroll'] });

  await pressButton(page, /1 shift without a rate/);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Olivia Owner' })
    .click();
  await pressButton(page, /Hourly rate/);
  await fillField(page, 'Hourly rate', '30');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(page.getByLabel('Total pay: $120.00')).toBeVisible();
});

test('unapproved hours lead to the timesheets of the period', async ({
  openApp,
  server,
}) => {
  const { owner } = await createPayroll(server);
  const page = await openApp(owner, { screen: ['Payroll'] });

  await page
    .getByRole('button', { name: /1 shift not approved.*\$90/ })
    .click();

  await expect(page.getByRole('radio', { name: /To approve/ })).toBeChecked();
  await expect(page.getByText('June 7 – 20')).toBeVisible();
});

test('a schedule change starts after the last locked period', async ({
  openApp,
  server,
}) => {
  const { owner } = await createPayroll(server);
  await lockPayPeriod(owner, '2027-06-11');
  await server.setClock('2027-06-23T14:00:00Z');
  const page = await openApp(owner, { screen: ['Payroll'] });
  await expect(page.getByText('June 21 – July 4')).toBeVisible();

  await page.getByRole('button', { name: 'Pay schedule' }).click();
  await page.getByRole('radio', { name: 'Every month' }).click();
  await expect(
    page.getByText('The new schedule starts on June 21'),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('June 21 – 30')).toBeVisible();
  await page.getByRole('button', { name: 'Previous pay period' }).click();
  await expect(page.getByText('June 7 – 20')).toBeVisible();
});

test('the overtime settings change the split', async ({ openApp, server }) => {
  const { owner } = await createPayroll(server);
  await owner.api.patch('/organization', {
    body: { overtimeThresholdMinutes: 270 },
  });
  const page = await openApp(owner, { screen: ['Payroll'] });

  await page.getByRole('button', { name: 'Pay schedule' }).click();
  await page.getByRole('button', { name: 'Decrease Weekly limit' }).click();
  await page.getByRole('button', { name: 'Workweek starts on' }).click();
  await page.getByRole('radio', { name: 'Sunday' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page
    .getByRole('button', { name: /Casey Crew.*30 min overtime/ })
    .click();

  await expect(
    page.getByRole('heading', { name: 'June 6 – 12' }),
  ).toBeVisible();
  await expect(page.getByText('4 h + 30 min overtime')).toBeVisible();
});

test('the plain export is shared with hours and pay', async ({
  openApp,
  server,
}) => {
  const { crew, owner } = await createPayroll(server);
  const page = await openApp(owner, { screen: ['Payroll'] });

  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: 'Plain CSV' }).click();

  await expect
    .poll(() => readDevice(page))
    .toMatchObject({
      sharedFiles: [
        {
          mimeType: 'text/csv',
          name: 'payroll-2027-06-07-to-2027-06-20.csv',
          text: expect.stringContaining(
            `\r\n2027-06-07,2027-06-20,${crew.memberId},Casey Crew,Crew,Casey,270,4.50,270,4.50,0,0.00,9000,90.00,USD,0,1,0\r\n`,
          ),
        },
      ],
    });
});

test('the Gusto export is shared with a blank cell for no overtime', async ({
  openApp,
  server,
}) => {
  const { owner } = await createPayroll(server);
  const page = await openApp(owner, { screen: ['Payroll'] });

  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: 'Gusto hours import' }).click();

  await expect
    .poll(() => readDevice(page))
    .toMatchObject({
      sharedFiles: [
        {
          name: 'gusto-2027-06-07-to-2027-06-20.csv',
          text: '\uFEFFlast_name,first_name,regular_hours,overtime_hours\r\nCrew,Casey,4.50,\r\n',
        },
      ],
    });
});

test('a failed export shows an error and shares nothing', async ({
  openApp,
  server,
}) => {
  const { owner } = await createPayroll(server);
  const page = await openApp(owner, { screen: ['Payroll'] });
  await failRequests(page, /payroll\.csv$/);

  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: 'Plain CSV' }).click();

  await expect(page.getByText('Something went wrong')).toBeVisible();
  expect(await readDevice(page)).toMatchObject({ sharedFiles: [] });
});

test('after the trial, payroll can be exported but not locked', async ({
  openApp,
  server,
}) => {
  const { owner } = await createPayroll(server);
  await server.setClock(getTimeAfter(31 * 24 * 60));
  const page = await openApp(owner, { screen: ['Payroll'] });

  await page.getByRole('button', { name: 'Choose pay period' }).click();
  await page.getByRole('radio', { name: 'June 7 – 20' }).click();

  await expect(page.getByText('Your trial has ended').last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Export' })).toBeEnabled();
  await expect(page.getByRole('button', { name: 'Lock period' })).toBeHidden();
});
