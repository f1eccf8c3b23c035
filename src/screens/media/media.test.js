import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, navigateTo, pressControl, renderApp } from '../../testing/renderApp';
import { buildConversation, buildMessage } from '../../testing/samples';

const SEND_ROUTE = 'POST /conversations/conversation-1/messages';
const PDF = { kind: 'document', mimeType: 'application/pdf', fileName: 'Timetable.pdf' };
const STORED_PDF = { ...PDF, id: 'media-1', status: 'ready', sizeBytes: 240_000 };
const STORED_PHOTO = {
  ...STORED_PDF,
  kind: 'image',
  width: 800,
  height: 600,
  url: 'https://foyer.example/file',
  thumbnailUrl: 'https://foyer.example/thumbnail',
};

const confirmMessage = ({ data }) =>
  buildMessage({ ...data, direction: 'out', senderType: 'member', media: STORED_PDF, version: 200 });

function createMediaService() {
  return {
    pickFile: jest.fn(async () => ({ ...PDF, uri: 'file:///cache/1.pdf' })),
    convertPhoto: async () => ({ uri: 'file:///cache/1.jpg', width: 800, height: 600 }),
    getFileSize: async () => 240_000,
    storeAttachment: jest.fn(async () => {}),
    getAttachmentUri: async () => 'file:///outbox/1.pdf',
    createUploadPart: jest.fn(async () => 'content'),
    deleteAttachment: jest.fn(),
    openSettings: jest.fn(),
    startAudio: jest.fn(() => ({ release: jest.fn() })),
  };
}

async function renderConversation({ messages = [buildMessage()] } = {}) {
  const media = createMediaService();
  const { server } = await renderApp({
    conversations: [buildConversation()],
    messages,
    routes: { 'POST /media': STORED_PDF, 'GET /media/media-1': STORED_PHOTO, [SEND_ROUTE]: confirmMessage },
    services: { media },
  });
  await navigateTo('Conversation', { conversationId: 'conversation-1' });
  return { server, media };
}

async function chooseSource(label) {
  await pressControl('button', 'Attach');
  await pressControl('button', label);
}

test('a document is sent with its caption', async () => {
  const { server } = await renderConversation();
  await chooseSource('Document');

  fireEvent.changeText(screen.getByLabelText('Caption'), ' This week ');
  await pressControl('button', 'Send document');

  expect(server.listRequests(SEND_ROUTE)[0].data).toMatchObject({ mediaId: 'media-1', body: 'This week' });
  expect(screen.getByRole('button', { name: 'Open Timetable.pdf' })).toBeOnTheScreen();
});

test('a denied camera permission shows a notice that opens the settings', async () => {
  const { media } = await renderConversation();
  media.pickFile.mockRejectedValue({ code: 'camera_denied' });

  await chooseSource('Camera');
  await pressControl('button', 'Open settings');

  expect(screen.getByText("Foyer can't use the camera")).toBeOnTheScreen();
  expect(media.openSettings).toHaveBeenCalled();
});

test('a caption past 1,024 characters is refused with the limit', async () => {
  const { media } = await renderConversation();
  await chooseSource('Document');

  fireEvent.changeText(screen.getByLabelText('Caption'), 'a'.repeat(1025));
  await pressControl('button', 'Send document');

  expect(screen.getByText('The limit is 1,024 characters. Remove 1.')).toBeOnTheScreen();
  expect(media.storeAttachment).not.toHaveBeenCalled();
});

test('a photo opens in the viewer', async () => {
  await renderConversation({ messages: [buildMessage({ kind: 'image', media: STORED_PHOTO })] });

  await pressControl('button', 'Open photo');

  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

test('Back from the preview lists the sources again', async () => {
  await renderConversation();
  await chooseSource('Document');

  await pressControl('button', 'Back');

  expect(await screen.findByRole('button', { name: 'Library' })).toBeOnTheScreen();
});

test.each(['Close', 'Back'])('%s asks before it discards a photo from the camera', async (label) => {
  const { media } = await renderConversation();
  media.pickFile.mockResolvedValue({ kind: 'image', uri: 'file:///camera/1.jpg' });
  await chooseSource('Camera');

  await pressControl('button', label);
  expect(screen.getByText('Discard this photo?')).toBeOnTheScreen();
  await pressControl('button', 'Keep editing');

  expect(screen.getByRole('button', { name: 'Send photo' })).toBeOnTheScreen();
});

test('Close asks before it discards a caption', async () => {
  await renderConversation();
  await chooseSource('Document');
  fireEvent.changeText(screen.getByLabelText('Caption'), 'This week');
  await advanceTime();

  await pressControl('button', 'Close');

  expect(screen.getByText('Discard this document?')).toBeOnTheScreen();
});

test('a voice note that fails during playback can be played again', async () => {
  const voiceNote = buildMessage({ kind: 'audio', media: { ...STORED_PDF, kind: 'audio' } });
  const { media } = await renderConversation({ messages: [voiceNote] });
  await pressControl('button', 'Play voice note');
  const [, reportStatus] = media.startAudio.mock.lastCall;

  act(() => reportStatus({ isLoaded: true, playing: true, currentTime: 1, duration: 8 }));
  act(() => reportStatus({ error: 'Source error', duration: 8 }));

  expect(screen.getByRole('button', { name: 'Play voice note' })).toBeOnTheScreen();
});
