import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { Schema } from '@/data';

import { buildMe, buildMembership } from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import { buildErrorResponse, createStubApi } from '../../test/stubApi';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

async function renderAsUser(me: Schema<'Me'>) {
  const stub = createStubApi({ 'GET /me': { data: me } });
  const app = await renderApp({ adapter: stub.adapter });

  /** Reconnecting refetches `me`. */
  function changeMeResponse(response: (typeof stub.routes)[string]) {
    stub.routes['GET /me'] = response;
    act(() => app.device.update({ isOnline: false }));
    act(() => app.device.update({ isOnline: true }));
  }

  const getRouteName = () => app.navigationRef.getCurrentRoute()?.name;
  return { ...app, ...stub, changeMeResponse, getRouteName };
}

function buildMeWithRole(role: Schema<'Role'>) {
  return buildMe({ memberships: [buildMembership({ role })] });
}

test('a user without a token starts at SignIn', async () => {
  const { navigationRef } = await renderApp({
    adapter: createStubApi({}).adapter,
    token: null,
  });

  expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
});

test('a user without a membership starts at CreateOrganization', async () => {
  const { getRouteName } = await renderAsUser(buildMe({ memberships: [] }));

  await waitFor(() => expect(getRouteName()).toBe('CreateOrganization'));
});

test.each([
  ['crew', ['Home', 'Availability', 'Hours', 'Settings']],
  ['lead', ['Home', 'Board', 'Bookings', 'Timesheets', 'More']],
  ['owner', ['Home', 'Board', 'Bookings', 'Timesheets', 'More']],
] as const)('role %s has the tabs %j', async (role, expectedTabs) => {
  const { navigationRef } = await renderAsUser(buildMeWithRole(role));

  await waitFor(() =>
    expect(navigationRef.getRootState()?.routes[0]?.state?.routeNames).toEqual(
      expectedTabs,
    ),
  );
});

test('pressing a tab selects it', async () => {
  await renderAsUser(buildMeWithRole('crew'));

  fireEvent.press(screen.getByRole(TAB_ROLE, { name: 'Settings' }));

  expect(
    await screen.findByRole(TAB_ROLE, { name: 'Settings', selected: true }),
  ).toBeOnTheScreen();
});

test('a demotion closes the open stack screen', async () => {
  const { changeMeResponse, getRouteName, navigationRef } = await renderAsUser(
    buildMeWithRole('owner'),
  );
  act(() => navigationRef.navigate('OrganizationSettings'));

  changeMeResponse({ data: buildMeWithRole('crew') });

  await waitFor(() => expect(getRouteName()).not.toBe('OrganizationSettings'));
  expect(screen.getByRole(TAB_ROLE, { name: 'Settings' })).toBeOnTheScreen();
});

test('a deactivation selects the user’s other organization', async () => {
  const { changeMeResponse, requests } = await renderAsUser(buildMe());

  changeMeResponse({
    data: buildMe({
      memberships: [buildMembership({ organizationId: 'organization-2' })],
    }),
  });

  await waitFor(() =>
    expect(requests.at(-1)?.config.headers['X-Organization-Id']).toBe(
      'organization-2',
    ),
  );
});

test('a revoked session returns to SignIn', async () => {
  const { changeMeResponse, getRouteName } = await renderAsUser(buildMe());

  changeMeResponse(buildErrorResponse(401, 'unauthenticated'));

  await waitFor(() => expect(getRouteName()).toBe('SignIn'));
});
