export function AttachSheet() {
  return null;
}
