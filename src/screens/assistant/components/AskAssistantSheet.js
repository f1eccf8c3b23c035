export function AskAssistantSheet() {
  return null;
}
