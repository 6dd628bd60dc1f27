import type { Page } from '@playwright/test';

import type { DevApi } from '../../dev/DevApi';
import {
  addLocation,
  addMember,
  captureScreen,
  createOrganization,
  expect,
  failRequests,
  findPayPeriodId,
  getTimeAfter,
  lockPayPeriod,
  pressButton,
  recordWork,
  setOffline,
  signInAs,
  test,
} from '../support';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Wolfeschlegelstein';

/** A period with overtime, an open entry, a missing rate, long names and large amounts. */
async function createIrregularPayroll(server: DevApi) {
  const owner = await createOrganization(server);
  const crew = await addMember(owner, {
    displayName: LONG_NAME,
    hourlyRateMinor: 248_550,
  });
  const { id: locationId } = await addLocation(owner);
  const work = { locationId, memberId: crew.memberId, minutes: 695 };
  for (const day of ['07', '08', '09', '10']) {
    await recordWork(owner, {
      ...work,
      clientName:
        'The Worshipful Company of Spectacle Makers anniversary dinner',
      startsAt: `2027-06-${day}T09:00`,
    });
  }
  await recordWork(owner, {
    ...work,
    isOpen: true,
    startsAt: '2027-06-11T17:00',
  });
  await recordWork(owner, {
    ...work,
    memberId: owner.memberId,
    startsAt: '2027-06-11T09:00',
  });
  return {
    crew,
    owner,
    payPeriodId: await findPayPeriodId(owner, '2027-06-11'),
  };
}

async function waitForText(page: Page, text: RegExp | string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
}

test('payroll, current period', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    screen: ['Payroll'],
  });
  await waitForText(page, 'Before you lock');
  await captureScreen(page, 'current');

  await pressButton(page, /^Choose pay period/);
  await captureScreen(page, 'period-picker');
});

test('payroll, ended period', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    screen: ['Payroll'],
  });
  await pressButton(page, 'Review it');
  await waitForText(page, 'Not locked');
  await captureScreen(page, 'ended');

  await pressButton(page, 'Lock period');
  await captureScreen(page, 'lock');
});

test('payroll, locked period', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    screen: ['Payroll'],
  });
  await pressButton(page, 'Previous pay period');
  await pressButton(page, 'Previous pay period');
  await waitForText(page, 'Locked by');
  await captureScreen(page, 'locked');

  await pressButton(page, 'Unlock');
  await waitForText(page, 'Reason');
  await pressButton(page, 'Unlock');
  await captureScreen(page, 'unlock');
});

test('payroll, long names and every warning', async ({ openApp, server }) => {
  const { owner } = await createIrregularPayroll(server);
  const page = await openApp(owner, { screen: ['Payroll'] });
  await waitForText(page, 'Before you lock');
  await captureScreen(page, 'warnings', { height: 1000 });

  await pressButton(page, 'Lock period');
  await captureScreen(page, 'open-entries');
});

test('payroll, export', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    screen: ['Payroll'],
  });
  await pressButton(page, 'Export');
  await captureScreen(page, 'export');
});

test('payroll, empty, with a history and a failed early lock', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const id = await lockPayPeriod(owner, '2027-06-12');
  await owner.api.post('/payperiods/{id}/unlock', {
    body: { note: 'Locked the wrong period by mistake.' },
    path: { id },
  });
  const page = await openApp(owner, { screen: ['Payroll'] });
  await waitForText(page, 'Unlocked by');
  await captureScreen(page, 'empty', { height: 1000 });

  await failRequests(page, /lock$/);
  await pressButton(page, 'Lock period');
  await pressButton(page, 'Lock early');
  await waitForText(page, 'Something went wrong');
  await captureScreen(page, 'lock-early-failed');
});

test('payroll, loading', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    heldPaths: [/payroll$/],
    screen: ['Payroll'],
  });
  await expect(
    page.getByRole('button', { name: 'Choose pay period' }),
  ).toBeVisible();
  await captureScreen(page, 'loading');
});

test('payroll, error', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    failingPaths: ['/payperiods'],
    screen: ['Payroll'],
  });
  await waitForText(page, 'Retry');
  await captureScreen(page, 'error');
});

test('payroll, offline', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    screen: ['Payroll'],
  });
  await waitForText(page, 'Total pay');
  await setOffline(page);
  await waitForText(page, 'Last updated');
  await captureScreen(page, 'offline');
});

test('payroll and pay schedule, read-only', async ({ openApp, server }) => {
  const owner = await createOrganization(server);
  await server.setClock(getTimeAfter(31 * 24 * 60));
  const page = await openApp(owner, { screen: ['Payroll'] });
  await waitForText(page, 'Total pay');
  await captureScreen(page, 'read-only');

  await pressButton(page, 'Pay schedule');
  await waitForText(page, 'How often you pay');
  await captureScreen(page, 'schedule-read-only');
});

test('member pay', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    screen: ['Payroll'],
  });
  await pressButton(page, 'Review it');
  await waitForText(page, 'Not locked');
  await page
    .getByRole('button', { name: / shifts\s*\$/ })
    .first()
    .click();
  await waitForText(page, /\/h$/);
  await captureScreen(page, 'member');
});

test('member pay, overtime and an open entry', async ({ openApp, server }) => {
  const { crew, owner, payPeriodId } = await createIrregularPayroll(server);
  const page = await openApp(owner, {
    screen: ['PayrollMember', { memberId: crew.memberId, payPeriodId }],
  });
  await waitForText(page, 'Not checked out');
  await captureScreen(page, 'member-overtime', { height: 1100 });
});

test('member pay, without a rate', async ({ openApp, server }) => {
  const { owner, payPeriodId } = await createIrregularPayroll(server);
  const page = await openApp(owner, {
    screen: ['PayrollMember', { memberId: owner.memberId, payPeriodId }],
  });
  await waitForText(page, 'No rate');
  await captureScreen(page, 'member-no-rate');
});

test('member pay, loading', async ({ openApp, server }) => {
  const { crew, owner, payPeriodId } = await createIrregularPayroll(server);
  const page = await openApp(owner, {
    heldPaths: [/entries$/],
    screen: ['PayrollMember', { memberId: crew.memberId, payPeriodId }],
  });
  await waitForText(page, 'Regular');
  await captureScreen(page, 'member-loading');
});

test('member pay, error', async ({ openApp, server }) => {
  const { crew, owner, payPeriodId } = await createIrregularPayroll(server);
  const page = await openApp(owner, {
    failingPaths: [/payroll$/],
    screen: ['PayrollMember', { memberId: crew.memberId, payPeriodId }],
  });
  await waitForText(page, 'Retry');
  await captureScreen(page, 'member-error');
});

test('pay schedule', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    screen: ['PaySchedule'],
  });
  await waitForText(page, 'How often you pay');
  await captureScreen(page, 'schedule');

  await page.getByRole('radio', { name: 'Twice a month' }).click();
  await waitForText(page, 'The new schedule starts');
  await captureScreen(page, 'schedule-changed');
});

test('pay schedule, loading', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    heldPaths: ['/organization'],
    screen: ['PaySchedule'],
  });
  await waitForText(page, 'Pay schedule');
  await captureScreen(page, 'schedule-loading');
});

test('pay schedule, error', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    failingPaths: ['/organization'],
    screen: ['PaySchedule'],
  });
  await waitForText(page, 'Retry');
  await captureScreen(page, 'schedule-error');
});
