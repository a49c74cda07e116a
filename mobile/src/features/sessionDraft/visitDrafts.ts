import { LIMITS } from "@inchstones/core";
import { applyVisit } from "./createDraft";
import type { SessionDraft } from "./draftSchema";
import { addToGroup, findGroupDrafts } from "./group";
import type { VisitPreset } from "./sessionSetup";
import { hasSessionBegun } from "./startTime";

/** True if none of `drafts` records a session yet, so that they can become those of a visit. */
function areOnlyPrepared(drafts: SessionDraft[]): boolean {
  return drafts.every((draft) => !hasSessionBegun(draft) && !draft.moveSource);
}

/** Gives a stored `draft` the credit and start of `visit`, unless it or its `group` has begun. */
export function applyVisitIfPrepared(
  draft: SessionDraft,
  visit: VisitPreset | undefined,
  group: SessionDraft[] = [draft],
): SessionDraft {
  return areOnlyPrepared(group) ? applyVisit(draft, visit) : draft;
}

interface VisitGroupSources {
  blankDraft: SessionDraft;
  visit: VisitPreset;
  storedDrafts: SessionDraft[];
  loggableChildIds: string[];
  generateId(): string;
}

/**
 * The drafts of a group visit; empty if the child of `blankDraft` is logged alone. A child keeps the goals of a
 * prepared draft. One whose session has begun stays out, because joining would overwrite it.
 */
export function createVisitGroup(sources: VisitGroupSources): SessionDraft[] {
  const { blankDraft, visit, storedDrafts, loggableChildIds, generateId } = sources;
  const canJoin = (id: string): boolean =>
    loggableChildIds.includes(id) &&
    areOnlyPrepared(storedDrafts.filter(({ childId }) => childId === id)) &&
    areOnlyPrepared(findGroupDrafts(storedDrafts, id));
  const otherIds = visit.children
    .map(({ childId }) => childId)
    .filter((id) => id !== blankDraft.childId && canJoin(id))
    .slice(0, LIMITS.childrenPerGroup - 1);
  if (otherIds.length === 0 || !canJoin(blankDraft.childId)) return [];

  return addToGroup([blankDraft], otherIds, generateId).map((draft) => {
    const entries = storedDrafts.find(({ childId }) => childId === draft.childId)?.entries;
    return applyVisit(entries?.length ? { ...draft, entries, needsDefaultGoals: undefined } : draft, visit);
  });
}
