import { api } from '../../api/api';
import { selectServerEntities } from './selectors';

const COUNTS_REFRESH_INTERVAL_MS = 400;

export function addConversationListeners(startListening) {
  // The counts cover rows that are not loaded, so they come from the server: once per burst of changes.
  startListening({
    predicate: (action, state, previousState) =>
      selectServerEntities(state) !== selectServerEntities(previousState),
    effect: async (action, listener) => {
      listener.unsubscribe();
      await listener.delay(COUNTS_REFRESH_INTERVAL_MS);
      listener.subscribe();
      listener.dispatch(api.util.invalidateTags(['counts']));
    },
  });
}
