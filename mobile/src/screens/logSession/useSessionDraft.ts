import type { Goal } from "@inchstones/core";
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from "react";
import { rebaseDraft } from "../../features/sessionDraft/baseVersion";
import { describeDraft } from "../../features/sessionDraft/describeDraft";
import type { SessionDraft, UpdateDraft } from "../../features/sessionDraft/draftSchema";
import { refreshDefaultStart } from "../../features/sessionDraft/startTime";
import { formatDateAndTime } from "../../features/sessions/sessionLabels";
import { useCurrentChild } from "../../hooks/useChildren";
import { buildDraftId, useDraftStore } from "../../hooks/useDrafts";
import { usePhotoQueue } from "../../hooks/useFiles";

export interface SessionDraftOptions {
  /** What the form shows until it is changed. It may be replaced when fresher data arrives. */
  baseDraft: SessionDraft;
  restoredDraft: SessionDraft | undefined;
  /** The session that is being edited; undefined for a new one. */
  sessionId?: string;
  goals: Goal[];
}

export interface SessionDraftState {
  draft: SessionDraft;
  startText: string;
  updateDraft: UpdateDraft;
  /** Unlike `draft`, includes the changes made since this render, for a handler that awaits. */
  getLatestDraft(): SessionDraft;
  getBaseDraft(): SessionDraft;
  /** True while the latest change is not on the device. */
  hasWriteFailed: boolean;
  /** Queues the draft's photos for the session that was saved as `savedId`. */
  savePhotos(savedId: string): Promise<void>;
  /** Removes the stored draft and stores no further change. */
  closeDraft(): Promise<void>;
}

/** Holds the form's state and writes every change to the device. */
export function useSessionDraft({
  baseDraft,
  restoredDraft,
  sessionId,
  goals,
}: SessionDraftOptions): SessionDraftState {
  const { id: childId, timeZone } = useCurrentChild();
  const { hasPhotos, saveDraft, removeDraft } = useDraftStore();
  const { saveDraftPhotos } = usePhotoQueue();
  const [changedDraft, setChangedDraft] = useState(restoredDraft);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const isClosed = useRef(false);

  const mergeBase = sessionId ? rebaseDraft : refreshDefaultStart;
  const draft = changedDraft ? mergeBase(changedDraft, baseDraft) : baseDraft;
  // Formatting in a time zone calls Intl, so it is not repeated on every tap.
  const startText = useMemo(() => formatDateAndTime(draft.startedAt, timeZone), [draft.startedAt, timeZone]);

  // Every section of the form receives `updateDraft`, so it must not change with `baseDraft`.
  const latestBaseDraft = useRef(baseDraft);
  useLayoutEffect(() => {
    latestBaseDraft.current = baseDraft;
  });
  const latestChangedDraft = useRef(restoredDraft);
  const getLatestDraft = useCallback(
    () =>
      latestChangedDraft.current
        ? mergeBase(latestChangedDraft.current, latestBaseDraft.current)
        : latestBaseDraft.current,
    [mergeBase],
  );
  const updateDraft = useCallback<UpdateDraft>(
    (update) => {
      latestChangedDraft.current = update(getLatestDraft());
      setChangedDraft(latestChangedDraft.current);
    },
    [getLatestDraft],
  );

  const persistDraft = useEffectEvent(async (form: SessionDraft) => {
    if (isClosed.current || form === restoredDraft) return;
    const isUnchanged = JSON.stringify(form) === JSON.stringify(baseDraft) && !hasPhotos(childId, sessionId);
    try {
      if (isUnchanged) await removeDraft(childId, sessionId);
      else await saveDraft({ childId, sessionId, form, text: describeDraft(form, goals, startText) });
      setHasWriteFailed(false);
    } catch {
      setHasWriteFailed(true);
    }
  });

  useEffect(() => {
    if (changedDraft) void persistDraft(changedDraft);
  }, [changedDraft]);

  // A change in the same task as leaving the form is never rendered.
  const persistUnrenderedChange = useEffectEvent(() => {
    if (latestChangedDraft.current !== changedDraft) void persistDraft(getLatestDraft());
  });
  useEffect(() => () => persistUnrenderedChange(), []);

  async function closeDraft(): Promise<void> {
    isClosed.current = true;
    try {
      await removeDraft(childId, sessionId);
    } catch (error) {
      // The form stays open, so its later changes must be stored.
      isClosed.current = false;
      throw error;
    }
  }

  return {
    draft,
    startText,
    updateDraft,
    getLatestDraft,
    getBaseDraft: () => latestBaseDraft.current,
    hasWriteFailed,
    savePhotos: (id) => saveDraftPhotos({ type: "session", id, childId }, buildDraftId(childId, sessionId)),
    closeDraft,
  };
}
