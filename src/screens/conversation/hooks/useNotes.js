import { useEffect, useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { useListNotesInfiniteQuery } from '../../../api/notesApi';
import { selectCachedNotes } from '../../../store/cache/selectors';
import { notesCached } from '../../../store/cache/slices';

const MAX_CACHED_NOTE_COUNT = 100;

/** The loaded `notes`, newest first: the cached ones until the infinite `query` answers, or else undefined. */
export function useNotes(conversationId) {
  const dispatch = useDispatch();
  const query = useListNotesInfiniteQuery(conversationId);
  const cachedNotes = useSelector((state) => selectCachedNotes(state, conversationId));
  const pages = query.data?.pages;
  const fetchedNotes = useMemo(() => pages?.flatMap(({ results }) => results), [pages]);

  useEffect(() => {
    const notes = fetchedNotes?.slice(0, MAX_CACHED_NOTE_COUNT);
    if (notes && !shallowEqual(notes, cachedNotes)) dispatch(notesCached({ conversationId, notes }));
  }, [dispatch, conversationId, fetchedNotes, cachedNotes]);

  return { query, notes: fetchedNotes ?? cachedNotes };
}
