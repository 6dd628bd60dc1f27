import { getClockOffsetMs, subscribeToClockOffset } from '@/data/serverClock';
import type { KeyValueStorage, Unsubscribe } from '@/platform';

import type { AppStore, RootState } from './types';

const STORAGE_KEY = 'app-state';

/** The clock offset is saved so that a timer is right when the app starts offline. */
type SavedState = RootState & { clockOffsetMs: number };

/** Resolves to null when nothing readable was saved. */
export async function readSavedState(
  storage: KeyValueStorage,
): Promise<null | SavedState> {
  try {
    const json = await storage.getItem(STORAGE_KEY);
    return json === null ? null : (JSON.parse(json) as SavedState);
  } catch {
    return null;
  }
}

export function saveStateOnChange(
  store: AppStore,
  storage: KeyValueStorage,
): Unsubscribe {
  function saveState(): void {
    const state = store.getState();
    if (state.session.status === 'restoring') {
      return;
    }
    const savedState: SavedState = {
      ...state,
      clockOffsetMs: getClockOffsetMs(),
    };
    // After a failed write the app works from memory, and the next change writes again.
    storage
      .setItem(STORAGE_KEY, JSON.stringify(savedState))
      .catch(() => undefined);
  }

  const unsubscribeFromStore = store.subscribe(saveState);
  const unsubscribeFromOffset = subscribeToClockOffset(saveState);
  return () => {
    unsubscribeFromStore();
    unsubscribeFromOffset();
  };
}
