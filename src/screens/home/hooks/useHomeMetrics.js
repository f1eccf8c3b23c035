import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useGetHomeMetricsQuery } from '../../../api/homeApi';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { retrySynchronization } from '../../../store/sync/thunks';

// No event is sent when a record ages out of the 7-day window.
const POLLING_INTERVAL_MS = 60_000;

export function useHomeMetrics() {
  const dispatch = useDispatch();
  const showError = useErrorToast();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const pollingInterval = isFocused && isOnline ? POLLING_INTERVAL_MS : 0;
  const { data: metrics, error, refetch } = useGetHomeMetricsQuery(undefined, { pollingInterval });

  async function refreshHome() {
    setIsRefreshing(true);
    dispatch(retrySynchronization());
    const result = await refetch();
    setIsRefreshing(false);
    // Without metrics, MetricTiles already shows the error.
    if (result.error && metrics) showError(result.error, { onRetry: refreshHome });
  }

  return { metrics, error, isRefreshing, refreshHome };
}
