import { Platform } from 'react-native';
import type Permissions from 'react-native-permissions';
import type { PermissionStatus } from 'react-native-permissions';

import type { LocationPermission } from '../types';

export type PermissionsLibrary = Pick<
  typeof Permissions,
  | 'check'
  | 'checkLocationAccuracy'
  | 'checkMultiple'
  | 'openSettings'
  | 'request'
  | 'requestLocationAccuracy'
  | 'requestMultiple'
>;

const ANDROID_COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const ANDROID_FINE = 'android.permission.ACCESS_FINE_LOCATION';
const IOS_WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';
/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const IOS_ACCURACY_PURPOSE_KEY = 'CheckIn';

type Mode = 'check' | 'request';

function convertRefusal(status: PermissionStatus): LocationPermission {
  return status === 'denied' ? 'denied' : 'blocked';
}

async function resolveAndroidPermission(
  library: PermissionsLibrary,
  mode: Mode,
): Promise<LocationPermission> {
  // Android 12 and later ignore a request for fine location without coarse.
  const resolve =
    mode === 'request' ? library.requestMultiple : library.checkMultiple;
  const statuses = await resolve([ANDROID_FINE, ANDROID_COARSE]);
  if (statuses[ANDROID_FINE] === 'granted') {
    return 'granted';
  }
  return statuses[ANDROID_COARSE] === 'granted'
    ? 'approximate'
    : convertRefusal(statuses[ANDROID_FINE]);
}

async function resolveIosPermission(
  library: PermissionsLibrary,
  mode: Mode,
): Promise<LocationPermission> {
  const status = await library[mode](IOS_WHEN_IN_USE);
  if (status !== 'granted') {
    return convertRefusal(status);
  }
  const accuracy =
    mode === 'request'
      ? await library
          .requestLocationAccuracy({ purposeKey: IOS_ACCURACY_PURPOSE_KEY })
          // Core Location reports an error when it declines to show the prompt.
          .catch(() => 'reduced')
      : await library.checkLocationAccuracy();
  return accuracy === 'full' ? 'granted' : 'approximate';
}

/** Mode `request` shows the system's prompts where they can still change the result. */
export function resolveLocationPermission(
  library: PermissionsLibrary,
  mode: Mode,
): Promise<LocationPermission> {
  return Platform.OS === 'ios'
    ? resolveIosPermission(library, mode)
    : resolveAndroidPermission(library, mode);
}
