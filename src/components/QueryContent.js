import { Fragment } from 'react';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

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
  if (items) return items.length > 0 ? children(items) : <EmptyState {...emptyState} />;
  if (query.isError && !query.isFetching) {
    return <ErrorState title={`Couldn't load ${subject}`} error={query.error} onRetry={query.refetch} />;
  }
  return (
    <SkeletonFrame>
      <SkeletonRows label={`Loading ${subject}`} rowCount={4} avatarSize={0} />
    </SkeletonFrame>
  );
}
