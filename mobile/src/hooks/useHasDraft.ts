import { useSyncExternalStore } from "react";
import { buildDraftId, type DraftKind } from "../offline/drafts";
import { useOfflineStore } from "./useOfflineStore";

/** True if the child has that draft. By default it is of a new session or, given `sessionId`, of an edit. */
export function useHasDraft(childId: string, sessionId?: string, kind?: DraftKind): boolean {
  const { drafts } = useOfflineStore();
  const draftId = buildDraftId(childId, sessionId, kind);
  return useSyncExternalStore(drafts.records.subscribe, () => drafts.getRecord(draftId) !== undefined);
}
