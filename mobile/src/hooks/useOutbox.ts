import type { OutboxKindName, OutboxRecord } from "../offline/outbox/kinds";
import type { Outbox } from "../offline/outbox/outbox";
import { filterByKind, listEffectiveRecords } from "../offline/outbox/recordLists";
import { useObservable } from "../utils/useObservable";
import { useOfflineStore } from "./useOfflineStore";
import { useStructuralSharing } from "./useStructuralSharing";

export { buildRecordKey, getRecordKey } from "../offline/outbox/kinds";
export { isRetryable, mayBeDelivered } from "../offline/outbox/outboxRecord";

export function useOutbox(): Pick<Outbox, "enqueueRecord" | "retryRecord" | "discardRecord"> {
  return useOfflineStore().outbox;
}

/** The unsent records of one kind, refused ones included, for laying over the server's data. */
export function useOutboxRecords<Name extends OutboxKindName>(name: Name): OutboxRecord<Name>[] {
  const records = useObservable(useOfflineStore().outbox.records);
  // The array keeps its identity while records of other kinds change, so what is derived from it is not rebuilt.
  return useStructuralSharing(filterByKind(listEffectiveRecords(records), name));
}
