import { DAY_MS, HOUR_MS } from "@inchstones/core";
import { focusManager, type Query, type QueryClient } from "@tanstack/react-query";
import pLimit from "p-limit";
import type { ServerClock } from "../../api/serverClock";
import type { KeyValueStorage } from "../../device/types/storage";
import { CARE_AREAS_QUERY_NAME, getCachedChildren, hasData, parseQueryKey } from "./cachedQueries";
import { ACCOUNT_ROW_ID, createCacheRows } from "./cacheRows";
import { getConfirmationTime, getRevisionMarks, type RevisionMarks } from "./revisionMarks";

const MAX_CACHE_AGE_MS = 14 * DAY_MS;
/** Lets the screen render first, and related changes be stored together. */
const SAVE_DELAY_MS = 250;
/** A refetch that returns the same data rewrites its row only to advance the fetch time by at least this. */
const FETCH_TIME_PRECISION_MS = HOUR_MS;

export interface CachePersistence {
  /** Resolves once every child's stored queries are in the query client. */
  childrenRestored: Promise<void>;
  /** Deletes the stored cache. No write follows, not even one that was already scheduled. */
  deleteCache(): Promise<void>;
}

function isExpired(query: Query, marks: RevisionMarks, now: Date): boolean {
  if (!hasData(query) || parseQueryKey(query.queryKey).name === CARE_AREAS_QUERY_NAME) return false;
  return now.getTime() - getConfirmationTime(query, marks) > MAX_CACHE_AGE_MS;
}

/**
 * Restores `queryClient` from `storage`, and stores each row again when its data changes.
 * Resolves after the account's row, which is all that the first screen needs.
 */
export async function startCachePersistence(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  clock: ServerClock,
): Promise<CachePersistence> {
  const rows = createCacheRows(queryClient, storage, clock);
  await rows.restoreRow(ACCOUNT_ROW_ID);

  const runExclusive = pLimit(1);
  const dirtyChildIds = new Set<string>();
  const savedStates = new WeakMap<Query, Query["state"]>();
  let isAccountRowDirty = false;
  let savedChildCount = getCachedChildren(queryClient).length;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  async function restoreChildRows(): Promise<void> {
    const childIds = getCachedChildren(queryClient).map(({ id }) => id);
    for (const rowId of await rows.listChildRowIds()) {
      if (childIds.includes(rowId)) await rows.restoreRow(rowId);
      else await rows.removeRow(rowId);
      resetExpiredQueries();
    }
  }

  async function saveDirtyRows(): Promise<void> {
    const children = getCachedChildren(queryClient);
    // An added child lowers every row's size limit.
    if (children.length > savedChildCount) for (const { id } of children) dirtyChildIds.add(id);
    savedChildCount = children.length;

    for (const childId of dirtyChildIds) {
      dirtyChildIds.delete(childId);
      await rows.saveRow(childId);
    }
    // Saved last: once a narrowed membership is stored, a restart no longer drops the child's earlier data.
    if (!isAccountRowDirty) return;
    isAccountRowDirty = false;
    await rows.saveRow(ACCOUNT_ROW_ID);
  }

  function isAlreadySaved(query: Query): boolean {
    const savedState = savedStates.get(query);
    if (!savedState || savedState.data !== query.state.data) return false;
    return Math.abs(query.state.dataUpdatedAt - savedState.dataUpdatedAt) < FETCH_TIME_PRECISION_MS;
  }

  function scheduleSave(query: Query): void {
    savedStates.set(query, query.state);
    const { childId } = parseQueryKey(query.queryKey);
    if (childId) dirtyChildIds.add(childId);
    else isAccountRowDirty = true;
    saveTimer ??= setTimeout(() => {
      saveTimer = undefined;
      void runExclusive(saveDirtyRows);
    }, SAVE_DELAY_MS);
  }

  function resetExpiredQueries(): void {
    const now = clock.getTime();
    const marks = getRevisionMarks(queryClient);
    const expiredQueries = queryClient
      .getQueryCache()
      .findAll({ predicate: (query) => isExpired(query, marks, now) });
    for (const { queryKey } of expiredQueries) void queryClient.resetQueries({ queryKey, exact: true });
  }

  const subscriptions = [
    focusManager.subscribe(resetExpiredQueries),
    queryClient.getQueryCache().subscribe((event) => {
      const isDataUpdate = event.type === "updated" && ["success", "setState"].includes(event.action.type);
      if (event.type === "removed" || (isDataUpdate && !isAlreadySaved(event.query)))
        scheduleSave(event.query);
    }),
  ];
  resetExpiredQueries();

  return {
    // The app works without the rows that a storage failure keeps from being restored.
    childrenRestored: runExclusive(restoreChildRows).catch(() => {}),

    deleteCache() {
      for (const unsubscribe of subscriptions) unsubscribe();
      clearTimeout(saveTimer);
      return runExclusive(async () => {
        await rows.removeRow(ACCOUNT_ROW_ID);
        for (const rowId of await rows.listChildRowIds()) await rows.removeRow(rowId);
      });
    },
  };
}
