import { getFutureThreshold, LIMITS } from "@inchstones/core";
import type { SessionDraft } from "./draftSchema";
import { addToGroup, findGroupDrafts } from "./group";
import type { VisitChild, VisitPreset } from "./sessionSetup";
import { hasSessionBegun, refreshDefaultStart } from "./startTime";

/** Gives `draft` the credit, length and place of its child's visit. */
function applyVisitSetting(draft: SessionDraft, visit: VisitPreset): SessionDraft {
  const child = visit.children.find(({ childId }) => childId === draft.childId);
  if (!child) return draft;
  return {
    ...draft,
    orgId: child.orgId,
    isOrgChosen: true,
    locationType: child.locationType,
    durationMin: String(child.durationMin),
    untimedDurationMin: null,
    visitDurationMin: child.durationMin,
  };
}

/**
 * Fills in a `draft` that has not begun from the visit that it logs. A visit that is due gives its start as well as
 * its length, or else the sessions of back-to-back visits would overlap.
 */
export function applyVisit(draft: SessionDraft, visit: VisitPreset | undefined): SessionDraft {
  if (!visit) return draft;
  const isDue = visit.isOver || new Date(visit.startsAt) < getFutureThreshold(new Date(draft.startedAt));
  const startedAt = isDue ? visit.startsAt : draft.startedAt;
  return { ...applyVisitSetting(draft, visit), startedAt, isStartChosen: visit.isOver };
}

function isOnlyPrepared(draft: SessionDraft): boolean {
  return !hasSessionBegun(draft) && !draft.moveSource;
}

export function applyVisitIfPrepared(draft: SessionDraft, visit: VisitPreset | undefined): SessionDraft {
  return isOnlyPrepared(draft) ? applyVisit(draft, visit) : draft;
}

/** The drafts that open for `childId`: those of its group, else its own, if any. */
function listLinkedDrafts(storedDrafts: SessionDraft[], childId: string): SessionDraft[] {
  const groupDrafts = findGroupDrafts(storedDrafts, childId);
  return groupDrafts.length > 0 ? groupDrafts : storedDrafts.filter((draft) => draft.childId === childId);
}

/** The draft of `childId`, if its session or its group's has begun. */
export function findBegunDraft(storedDrafts: SessionDraft[], childId: string): SessionDraft | undefined {
  const drafts = listLinkedDrafts(storedDrafts, childId);
  return drafts.every(isOnlyPrepared) ? undefined : drafts.find((draft) => draft.childId === childId);
}

/** True until the child's draft of another session has been saved or discarded. */
export function hasOtherDraft(storedDrafts: SessionDraft[], { otherDraftId }: VisitChild): boolean {
  return storedDrafts.some(({ id }) => id === otherDraftId);
}

/** False if `visit` opened its child's unfinished session of another time. */
export function isVisitDraft(draft: SessionDraft, visit: VisitPreset | undefined): boolean {
  return visit !== undefined && !visit.children.some((child) => hasOtherDraft([draft], child));
}

interface VisitGroupSources {
  blankDraft: SessionDraft;
  visit: VisitPreset;
  storedDrafts: SessionDraft[];
  loggableChildIds: string[];
  generateId(): string;
}

/** The drafts that the visit's other children join: those that open for the child of `blankDraft`. */
function listLeadDrafts({ blankDraft, visit, storedDrafts }: VisitGroupSources): SessionDraft[] {
  const drafts = listLinkedDrafts(storedDrafts, blankDraft.childId);
  if (drafts.length === 0) return [blankDraft];
  if (!drafts.every(isOnlyPrepared)) return drafts;
  return drafts.map((draft) => refreshDefaultStart(applyVisit(draft, visit), blankDraft));
}

function listJoiningIds(sources: VisitGroupSources, leadDrafts: SessionDraft[]): string[] {
  const { visit, storedDrafts, loggableChildIds } = sources;
  if (visit.children.some((child) => hasOtherDraft(leadDrafts, child))) return [];
  const leadIds = leadDrafts.map(({ childId }) => childId);
  const wasTakenOut = (childId: string): boolean => Boolean(findBegunDraft(storedDrafts, childId)?.groupId);
  return visit.children
    .filter((child) => !hasOtherDraft(storedDrafts, child))
    .map(({ childId }) => childId)
    .filter((id) => loggableChildIds.includes(id) && !leadIds.includes(id) && !wasTakenOut(id))
    .slice(0, LIMITS.childrenPerGroup - leadDrafts.length);
}

/** A child who joins keeps the whole of a draft that has begun, and the goals of one that is only prepared. */
function fillJoiningDraft(
  addedDraft: SessionDraft,
  { visit, storedDrafts }: VisitGroupSources,
): SessionDraft {
  const { childId, groupId, groupIndex } = addedDraft;
  const begunDraft = findBegunDraft(storedDrafts, childId);
  if (begunDraft) return { ...begunDraft, groupId, groupIndex };
  const entries = storedDrafts.find((draft) => draft.childId === childId)?.entries;
  const draft = entries?.length ? { ...addedDraft, entries, needsDefaultGoals: undefined } : addedDraft;
  return applyVisitSetting(draft, visit);
}

/** The drafts of a visit's group; empty if the child of `blankDraft` is logged alone. */
export function createVisitGroup(sources: VisitGroupSources): SessionDraft[] {
  const leadDrafts = listLeadDrafts(sources);
  const joiningIds = listJoiningIds(sources, leadDrafts);
  const drafts = addToGroup(leadDrafts, joiningIds, sources.generateId).map((draft) =>
    joiningIds.includes(draft.childId) ? fillJoiningDraft(draft, sources) : draft,
  );
  return drafts.length > 1 ? drafts : [];
}
