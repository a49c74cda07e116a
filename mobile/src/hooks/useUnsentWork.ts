import type { Draft } from "../offline/drafts";
import type { OutboxRecord } from "../offline/outbox/kinds";
import { useObservable } from "../utils/useObservable";
import { useOfflineStore } from "./useOfflineStore";
import { useReportedRecords } from "./useReportedRecords";

export interface UnsentWork {
  /** Latest change first, as are `drafts`. */
  records: OutboxRecord[];
  drafts: Draft[];
  /** The number of stored records that could not be read. */
  unreadableCount: number;
  removeUnreadableRecords(): Promise<unknown>;
}

export function useUnsentWork(): UnsentWork {
  const { outbox, drafts } = useOfflineStore();
  const unreadableRecordIds = useObservable(outbox.unreadableIds);
  const unreadableDraftIds = useObservable(drafts.unreadableIds);

  return {
    records: useReportedRecords().reverse(),
    drafts: [...useObservable(drafts.records)].sort((a, b) => b.savedAt.localeCompare(a.savedAt)),
    unreadableCount: unreadableRecordIds.length + unreadableDraftIds.length,
    removeUnreadableRecords: () =>
      Promise.all([
        ...unreadableRecordIds.map((id) => outbox.discardRecord(id)),
        ...unreadableDraftIds.map((id) => drafts.removeRecord(id)),
      ]),
  };
}
