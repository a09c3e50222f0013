import { onlineManager } from "@tanstack/react-query";
import { useState } from "react";

export interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Props for a list whose spinner follows the user's pull, and not background fetches. */
export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefreshProps {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    // Offline, a refetch pauses instead of settling, which would leave the spinner on screen.
    if (!onlineManager.isOnline()) return;
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
