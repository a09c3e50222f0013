import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { formatIsoDate } from "@/libs/calendar-dates";

function subscribeToAppFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/** Today as `YYYY-MM-DD`, read again when the app returns to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToAppFocus, () => formatIsoDate(new Date()));
}
