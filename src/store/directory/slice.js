import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { createSlice, original } from '@reduxjs/toolkit';

import { directoryApi } from '../../api/directoryApi';
import { syncReset } from '../sync/actions';

const { getMe, listMembers, listTags } = directoryApi.endpoints;

// An unchanged refetch keeps its references, so the rows that show members and tags do not render again.
function storeValue(state, key, value) {
  state[key] = copyWithStructuralSharing(original(state)[key], value);
}

function storeMe(state, { member, studio, memberships }) {
  storeValue(state, 'me', { member, studio, memberships });
}

/** The latest `/me`, members and tags. It is persisted, so names resolve offline. */
export const directorySlice = createSlice({
  name: 'directory',
  initialState: { me: null, members: [], tags: [], clockOffsetMs: 0 },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(syncReset, (state, { payload }) => {
        storeMe(state, payload.me);
        state.clockOffsetMs = Date.parse(payload.me.serverTime) - payload.receivedAt;
      })
      .addMatcher(getMe.matchFulfilled, (state, { payload }) => storeMe(state, payload))
      .addMatcher(listMembers.matchFulfilled, (state, { payload }) => storeValue(state, 'members', payload))
      .addMatcher(listTags.matchFulfilled, (state, { payload }) => storeValue(state, 'tags', payload)),
});
