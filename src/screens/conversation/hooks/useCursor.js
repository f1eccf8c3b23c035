import { useRef, useState } from 'react';

import { removeLastGrapheme } from '../emojis';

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

  function splitAtSelection() {
    const { start, end } = rangeRef.current ?? { start: text.length, end: text.length };
    return { head: text.slice(0, start), selectedText: text.slice(start, end), tail: text.slice(end) };
  }

  function insertText(insertedText) {
    const { head, tail } = splitAtSelection();
    replaceText(head + insertedText + tail, head.length + insertedText.length);
  }

  function deleteBackward() {
    const { head, selectedText, tail } = splitAtSelection();
    const newHead = selectedText ? head : removeLastGrapheme(head);
    replaceText(newHead + tail, newHead.length);
  }

  function onChangeText(newText) {
    setSelection(undefined);
    setText(newText);
  }

  function onSelectionChange({ nativeEvent }) {
    rangeRef.current = nativeEvent.selection;
    setSelection(undefined);
  }

  return {
    insertText,
    deleteBackward,
    replaceText,
    inputProps: { value: text, selection, onChangeText, onSelectionChange },
  };
}
