export function PauseAssistantSheet() {
  return null;
}
