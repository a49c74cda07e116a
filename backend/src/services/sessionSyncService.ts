import {
  createSessionReader,
  sessionRevisionSchema,
  type ErrorBody,
  type SessionUpsert,
  type SyncResult,
} from "@inchstones/core";
import { LRUCache } from "lru-cache";
import { z } from "zod";
import type { CallerMembership } from "../models/authTokenModel";
import { isDatabaseUnavailable } from "../models/databaseErrors";
import type { SyncGoal } from "../models/sessionSyncModel";
import { authorize, createForbiddenError, type Caller } from "./authorization";
import type { ServiceContext } from "./context";
import { parseInput, ServiceError } from "./serviceError";
import { findOmittedNotes } from "./sessionEntries";
import { applyDeletion, applyUpsert, type RevisionOutcome, type RevisionTarget } from "./sessionRevisions";

/** Every conflict means that another write succeeded, so this many writers of one session can all finish. */
const MAX_WRITE_ATTEMPTS = 20;
const MAX_CACHED_CHILDREN = 5000;

const DELETED_ERROR: ErrorBody = { code: "session-deleted", message: "This session has been deleted." };
const INTERNAL_ERROR: ErrorBody = {
  code: "internal",
  message: "Something went wrong on our side with this session. Please try again.",
};

const itemIdSchema = z.object({ id: z.string() });

/** A stale value is harmless, because every write checks that its goals are as expected. */
const cachedGoalsByChildId = new LRUCache<string, SyncGoal[]>({ max: MAX_CACHED_CHILDREN });

function buildTarget(
  { clock }: ServiceContext,
  caller: Caller,
  membership: CallerMembership,
  goals: SyncGoal[],
): RevisionTarget {
  const reader = createSessionReader(membership, goals);
  return { membership, authorName: caller.displayName, reader, goals, now: clock.now() };
}

/**
 * Stores a new, valid session without reading first, which saves the usual case a round trip.
 * Returns undefined in every other case, since only the stored state can justify another answer.
 */
async function tryInsertWithCachedGoals(
  context: ServiceContext,
  caller: Caller,
  membership: CallerMembership,
  revision: SessionUpsert,
): Promise<SyncResult | undefined> {
  const goals = cachedGoalsByChildId.get(revision.childId);
  if (!goals) return undefined;
  try {
    const outcome = await applyUpsert(context, revision, buildTarget(context, caller, membership, goals));
    return outcome === "conflict" ? undefined : outcome;
  } catch (error) {
    if (error instanceof ServiceError) return undefined;
    throw error;
  }
}

async function applyRevision(
  context: ServiceContext,
  caller: Caller,
  item: unknown,
): Promise<RevisionOutcome> {
  const { store } = context;
  const revision = parseInput(sessionRevisionSchema, item);
  const { id, childId } = revision;
  // A replay only reads, so the permission to log is checked later, before a write.
  const membership = authorize(context, caller, childId, "read");
  if (!revision.deleted) {
    const result = await tryInsertWithCachedGoals(context, caller, membership, revision);
    if (result) return result;
  }

  const { goals, hasSession, tombstone } = await store.sessionSync.readSyncState(childId, id);
  cachedGoalsByChildId.set(childId, goals);
  const stored = hasSession ? await store.sessions.findSession(id) : undefined;

  const existing = stored ?? tombstone;
  if (existing && (existing.childId !== childId || existing.authorId !== caller.userId)) {
    throw createForbiddenError();
  }
  if (tombstone) {
    return revision.deleted ? { id, status: "synced" } : { id, status: "superseded", error: DELETED_ERROR };
  }

  const target = { ...buildTarget(context, caller, membership, goals), stored };
  if (revision.deleted) return applyDeletion(context, revision, target);
  return applyUpsert(context, revision, {
    ...target,
    omittedNotes: stored && findOmittedNotes(item, stored),
  });
}

/** Turns every failure of `item` into its own result, except a database outage, which fails the request. */
async function applyItem(context: ServiceContext, caller: Caller, item: unknown): Promise<RevisionOutcome> {
  try {
    return await applyRevision(context, caller, item);
  } catch (error) {
    const id = itemIdSchema.safeParse(item).data?.id ?? null;
    if (error instanceof ServiceError) return { id, status: "refused", error: error.toBody() };
    if (isDatabaseUnavailable(error)) throw error;
    context.logger.error({ error }, "session sync failed");
    return { id, status: "refused", error: INTERNAL_ERROR };
  }
}

async function syncItem(context: ServiceContext, caller: Caller, item: unknown): Promise<SyncResult> {
  for (let attempt = 1; attempt <= MAX_WRITE_ATTEMPTS; attempt++) {
    const outcome = await applyItem(context, caller, item);
    if (outcome !== "conflict") return outcome;
  }
  throw new ServiceError(
    "unavailable",
    "This session is being changed somewhere else. Please try again shortly.",
  );
}

/** Applies `items` in order. Each one commits by itself, and a replay of the whole batch is harmless. */
export async function syncSessions(
  context: ServiceContext,
  caller: Caller,
  items: unknown[],
): Promise<SyncResult[]> {
  const results: SyncResult[] = [];
  for (const item of items) results.push(await syncItem(context, caller, item));
  return results;
}
