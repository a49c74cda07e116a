import { useState } from "react";
import { useDevice } from "../../../device/DeviceContext";
import { sessionDraftSchema, type SessionDraft } from "../../../features/sessionDraft/draftSchema";
import { findGroupDrafts, refreshGroupStart } from "../../../features/sessionDraft/group";
import type { VisitPreset } from "../../../features/sessionDraft/sessionSetup";
import { applyVisitIfPrepared, createVisitGroup } from "../../../features/sessionDraft/visitDrafts";
import { useDraftStore } from "../../../hooks/useDrafts";
import { useSessionQueue } from "../../../hooks/useSessionQueue";
import { useLoggableChildren } from "./useLoggableChildren";

export interface InitialGroup {
  source: "storage" | "visit" | "form";
  drafts: SessionDraft[];
}

/** State that starts as the stored group of the child of `blankDraft`, else as the group of `visit`, if any. */
export function useInitialGroup(
  blankDraft: SessionDraft,
  visit: VisitPreset | undefined,
): [InitialGroup | undefined, (group: InitialGroup) => void] {
  const children = useLoggableChildren();
  const { generateUuid } = useDevice().crypto;
  const { readDraft } = useDraftStore();
  const { hasSession } = useSessionQueue();

  return useState((): InitialGroup | undefined => {
    // A draft outlives its session if the app is killed just after saving.
    const storedDrafts = children
      .flatMap(({ id }) => sessionDraftSchema.safeParse(readDraft(id)?.form).data ?? [])
      .filter((draft) => !hasSession(draft));
    const group = findGroupDrafts(storedDrafts, blankDraft.childId);
    if (group.length > 0) {
      const drafts = group.map((draft) => applyVisitIfPrepared(draft, visit, group));
      return { source: "storage", drafts: refreshGroupStart(drafts, new Date(blankDraft.startedAt)) };
    }

    if (!visit) return undefined;
    const drafts = createVisitGroup({
      blankDraft,
      visit,
      storedDrafts,
      loggableChildIds: children.map(({ id }) => id),
      generateId: generateUuid,
    });
    return drafts.length > 0 ? { source: "visit", drafts } : undefined;
  });
}
