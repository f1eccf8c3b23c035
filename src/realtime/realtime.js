import { selectClaims } from '../store/session/selectors';
import { startSynchronizer } from './synchronizer';

/** Runs one synchronizer per session and studio. A renewed token keeps the running one. */
export function createRealtime(store, services) {
  let sessionKey = null;
  let synchronizer = null;

  store.subscribe(() => {
    const claims = selectClaims(store.getState());
    const currentSessionKey = claims && `${claims.sessionId}:${claims.memberId}`;
    if (currentSessionKey === sessionKey) {
      synchronizer?.handleStateChange();
      return;
    }
    sessionKey = currentSessionKey;
    synchronizer?.stop();
    synchronizer = sessionKey ? startSynchronizer(store, services) : null;
  });

  return {
    retryNow: () => synchronizer?.retryNow(),
    sendFrame: (frame) => synchronizer?.sendFrame(frame),
  };
}
