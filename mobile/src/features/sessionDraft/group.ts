import { foldSearchText } from "@inchstones/core";
import { escapeRegExp, isEqual, pick, sortBy } from "es-toolkit";
import { BLANK_CONTENT } from "./createDraft";
import type { SessionDraft } from "./draftSchema";
import { hasSessionBegun } from "./startTime";

// A group is one ordinary draft for each child. They have only `groupId` and these fields in common, so no draft
// holds anything of another child.
const SHARED_FIELDS = [
  "startedAt",
  "isStartChosen",
  "durationMin",
  "untimedDurationMin",
  "visitDurationMin",
  "timer",
  "locationType",
] as const;

/** Adds a blank draft for each of `childIds` to `drafts`, which become a group if they are not one. */
export function addToGroup(
  drafts: SessionDraft[],
  childIds: string[],
  generateId: () => string,
): SessionDraft[] {
  const [firstDraft] = drafts;
  if (!firstDraft || childIds.length === 0) return drafts;
  const groupId = firstDraft.groupId ?? generateId();
  const addedDrafts = childIds.map((childId) => ({
    ...pick(firstDraft, SHARED_FIELDS),
    id: generateId(),
    childId,
    ...BLANK_CONTENT,
    needsDefaultGoals: true,
  }));
  return [...drafts, ...addedDrafts].map((draft, groupIndex) => ({ ...draft, groupId, groupIndex }));
}

/** Replaces the draft of `changed.childId`, and repeats any change of its time, place or timer in the others. */
export function replaceGroupDraft(drafts: SessionDraft[], changed: SessionDraft): SessionDraft[] {
  const previous = drafts.find(({ childId }) => childId === changed.childId);
  const changedFields = SHARED_FIELDS.filter((field) => !isEqual(changed[field], previous?.[field]));
  return drafts.map((draft) => {
    if (draft.childId === changed.childId) return changed;
    return changedFields.length === 0 ? draft : { ...draft, ...pick(changed, changedFields) };
  });
}

/** Drops a child who took no part. A child who is left alone was never in a group. */
export function removeFromGroup(drafts: SessionDraft[], childId: string): SessionDraft[] {
  const others = drafts.filter((draft) => draft.childId !== childId);
  return others.length > 1 ? others : others.map(({ groupId, groupIndex, ...draft }) => draft);
}

/** Moves the start of a group that has only been prepared to `now`. */
export function refreshGroupStart(drafts: SessionDraft[], now: Date): SessionDraft[] {
  if (drafts.some((draft) => draft.isStartChosen || hasSessionBegun(draft))) return drafts;
  return drafts.map((draft) => ({ ...draft, startedAt: now.toISOString() }));
}

/** The group that `childId` is in among `storedDrafts`, in its order. Empty if the child is alone. */
export function findGroupDrafts(storedDrafts: SessionDraft[], childId: string): SessionDraft[] {
  const members = storedDrafts.filter((draft) => draft.groupIndex !== undefined);
  const groupId = members.find((draft) => draft.childId === childId)?.groupId;
  const drafts = members.filter((draft) => groupId !== undefined && draft.groupId === groupId);
  return drafts.length > 1 ? sortBy(drafts, ["groupIndex"]) : [];
}

/** All that the author wrote in `draft`. */
export function joinDraftText({ whatHappened, nextSteps, entries }: SessionDraft): string {
  return [whatHappened, nextSteps, ...entries.map(({ note }) => note)].join("\n");
}

/** Those of `names` that `text` mentions, ignoring case and accents. */
export function listMentionedNames(text: string, names: string[]): string[] {
  const foldedText = foldSearchText(text);
  return names.filter((name) =>
    new RegExp(`(^|[^a-z])${escapeRegExp(foldSearchText(name))}($|[^a-z])`).test(foldedText),
  );
}
