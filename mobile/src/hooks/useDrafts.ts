import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useRef, useState } from "react";
import { getDistinctChildName } from "../format/childNames";
import { getCachedChildren } from "../offline/cache/cachedQueries";
import { buildDraftId, type Draft, type DraftKind } from "../offline/drafts";
import { useOfflineStore } from "./useOfflineStore";

export { buildDraftId, type Draft };

/** The drafts of one kind: one for each child, and one for each `sessionId`. Writes apply in call order. */
export interface DraftStore {
  readDraft(childId: string, sessionId?: string): Draft | undefined;
  hasPhotos(childId: string, sessionId?: string): boolean;
  /** Rejects if the device is full. */
  saveDraft(draft: Pick<Draft, "childId" | "sessionId" | "text" | "form">): Promise<void>;
  /** Also removes the draft's photos. */
  removeDraft(childId: string, sessionId?: string): Promise<void>;
}

/** The result is stable, and a write does not render its user again. */
export function useDraftStore(kind: DraftKind = "session"): DraftStore {
  const { drafts, queryClient, clock } = useOfflineStore();
  return useMemo(
    () => ({
      readDraft: (childId, sessionId) => drafts.getRecord(buildDraftId(childId, sessionId, kind)),
      hasPhotos: (childId, sessionId) =>
        drafts.photos.listPhotos(buildDraftId(childId, sessionId, kind)).length > 0,
      removeDraft: (childId, sessionId) => drafts.removeRecord(buildDraftId(childId, sessionId, kind)),
      saveDraft(draft) {
        const id = buildDraftId(draft.childId, draft.sessionId, kind);
        const childName =
          getDistinctChildName(getCachedChildren(queryClient), draft.childId) ??
          drafts.getRecord(id)?.childName;
        return drafts.saveRecord(id, { ...draft, kind, childName, savedAt: clock.getTime().toISOString() });
      },
    }),
    [drafts, queryClient, clock, kind],
  );
}

/** How many times the screen has regained focus after a draft changed. */
export function useDraftReloadCount(): number {
  const { records } = useOfflineStore().drafts;
  const draftsAtBlur = useRef(records.getValue());
  const [reloadCount, setReloadCount] = useState(0);
  useFocusEffect(
    useCallback(() => {
      if (draftsAtBlur.current !== records.getValue()) setReloadCount((count) => count + 1);
      return () => {
        draftsAtBlur.current = records.getValue();
      };
    }, [records]),
  );
  return reloadCount;
}
