import type { DevApi } from '../dev/DevApi';
import {
  addLocation,
  addMember,
  createOrganization,
  expect,
  pickDateOrTime,
  recordWork,
  test,
} from './support';

/** A $500 booking with $120 of labor on Friday, June 11, and a $50 one with as much labor on June 4. */
async function createHistory(server: DevApi) {
  const owner = await createOrganization(server);
  const crew = await addMember(owner);
  const location = await addLocation(owner, { name: 'Harbor Loft' });
  const work = {
    locationId: location.id,
    memberId: crew.memberId,
    minutes: 360,
  };
  await recordWork(owner, {
    ...work,
    priceMinor: 50_000,
    startsAt: '2027-06-11T17:00',
  });
  await recordWork(owner, {
    ...work,
    clientName: 'Bell gala',
    priceMinor: 5000,
    startsAt: '2027-06-04T17:00',
  });
  return owner;
}

test('acceptance check 9: the report of a day shows revenue minus labor', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await createHistory(server), {
    screen: ['Reports'],
  });

  await page.getByRole('radio', { name: 'Custom' }).click();
  for (const label of ['From', 'To']) {
    await page.getByRole('button', { name: `${label}: ` }).click();
    await pickDateOrTime(page, '2027-06-11');
  }
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(
    page.getByRole('button', { name: 'Choose dates: June 11' }),
  ).toBeVisible();
  await expect(page.getByLabel('Profit: $380', { exact: true })).toBeVisible();
  await expect(
    page.getByRole('button', {
      name: /Alvarez wedding.*\$500 − \$120 labor.*\$380/,
    }),
  ).toBeVisible();
});

test('the previous week shows its loss', async ({ openApp, server }) => {
  const page = await openApp(await createHistory(server), {
    screen: ['Reports'],
  });

  await page.getByRole('button', { name: 'Previous week' }).click();

  await expect(page.getByLabel('Profit: −$70')).toBeVisible();
  await expect(
    page.getByRole('slider', { name: '1 day with a loss' }),
  ).toBeVisible();
});

test('touching the chart shows the figures of that day', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await createHistory(server), {
    screen: ['Reports'],
  });

  await page.getByRole('slider').getByText('Fri').click();

  await expect(page.getByText('Fri, June 11')).toBeVisible();
  await expect(page.getByText('Profit $380')).toBeVisible();
});

test('profit by location sums the bookings of the month', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await createHistory(server), {
    screen: ['Reports'],
  });

  await page.getByRole('radio', { name: 'Month' }).click();
  await page.getByRole('button', { name: 'By location' }).click();

  await expect(page.getByText('Harbor Loft')).toBeVisible();
  await expect(page.getByText('$550 − $240 labor')).toBeVisible();
});
