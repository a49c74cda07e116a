import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import {
  canWriteAddendum,
  isGoalVisible,
  isSessionLocked,
  type Addendum,
  type Membership,
  type NewAddendum,
  type SessionReader,
} from "@inchstones/core";
import type { StoredSession } from "../../models/sessionRows";
import type { AddendumRecord } from "../../models/tables/sessions";
import { authorize, createForbiddenError, type Caller } from "../authorization";
import { runInTransaction, type ServiceContext } from "../context";
import { requireBelowLimit } from "../growthLimits";
import { createFieldError, ServiceError } from "../serviceError";
import { loadSessionReader } from "./sessionReadService";
import { serializeAddendum } from "./sessionSerializer";

function validateVoiding(reader: SessionReader, session: StoredSession, input: NewAddendum): void {
  const visibleEntries = session.entries.filter((entry) => isGoalVisible(reader, entry.goalId));
  if (!input.voidEntryIds.every((entryId) => visibleEntries.some(({ id }) => id === entryId))) {
    throw createFieldError("voidEntryIds", "errors.foreignEntries");
  }
  if (input.voidSession && visibleEntries.length < session.entries.length) {
    throw createFieldError("voidSession", "errors.voidHiddenEntries", "forbidden");
  }
}

async function validateNewAddendum(
  context: ServiceContext,
  membership: Membership,
  session: StoredSession,
  addendum: AddendumRecord,
): Promise<void> {
  const { childId, authorId } = session;
  const author = authorId ? await context.store.memberships.findMembership(childId, authorId) : undefined;
  if (!canWriteAddendum(membership, session, author?.status === "active")) throw createForbiddenError();
  if (!isSessionLocked(session, addendum.createdAt)) {
    throw new ServiceError("conflict", "errors.addendumTooEarly");
  }
  validateVoiding(await loadSessionReader(context, membership), session, addendum);
}

/** Throws unless `retried` repeats `stored`, which has the same id. */
function requireSameAddendum(stored: AddendumRecord, retried: AddendumRecord): void {
  if (stored.sessionId !== retried.sessionId || stored.authorId !== retried.authorId)
    throw createForbiddenError();
  if (!isDeepStrictEqual({ ...stored, createdAt: retried.createdAt }, retried)) {
    throw new ServiceError("conflict", "errors.addendumRepeated");
  }
}

export async function createAddendum(
  context: ServiceContext,
  caller: Caller,
  sessionId: string,
  input: NewAddendum,
): Promise<Addendum> {
  const session = await context.store.sessions.findSession(sessionId);
  if (!session) throw createForbiddenError();
  // A retry only reads, so it succeeds even if the writer's access has narrowed since the first attempt.
  const membership = authorize(context, caller, session.childId, "read");
  const createdAt = context.clock.now();
  const addendum = { ...input, id: input.id ?? randomUUID(), sessionId, authorId: caller.userId, createdAt };

  const stored = await runInTransaction(context, async (transaction) => {
    const { addenda } = transaction.store;
    const addendumCount = await addenda.lockAndCountAddenda(sessionId);
    const original = await addenda.findAddendum(addendum.id);
    if (original) {
      requireSameAddendum(original, addendum);
      return original;
    }

    await validateNewAddendum(transaction, membership, session, addendum);
    requireBelowLimit("addendaPerSession", addendumCount);
    if (!(await addenda.insertAddendum(addendum))) throw createForbiddenError();
    if (addendum.voidSession) await addenda.voidSession(sessionId);
    await addenda.voidEntries(sessionId, addendum.voidEntryIds);
    return addendum;
  });
  return serializeAddendum(stored, caller.displayName);
}
