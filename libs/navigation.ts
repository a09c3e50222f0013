import { router } from "expo-router";

import type { PlanLimit } from "@/api/generated";

/** Leaves the current screen. A screen opened by a link has no history, so it leaves to Policies. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function openPaywall(limit: PlanLimit): void {
  router.navigate({ pathname: "/paywall", params: { limit } });
}
