// Files derived from a message's media, in a directory that the system may empty at any time.
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { createVideoPlayer } from 'expo-video';

import { convertPhoto } from './photos';

const POSTER_SIZE = { maxWidth: 720, maxHeight: 720 };
// File systems limit a name to 255 bytes, and a character takes up to four.
const MAX_NAME_LENGTH = 60;

function getRootDirectory() {
  return new Directory(Paths.cache, 'media');
}

/** Returns the cached file, calling `createFile(directory)` first if there is none. */
async function getOrCreateFile(directoryName, fileName, createFile) {
  const directory = new Directory(getRootDirectory(), directoryName);
  directory.create({ intermediates: true, idempotent: true });
  const file = new File(directory, fileName);
  // The file gets its name only when it is complete.
  if (!file.exists) await (await createFile(directory)).move(file, { overwrite: true });
  return file;
}

function waitUntilReady(player) {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(error?.message));
    });
  });
}

/** Resolves to the URI of an image of the video's first frame. */
export async function loadVideoPoster(messageId, videoUri) {
  const poster = await getOrCreateFile(messageId, 'poster.jpg', async () => {
    const player = createVideoPlayer(null);
    try {
      await Promise.all([waitUntilReady(player), player.replaceAsync(videoUri)]);
      const [frame] = await player.generateThumbnailsAsync([0], POSTER_SIZE);
      return new File((await convertPhoto(frame)).uri);
    } finally {
      player.release();
    }
  });
  return poster.uri;
}

/** Keeps the end of the name, since other apps choose a viewer by its extension. */
function buildLocalName(fileName) {
  return [...fileName.replace(/["#%*/:<>?[\\\]^`{|}]/g, '_')].slice(-MAX_NAME_LENGTH).join('');
}

/** Opens the share sheet with the file, which is downloaded from `await getUrl()` unless it is cached. */
export async function shareFile({ id, fileName, mimeType }, getUrl) {
  const file = await getOrCreateFile(id, buildLocalName(fileName), async (directory) =>
    File.downloadFileAsync(await getUrl(), new File(directory, '.partial'), { idempotent: true }),
  );
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

export async function clearCache() {
  const directory = getRootDirectory();
  if (directory.exists) directory.delete();
  await Image.clearDiskCache();
}
