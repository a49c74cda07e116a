import {
  createSessionReader,
  sessionRevisionSchema,
  type ErrorBody,
  type SessionRevision,
  type SyncResult,
} from "@inchstones/core";
import { z } from "zod";
import { isDatabaseUnavailable } from "../models/databaseErrors";
import { authorize, createForbiddenError, type Caller } from "./authorization";
import type { ServiceContext } from "./context";
import { parseInput, ServiceError } from "./serviceError";
import { applyDeletion, applyUpsert, type RevisionOutcome, type RevisionTarget } from "./sessionRevisions";

/** Every conflict means that another write succeeded, so this many writers of one session can all finish. */
const MAX_WRITE_ATTEMPTS = 20;

const DELETED_ERROR: ErrorBody = { code: "session-deleted", message: "This session has been deleted." };
const INTERNAL_ERROR: ErrorBody = {
  code: "internal",
  message: "Something went wrong on our side with this session. Please try again.",
};

const itemIdSchema = z.object({ id: z.string() });

async function applyRevision(
  context: ServiceContext,
  caller: Caller,
  revision: SessionRevision,
): Promise<RevisionOutcome> {
  const { store, clock } = context;
  const { id, childId } = revision;
  // A replay only reads, so the permission to log is checked later, before a write.
  const membership = authorize(context, caller, childId, "read");
  const { goals, hasSession, tombstone } = await store.sessionSync.readSyncState(childId, id);
  const stored = hasSession ? await store.sessions.findSession(id) : undefined;

  const existing = stored ?? tombstone;
  if (existing && (existing.childId !== childId || existing.authorId !== caller.userId)) {
    throw createForbiddenError();
  }
  if (tombstone) {
    return revision.deleted ? { id, status: "synced" } : { id, status: "superseded", error: DELETED_ERROR };
  }

  const target: RevisionTarget = {
    membership,
    authorName: caller.displayName,
    reader: createSessionReader(membership, goals),
    goals,
    stored,
    now: clock.now(),
  };
  return revision.deleted ? applyDeletion(context, revision, target) : applyUpsert(context, revision, target);
}

/** Turns every failure of `item` into its own result, except a database outage, which fails the request. */
async function applyItem(context: ServiceContext, caller: Caller, item: unknown): Promise<RevisionOutcome> {
  try {
    return await applyRevision(context, caller, parseInput(sessionRevisionSchema, item));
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
