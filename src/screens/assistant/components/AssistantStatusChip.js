export function AssistantStatusChip() {
  return null;
}
