import type { DevApi } from '../../dev/DevApi';
import {
  addMember,
  captureScreen,
  createOrganization,
  expect,
  getTimeAfter,
  pressButton,
  setOffline,
  test,
} from '../support';

const ALL_DAY = { endTime: '00:00', startTime: '00:00' };
const LONG_NAME = 'Maximiliana Featherstonehaugh-Oyelaran';

const RULES = [
  { available: true, endTime: '23:00', startTime: '17:00', weekday: 2 },
  { available: true, endTime: '12:00', startTime: '09:00', weekday: 4 },
  { available: true, endTime: '23:00', startTime: '17:00', weekday: 4 },
  { available: true, endTime: '02:00', startTime: '16:00', weekday: 5 },
  { ...ALL_DAY, available: true, weekday: 6 },
  { available: true, endTime: '01:30', startTime: '10:00', weekday: 7 },
  ...['07-10', '08-02', '08-03', '08-04', '08-05'].map((day) => ({
    ...ALL_DAY,
    available: false,
    date: `2027-${day}`,
  })),
];

async function createAvailableMember(server: DevApi) {
  const owner = await createOrganization(server);
  const crew = await addMember(owner, { displayName: LONG_NAME });
  await crew.api.put('/availability', { body: { rules: RULES } });
  return { crew, owner };
}

test('availability, with its sheets', async ({ openApp, server }) => {
  const { crew } = await createAvailableMember(server);
  const page = await openApp(crew, { screen: ['Availability'] });
  await expect(page.getByText('Unavailable for 4 days')).toBeVisible();
  await captureScreen(page, 'week');

  await pressButton(page, /August 2/);
  await captureScreen(page, 'days-off');
  await pressButton(page, 'Close');

  await pressButton(page, /^Thursday/);
  await page.getByRole('checkbox', { name: 'Copy to Wednesday' }).click();
  await captureScreen(page, 'day-hours');
  await page.getByRole('radio', { name: 'All day' }).click();
  await setOffline(page);
  await pressButton(page, 'Save');
  await captureScreen(page, 'day-save-failed');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'offline');
});

test('availability, empty', async ({ openApp, server }) => {
  const page = await openApp(
    await addMember(await createOrganization(server)),
    { screen: ['Availability'] },
  );
  await expect(page.getByText('No hours set yet')).toBeVisible();
  await captureScreen(page, 'empty');
});

test('availability, loading and error', async ({ openApp, server }) => {
  const { crew } = await createAvailableMember(server);
  await captureScreen(
    await openApp(crew, {
      heldPaths: ['/availability'],
      screen: ['Availability'],
    }),
    'loading',
  );

  const page = await openApp(crew, {
    failingPaths: ['/availability'],
    screen: ['Availability'],
  });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'error');
});

test('member availability, for a lead', async ({ openApp, server }) => {
  const { crew, owner } = await createAvailableMember(server);
  const page = await openApp(await addMember(owner, { role: 'lead' }), {
    screen: ['MemberAvailability', { memberId: crew.memberId }],
  });
  await expect(page.getByText('Unavailable for 4 days')).toBeVisible();
  await captureScreen(page, 'member-for-lead');
});

test('member availability, empty after the trial', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const { memberId } = await addMember(owner);
  await server.setClock(getTimeAfter(31 * 24 * 60));
  const page = await openApp(owner, {
    screen: ['MemberAvailability', { memberId }],
  });
  await expect(page.getByText('Casey won’t be suggested')).toBeVisible();
  await captureScreen(page, 'member-read-only');
});
