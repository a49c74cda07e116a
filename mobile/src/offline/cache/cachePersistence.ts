import { DAY_MS } from "@inchstones/core";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { focusManager, type Query, type QueryClient } from "@tanstack/react-query";
import { persistQueryClientRestore, persistQueryClientSave } from "@tanstack/react-query-persist-client";
import type { KeyValueStorage } from "../../device/types/storage";
import { CARE_AREAS_QUERY_NAME, parseQueryKey } from "./cachedQueries";
import { serializeCache } from "./cacheSerializer";

const MAX_CACHE_AGE_MS = 14 * DAY_MS;
/** Increase this when a response changes shape. A cache of another version is discarded. */
const CACHE_VERSION = "1";

export interface CachePersistence {
  /** Deletes the stored cache. No write follows, not even one that was already scheduled. */
  deleteCache(): Promise<void>;
}

function hasData({ state }: Query): boolean {
  return typeof state.data === "object" && state.data !== null;
}

function isExpired(query: Query): boolean {
  if (!hasData(query) || parseQueryKey(query.queryKey).name === CARE_AREAS_QUERY_NAME) return false;
  return Date.now() - query.state.dataUpdatedAt > MAX_CACHE_AGE_MS;
}

/** Restores `queryClient` from `storage`, and stores it again whenever its data changes. */
export async function startCachePersistence(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<CachePersistence> {
  const persister = createAsyncStoragePersister({
    storage,
    key: "cache",
    serialize: serializeCache,
    // The stored copy may hold data that has been revoked since, and unsent work needs the space more.
    retry: () => storage.removeItem("cache").then(() => undefined),
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };
  const dehydrateOptions = { shouldDehydrateQuery: hasData, shouldDehydrateMutation: () => false };

  // `maxAge` counts from the last write, so each query is expired by its own age instead.
  // An unreadable cache is deleted by the call that rejects, and the app starts without one.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => {});

  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  /** Deferred, so that the screen renders first and related changes are stored together. */
  function scheduleSave(): void {
    saveTimer ??= setTimeout(() => {
      saveTimer = undefined;
      void persistQueryClientSave({ ...options, dehydrateOptions });
    });
  }

  function resetExpiredQueries(): void {
    for (const { queryKey } of queryClient.getQueryCache().findAll({ predicate: isExpired }))
      void queryClient.resetQueries({ queryKey, exact: true });
  }

  const subscriptions = [
    focusManager.subscribe(resetExpiredQueries),
    queryClient.getQueryCache().subscribe((event) => {
      const isDataUpdate = event.type === "updated" && ["success", "setState"].includes(event.action.type);
      if (isDataUpdate || event.type === "removed") scheduleSave();
    }),
  ];
  resetExpiredQueries();

  return {
    async deleteCache() {
      for (const unsubscribe of subscriptions) unsubscribe();
      clearTimeout(saveTimer);
      await persister.removeClient();
    },
  };
}
