import {
  addLocation,
  addMember,
  createEmailAddress,
  createOrganization,
  createStaffedBooking,
  expect,
  fillField,
  getTimeAfter,
  getVisibleText,
  pickDateOrTime,
  pressButton,
  signIn,
  signInByEmail,
  test,
  VENUE,
  type Member,
} from './support';

function readMember(owner: Member, id: string) {
  return owner.api.get('/members/{id}', { path: { id } });
}

function inviteMember(owner: Member, identifier: string) {
  return owner.api.post('/members', {
    body: {
      displayName: 'Ines Roy',
      hourlyRateMinor: 2000,
      identifier,
      role: 'crew',
    },
  });
}

test('an invited person gets a message, signs in and accepts', async ({
  openApp,
  server,
}) => {
  const email = createEmailAddress();
  const ownerPage = await openApp(await createOrganization(server), {
    screen: ['Crew'],
  });
  await pressButton(ownerPage, 'Invite someone');
  await fillField(ownerPage, 'Full name', 'Ines Roy');
  await fillField(ownerPage, 'E-mail address', email);
  await fillField(ownerPage, 'Hourly rate', '22.50');
  await pressButton(ownerPage, 'Send invite');
  await expect(
    ownerPage.getByRole('button', { name: 'Ines Roy Crew · $22.50/h Invited' }),
  ).toBeVisible();
  await server.runJobs();
  await expect
    .poll(() => server.readMessages(email))
    .toEqual([expect.stringContaining('Test Events invited you')]);

  const crewPage = await openApp();
  await signInByEmail(crewPage, server, email);
  await pressButton(crewPage, 'Accept invite from Test Events');

  await expect(crewPage.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('inviting an existing member is refused and keeps the input', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const page = await openApp(owner, { screen: ['InviteMember'] });

  await fillField(page, 'Full name', 'Ines Roy');
  await fillField(page, 'E-mail address', owner.identifier);
  await fillField(page, 'Hourly rate', '20');
  await pressButton(page, 'Send invite');

  await expect(page.getByRole('alert')).toHaveText(/already on the team/);
  await expect(page.getByLabel('Full name')).toHaveValue('Ines Roy');
});

test('leaving the invite form with input asks first', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await createOrganization(server), {
    screen: ['InviteMember'],
  });
  await fillField(page, 'Full name', 'Ines Roy');

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await expect(page.getByLabel('Full name')).toHaveValue('Ines Roy');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await expect(page.getByLabel('Full name')).toHaveCount(0);
});

test('resending an invite sends a second message', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const email = createEmailAddress();
  const { id } = await inviteMember(owner, email);
  const page = await openApp(owner, {
    screen: ['MemberDetail', { memberId: id }],
  });

  await pressButton(page, 'Resend invite');
  await expect(page.getByText('Invite sent again')).toBeVisible();
  await server.runJobs();

  await expect.poll(() => server.readMessages(email)).toHaveLength(2);
});

test('a revoked invite is no longer offered', async ({ openApp, server }) => {
  const owner = await createOrganization(server);
  const invitee = await signIn(server);
  const { id } = await inviteMember(owner, invitee.identifier);
  const page = await openApp(owner, {
    screen: ['MemberDetail', { memberId: id }],
  });

  await pressButton(page, 'Revoke invite');
  await pressButton(page, 'Revoke invite');

  await expect(page.getByText('Invite revoked')).toBeVisible();
  expect(await invitee.api.get('/me')).toMatchObject({ invites: [] });
});

test('an owner makes a member the lead of one location', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const { memberId } = await addMember(owner);
  const location = await addLocation(owner, { name: 'Harbor Loft' });
  await addLocation(owner, { name: 'Elm Garden' });
  const page = await openApp(owner, { screen: ['MemberDetail', { memberId }] });

  await pressButton(page, /^Role/);
  await page.getByRole('radio', { name: 'Team lead' }).click();
  await pressButton(page, 'Locations: All locations');
  await page.getByRole('switch', { name: 'All locations' }).click();
  await page.getByRole('checkbox', { name: /Harbor Loft/ }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await expect(page.getByText('Team lead · 1 location')).toBeVisible();
  expect(await readMember(owner, memberId)).toMatchObject({
    locationIds: [location.id],
    role: 'lead',
  });
});

