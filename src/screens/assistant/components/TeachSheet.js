export function TeachSheet() {
  return null;
}
