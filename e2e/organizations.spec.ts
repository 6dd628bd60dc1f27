import {
  addLocation,
  addMember,
  createOrganization,
  expect,
  fillField,
  getTimeAfter,
  getVisibleText,
  openScreen,
  pressButton,
  signIn,
  test,
} from './support';

const MINUTES_PER_DAY = 24 * 60;

test('an invite on Home joins a second organization, and Settings switches back', async ({
  openApp,
  server,
}) => {
  const crew = await addMember(
    await createOrganization(server, { name: 'Lumen Booths' }),
  );
  const otherOwner = await createOrganization(server, { name: 'Copper Bar' });
  await otherOwner.api.post('/members', {
    body: {
      displayName: 'Casey Crew',
      hourlyRateMinor: 2500,
      identifier: crew.identifier,
      role: 'lead',
    },
  });
  const page = await openApp(crew);

  await pressButton(page, 'Accept invite from Copper Bar');
  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, /^Settings/);
  await pressButton(page, /^Copper Bar Team lead/);
  await page.getByRole('radio', { name: /Lumen Booths/ }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await expect(
    page.getByRole('button', { name: /^Lumen Booths Crew/ }),
  ).toBeVisible();
});

test('a second organization starts without the first one’s data', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  await addMember(owner);
  const page = await openApp(owner, { screen: ['Crew'] });
  await expect(page.getByText('Casey Crew')).toBeVisible();

  await openScreen(page, 'Settings');
  await pressButton(page, /Switch organization/);
  await pressButton(page, 'Create an organization');
  await fillField(page, 'Business name', 'Copper Bar');
  await pressButton(page, 'Start free trial');
  await expect(
    page.getByRole('heading', { exact: true, name: 'Locations' }),
  ).toBeVisible();
  await openScreen(page, 'Crew');

  await expect(getVisibleText(page, 'Olivia Owner')).toBeVisible();
  await expect(page.getByText('Casey Crew')).toHaveCount(0);
});

test('the picked time zone and currency are stored', async ({
  openApp,
  server,
}) => {
  const user = await signIn(server);
  const page = await openApp(user);
  await fillField(page, 'Business name', 'Sakura Sound');
  await fillField(page, 'Your name', 'Olivia Owner');

  await pressButton(page, 'Time zone: New York');
  await page.getByRole('searchbox').fill('tokyo');
  await page.getByRole('radio', { name: /^Tokyo/ }).click();
  await pressButton(page, /^Currency/);
  await page.getByRole('searchbox').fill('jpy');
  await page.getByRole('radio', { name: /JPY/ }).click();
  await pressButton(page, 'Start free trial');

  await expect
    .poll(() => user.api.get('/me'))
    .toMatchObject({
      memberships: [{ currency: 'JPY', timezone: 'Asia/Tokyo' }],
    });
});

test('the setup checklist counts a step when Home is shown again', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const page = await openApp(owner);
  await expect(page.getByText('0 of 3 done')).toBeVisible();

  await pressButton(page, /^Add a location/);
  await addLocation(owner);
  await pressButton(page, 'Back');

  await expect(page.getByText('1 of 3 done')).toBeVisible();
});

test('an owner changes the name and the setup time', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const page = await openApp(owner, { screen: ['OrganizationSettings'] });

  await fillField(page, 'Business name', 'Lumen Booths');
  await pressButton(page, 'Increase Setup');
  await pressButton(page, 'Increase Setup');
  await pressButton(page, 'Save changes');

  await expect(page.getByText('Organization saved')).toBeVisible();
  expect(await owner.api.get('/organization')).toMatchObject({
    name: 'Lumen Booths',
    setupMinutes: 30,
    teardownMinutes: 0,
  });
});

test('deleting the only organization leads to onboarding', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await createOrganization(server), {
    screen: ['OrganizationSettings'],
  });

  await pressButton(page, 'Delete organization');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await pressButton(page, 'Delete permanently');

  await expect(
    page.getByRole('heading', { name: 'Create your organization' }),
  ).toBeVisible();
});

test('organization settings are read-only after the trial', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  await server.setClock(getTimeAfter(31 * MINUTES_PER_DAY));

  const page = await openApp(owner, { screen: ['OrganizationSettings'] });

  await expect(getVisibleText(page, 'Your trial has ended')).toBeVisible();
  await expect(
    page.getByRole('textbox', { name: 'Business name' }),
  ).not.toBeEditable();
  await expect(page.getByRole('button', { name: 'Save changes' })).toHaveCount(
    0,
  );
});
