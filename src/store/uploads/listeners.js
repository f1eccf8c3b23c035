import { selectUnsentMessagesById } from '../drafts/selectors';
import { signedOut } from '../session/actions';

export function addUploadListeners(startListening) {
  // A file stays on the phone exactly as long as its message is unsent.
  startListening({
    predicate: (action, state, previousState) =>
      selectUnsentMessagesById(state) !== selectUnsentMessagesById(previousState),
    effect(action, { getState, getOriginalState, extra }) {
      const remainingMessages = selectUnsentMessagesById(getState());
      for (const { id, attachment } of Object.values(selectUnsentMessagesById(getOriginalState()))) {
        if (attachment && !remainingMessages[id]) extra.services.media.deleteAttachment(id);
      }
    },
  });

  startListening({
    actionCreator: signedOut,
    effect: (action, { extra }) => extra.services.media.clearCache(),
  });
}
