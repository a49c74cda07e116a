import type { QueryClient } from "@tanstack/react-query";
import pLimit from "p-limit";
import type { ServerClient } from "../../api/client";
import type { KeyValueStorage } from "../../device/types/storage";
import type { Batch } from "./batches";
import { getKind, type OutboxChange } from "./kinds";
import type { SyncFailure } from "./outboxRecord";
import { openOutboxStore, type OutboxStore } from "./outboxStore";
import type { Lane } from "./recordLists";
import { describeRequestFailure, describeTransientFailure } from "./syncFailures";

interface OutboxOptions {
  storage: KeyValueStorage;
  client: ServerClient;
  queryClient: QueryClient;
  isOnline(): boolean;
}

/** Holds the latest unsent change to each record until the server acknowledges that very revision. */
export interface Outbox extends Pick<OutboxStore, "records" | "unreadableIds" | "discardRecord"> {
  /**
   * Resolves once `change` is on the device, and rejects if it could not be stored.
   * `dependents` are sent only after the server has `change`, and never if it is discarded.
   */
  enqueueRecord(change: OutboxChange, dependents?: OutboxChange[]): Promise<void>;
  /** Sends the same revision again. */
  retryRecord(key: string): Promise<void>;
  /** Resolves after every sendable record has been attempted. Failures are recorded, not thrown. */
  syncRecords(): Promise<void>;
  /** Ignores requests in flight and sends no more, so that another instance can take over the storage. */
  stopSyncing(): Promise<void>;
}

export async function openOutbox({ storage, client, queryClient, isOnline }: OutboxOptions): Promise<Outbox> {
  const store = await openOutboxStore(storage);
  let isStopped = false;

  /** Returns the failure of each record, or null for one that was acknowledged. */
  async function sendBatch(batch: Batch): Promise<(SyncFailure | null)[]> {
    const [first, ...rest] = batch;
    const { sendRevisions, updateCache, batching } = getKind(first);
    try {
      const results = await sendRevisions(client, [first.revision, ...rest.map(({ revision }) => revision)]);
      const outcomes = batch.map(({ revision }, index) => ({ revision, result: results[index] }));
      if (!isStopped) await updateCache(queryClient, outcomes);
      return outcomes.map(({ revision, result }) => batching?.findFailure(revision, result) ?? null);
    } catch (error) {
      return batch.map(() => (batching ? describeTransientFailure(error) : describeRequestFailure(error)));
    }
  }

  async function sendAllBatches(lane: Lane): Promise<void> {
    const attemptedRevisions = new Set<unknown>();
    while (!isStopped && isOnline()) {
      const batch = await store.beginBatch(lane, attemptedRevisions);
      if (!batch || isStopped) return;
      const failures = await sendBatch(batch);
      for (const [index, record] of batch.entries()) {
        attemptedRevisions.add(record.revision);
        if (!isStopped) await store.settleRecord(record, failures[index] ?? null);
      }
    }
  }

  /** One sync of `lane` runs at a time. All the calls made during it share the one that follows. */
  function createLaneSync(lane: Lane): () => Promise<void> {
    const runSync = pLimit(1);
    let waitingSync: Promise<void> | undefined;
    return () => {
      waitingSync ??= runSync(() => {
        waitingSync = undefined;
        return sendAllBatches(lane);
      });
      return waitingSync;
    };
  }
  const syncText = createLaneSync("text");
  const syncAttachments = createLaneSync("attachments");

  function syncRecords(): Promise<void> {
    return syncText().then(syncAttachments);
  }

  return {
    records: store.records,
    unreadableIds: store.unreadableIds,
    syncRecords,

    async enqueueRecord(change, dependents) {
      await store.saveChange(change, dependents);
      void syncRecords();
    },

    async discardRecord(key, shown) {
      const result = await store.discardRecord(key, shown);
      void syncRecords();
      return result;
    },

    async retryRecord(key) {
      await store.clearFailure(key);
      await syncRecords();
    },

    stopSyncing() {
      isStopped = true;
      return store.waitForWrites();
    },
  };
}
