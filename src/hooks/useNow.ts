import { focusManager } from '@tanstack/react-query';
import type { DateTime } from 'luxon';
import { useEffect, useState } from 'react';

import { getServerNow, subscribeToClockOffset } from '@/data/serverClock';

/** The server's time, updated every `intervalMs`, on a clock correction and on return to the foreground. */
export function useNow(intervalMs: number): DateTime<true> {
  const [now, setNow] = useState(getServerNow);

  useEffect(() => {
    const updateNow = (): void => setNow(getServerNow());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribeFromFocus = focusManager.subscribe(updateNow);
    const unsubscribeFromOffset = subscribeToClockOffset(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribeFromFocus();
      unsubscribeFromOffset();
    };
  }, [intervalMs]);

  return now;
}
