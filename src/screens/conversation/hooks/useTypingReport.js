import { useRef } from 'react';
import { useDispatch } from 'react-redux';

import { sendTransientFrame } from '../../../store/sync/thunks';
import { TYPING_INTERVAL_MS } from '../../../store/typing/listeners';

/** Returns `reportTyping()`, which tells the teammates at most once per TYPING_INTERVAL_MS. */
export function useTypingReport(conversationId) {
  const dispatch = useDispatch();
  const lastReportTimeRef = useRef(0);

  return function reportTyping() {
    if (Date.now() - lastReportTimeRef.current < TYPING_INTERVAL_MS) return;
    lastReportTimeRef.current = Date.now();
    dispatch(sendTransientFrame({ type: 'typing', data: { conversationId } }));
  };
}
