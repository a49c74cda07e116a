import { LIMITS } from "@inchstones/core";
import { useState } from "react";
import { useDevice } from "../../../device/DeviceContext";
import { applyVisit } from "../../../features/sessionDraft/createDraft";
import { sessionDraftSchema, type SessionDraft } from "../../../features/sessionDraft/draftSchema";
import { addToGroup, findGroupDrafts, refreshGroupStart } from "../../../features/sessionDraft/group";
import type { VisitPreset } from "../../../features/sessionDraft/sessionSetup";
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
    const drafts = findGroupDrafts(storedDrafts, blankDraft.childId);
    if (drafts.length > 0)
      return { source: "storage", drafts: refreshGroupStart(drafts, new Date(blankDraft.startedAt)) };

    const canJoin = (id: string): boolean =>
      children.some((child) => child.id === id) && !storedDrafts.some(({ childId }) => childId === id);
    const otherIds = (visit?.children ?? [])
      .map(({ childId }) => childId)
      .filter((id) => id !== blankDraft.childId && canJoin(id))
      .slice(0, LIMITS.childrenPerGroup - 1);
    if (otherIds.length === 0 || !canJoin(blankDraft.childId)) return undefined;
    const visitDrafts = addToGroup([blankDraft], otherIds, generateUuid);
    return { source: "visit", drafts: visitDrafts.map((draft) => applyVisit(draft, visit)) };
  });
}
