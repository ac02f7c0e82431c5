import { useState } from 'react';

interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** The props of a refresh control. Unlike `isRefetching`, they ignore background requests. */
export function usePullToRefresh(
  refresh: () => Promise<unknown>,
): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    refresh().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
