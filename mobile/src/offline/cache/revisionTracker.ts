import type { Child } from "@inchstones/core";
import type { Query, QueryClient } from "@tanstack/react-query";
import type { Unsubscribe } from "../../device/types";
import { getCachedChildren, hasData, parseQueryKey } from "./cachedQueries";
import type { PrefetchTask } from "./prefetchTasks";
import { ACCOUNT_SCOPE_ID, getRevisionMarks, setRevisionMarks, type RevisionMark } from "./revisionMarks";

/** Compares the cache with the revisions in the cached list of children. */
export interface RevisionTracker {
  /** True if the task's response was requested under its scope's present revision. */
  isCurrent(task: PrefetchTask): boolean;
  /** Marks each scope whose `tasks` are all current, as confirmed at the time of the list. */
  updateMarks(tasks: PrefetchTask[]): void;
  stopTracking: Unsubscribe;
}

function getScopeRevision(children: Child[], scopeId: string): string {
  if (scopeId !== ACCOUNT_SCOPE_ID) return children.find(({ id }) => id === scopeId)?.revision ?? "";
  // Reading the news on another phone changes no revision.
  return children.map(({ revision, unreadCount }) => `${revision}:${unreadCount}`).join();
}

export function startRevisionTracker(queryClient: QueryClient): RevisionTracker {
  const queryCache = queryClient.getQueryCache();
  // A response is at least as new as the revision that was known when it was requested, whoever requested it.
  const requestedRevisions = new WeakMap<Query, string>();
  const fetchedRevisions = new WeakMap<Query, string | undefined>();
  const restoredChildIds = new Set(
    queryCache
      .getAll()
      .filter(hasData)
      .map(({ queryKey }) => parseQueryKey(queryKey).childId),
  );
  let listFetchedAtMs = 0;

  const stopTracking = queryCache.subscribe((event) => {
    if (event.type !== "updated") return;
    const { query, action } = event;
    const { childId = ACCOUNT_SCOPE_ID, name } = parseQueryKey(query.queryKey);
    if (action.type === "fetch")
      requestedRevisions.set(query, getScopeRevision(getCachedChildren(queryClient), childId));
    if (action.type !== "success" || action.manual) return;
    fetchedRevisions.set(query, requestedRevisions.get(query));
    if (name === "listChildren") listFetchedAtMs = query.state.dataUpdatedAt;
  });

  function isCurrent({ scopeId, queryHash }: PrefetchTask): boolean {
    const query = queryCache.get(queryHash) as Query | undefined;
    const revision = getScopeRevision(getCachedChildren(queryClient), scopeId);
    const markedRevision = getRevisionMarks(queryClient)[scopeId]?.revision;
    if (query) return hasData(query) && (fetchedRevisions.get(query) ?? markedRevision) === revision;
    // A stored row that lacks this response had no room for it, and would have none again.
    return markedRevision === revision && restoredChildIds.has(scopeId);
  }

  function buildMark(scopeId: string, scopeTasks: PrefetchTask[]): RevisionMark | undefined {
    const mark = getRevisionMarks(queryClient)[scopeId];
    if (!listFetchedAtMs || !scopeTasks.every(isCurrent)) return mark;
    const revision = getScopeRevision(getCachedChildren(queryClient), scopeId);
    if (mark?.revision === revision) return { ...mark, confirmedAtMs: listFetchedAtMs };
    const fetchTimes = scopeTasks.flatMap(
      ({ queryHash }) => queryCache.get(queryHash)?.state.dataUpdatedAt ?? [],
    );
    return {
      revision,
      firstSeenAtMs: Math.min(listFetchedAtMs, ...fetchTimes),
      confirmedAtMs: listFetchedAtMs,
    };
  }

  return {
    isCurrent,
    stopTracking,

    updateMarks(tasks) {
      const scopeIds = [...new Set(tasks.map(({ scopeId }) => scopeId))];
      const marks = scopeIds.map((id) => [
        id,
        buildMark(
          id,
          tasks.filter(({ scopeId }) => scopeId === id),
        ),
      ]);
      setRevisionMarks(queryClient, Object.fromEntries(marks));
    },
  };
}
