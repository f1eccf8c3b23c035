import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { ErrorState } from './ErrorState';
import { ListCell } from './ListCell';
import { PagingFooter } from './PagingFooter';

const getRowKey = (row) => row.id;
// Anchoring the first visible row would push a new first row off the screen.
const NO_SCROLL_ANCHORING = { disabled: true };

function LoadedList({ query, rows, ...props }) {
  const listRef = useRef(null);
  const [rowCountAtEnd, setRowCountAtEnd] = useState(0);
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useScrollToTop(listRef);

  // fetchNextPage does nothing during a refetch, and onEndReached does not fire a second time.
  const shouldFetch = rowCountAtEnd >= rows.length && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (shouldFetch) fetchNextPage();
  }, [shouldFetch, fetchNextPage]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      onEndReached={() => setRowCountAtEnd(rows.length)}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={<PagingFooter hasMore={hasNextPage} hasFailed={isError} onRetry={fetchNextPage} />}
      {...props}
    />
  );
}

/**
 * The rows of an infinite `query` with CURSOR_PAGING, or else `skeleton`, `emptyState` or an error.
 * `listKey` identifies the query's argument: a new one starts at the top. With `shouldKeepRows`, the rows
 * of the previous argument stay while the next ones load. Other props go to the FlashList.
 */
export function PagedList({
  query,
  listKey,
  shouldKeepRows,
  skeleton,
  emptyState,
  errorTitle,
  onRetry = query.refetch,
  ...props
}) {
  const isOnline = useIsOnline();
  const data = shouldKeepRows && !query.isError ? query.data : query.currentData;
  const rows = useMemo(() => data?.pages.flatMap((page) => page.results) ?? [], [data]);

  if (rows.length > 0 || query.hasNextPage)
    return <LoadedList key={listKey} query={query} rows={rows} {...props} />;
  if (!query.currentData && isOnline && !query.isError) return skeleton;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
      {query.currentData ? (
        emptyState
      ) : (
        <ErrorState title={errorTitle} error={query.error} onRetry={onRetry} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ placeholder: { flexGrow: 1 } });
