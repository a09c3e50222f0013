import { useRefetchOnAccessChange } from "@/hooks/use-account";
import { useDraftCleanup } from "@/hooks/use-draft";
import { useNotificationSync } from "@/hooks/use-notification-sync";
import { useOfflinePrefetch } from "@/hooks/use-offline-prefetch";
import { usePolicyListEffects } from "@/hooks/use-policy-list-effects";
import { useReceiptSync } from "@/hooks/use-subscription";

/** Runs the hooks that work in the background of every screen, for as long as a user is signed in. */
export function SignedInEffects(): null {
  usePolicyListEffects();
  useOfflinePrefetch();
  useDraftCleanup();
  useNotificationSync();
  useReceiptSync();
  useRefetchOnAccessChange();
  return null;
}
