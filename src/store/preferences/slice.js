import { createSlice } from '@reduxjs/toolkit';

const MAX_RECENT_EMOJI_COUNT = 24;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { themeName: 'light', areNotificationsEnabled: true, recentEmojis: [] },
  reducers: {
    /** Payload: 'system', 'light' or 'dark'. */
    themeChosen(state, { payload: themeName }) {
      state.themeName = themeName;
    },
    notificationsToggled(state, { payload: isEnabled }) {
      state.areNotificationsEnabled = isEnabled;
    },
    emojiChosen(state, { payload: emoji }) {
      state.recentEmojis = [...new Set([emoji, ...state.recentEmojis])].slice(0, MAX_RECENT_EMOJI_COUNT);
    },
  },
  selectors: {
    selectThemeName: (preferences) => preferences.themeName,
    selectAreNotificationsEnabled: (preferences) => preferences.areNotificationsEnabled,
    selectRecentEmojis: (preferences) => preferences.recentEmojis,
  },
});

export const { themeChosen, notificationsToggled, emojiChosen } = preferencesSlice.actions;
export const { selectThemeName, selectAreNotificationsEnabled, selectRecentEmojis } =
  preferencesSlice.selectors;
