import type { SessionDeletion, SessionRevision, SessionUpsert, SyncResult } from "@inchstones/core";
import type { ServerClient } from "../../api/client";
import type { KeyValueStorage } from "../../device/types/storage";
import { createMutex } from "../mutex";
import type { ServerClock } from "../serverClock";
import { openRecordStore, type RecordStore } from "../storage/recordStore";
import { splitIntoBatches } from "./batches";
import {
  isSendable,
  queuedSessionSchema,
  type QueuedSession,
  type SessionLabels,
  type SyncFailure,
} from "./queuedSession";
import { describeRequestFailure, findSyncFailure } from "./syncFailures";

export type SessionContent = Omit<SessionUpsert, "updatedAt" | "deleted">;
export type SessionChange = SessionContent | Omit<SessionDeletion, "updatedAt">;

export interface ChangeContext {
  /** Absent if the child is not cached. */
  labels?: SessionLabels;
  /** `updatedAt` of the server's version of the session, if one is cached. */
  storedUpdatedAt?: string;
}

export interface SyncOutcome {
  revision: SessionRevision;
  result: SyncResult | undefined;
}

export interface SessionQueueOptions {
  storage: KeyValueStorage;
  client: ServerClient;
  clock: ServerClock;
  isOnline(): boolean;
  getChangeContext(change: SessionChange): ChangeContext;
  /** Awaited before acknowledged revisions leave the queue, so that lists never lack them. */
  onOutcomes(outcomes: SyncOutcome[]): Promise<void>;
}

/** Holds the latest unsent revision of each session until the server acknowledges that revision. */
export interface SessionQueue extends Pick<RecordStore<QueuedSession>, "records" | "unreadableIds"> {
  /** Resolves once the session is on the device, and rejects if it could not be stored. */
  saveSession(content: SessionContent): Promise<void>;
  deleteSession(session: { id: string; childId: string }): Promise<void>;
  /** Sends the same revision again. */
  retrySession(id: string): Promise<void>;
  /** Sends a superseded revision as a new one, which replaces the server's version. */
  overwriteSession(id: string): Promise<void>;
  discardSession(id: string): Promise<void>;
  /** Resolves after every sendable revision has been attempted. Failures are recorded, not thrown. */
  syncSessions(): Promise<void>;
  /** Ignores requests in flight and sends no more, so that another instance can take over the storage. */
  stopSyncing(): Promise<void>;
}

export async function openSessionQueue(options: SessionQueueOptions): Promise<SessionQueue> {
  const { storage, client, clock, isOnline, getChangeContext, onOutcomes } = options;
  const store = await openRecordStore(storage, "session/", queuedSessionSchema);
  const runWrite = createMutex();
  const runSync = createMutex();
  let waitingSync: Promise<void> | undefined;
  let isStopped = false;

  /** Later than every version that the change is based on, even if the clock has been set back. */
  function generateUpdatedAt(baseTimes: (string | undefined)[]): string {
    const minimumTimesMs = baseTimes.map((time) => (time ? Date.parse(time) + 1 : 0));
    return new Date(Math.max(clock.getTime().getTime(), ...minimumTimesMs)).toISOString();
  }

  async function enqueueChange(change: SessionChange): Promise<void> {
    await runWrite(() => {
      const queued = store.getRecord(change.id);
      const { labels, storedUpdatedAt } = getChangeContext(change);
      return store.saveRecord(change.id, {
        revision: { ...change, updatedAt: generateUpdatedAt([storedUpdatedAt, queued?.revision.updatedAt]) },
        isNew: storedUpdatedAt === undefined && (queued?.isNew ?? true),
        labels: labels ?? queued?.labels ?? { goals: [] },
        failure: null,
      });
    });
    void syncSessions();
  }

  function settleRevision(revision: SessionRevision, failure: SyncFailure | null): Promise<void> {
    return runWrite(async () => {
      const record = store.getRecord(revision.id);
      // The session was saved again or discarded while the request was in flight.
      if (isStopped || record?.revision !== revision) return;
      const isNew = record.isNew && failure?.kind !== "superseded";
      try {
        if (!failure) await store.removeRecord(revision.id);
        else if (failure.kind === "transient") store.setRecordInMemory(revision.id, { ...record, failure });
        else await store.saveRecord(revision.id, { ...record, isNew, failure });
      } catch (error) {
        // The revision is still stored, and sending it again is harmless.
        store.setRecordInMemory(revision.id, {
          ...record,
          failure: failure ?? describeRequestFailure(error),
        });
      }
    });
  }

  async function sendBatch(revisions: SessionRevision[]): Promise<void> {
    try {
      const { results } = await client.callEndpoint("syncSessions", { body: { sessions: revisions } });
      if (isStopped) return;
      const outcomes = revisions.map((revision, index) => ({ revision, result: results[index] }));
      await onOutcomes(outcomes);
      for (const { revision, result } of outcomes)
        await settleRevision(revision, findSyncFailure(revision, result));
    } catch (error) {
      for (const revision of revisions) await settleRevision(revision, describeRequestFailure(error));
    }
  }

  async function sendAllBatches(): Promise<void> {
    for (const batch of splitIntoBatches(store.records.getValue().filter(isSendable))) {
      if (isStopped || !isOnline()) return;
      // A revision may have been replaced or discarded while an earlier batch was in flight.
      const revisions = batch
        .map(({ revision }) => revision)
        .filter((revision) => store.getRecord(revision.id)?.revision === revision);
      if (revisions.length > 0) await sendBatch(revisions);
    }
  }

  /** One sync runs at a time. All the calls made during it share the one that follows. */
  function syncSessions(): Promise<void> {
    waitingSync ??= runSync(() => {
      waitingSync = undefined;
      return sendAllBatches();
    });
    return waitingSync;
  }

  return {
    records: store.records,
    unreadableIds: store.unreadableIds,
    syncSessions,
    saveSession: enqueueChange,
    deleteSession: ({ id, childId }) => enqueueChange({ id, childId, deleted: true }),
    discardSession: (id) => runWrite(() => store.removeRecord(id)),

    async retrySession(id) {
      await runWrite(async () => {
        const record = store.getRecord(id);
        if (record) await store.saveRecord(id, { ...record, failure: null });
      });
      await syncSessions();
    },

    async overwriteSession(id) {
      const record = store.getRecord(id);
      if (record) await enqueueChange(record.revision);
    },

    stopSyncing: () =>
      runWrite(async () => {
        isStopped = true;
      }),
  };
}
