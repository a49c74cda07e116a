import { replaceEqualDeep } from "@tanstack/react-query";
import { useMemo, useSyncExternalStore } from "react";
import type { OutboxKindName, OutboxRecord } from "../offline/outbox/kinds";
import type { Outbox } from "../offline/outbox/outbox";
import { filterByKind, listEffectiveRecords } from "../offline/outbox/recordLists";
import { useOfflineStore } from "./useOfflineStore";

export { buildRecordKey, getRecordKey } from "../offline/outbox/kinds";
export { isRetryable, mayBeDelivered } from "../offline/outbox/outboxRecord";

export function useOutbox(): Pick<
  Outbox,
  "enqueueRecord" | "retryRecord" | "discardRecord" | "completeRecord"
> {
  return useOfflineStore().outbox;
}

/** The returned function gives the same array until a record of the kind `name` changes. */
function createKindSelector<Name extends OutboxKindName>(
  name: Name,
): (records: OutboxRecord[]) => OutboxRecord<Name>[] {
  let previousRecords: OutboxRecord[] | undefined;
  let selection: OutboxRecord<Name>[] = [];
  return (records) => {
    if (records !== previousRecords)
      selection = replaceEqualDeep(selection, filterByKind(listEffectiveRecords(records), name));
    previousRecords = records;
    return selection;
  };
}

/** The unsent records of one kind, refused ones included, for laying over the server's data. */
export function useOutboxRecords<Name extends OutboxKindName>(name: Name): OutboxRecord<Name>[] {
  const { records } = useOfflineStore().outbox;
  const selectRecords = useMemo(() => createKindSelector(name), [name]);
  return useSyncExternalStore(records.subscribe, () => selectRecords(records.getValue()));
}
