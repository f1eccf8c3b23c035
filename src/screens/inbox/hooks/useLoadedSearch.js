import { useDeferredValue, useMemo, useState } from 'react';

import { matchesConversation, parseSearchQuery } from '../../../utils/search';

/** Filters the loaded `rows` by contact name or number. It sends no request. */
export function useLoadedSearch(rows) {
  const [text, setText] = useState('');
  // The field updates first. The rows follow in a render that the next keystroke can interrupt.
  const deferredText = useDeferredValue(text);
  const query = useMemo(() => parseSearchQuery(deferredText), [deferredText]);
  const matches = useMemo(
    () => (query ? rows.filter((row) => matchesConversation(row, query)) : rows),
    [rows, query],
  );
  return { text, setText, query, matches };
}
