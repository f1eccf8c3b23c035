import { selectClockOffsetMs } from '../directory/selectors';
import { messagesReceived } from '../messages/slice';
import { selectMemberId } from '../session/selectors';
import { bindDispatchToEpoch } from '../sync/epoch';
import { selectDraftText, selectUnsentMessagesById } from './selectors';
import { draftChanged, unsentMessageAdded, unsentMessageChanged, unsentMessageRemoved } from './slice';

export function setDraftText(conversationId, text) {
  return (dispatch, getState) =>
    dispatch(draftChanged({ conversationId, text, memberId: selectMemberId(getState()) }));
}

/** Adds `text` to the draft, on a new line if the draft is not empty. */
export function appendDraftText(conversationId, text) {
  return (dispatch, getState) => {
    const lines = [selectDraftText(getState(), conversationId).trimEnd(), text];
    dispatch(setDraftText(conversationId, lines.filter(Boolean).join('\n')));
  };
}

/**
 * Shows the message at once and posts it. Resolves to null on success, or to the ApiError.
 *
 * @param {string} conversationId
 * @param {import('../../api/types').Schemas['SendMessageRequest']} content For a template, `body` is the preview.
 */
export function sendMessage(conversationId, content) {
  return (dispatch, getState, { services }) => {
    const message = {
      id: services.createId(),
      conversationId,
      direction: 'out',
      senderType: 'member',
      senderMemberId: selectMemberId(getState()),
      kind: content.kind,
      body: content.body,
      createdAt: new Date(Date.now() + selectClockOffsetMs(getState())).toISOString(),
      status: 'queued',
      isUnsent: true,
      content,
    };
    dispatch(unsentMessageAdded(message));
    return dispatch(postUnsentMessage(message.id));
  };
}

/** The server treats a repeated id as the same message, so this is also Retry. */
export function postUnsentMessage(id) {
  return async (dispatch, getState, { request, runInOrder }) => {
    const dispatchInEpoch = bindDispatchToEpoch(dispatch, getState);
    const { conversationId, content } = selectUnsentMessagesById(getState())[id];
    const config = {
      method: 'POST',
      url: `/conversations/${conversationId}/messages`,
      data: { ...content, id },
    };
    dispatch(unsentMessageChanged({ id, status: 'queued', errorCode: null }));
    try {
      dispatchInEpoch(messagesReceived([await runInOrder(conversationId, () => request(config))]));
      // After a reset the response is discarded, but the message is sent all the same.
      dispatch(unsentMessageRemoved(id));
      return null;
    } catch (error) {
      dispatch(handleSendFailure(id, error));
      return error;
    }
  };
}

function handleSendFailure(id, error) {
  return (dispatch, getState) => {
    const message = selectUnsentMessagesById(getState())[id];
    if (message?.kind === 'text' && error.code === 'window_closed') {
      dispatch(unsentMessageRemoved(id));
      dispatch(appendDraftText(message.conversationId, message.body));
    } else {
      dispatch(unsentMessageChanged({ id, status: 'failed', errorCode: error.code }));
    }
  };
}
