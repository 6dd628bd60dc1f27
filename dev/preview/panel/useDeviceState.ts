import { useSyncExternalStore } from 'react';

import type { DeviceState, FakeDevice } from '../../fakes/FakeDevice';

export function useDeviceState(device: FakeDevice): DeviceState {
  return useSyncExternalStore(device.subscribe, () => device.state);
}
