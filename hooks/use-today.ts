import { useSyncExternalStore } from "react";

import { formatIsoDate } from "@/libs/calendar-dates";

import { subscribeToAppFocus } from "./use-is-foreground";

/** Today as `YYYY-MM-DD`, read again when the app returns to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToAppFocus, () => formatIsoDate(new Date()));
}
