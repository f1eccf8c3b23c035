import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, isForeground: true },
  reducers: {
    networkChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    foregroundChanged(state, { payload: isForeground }) {
      state.isForeground = isForeground;
    },
  },
  selectors: {
    selectIsOnline: (device) => device.isOnline,
    selectIsForeground: (device) => device.isForeground,
  },
});

export const { networkChanged, foregroundChanged } = deviceSlice.actions;
export const { selectIsOnline, selectIsForeground } = deviceSlice.selectors;
