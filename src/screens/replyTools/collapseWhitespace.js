/** `text` on one line, trimmed, with each run of whitespace replaced by one space. */
export function collapseWhitespace(text) {
  return text.trim().replace(/\s+/g, ' ');
}
