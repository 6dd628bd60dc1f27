import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  /** True from the creation of an organization until another is selected or the app restarts. */
  isNewOrganization: boolean;
  organizationId: null | string;
  pushToken: null | string;
  /** Random for each sign-in. It names the query caches, so that no two users share one. */
  sessionKey: null | string;
  status: 'restoring' | 'signedIn' | 'signedOut';
  tokenRenewedAtMs: number;
}

const initialState: SessionState = {
  isNewOrganization: false,
  organizationId: null,
  pushToken: null,
  sessionKey: null,
  status: 'restoring',
  tokenRenewedAtMs: 0,
};

export type ActiveSession = Partial<SessionState> &
  Pick<SessionState, 'sessionKey' | 'tokenRenewedAtMs'>;

export const sessionSlice = createSlice({
  initialState,
  name: 'session',
  reducers: {
    endSession: (): SessionState => ({ ...initialState, status: 'signedOut' }),
    recordPushToken: (state, action: PayloadAction<string>) => {
      state.pushToken = action.payload;
    },
    recordTokenRenewal: (state, action: PayloadAction<number>) => {
      state.tokenRenewedAtMs = action.payload;
    },
    selectOrganization: (
      state,
      action: PayloadAction<{ isNew: boolean; organizationId: string }>,
    ) => {
      state.isNewOrganization = action.payload.isNew;
      state.organizationId = action.payload.organizationId;
    },
    startSession: (
      _state,
      action: PayloadAction<ActiveSession>,
    ): SessionState => ({
      ...initialState,
      ...action.payload,
      isNewOrganization: false,
      status: 'signedIn',
    }),
  },
});

export const {
  endSession,
  recordPushToken,
  recordTokenRenewal,
  selectOrganization,
  startSession,
} = sessionSlice.actions;
