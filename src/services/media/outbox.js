// The files of unsent messages. The system empties the pickers' cache directory, but not this one.
// They are found by message id, because iOS changes the app's absolute paths on an update.
import { Directory, File, Paths } from 'expo-file-system';

function getDirectory(messageId) {
  return new Directory(Paths.document, 'outbox', messageId);
}

function findFile(messageId) {
  const directory = getDirectory(messageId);
  return directory.exists ? directory.list()[0] : undefined;
}

export async function getFileSize(uri) {
  return new File(uri).size;
}

export async function storeAttachment(messageId, uri) {
  const directory = getDirectory(messageId);
  directory.create({ intermediates: true, idempotent: true });
  await new File(uri).move(directory);
}

/** Resolves to null when the file is gone. */
export async function getAttachmentUri(messageId) {
  return findFile(messageId)?.uri ?? null;
}

/** Resolves to a FormData value, or to null when the file is gone. */
export async function createUploadPart(messageId, mimeType) {
  const file = findFile(messageId);
  return file ? { uri: file.uri, name: 'file', type: mimeType } : null;
}

export function deleteAttachment(messageId) {
  const directory = getDirectory(messageId);
  if (directory.exists) directory.delete();
}
