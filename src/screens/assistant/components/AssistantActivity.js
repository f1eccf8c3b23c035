export function AssistantActivity() {
  return null;
}
