const PLACEHOLDERS = { sticker: '🧘', location: '📍' };

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

export function getFileKind({ type }) {
  const [category] = type.split('/');
  return ['image', 'video', 'audio'].includes(category) ? category : 'document';
}

/** Stores the file in the gateway, and resolves to the `media` of an inbound message. */
export async function uploadFile(file) {
  const query = new URLSearchParams({ fileName: file.name, mimeType: file.type });
  const headers = { 'content-type': 'application/octet-stream' };
  return (await fetch(`control/media?${query}`, { method: 'POST', headers, body: file })).json();
}

/** Returns an element, or a string for a message without a file. */
export function renderAttachment({ kind, media }) {
  if (!media) return PLACEHOLDERS[kind] ?? '';
  const url = media.url ?? `control/media/${media.id}`;
  if (kind === 'image') return createElement('img', { src: url, alt: media.fileName });
  if (kind === 'document') return createElement('a', { href: url, textContent: media.fileName });
  return createElement(kind, { src: url, controls: true, ariaLabel: media.fileName });
}
