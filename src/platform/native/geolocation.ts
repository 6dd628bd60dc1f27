import type Geolocation from '@react-native-community/geolocation';
import type {
  GeolocationError,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';

import { getServerNow } from '@/data/serverClock';

import type {
  GeolocationService,
  Position,
  PositionFailure,
  PositionResult,
} from '../types';
import {
  resolveLocationPermission,
  type PermissionsLibrary,
} from './locationPermission';

export type GeolocationLibrary = Pick<
  typeof Geolocation,
  'clearWatch' | 'setRNConfiguration' | 'watchPosition'
>;

/** Both native implementations report `mocked`, which the library's types omit. */
export type Fix = GeolocationResponse & { mocked?: boolean };

export const POSITION_TIMEOUT_MS = 20_000;
/** How long a coarse first fix may improve before it is returned. */
export const REFINEMENT_TIMEOUT_MS = 4000;
const SUFFICIENT_ACCURACY_M = 100;
const MAX_FIX_AGE_MS = 60_000;
const PERMISSION_DENIED_CODE = 1;
/** Android reports disabled location with the code of a transient failure, so only the message tells them apart. */
const SERVICES_OFF_MESSAGE =
  /No location provider available|FusedLocationProvider\/settings/;

/** A fix is stamped by the phone's clock or by satellite time, and the phone's clock may be wrong. */
function isFresh({ timestamp }: Fix): boolean {
  return [Date.now(), getServerNow().toMillis()].some(
    (nowMs) => Math.abs(nowMs - timestamp) <= MAX_FIX_AGE_MS,
  );
}

function convertFix({ coords, mocked = false }: Fix): Position {
  const { accuracy, latitude: lat, longitude: lng } = coords;
  return { accuracy, lat, lng, mocked };
}

/**
 * Watches until the first usable fix. getCurrentPosition cannot be cancelled, ignores its
 * timeout under Play Services, and returns a cached fix on iOS.
 */
function waitForFix(library: GeolocationLibrary): Promise<PositionResult> {
  return new Promise((resolve) => {
    let bestPosition: Position | undefined;
    let timeoutFailure: PositionFailure = 'timeout';
    let timer = setTimeout(finishWithBestFix, POSITION_TIMEOUT_MS);
    const watchId = library.watchPosition(handleFix, handleError, {
      distanceFilter: 0,
      enableHighAccuracy: true,
      interval: 1000,
      maximumAge: 0,
    });

    function finish(result: PositionResult): void {
      clearTimeout(timer);
      library.clearWatch(watchId);
      resolve(result);
    }

    function finishWithBestFix(): void {
      finish(
        bestPosition
          ? { ok: true, position: bestPosition }
          : { failure: timeoutFailure, ok: false },
      );
    }

    function handleFix(fix: Fix): void {
      // Core Location marks invalid coordinates with a negative accuracy.
      if (fix.coords.accuracy < 0) {
        return;
      }
      if (!isFresh(fix)) {
        timeoutFailure = 'stale';
        return;
      }
      const position = convertFix(fix);
      if (!bestPosition) {
        clearTimeout(timer);
        timer = setTimeout(finishWithBestFix, REFINEMENT_TIMEOUT_MS);
      }
      if (!bestPosition || position.accuracy < bestPosition.accuracy) {
        bestPosition = position;
      }
      if (position.accuracy <= SUFFICIENT_ACCURACY_M) {
        finishWithBestFix();
      }
    }

    function handleError(error: GeolocationError): void {
      if (error.code === PERMISSION_DENIED_CODE) {
        finish({ failure: 'permission_denied', ok: false });
      } else if (SERVICES_OFF_MESSAGE.test(error.message)) {
        finish({ failure: 'services_off', ok: false });
      } else {
        timeoutFailure = 'unavailable';
      }
    }
  });
}

export function createGeolocationService(
  library: GeolocationLibrary,
  permissions: PermissionsLibrary,
): GeolocationService {
  library.setRNConfiguration({
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The fused provider works indoors. Without Play Services the library falls back to GPS.
    locationProvider: 'playServices',
    skipPermissionRequests: true,
  });

  async function readPermittedPosition(): Promise<PositionResult> {
    const permission = await resolveLocationPermission(permissions, 'request');
    if (permission === 'granted') {
      return waitForFix(library);
    }
    const failure =
      permission === 'approximate' ? 'approximate' : 'permission_denied';
    return { failure, ok: false };
  }

  return {
    checkPermission: () => resolveLocationPermission(permissions, 'check'),
    openSettings: (failure) =>
      failure === 'services_off' && Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : permissions.openSettings('application'),
    readPosition: () =>
      readPermittedPosition().catch(() => ({
        failure: 'unavailable',
        ok: false,
      })),
  };
}
