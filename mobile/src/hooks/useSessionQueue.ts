import type { SessionRevision, SessionUpsert } from "@inchstones/core";
import { useMemo, useSyncExternalStore } from "react";
import { findCachedSession } from "../offline/cache/sessionCache";
import { isSendable } from "../offline/outbox/outboxRecord";
import type { SessionQueue } from "../offline/sessions/sessionQueue";
import { useOfflineStore } from "./useOfflineStore";
import { useOutboxRecords } from "./useOutbox";
import { useReportedRecords } from "./useReportedRecords";

export type { SessionContent } from "../offline/sessions/sessionQueue";

export function useSessionQueue(): SessionQueue {
  return useOfflineStore().sessionQueue;
}

/** The child's revisions that are on their way to the server. Refused and superseded ones are left out. */
export function useQueuedRevisions(childId: string): SessionRevision[] {
  const records = useOutboxRecords("session");
  return useMemo(
    () =>
      records
        .filter((record) => record.revision.childId === childId && isSendable(record))
        .map(({ revision }) => revision),
    [records, childId],
  );
}

/** The child's new sessions that are waiting to be sent, and that the cached totals do not count yet. */
export function useUnsentSessions(childId: string): SessionUpsert[] {
  const { queryClient } = useOfflineStore();
  return useOutboxRecords("session")
    .filter((record) => record.revision.childId === childId && record.isNew && isSendable(record))
    .flatMap(({ revision }) => (revision.deleted ? [] : revision))
    .filter(({ id }) => !findCachedSession(queryClient, childId, id));
}

/** The number of items in Unsent work. */
export function useUnsentCount(): number {
  const { records } = useOfflineStore().drafts;
  const draftCount = useSyncExternalStore(records.subscribe, () => records.getValue().length);
  return useReportedRecords().length + draftCount;
}
