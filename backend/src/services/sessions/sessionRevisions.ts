import {
  calculateLockTime,
  findReceivedStartError,
  hasPermission,
  isSessionLocked,
  resolveSessionCredit,
  type SessionDeletion,
  type SessionRevision,
  type SessionUpsert,
  type SyncResult,
} from "@inchstones/core";
import type { CallerMembership } from "../../models/authTokenModel";
import type { VersionedSession } from "../../models/sessionModel";
import type { SessionWrite } from "../../models/sessionWriteInput";
import { computeKeyedHash } from "../../security/secrets";
import type { Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { moveSessionFiles } from "../files/fileMoves";
import { requireBelowLimit } from "../growthLimits";
import { createFieldError, ServiceError } from "../serviceError";
import { buildEntryWrites, listHiddenEntries, type EntryTarget } from "./sessionEntries";
import { loadSessionDetails } from "./sessionReadService";
import { serializeSession } from "./sessionSerializer";
import { buildReplacedVersion } from "./sessionVersionService";

/** What a revision is checked against. `stored` is known to be the member's own session of this child. */
export interface RevisionTarget extends EntryTarget {
  membership: CallerMembership;
  authorName: string;
  stored?: VersionedSession;
  now: Date;
  /** Set when the response has no room for another session. */
  isResponseFull?: boolean;
}

/** "conflict" means that the target was stale, and nothing was written. */
export type RevisionOutcome = SyncResult | "conflict";

function requireWritable({ membership, stored, now }: RevisionTarget): void {
  if (!hasPermission(membership, "logSession")) {
    throw new ServiceError("forbidden", "errors.sessionsReadOnly");
  }
  if (stored && isSessionLocked(stored, now)) {
    throw new ServiceError("session-locked", "errors.sessionLocked");
  }
}

/**
 * Compares `updatedAt` as it was sent with the stored, capped one. Capping it first would make two
 * revisions from a fast clock tie when they arrive in the same millisecond.
 */
function isNewerRevision(revision: SessionRevision, stored: VersionedSession): boolean {
  return Date.parse(revision.updatedAt) > Date.parse(stored.updatedAt);
}

function chooseOrgId(revision: SessionUpsert, { membership, stored }: RevisionTarget): string | null {
  const history = { assignmentPeriods: membership.assignmentPeriods, timeZone: membership.childTimeZone };
  const credit = resolveSessionCredit(history, revision, stored);
  if ("error" in credit) throw createFieldError("orgId", credit.error, "org-required");
  return credit.orgId;
}

/** An unchanged start is not checked again, so that a corrected birth date blocks no other correction. */
function validateStart(
  { startedAt }: SessionUpsert,
  { membership, child, stored, now }: RevisionTarget,
): void {
  if (startedAt === stored?.startedAt) return;
  const message = findReceivedStartError(new Date(startedAt), now, {
    dob: child.dob,
    timeZone: membership.childTimeZone,
  });
  if (message) throw createFieldError("startedAt", message);
}

function buildSessionWrite(
  revision: SessionUpsert,
  revisionHash: string,
  target: RevisionTarget,
): SessionWrite {
  const { membership, stored, now } = target;
  validateStart(revision, target);
  const { entries, entryNotesByGoalId } = buildEntryWrites(revision, target);
  const lockedAt = calculateLockTime(new Date(revision.startedAt), now, stored && new Date(stored.lockedAt));

  return {
    id: revision.id,
    childId: membership.childId,
    childFingerprint: target.child.fingerprint,
    authorId: membership.userId,
    authorName: target.authorName,
    orgId: chooseOrgId(revision, target),
    groupId: revision.groupId ?? stored?.groupId ?? null,
    startedAt: revision.startedAt,
    durationMin: revision.durationMin,
    locationType: revision.locationType,
    rating: revision.rating,
    voided: false,
    lockedAt: lockedAt.toISOString(),
    createdAt: stored?.createdAt ?? now.toISOString(),
    updatedAt: new Date(Math.min(Date.parse(revision.updatedAt), now.getTime())).toISOString(),
    whatHappened: revision.whatHappened,
    nextSteps: revision.nextSteps,
    entryNotesByGoalId,
    entries,
    fileIds: stored?.fileIds ?? [],
    editCount: stored ? stored.editCount + 1 : 0,
    revisionHashes: [...(stored?.revisionHashes ?? []), revisionHash],
  };
}

async function reportStoredSession(
  context: ServiceContext,
  { reader, isResponseFull }: RevisionTarget,
  stored: VersionedSession,
  status: SyncResult["status"],
): Promise<SyncResult> {
  if (isResponseFull) return { id: stored.id, status, sessionOmitted: true };
  const [session] = await loadSessionDetails(context, reader, [stored]);
  return { id: stored.id, status, session };
}

/** Identifies a revision by its content and its `updatedAt` as sent. Validation has fixed the order of its keys. */
export function hashRevision({ indexKey }: ServiceContext, revision: SessionUpsert): string {
  // A flag that is off is left out, so that a revision has the same hash with and without it.
  const content = { ...revision, deleted: undefined, isPrivate: revision.isPrivate || undefined };
  return computeKeyedHash(indexKey, "revision", JSON.stringify(content)).toString("base64url");
}

async function applyEdit(
  context: ServiceContext,
  revision: SessionUpsert,
  target: RevisionTarget,
  stored: VersionedSession,
): Promise<RevisionOutcome> {
  const revisionHash = hashRevision(context, revision);
  if (stored.revisionHashes.includes(revisionHash)) {
    const isLatest = stored.revisionHashes.at(-1) === revisionHash;
    return reportStoredSession(context, target, stored, isLatest ? "synced" : "superseded");
  }

  requireWritable(target);
  if (!isNewerRevision(revision, stored)) return reportStoredSession(context, target, stored, "superseded");
  if (stored.unreadable) {
    throw new ServiceError("conflict", "errors.sessionDamaged");
  }
  requireBelowLimit("editsPerSession", stored.editCount);

  const session = buildSessionWrite(revision, revisionHash, target);
  // The goals were read before `stored`, so a concurrent edit may have added one that they lack.
  const replaced = buildReplacedVersion(stored, target.child.goals);
  if (!replaced || !(await context.store.sessionSync.updateSession(session, replaced))) return "conflict";
  if (target.isResponseFull) return { id: session.id, status: "synced", sessionOmitted: true };
  // Only a session that was already locked can have addenda.
  return { id: session.id, status: "synced", session: serializeSession(target.reader, session, []) };
}

export async function applyUpsert(
  context: ServiceContext,
  revision: SessionUpsert,
  target: RevisionTarget,
): Promise<RevisionOutcome> {
  if (target.stored) return applyEdit(context, revision, target, target.stored);
  requireWritable(target);
  const session = buildSessionWrite(revision, hashRevision(context, revision), target);
  if (!(await context.store.sessionSync.insertSession(session))) return "conflict";
  return { id: session.id, status: "synced", session: serializeSession(target.reader, session, []) };
}

export async function applyDeletion(
  context: ServiceContext,
  caller: Caller,
  revision: SessionDeletion,
  target: RevisionTarget,
): Promise<RevisionOutcome> {
  const { id, childId } = revision;
  const { reader, stored, now } = target;
  requireWritable(target);
  if (stored && !isNewerRevision(revision, stored)) {
    return reportStoredSession(context, target, stored, "superseded");
  }
  if (stored && listHiddenEntries(reader, stored).length > 0) {
    throw new ServiceError("forbidden", "errors.deleteHiddenEntries");
  }
  if (stored && revision.movedTo) await moveSessionFiles(context, caller, stored, revision.movedTo);

  const { sessionSync } = context.store;
  const isWritten = await (stored
    ? sessionSync.replaceWithTombstone(stored, now)
    : sessionSync.insertTombstone({ id, childId, authorId: reader.userId, deletedAt: now }));
  return isWritten ? { id, status: "synced" } : "conflict";
}
