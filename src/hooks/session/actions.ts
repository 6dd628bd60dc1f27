import { useCallback } from 'react';

import type { ThemePreference } from '@/assets/theme';
import { useAppDispatch, useAppSelector } from '@/store';
import { setThemePreference } from '@/store/preferences';
import { selectOrganization } from '@/store/session';
import { registerPush, signIn, signOut } from '@/store/sessionThunks';

export function useSignIn(): (token: string) => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback((token) => dispatch(signIn(token)), [dispatch]);
}

/** The returned function never rejects. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(signOut()), [dispatch]);
}

export function useRegisterPush(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(registerPush()), [dispatch]);
}

/** Switches to an organization's cache and resets navigation: to Locations when `isNew`, else to Home. */
export function useSelectOrganization(): (
  organizationId: string,
  options?: { isNew?: boolean },
) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (organizationId, { isNew = false } = {}) => {
      dispatch(selectOrganization({ isNew, organizationId }));
    },
    [dispatch],
  );
}

export function useThemePreference(): [
  ThemePreference,
  (preference: ThemePreference) => void,
] {
  const dispatch = useAppDispatch();
  const preference = useAppSelector((state) => state.preferences.theme);
  const setPreference = useCallback(
    (nextPreference: ThemePreference) => {
      dispatch(setThemePreference(nextPreference));
    },
    [dispatch],
  );
  return [preference, setPreference];
}
