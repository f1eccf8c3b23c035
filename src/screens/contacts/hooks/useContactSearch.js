import { useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useListContactsInfiniteQuery } from '../../../api/contactsApi';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { parseSearchQuery } from '../../../utils/search';

const DEBOUNCE_MS = 200;

/** The search field's text and its results. Each navigation with `params.search` replaces the text. */
export function useContactSearch({ archived }) {
  const { params } = useRoute();
  const [text, setText] = useState(params?.search ?? '');
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    setText(params?.search ?? text);
  }

  const search = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  const searchQuery = useMemo(() => parseSearchQuery(search), [search]);
  const contactsQuery = useListContactsInfiniteQuery({ search, archived });
  return { text, setText, search, searchQuery, contactsQuery };
}
