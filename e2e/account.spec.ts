import {
  addMember,
  createOrganization,
  enterCode,
  expect,
  fillField,
  getVisibleText,
  pressButton,
  readDevice,
  restartApp,
  signIn,
  test,
} from './support';

test('a verified phone number signs in to the same account', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const page = await openApp(owner, { screen: ['Profile'] });

  await pressButton(page, 'Add e-mail or phone');
  await fillField(page, 'Phone number', '212 555 0172');
  await pressButton(page, 'Send code');
  await page.getByLabel('6-digit code').waitFor();
  await enterCode(page, await server.readLatestCode('+12125550172'));

  await expect(
    page.getByRole('button', { name: 'Remove +1 212 555 0172' }),
  ).toBeVisible();
  const phoneUser = await signIn(server, '+12125550172');
  expect(await phoneUser.api.get('/me')).toMatchObject({
    memberships: [{ memberId: owner.memberId }],
  });
});

test('an identifier of another account cannot be added', async ({
  openApp,
  server,
}) => {
  const otherUser = await signIn(server, '+12125550173');
  const page = await openApp(await createOrganization(server), {
    screen: ['Profile'],
  });

  await pressButton(page, 'Add e-mail or phone');
  await fillField(page, 'Phone number', otherUser.identifier);
  await pressButton(page, 'Send code');
  await page.getByLabel('6-digit code').waitFor();
  await enterCode(page, await server.readLatestCode(otherUser.identifier));

  await expect(page.getByRole('alert')).toHaveText(
    /Another account already uses/,
  );
});

test('removing one of two identifiers leaves the other unremovable', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const identifier = '+12125550174';
  await server.api.post('/auth/code', { body: { identifier } });
  await owner.api.post('/me/identifiers', {
    body: { code: await server.readLatestCode(identifier), identifier },
  });
  const page = await openApp(owner, { screen: ['Profile'] });

  await pressButton(page, `Remove ${owner.identifier}`);
  await pressButton(page, 'Remove');

  await expect(page.getByRole('button', { name: /^Remove/ })).toHaveCount(0);
  expect(await owner.api.get('/me')).toMatchObject({
    identifiers: [{ identifier }],
  });
});

test('a member changes their own name', async ({ openApp, server }) => {
  const crew = await addMember(await createOrganization(server));
  const page = await openApp(crew, { screen: ['Profile'] });

  await pressButton(page, 'Change name');
  await fillField(page, 'Your name', 'Casey Rivera');
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Casey Rivera')).toBeVisible();
});

test('turning notifications on stores the preference and registers for push', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  await owner.api.patch('/me', { body: { notificationsEnabled: false } });
  const page = await openApp(owner, { screen: ['Settings'] });

  await page.getByRole('switch', { name: 'Notifications' }).click();

  await expect
    .poll(() => readDevice(page))
    .toMatchObject({ registeredPushToken: 'fake-push-token' });
  expect(await owner.api.get('/me')).toMatchObject({
    notificationsEnabled: true,
  });
});

test('a phone registers for push at launch while notifications are on', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await createOrganization(server));

  await expect
    .poll(() => readDevice(page))
    .toMatchObject({ registeredPushToken: 'fake-push-token' });
});

test('the chosen theme survives a restart', async ({ openApp, server }) => {
  const crew = await addMember(await createOrganization(server));
  const page = await openApp(crew, { screen: ['Settings'] });
  await pressButton(page, /^Theme/);
  await page.getByRole('radio', { name: 'Light' }).click();

  await restartApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(20, 25, 56)',
  );
});

test('deleting an account signs out and keeps the payroll record', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const crew = await addMember(owner);
  const page = await openApp(crew, { screen: ['Profile'] });

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete permanently');

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect(
    await owner.api.get('/members/{id}', { path: { id: crew.memberId } }),
  ).toMatchObject({
    displayName: 'Casey Crew',
    email: null,
    hasAccount: false,
  });
});

test('the last owner cannot delete their account', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await createOrganization(server), {
    screen: ['DeleteAccount'],
  });

  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete permanently');

  await expect(page.getByRole('alert')).toHaveText(/only owner of Test Events/);
});
