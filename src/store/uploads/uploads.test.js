import { ADMIN, buildMessage, buildToken } from '../../testing/samples';
import { buildHttpError, createStubServer } from '../../testing/stubServer';
import { createStubServices } from '../../testing/stubServices';
import { createStore } from '../createStore';
import { selectUnsentMessagesById } from '../drafts/selectors';
import { unsentMessageRemoved } from '../drafts/slice';
import { postUnsentMessage, sendAttachment } from '../drafts/thunks';
import { sessionExpired, signedOut } from '../session/actions';
import { selectUploadPercent } from './selectors';
import { STALL_TIMEOUT_MS } from './thunks';

const SEND_ROUTE = 'POST /conversations/conversation-1/messages';
const PDF = {
  kind: 'document',
  uri: 'file:///1.pdf',
  mimeType: 'application/pdf',
  fileName: 'Timetable.pdf',
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const advanceTime = (durationMs = 10) => jest.advanceTimersByTimeAsync(durationMs);

/** Sends a PDF. Each upload stays in flight until the test calls `complete()` on its entry of `uploads`. */
async function startUpload() {
  const handleSend = jest.fn(({ data }) => buildMessage({ ...data, direction: 'out' }));
  const routes = { [SEND_ROUTE]: handleSend };
  const server = createStubServer({ member: ADMIN, conversations: [], messages: [], routes });
  const services = createStubServices({ server, token: buildToken(ADMIN) });
  const uploads = [];
  services.httpAdapter = (config) => {
    if (config.url !== '/media') return server.httpAdapter(config);
    return new Promise((resolve, reject) => {
      const data = { id: `media-${uploads.length + 1}` };
      config.signal.addEventListener('abort', () => reject({ code: 'ERR_CANCELED' }));
      uploads.push({ config, complete: () => resolve({ status: 201, data }) });
    });
  };
  const media = { ...services.media, storeAttachment: jest.fn(), createUploadPart: jest.fn(() => 'content') };
  const store = createStore({ ...services, media });
  await advanceTime();
  await store.dispatch(sendAttachment('conversation-1', PDF, 'This week'));
  await advanceTime();

  const [[id]] = media.storeAttachment.mock.calls;
  async function completeUpload() {
    uploads.at(-1).complete();
    await advanceTime();
  }
  async function retrySend() {
    store.dispatch(postUnsentMessage(id));
    await advanceTime();
  }
  const getMessage = () => selectUnsentMessagesById(store.getState())[id];
  return { id, store, media, uploads, handleSend, completeUpload, retrySend, getMessage };
}

test('an upload that keeps progressing has no timeout', async () => {
  const { id, store, uploads } = await startUpload();

  for (let step = 1; step <= 10; step += 1) {
    await advanceTime(STALL_TIMEOUT_MS - 1000);
    uploads[0].config.onUploadProgress({ progress: step / 20 });
  }

  expect(uploads[0].config.timeout).toBe(0);
  expect(selectUploadPercent(store.getState(), id)).toBe(50);
});

test('an upload without progress fails as stalled', async () => {
  const { getMessage } = await startUpload();

  await advanceTime(STALL_TIMEOUT_MS);

  expect(getMessage()).toMatchObject({ status: 'failed', errorCode: 'upload_stalled', body: 'This week' });
});

test('the local file is deleted once the message is sent', async () => {
  const { id, media, completeUpload } = await startUpload();
  expect(media.deleteAttachment).not.toHaveBeenCalled();

  await completeUpload();

  expect(media.deleteAttachment.mock.calls).toEqual([[id]]);
});

test('Retry after a lost response repeats the message id and not the upload', async () => {
  const { id, uploads, handleSend, completeUpload, retrySend } = await startUpload();
  handleSend.mockRejectedValueOnce({ code: 'ERR_NETWORK' });
  await completeUpload();

  await retrySend();

  const expectedData = { id, kind: 'document', body: 'This week', mediaId: 'media-1' };
  expect(handleSend.mock.calls.map(([{ data }]) => data)).toEqual([expectedData, expectedData]);
  expect(uploads).toHaveLength(1);
});

test('Retry uploads again when the server has deleted the upload', async () => {
  const { handleSend, completeUpload, retrySend } = await startUpload();
  handleSend.mockRejectedValueOnce(buildHttpError(404, 'not_found'));
  await completeUpload();

  await retrySend();
  await completeUpload();

  expect(handleSend.mock.lastCall[0].data.mediaId).toBe('media-2');
});

test('Retry reports a file that is no longer on the phone', async () => {
  const { media, retrySend, getMessage } = await startUpload();
  await advanceTime(STALL_TIMEOUT_MS);
  media.createUploadPart.mockReturnValue(null);

  await retrySend();

  expect(getMessage().errorCode).toBe('file_missing');
});

test('discarding a message aborts its upload', async () => {
  const { id, store, uploads } = await startUpload();

  store.dispatch(unsentMessageRemoved(id));

  expect(uploads[0].config.signal.aborted).toBe(true);
});

test('an expired session aborts the upload and keeps the message and its file', async () => {
  const { store, media, getMessage } = await startUpload();

  store.dispatch(sessionExpired());
  await advanceTime();

  expect(getMessage().status).toBe('failed');
  expect(media.deleteAttachment).not.toHaveBeenCalled();
});

test('sign-out deletes the unsent and the cached files', async () => {
  const { id, store, media } = await startUpload();

  store.dispatch(signedOut());

  expect(media.deleteAttachment).toHaveBeenCalledWith(id);
  expect(media.clearCache).toHaveBeenCalled();
});
