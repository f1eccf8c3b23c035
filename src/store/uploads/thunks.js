import { addListener } from '@reduxjs/toolkit';

import { selectUploadPercent } from './selectors';
import { uploadEnded, uploadProgressed, uploadStarted } from './slice';

export const STALL_TIMEOUT_MS = 30_000;
// After the last byte, while the network buffers drain and the server writes the file to its storage.
const RESPONSE_TIMEOUT_MS = 120_000;

function createUploadError(code, message) {
  return { status: 0, code, message };
}

function createStallTimer(onStall) {
  let timer;
  const stallTimer = {
    hasFired: false,
    stop: () => clearTimeout(timer),
    restart(timeoutMs) {
      clearTimeout(timer);
      timer = setTimeout(() => {
        stallTimer.hasFired = true;
        onStall();
      }, timeoutMs);
    },
  };
  return stallTimer;
}

async function buildForm(mediaService, { id, attachment }) {
  const filePart = await mediaService.createUploadPart(id, attachment.mimeType);
  if (!filePart) throw createUploadError('file_missing', `The outbox has no file for message ${id}.`);
  const form = new FormData();
  form.append('kind', attachment.kind);
  form.append('fileName', attachment.fileName);
  form.append('file', filePart);
  return form;
}

/** Uploads the file of an unsent message. Resolves to the Media, or rejects with an ApiError. */
export function uploadAttachment(message) {
  return async (dispatch, getState, { request, services }) => {
    const messageId = message.id;
    const controller = new AbortController();
    const stallTimer = createStallTimer(() => controller.abort());
    dispatch(uploadStarted(messageId));
    const unsubscribe = dispatch(
      addListener({
        predicate: (action, state) => selectUploadPercent(state, messageId) === undefined,
        effect: () => controller.abort(),
      }),
    );

    function handleProgress({ progress = 0 }) {
      stallTimer.restart(progress < 1 ? STALL_TIMEOUT_MS : RESPONSE_TIMEOUT_MS);
      dispatch(uploadProgressed({ messageId, percent: Math.floor(progress * 100) }));
    }

    try {
      const data = await buildForm(services.media, message);
      stallTimer.restart(STALL_TIMEOUT_MS);
      const options = { timeout: 0, signal: controller.signal, onUploadProgress: handleProgress };
      return await request({ method: 'POST', url: '/media', data, ...options });
    } catch (error) {
      throw stallTimer.hasFired ? createUploadError('upload_stalled', 'The upload made no progress.') : error;
    } finally {
      stallTimer.stop();
      unsubscribe();
      dispatch(uploadEnded(messageId));
    }
  };
}
