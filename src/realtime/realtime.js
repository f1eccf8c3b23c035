import { selectToken } from '../store/session/selectors';
import { selectSessionEpoch } from '../store/sync/selectors';
import { startSynchronizer } from './synchronizer';

/** Runs one synchronizer per session and studio. A renewed token keeps the running one. */
export function createRealtime(store, services) {
  let runningEpoch = null;
  let synchronizer = null;

  store.subscribe(() => {
    const state = store.getState();
    const currentEpoch = selectToken(state) ? selectSessionEpoch(state) : null;
    if (currentEpoch === runningEpoch) {
      synchronizer?.handleStateChange();
      return;
    }
    runningEpoch = currentEpoch;
    synchronizer?.stop();
    synchronizer = runningEpoch === null ? null : startSynchronizer(store, services);
  });

  return {
    retryNow: () => synchronizer?.retryNow(),
    sendFrame: (frame) => synchronizer?.sendFrame(frame),
  };
}
