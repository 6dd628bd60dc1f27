import type { NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetworkService } from './network';

function subscribeToNetwork() {
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
  const library = {
    addEventListener: jest.fn((_listener: (state: NetInfoState) => void) =>
      jest.fn(),
    ),
    configure: jest.fn(),
    refresh: jest.fn(),
  };
  const listener = jest.fn();
  createNetworkService(library).subscribe(listener);
  return {
    emitAppState: addAppStateListener.mock.lastCall?.[1],
    emitNetworkState: library.addEventListener.mock.lastCall?.[0],
    library,
    listener,
  };
}

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s reports isOnline %s', (isConnected, expectedIsOnline) => {
  const { emitNetworkState, listener } = subscribeToNetwork();

  emitNetworkState?.({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('a return to the foreground refreshes the network state', () => {
  const { emitAppState, library } = subscribeToNetwork();

  emitAppState?.('active');

  expect(library.refresh).toHaveBeenCalledTimes(1);
});
