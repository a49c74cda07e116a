import type { SessionSyncModel } from "../../../backend/src/models/sessionSyncModel";
import type { SessionWrite } from "../../../backend/src/models/sessionWriteInput";
import { upsertRow, type MemoryDatabase } from "../database";
import { applyDeleteActions } from "../foreignKeys";

export function createSessionSyncModel({ tables }: MemoryDatabase): SessionSyncModel {
  function isIdUsed(id: string): boolean {
    return [...tables.sessions, ...tables.sessionTombstones].some((row) => row.id === id);
  }

  function countRevisions(id: string): number | undefined {
    return tables.sessions.find((session) => session.id === id)?.revisionHashes.length;
  }

  function isChildUnchanged({ childId, childFingerprint, entries }: SessionWrite): boolean {
    if (!tables.children.some(({ id, dob }) => id === childId && String(dob) === childFingerprint))
      return false;
    return entries.every(({ goalId, areaKey, measureType, allowsHelp, stepCount }) =>
      tables.goals.some(
        (goal) =>
          goal.id === goalId &&
          goal.childId === childId &&
          goal.areaKey === areaKey &&
          goal.measureType === measureType &&
          goal.allowsHelp === allowsHelp &&
          goal.stepCount === stepCount,
      ),
    );
  }

  function writeSession({
    entries,
    authorName,
    editCount,
    childFingerprint,
    ...session
  }: SessionWrite): void {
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
    tables.goalEntries = tables.goalEntries.filter((entry) => entry.sessionId !== session.id);
    for (const { areaKey, stepResults = null, observedMinutes = null, ...entry } of entries) {
      tables.goalEntries.push({
        ...entry,
        stepResults,
        observedMinutes,
        authorId,
        startedAt,
        locationType,
        sessionVoided,
      });
    }
  }

  return {
    async readSyncState(childId, sessionId) {
      const child = tables.children.find(({ id }) => id === childId);
      if (!child) return undefined;
      const goals = tables.goals.filter((goal) => goal.childId === childId);
      return {
        child: { goals, dob: child.dob, fingerprint: String(child.dob) },
        hasSession: tables.sessions.some((session) => session.id === sessionId),
        tombstone: tables.sessionTombstones.find((tombstone) => tombstone.id === sessionId) ?? null,
      };
    },

    async insertSession(session) {
      if (isIdUsed(session.id) || !isChildUnchanged(session)) return false;
      writeSession(session);
      return true;
    },

    async updateSession(session, replaced) {
      if (countRevisions(session.id) !== session.revisionHashes.length - 1 || !isChildUnchanged(session))
        return false;
      writeSession(session);
      tables.sessionVersions.push(replaced);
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
      applyDeleteActions(tables, "sessions", [id]);
      tables.sessionTombstones.push({ id, childId, authorId, deletedAt });
      return true;
    },
  };
}
