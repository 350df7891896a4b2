import { useState } from 'react';
import { useWorkspace } from '../../hooks/useRuntime';

export interface PullToRefresh {
  refreshing: boolean;
  onRefresh(): void;
}

/** Syncs on request. `refreshing` ignores the automatic syncs, which must not move the list. */
export function usePullToRefresh(): PullToRefresh {
  const { syncEngine } = useWorkspace();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void syncEngine.requestSync().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
