import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { PlatformServices } from '@/platform';
import { saveStateOnChange } from '@/store/savedState';
import { renewTokenIfDue, restoreSession } from '@/store/sessionThunks';
import type { AppStore } from '@/store/types';

/** Restores the session, then keeps React Query and the token in step with connectivity and focus. */
export function useAppLifecycle(
  store: AppStore,
  { network, storage }: PlatformServices,
): void {
  useEffect(() => saveStateOnChange(store, storage), [storage, store]);

  useEffect(
    () => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [network],
  );

  useEffect(() => {
    void store
      .dispatch(restoreSession())
      .then(() => store.dispatch(renewTokenIfDue()));

    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') {
        void store.dispatch(renewTokenIfDue());
      }
    });
    return () => subscription.remove();
  }, [store]);
}
