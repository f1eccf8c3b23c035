import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectHasListFailed, selectList, selectListRows } from '../store/conversations/selectors';
import { listOpened, nextPageRequested } from '../store/conversations/slice';
import { retrySynchronization } from '../store/sync/thunks';

/** Opens a live list of conversations. `listKey` is described in `store/conversations/listKeys`. */
export function useConversationList(listKey) {
  const dispatch = useDispatch();
  const rows = useSelector((state) => selectListRows(state, listKey));
  const { isLoaded, nextCursor, isNextPageRequested } = useSelector((state) => selectList(state, listKey));
  const hasFailed = useSelector((state) => selectHasListFailed(state, listKey));

  useEffect(() => {
    dispatch(listOpened(listKey));
  }, [dispatch, listKey]);

  const loadMore = useCallback(() => {
    dispatch(isLoaded ? nextPageRequested(listKey) : retrySynchronization());
  }, [dispatch, isLoaded, listKey]);

  return {
    rows,
    isLoaded,
    hasFailed,
    hasMore: nextCursor !== null,
    isLoadingMore: isNextPageRequested,
    loadMore,
  };
}
