export function CorrectAnswerSheet() {
  return null;
}
