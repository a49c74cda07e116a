import { getHolderKey, getKind, getRecordKey, type OutboxKindName, type OutboxRecord } from "./kinds";
import { isSendable } from "./outboxRecord";

export function filterByKind<Name extends OutboxKindName>(
  records: OutboxRecord[],
  name: Name,
): OutboxRecord<Name>[] {
  return records.filter((record): record is OutboxRecord<Name> => record.kind === name);
}

function compareSequences(a: OutboxRecord, b: OutboxRecord): number {
  return (a.sequence ?? 0) - (b.sequence ?? 0);
}

function listDependents(records: OutboxRecord[]): OutboxRecord[] {
  return records.flatMap(({ dependents = [] }) => dependents.map((change) => ({ ...change, failure: null })));
}

/** Returns the `records` that none of `dependents` will replace, in the order in which they were saved. */
function omitReplacedRecords(records: OutboxRecord[], dependents: OutboxRecord[]): OutboxRecord[] {
  const replacedKeys = new Set(dependents.map(getRecordKey));
  return records.filter((record) => !replacedKeys.has(getRecordKey(record))).sort(compareSequences);
}

/** A record that a dependent will replace is held, so that a session on its way to the wrong child is never sent. */
function omitHeldRecords(records: OutboxRecord[]): OutboxRecord[] {
  return omitReplacedRecords(records, listDependents(records));
}

/** Each lane has one request in flight, so that text never waits for an upload. */
export type Lane = "text" | "attachments";

/** A locked session refuses an edit for good, but still takes photos. */
export function holdsAttachments({ failure }: OutboxRecord): boolean {
  return failure?.code !== "session-locked";
}

/** The records that `lane` may send now. */
export function listLaneRecords(records: OutboxRecord[], lane: Lane): OutboxRecord[] {
  const queuedKeys = new Set(records.filter(holdsAttachments).map(getRecordKey));
  return omitHeldRecords(records).filter((record) => {
    const holderKey = getHolderKey(record);
    return holderKey === undefined ? lane === "text" : lane === "attachments" && !queuedKeys.has(holderKey);
  });
}

/** The records that the banner counts and Unsent work lists. */
export function listReportedRecords(records: OutboxRecord[]): OutboxRecord[] {
  return omitHeldRecords(records).filter((record) => !getKind(record).isSilent || !isSendable(record));
}

/** The records that screens lay over the server's data. The dependents of a sendable record count as queued. */
export function listEffectiveRecords(records: OutboxRecord[]): OutboxRecord[] {
  const dependents = listDependents(omitHeldRecords(records).filter(isSendable));
  return [...omitReplacedRecords(records, dependents), ...dependents];
}

/** The attachments that wait for the record with `holderKey`, and are discarded with it. */
export function listWaitingAttachments(records: OutboxRecord[], holderKey: string): OutboxRecord[] {
  return records.filter((record) => record.isUndelivered && getHolderKey(record) === holderKey);
}
