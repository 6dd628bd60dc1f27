import { onlineManager } from '@tanstack/react-query';

import { api } from '@/data';
import { getClockOffsetMs, setClockOffsetMs } from '@/data/serverClock';

import { createAppStore } from '.';
import type { DeviceState } from '../../dev/fakes/FakeDevice';
import { buildErrorResponse, createStubApi } from '../../test/stubApi';
import { createTestServices } from '../../test/testServices';
import { saveStateOnChange } from './savedState';
import { selectOrganization } from './session';
import {
  registerPush,
  renewTokenIfDue,
  restoreSession,
  signIn,
  signOut,
} from './sessionThunks';

const DAY_MS = 24 * 60 * 60 * 1000;

async function createSignedInApp(deviceState: Partial<DeviceState> = {}) {
  const { device, services } = createTestServices(deviceState);
  const { adapter, requests, routes } = createStubApi({
    'POST /auth/renew': { data: { token: 'renewed-token' } },
    'POST /auth/sign-out': { status: 204 },
    'POST /me/devices': { status: 204 },
    'POST /me/devices/unregister': { status: 204 },
  });
  const createStore = () =>
    createAppStore(services, { adapter, baseUrl: 'https://api.crewpin.test' });
  const store = createStore();
  const stopSaving = saveStateOnChange(store, services.storage);
  await store.dispatch(signIn('first-token'));

  async function restartApp() {
    stopSaving();
    setClockOffsetMs(0);
    const restartedStore = createStore();
    await restartedStore.dispatch(restoreSession());
    return restartedStore.getState();
  }

  return { device, requests, restartApp, routes, services, store };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  onlineManager.setOnline(true);
  setClockOffsetMs(0);
});

describe('a restart', () => {
  test('keeps the session and the selected organization', async () => {
    const { restartApp, store } = await createSignedInApp();
    store.dispatch(
      selectOrganization({ isNew: true, organizationId: 'organization-2' }),
    );

    const { session } = await restartApp();

    expect(session).toMatchObject({
      isNewOrganization: false,
      organizationId: 'organization-2',
      status: 'signedIn',
    });
  });

  test('keeps the clock offset', async () => {
    const { restartApp } = await createSignedInApp();
    setClockOffsetMs(DAY_MS);

    await restartApp();

    expect(getClockOffsetMs()).toBe(DAY_MS);
  });

  test('without a token clears the caches of the last session', async () => {
    const { restartApp, services } = await createSignedInApp();
    await services.storage.setItem('query-cache:any', '{}');
    await services.tokenStorage.clearToken();

    await restartApp();

    expect(await services.storage.getItem('query-cache:any')).toBeNull();
  });

  test('stays signed out when the keychain failed to delete the token', async () => {
    const { restartApp, services, store } = await createSignedInApp();
    jest
      .spyOn(services.tokenStorage, 'clearToken')
      .mockRejectedValue(new Error('keychain locked'));
    await store.dispatch(signOut());

    const { session } = await restartApp();

    expect(session.status).toBe('signedOut');
  });
});

test('the saved state does not contain the token', async () => {
  const { services } = await createSignedInApp();

  const savedState = await services.storage.getItem('app-state');

  expect(savedState).toContain('signedIn');
  expect(savedState).not.toContain('first-token');
});

describe('sign-out', () => {
  test('clears the token, the caches and exported files while offline', async () => {
    const { device, services, store } = await createSignedInApp();
    await services.storage.setItem('query-cache:any', '{}');
    await services.fileSharing.shareFile({
      content: 'a,b',
      mimeType: 'text/csv',
      name: 'hours.csv',
    });
    onlineManager.setOnline(false);

    await store.dispatch(signOut());

    expect(store.getState().session.status).toBe('signedOut');
    expect(await services.storage.getAllKeys()).toEqual(['app-state']);
    expect(device.state.sharedFiles).toEqual([]);
  });

  test('unregisters the device token, then revokes the session', async () => {
    const { requests, store } = await createSignedInApp();
    await store.dispatch(registerPush());

    await store.dispatch(signOut());
    await jest.runAllTimersAsync();

    expect(
      requests
        .slice(1)
        .map(({ config, route }) => [route, config.headers.Authorization]),
    ).toEqual([
      ['POST /me/devices/unregister', 'Bearer first-token'],
      ['POST /auth/sign-out', 'Bearer first-token'],
    ]);
  });

  test('skips the unregister route when notifications are denied', async () => {
    const { requests, store } = await createSignedInApp({
      notificationsDenied: true,
    });
    await store.dispatch(registerPush());

    await store.dispatch(signOut());
    await jest.runAllTimersAsync();

    expect(requests.map(({ route }) => route)).toEqual(['POST /auth/sign-out']);
  });

  test('follows a 401 response', async () => {
    const { routes, services, store } = await createSignedInApp();
    routes['GET /me'] = buildErrorResponse(401, 'unauthenticated');

    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

    expect(store.getState().session.status).toBe('signedOut');
    expect(await services.tokenStorage.readToken()).toBeNull();
  });
});

describe('token renewal', () => {
  test.each([
    [DAY_MS - 1, 'first-token'],
    [DAY_MS, 'renewed-token'],
  ])(
    'after %i ms leaves %s in the keychain',
    async (elapsedMs, expectedToken) => {
      const { services, store } = await createSignedInApp();
      jest.advanceTimersByTime(elapsedMs);

      await store.dispatch(renewTokenIfDue());

      expect(await services.tokenStorage.readToken()).toBe(expectedToken);
    },
  );

  test('does not store a token that arrives after sign-out', async () => {
    const { services, store } = await createSignedInApp();
    jest.advanceTimersByTime(DAY_MS);

    await Promise.all([
      store.dispatch(renewTokenIfDue()),
      store.dispatch(signOut()),
    ]);

    expect(await services.tokenStorage.readToken()).toBeNull();
  });
});
