import { onlineManager, type QueryClient } from "@tanstack/react-query";
import { observeRequests, type ServerClient, type SubscribeToRequests } from "../api/client";
import { createRequestScheduler } from "../api/requestScheduler";
import type { ServerClock } from "../api/serverClock";
import type { Unsubscribe } from "../device/types";
import { createObservable, type MutableObservable, type Observable } from "../utils/observable";
import { watchAccessPeriods } from "./cache/accessPeriods";
import { watchAccessRevocation } from "./cache/accessRevocation";
import { startCachePersistence } from "./cache/cachePersistence";
import { trimClosedLists } from "./cache/pages";
import { startPrefetching, type Prefetcher } from "./cache/prefetch";
import { createQueryClient } from "./cache/queryClient";
import { watchReachability } from "./cache/reachability";
import { openDraftStore, type Drafts } from "./drafts";
import { createOpeningRecorder, type OpeningRecorder } from "./openings";
import { openOutbox, type Outbox } from "./outbox/outbox";
import { startSyncScheduler } from "./outbox/syncScheduler";
import { createSessionQueue, type SessionQueue } from "./sessions/sessionQueue";
import type { AccountStorage } from "./storage/accountStorage";

/** Everything that the device holds for the signed-in account. */
export interface OfflineStore {
  /** Its calls settle only after `cacheRestored`, so that stored data never arrives after a response that revokes it. */
  client: ServerClient;
  subscribeToRequests: SubscribeToRequests;
  cacheRestored: Promise<unknown>;
  queryClient: QueryClient;
  outbox: Outbox;
  sessionQueue: SessionQueue;
  recordOpening: OpeningRecorder;
  waitForPrefetch: Prefetcher["waitForPrefetch"];
  drafts: Drafts;
  clock: ServerClock;
  /** False while requests fail although the device may report a connection. */
  isServerReachable: Observable<boolean>;
  /** True once a live event has arrived that this version of the app cannot read. */
  hasUnknownEvent: MutableObservable<boolean>;
  /** Stops all background work and deletes the cache. Unsent work stays, and can still be saved. */
  close(): Promise<void>;
}

interface CacheWatchers {
  revocationSubscriptions: Unsubscribe[];
  prefetcher: Prefetcher;
}

export async function openOfflineStore(
  storage: AccountStorage,
  serverClient: ServerClient,
  clock: ServerClock,
): Promise<OfflineStore> {
  const queryClient = createQueryClient(clock);
  const { client, subscribeToRequests } = observeRequests({
    callEndpoint: (name, input, options) =>
      serverClient.callEndpoint(name, input, options).finally(() => cacheWatchers),
  });
  const scheduler = createRequestScheduler(client);
  const [outbox, drafts] = await Promise.all([
    openOutbox({
      storage,
      client: scheduler.outboxClient,
      queryClient,
      clock,
      isOnline: () => onlineManager.isOnline(),
    }),
    openDraftStore(storage),
  ]);
  const cachePersistence = await startCachePersistence(queryClient, storage, clock);

  // These compare each response with the cache, so they need all of it.
  const cacheWatchers: Promise<CacheWatchers> = cachePersistence.childrenRestored.then(() => ({
    // Revoked data is dropped before the prefetcher decides what is missing.
    revocationSubscriptions: [
      ...watchAccessRevocation(queryClient),
      ...watchAccessPeriods(queryClient, outbox, clock),
    ],
    prefetcher: startPrefetching(queryClient, scheduler, clock),
  }));
  const isServerReachable = createObservable(true);
  const subscriptions = [
    trimClosedLists(queryClient),
    watchReachability(queryClient, isServerReachable, subscribeToRequests),
    startSyncScheduler(outbox, isServerReachable),
  ];

  return {
    client: scheduler.screenClient,
    subscribeToRequests,
    cacheRestored: cacheWatchers,
    queryClient,
    outbox,
    sessionQueue: createSessionQueue(outbox, queryClient, clock),
    recordOpening: createOpeningRecorder(outbox, clock),
    waitForPrefetch: async () => (await cacheWatchers).prefetcher.waitForPrefetch(),
    drafts,
    clock,
    isServerReachable,
    hasUnknownEvent: createObservable(false),
    async close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      void cacheWatchers.then(({ revocationSubscriptions, prefetcher }) => {
        for (const unsubscribe of revocationSubscriptions) unsubscribe();
        prefetcher.stopPrefetching();
      });
      await Promise.all([outbox.stopSyncing(), cachePersistence.deleteCache()]);
    },
  };
}
