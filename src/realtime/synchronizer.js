import { selectIsForeground, selectIsOnline } from '../store/device/slice';
import { sessionExpired } from '../store/session/actions';
import { selectToken } from '../store/session/selectors';
import { selectEpoch, selectHasGap } from '../store/sync/selectors';
import { connectionLost, connectionOpened, resyncRequired } from '../store/sync/slice';
import { receiveFrames } from '../store/sync/thunks';
import { createRequestScheduler } from './requestScheduler';
import { listRequiredRequests } from './requiredRequests';
import { openSocketConnection } from './socketConnection';

// Events that two server processes publish can arrive out of order, so a gap gets this long to close.
const GAP_TIMEOUT_MS = 500;

/** Keeps the store equal to the server for one session. Call `handleStateChange` after each action. */
export function startSynchronizer({ dispatch, getState }, { apiUrl, createSocket }) {
  let isStopped = false;
  let isPassQueued = false;
  let gapTimer = null;
  let previousState = getState();
  let socketToken = null;

  const scheduler = createRequestScheduler(queuePass);
  const connection = openSocketConnection({
    createSocket: () => {
      socketToken = selectToken(getState());
      return createSocket(`${apiUrl.replace(/^http/, 'ws')}/ws?token=${socketToken}`);
    },
    onFrames: (frames) => dispatch(receiveFrames(frames)),
    onLoss: () => dispatch(connectionLost()),
    onUnauthorized: () => {
      // The expiry of the socket's token says nothing about a token that was renewed since.
      if (socketToken === selectToken(getState())) dispatch(sessionExpired());
      else connection.dropSocket();
    },
    onOpen: () => {
      scheduler.clearBackoffs();
      dispatch(connectionOpened());
    },
  });

  // A pass dispatches, so it runs after the current dispatch and not inside it.
  function queuePass() {
    if (isPassQueued) return;
    isPassQueued = true;
    Promise.resolve().then(sendRequiredRequests);
  }

  function sendRequiredRequests() {
    isPassQueued = false;
    const state = getState();
    if (isStopped || !selectIsOnline(state)) return;
    for (const [key, thunk] of Object.entries(listRequiredRequests(state))) {
      // A request of an earlier epoch will be discarded, so it must not block its successor.
      scheduler.runRequest(`${selectEpoch(state)}:${key}`, () => dispatch(thunk));
    }
  }

  function updateGapTimer(hasGap) {
    if (hasGap) {
      gapTimer ??= setTimeout(() => {
        gapTimer = null;
        dispatch(resyncRequired());
      }, GAP_TIMEOUT_MS);
    } else {
      clearTimeout(gapTimer);
      gapTimer = null;
    }
  }

  function retryNow() {
    scheduler.clearBackoffs();
    connection.reconnectNow();
    queuePass();
  }

  function handleStateChange() {
    const [state, oldState] = [getState(), previousState];
    previousState = state;
    const hasTurnedOn = (selectFlag) => selectFlag(state) && !selectFlag(oldState);
    updateGapTimer(selectHasGap(state));
    queuePass();
    if (hasTurnedOn(selectIsOnline) || hasTurnedOn(selectIsForeground)) {
      scheduler.clearBackoffs();
      // A suspended app can lose its socket with no close event, which only the silence timeout would show.
      connection.replaceSocket();
    } else if (selectIsOnline(oldState) && !selectIsOnline(state)) {
      connection.dropSocket();
    }
  }

  function stop() {
    isStopped = true;
    updateGapTimer(false);
    scheduler.clearBackoffs();
    connection.close();
  }

  queuePass();
  return { handleStateChange, retryNow, stop, sendFrame: connection.sendFrame };
}
