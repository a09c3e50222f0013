import type { UseQueryResult } from "@tanstack/react-query";

export interface QueryStatus extends Pick<UseQueryResult, "isError" | "isPaused" | "isFetching"> {
  refetch: () => Promise<unknown>;
}

/** The status of a screen that needs all of `queries`. */
export function combineQueries(queries: readonly QueryStatus[]): QueryStatus {
  return {
    isError: queries.some(({ isError }) => isError),
    isPaused: queries.some(({ isPaused }) => isPaused),
    isFetching: queries.some(({ isFetching }) => isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
