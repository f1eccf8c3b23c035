import { useRef, useState } from 'react';

/**
 * Edits the `text` of an input together with its cursor. Spread `inputProps` on the input.
 * `selection` is controlled only until the next edit or move: Android's keyboard conflicts with a controlled one.
 */
export function useCursor(text, setText) {
  const rangeRef = useRef(null);
  const [selection, setSelection] = useState(undefined);

  function replaceText(newText, cursorIndex = newText.length) {
    rangeRef.current = { start: cursorIndex, end: cursorIndex };
    setSelection(rangeRef.current);
    setText(newText);
  }

  function insertText(insertedText) {
    const { start, end } = rangeRef.current ?? { start: text.length, end: text.length };
    const head = text.slice(0, start) + insertedText;
    replaceText(head + text.slice(end), head.length);
  }

  function onChangeText(newText) {
    setSelection(undefined);
    setText(newText);
  }

  function onSelectionChange({ nativeEvent }) {
    rangeRef.current = nativeEvent.selection;
    setSelection(undefined);
  }

  return { insertText, replaceText, inputProps: { value: text, selection, onChangeText, onSelectionChange } };
}
