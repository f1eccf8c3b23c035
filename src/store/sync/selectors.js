export const selectSync = (state) => state.sync;
export const selectEpoch = (state) => state.sync.epoch;
export const selectSessionEpoch = (state) => state.sync.sessionEpoch;

/** 'connecting' (the first attempt), 'connected' or 'reconnecting'. */
export const selectConnectionStatus = (state) => state.sync.connectionStatus;

/** Whether an event is known to be missing, and no request that would fetch it is due. */
export function selectHasGap({ sync }) {
  return !sync.isResetRequired && !sync.isResyncRequired && sync.highestSequence > sync.syncedSequence;
}
