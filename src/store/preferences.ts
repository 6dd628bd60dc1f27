import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ThemePreference } from '@/assets/theme';

export interface PreferencesState {
  theme: ThemePreference;
}

const initialState: PreferencesState = { theme: 'system' };

export const preferencesSlice = createSlice({
  initialState,
  name: 'preferences',
  reducers: {
    setThemePreference: (state, action: PayloadAction<ThemePreference>) => {
      state.theme = action.payload;
    },
  },
});

export const { setThemePreference } = preferencesSlice.actions;
