import { useDispatch, useSelector } from 'react-redux';

import { useIsOnline } from '../../../hooks/useIsOnline';
import { selectDraftText } from '../../../store/drafts/selectors';
import { sendMessage, setDraftText } from '../../../store/drafts/thunks';
import { playActionHaptic } from '../../../utils/haptics';

export const MAX_TEXT_LENGTH = 4096;

export function useComposer({ conversationId, onWindowClosed }) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const text = useSelector((state) => selectDraftText(state, conversationId));
  const body = text.trim();
  // Code points, as the server counts them.
  const excessLength = Math.max([...body].length - MAX_TEXT_LENGTH, 0);
  const setText = (newText) => dispatch(setDraftText(conversationId, newText));

  async function sendText() {
    playActionHaptic();
    const result = dispatch(sendMessage(conversationId, { kind: 'text', body }));
    setText('');
    if ((await result)?.code === 'window_closed') onWindowClosed();
  }

  return { text, setText, sendText, excessLength, canSend: isOnline && body !== '' && excessLength === 0 };
}
