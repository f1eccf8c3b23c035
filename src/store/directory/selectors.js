import { createSelector } from '@reduxjs/toolkit';

import { selectClaims } from '../session/selectors';

function indexById(items) {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

/** `{member, studio, memberships}`, or null until `/me` first answers. */
export const selectMe = (state) => state.directory.me;
export const selectStudio = (state) => selectMe(state)?.studio ?? null;
export const selectIsAdmin = (state) => (selectMe(state)?.member ?? selectClaims(state))?.role === 'admin';

/** Includes invited and removed members. */
export const selectMembers = (state) => state.directory.members;
export const selectMembersById = createSelector([selectMembers], indexById);
export const selectActiveMembers = createSelector([selectMembers], (members) =>
  members.filter(({ status }) => status === 'active'),
);

export const selectTags = (state) => state.directory.tags;
export const selectTagsById = createSelector([selectTags], indexById);

/** The server's clock minus the phone's. */
export const selectClockOffsetMs = (state) => state.directory.clockOffsetMs;
