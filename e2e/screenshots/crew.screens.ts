import {
  captureScreen,
  createOrganization,
  expect,
  fillField,
  getTimeAfter,
  getVisibleText,
  pressButton,
  setOffline,
  signInAs,
  test,
} from '../support';

test('crew list', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    screen: ['Crew'],
  });
  await expect(getVisibleText(page, 'Reliability').first()).toBeVisible();
  await captureScreen(page, 'list');
  await setOffline(page);
  await captureScreen(page, 'list-offline');
  await setOffline(page, false);
  await page.getByRole('searchbox').fill('zz');
  await expect(page.getByText('No one by that name')).toBeVisible();
  await captureScreen(page, 'list-empty');
});

test('crew list, loading', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    heldPaths: ['/members'],
    screen: ['Crew'],
  });
  await captureScreen(page, 'list-loading');
});

test('crew list, error', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    failingPaths: ['/members'],
    screen: ['Crew'],
  });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'list-error');
});

test('invite', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    screen: ['InviteMember'],
  });
  await fillField(page, 'Full name', 'Noor Haddad');
  await page.getByRole('radio', { name: 'Team lead' }).click();
  await captureScreen(page, 'invite');
  await pressButton(page, 'Send invite');
  await captureScreen(page, 'invite-invalid');
  await pressButton(page, /^Locations/);
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'lead-locations');
});

test('member detail', async ({ openApp, server }) => {
  const { memberId } = await signInAs(server, 'crew');
  const page = await openApp(await signInAs(server, 'owner'), {
    screen: ['MemberDetail', { memberId }],
  });
  await expect(page.getByRole('button', { name: 'Deactivate' })).toBeVisible();
  await captureScreen(page, 'member');
  await pressButton(page, 'Deactivate');
  await captureScreen(page, 'member-deactivate');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Hourly rate/);
  await page.getByRole('switch').click();
  await captureScreen(page, 'member-rate');
});

test('member detail, as a lead', async ({ openApp, server }) => {
  const { memberId } = await signInAs(server, 'crew');
  const page = await openApp(await signInAs(server, 'lead'), {
    screen: ['MemberDetail', { memberId }],
  });
  await expect(page.getByText('Hourly rate')).toBeVisible();
  await captureScreen(page, 'member-lead');
});

test('member detail, invited with a long name, after the trial', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const { id } = await owner.api.post('/members', {
    body: {
      displayName: 'Maximiliana Featherstonehaugh-Castellanos',
      hourlyRateMinor: 2250,
      identifier: 'maximiliana.featherstonehaugh.castellanos@example.test',
      role: 'lead',
    },
  });
  await server.setClock(getTimeAfter(31 * 24 * 60));
  const page = await openApp(owner, {
    screen: ['MemberDetail', { memberId: id }],
  });
  await expect(page.getByText('Waiting for them to accept')).toBeVisible();
  await captureScreen(page, 'member-invited-read-only', { height: 1000 });
});
