import { createSlice } from '@reduxjs/toolkit';

import { unsentMessageRemoved } from '../drafts/slice';

function removeUpload(state, { payload: messageId }) {
  delete state[messageId];
}

/** The percentage sent of each upload in flight, by message id. Removing an entry aborts its request. */
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {},
  reducers: {
    uploadStarted(state, { payload: messageId }) {
      state[messageId] = 0;
    },
    uploadProgressed(state, { payload: { messageId, percent } }) {
      if (messageId in state) state[messageId] = percent;
    },
    uploadEnded: removeUpload,
  },
  extraReducers: (builder) => builder.addCase(unsentMessageRemoved, removeUpload),
});

export const { uploadStarted, uploadProgressed, uploadEnded } = uploadsSlice.actions;
