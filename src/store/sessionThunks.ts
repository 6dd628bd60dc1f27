import { Platform } from 'react-native';

import { createId, getAuthHeaders } from '@/data';
import { clearPersistedCaches } from '@/data/queryPersistence';
import { setClockOffsetMs } from '@/data/serverClock';
import {
  deleteDeviceToken,
  registerDeviceToken,
  renewToken,
  revokeSession,
} from '@/data/services/session';

import { setThemePreference } from './preferences';
import { readSavedState } from './savedState';
import {
  endSession,
  recordPushToken,
  recordTokenRenewal,
  startSession,
  type ActiveSession,
} from './session';
import type { AppThunk } from './types';

const TOKEN_RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

function createActiveSession(): ActiveSession {
  return { sessionKey: createId(), tokenRenewedAtMs: Date.now() };
}

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { secrets, services }) => {
    const [savedState, token] = await Promise.all([
      readSavedState(services.storage),
      services.tokenStorage.readToken().catch(() => null),
    ]);
    setClockOffsetMs(savedState?.clockOffsetMs ?? 0);
    if (savedState) {
      dispatch(setThemePreference(savedState.preferences.theme));
    }
    // A token outlives its sign-out when the keychain refused to delete it.
    if (token === null || savedState?.session.status === 'signedOut') {
      await dispatch(clearSession());
      return;
    }
    secrets.token = token;
    dispatch(startSession(savedState?.session ?? createActiveSession()));
  };
}

export function signIn(token: string): AppThunk {
  return async (dispatch, _getState, { secrets, services }) => {
    await services.tokenStorage.writeToken(token);
    secrets.token = token;
    dispatch(startSession(createActiveSession()));
  };
}

/** Ends the session on this device and removes what it stored. Never rejects. */
export function clearSession(): AppThunk {
  return async (dispatch, getState, { secrets, services }) => {
    const { pushToken } = getState().session;
    secrets.token = null;
    dispatch(endSession());
    await Promise.allSettled([
      services.tokenStorage.clearToken(),
      services.fileSharing.clearExportedFiles(),
      clearPersistedCaches(services.storage),
      pushToken !== null && services.push.unregister(pushToken),
    ]);
  };
}

async function notifyServerOfSignOut(
  headers: Record<string, string>,
  pushToken: null | string,
): Promise<void> {
  if (pushToken !== null) {
    await Promise.allSettled([deleteDeviceToken(pushToken, headers)]);
  }
  await Promise.allSettled([revokeSession(headers)]);
}

/** Succeeds without the server, which is told in the background when it is reachable. */
export function signOut(): AppThunk {
  return async (dispatch, getState) => {
    void notifyServerOfSignOut(getAuthHeaders(), getState().session.pushToken);
    await dispatch(clearSession());
  };
}

/** Extends the session once a day. After a failure, the next call tries again. */
export function renewTokenIfDue(): AppThunk {
  return async (dispatch, getState, { secrets, services }) => {
    const { sessionKey, status, tokenRenewedAtMs } = getState().session;
    const tokenAgeMs = Math.abs(Date.now() - tokenRenewedAtMs);
    if (status !== 'signedIn' || tokenAgeMs < TOKEN_RENEWAL_INTERVAL_MS) {
      return;
    }
    try {
      const { token } = await renewToken();
      if (getState().session.sessionKey === sessionKey) {
        secrets.token = token;
        await services.tokenStorage.writeToken(token);
        dispatch(recordTokenRenewal(Date.now()));
      }
    } catch {
      // The current token stays valid.
    }
  };
}

/** Stores this device's push token on the server. A null token is no error. */
export function registerPush(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const pushToken = await services.push.register();
    if (pushToken !== null) {
      await registerDeviceToken({
        platform: Platform.OS === 'ios' ? 'ios' : 'android',
        token: pushToken,
      });
      dispatch(recordPushToken(pushToken));
    }
  };
}
