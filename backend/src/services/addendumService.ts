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
import type { StoredSession } from "../models/sessionRows";
import type { AddendumRecord } from "../models/tables/sessions";
import { authorize, createForbiddenError, type Caller } from "./authorization";
import { runInTransaction, type ServiceContext } from "./context";
import { createFieldError, ServiceError } from "./serviceError";
import { loadSessionReader } from "./sessionReadService";
import { serializeAddendum } from "./sessionSerializer";

async function authorizeAddendum(
  context: ServiceContext,
  caller: Caller,
  sessionId: string,
): Promise<{ session: StoredSession; membership: Membership }> {
  const { store } = context;
  const session = await store.sessions.findSession(sessionId);
  if (!session) throw createForbiddenError();
  const { childId, authorId } = session;
  const membership = authorize(context, caller, childId, "logSession");
  const authorMembership = authorId ? await store.memberships.findMembership(childId, authorId) : undefined;
  if (!canWriteAddendum(membership, session, authorMembership?.status === "active"))
    throw createForbiddenError();
  return { session, membership };
}

function validateVoiding(reader: SessionReader, session: StoredSession, input: NewAddendum): void {
  const visibleEntries = session.entries.filter((entry) => isGoalVisible(reader, entry.goalId));
  if (!input.voidEntryIds.every((entryId) => visibleEntries.some(({ id }) => id === entryId))) {
    throw createFieldError("voidEntryIds", "Choose entries from this session.");
  }
  if (input.voidSession && visibleEntries.length < session.entries.length) {
    throw createFieldError(
      "voidSession",
      "This session has entries in areas that are no longer shared with you, so you can't mark all of it.",
      "forbidden",
    );
  }
}

/** Returns the stored addendum that `retried` repeats, or throws if its id belongs to a different one. */
async function findOriginalAddendum(
  { store }: ServiceContext,
  retried: AddendumRecord,
): Promise<AddendumRecord> {
  const stored = await store.addenda.findAddendum(retried.id);
  if (stored?.sessionId !== retried.sessionId || stored.authorId !== retried.authorId)
    throw createForbiddenError();
  if (!isDeepStrictEqual({ ...stored, createdAt: retried.createdAt }, retried)) {
    throw new ServiceError(
      "conflict",
      "An earlier version of this note was already added. Add your changes as a new note.",
    );
  }
  return stored;
}

export async function createAddendum(
  context: ServiceContext,
  caller: Caller,
  sessionId: string,
  input: NewAddendum,
): Promise<Addendum> {
  const { session, membership } = await authorizeAddendum(context, caller, sessionId);
  const createdAt = context.clock.now();
  if (!isSessionLocked(session, createdAt)) {
    throw new ServiceError(
      "conflict",
      "Notes can be added once a session has locked. Until then, its author can edit it.",
    );
  }
  validateVoiding(await loadSessionReader(context, membership), session, input);

  const addendum = { ...input, id: input.id ?? randomUUID(), sessionId, authorId: caller.userId, createdAt };
  const stored = await runInTransaction(context, async (transaction) => {
    const { addenda } = transaction.store;
    if (!(await addenda.insertAddendum(addendum))) return findOriginalAddendum(transaction, addendum);
    if (addendum.voidSession) await addenda.voidSession(sessionId);
    await addenda.voidEntries(sessionId, addendum.voidEntryIds);
    return addendum;
  });
  return serializeAddendum(stored, caller.displayName);
}
