import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useListNotesQuery } from '../../../api/notesApi';
import { selectCachedNotes } from '../../../store/cache/selectors';
import { notesCached } from '../../../store/cache/slices';

/** The conversation's `notes`, newest first: the cached ones until the `query` answers, or else undefined. */
export function useNotes(conversationId) {
  const dispatch = useDispatch();
  const query = useListNotesQuery(conversationId);
  const cachedNotes = useSelector((state) => selectCachedNotes(state, conversationId));
  const fetchedNotes = query.data;

  useEffect(() => {
    if (fetchedNotes && fetchedNotes !== cachedNotes)
      dispatch(notesCached({ conversationId, notes: fetchedNotes }));
  }, [dispatch, conversationId, fetchedNotes, cachedNotes]);

  return { query, notes: fetchedNotes ?? cachedNotes };
}
