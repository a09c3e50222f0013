import type { QueryClient } from "@tanstack/react-query";

import { eraseNotifications } from "@/libs/alerts/notification-sync";
import { reportError } from "@/libs/crash-reports";
import { deleteAllDrafts } from "@/libs/drafts/draft-storage";
import type { Services } from "@/libs/services/services";

interface AccountDataOwners {
  services: Services;
  queryClient: QueryClient;
}

/** One entry for each store on the device that holds an account's data. */
const ACCOUNT_DATA_ERASERS: ((owners: AccountDataOwners) => unknown)[] = [
  // The persister mirrors the query cache, so this deletes the offline copy too.
  ({ queryClient }) => queryClient.removeQueries(),
  ({ services }) => services.pageStore.retainPolicies([]),
  ({ services }) => services.fileSharer.deleteSharedFiles(),
  ({ services }) => eraseNotifications(services.notifier),
  ({ services }) => services.backgroundTask.unregisterTask(),
  ({ services }) => deleteAllDrafts(services.draftFileStore),
];

/** Runs on sign-out and before sign-in. A failed eraser doesn't stop the others. */
export async function eraseAccountData(owners: AccountDataOwners): Promise<void> {
  for (const eraseData of ACCOUNT_DATA_ERASERS) {
    try {
      await eraseData(owners);
    } catch (error) {
      reportError(error);
    }
  }
}
