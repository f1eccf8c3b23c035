export function getMessageSortKey({ createdAt, createdSequence }) {
  return { createdAt, createdSequence };
}

/** The server's order: `(createdAt, createdSequence)` descending. Takes messages or sort keys. */
export function compareMessages(a, b) {
  if (a.createdAt !== b.createdAt) return a.createdAt > b.createdAt ? -1 : 1;
  return b.createdSequence - a.createdSequence;
}
