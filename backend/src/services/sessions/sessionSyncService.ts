import {
  createSessionReader,
  LIMITS,
  sessionRevisionSchema,
  type SessionRevision,
  type SessionUpsert,
  type SyncResult,
} from "@inchstones/core";
import { LRUCache } from "lru-cache";
import { z } from "zod";
import type { CallerMembership } from "../../models/authTokenModel";
import { isDatabaseUnavailable } from "../../models/databaseErrors";
import type { SyncChild, SyncState } from "../../models/sessionSyncModel";
import { authorize, createForbiddenError, findAuthorizedMembership, type Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { parseInput, ServiceError } from "../serviceError";
import { hasExpectedMeasure, requireExpectedMeasure } from "./expectedMeasure";
import { findOmittedNotes } from "./sessionEntries";
import { applyUpsertWithFiles } from "./sessionFiles";
import { applyDeletion, type RevisionOutcome, type RevisionTarget } from "./sessionRevisions";

/** Every conflict means that another write succeeded, so this many writers of one session can all finish. */
const MAX_WRITE_ATTEMPTS = 20;
const MAX_CACHED_CHILDREN = 5000;

const DELETED_ERROR = new ServiceError("session-deleted", "errors.sessionDeleted");
const INTERNAL_ERROR = new ServiceError("internal", "errors.sessionInternal");

const revisionSchema = z.compile(sessionRevisionSchema);
const itemIdSchema = z.object({ id: z.string() });

/** A stale value is harmless, because every write checks that the child and its goals are as expected. */
const cachedChildrenById = new LRUCache<string, SyncChild>({ max: MAX_CACHED_CHILDREN });

function buildTarget(
  { clock }: ServiceContext,
  caller: Caller,
  membership: CallerMembership,
  child: SyncChild,
): RevisionTarget {
  const reader = createSessionReader(membership, child.goals);
  return { membership, authorName: caller.displayName, reader, child, now: clock.now() };
}

async function loadSyncState(
  { store }: ServiceContext,
  { id, childId }: SessionRevision,
): Promise<SyncState> {
  const state = await store.sessionSync.readSyncState(childId, id);
  if (!state) throw createForbiddenError();
  cachedChildrenById.set(childId, state.child);
  return state;
}

/** Turns a failure of `item` into its own result, except a database outage, which fails the request. */
function buildRefusal({ logger, t }: ServiceContext, item: unknown, error: unknown): SyncResult {
  const id = itemIdSchema.safeParse(item).data?.id ?? null;
  if (error instanceof ServiceError) return { id, status: "refused", error: error.toBody(t) };
  if (isDatabaseUnavailable(error)) throw error;
  logger.error({ error }, "session sync failed");
  return { id, status: "refused", error: INTERNAL_ERROR.toBody(t) };
}

/**
 * Stores a new, valid session without reading first, which saves the usual case a round trip.
 * Returns "conflict" for any other session, since only the stored state can justify a refusal.
 */
async function insertWithCachedChild(
  context: ServiceContext,
  caller: Caller,
  revision: SessionUpsert,
): Promise<RevisionOutcome> {
  const child = cachedChildrenById.get(revision.childId);
  if (!child || hasExpectedMeasure(revision)) return "conflict";
  try {
    const membership = authorize(context, caller, revision.childId, "read");
    return await applyUpsertWithFiles(
      context,
      caller,
      revision,
      buildTarget(context, caller, membership, child),
    );
  } catch (error) {
    return error instanceof ServiceError ? "conflict" : buildRefusal(context, revision, error);
  }
}

/** Inserts the new sessions among `items` concurrently, and returns "conflict" for every other item. */
async function insertNewSessions(
  context: ServiceContext,
  caller: Caller,
  items: unknown[],
): Promise<RevisionOutcome[]> {
  const revisions = items.map((item) => revisionSchema.safeParse(item).data);
  const candidates = revisions.map((revision) => {
    if (!revision || revision.deleted || !findAuthorizedMembership(caller, revision.childId, "read"))
      return undefined;
    const isFirstOfSession = revisions.find((other) => other?.id === revision.id) === revision;
    return isFirstOfSession ? revision : undefined;
  });

  for (const revision of candidates) {
    if (revision && !cachedChildrenById.has(revision.childId)) await loadSyncState(context, revision);
  }
  return Promise.all(
    candidates.map((revision) => (revision ? insertWithCachedChild(context, caller, revision) : "conflict")),
  );
}

async function applyRevision(
  context: ServiceContext,
  caller: Caller,
  item: unknown,
  isResponseFull: boolean,
): Promise<RevisionOutcome> {
  const revision = parseInput(revisionSchema, item);
  const { id, childId } = revision;
  // A replay only reads, so the permission to log is checked later, before a write.
  const membership = authorize(context, caller, childId, "read");
  const { child, hasSession, tombstone } = await loadSyncState(context, revision);
  const stored = hasSession ? await context.store.sessions.findSession(id) : undefined;

  const existing = stored ?? tombstone;
  if (existing && (existing.childId !== childId || existing.authorId !== caller.userId)) {
    throw createForbiddenError();
  }
  if (tombstone) {
    return revision.deleted
      ? { id, status: "synced" }
      : { id, status: "superseded", error: DELETED_ERROR.toBody(context.t) };
  }

  const target = { ...buildTarget(context, caller, membership, child), stored, isResponseFull };
  if (revision.deleted) return applyDeletion(context, caller, revision, target);
  await requireExpectedMeasure(context, revision, target);
  return applyUpsertWithFiles(context, caller, revision, {
    ...target,
    omittedNotes: stored && findOmittedNotes(item, stored),
  });
}

async function syncItem(
  context: ServiceContext,
  caller: Caller,
  item: unknown,
  isResponseFull: boolean,
): Promise<SyncResult> {
  for (let attempt = 1; attempt <= MAX_WRITE_ATTEMPTS; attempt++) {
    const outcome = await applyRevision(context, caller, item, isResponseFull).catch((error: unknown) =>
      buildRefusal(context, item, error),
    );
    if (outcome !== "conflict") return outcome;
  }
  throw new ServiceError("unavailable", "errors.sessionBusy");
}

/**
 * Applies the revisions of each session in order. Each of `items` succeeds or fails by itself, and a replay of
 * the whole batch is harmless.
 */
export async function syncSessions(
  context: ServiceContext,
  caller: Caller,
  items: unknown[],
): Promise<SyncResult[]> {
  const outcomes = await insertNewSessions(context, caller, items);
  const results: SyncResult[] = [];
  // A new session only echoes the request, but any other result can be far larger than its item.
  let storedBytes = 0;
  for (const [index, outcome] of outcomes.entries()) {
    if (outcome !== "conflict") {
      results.push(outcome);
      continue;
    }
    const result = await syncItem(context, caller, items[index], storedBytes >= LIMITS.pageBytes);
    storedBytes += Buffer.byteLength(JSON.stringify(result));
    results.push(result);
  }
  return results;
}
