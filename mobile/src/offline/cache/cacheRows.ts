import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { Query, QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistQueryClientOptions,
} from "@tanstack/react-query-persist-client";
import type { ServerClock } from "../../api/serverClock";
import type { KeyValueStorage } from "../../device/types/storage";
import { getCachedChildren, getQueryCachePolicy, hasData, parseQueryKey } from "./cachedQueries";
import { serializeCache } from "./cacheSerializer";
import { CACHE_VERSION, upgradeCacheRow } from "./cacheUpgrade";

export const ACCOUNT_ROW_ID = "account";
const KEY_PREFIX = "cache/";
/** As base64 ciphertext this is 1.7 MB. On Android, AsyncStorage reads rows of up to 2 MB. */
const MAX_ROW_BYTES = 1_300_000;
/** Divided equally between the children. */
const MAX_TOTAL_CHILD_BYTES = 3_000_000;

/** The stored query cache. `rowId` is a child's id, or ACCOUNT_ROW_ID for all other queries. */
interface CacheRows {
  listChildRowIds(): Promise<string[]>;
  restoreRow(rowId: string): Promise<void>;
  saveRow(rowId: string): Promise<void>;
  removeRow(rowId: string): Promise<void>;
}

export function createCacheRows(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  clock: ServerClock,
): CacheRows {
  function removeRow(rowId: string): Promise<void> {
    return storage.removeItem(KEY_PREFIX + rowId);
  }

  function getMaxBytes(rowId: string): number {
    if (rowId === ACCOUNT_ROW_ID) return MAX_ROW_BYTES;
    return Math.min(MAX_TOTAL_CHILD_BYTES / getCachedChildren(queryClient).length, MAX_ROW_BYTES);
  }

  function buildPersistOptions(rowId: string): PersistQueryClientOptions {
    const persister = createAsyncStoragePersister({
      storage,
      key: KEY_PREFIX + rowId,
      serialize: (client) => serializeCache(client, getMaxBytes(rowId)),
      deserialize: (json) => upgradeCacheRow(JSON.parse(json), clock),
      // The stored copy may hold data that has been revoked since, and unsent work needs the space more.
      retry: () => removeRow(rowId).then(() => undefined),
    });
    return { queryClient, persister, buster: CACHE_VERSION };
  }

  return {
    removeRow,

    async listChildRowIds() {
      return (await storage.getAllKeys())
        .filter((key) => key.startsWith(KEY_PREFIX))
        .map((key) => key.slice(KEY_PREFIX.length))
        .filter((rowId) => rowId !== ACCOUNT_ROW_ID);
    },

    // `maxAge` counts from the last write, so the caller expires each query by its own age instead.
    // An unreadable row is deleted by the call that rejects, and the app starts without it.
    restoreRow: (rowId) =>
      persistQueryClientRestore({ ...buildPersistOptions(rowId), maxAge: Infinity }).catch(() => {}),

    saveRow(rowId) {
      const isInRow = (query: Query): boolean =>
        hasData(query) &&
        getQueryCachePolicy(query.queryKey).mode !== "notStored" &&
        (parseQueryKey(query.queryKey).childId ?? ACCOUNT_ROW_ID) === rowId;
      if (!queryClient.getQueryCache().getAll().some(isInRow)) return removeRow(rowId);
      return persistQueryClientSave({
        ...buildPersistOptions(rowId),
        dehydrateOptions: { shouldDehydrateQuery: isInRow, shouldDehydrateMutation: () => false },
      });
    },
  };
}
