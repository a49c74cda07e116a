import type { KeyValueStorage } from "../../device/types/storage";
import { createMutex } from "../mutex";
import { openRecordStore, type RecordStore } from "../storage/recordStore";
import { selectFirstBatch, type Batch } from "./batches";
import {
  getKind,
  getRecordKey,
  OUTBOX_KINDS,
  outboxRecordSchema,
  type OutboxChange,
  type OutboxRecord,
} from "./kinds";
import { isSendable, mayBeDelivered, type SyncFailure } from "./outboxRecord";
import { omitHeldRecords } from "./recordLists";
import { describeTransientFailure } from "./syncFailures";

/** The outbox's records and every transition between their states. Each `key` is a result of `getRecordKey`. */
export interface OutboxStore extends Pick<RecordStore<OutboxRecord>, "records" | "unreadableIds"> {
  /** Replaces the queued change with the same id. Without `dependents`, it keeps those of that change. */
  saveChange(change: OutboxChange, dependents?: OutboxChange[]): Promise<void>;
  /** Removes the record and its dependents. If it may have been delivered, its withdrawal takes its place. */
  discardRecord(key: string): Promise<void>;
  clearFailure(key: string): Promise<void>;
  /** Picks the next records to send, and stores that they may be delivered. Returns them as they were before. */
  beginBatch(skippedRevisions: ReadonlySet<unknown>): Promise<Batch | undefined>;
  /** Applies the answer to a record from `beginBatch`. A null `failure` is an acknowledgement. */
  settleRecord(sent: OutboxRecord, failure: SyncFailure | null): Promise<void>;
  /** Resolves after every write that has been requested. */
  waitForWrites(): Promise<void>;
}

export async function openOutboxStore(storage: KeyValueStorage): Promise<OutboxStore> {
  const idPrefixes = Object.keys(OUTBOX_KINDS).map((name) => `${name}/`);
  const store = await openRecordStore<OutboxRecord>(storage, "", outboxRecordSchema, idPrefixes);
  const runWrite = createMutex();
  let lastSequence = Math.max(0, ...store.records.getValue().map(({ sequence = 0 }) => sequence));

  function writeChange(change: OutboxChange, dependents?: OutboxChange[]): Promise<void> {
    const key = getRecordKey(change);
    const queued = store.getRecord(key);
    const merged = queued && getKind(change).mergeChanges?.(queued, change);
    return store.saveRecord(key, {
      ...(merged ?? change),
      failure: null,
      sequence: ++lastSequence,
      isUndelivered: queued ? queued.isUndelivered : true,
      dependents: dependents ?? queued?.dependents,
    });
  }

  /** A dependent must not replace a change that the user made after it. */
  async function cancelDependents(key: string): Promise<void> {
    for (const record of store.records.getValue()) {
      const dependents = record.dependents?.filter((change) => getRecordKey(change) !== key);
      if (dependents?.length !== record.dependents?.length)
        await store.saveRecord(getRecordKey(record), { ...record, dependents });
    }
  }

  async function markAsSent(record: OutboxRecord): Promise<void> {
    const key = getRecordKey(record);
    const sent = { ...record, isUndelivered: false };
    // A full device must still send, because an acknowledgement frees space.
    await store.saveRecord(key, sent).catch(() => store.setRecordInMemory(key, sent));
  }

  async function applyAnswer(
    queued: OutboxRecord,
    sent: OutboxRecord,
    failure: SyncFailure | null,
  ): Promise<void> {
    const key = getRecordKey(queued);
    // The record was saved again or withdrawn while the request was in flight.
    const isReplaced = queued.revision !== sent.revision;
    const record = isReplaced ? queued : { ...queued, failure };

    if (failure?.kind === "transient") return store.setRecordInMemory(key, record);
    if (failure?.kind === "refused")
      return store.saveRecord(key, { ...record, isUndelivered: sent.isUndelivered });

    // They are held until the next write, so a crash before it only repeats this step.
    for (const dependent of queued.dependents ?? []) await writeChange(dependent, []);
    if (!failure && !isReplaced) return store.removeRecord(key);
    return store.saveRecord(key, { ...record, isNew: false, isUndelivered: true, dependents: [] });
  }

  return {
    records: store.records,
    unreadableIds: store.unreadableIds,
    waitForWrites: () => runWrite(async () => {}),

    saveChange: (change, dependents) =>
      runWrite(async () => {
        await cancelDependents(getRecordKey(change));
        await writeChange(change, dependents);
      }),

    discardRecord: (key) =>
      runWrite(() => {
        const record = store.getRecord(key);
        const withdrawal = record && mayBeDelivered(record) && getKind(record).buildWithdrawal?.(record);
        return withdrawal ? writeChange(withdrawal, []) : store.removeRecord(key);
      }),

    clearFailure: (key) =>
      runWrite(async () => {
        const record = store.getRecord(key);
        if (record) await store.saveRecord(key, { ...record, failure: null });
      }),

    beginBatch: (skippedRevisions) =>
      runWrite(async () => {
        const candidates = omitHeldRecords(store.records.getValue()).filter(
          (record) => isSendable(record) && !skippedRevisions.has(record.revision),
        );
        const batch = selectFirstBatch(candidates);
        for (const record of batch ?? []) if (record.isUndelivered) await markAsSent(record);
        return batch;
      }),

    settleRecord: (sent, failure) =>
      runWrite(async () => {
        const key = getRecordKey(sent);
        const queued = store.getRecord(key);
        if (!queued) return;
        try {
          await applyAnswer(queued, sent, failure);
        } catch (error) {
          // The revision is still stored, and sending it again is harmless.
          if (queued.revision === sent.revision)
            store.setRecordInMemory(key, { ...queued, failure: failure ?? describeTransientFailure(error) });
        }
      }),
  };
}
