export function LearningsSettingsRow() {
  return null;
}
