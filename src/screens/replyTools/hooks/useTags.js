import { useSelector } from 'react-redux';

import { useListTagsQuery } from '../../../api/directoryApi';
import { selectTags } from '../../../store/directory/selectors';

/** The `query` and `items` for QueryContent. The stored tags show until the query answers. */
export function useTags() {
  const query = useListTagsQuery();
  const storedTags = useSelector(selectTags);
  return { query, items: storedTags.length > 0 ? storedTags : query.data };
}
