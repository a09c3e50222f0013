import type { QueryClient } from "@tanstack/react-query";
import type { Persister } from "@tanstack/react-query-persist-client";
import { getDefaultStore } from "jotai";

import { eraseNotifications } from "@/libs/alerts/notification-sync";
import { openedTermAtom } from "@/libs/ask/opened-term";
import { reportError } from "@/libs/crash-reports";
import { deleteAllDrafts } from "@/libs/drafts/draft-storage";
import type { Services } from "@/libs/services/services";
import { viewerSourceAtom } from "@/libs/viewer/viewer-source";

interface AccountDataStores {
  services: Services;
  queryClient: QueryClient;
  persister: Persister;
}

/** One entry for each store on the device that holds an account's data. */
const ACCOUNT_DATA_ERASERS: ((stores: AccountDataStores) => unknown)[] = [
  ({ queryClient }) => queryClient.removeQueries(),
  // A session can end in the background task, where the persister doesn't follow the query cache.
  ({ persister }) => persister.removeClient(),
  () => getDefaultStore().set(openedTermAtom, null),
  () => getDefaultStore().set(viewerSourceAtom, null),
  ({ services }) => services.pageStore.retainPolicies([]),
  ({ services }) => services.fileSharer.deleteSharedFiles(),
  ({ services }) => eraseNotifications(services.notifier),
  ({ services }) => services.backgroundTask.unregisterTask(),
  ({ services }) => deleteAllDrafts(services.draftFileStore),
];

/** Runs on sign-out and before sign-in. A failed eraser doesn't stop the others. */
export async function eraseAccountData(stores: AccountDataStores): Promise<void> {
  for (const eraseData of ACCOUNT_DATA_ERASERS) {
    try {
      await eraseData(stores);
    } catch (error) {
      reportError(error);
    }
  }
}
