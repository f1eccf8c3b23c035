import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { api } from '../api/api';
import { createHttpClient } from '../api/httpClient';
import { addQueryRetryListeners } from '../realtime/queryRetry';
import { createRealtime } from '../realtime/realtime';
import { addCacheListeners } from './cache/listeners';
import { addConversationListeners } from './conversations/listeners';
import { foregroundChanged, networkChanged } from './device/slice';
import { addDraftListeners } from './drafts/listeners';
import { createRootReducer } from './rootReducer';
import { sessionExpired } from './session/actions';
import { addSessionListeners } from './session/listeners';
import { selectToken } from './session/selectors';
import { restoreSession } from './session/thunks';
import { createSessionRunner } from './sync/epoch';
import { addTypingListeners } from './typing/listeners';
import { addUploadListeners } from './uploads/listeners';

/** Creates the store and starts it: it reads the storage, restores the session and synchronizes. */
export function createStore(services) {
  // The third argument of every thunk.
  const extra = {
    services,
    runInOrder: createSessionRunner(() => store.getState()),
    request: createHttpClient({
      apiUrl: services.apiUrl,
      adapter: services.httpAdapter,
      getToken: () => selectToken(store.getState()),
      onUnauthorized: () => store.dispatch(sessionExpired()),
    }),
  };

  const listeners = createListenerMiddleware({ extra });
  addSessionListeners(listeners.startListening);
  addConversationListeners(listeners.startListening);
  addCacheListeners(listeners.startListening);
  addDraftListeners(listeners.startListening);
  addQueryRetryListeners(listeners.startListening);
  addTypingListeners(listeners.startListening);
  addUploadListeners(listeners.startListening);

  const store = configureStore({
    reducer: createRootReducer(services.storage),
    middleware: (getDefaultMiddleware) =>
      // Both checks walk the whole state on each action, which stalls a development build with a large inbox.
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  extra.realtime = createRealtime(store, services);

  const persistor = persistStore(store, null, () => store.dispatch(restoreSession()));
  services.network.subscribe((isOnline) => store.dispatch(networkChanged(isOnline)));
  services.appState.subscribe((isForeground) => {
    store.dispatch(foregroundChanged(isForeground));
    // redux-persist writes from a timer, and timers stop in the background.
    if (!isForeground) persistor.flush();
  });
  return store;
}
