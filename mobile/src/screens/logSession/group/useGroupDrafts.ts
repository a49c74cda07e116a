import { useCallback, useEffect, useRef, useState } from "react";
import { describeDraft } from "../../../features/sessionDraft/describeDraft";
import type { SessionDraft } from "../../../features/sessionDraft/draftSchema";
import { formatDateAndTime } from "../../../features/sessions/sessionLabels";
import { useCachedChildData } from "../../../hooks/useCachedChildData";
import { useDraftStore } from "../../../hooks/useDrafts";
import type { InitialGroup } from "./useInitialGroup";

export interface GroupDraftsState {
  drafts: SessionDraft[];
  /** Unlike `drafts`, includes the changes made since this render. */
  getLatestDrafts(): SessionDraft[];
  /** Stable. A draft that `update` drops stays on the device. */
  updateDrafts(update: (drafts: SessionDraft[]) => SessionDraft[]): void;
  /** Removes `draft` from the device and stores no further change to it. */
  closeDraft(draft: SessionDraft): Promise<void>;
  /** True while the latest change is not on the device. */
  hasWriteFailed: boolean;
}

/** Holds a group's drafts, and writes each to the device as its own child's draft whenever it changes. */
export function useGroupDrafts({ source, drafts: initialDrafts }: InitialGroup): GroupDraftsState {
  const { saveDraft, removeDraft } = useDraftStore();
  const findChildData = useCachedChildData();
  const [drafts, setDrafts] = useState(initialDrafts);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const latestDrafts = useRef(initialDrafts);
  const storedDrafts = useRef(new WeakSet<SessionDraft>());
  const closedIds = useRef(new Set<string>());

  const persistDrafts = useCallback(() => {
    const writes = latestDrafts.current.map(async (form) => {
      // Without its child's goals, a draft's stored text could no longer name them.
      const data = findChildData(form.childId);
      if (!data || storedDrafts.current.has(form) || closedIds.current.has(form.id)) return;
      const text = describeDraft(form, data.goals, formatDateAndTime(form.startedAt, data.child.timeZone));
      await saveDraft({ childId: form.childId, form, text });
      storedDrafts.current.add(form);
    });
    Promise.all(writes).then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(true),
    );
  }, [findChildData, saveDraft]);

  // Choosing the children is a change, and opening a visit is not.
  useEffect(() => {
    if (source === "form") persistDrafts();
  }, [source, persistDrafts]);

  const updateDrafts = useCallback<GroupDraftsState["updateDrafts"]>(
    (update) => {
      latestDrafts.current = update(latestDrafts.current);
      setDrafts(latestDrafts.current);
      persistDrafts();
    },
    [persistDrafts],
  );

  async function closeDraft({ id, childId }: SessionDraft): Promise<void> {
    closedIds.current.add(id);
    try {
      await removeDraft(childId);
    } catch (error) {
      closedIds.current.delete(id);
      throw error;
    }
  }

  return { drafts, getLatestDrafts: () => latestDrafts.current, updateDrafts, closeDraft, hasWriteFailed };
}
