import type { QueryClient } from "@tanstack/react-query";
import pLimit from "p-limit";
import type { ServerClient } from "../../api/client";
import type { ServerClock } from "../../api/serverClock";
import type { KeyValueStorage } from "../../device/types/storage";
import type { Batch } from "./batches";
import { getKind, type OutboxChange, type OutboxRecord } from "./kinds";
import { listMisdatedRecords } from "./misdatedRecords";
import type { SyncFailure } from "./outboxRecord";
import { openOutboxStore, type OutboxStore } from "./outboxStore";
import type { Lane } from "./recordLists";
import { createFailure, describeRequestFailure, describeTransientFailure } from "./syncFailures";

interface OutboxOptions {
  storage: KeyValueStorage;
  client: ServerClient;
  queryClient: QueryClient;
  clock: ServerClock;
  isOnline(): boolean;
}

interface Attempt {
  record: OutboxRecord;
  /** Null if the record was acknowledged. */
  failure: SyncFailure | null;
}

/** Holds the latest unsent change to each record until the server acknowledges that very revision. */
export interface Outbox extends Pick<
  OutboxStore,
  "records" | "unreadableIds" | "discardRecord" | "completeRecord"
> {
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

export async function openOutbox({
  storage,
  client,
  queryClient,
  clock,
  isOnline,
}: OutboxOptions): Promise<Outbox> {
  const store = await openOutboxStore(storage, clock);
  let isStopped = false;

  /** If any record is misdated, only those are settled, and the others join the next batch. */
  async function sendBatch(batch: Batch): Promise<Attempt[]> {
    const [first, ...rest] = batch;
    const { sendRevisions, updateCache, batching } = getKind(first);
    try {
      const misdatedRecords = await listMisdatedRecords(batch, client, clock);
      if (misdatedRecords.length > 0 || isStopped)
        return misdatedRecords.map((record) => ({
          record,
          failure: createFailure("refused", "unsent.failure.clock"),
        }));

      const results = await sendRevisions(client, [first.revision, ...rest.map(({ revision }) => revision)]);
      const outcomes = batch.map(({ revision }, index) => ({ revision, result: results[index] }));
      if (!isStopped) await updateCache(queryClient, outcomes);
      return batch.map((record, index) => ({
        record,
        failure: batching?.findFailure(record.revision, results[index]) ?? null,
      }));
    } catch (error) {
      const failure = batching ? describeTransientFailure(error) : describeRequestFailure(error);
      return batch.map((record) => ({ record, failure }));
    }
  }

  async function sendAllBatches(lane: Lane): Promise<void> {
    const attemptedRevisions = new Set<unknown>();
    while (!isStopped && isOnline()) {
      const batch = await store.beginBatch(lane, attemptedRevisions);
      if (!batch || isStopped) return;
      for (const { record, failure } of await sendBatch(batch)) {
        attemptedRevisions.add(record.revision);
        if (!isStopped) await store.settleRecord(record, failure);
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

    async completeRecord(key) {
      await store.completeRecord(key);
      void syncRecords();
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
