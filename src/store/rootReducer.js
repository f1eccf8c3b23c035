import { combineReducers } from '@reduxjs/toolkit';
import { createMigrate, persistReducer } from 'redux-persist';

import { api } from '../api/api';
import { cachedConversationsSlice, cachedInboxSlice } from './cache/slices';
import { createStorages } from './cache/storages';
import { conversationsSlice } from './conversations/slice';
import { reduceConversationTable } from './conversations/table';
import { deviceSlice } from './device/slice';
import { directorySlice } from './directory/slice';
import { draftsSlice } from './drafts/slice';
import { messagesSlice } from './messages/slice';
import { preferencesSlice } from './preferences/slice';
import { isSessionChange } from './session/actions';
import { sessionSlice } from './session/slice';
import { syncSlice } from './sync/slice';
import { typingSlice } from './typing/slice';
import { uploadsSlice } from './uploads/slice';

const KEY_PREFIX = 'foyer.';

// To change the shape of a persisted slice, increment STORAGE_VERSION and add `{[version]: migrateState}`
// under the slice's name.
const STORAGE_VERSION = 1;
const MIGRATIONS = {};

function clearOnSessionChange({ reducer }) {
  return (state, action) => reducer(isSessionChange(action) ? undefined : state, action);
}

export function createRootReducer(storage) {
  const { priorityStorage, cacheStorage, splitCacheStorage } = createStorages(
    storage,
    `${KEY_PREFIX}cachedConversations`,
  );

  function persist(key, reducer, options) {
    const migrate = createMigrate(MIGRATIONS[key] ?? {});
    // With a timeout, a slow read would start from an empty state and then overwrite the stored one.
    const config = { key, keyPrefix: KEY_PREFIX, version: STORAGE_VERSION, migrate, timeout: 0 };
    return persistReducer({ ...config, ...options }, reducer);
  }

  return combineReducers({
    session: sessionSlice.reducer,
    device: deviceSlice.reducer,
    sync: syncSlice.reducer,
    conversationTable: clearOnSessionChange({ reducer: reduceConversationTable }),
    conversations: clearOnSessionChange(conversationsSlice),
    messages: clearOnSessionChange(messagesSlice),
    typing: clearOnSessionChange(typingSlice),
    uploads: clearOnSessionChange(uploadsSlice),
    [api.reducerPath]: api.reducer,
    preferences: persist('preferences', preferencesSlice.reducer, { storage: priorityStorage }),
    drafts: persist('drafts', draftsSlice.reducer, { storage: priorityStorage }),
    directory: persist('directory', clearOnSessionChange(directorySlice), { storage: priorityStorage }),
    cachedInbox: persist('cachedInbox', clearOnSessionChange(cachedInboxSlice), { storage: cacheStorage }),
    cachedConversations: persist('cachedConversations', clearOnSessionChange(cachedConversationsSlice), {
      storage: splitCacheStorage,
      serialize: false,
      deserialize: false,
    }),
  });
}
