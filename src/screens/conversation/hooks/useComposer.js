import { useDispatch, useSelector } from 'react-redux';

import { useIsOnline } from '../../../hooks/useIsOnline';
import { selectDraftText } from '../../../store/drafts/selectors';
import { sendMessage, setDraftText } from '../../../store/drafts/thunks';
import { playActionHaptic } from '../../../utils/haptics';
import { getLengthError, isBlank, MAX_TEXT_LENGTH } from '../../../utils/textValidation';
import { useSendFailureToast } from './useSendFailureToast';
import { useTypingReport } from './useTypingReport';

export function useComposer({ conversation, onWindowClosed }) {
  const conversationId = conversation.id;
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const reportTyping = useTypingReport(conversationId);
  const reportSendResult = useSendFailureToast(conversation);
  const text = useSelector((state) => selectDraftText(state, conversationId));
  const body = text.trim();
  const lengthError = getLengthError(body, MAX_TEXT_LENGTH);

  function setText(newText) {
    dispatch(setDraftText(conversationId, newText));
    if (newText !== '') reportTyping();
  }

  async function sendText() {
    playActionHaptic();
    const result = dispatch(sendMessage(conversationId, { kind: 'text', body }));
    setText('');
    const error = await result;
    reportSendResult(error);
    if (error?.code === 'window_closed') onWindowClosed();
  }

  return { text, setText, sendText, lengthError, canSend: isOnline && !isBlank(body) && !lengthError };
}
