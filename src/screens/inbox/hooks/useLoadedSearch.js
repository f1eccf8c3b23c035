import { useMemo, useState } from 'react';

import { matchesConversation, parseSearchQuery } from '../../../utils/search';

/** Filters the loaded `rows` by contact name or number. It sends no request. */
export function useLoadedSearch(rows) {
  const [text, setText] = useState('');
  const query = useMemo(() => parseSearchQuery(text), [text]);
  const matches = useMemo(
    () => (query ? rows.filter((row) => matchesConversation(row, query)) : rows),
    [rows, query],
  );
  return { text, setText, query, matches };
}
