import { configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

import { configureApiClient, type ApiConnection } from '@/data/client';
import type { PlatformServices } from '@/platform';

import { preferencesSlice } from './preferences';
import { sessionSlice } from './session';
import { clearSession } from './sessionThunks';
import type { AppDispatch, AppStore, RootState, ThunkContext } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Creates the store and makes it the API client's source of credentials. */
export function createAppStore(
  services: PlatformServices,
  connection: ApiConnection,
): AppStore {
  const context: ThunkContext = { secrets: { token: null }, services };
  const store = configureStore({
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: context } }),
    reducer: {
      preferences: preferencesSlice.reducer,
      session: sessionSlice.reducer,
    },
  });

  configureApiClient({
    ...connection,
    getCredentials: () => ({
      organizationId: store.getState().session.organizationId,
      token: context.secrets.token,
    }),
    onUnauthenticated: () => void store.dispatch(clearSession()),
  });
  return store;
}
