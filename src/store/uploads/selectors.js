/** Undefined unless the message's file is being uploaded. */
export const selectUploadPercent = (state, messageId) => state.uploads[messageId];
