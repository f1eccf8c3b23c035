import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { sessionExpired, sessionStarted, signedOut } from './actions';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isRestored: false, token: null },
  reducers: {
    sessionRestored(state, { payload: token }) {
      state.isRestored = true;
      state.token = token;
    },
    tokenRenewed(state, { payload: token }) {
      state.token = token;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload }) => {
        state.isRestored = true;
        state.token = payload.token;
      })
      .addMatcher(isAnyOf(sessionExpired, signedOut), (state) => {
        state.token = null;
      }),
});

export const { sessionRestored, tokenRenewed } = sessionSlice.actions;
