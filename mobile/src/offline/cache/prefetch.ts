import { DAY_MS, MINUTE_MS } from "@inchstones/core";
import { onlineManager, type QueryClient } from "@tanstack/react-query";
import type { RequestScheduler } from "../../api/requestScheduler";
import type { ServerClock } from "../../api/serverClock";
import { getCachedChildren } from "./cachedQueries";
import { rollCachedDates } from "./dateRollover";
import { listPrefetchTasks, type PrefetchTask } from "./prefetchTasks";
import { subscribeToChildList } from "./queryEvents";
import { startRevisionTracker } from "./revisionTracker";

/** One batch downloads while the other makes its round trip. */
const MAX_CONCURRENT_BATCHES = 2;
/** About a second on a weak signal, which is as long as a screen's request may have to share it. */
const READS_PER_BATCH = 24;
const CARE_AREAS_MAX_AGE_MS = 5 * MINUTE_MS;
/** The timetable reaches four weeks ahead, which covers this and then 14 days offline. */
const DATED_RESPONSE_MAX_AGE_MS = 7 * DAY_MS;

export interface Prefetcher {
  /** Resolves once nothing more is being fetched in the background. */
  waitForPrefetch(): Promise<void>;
  stopPrefetching(): void;
}

/** Each time the list of children arrives, fetches what has changed of all that the screens need offline. */
export function startPrefetching(
  queryClient: QueryClient,
  scheduler: RequestScheduler,
  clock: ServerClock,
): Prefetcher {
  const queryCache = queryClient.getQueryCache();
  const revisions = startRevisionTracker(queryClient);
  const workers = new Set<Promise<unknown>>();
  const batchedQueryHashes = new Set<string>();
  let launchedAtMs = clock.getTime().getTime();
  let allTasks: PrefetchTask[] = [];
  let pendingTasks: PrefetchTask[] = [];

  function needsFetch(task: PrefetchTask): boolean {
    const { name, isPerChild, isDateIndependent } = task.endpoint;
    const { isInvalidated, dataUpdatedAt = 0 } = queryCache.get(task.queryHash)?.state ?? {};
    const nowMs = clock.getTime().getTime();
    // Care areas have no revision.
    if (name === "listCareAreas")
      return dataUpdatedAt < Math.max(launchedAtMs, nowMs - CARE_AREAS_MAX_AGE_MS);
    if (isInvalidated || !revisions.isCurrent(task)) return true;
    return !isPerChild && !isDateIndependent && nowMs - dataUpdatedAt > DATED_RESPONSE_MAX_AGE_MS;
  }

  async function runTask(task: PrefetchTask): Promise<unknown> {
    const query = queryCache.get(task.queryHash);
    // A fetch in flight may have started before the change.
    if (query?.state.fetchStatus === "fetching") await query.fetch();
    if (!needsFetch(task)) return;
    // What is on a screen is fetched as that screen does, ahead of the batch.
    if (query?.isActive()) return query.fetch();
    batchedQueryHashes.add(task.queryHash);
    return task.fetchResponse().finally(() => batchedQueryHashes.delete(task.queryHash));
  }

  function updateMarks(): void {
    if (allTasks.length > 0)
      revisions.updateMarks(allTasks.filter(({ endpoint }) => endpoint.name !== "listCareAreas"));
  }

  async function runBatches(): Promise<void> {
    while (pendingTasks.length > 0) {
      await scheduler.waitForIdle();
      if (!onlineManager.isOnline()) return;
      // A task that fails is attempted again when the list of children next arrives.
      await Promise.allSettled(pendingTasks.splice(0, READS_PER_BATCH).map(runTask));
      updateMarks();
    }
  }

  // A screen that opens does not wait for a batch that has its data.
  const unsubscribeFromScreens = queryCache.subscribe((event) => {
    if (event.type !== "observerAdded") return;
    const { query, observer } = event;
    if (query.isActive() && batchedQueryHashes.delete(query.queryHash))
      void query.cancel({ revert: true }).then(() => observer.refetch({ cancelRefetch: false }));
  });

  const unsubscribeFromList = subscribeToChildList(queryClient, () => {
    const children = getCachedChildren(queryClient);
    // The first response may have set the clock back.
    launchedAtMs = Math.min(launchedAtMs, clock.getTime().getTime());
    allTasks = listPrefetchTasks(queryClient, scheduler.backgroundClient, children);
    updateMarks();
    rollCachedDates(queryClient, children);
    pendingTasks = allTasks.filter(needsFetch);
    while (workers.size < MAX_CONCURRENT_BATCHES) {
      const worker: Promise<unknown> = runBatches().finally(() => workers.delete(worker));
      workers.add(worker);
    }
  });

  return {
    async waitForPrefetch() {
      while (workers.size > 0) await Promise.all(workers);
    },

    stopPrefetching() {
      unsubscribeFromScreens();
      unsubscribeFromList();
      revisions.stopTracking();
      allTasks = [];
      pendingTasks = [];
    },
  };
}
