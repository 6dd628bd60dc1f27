import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePlatformServices } from '@/platform';

/** Calls `onGranted` when the app returns to the foreground with precise location allowed. */
export function useLocationGrant(
  isEnabled: boolean,
  onGranted: () => void,
): void {
  const { geolocation } = usePlatformServices();

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    async function recheckPermission(): Promise<void> {
      if ((await geolocation.checkPermission()) === 'granted') {
        onGranted();
      }
    }
    return focusManager.subscribe((isFocused) => {
      if (isFocused) {
        void recheckPermission();
      }
    });
  }, [geolocation, isEnabled, onGranted]);
}
