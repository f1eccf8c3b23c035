import { selectClockOffsetMs } from '../directory/selectors';
import { messagesReceived } from '../messages/slice';
import { selectMemberId } from '../session/selectors';
import { bindDispatchToEpoch } from '../sync/epoch';
import { uploadAttachment } from '../uploads/thunks';
import { selectDraftText, selectUnsentMessagesById } from './selectors';
import { draftChanged, unsentMessageAdded, unsentMessageChanged, unsentMessageRemoved } from './slice';

export function setDraftText(conversationId, text) {
  return (dispatch, getState) =>
    dispatch(draftChanged({ conversationId, text, memberId: selectMemberId(getState()) }));
}

function joinWithDraft(state, conversationId, text) {
  return [selectDraftText(state, conversationId).trimEnd(), text].filter(Boolean).join('\n');
}

/** Adds `text` to the draft, on a new line if the draft is not empty. */
export function appendDraftText(conversationId, text) {
  return (dispatch, getState) =>
    dispatch(setDraftText(conversationId, joinWithDraft(getState(), conversationId, text)));
}

/** Deletes the conversation's draft and unsent messages, which aborts their uploads and deletes their files. */
export function discardDrafts(conversationId) {
  return (dispatch, getState) => {
    dispatch(setDraftText(conversationId, ''));
    for (const message of Object.values(selectUnsentMessagesById(getState()))) {
      if (message.conversationId === conversationId) dispatch(unsentMessageRemoved(message.id));
    }
  };
}

function buildUnsentMessage(state, id, conversationId, content) {
  return {
    id,
    conversationId,
    direction: 'out',
    senderType: 'member',
    senderMemberId: selectMemberId(state),
    kind: content.kind,
    body: content.body,
    createdAt: new Date(Date.now() + selectClockOffsetMs(state)).toISOString(),
    status: 'queued',
    isUnsent: true,
    content,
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
    const id = services.createId();
    dispatch(unsentMessageAdded(buildUnsentMessage(getState(), id, conversationId, content)));
    return dispatch(postUnsentMessage(id));
  };
}

/**
 * Resolves once the file at `uri` is stored and the message is shown. The upload then continues, and
 * `onResult` receives null on success, or the ApiError.
 */
export function sendAttachment(conversationId, { uri, ...attachment }, caption, onResult) {
  return async (dispatch, getState, { services }) => {
    const id = services.createId();
    const message = buildUnsentMessage(getState(), id, conversationId, {
      kind: attachment.kind,
      body: caption,
    });
    await services.media.storeAttachment(id, uri);
    dispatch(unsentMessageAdded({ ...message, attachment }));
    dispatch(postUnsentMessage(id)).then(onResult);
  };
}

/** The server treats a repeated id as the same message, so this is also Retry. */
export function postUnsentMessage(id) {
  return async (dispatch, getState, { request, runInOrder }) => {
    const dispatchInEpoch = bindDispatchToEpoch(dispatch, getState);
    const message = selectUnsentMessagesById(getState())[id];
    const { conversationId, content, attachment } = message;
    dispatch(unsentMessageChanged({ id, status: 'queued', errorCode: null }));
    try {
      // An upload runs outside the conversation's order, so that it blocks no later message.
      const mediaFields = attachment && { mediaId: await dispatch(ensureUploaded(message)) };
      const data = { ...content, ...mediaFields, id };
      const config = { method: 'POST', url: `/conversations/${conversationId}/messages`, data };
      dispatchInEpoch(messagesReceived([await runInOrder(conversationId, () => request(config))]));
      // After a reset the response is discarded, but the server has the message.
      dispatch(unsentMessageRemoved(id));
      return null;
    } catch (error) {
      dispatch(handleSendFailure(id, error));
      return error;
    }
  };
}

/** Resolves to the id of the message's file on the server. A retry reuses a completed upload. */
function ensureUploaded(message) {
  return async (dispatch) => {
    if (message.uploadedMediaId) return message.uploadedMediaId;
    const media = await dispatch(uploadAttachment(message));
    dispatch(unsentMessageChanged({ id: message.id, uploadedMediaId: media.id }));
    return media.id;
  };
}

function handleSendFailure(id, error) {
  return (dispatch, getState) => {
    const message = selectUnsentMessagesById(getState())[id];
    if (message?.kind === 'text' && error.code === 'window_closed') {
      const { conversationId, senderMemberId, body } = message;
      const text = joinWithDraft(getState(), conversationId, body);
      dispatch(unsentMessageRemoved(id));
      dispatch(draftChanged({ conversationId, text, memberId: senderMemberId }));
      return;
    }
    // The server deletes an upload that stays unsent for a day, so after a 404 Retry uploads again.
    const uploadChanges = error.status === 404 && { uploadedMediaId: null };
    dispatch(unsentMessageChanged({ id, status: 'failed', errorCode: error.code, ...uploadChanges }));
  };
}
