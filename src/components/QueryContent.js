import { Fragment, useDeferredValue } from 'react';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

const FIRST_RENDER_ITEM_COUNT = 20;

/** Renders the first `items` at once, and the others in a render that a touch can interrupt. */
function LoadedItems({ items, children }) {
  const isComplete = useDeferredValue(true, items.length <= FIRST_RENDER_ITEM_COUNT);
  return children(isComplete ? items : items.slice(0, FIRST_RENDER_ITEM_COUNT));
}

/**
 * The loading, failed and empty states of a list query. `items` is undefined until it has loaded;
 * `children(items)` renders it once it has any. `subject` names them, as in "quick replies".
 * `skeletonFrame` is a component that wraps the skeleton.
 */
export function QueryContent({
  query,
  items = query.data,
  subject,
  emptyState,
  skeletonFrame: SkeletonFrame = Fragment,
  children,
}) {
  if (items?.length > 0) return <LoadedItems items={items}>{children}</LoadedItems>;
  if (items) return <EmptyState {...emptyState} />;
  if (query.isError && !query.isFetching) {
    return <ErrorState title={`Couldn't load ${subject}`} error={query.error} onRetry={query.refetch} />;
  }
  return (
    <SkeletonFrame>
      <SkeletonRows label={`Loading ${subject}`} rowCount={4} avatarSize={0} />
    </SkeletonFrame>
  );
}
