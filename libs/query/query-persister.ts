import type { DehydratedState, Query } from "@tanstack/react-query";
import type { Persister, PersistQueryClientOptions } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";

import { reportError } from "@/libs/crash-reports";
import { getErrorCode } from "@/libs/errors";

import { createChunkedStorage } from "./chunked-storage";

export type PersistOptions = Omit<PersistQueryClientOptions, "queryClient">;

type DehydratedQuery = DehydratedState["queries"][number];

interface StoredQuery {
  /** Another version of the app may expect another response shape, so it ignores this query. */
  appVersion: string | undefined;
  query: DehydratedQuery;
}

const APP_VERSION = Constants.expoConfig?.version;

/** Mirrors the query cache to the device, so that it is readable after a cold start offline. */
export function createPersistOptions(): PersistOptions {
  return {
    persister: createPersister(),
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
  };
}

/** A failed refetch keeps the last data, unless the server says that the resource is gone. */
function shouldDehydrateQuery({ state, meta }: Query): boolean {
  return (
    state.data !== undefined && !meta?.isMemoryOnly && getErrorCode(state.error) !== "not_found"
  );
}

/**
 * Stores each query on its own, and only when its data changed. TanStack's AsyncStorage persister
 * would rewrite the whole cache, megabytes with many policies, as one row on every poll.
 */
function createPersister(): Persister {
  const storage = createChunkedStorage("queries:");
  let storedDataByHash = new Map<string, unknown>();
  let lastWrite = Promise.resolve();

  function enqueueWrite(runWrite: () => Promise<void>): Promise<void> {
    lastWrite = lastWrite.then(runWrite).catch(reportError);
    return lastWrite;
  }

  function storeQueries(queries: DehydratedQuery[]): Promise<void> {
    const dataByHash = new Map(queries.map(({ queryHash, state }) => [queryHash, state.data]));
    const changes = new Map<string, string | null>();
    for (const queryHash of storedDataByHash.keys()) {
      if (!dataByHash.has(queryHash)) changes.set(queryHash, null);
    }
    for (const query of queries) {
      const isChanged = storedDataByHash.get(query.queryHash) !== query.state.data;
      if (isChanged) changes.set(query.queryHash, serializeQuery(query));
    }
    storedDataByHash = dataByHash;

    return changes.size > 0 ? enqueueWrite(() => storage.writeValues(changes)) : lastWrite;
  }

  return {
    persistClient: ({ clientState }) => storeQueries(clientState.queries),
    removeClient: () => {
      storedDataByHash.clear();
      return enqueueWrite(storage.clearValues);
    },
    restoreClient: async () => {
      const queries: DehydratedQuery[] = [];
      for (const [queryHash, serializedQuery] of await storage.readValues()) {
        const query = parseQuery(serializedQuery);
        storedDataByHash.set(queryHash, query?.state.data);
        if (query) queries.push(query);
      }
      return { timestamp: Date.now(), buster: "", clientState: { queries, mutations: [] } };
    },
  };
}

/** Drops the errors, which hold request headers, and marks the data for a refetch after restoring. */
function serializeQuery(query: DehydratedQuery): string {
  const state: DehydratedQuery["state"] = {
    ...query.state,
    status: "success",
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  const storedQuery: StoredQuery = { appVersion: APP_VERSION, query: { ...query, state } };
  return JSON.stringify(storedQuery);
}

function parseQuery(serializedQuery: string): DehydratedQuery | null {
  try {
    const { appVersion, query }: StoredQuery = JSON.parse(serializedQuery);
    return appVersion === APP_VERSION ? query : null;
  } catch {
    // The app was closed between two chunks of this query.
    return null;
  }
}
