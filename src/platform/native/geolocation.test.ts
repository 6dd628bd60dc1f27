import type { GeolocationError } from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';

import { setClockOffsetMs } from '@/data/serverClock';

import {
  createPermissionsLibrary,
  type PermissionState,
} from '../../../test/permissionsLibrary';
import {
  createGeolocationService,
  POSITION_TIMEOUT_MS,
  REFINEMENT_TIMEOUT_MS,
  type Fix,
  type GeolocationLibrary,
} from './geolocation';

const HOUR_MS = 3_600_000;
const WATCH_ID = 1000;

function createService(permissionState: PermissionState = {}) {
  const library = {
    clearWatch: jest.fn(),
    setRNConfiguration: jest.fn(),
    watchPosition: jest.fn(
      (..._arguments: Parameters<GeolocationLibrary['watchPosition']>) =>
        WATCH_ID,
    ),
  };
  const permissions = createPermissionsLibrary(permissionState);
  return {
    library,
    permissions,
    service: createGeolocationService(library, permissions),
  };
}

async function startReading() {
  const { library, service } = createService();
  const result = service.readPosition();
  await jest.advanceTimersByTimeAsync(0);
  const [onFix, onError] = library.watchPosition.mock.lastCall ?? [];

  function emitFix({ accuracy = 10, ageMs = 0, mocked = false } = {}) {
    const coords = {
      accuracy,
      altitude: null,
      altitudeAccuracy: null,
      heading: null,
      latitude: 40,
      longitude: -74,
      speed: null,
    };
    const fix: Fix = { coords, mocked, timestamp: Date.now() - ageMs };
    onFix?.(fix);
  }

  const emitError = (code: number, message: string) =>
    onError?.({ code, message } as GeolocationError);
  return { emitError, emitFix, library, result };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => setClockOffsetMs(0));

test('the first precise fix is returned and ends the watch', async () => {
  const { emitFix, library, result } = await startReading();

  emitFix({ mocked: true });

  expect(await result).toEqual({
    ok: true,
    position: { accuracy: 10, lat: 40, lng: -74, mocked: true },
  });
  expect(library.clearWatch).toHaveBeenCalledWith(WATCH_ID);
});

test('the best coarse fix is returned after the refinement timeout', async () => {
  const { emitFix, result } = await startReading();

  emitFix({ accuracy: 900 });
  emitFix({ accuracy: 250 });
  emitFix({ accuracy: 400 });
  jest.advanceTimersByTime(REFINEMENT_TIMEOUT_MS);

  expect(await result).toMatchObject({ position: { accuracy: 250 } });
});

test('no fix is a timeout, and ends the watch', async () => {
  const { library, result } = await startReading();

  jest.advanceTimersByTime(POSITION_TIMEOUT_MS);

  expect(await result).toEqual({ failure: 'timeout', ok: false });
  expect(library.clearWatch).toHaveBeenCalledWith(WATCH_ID);
});

test.each([
  ['stale', { accuracy: 5, ageMs: 60_001 }],
  ['invalid', { accuracy: -1 }],
])('a %s fix is skipped for the next one', async (_name, unusableFix) => {
  const { emitFix, result } = await startReading();

  emitFix(unusableFix);
  emitFix({ accuracy: 30 });

  expect(await result).toMatchObject({ position: { accuracy: 30 } });
});

test('only stale fixes fail as stale', async () => {
  const { emitFix, result } = await startReading();

  emitFix({ ageMs: 60_001 });
  jest.advanceTimersByTime(POSITION_TIMEOUT_MS);

  expect(await result).toEqual({ failure: 'stale', ok: false });
});

test('a fix in satellite time is fresh on a phone whose clock is an hour ahead', async () => {
  setClockOffsetMs(-HOUR_MS);
  const { emitFix, result } = await startReading();

  emitFix({ ageMs: HOUR_MS });

  expect(await result).toMatchObject({ ok: true });
});

test.each([
  [1, 'User denied access to location services.', 'permission_denied'],
  [2, 'No location provider available.', 'services_off'],
  [
    2,
    'Location not available (FusedLocationProvider/settings).',
    'services_off',
  ],
])('error %i "%s" fails at once as %s', async (code, message, failure) => {
  const { emitError, result } = await startReading();

  emitError(code, message);

  expect(await result).toEqual({ failure, ok: false });
});

test('a transient error does not end the watch', async () => {
  const { emitError, emitFix, result } = await startReading();

  emitError(2, 'Location not available (FusedLocationProvider).');
  emitFix();

  expect(await result).toMatchObject({ ok: true });
});

test.each([
  [{ status: 'denied' }, 'denied', 'permission_denied'],
  [{ status: 'blocked' }, 'blocked', 'permission_denied'],
  [{ isPrecise: false }, 'approximate', 'approximate'],
] as const)(
  'permission %j is %s, and fails as %s without a watch',
  async (state, permission, failure) => {
    const { library, service } = createService(state);

    expect(await service.checkPermission()).toBe(permission);
    expect(await service.readPosition()).toEqual({ failure, ok: false });
    expect(library.watchPosition).not.toHaveBeenCalled();
  },
);

test('checkPermission shows no prompt', async () => {
  const { permissions, service } = createService();

  expect(await service.checkPermission()).toBe('granted');
  expect(permissions.request).not.toHaveBeenCalled();
  expect(permissions.requestMultiple).not.toHaveBeenCalled();
});

test('a failing permission request resolves to unavailable', async () => {
  const { permissions, service } = createService();
  permissions.request.mockRejectedValue(new Error('no handler'));
  permissions.requestMultiple.mockRejectedValue(new Error('no activity'));

  expect(await service.readPosition()).toEqual({
    failure: 'unavailable',
    ok: false,
  });
});

test('services_off opens the location settings on Android and the app settings on iOS', async () => {
  const { permissions, service } = createService();

  await service.openSettings('services_off');

  expect([
    jest.mocked(Linking.sendIntent).mock.calls,
    permissions.openSettings.mock.calls,
  ]).toEqual(
    Platform.OS === 'android'
      ? [[['android.settings.LOCATION_SOURCE_SETTINGS']], []]
      : [[], [['application']]],
  );
});
