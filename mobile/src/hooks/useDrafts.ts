import { useMemo } from "react";
import { getDistinctChildName } from "../format/childNames";
import { getCachedChildren } from "../offline/cache/cachedQueries";
import { buildDraftId, type Draft } from "../offline/drafts";
import { useOfflineStore } from "../offline/useOfflineStore";

export type { Draft };

/** A child has one draft for a new session, and one for each `sessionId` being edited. Writes apply in call order. */
export interface DraftStore {
  readDraft(childId: string, sessionId?: string): Draft | undefined;
  /** Rejects if the device is full. */
  saveDraft(draft: Pick<Draft, "childId" | "sessionId" | "text" | "form">): Promise<void>;
  removeDraft(childId: string, sessionId?: string): Promise<void>;
}

/** The result is stable, and a write does not render its user again. */
export function useDraftStore(): DraftStore {
  const { drafts, queryClient, clock } = useOfflineStore();
  return useMemo(
    () => ({
      readDraft: (childId, sessionId) => drafts.getRecord(buildDraftId(childId, sessionId)),
      removeDraft: (childId, sessionId) => drafts.removeRecord(buildDraftId(childId, sessionId)),
      saveDraft(draft) {
        const id = buildDraftId(draft.childId, draft.sessionId);
        const childName =
          getDistinctChildName(getCachedChildren(queryClient), draft.childId) ??
          drafts.getRecord(id)?.childName;
        return drafts.saveRecord(id, { ...draft, childName, savedAt: clock.getTime().toISOString() });
      },
    }),
    [drafts, queryClient, clock],
  );
}
