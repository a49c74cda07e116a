import type { OutboxRecord } from "../offline/outbox/kinds";
import { listReportedRecords } from "../offline/outbox/recordLists";
import { useObservable } from "../utils/useObservable";
import { useOfflineStore } from "./useOfflineStore";

/** The unsent records that the user is told about, in the order of saving. */
export function useReportedRecords(): OutboxRecord[] {
  return listReportedRecords(useObservable(useOfflineStore().outbox.records));
}
