import { shallowEqual } from 'react-redux';

import { selectList, selectListRows, selectServerEntities } from '../conversations/selectors';
import { PAGE_SIZE } from '../conversations/thunks';
import { selectLoadedMessages, selectTimeline } from '../messages/selectors';
import { selectCachedInboxRows, selectCacheEntries } from './selectors';
import { cacheUpdated } from './slices';

export const MAX_CACHED_MESSAGE_COUNT = 100;

function selectChangedInboxRows(state) {
  if (!selectList(state, 'all').isLoaded) return undefined;
  const entities = selectServerEntities(state);
  const rows = selectListRows(state, 'all')
    .slice(0, PAGE_SIZE)
    .map(({ id }) => entities[id]);
  return shallowEqual(rows, selectCachedInboxRows(state)) ? undefined : rows;
}

function selectChangedEntry(state, id, cachedEntry) {
  const changes = {};
  const conversation = selectServerEntities(state)[id];
  if (conversation?.isDeleted) return changes;
  if (conversation && conversation !== cachedEntry.conversation) changes.conversation = conversation;
  if (selectTimeline(state, id)?.isLoaded) {
    const messages = selectLoadedMessages(state, id).slice(0, MAX_CACHED_MESSAGE_COUNT);
    if (!shallowEqual(messages, cachedEntry.messages)) changes.messages = messages;
  }
  return changes;
}

/** Copies what changed in the live state into the offline cache. */
export function updateCache() {
  return (dispatch, getState) => {
    const state = getState();
    const inboxRows = selectChangedInboxRows(state);
    const changedEntries = Object.entries(selectCacheEntries(state))
      .map(([id, cachedEntry]) => [id, selectChangedEntry(state, id, cachedEntry)])
      .filter(([, changes]) => Object.keys(changes).length > 0);
    if (inboxRows || changedEntries.length > 0) {
      dispatch(cacheUpdated({ inboxRows, entries: Object.fromEntries(changedEntries) }));
    }
  };
}
