import {
  addMember,
  createOrganization,
  expect,
  pickDateOrTime,
  pressButton,
  setOffline,
  test,
} from './support';

const ALL_DAY = { endTime: '00:00', startTime: '00:00' };

test('a member sets two ranges, one overnight, and copies them to another day', async ({
  openApp,
  server,
}) => {
  const crew = await addMember(await createOrganization(server));
  const page = await openApp(crew, { screen: ['Availability'] });
  await expect(
    page.getByText('You won’t be suggested for shifts'),
  ).toBeVisible();

  await pressButton(page, 'Friday: Not available');
  await pressButton(page, /^Until/);
  await pickDateOrTime(page, '02:00');
  await pressButton(page, 'Add more hours');
  await page.getByRole('checkbox', { name: 'Copy to Saturday' }).click();
  await pressButton(page, 'Save');

  await expect(
    page.getByLabel('Saturday: 9 AM – 12 PM, 5 PM – 2 AM next day'),
  ).toBeVisible();
  const { rules } = await crew.api.get('/availability');
  expect(rules).toEqual(
    [5, 6].flatMap((weekday) => [
      { available: true, endTime: '12:00', startTime: '09:00', weekday },
      { available: true, endTime: '02:00', startTime: '17:00', weekday },
    ]),
  );
});

test('a member adds a range of days off', async ({ openApp, server }) => {
  const crew = await addMember(await createOrganization(server));
  const page = await openApp(crew, { screen: ['Availability'] });

  await pressButton(page, 'Add dates');
  await pressButton(page, /^First day/);
  await pickDateOrTime(page, '2027-08-02');
  await pressButton(page, /^Last day/);
  await pickDateOrTime(page, '2027-08-04');
  await pressButton(page, 'Save');

  await expect(page.getByText('Unavailable for 3 days')).toBeVisible();
  const { rules } = await crew.api.get('/availability');
  expect(rules).toEqual(
    ['2027-08-02', '2027-08-03', '2027-08-04'].map((date) => ({
      ...ALL_DAY,
      available: false,
      date,
    })),
  );
});

test('a member removes a day off', async ({ openApp, server }) => {
  const crew = await addMember(await createOrganization(server));
  await crew.api.put('/availability', {
    body: { rules: [{ ...ALL_DAY, available: false, date: '2027-07-10' }] },
  });
  const page = await openApp(crew, { screen: ['Availability'] });

  await pressButton(page, /Saturday, July 10/);
  await pressButton(page, 'Remove these dates');
  await pressButton(page, 'Remove');

  await expect(page.getByText('No days off planned')).toBeVisible();
});

test('a failed save keeps the edited day', async ({ openApp, server }) => {
  const page = await openApp(await createOrganization(server), {
    screen: ['Availability'],
  });
  await pressButton(page, 'Monday: Not available');
  await page.getByRole('radio', { name: 'All day' }).click();
  await setOffline(page);

  await pressButton(page, 'Save');

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'You’re offline',
  );
  await expect(page.getByRole('radio', { name: 'All day' })).toBeChecked();
});

test('an owner fills in a member’s availability', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const crew = await addMember(owner);
  const page = await openApp(owner, {
    screen: ['MemberAvailability', { memberId: crew.memberId }],
  });

  await pressButton(page, 'Saturday: Not available');
  await page.getByRole('radio', { name: 'All day' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByLabel('Saturday: All day')).toBeVisible();
  expect(await crew.api.get('/availability')).toEqual({
    rules: [{ ...ALL_DAY, available: true, weekday: 6 }],
  });
});

test('a lead reads a member’s availability and cannot edit it', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const crew = await addMember(owner);
  const lead = await addMember(owner, {
    displayName: 'Lee Lead',
    role: 'lead',
  });
  await crew.api.put('/availability', {
    body: { rules: [{ ...ALL_DAY, available: true, weekday: 6 }] },
  });

  const page = await openApp(lead, {
    screen: ['MemberAvailability', { memberId: crew.memberId }],
  });

  await expect(page.getByLabel('Saturday: All day')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Saturday: |Add dates/ }),
  ).toHaveCount(0);
});
