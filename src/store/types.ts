import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { PlatformServices } from '@/platform';

import type { PreferencesState } from './preferences';
import type { SessionState } from './session';

export interface RootState {
  preferences: PreferencesState;
  session: SessionState;
}

export interface ThunkContext {
  /** The session token stays out of the state, which is saved unencrypted. */
  secrets: { token: null | string };
  services: PlatformServices;
}

export type AppThunk = ThunkAction<
  Promise<void>,
  RootState,
  ThunkContext,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
