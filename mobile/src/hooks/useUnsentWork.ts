import type { Draft } from "../offline/drafts";
import type { QueuedSession } from "../offline/queue/queuedSession";
import { useObservable } from "../offline/useObservable";
import { useOfflineStore } from "../offline/useOfflineStore";

export { isRetryable } from "../offline/queue/queuedSession";

export interface UnsentWork {
  /** Latest change first, as are `drafts`. */
  sessions: QueuedSession[];
  drafts: Draft[];
  /** The number of stored records that could not be read. */
  unreadableCount: number;
  removeUnreadableRecords(): Promise<unknown>;
}

export function useUnsentWork(): UnsentWork {
  const { sessionQueue, drafts } = useOfflineStore();
  const unreadableSessionIds = useObservable(sessionQueue.unreadableIds);
  const unreadableDraftIds = useObservable(drafts.unreadableIds);

  return {
    sessions: [...useObservable(sessionQueue.records)].sort((a, b) =>
      b.revision.updatedAt.localeCompare(a.revision.updatedAt),
    ),
    drafts: [...useObservable(drafts.records)].sort((a, b) => b.savedAt.localeCompare(a.savedAt)),
    unreadableCount: unreadableSessionIds.length + unreadableDraftIds.length,
    removeUnreadableRecords: () =>
      Promise.all([
        ...unreadableSessionIds.map((id) => sessionQueue.discardSession(id)),
        ...unreadableDraftIds.map((id) => drafts.removeRecord(id)),
      ]),
  };
}
