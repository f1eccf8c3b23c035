import { selectEpoch } from './selectors';

/** Call before a request. The returned dispatch discards its action after a reset or a session change. */
export function bindDispatchToEpoch(dispatch, getState) {
  const epoch = selectEpoch(getState());
  return function dispatchInEpoch(action) {
    if (selectEpoch(getState()) === epoch) dispatch(action);
  };
}
