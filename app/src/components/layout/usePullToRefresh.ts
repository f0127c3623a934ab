import { useState } from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Props for a list or `RefreshControl`. The spinner shows for a pull only, not for background refetches. */
export function usePullToRefresh(refreshData?: () => unknown): RefreshProps {
  const [refreshing, setRefreshing] = useState(false);

  function handleRefresh(): void {
    setRefreshing(true);
    void Promise.allSettled([refreshData?.()]).then(() => setRefreshing(false));
  }

  return { refreshing, onRefresh: handleRefresh };
}
