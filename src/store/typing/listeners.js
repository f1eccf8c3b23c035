import { nanoid } from '@reduxjs/toolkit';

import { selectMemberId } from '../session/selectors';
import { transientFrameReceived } from '../sync/actions';
import { typingExpired, typingReported } from './slice';

/** A member who keeps typing sends a frame this often. */
export const TYPING_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 2 * TYPING_INTERVAL_MS;

export function addTypingListeners(startListening) {
  startListening({
    actionCreator: transientFrameReceived,
    effect: async ({ payload: { type, data } }, { dispatch, getState, delay }) => {
      if (type !== 'typing' || data.memberId === selectMemberId(getState())) return;
      const frameId = nanoid();
      dispatch(typingReported({ ...data, frameId }));
      await delay(TYPING_TIMEOUT_MS);
      dispatch(typingExpired(frameId));
    },
  });
}
