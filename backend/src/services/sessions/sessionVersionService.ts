import { randomUUID } from "node:crypto";
import {
  isGoalVisible,
  isSessionLocked,
  LIMITS,
  type PageQuery,
  type SessionVersion,
} from "@inchstones/core";
import { z } from "zod";
import type { StoredSession } from "../../models/sessionRows";
import type { SyncGoal } from "../../models/sessionSyncModel";
import type { SessionVersionRecord } from "../../models/tables/sessions";
import { authorize, createForbiddenError, type Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { addNextCursor, parseCursor } from "../pagination";
import { loadSessionReader } from "./sessionReadService";

const cursorSchema = z
  .tuple([z.coerce.number().pipe(z.int32())])
  .transform(([versionNumber]) => versionNumber);

/** The record that keeps `stored` when an edit replaces it, or undefined if `goals` lacks one of its goals. */
export function buildReplacedVersion(
  stored: StoredSession,
  goals: SyncGoal[],
): SessionVersionRecord | undefined {
  const entries = stored.entries.flatMap((entry) => {
    const goal = goals.find(({ id }) => id === entry.goalId);
    if (!goal) return [];
    return { ...entry, measureType: goal.measureType, note: stored.entryNotesByGoalId[goal.id] ?? "" };
  });
  if (entries.length < stored.entries.length) return undefined;
  return {
    id: randomUUID(),
    sessionId: stored.id,
    versionNumber: stored.editCount + 1,
    orgId: stored.orgId,
    startedAt: stored.startedAt,
    durationMin: stored.durationMin,
    locationType: stored.locationType,
    rating: stored.rating,
    whatHappened: stored.whatHappened,
    nextSteps: stored.nextSteps,
    updatedAt: stored.updatedAt,
    entries,
  };
}

export async function listSessionVersions(
  context: ServiceContext,
  caller: Caller,
  sessionId: string,
  { cursor, limit }: PageQuery,
): Promise<{ versions: SessionVersion[]; nextCursor: string | null }> {
  const { sessions } = context.store;
  const session = await sessions.findSession(sessionId);
  if (session?.authorId !== caller.userId) throw createForbiddenError();
  const reader = await loadSessionReader(context, authorize(context, caller, session.childId, "read"));
  const before = parseCursor(cursorSchema, cursor);
  // The purge job may not have deleted them yet.
  if (isSessionLocked(session, context.clock.now())) return { versions: [], nextCursor: null };

  const page = await sessions.listVersions(sessionId, { before, limit, maxBytes: LIMITS.pageBytes });
  const { items, nextCursor } = addNextCursor(page, (version) => [version.versionNumber]);
  const versions = items.map(({ id, sessionId, entries, ...version }) => ({
    ...version,
    entries: entries.filter((entry) => isGoalVisible(reader, entry.goalId)),
  }));
  return { versions, nextCursor };
}
