import type { SessionSyncModel } from "../../../backend/src/models/sessionSyncModel";
import type { SessionWrite } from "../../../backend/src/models/sessionWriteInput";
import { upsertRow, type MemoryDatabase } from "../database";

export function createSessionSyncModel({ tables }: MemoryDatabase): SessionSyncModel {
  function isIdUsed(id: string): boolean {
    return [...tables.sessions, ...tables.sessionTombstones].some((row) => row.id === id);
  }

  function countRevisions(id: string): number | undefined {
    return tables.sessions.find((session) => session.id === id)?.revisionHashes.length;
  }

  function areGoalsUnchanged({ childId, entries }: SessionWrite): boolean {
    return entries.every(({ goalId, areaKey, measureType }) =>
      tables.goals.some(
        (goal) =>
          goal.id === goalId &&
          goal.childId === childId &&
          goal.areaKey === areaKey &&
          goal.measureType === measureType,
      ),
    );
  }

  function deleteEntries(sessionId: string): void {
    tables.goalEntries = tables.goalEntries.filter((entry) => entry.sessionId !== sessionId);
  }

  function writeSession({ entries, authorName, ...session }: SessionWrite): void {
    const row = {
      ...session,
      formerAuthorKey: null,
      hasNextSteps: session.nextSteps !== "",
      startedAt: new Date(session.startedAt),
      lockedAt: new Date(session.lockedAt),
      createdAt: new Date(session.createdAt),
      updatedAt: new Date(session.updatedAt),
    };
    const { authorId, startedAt, locationType, voided: sessionVoided } = row;
    upsertRow(tables.sessions, row, ["id"]);
    deleteEntries(session.id);
    for (const { areaKey, ...entry } of entries) {
      tables.goalEntries.push({ ...entry, authorId, startedAt, locationType, sessionVoided });
    }
  }

  return {
    readSyncState: async (childId, sessionId) => ({
      goals: tables.goals.filter((goal) => goal.childId === childId),
      hasSession: tables.sessions.some((session) => session.id === sessionId),
      tombstone: tables.sessionTombstones.find((tombstone) => tombstone.id === sessionId) ?? null,
    }),

    async insertSession(session) {
      if (isIdUsed(session.id) || !areGoalsUnchanged(session)) return false;
      writeSession(session);
      return true;
    },

    async updateSession(session) {
      if (countRevisions(session.id) !== session.revisionHashes.length - 1 || !areGoalsUnchanged(session))
        return false;
      writeSession(session);
      return true;
    },

    async insertTombstone(tombstone) {
      if (isIdUsed(tombstone.id)) return false;
      tables.sessionTombstones.push(tombstone);
      return true;
    },

    async replaceWithTombstone({ id, childId, authorId, revisionHashes }, deletedAt) {
      if (countRevisions(id) !== revisionHashes.length) return false;
      tables.sessions = tables.sessions.filter((session) => session.id !== id);
      deleteEntries(id);
      tables.sessionTombstones.push({ id, childId, authorId, deletedAt });
      return true;
    },
  };
}
