import {
  endpoints,
  getCachePolicy,
  HOUR_MS,
  MINUTE_MS,
  type Child,
  type EndpointName,
} from "@inchstones/core";
import { onlineManager, type QueryClient } from "@tanstack/react-query";
import type { ApiInput, ServerClient } from "../../api/client";
import { buildEndpointQuery, buildScopeKey, type EndpointQuery } from "../../api/queries";
import type { ServerClock } from "../../api/serverClock";
import type { Unsubscribe } from "../../device/types";
import { buildCareAreasQuery, buildRecentSessionsQuery, getCachedChildren } from "./cachedQueries";
import { subscribeToChildList } from "./queryEvents";

/** Leaves connections free for the screen that the user is looking at. */
const MAX_CONCURRENT_REQUESTS = 2;
const LOGGING_DATA_MAX_AGE_MS = 5 * MINUTE_MS;
const HISTORY_MAX_AGE_MS = 6 * HOUR_MS;

interface PrefetchTask {
  query: EndpointQuery<unknown>;
  /** Data fetched at or after this time is not fetched again, unless it has been invalidated. */
  minUpdatedAtMs: number;
}

/** Highest priority first. */
const PREFETCHED_ENDPOINTS = (Object.keys(endpoints) as EndpointName[])
  .flatMap((name) => {
    const policy = getCachePolicy(name);
    const isPerChild = endpoints[name].path.startsWith("/children/:id");
    return policy.mode === "prefetched" ? { ...policy, name, isPerChild } : [];
  })
  .sort((a, b) => b.priority - a.priority);

type PrefetchedEndpoint = (typeof PREFETCHED_ENDPOINTS)[number];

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

  function buildQuery({ name, query }: PrefetchedEndpoint, childId: string | null): EndpointQuery<unknown> {
    if (name === "listCareAreas") return buildCareAreasQuery(client, queryClient);
    if (name === "listSessionDetails" && childId)
      return buildRecentSessionsQuery(client, queryClient, childId);
    const input = { params: childId ? { id: childId } : undefined, query } as ApiInput<EndpointName>;
    return buildEndpointQuery(client, childId, name, input);
  }

  function buildQueries(selected: PrefetchedEndpoint[], children: Child[]): EndpointQuery<unknown>[] {
    const childEndpoints = selected.filter(({ isPerChild }) => isPerChild);
    const accountEndpoints = selected.filter(({ isPerChild }) => !isPerChild);
    return [
      ...children.flatMap(({ id }) => childEndpoints.map((endpoint) => buildQuery(endpoint, id))),
      ...accountEndpoints.map((endpoint) => buildQuery(endpoint, null)),
    ];
  }

  function buildTasks(children: Child[]): PrefetchTask[] {
    const loggingEndpoints = PREFETCHED_ENDPOINTS.filter(({ isNeededToLog }) => isNeededToLog);
    const historyEndpoints = PREFETCHED_ENDPOINTS.filter(({ isNeededToLog }) => !isNeededToLog);
    const nowMs = clock.getTime().getTime();
    // The first response may have set the clock back.
    launchedAtMs = Math.min(launchedAtMs, nowMs);
    const loggingMinUpdatedAtMs = Math.max(launchedAtMs, nowMs - LOGGING_DATA_MAX_AGE_MS);
    return [
      ...buildQueries(loggingEndpoints, children).map((query) => ({
        query,
        minUpdatedAtMs: loggingMinUpdatedAtMs,
      })),
      ...buildQueries(historyEndpoints, children).map((query) => ({
        query,
        minUpdatedAtMs: nowMs - HISTORY_MAX_AGE_MS,
      })),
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
