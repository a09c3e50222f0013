import { useOfflinePrefetch } from "@/hooks/use-offline-prefetch";

/** Runs the hooks that work in the background of every screen, for as long as a user is signed in. */
export function SignedInEffects(): null {
  useOfflinePrefetch();
  return null;
}
