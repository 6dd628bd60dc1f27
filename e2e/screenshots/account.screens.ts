import {
  addLocation,
  addMember,
  captureScreen,
  createEmailAddress,
  createOrganization,
  enterCode,
  expect,
  fillField,
  getTimeAfter,
  openScreen,
  pressButton,
  requestCodeByEmail,
  setOffline,
  signIn,
  signInAs,
  test,
} from '../support';

const MINUTES_PER_DAY = 24 * 60;
const LONG_BUSINESS_NAME =
  'The Greater Hudson Valley Photo Booth and Mobile Bar Company';
const LONG_NAME = 'Maximiliana Featherstonehaugh-Castellanos';

test('sign-in', async ({ openApp }) => {
  const page = await openApp();
  await captureScreen(page, 'sign-in');
  await page.getByRole('radio', { name: 'Phone' }).click();
  await fillField(page, 'Phone number', '555');
  await pressButton(page, 'Send code');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-invalid');
});

test('code entry', async ({ openApp, server }) => {
  const page = await openApp();
  const code = await requestCodeByEmail(page, server, 'noor@example.test');
  await enterCode(page, '482');
  await captureScreen(page, 'code');
  await enterCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'code-wrong');
});

test('create organization', async ({ openApp, server }) => {
  const page = await openApp(await signIn(server));
  await fillField(page, 'Business name', 'Lumen Booths');
  await captureScreen(page, 'create-organization');
  await pressButton(page, /^Time zone/);
  await captureScreen(page, 'time-zone-picker');
  await pressButton(page, 'Close');
  await pressButton(page, /^Joining a crew/);
  await captureScreen(page, 'accept-invite-empty');
});

test('create organization, loading', async ({ openApp, server }) => {
  const page = await openApp(await signIn(server), {
    heldPaths: ['/timezones'],
  });
  await captureScreen(page, 'create-organization-loading');
});

test('accept invite', async ({ openApp, server }) => {
  const owner = await createOrganization(server, { name: 'Lumen Booths' });
  const identifier = createEmailAddress();
  await owner.api.post('/members', {
    body: {
      displayName: 'Ines Roy',
      hourlyRateMinor: 2200,
      identifier,
      role: 'crew',
    },
  });
  const page = await openApp(await signIn(server, identifier));
  await captureScreen(page, 'accept-invite');
});

test('setup checklist', async ({ openApp, server }) => {
  const owner = await createOrganization(server);
  await addLocation(owner);
  const page = await openApp(owner);
  await expect(page.getByText('1 of 3 done')).toBeVisible();
  await captureScreen(page, 'setup-checklist');
});

test('owner settings', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    screen: ['More'],
  });
  await captureScreen(page, 'more');
  await openScreen(page, 'Settings');
  await captureScreen(page, 'settings-owner', { height: 960 });
  await openScreen(page, 'OrganizationSettings');
  await expect(page.getByRole('button', { name: /^Time zone/ })).toBeEnabled();
  await captureScreen(page, 'organization-settings');
  await pressButton(page, 'Delete organization');
  await captureScreen(page, 'delete-organization');
});

test('crew settings', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'crew'), {
    screen: ['Settings'],
  });
  await captureScreen(page, 'settings-crew');
  await setOffline(page);
  await pressButton(page, /^Theme/);
  await captureScreen(page, 'theme-picker-offline');
});

test('profile', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'crew'), {
    screen: ['Profile'],
  });
  await captureScreen(page, 'profile');
  await pressButton(page, 'Add e-mail or phone');
  await captureScreen(page, 'add-identifier');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'delete-account');
});

test('long names and two organizations', async ({ openApp, server }) => {
  const owner = await createOrganization(server, {
    displayName: LONG_NAME,
    name: LONG_BUSINESS_NAME,
  });
  await addMember(await createOrganization(server, { name: 'Copper Bar' }), {
    identifier: owner.identifier,
  });
  const page = await openApp(owner, { screen: ['Settings'] });
  await captureScreen(page, 'settings-long-names');
  await pressButton(page, /Switch organization/);
  await captureScreen(page, 'switch-organization');
});

test('trial, last week', async ({ openApp, server }) => {
  const owner = await createOrganization(server);
  await server.setClock(getTimeAfter(27 * MINUTES_PER_DAY));
  const page = await openApp(owner, { screen: ['More'] });
  await expect(page.getByRole('status')).toContainText(
    'Your trial ends in 3 days',
  );
  await captureScreen(page, 'trial-last-week');
});

test('trial, ended', async ({ openApp, server }) => {
  const owner = await createOrganization(server);
  await server.setClock(getTimeAfter(31 * MINUTES_PER_DAY));
  const page = await openApp(owner, { screen: ['Settings'] });
  await captureScreen(page, 'trial-ended');
  await pressButton(page, 'How to upgrade');
  await captureScreen(page, 'upgrade');
});
