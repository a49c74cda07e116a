import pLimit from "p-limit";
import type { ServerClock } from "../../api/serverClock";
import type { KeyValueStorage } from "../../device/types/storage";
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
import { isMisdated, isSendable, mayBeDelivered, type SyncFailure } from "./outboxRecord";
import { listLaneRecords, listWaitingAttachments, type Lane } from "./recordLists";
import { describeTransientFailure } from "./syncFailures";

type DiscardResult = "discarded" | "already-sent";

/** The outbox's records and every transition between their states. Each `key` is a result of `getRecordKey`. */
export interface OutboxStore extends Pick<RecordStore<OutboxRecord>, "records" | "unreadableIds"> {
  /** Replaces the queued change with the same id. Without `dependents`, it keeps those of that change. */
  saveChange(change: OutboxChange, dependents?: OutboxChange[]): Promise<void>;
  /**
   * Removes the record, its dependents and the attachments that wait for it. If it may have been delivered, its
   * withdrawal takes its place.
   * `shown` is the record that the user was asked about, which may have been acknowledged since.
   */
  discardRecord(key: string, shown?: OutboxRecord): Promise<DiscardResult>;
  /** Removes a record whose change has reached the server another way, so that its attachments can follow. */
  completeRecord(key: string): Promise<void>;
  clearFailure(key: string): Promise<void>;
  /** Picks the next records to send, and stores that they may be delivered. Returns them as they were before. */
  beginBatch(lane: Lane, skippedRevisions: ReadonlySet<unknown>): Promise<Batch | undefined>;
  /** Applies the answer to a record from `beginBatch`. A null `failure` is an acknowledgement. */
  settleRecord(sent: OutboxRecord, failure: SyncFailure | null): Promise<void>;
  /** Resolves after every write that has been requested. */
  waitForWrites(): Promise<void>;
}

export async function openOutboxStore(storage: KeyValueStorage, clock: ServerClock): Promise<OutboxStore> {
  const idPrefixes = Object.keys(OUTBOX_KINDS).map((name) => `${name}/`);
  const store = await openRecordStore<OutboxRecord>(storage, "", outboxRecordSchema, idPrefixes);
  const runWrite = pLimit(1);
  let lastSequence = Math.max(0, ...store.records.getValue().map(({ sequence = 0 }) => sequence));

  function getClockCorrectionCount(
    change: OutboxChange,
    queued: OutboxRecord | undefined,
  ): number | undefined {
    if (!getKind(change).isDatedByClock?.(change)) return undefined;
    if (queued) return queued.clockCorrectionCount;
    return clock.isConfirmed() ? undefined : clock.getCorrectionCount();
  }

  function writeChange(change: OutboxChange, dependents?: OutboxChange[]): Promise<void> {
    const key = getRecordKey(change);
    const queued = store.getRecord(key);
    const merged = (queued && getKind(change).mergeChanges?.(queued, change)) ?? change;
    return store.saveRecord(key, {
      ...merged,
      failure: null,
      sequence: ++lastSequence,
      isUndelivered: queued ? queued.isUndelivered : true,
      clockCorrectionCount: getClockCorrectionCount(merged, queued),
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

  async function withdrawAcknowledged(record: OutboxRecord): Promise<DiscardResult> {
    const withdrawal = getKind(record).buildWithdrawal?.(record);
    // Its dependents are on their way, and rely on it: one may delete the only other copy of a session.
    if (!withdrawal || record.dependents?.length) return "already-sent";
    await writeChange(withdrawal);
    return "discarded";
  }

  async function removeAttachments(holderKey: string): Promise<void> {
    for (const record of listWaitingAttachments(store.records.getValue(), holderKey))
      await store.removeRecord(getRecordKey(record));
  }

  async function markAsSent(record: OutboxRecord): Promise<void> {
    const key = getRecordKey(record);
    const sent = { ...record, isUndelivered: false };
    // A full device must still send, because an acknowledgement frees space.
    await store.saveRecord(key, sent).catch(() => store.setRecordInMemory(key, sent));
  }

  /** The dependents are held while `record` lists them, so after a crash this step only runs again. */
  async function releaseDependents(record: OutboxRecord): Promise<void> {
    // Stored first, so that `record` can no longer be withdrawn once a dependent exists without it.
    await store.saveRecord(getRecordKey(record), { ...record, isNew: false });
    for (const dependent of record.dependents ?? []) await writeChange(dependent, []);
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
    if (failure?.kind === "refused") {
      // The author reviews a refused record, so its time is not questioned again.
      const clockCorrectionCount = isReplaced ? queued.clockCorrectionCount : undefined;
      return store.saveRecord(key, { ...record, clockCorrectionCount, isUndelivered: sent.isUndelivered });
    }

    if (queued.dependents?.length) await releaseDependents(queued);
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

    discardRecord: (key, shown) =>
      runWrite(async () => {
        const queued = store.getRecord(key);
        if (shown && !queued) return withdrawAcknowledged(shown);
        const withdrawal = queued && mayBeDelivered(queued) && getKind(queued).buildWithdrawal?.(queued);
        await (withdrawal ? writeChange(withdrawal, []) : store.removeRecord(key));
        await removeAttachments(key);
        return "discarded";
      }),

    completeRecord: (key) => runWrite(() => store.removeRecord(key)),

    clearFailure: (key) =>
      runWrite(async () => {
        const record = store.getRecord(key);
        if (!record) return;
        const revision =
          isMisdated(record) && getKind(record).restampRevision?.(record.revision, clock.getTime());
        await store.saveRecord(key, {
          ...record,
          ...(revision && { revision }),
          failure: null,
        } as OutboxRecord);
      }),

    beginBatch: (lane, skippedRevisions) =>
      runWrite(async () => {
        const candidates = listLaneRecords(store.records.getValue(), lane).filter(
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
