import {
  getSessionVisibility,
  selectPreviewedEntries,
  type Addendum,
  type CompactSession,
  type EntrySummary,
  type Session,
  type SessionReader,
  type SessionSummary,
  type SessionVisibility,
} from "@inchstones/core";
import type { StoredCompactSession } from "../../models/compactSessionPage";
import type { StoredSession } from "../../models/sessionRows";
import type { AddendumRecord } from "../../models/tables/sessions";

export function serializeAddendum(addendum: AddendumRecord, authorName: string): Addendum {
  return { ...addendum, authorName, createdAt: addendum.createdAt.toISOString() };
}

function buildSummary(
  reader: SessionReader,
  session: StoredSession,
  { entries, textShared }: SessionVisibility<EntrySummary>,
): SessionSummary {
  const isAuthor = session.authorId === reader.userId;
  return {
    id: session.id,
    childId: session.childId,
    authorId: session.authorId,
    authorName: session.authorName,
    orgId: session.orgId,
    startedAt: session.startedAt,
    durationMin: session.durationMin,
    locationType: session.locationType,
    textShared,
    whatHappened: textShared ? session.whatHappened : null,
    nextSteps: textShared ? session.nextSteps : null,
    rating: textShared ? session.rating : null,
    voided: session.voided,
    lockedAt: session.lockedAt,
    createdAt: session.createdAt,
    updatedAt: session.updatedAt,
    entries,
    groupId: isAuthor ? (session.groupId ?? undefined) : undefined,
    editCount: isAuthor && session.editCount > 0 ? session.editCount : undefined,
    hasHiddenEntries: isAuthor && entries.length < session.entries.length ? true : undefined,
    unreadable: session.unreadable,
  };
}

/** What `reader` may see of `session` in a list, or undefined if it is hidden. */
export function serializeSessionSummary(
  reader: SessionReader,
  session: StoredSession,
): SessionSummary | undefined {
  const visibility = getSessionVisibility(reader, session);
  return visibility ? buildSummary(reader, session, visibility) : undefined;
}

/** What `reader` may see of `session` and its `addenda`, or undefined if it is hidden. */
export function serializeSession(
  reader: SessionReader,
  session: StoredSession,
  addenda: Addendum[],
): Session | undefined {
  const visibility = getSessionVisibility(reader, session);
  if (!visibility) return undefined;

  const entries = visibility.entries.map((entry) => ({
    id: entry.id,
    sessionId: entry.sessionId,
    goalId: entry.goalId,
    value: entry.value,
    trials: entry.trials,
    stepResults: entry.stepResults,
    observedMinutes: entry.observedMinutes,
    voided: entry.voided,
    note: visibility.entryNotesShared ? (session.entryNotesByGoalId[entry.goalId] ?? "") : "",
  }));
  // An owner who voids a former member's session still reads their own note about it.
  const visibleAddenda = addenda.filter(
    ({ authorId }) => visibility.textShared || (session.voided && authorId === reader.userId),
  );
  const fileIds = visibility.textShared && session.fileIds.length > 0 ? session.fileIds : undefined;
  return Object.assign(buildSummary(reader, session, visibility), {
    entries,
    fileIds,
    addenda: visibleAddenda,
  });
}

/** What `reader` may see of `session` in a row of the list, or undefined if it is hidden. */
export function serializeCompactSession(
  reader: SessionReader,
  session: StoredCompactSession,
  authorName: string,
  goalId: string | undefined,
): CompactSession | undefined {
  const visibility = getSessionVisibility(reader, session);
  if (!visibility) return undefined;
  return {
    id: session.id,
    authorId: session.authorId,
    authorName,
    startedAt: session.startedAt,
    durationMin: session.durationMin,
    locationType: session.locationType,
    voided: session.voided,
    unreadable: session.unreadable,
    whatHappened: visibility.textShared ? session.whatHappened : null,
    entries: selectPreviewedEntries(visibility.entries, goalId),
    entryCount: visibility.entries.length,
  };
}
