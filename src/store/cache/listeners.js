import { isAnyOf } from '@reduxjs/toolkit';

import { foregroundChanged, networkChanged } from '../device/slice';
import { olderPageReceived, refreshReceived } from '../messages/slice';
import { updateCache } from './thunks';

const CACHE_UPDATE_INTERVAL_MS = 1000;
const SOURCE_SLICE_NAMES = ['conversationTable', 'conversations', 'messages'];

export function addCacheListeners(startListening) {
  // A timeline can be dropped as soon as it closes, and the process can end as soon as it is in the background.
  startListening({
    matcher: isAnyOf(refreshReceived, olderPageReceived, foregroundChanged, networkChanged),
    effect: (action, { dispatch }) => dispatch(updateCache()),
  });

  startListening({
    predicate: (action, state, previousState) =>
      SOURCE_SLICE_NAMES.some((name) => state[name] !== previousState[name]),
    effect: async (action, listener) => {
      listener.unsubscribe();
      await listener.delay(CACHE_UPDATE_INTERVAL_MS);
      listener.subscribe();
      listener.dispatch(updateCache());
    },
  });
}
