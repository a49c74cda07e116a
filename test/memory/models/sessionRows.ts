import type { VersionedSession } from "../../../backend/src/models/sessionModel";
import { FORMER_MEMBER_NAME } from "../../../backend/src/models/sessionRows";
import type { SessionSelection } from "../../../backend/src/models/sessionSelection";
import type { SessionRecord } from "../../../backend/src/models/tables/sessions";
import type { MemoryTables } from "../database";

type SessionKey = Pick<VersionedSession, "startedAt" | "id">;

export function compareNewestFirst(a: SessionKey, b: SessionKey): number {
  return Date.parse(b.startedAt) - Date.parse(a.startedAt) || b.id.localeCompare(a.id);
}

export function joinSession(
  tables: MemoryTables,
  { hasNextSteps, formerAuthorKey, ...session }: SessionRecord,
): VersionedSession {
  return {
    ...session,
    startedAt: session.startedAt.toISOString(),
    lockedAt: session.lockedAt.toISOString(),
    createdAt: session.createdAt.toISOString(),
    updatedAt: session.updatedAt.toISOString(),
    editCount: session.revisionHashes.length - 1,
    authorName: tables.users.find((user) => user.id === session.authorId)?.displayName ?? FORMER_MEMBER_NAME,
    fileIds: tables.files
      .filter((file) => file.sessionId === session.id && !file.deletedAt)
      .sort((a, b) => a.position - b.position)
      .map(({ id }) => id),
    entries: tables.goalEntries
      .filter((entry) => entry.sessionId === session.id)
      .map(({ id, sessionId, goalId, value, trials, stepResults, observedMinutes, voided }) => ({
        id,
        sessionId,
        goalId,
        value,
        trials,
        stepResults: stepResults ?? undefined,
        observedMinutes: observedMinutes ?? undefined,
        voided,
      })),
  };
}

/** Newest first. */
export function selectSessions(
  tables: MemoryTables,
  { childId, goalIds, exemptAuthorId }: SessionSelection,
): VersionedSession[] {
  return tables.sessions
    .filter((session) => session.childId === childId)
    .map((session) => joinSession(tables, session))
    .filter(
      ({ authorId, entries }) =>
        !goalIds || authorId === exemptAuthorId || entries.some((entry) => goalIds.includes(entry.goalId)),
    )
    .sort(compareNewestFirst);
}
