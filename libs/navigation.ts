import { router } from "expo-router";

/** Leaves the current screen. A screen opened by a link has no history, so it leaves to Policies. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
