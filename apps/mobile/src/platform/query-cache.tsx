import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { type Query, QueryCache, QueryClient } from "@tanstack/react-query";
import {
  type PersistedClient,
  PersistQueryClientProvider,
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { type ReactNode, useState } from "react";
import { deniesAccess } from "./failure";

const KEPT_FOR_MS = 14 * 24 * 60 * 60 * 1000;

/** Spread into a query's options to keep its answer on the device. Nothing else is kept. */
export const KEPT = { meta: { kept: true }, gcTime: Infinity };

// Writes are throttled, so one may still be on its way when its cache is wiped.
const openCaches = new Map<string, QueryClient>();

const keyOf = (name: string): string => `daybake.cache.${name}`;

export async function wipeCache(name: string): Promise<void> {
  openCaches.delete(name);
  await AsyncStorage.removeItem(keyOf(name));
}

function isKept({ meta, state }: Query): boolean {
  return (
    meta?.kept === true &&
    state.data !== undefined &&
    Date.now() - state.dataUpdatedAt < KEPT_FOR_MS
  );
}

// A failed refresh leaves the last good answer in place, and that is what the next start needs.
function serialize({ clientState, ...client }: PersistedClient): string {
  const queries = clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      status: "success",
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

function openCache(name: string) {
  const client = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        if (deniesAccess(error)) query.setState({ data: undefined, dataUpdatedAt: 0 });
      },
    }),
    defaultOptions: {
      // netinfo can be wrong, so every request is tried, and one failure falls back to the cache.
      queries: {
        networkMode: "always",
        retry: false,
        refetchOnReconnect: "always",
        staleTime: 5000,
      },
      mutations: { networkMode: "always" },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
  openCaches.set(name, client);
  const persister = createAsyncStoragePersister({
    key: keyOf(name),
    serialize,
    throttleTime: 200,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      setItem: async (key, value) =>
        openCaches.get(name) === client && AsyncStorage.setItem(key, value),
    },
  });
  const persistOptions = {
    persister,
    maxAge: KEPT_FOR_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: isKept },
  };
  return { client, persistOptions };
}

/** Queries for one token's holder, whose `KEPT` answers are stored under `name`. */
export function CachedQueries({
  name,
  children,
}: {
  name: string;
  children: ReactNode;
}): ReactNode {
  const [cache] = useState(() => openCache(name));
  return <PersistQueryClientProvider {...cache}>{children}</PersistQueryClientProvider>;
}
