import { canDeleteConversations, listDeletedIds } from '../conversations/deletions';
import { selectServerEntities } from '../conversations/selectors';
import { pageReceived } from '../conversations/slice';
import { fetchConversation } from '../conversations/thunks';
import { syncReset } from '../sync/actions';
import { selectDraftConversationIds } from './selectors';
import { discardDrafts } from './thunks';

export function addDraftListeners(startListening) {
  // Only the current studio's drafts: a conversation of the user's other studio is `not_found` too.
  startListening({
    matcher: canDeleteConversations,
    effect(action, { dispatch, getState }) {
      for (const id of listDeletedIds(action)) {
        if (selectDraftConversationIds(getState()).includes(id)) dispatch(discardDrafts(id));
      }
    },
  });

  // A reset delivers no tombstones, so only a fetch reveals a deletion that happened while the app was closed.
  startListening({
    actionCreator: syncReset,
    async effect(action, listener) {
      listener.cancelActiveListeners();
      await listener.condition(pageReceived.match);
      for (const id of selectDraftConversationIds(listener.getState())) {
        const state = listener.getState();
        // The draft can have been sent, or the studio switched, during the previous fetch.
        if (selectServerEntities(state)[id] || !selectDraftConversationIds(state).includes(id)) continue;
        // After a failure the draft stays until the next reset.
        await listener.pause(listener.dispatch(fetchConversation(id)).catch(() => {}));
      }
    },
  });
}
