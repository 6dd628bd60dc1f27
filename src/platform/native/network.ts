import type NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkService } from '../types';

export type NetInfoLibrary = Pick<
  typeof NetInfo,
  'addEventListener' | 'configure' | 'refresh'
>;

export function createNetworkService(library: NetInfoLibrary): NetworkService {
  // By default NetInfo polls a Google address to test reachability.
  library.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      // An unknown state counts as online, so that the request is attempted.
      const unsubscribe = library.addEventListener((state) =>
        listener(state.isConnected !== false),
      );
      // iOS reports no change to an app in the background, and a stale offline state refuses every request.
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') {
          void library.refresh();
        }
      });
      return () => {
        unsubscribe();
        subscription.remove();
      };
    },
  };
}
