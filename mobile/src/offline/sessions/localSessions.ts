import {
  calculateLockTime,
  resolveSessionCredit,
  type AssignmentHistory,
  type EntryInput,
  type GoalEntry,
  type Session,
  type SessionSummary,
  type SessionUpsert,
  type User,
} from "@inchstones/core";
import { t } from "../../i18n";
import type { OutboxRecord } from "../outbox/kinds";
import { isRetryable, isSendable } from "../outbox/outboxRecord";
import { getFailureMessage } from "../outbox/syncFailures";

type QueuedSession = OutboxRecord<"session">;

export type SyncState = "local" | "synced" | "failed";

export interface QueueStatus {
  syncState: SyncState;
  /** Why the sync failed, in words for the user. */
  syncError?: string;
  /** True until the server is known to have the session. Until then, no edit lock applies. */
  isNew?: boolean;
  /** True if the unsent change cannot be retried. A new edit or deletion would replace its text. */
  needsResolution?: boolean;
}

/** An unsent entry keeps the measure that its value was entered in. */
type LocalEntry = GoalEntry & Pick<EntryInput, "measureType" | "scoring" | "steps">;

export type LocalSession = Omit<Session, "entries"> & { entries: LocalEntry[] } & QueueStatus;
export type LocalSessionSummary = SessionSummary & QueueStatus;

/** What the overlay needs of a listed session, full or compact. */
export type ListedSession = Pick<SessionSummary, "id" | "authorId" | "startedAt"> & {
  entries: { goalId: string }[];
};

function isSummary(session: ListedSession): session is SessionSummary {
  return "lockedAt" in session;
}

export interface SessionFilter {
  goalId?: string;
  authorId?: string;
}

export interface Author extends Pick<User, "id" | "displayName"> {
  /** Absent if the child is not cached. */
  assignments?: AssignmentHistory;
}

/** The session as the server will return it once it has applied `revision`. */
function predictSession(
  revision: SessionUpsert,
  author: Author,
  stored: (SessionSummary & Partial<Pick<Session, "addenda" | "fileIds">>) | undefined,
): Session {
  const { deleted, isPrivate, entries, ...fields } = revision;
  const storedLockTime = stored && new Date(stored.lockedAt);
  const lockTime = calculateLockTime(new Date(fields.startedAt), new Date(fields.updatedAt), storedLockTime);
  const credit = author.assignments && resolveSessionCredit(author.assignments, revision, stored);
  return {
    ...fields,
    authorId: author.id,
    authorName: author.displayName,
    orgId: credit && "orgId" in credit ? credit.orgId : fields.orgId,
    editCount: stored?.editCount,
    hasHiddenEntries: stored?.hasHiddenEntries,
    textShared: true,
    voided: stored?.voided ?? false,
    lockedAt: lockTime.toISOString(),
    createdAt: stored?.createdAt ?? fields.updatedAt,
    entries: entries.map((entry) => ({ ...entry, sessionId: fields.id, voided: false })),
    addenda: stored?.addenda ?? [],
    fileIds: stored?.fileIds,
  };
}

function getQueueStatus(record: QueuedSession): QueueStatus {
  const { failure, isNew } = record;
  if (!failure) return { syncState: "local", isNew };
  const needsResolution = !isRetryable(record);
  const reason = getFailureMessage(failure);
  const syncError = needsResolution ? t("unsent.failure.needsResolution", { reason }) : reason;
  return { syncState: "failed", syncError, isNew, needsResolution };
}

/** Lays `record` over the server's version of its session. Returns undefined for a deleted session. */
export function overlaySession<Stored extends ListedSession>(
  stored: Stored | undefined,
  record: QueuedSession | undefined,
  author: Author,
): ((Stored | Session) & QueueStatus) | undefined {
  if (!record) return stored && { ...stored, syncState: "synced" };

  const status = getQueueStatus(record);
  if (record.revision.deleted) return stored && !isSendable(record) ? { ...stored, ...status } : undefined;
  if (stored && status.needsResolution) return { ...stored, ...status };
  return {
    ...predictSession(record.revision, author, stored && isSummary(stored) ? stored : undefined),
    ...status,
  };
}

function matchesFilter(session: ListedSession, { goalId, authorId }: SessionFilter): boolean {
  if (authorId && session.authorId !== authorId) return false;
  return !goalId || session.entries.some((entry) => entry.goalId === goalId);
}

/** The server's list order: by start and then by id, both descending. */
export function compareNewestFirst(a: ListedSession, b: ListedSession): number {
  if (a.startedAt !== b.startedAt) return a.startedAt < b.startedAt ? 1 : -1;
  if (a.id !== b.id) return a.id < b.id ? 1 : -1;
  return 0;
}

/** Lays one child's queued `records` over that child's `storedSessions`, newest first. */
export function overlaySessionList<Stored extends ListedSession>(
  storedSessions: Stored[],
  records: QueuedSession[],
  author: Author,
  filter: SessionFilter,
): ((Stored | Session) & QueueStatus)[] {
  const storedById = new Map(storedSessions.map((session) => [session.id, session]));
  const recordsById = new Map(records.map((record) => [record.revision.id, record]));
  return [...new Set([...storedById.keys(), ...recordsById.keys()])]
    .map((id) => overlaySession(storedById.get(id), recordsById.get(id), author))
    .filter((session) => session !== undefined)
    .filter((session) => matchesFilter(session, filter))
    .sort(compareNewestFirst);
}
