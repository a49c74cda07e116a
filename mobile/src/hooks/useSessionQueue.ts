import type { SessionRevision } from "@inchstones/core";
import { useMemo, useSyncExternalStore } from "react";
import type { Observable } from "../offline/observable";
import { isSendable } from "../offline/queue/queuedSession";
import type { SessionQueue } from "../offline/queue/sessionQueue";
import { useObservable } from "../offline/useObservable";
import { useOfflineStore } from "../offline/useOfflineStore";

export type { SessionContent } from "../offline/queue/sessionQueue";

export function useSessionQueue(): Omit<SessionQueue, "records" | "unreadableIds" | "stopSyncing"> {
  return useOfflineStore().sessionQueue;
}

/** The child's revisions that are on their way to the server. Refused and superseded ones are left out. */
export function useQueuedRevisions(childId: string): SessionRevision[] {
  const records = useObservable(useOfflineStore().sessionQueue.records);
  return useMemo(
    () =>
      records
        .filter((record) => record.revision.childId === childId && isSendable(record))
        .map(({ revision }) => revision),
    [records, childId],
  );
}

function useItemCount(items: Observable<unknown[]>): number {
  return useSyncExternalStore(items.subscribe, () => items.getValue().length);
}

/** The number of queued sessions and drafts. */
export function useUnsentCount(): number {
  const { sessionQueue, drafts } = useOfflineStore();
  return useItemCount(sessionQueue.records) + useItemCount(drafts.records);
}
