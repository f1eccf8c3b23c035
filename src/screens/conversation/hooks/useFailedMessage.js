import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useConfirm } from '../../../components/ConfirmProvider';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { unsentMessageRemoved } from '../../../store/drafts/slice';
import { postUnsentMessage } from '../../../store/drafts/thunks';
import { retryFailedMessage } from '../../../store/messages/thunks';

const DISCARD_MESSAGE_CONFIRMATION = {
  title: 'Discard this message?',
  message: "You won't be able to retry it.",
  confirmLabel: 'Discard',
};

/** The actions of a failed `message`. Only one that `isUnsent` can be discarded: the server has the others. */
export function useFailedMessage({ id, isUnsent }, onWindowClosed) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const [isRetrying, setIsRetrying] = useState(false);

  /** Resolves like `postUnsentMessage`: to null, or to the ApiError. */
  async function requeueMessage() {
    try {
      await dispatch(retryFailedMessage(id));
      return null;
    } catch (error) {
      showError(error);
      return error;
    }
  }

  async function retryMessage() {
    setIsRetrying(true);
    const error = await (isUnsent ? dispatch(postUnsentMessage(id)) : requeueMessage());
    setIsRetrying(false);
    if (error?.code === 'window_closed') onWindowClosed();
  }

  async function discardMessage() {
    if (await confirm(DISCARD_MESSAGE_CONFIRMATION)) dispatch(unsentMessageRemoved(id));
  }

  return { isRetrying, retryMessage, discardMessage };
}
