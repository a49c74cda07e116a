import { useSyncExternalStore } from "react";
import { buildDraftId } from "../offline/drafts";
import { useOfflineStore } from "../offline/useOfflineStore";

/** True if the child has a draft of a new session or, given `sessionId`, of an edit to that session. */
export function useHasDraft(childId: string, sessionId?: string): boolean {
  const { drafts } = useOfflineStore();
  const draftId = buildDraftId(childId, sessionId);
  return useSyncExternalStore(drafts.records.subscribe, () => drafts.getRecord(draftId) !== undefined);
}
