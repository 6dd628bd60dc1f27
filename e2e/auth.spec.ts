import {
  addMember,
  createEmailAddress,
  createOrganization,
  enterCode,
  expect,
  fillField,
  getTimeAfter,
  getVisibleText,
  pressButton,
  readDevice,
  requestCodeByEmail,
  restartApp,
  setOffline,
  signInByEmail,
  test,
} from './support';

test('acceptance check 1: signing up creates an organization with 30 trial days', async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  await signInByEmail(page, server, createEmailAddress());
  await fillField(page, 'Business name', 'Lumen Booths');
  await fillField(page, 'Your name', 'Olivia Owner');
  await pressButton(page, 'Start free trial');

  await expect(
    page.getByRole('heading', { exact: true, name: 'Locations' }),
  ).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, /^Settings/);

  await expect(
    page.getByRole('button', { name: /^Lumen Booths Owner/ }),
  ).toBeVisible();
  await expect(page.getByText('30 trial days left')).toBeVisible();
});

test('acceptance check 11: sign-out succeeds with notifications denied', async ({
  openApp,
  server,
}) => {
  const crew = await addMember(await createOrganization(server));
  const page = await openApp(crew, {
    device: { notificationsDenied: true },
    screen: ['Settings'],
  });

  await pressButton(page, 'Sign out');

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(
    page.getByRole('alert').or(page.getByRole('status')),
  ).toHaveCount(0);
  await expect
    .poll(() => crew.api.get('/me').catch((error: unknown) => error))
    .toMatchObject({ code: 'unauthenticated' });
});

test('an offline sign-out survives a restart', async ({ openApp, server }) => {
  const page = await openApp(await createOrganization(server), {
    screen: ['Settings'],
  });
  await setOffline(page);

  await pressButton(page, 'Sign out');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await restartApp(page);

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('an existing member signs in to Home with a differently cased address', async ({
  openApp,
  server,
}) => {
  const crew = await addMember(await createOrganization(server));
  const page = await openApp();

  await signInByEmail(page, server, crew.identifier.toUpperCase());

  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('a national phone number is sent as E.164', async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  await page.getByRole('radio', { name: 'Phone' }).click();
  await fillField(page, 'Phone number', '(212) 555-0171');
  await pressButton(page, 'Send code');
  await expect(
    page.getByText('We sent 6 digits to +1 212 555 0171'),
  ).toBeVisible();

  await enterCode(page, await server.readLatestCode('+12125550171'));

  await expect(
    page.getByRole('heading', { name: 'Create your organization' }),
  ).toBeVisible();
});

test('an invalid address is refused before a code is requested', async ({
  openApp,
}) => {
  const page = await openApp();

  await fillField(page, 'E-mail address', 'mia@example');
  await pressButton(page, 'Send code');

  await expect(page.getByRole('alert')).toHaveText(/^Enter an e-mail address/);
  expect(await readDevice(page)).toMatchObject({ codeRecipient: '' });
});

test('a wrong code is refused, and the right one still signs in', async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  const code = await requestCodeByEmail(page, server, createEmailAddress());

  await enterCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText(/wrong or has expired/);
  await enterCode(page, code);

  await expect(
    page.getByRole('heading', { name: 'Create your organization' }),
  ).toBeVisible();
});

test('a code is refused after 10 minutes', async ({ openApp, server }) => {
  const page = await openApp();
  const code = await requestCodeByEmail(page, server, createEmailAddress());
  await server.setClock(getTimeAfter(11));

  await enterCode(page, code);

  await expect(page.getByRole('alert')).toHaveText(/wrong or has expired/);
});

test('a code entered offline is kept for a retry', async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  const code = await requestCodeByEmail(page, server, createEmailAddress());
  await setOffline(page);
  await enterCode(page, code);
  await expect(getVisibleText(page, 'You’re offline')).toBeVisible();

  await setOffline(page, false);
  await pressButton(page, 'Continue');

  await expect(
    page.getByRole('heading', { name: 'Create your organization' }),
  ).toBeVisible();
});
