export const KIND_NOUNS = { image: 'photo', video: 'video', document: 'document' };

/** In decimal units, rounded up so that a file past a limit never reads as the limit itself. The space is non-breaking. */
export function formatFileSize(sizeBytes) {
  if (sizeBytes <= 999_000) return `${Math.ceil(sizeBytes / 1000)}\u00a0kB`;
  return `${Math.ceil(sizeBytes / 100_000) / 10}\u00a0MB`;
}

export function getExtension(fileName) {
  return /\.([a-z0-9]{1,5})$/i.exec(fileName)?.[1].toUpperCase() ?? '';
}

/** For example "PDF · 240 kB". */
export function describeFile({ fileName, sizeBytes }) {
  return `${getExtension(fileName) || 'File'} · ${formatFileSize(sizeBytes)}`;
}

export function formatPlaybackTime(seconds) {
  const wholeSeconds = Number.isFinite(seconds) ? Math.round(seconds) : 0;
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
