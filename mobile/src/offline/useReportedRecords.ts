import type { OutboxRecord } from "./outbox/kinds";
import { listReportedRecords } from "./outbox/recordLists";
import { useObservable } from "./useObservable";
import { useOfflineStore } from "./useOfflineStore";

/** The unsent records that the user is told about, in the order of saving. */
export function useReportedRecords(): OutboxRecord[] {
  return listReportedRecords(useObservable(useOfflineStore().outbox.records));
}
