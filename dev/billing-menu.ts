import { focusManager } from "@tanstack/react-query";
import type { ExpoDevMenuItem } from "expo-dev-client";
import { toast } from "sonner-native";

import { LAPSE_DELAY_MS, type FakeBilling } from "./billing.fake";

/** A subscription changes outside the app, which learns of it when the user returns. */
function simulateReturnToApp(): void {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

async function runCommand(name: string, command: () => void | Promise<void>): Promise<void> {
  try {
    await command();
    simulateReturnToApp();
  } catch (error) {
    toast.error(name, { description: String(error) });
  }
}

/** The developer menu's items that control the fake store. */
export function createBillingMenuItems(billing: FakeBilling): ExpoDevMenuItem[] {
  const commands: Record<string, () => void | Promise<void>> = {
    "Purchases succeed": () => billing.setOutcome("success"),
    "Purchases are cancelled": () => billing.setOutcome("cancelled"),
    "Purchases stay pending": () => billing.setOutcome("pending"),
    "Purchases fail": () => billing.setOutcome("failed"),
    "Purchases are unavailable": () => billing.setOutcome("unavailable"),
    "Approve the pending purchase": billing.approvePendingPurchase,
    "Convert the trial to Premium": billing.convertTrial,
    "Let the subscription lapse": async () => {
      await billing.lapseSubscription();
      // Twice the delay allows for a server whose clock is behind.
      setTimeout(simulateReturnToApp, 2 * LAPSE_DELAY_MS);
    },
  };
  return Object.entries(commands).map(([name, command]) => ({
    name,
    callback: () => void runCommand(name, command),
    shouldCollapse: true,
  }));
}
