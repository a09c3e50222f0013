import { startOfMinute } from "date-fns";
import { useSyncExternalStore } from "react";

const CLOCK_POLL_INTERVAL_MS = 5000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The start of the current minute. The component renders again when the next one begins. */
export function useNow(): Date {
  return new Date(
    useSyncExternalStore(subscribeToClock, () => startOfMinute(Date.now()).getTime()),
  );
}
