import { createSelector } from '@reduxjs/toolkit';
import { jwtDecode } from 'jwt-decode';

export const selectIsSessionRestored = (state) => state.session.isRestored;
export const selectToken = (state) => state.session.token;
export const selectPendingSession = (state) => state.session.pendingSession;
/** Whether the last session ended without the user signing out. */
export const selectHasSessionExpired = (state) => state.session.hasExpired;

/** For display only: the server reads the role and the membership from its database. */
export const selectClaims = createSelector([selectToken], (token) => (token ? jwtDecode(token) : null));

export const selectMemberId = (state) => selectClaims(state)?.memberId ?? null;
export const selectStudioId = (state) => selectClaims(state)?.studioId ?? null;
