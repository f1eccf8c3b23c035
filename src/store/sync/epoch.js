import { createOrderedRunner } from '../../utils/orderedRunner';
import { selectEpoch, selectSessionEpoch } from './selectors';

/** Call before a request. The returned dispatch discards its action after a reset or a session change. */
export function bindDispatchToEpoch(dispatch, getState) {
  const epoch = selectEpoch(getState());
  return function dispatchInEpoch(action) {
    if (selectEpoch(getState()) === epoch) dispatch(action);
  };
}

const SESSION_CHANGED_ERROR = {
  status: 0,
  code: 'session_changed',
  message: 'The session changed while the request was queued.',
};

/**
 * Returns `runInOrder(key, task)` with separate queues per session. A task that is still queued when its
 * session ends rejects with an ApiError: it would be sent with another member's or another studio's token.
 */
export function createSessionRunner(getState) {
  const runInOrder = createOrderedRunner();
  return function runInSessionOrder(key, task) {
    const sessionEpoch = selectSessionEpoch(getState());
    return runInOrder(`${sessionEpoch}:${key}`, () =>
      selectSessionEpoch(getState()) === sessionEpoch ? task() : Promise.reject(SESSION_CHANGED_ERROR),
    );
  };
}
