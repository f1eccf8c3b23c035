import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { themeName: 'light', areNotificationsEnabled: true },
  reducers: {
    /** Payload: 'system', 'light' or 'dark'. */
    themeChosen(state, { payload: themeName }) {
      state.themeName = themeName;
    },
    notificationsToggled(state, { payload: isEnabled }) {
      state.areNotificationsEnabled = isEnabled;
    },
  },
  selectors: {
    selectThemeName: (preferences) => preferences.themeName,
    selectAreNotificationsEnabled: (preferences) => preferences.areNotificationsEnabled,
  },
});

export const { themeChosen, notificationsToggled } = preferencesSlice.actions;
export const { selectThemeName, selectAreNotificationsEnabled } = preferencesSlice.selectors;