test('a backdated rate reprices an earlier entry', async ({
  openApp,
  server,
}) => {
  const { crew, owner, shift } = await createStaffedBooking(server);
  const request = { body: { ...VENUE, accuracy: 10 }, path: { id: shift.id } };
  await crew.api.post('/shifts/{id}/check-in', request);
  await server.setClock(getTimeAfter(240));
  await crew.api.post('/shifts/{id}/check-out', request);
  await server.setClock(getTimeAfter(2 * 24 * 60));
  const page = await openApp(owner, {
    screen: ['MemberDetail', { memberId: crew.memberId }],
  });

  await pressButton(page, /^Hourly rate/);
  await fillField(page, 'Hourly rate', '25');
  await page.getByRole('switch', { name: 'Backdate this rate' }).click();
  await pressButton(page, /^Starting on/);
  await pickDateOrTime(page, '2027-06-12');
  await pressButton(page, 'Save');

  await expect(page.getByText('$25/h')).toBeVisible();
  expect(
    await owner.api.get('/reports', {
      query: { from: '2027-06-12', to: '2027-06-12' },
    }),
  ).toMatchObject({ laborMinor: 10_000 });
});

test('an owner edits the payroll name', async ({ openApp, server }) => {
  const owner = await createOrganization(server);
  const { memberId } = await addMember(owner);
  const page = await openApp(owner, { screen: ['MemberDetail', { memberId }] });

  await pressButton(page, /^Name/);
  await fillField(page, 'First name for payroll', 'Cassandra');
  await pressButton(page, 'Save');

  await expect(page.getByText('On payroll as Cassandra Crew')).toBeVisible();
});

test('a deactivated member moves to the other filter and can be reactivated', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const { memberId } = await addMember(owner);
  const page = await openApp(owner, { screen: ['Crew'] });

  await pressButton(page, /^Casey Crew/);
  await pressButton(page, 'Deactivate');
  await pressButton(page, 'Deactivate');
  await expect(page.getByRole('button', { name: 'Reactivate' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Casey Crew/ })).toHaveCount(
    0,
  );
  await page.getByRole('radio', { name: 'Deactivated' }).click();
  await pressButton(page, /^Casey Crew/);
  await pressButton(page, 'Reactivate');
  await pressButton(page, 'Reactivate');

  await expect
    .poll(() => readMember(owner, memberId))
    .toMatchObject({ active: true });
});

test('the last owner cannot be demoted', async ({ openApp, server }) => {
  const owner = await createOrganization(server);
  const page = await openApp(owner, {
    screen: ['MemberDetail', { memberId: owner.memberId }],
  });

  await pressButton(page, /^Role/);
  await page.getByRole('radio', { name: 'Crew' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText(/needs an owner/);
});

test('a lead reads a member without editing controls', async ({
  openApp,
  server,
}) => {
  const { owner } = await createStaffedBooking(server);
  const lead = await addMember(owner, {
    displayName: 'Lee Lead',
    role: 'lead',
  });
  const page = await openApp(lead, { screen: ['Crew'] });

  await pressButton(page, /^Casey Crew/);

  await expect(getVisibleText(page, /^\$20\/h$/)).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^(Role|Hourly rate|Deactivate)/ }),
  ).toHaveCount(0);
});

test('search narrows the list by name', async ({ openApp, server }) => {
  const owner = await createOrganization(server);
  await addMember(owner);
  const page = await openApp(owner, { screen: ['Crew'] });
  await expect(getVisibleText(page, 'Olivia Owner')).toBeVisible();

  await page.getByRole('searchbox').fill('case');

  await expect(getVisibleText(page, 'Olivia Owner')).toHaveCount(0);
  await expect(getVisibleText(page, 'Casey Crew')).toBeVisible();
});
