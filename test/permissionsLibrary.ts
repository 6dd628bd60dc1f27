import type { PermissionStatus } from 'react-native-permissions';

export interface PermissionState {
  isPrecise?: boolean;
  status?: PermissionStatus;
}

/** Stands in for react-native-permissions, with one location state as each platform reports it. */
export function createPermissionsLibrary({
  isPrecise = true,
  status = 'granted',
}: PermissionState) {
  const resolveStatus = () => Promise.resolve(status);
  const resolveAccuracy = () =>
    Promise.resolve(isPrecise ? ('full' as const) : ('reduced' as const));
  const androidStatuses = {
    'android.permission.ACCESS_COARSE_LOCATION': status,
    'android.permission.ACCESS_FINE_LOCATION': isPrecise ? status : 'denied',
  };
  return {
    check: jest.fn(resolveStatus),
    checkLocationAccuracy: jest.fn(resolveAccuracy),
    checkMultiple: jest.fn().mockResolvedValue(androidStatuses),
    openSettings: jest.fn().mockResolvedValue(undefined),
    request: jest.fn(resolveStatus),
    requestLocationAccuracy: jest.fn(resolveAccuracy),
    requestMultiple: jest.fn().mockResolvedValue(androidStatuses),
  };
}
