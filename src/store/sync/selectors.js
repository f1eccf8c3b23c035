export const selectSync = (state) => state.sync;
export const selectEpoch = (state) => state.sync.epoch;

/** 'connecting' (the first attempt), 'connected' or 'reconnecting'. */
export const selectConnectionStatus = (state) => state.sync.connectionStatus;

export const selectHasGap = ({ sync }) => !sync.isResetRequired && sync.highestSequence > sync.syncedSequence;
