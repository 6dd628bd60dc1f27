import type { Page } from '@playwright/test';

import {
  addLocation,
  addMember,
  captureScreen,
  createOrganization,
  expect,
  getTimeAfter,
  pickDateOrTime,
  recordWork,
  setOffline,
  signInAs,
  test,
} from '../support';

async function waitForChart(page: Page, description: string): Promise<void> {
  await expect(page.getByRole('slider', { name: description })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
}

test('reports, week', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    screen: ['Reports'],
  });
  await page.getByRole('button', { name: 'Previous week' }).click();
  await waitForChart(page, '7 days');
  await captureScreen(page, 'week');

  await page.getByRole('slider').getByText('Sat').click();
  await page.getByRole('button', { name: 'By location' }).click();
  await waitForChart(page, '7 days');
  await captureScreen(page, 'week-selected-by-location', { height: 1000 });
});

test('reports, month and year', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    screen: ['Reports'],
  });
  await page.getByRole('radio', { name: 'Month' }).click();
  await waitForChart(page, '30 days');
  await captureScreen(page, 'month');

  await page.getByRole('radio', { name: 'Year' }).click();
  await waitForChart(page, '12 months');
  await captureScreen(page, 'year');
});

test('reports, custom dates', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    screen: ['Reports'],
  });
  await page.getByRole('radio', { name: 'Custom' }).click();
  await captureScreen(page, 'custom-dates');

  await page.getByRole('button', { name: 'From: ' }).click();
  await pickDateOrTime(page, '2027-03-17');
  await page.getByRole('button', { name: 'Apply' }).click();
  await waitForChart(page, '13 weeks');
  await captureScreen(page, 'custom');
});

test('reports, a loss with long names and large amounts', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const crew = await addMember(owner, { hourlyRateMinor: 2_485_501 });
  const location = await addLocation(owner);
  const work = {
    locationId: location.id,
    memberId: crew.memberId,
    minutes: 480,
  };
  await recordWork(owner, {
    ...work,
    minutes: 120,
    priceMinor: 12_000_000,
    startsAt: '2027-06-08T17:00',
  });
  await recordWork(owner, {
    ...work,
    clientName: 'The Worshipful Company of Spectacle Makers anniversary dinner',
    priceMinor: 2_500_000,
    startsAt: '2027-06-11T12:00',
  });
  const page = await openApp(owner, { screen: ['Reports'] });
  await waitForChart(page, '1 day with a loss');
  await captureScreen(page, 'loss', { height: 1000 });
});

test('reports, empty after the trial', async ({ openApp, server }) => {
  const owner = await createOrganization(server);
  await server.setClock(getTimeAfter(31 * 24 * 60));
  const page = await openApp(owner, { screen: ['Reports'] });
  await expect(page.getByText('Nothing to report')).toBeVisible();
  await captureScreen(page, 'empty-read-only');
});

test('reports, loading', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    heldPaths: ['/reports'],
    screen: ['Reports'],
  });
  await expect(page.getByRole('radio', { name: 'Week' })).toBeVisible();
  await captureScreen(page, 'loading');
});

test('reports, error', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    failingPaths: ['/reports'],
    screen: ['Reports'],
  });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'error');
});

test('reports, offline', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    screen: ['Reports'],
  });
  await waitForChart(page, '7 days');
  await setOffline(page);
  await expect(page.getByText('Last updated').last()).toBeVisible();
  await captureScreen(page, 'offline');
});
