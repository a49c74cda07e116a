import { useState } from "react";
import { useDevice } from "../../../device/DeviceContext";
import type { SessionDraft } from "../../../features/sessionDraft/draftSchema";
import { findGroupDrafts, refreshGroupStart } from "../../../features/sessionDraft/group";
import type { VisitPreset } from "../../../features/sessionDraft/sessionSetup";
import { useStoredDrafts } from "../../../features/sessionDraft/useStoredDrafts";
import { createVisitGroup } from "../../../features/sessionDraft/visitDrafts";
import { useLoggableChildren } from "../../../features/sessions/useLoggableChildren";

export interface InitialGroup {
  source: "storage" | "visit" | "form";
  drafts: SessionDraft[];
}

/** State that starts as the group of `visit`, or without one as the stored group of the child of `blankDraft`. */
export function useInitialGroup(
  blankDraft: SessionDraft,
  visit: VisitPreset | undefined,
): [InitialGroup | undefined, (group: InitialGroup) => void] {
  const loggableChildIds = useLoggableChildren().map(({ id }) => id);
  const { generateUuid: generateId } = useDevice().crypto;
  const readStoredDrafts = useStoredDrafts();

  return useState((): InitialGroup | undefined => {
    const storedDrafts = readStoredDrafts();
    const drafts = visit
      ? createVisitGroup({ blankDraft, visit, storedDrafts, loggableChildIds, generateId })
      : refreshGroupStart(findGroupDrafts(storedDrafts, blankDraft.childId), new Date(blankDraft.startedAt));
    if (drafts.length === 0) return undefined;
    const isRestored = drafts.some((draft) => storedDrafts.some(({ id }) => id === draft.id));
    return { source: isRestored ? "storage" : "visit", drafts };
  });
}
