import {
  calculateLockTime,
  findStartTimeError,
  formatIsoInstant,
  hasPermission,
  isSessionLocked,
  type SessionDeletion,
  type SessionReader,
  type SessionRevision,
  type SessionUpsert,
  type SyncResult,
} from "@inchstones/core";
import type { CallerMembership } from "../models/authTokenModel";
import type { VersionedSession } from "../models/sessionModel";
import type { SessionWrite } from "../models/sessionWriteInput";
import { computeKeyedHash } from "../security/secrets";
import type { ServiceContext } from "./context";
import { createFieldError, ServiceError } from "./serviceError";
import { buildEntryWrites, listHiddenEntries, type EntryTarget } from "./sessionEntries";
import { loadSessionDetails } from "./sessionReadService";
import { serializeSession } from "./sessionSerializer";

/** What a revision is checked against. `stored` is known to be the member's own session of this child. */
export interface RevisionTarget extends EntryTarget {
  membership: CallerMembership;
  authorName: string;
  stored?: VersionedSession;
  now: Date;
}

/** "conflict" means that the target was stale, and nothing was written. */
export type RevisionOutcome = SyncResult | "conflict";

function requireWritable({ membership, stored, now }: RevisionTarget): void {
  if (!hasPermission(membership, "logSession")) {
    throw new ServiceError("forbidden", "You can read this child's sessions, but not log or change them.");
  }
  if (stored && isSessionLocked(stored, now)) {
    throw new ServiceError(
      "session-locked",
      "Sessions lock after 7 days, so this one can't be changed. You can add a note to it instead.",
    );
  }
}

/**
 * Compares `updatedAt` as it was sent with the stored, capped one. Capping it first would make two
 * revisions from a fast clock tie when they arrive in the same millisecond.
 */
function isNewerRevision(revision: SessionRevision, stored: VersionedSession): boolean {
  return Date.parse(revision.updatedAt) > Date.parse(stored.updatedAt);
}

function chooseOrgId({ assignedOrgIds }: CallerMembership, requestedOrgId: string | null): string | null {
  const [firstOrgId, ...otherOrgIds] = assignedOrgIds;
  if (!firstOrgId) return null;
  if (!requestedOrgId && otherOrgIds.length === 0) return firstOrgId;
  if (requestedOrgId && assignedOrgIds.includes(requestedOrgId)) return requestedOrgId;
  const message = requestedOrgId
    ? "The organisation you chose has unassigned you. Ask its admin to assign you again, or edit the session."
    : "Edit this session to choose which organisation it was for.";
  throw createFieldError("orgId", message, "org-required");
}

function buildSessionWrite(
  revision: SessionUpsert,
  revisionHash: string,
  target: RevisionTarget,
): SessionWrite {
  const { membership, stored, now } = target;
  const startedAt = new Date(revision.startedAt);
  const startTimeError = findStartTimeError(startedAt, now);
  if (startTimeError) throw createFieldError("startedAt", startTimeError);
  const { entries, entryNotesByGoalId } = buildEntryWrites(revision, target);
  const lockedAt = calculateLockTime(startedAt, now, stored && new Date(stored.lockedAt));

  return {
    id: revision.id,
    childId: membership.childId,
    authorId: membership.userId,
    authorName: target.authorName,
    orgId: stored ? stored.orgId : chooseOrgId(membership, revision.orgId),
    startedAt: revision.startedAt,
    durationMin: revision.durationMin,
    locationType: revision.locationType,
    rating: revision.rating,
    voided: false,
    lockedAt: formatIsoInstant(lockedAt.getTime()),
    createdAt: stored?.createdAt ?? formatIsoInstant(now.getTime()),
    updatedAt: formatIsoInstant(Math.min(Date.parse(revision.updatedAt), now.getTime())),
    whatHappened: revision.whatHappened,
    nextSteps: revision.nextSteps,
    entryNotesByGoalId,
    entries,
    revisionHashes: [...(stored?.revisionHashes ?? []), revisionHash],
  };
}

async function reportStoredSession(
  context: ServiceContext,
  reader: SessionReader,
  stored: VersionedSession,
  status: SyncResult["status"],
): Promise<SyncResult> {
  const [session] = await loadSessionDetails(context, reader, [stored]);
  return { id: stored.id, status, session };
}

/** Identifies a revision by its content and its `updatedAt` as sent. Validation has fixed the order of its keys. */
function hashRevision({ indexKey }: ServiceContext, revision: SessionUpsert): string {
  const content = { ...revision, deleted: undefined };
  return computeKeyedHash(indexKey, "revision", JSON.stringify(content)).toString("base64url");
}

export async function applyUpsert(
  context: ServiceContext,
  revision: SessionUpsert,
  target: RevisionTarget,
): Promise<RevisionOutcome> {
  const { reader, stored } = target;
  const revisionHash = hashRevision(context, revision);
  if (stored?.revisionHashes.includes(revisionHash)) {
    const isLatest = stored.revisionHashes.at(-1) === revisionHash;
    return reportStoredSession(context, reader, stored, isLatest ? "synced" : "superseded");
  }

  requireWritable(target);
  if (stored && !isNewerRevision(revision, stored)) {
    return reportStoredSession(context, reader, stored, "superseded");
  }

  const session = buildSessionWrite(revision, revisionHash, target);
  const { sessionSync } = context.store;
  const isWritten = await (stored ? sessionSync.updateSession(session) : sessionSync.insertSession(session));
  if (!isWritten) return "conflict";
  // Only a session that was already locked can have addenda.
  return { id: session.id, status: "synced", session: serializeSession(reader, session, []) };
}

export async function applyDeletion(
  context: ServiceContext,
  revision: SessionDeletion,
  target: RevisionTarget,
): Promise<RevisionOutcome> {
  const { id, childId } = revision;
  const { reader, stored, now } = target;
  requireWritable(target);
  if (stored && !isNewerRevision(revision, stored)) {
    return reportStoredSession(context, reader, stored, "superseded");
  }
  if (stored && listHiddenEntries(reader, stored).length > 0) {
    throw new ServiceError(
      "forbidden",
      "This session has entries in areas that are no longer shared with you, so you can't delete it.",
    );
  }

  const { sessionSync } = context.store;
  const isWritten = await (stored
    ? sessionSync.replaceWithTombstone(stored, now)
    : sessionSync.insertTombstone({ id, childId, authorId: reader.userId, deletedAt: now }));
  return isWritten ? { id, status: "synced" } : "conflict";
}
