export function MediaMessageContent() {
  return null;
}
