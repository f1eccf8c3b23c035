export function AssistantSettingsRow() {
  return null;
}
