import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { sessionExpired, sessionStarted, signedOut } from './actions';

export const sessionSlice = createSlice({
  name: 'session',
  // `pendingSession` is `{token, memberships}` between a sign-in and the choice of a studio.
  initialState: { isRestored: false, token: null, pendingSession: null, hasExpired: false },
  reducers: {
    sessionRestored(state, { payload: token }) {
      state.isRestored = true;
      state.token = token;
    },
    studioChoiceRequired(state, { payload: session }) {
      state.pendingSession = session;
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
        state.pendingSession = null;
      })
      .addMatcher(isAnyOf(sessionExpired, signedOut), (state, action) => {
        state.hasExpired = sessionExpired.match(action) && Boolean(state.token ?? state.pendingSession);
        state.token = null;
        state.pendingSession = null;
      }),
});

export const { sessionRestored, studioChoiceRequired, tokenRenewed } = sessionSlice.actions;
