import { HOUR_MS, MINUTE_MS, type Child } from "@inchstones/core";
import { onlineManager, type QueryClient } from "@tanstack/react-query";
import type { ServerClient } from "../../api/client";
import { buildEndpointQuery, buildScopeKey, type EndpointQuery } from "../../api/queries";
import type { ServerClock } from "../../api/serverClock";
import type { Unsubscribe } from "../../device/types";
import { buildCareAreasQuery, buildRecentSessionsQuery, getCachedChildren } from "./cachedQueries";
import { subscribeToChildList } from "./queryEvents";

/** Leaves connections free for the screen that the user is looking at. */
const MAX_CONCURRENT_REQUESTS = 2;
const GOALS_MAX_AGE_MS = 5 * MINUTE_MS;
const HISTORY_MAX_AGE_MS = 6 * HOUR_MS;

interface PrefetchTask {
  query: EndpointQuery<unknown>;
  /** Data fetched at or after this time is not fetched again, unless it has been invalidated. */
  minUpdatedAtMs: number;
}

/** Each time the list of children arrives, fetches what every child's screens need offline. */
export function startPrefetching(
  queryClient: QueryClient,
  client: ServerClient,
  clock: ServerClock,
): Unsubscribe {
  let launchedAtMs = clock.getTime().getTime();
  let previousChildren = getCachedChildren(queryClient);
  let pendingTasks: PrefetchTask[] = [];
  let workerCount = 0;

  function buildTasks(children: Child[]): PrefetchTask[] {
    const goalQueries = children.map(({ id }) =>
      buildEndpointQuery(client, id, "listGoals", { params: { id } }),
    );
    const historyQueries = children.flatMap(({ id }) => [
      buildEndpointQuery(client, id, "getHome", { params: { id } }),
      buildRecentSessionsQuery(client, queryClient, id),
      buildEndpointQuery(client, id, "getProgress", { params: { id }, query: { window: "4w" } }),
    ]);
    const nowMs = clock.getTime().getTime();
    // The first response may have set the clock back.
    launchedAtMs = Math.min(launchedAtMs, nowMs);
    const goalsMinUpdatedAtMs = Math.max(launchedAtMs, nowMs - GOALS_MAX_AGE_MS);
    return [
      ...[...goalQueries, buildCareAreasQuery(client, queryClient)].map((query) => ({
        query,
        minUpdatedAtMs: goalsMinUpdatedAtMs,
      })),
      ...historyQueries.map((query) => ({ query, minUpdatedAtMs: nowMs - HISTORY_MAX_AGE_MS })),
    ];
  }

  function needsFetch({ query, minUpdatedAtMs }: PrefetchTask): boolean {
    const state = queryClient.getQueryState(query.queryKey);
    if (!state) return true;
    return state.fetchStatus === "idle" && (state.isInvalidated || state.dataUpdatedAt < minUpdatedAtMs);
  }

  async function runWorker(): Promise<void> {
    workerCount += 1;
    for (let task = pendingTasks.shift(); task; task = pendingTasks.shift()) {
      // A failed prefetch is attempted again when the list of children next arrives.
      if (onlineManager.isOnline() && needsFetch(task)) await queryClient.query(task.query).catch(() => {});
    }
    workerCount -= 1;
  }

  function invalidateChildrenWithNewSessions(children: Child[]): void {
    for (const { id, lastSessionAt } of children) {
      const previous = previousChildren.find((child) => child.id === id);
      if (previous && previous.lastSessionAt !== lastSessionAt)
        void queryClient.invalidateQueries({
          queryKey: buildScopeKey(id),
          type: "inactive",
          refetchType: "none",
        });
    }
    previousChildren = children;
  }

  const unsubscribe = subscribeToChildList(queryClient, () => {
    const children = getCachedChildren(queryClient);
    invalidateChildrenWithNewSessions(children);
    pendingTasks = buildTasks(children);
    while (pendingTasks.length > 0 && workerCount < MAX_CONCURRENT_REQUESTS) void runWorker();
  });

  return () => {
    unsubscribe();
    pendingTasks = [];
  };
}
