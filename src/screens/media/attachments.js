import { formatFileSize, KIND_NOUNS } from './fileLabels';

export const MAX_SIZE_BYTES = { image: 5_000_000, video: 16_000_000, document: 100_000_000 };

async function convertToJpeg(mediaService, { uri, fileName }) {
  const stem = fileName?.replace(/\.[^.]*$/, '') || 'Photo';
  const photo = await mediaService.convertPhoto(uri);
  return { kind: 'image', mimeType: 'image/jpeg', fileName: `${stem}.jpg`, ...photo };
}

/** Turns a picked file into `{kind, uri, mimeType, fileName, sizeBytes, width?, height?}`. */
export async function prepareAttachment(mediaService, pickedFile) {
  const file = pickedFile.kind === 'image' ? await convertToJpeg(mediaService, pickedFile) : pickedFile;
  // The server names a file that has no name.
  return { ...file, fileName: file.fileName ?? '', sizeBytes: await mediaService.getFileSize(file.uri) };
}

/** Returns the user-facing error for a `sizeBytes` of 0 or past the limit of `kind`, or null. */
export function getSizeError({ kind, sizeBytes }) {
  const noun = KIND_NOUNS[kind];
  if (sizeBytes === 0) return `This ${noun} is empty.`;
  if (sizeBytes <= MAX_SIZE_BYTES[kind]) return null;
  return `This ${noun} is ${formatFileSize(sizeBytes)}. The limit is ${formatFileSize(MAX_SIZE_BYTES[kind])}.`;
}
