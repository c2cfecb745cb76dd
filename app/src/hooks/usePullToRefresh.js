import { useState } from 'react';

/** Props for a refresh control that spins for the person's own pull, and not for background refetches. */
export function usePullToRefresh(refresh) {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  }
  return refresh ? { refreshing, onRefresh } : undefined;
}
