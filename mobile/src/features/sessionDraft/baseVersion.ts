import type { DraftEntry, SessionDraft } from "./draftSchema";
import { isEntryBlank, sumTrials } from "./entries";

// An edit is merged with a newer version of its session part by part. A part is a field, or a goal's entry.

const FIELDS = [
  "startedAt",
  "durationMin",
  "locationType",
  "orgId",
  "rating",
  "whatHappened",
  "nextSteps",
] as const;
export type MergedField = (typeof FIELDS)[number];

/** False if `part` is the id of a goal. */
export function isMergedField(part: string): part is MergedField {
  return FIELDS.some((field) => field === part);
}

export function findEntry({ entries }: SessionDraft, goalId: string): DraftEntry | undefined {
  return entries.find((entry) => entry.goalId === goalId);
}

function listParts({ entries }: SessionDraft): string[] {
  return [...entries.map((entry) => entry.goalId), ...FIELDS];
}

/** Equal for equal content. A blank or absent entry gives "". */
function serializePart(draft: SessionDraft, part: string): string {
  if (isMergedField(part)) return JSON.stringify(draft[part]);
  const entry = findEntry(draft, part);
  if (!entry || isEntryBlank(entry)) return "";
  return JSON.stringify([
    entry.trialOutcomes.length > 0 ? sumTrials(entry) : (entry.stepResults ?? String(entry.value)),
    entry.note,
    ...(entry.observedMinutes ? [entry.observedMinutes] : []),
  ]);
}

export function serializeVersion(draft: SessionDraft): SessionDraft["baseVersion"] {
  return Object.fromEntries(listParts(draft).map((part) => [part, serializePart(draft, part)]));
}

function hasPartChanged(draft: SessionDraft, version: SessionDraft["baseVersion"], part: string): boolean {
  return serializePart(draft, part) !== (version[part] ?? "");
}

/** Keeps the draft's own `part`, and records that it replaces the one of `current`. */
export function keepOwnPart(draft: SessionDraft, current: SessionDraft, part: string): SessionDraft {
  return { ...draft, baseVersion: { ...draft.baseVersion, [part]: serializePart(current, part) } };
}

function replaceEntry(
  draft: SessionDraft,
  goalId: string,
  replacement: DraftEntry | undefined,
): DraftEntry[] {
  if (replacement && !findEntry(draft, goalId)) return [...draft.entries, replacement];
  return draft.entries.flatMap((entry) => (entry.goalId === goalId ? (replacement ?? []) : entry));
}

export function takeCurrentPart(draft: SessionDraft, current: SessionDraft, part: string): SessionDraft {
  const change = isMergedField(part)
    ? { [part]: current[part] }
    : { entries: replaceEntry(draft, part, findEntry(current, part)) };
  return keepOwnPart({ ...draft, ...change }, current, part);
}

/** The parts of `current` that have changed since `version`. */
export function listChangedParts(current: SessionDraft, version: SessionDraft["baseVersion"]): string[] {
  const parts = new Set([...listParts(current), ...Object.keys(version)]);
  return [...parts].filter((part) => hasPartChanged(current, version, part));
}

/** An entry of an unknown measure can change in fields that `serializePart` does not compare. */
function refreshSavedEntries(draft: SessionDraft, current: SessionDraft): SessionDraft {
  if (!draft.entries.some((entry) => entry.savedEntry)) return draft;
  const entries = draft.entries.map(
    (entry) => (entry.savedEntry && findEntry(current, entry.goalId)) ?? entry,
  );
  return { ...draft, entries };
}

/**
 * Takes from `current` each part that `draft` has not changed. A part that both have changed, in different ways,
 * keeps its old base version: it is a conflict until `keepOwnPart` or `takeCurrentPart` resolves it.
 */
export function rebaseDraft(draft: SessionDraft, current: SessionDraft): SessionDraft {
  let rebased = draft;
  for (const part of listChangedParts(current, draft.baseVersion)) {
    if (serializePart(draft, part) === serializePart(current, part))
      rebased = keepOwnPart(rebased, current, part);
    else if (!hasPartChanged(draft, draft.baseVersion, part))
      rebased = { ...takeCurrentPart(rebased, current, part), hasMergedChanges: true };
  }
  return refreshSavedEntries(rebased, current);
}

/** The conflicts of a rebased `draft`. A new session, whose blank draft has no version, has none. */
export function listConflicts(draft: SessionDraft, current: SessionDraft): string[] {
  return Object.keys(current.baseVersion).length > 0 ? listChangedParts(current, draft.baseVersion) : [];
}

/** True if the session of a rebased `draft` is known to have changed since the edit began. */
export function hasNewerVersion(draft: SessionDraft, current: SessionDraft): boolean {
  return draft.hasMergedChanges || listConflicts(draft, current).some((part) => part in draft.baseVersion);
}
