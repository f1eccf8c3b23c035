import { createSlice } from '@reduxjs/toolkit';

import { foregroundChanged } from '../device/slice';
import { isSessionChange } from '../session/actions';
import { eventsReceived, resyncCompleted, syncReset } from './actions';

const initialState = {
  // Incremented by each reset and session change. A response to a request of an earlier epoch is discarded.
  epoch: 0,
  // Incremented by each session change only.
  sessionEpoch: 0,
  // Every event up to this number is applied. It is null until the first reset.
  syncedSequence: null,
  // The events past syncedSequence that are already applied.
  appliedSequences: [],
  // The highest number seen since the latest `/me` or `/changes` request was sent.
  highestSequence: 0,
  isResetRequired: true,
  isResyncRequired: false,
  hasResetFailed: false,
  connectionStatus: 'connecting',
};

function advanceSequence(state, newSequences) {
  const applied = new Set([...state.appliedSequences, ...newSequences]);
  let sequence = state.syncedSequence;
  while (applied.has(sequence + 1)) sequence += 1;
  state.syncedSequence = sequence;
  state.appliedSequences = [...applied].filter((appliedSequence) => appliedSequence > sequence);
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    sequenceObserved(state, { payload: sequence }) {
      state.highestSequence = Math.max(state.highestSequence, sequence);
    },
    connectionOpened(state) {
      if (state.connectionStatus === 'reconnecting') state.isResyncRequired = true;
      state.connectionStatus = 'connected';
    },
    connectionLost(state) {
      state.connectionStatus = 'reconnecting';
    },
    resyncRequired(state) {
      state.isResyncRequired = true;
    },
    resetRequired(state) {
      state.isResetRequired = true;
    },
    resetFailed(state) {
      state.hasResetFailed = true;
    },
    /** The response covers everything known so far, so only what is seen from now on can reveal a gap. */
    syncRequestSent(state) {
      state.isResyncRequired = false;
      state.highestSequence = 0;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(syncReset, (state, { payload }) => {
        state.epoch += 1;
        state.syncedSequence = payload.me.sequence;
        state.appliedSequences = [];
        state.isResetRequired = false;
        state.hasResetFailed = false;
      })
      .addCase(resyncCompleted, (state, { payload }) => {
        state.syncedSequence = Math.max(state.syncedSequence, payload.sequence);
        advanceSequence(state, []);
      })
      .addCase(eventsReceived, (state, { payload }) => {
        state.highestSequence = payload.sequences.reduce((a, b) => Math.max(a, b), state.highestSequence);
        advanceSequence(state, payload.sequences);
      })
      .addCase(foregroundChanged, (state, { payload: isForeground }) => {
        if (isForeground) state.isResyncRequired = true;
      })
      .addMatcher(isSessionChange, (state) => ({
        ...initialState,
        epoch: state.epoch + 1,
        sessionEpoch: state.sessionEpoch + 1,
      })),
});

export const {
  sequenceObserved,
  connectionOpened,
  connectionLost,
  resyncRequired,
  resetRequired,
  resetFailed,
  syncRequestSent,
} = syncSlice.actions;
