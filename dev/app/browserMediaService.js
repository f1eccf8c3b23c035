// A browser has no file system, share sheet or frame grabber. The pickers and players are Expo's own.
const STORE_NAME = 'files';

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Runs one request on the outbox, which is in IndexedDB so that it survives a reload. */
async function accessOutbox(createRequest) {
  const openRequest = indexedDB.open('foyer.outbox');
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await waitForRequest(openRequest);
  const store = database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
  return waitForRequest(createRequest(store)).finally(() => database.close());
}

const readAttachment = (messageId) => accessOutbox((store) => store.get(messageId));

async function fetchBlob(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The file request answered ${response.status}.`);
  return response.blob();
}

function loadVideoPoster(messageId, videoUri) {
  const video = Object.assign(document.createElement('video'), { crossOrigin: 'anonymous', src: videoUri });
  return new Promise((resolve, reject) => {
    video.onerror = () => reject(new Error(video.error.message));
    video.onloadeddata = () => Object.assign(video, { currentTime: 0.01 });
    video.onseeked = () => {
      const size = { width: video.videoWidth, height: video.videoHeight };
      const canvas = Object.assign(document.createElement('canvas'), size);
      canvas.getContext('2d').drawImage(video, 0, 0);
      resolve(canvas.toDataURL('image/jpeg'));
    };
  });
}

async function shareFile({ fileName }, getUrl) {
  const href = URL.createObjectURL(await fetchBlob(await getUrl()));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export function createBrowserMediaService(deviceMedia) {
  return {
    ...deviceMedia,
    // Expo's web picker ignores the site's camera permission.
    async pickFile(source) {
      if (
        source.endsWith('Camera') &&
        (await navigator.permissions.query({ name: 'camera' })).state === 'denied'
      )
        throw Object.assign(new Error('The camera permission is denied.'), { code: 'camera_denied' });
      return deviceMedia.pickFile(source);
    },
    openSettings: () => alert('On a phone, this opens the system settings of Foyer.'),
    getFileSize: async (uri) => (await fetchBlob(uri)).size,
    async storeAttachment(messageId, uri) {
      const blob = await fetchBlob(uri);
      await accessOutbox((store) => store.put(blob, messageId));
    },
    async getAttachmentUri(messageId) {
      const blob = await readAttachment(messageId);
      return blob ? URL.createObjectURL(blob) : null;
    },
    async createUploadPart(messageId, mimeType) {
      const blob = await readAttachment(messageId);
      return blob ? new File([blob], 'file', { type: mimeType }) : null;
    },
    deleteAttachment: (messageId) => accessOutbox((store) => store.delete(messageId)),
    loadVideoPoster,
    shareFile,
    clearCache() {},
  };
}
