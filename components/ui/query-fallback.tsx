import type { ReactElement } from "react";

import type { QueryStatus } from "@/libs/query/combine-queries";

import { ErrorState } from "./error-state";

interface QueryFallbackProps {
  query: QueryStatus;
  errorTitle: string;
  skeleton: ReactElement;
}

/** What a screen shows while `query` has no data: its skeleton, an error with Retry, or offline. */
export function QueryFallback({ query, errorTitle, skeleton }: QueryFallbackProps): ReactElement {
  if (!query.isError && !query.isPaused) return skeleton;
  return <ErrorState title={errorTitle} onRetry={query.refetch} isRetrying={query.isFetching} />;
}
