import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";
import { toast } from "sonner-native";

import { reportError } from "@/libs/crash-reports";
import {
  getErrorMessage,
  getReachedLimit,
  isTransientError,
  isUnexpectedError,
  SessionEndedError,
} from "@/libs/errors";
import { playHaptic } from "@/libs/haptics";
import { openPaywall } from "@/libs/navigation";

declare module "@tanstack/react-query" {
  interface Register {
    mutationMeta: {
      /** The screen shows the failure itself, so it needs no toast. */
      isErrorShownInline?: boolean;
    };
    queryMeta: {
      /** Keeps the result out of the offline cache. Required when it is not plain JSON. */
      isMemoryOnly?: boolean;
    };
  }
}

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A collected query would leave the offline cache too.
        gcTime: Infinity,
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // Offline, a change fails at once. The default would queue it without telling the user.
      mutations: { networkMode: "always" },
    },
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        reportUnexpectedError(error);
        showMutationError(error, mutation.meta?.isErrorShownInline ?? false);
      },
    }),
  });
}

function reportUnexpectedError(error: Error): void {
  if (isUnexpectedError(error)) {
    reportError(error);
  }
}

function showMutationError(error: Error, isShownInline: boolean): void {
  const limit = getReachedLimit(error);
  if (limit) {
    openPaywall(limit);
  } else if (!isShownInline && !(error instanceof SessionEndedError)) {
    playHaptic("error");
    toast.error(getErrorMessage(error));
  }
}
