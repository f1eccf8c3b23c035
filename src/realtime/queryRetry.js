import { isRejectedWithValue } from '@reduxjs/toolkit';

import { api } from '../api/api';
import { isRetryable } from '../api/errorMessages';
import { selectIsOnline } from '../store/device/slice';
import { getBackoffDelay } from './backoff';

// Screens use these without showing their error state, so no Retry button would repeat a failed first fetch.
const BACKGROUND_RESOURCES = new Set(['me', 'members', 'tags', 'counts', 'notes', 'assistantRequests']);

const isQueryAction = (action) => action.meta?.arg?.type === 'query';

/** The tags to invalidate for the failed request, or none if it needs no automatic retry. */
function selectRetryTags(state, { requestId, arg: { queryCacheKey } }) {
  const { queries, provided } = state[api.reducerPath];
  const query = queries[queryCacheKey];
  // The resynchronization after a reconnect invalidates every tag.
  if (query?.requestId !== requestId || !selectIsOnline(state)) return [];
  const tags = provided.keys[queryCacheKey] ?? [];
  const isStale = query.data !== undefined;
  return isStale || tags.some(({ type }) => BACKGROUND_RESOURCES.has(type)) ? tags : [];
}

/** Repeats a failed query with backoff. Invalidation refetches it only while it has a subscriber. */
export function addQueryRetryListeners(startListening) {
  const failureCounts = new Map();

  startListening({
    predicate: (action) => isQueryAction(action) && action.meta.requestStatus === 'fulfilled',
    effect: ({ meta }) => failureCounts.delete(meta.arg.queryCacheKey),
  });

  startListening({
    predicate: (action) =>
      isQueryAction(action) && isRejectedWithValue(action) && isRetryable(action.payload),
    effect: async ({ meta }, { delay, dispatch, getState }) => {
      const failureCount = (failureCounts.get(meta.arg.queryCacheKey) ?? 0) + 1;
      failureCounts.set(meta.arg.queryCacheKey, failureCount);
      await delay(getBackoffDelay(failureCount));
      const tags = selectRetryTags(getState(), meta);
      if (tags.length > 0) dispatch(api.util.invalidateTags(tags));
    },
  });
}
