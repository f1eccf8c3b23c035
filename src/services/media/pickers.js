import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerControllerQualityType,
  VideoExportPreset,
} from 'expo-image-picker';

// iOS only. Without them it hands over HEVC at full resolution, which reaches 16 MB within seconds.
const VIDEO_OPTIONS = {
  videoExportPreset: VideoExportPreset.MediumQuality,
  videoQuality: UIImagePickerControllerQualityType.Medium,
};

function describeVisualAsset({ canceled, assets }) {
  if (canceled) return null;
  const [{ type, uri, mimeType, fileName, width, height }] = assets;
  if (type !== 'video') return { kind: 'image', uri, fileName };
  return { kind: 'video', uri, mimeType: mimeType ?? 'video/mp4', fileName, width, height };
}

async function openCamera(mediaType) {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw Object.assign(new Error('The camera permission is denied.'), { code: 'camera_denied' });
  return describeVisualAsset(await launchCameraAsync({ mediaTypes: [mediaType], ...VIDEO_OPTIONS }));
}

// The system's picker needs no permission.
async function openLibrary() {
  const options = { mediaTypes: ['images', 'videos'], shouldDownloadFromNetwork: true, ...VIDEO_OPTIONS };
  return describeVisualAsset(await launchImageLibraryAsync(options));
}

async function openDocuments() {
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) return null;
  const [{ uri, mimeType, name }] = assets;
  return { kind: 'document', uri, mimeType: mimeType || 'application/octet-stream', fileName: name };
}

// Android's camera opens for either photos or videos, so they are two sources.
const PICKERS = {
  photoCamera: () => openCamera('images'),
  videoCamera: () => openCamera('videos'),
  library: openLibrary,
  documents: openDocuments,
};

/** Resolves to `{kind, uri, fileName?, mimeType?, width?, height?}`, or to null when the user cancels. */
export function pickFile(source) {
  return PICKERS[source]();
}
