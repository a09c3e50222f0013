import { useCallback, useSyncExternalStore } from "react";

/** Whether `durationMs` has passed since the ISO instant `startedAt`. It re-renders at that moment. */
export function useHasElapsed(startedAt: string, durationMs: number): boolean {
  const deadlineMs = Date.parse(startedAt) + durationMs;
  const subscribeToDeadline = useCallback(
    (listener: () => void) => {
      const timer = setTimeout(listener, Math.max(0, deadlineMs - Date.now()));
      return () => clearTimeout(timer);
    },
    [deadlineMs],
  );
  return useSyncExternalStore(subscribeToDeadline, () => Date.now() >= deadlineMs);
}
