import {
  createSessionReader,
  isAreaInScope,
  isScoped,
  LIMITS,
  type CompactSession,
  type Membership,
  type Session,
  type SessionAuthor,
  type SessionListQuery,
  type SessionReader,
  type SessionSummary,
} from "@inchstones/core";
import type { BoundedPage } from "../../models/boundedPage";
import type { SessionPageRequest } from "../../models/sessionModel";
import type { StoredSession } from "../../models/sessionRows";
import type { SessionSelection } from "../../models/sessionSelection";
import { authorize, createForbiddenError, type Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { loadDisplayNames } from "../displayNames";
import { addNextCursor, instantCursorSchema, parseCursor } from "../pagination";
import {
  serializeAddendum,
  serializeCompactSession,
  serializeSession,
  serializeSessionSummary,
} from "./sessionSerializer";

const cursorSchema = instantCursorSchema.transform(([startedAt, id]) => ({ startedAt, id }));

export async function loadSessionReader(
  context: ServiceContext,
  membership: Membership,
): Promise<SessionReader> {
  const goals = isScoped(membership) ? await context.store.goals.listGoalAreas(membership.childId) : [];
  return createSessionReader(membership, goals);
}

/** Selects the sessions that `getSessionVisibility` shows to `reader`. */
export function selectVisibleSessions(
  childId: string,
  { userId, visibleGoalIds }: SessionReader,
): SessionSelection {
  return visibleGoalIds ? { childId, goalIds: [...visibleGoalIds], exemptAuthorId: userId } : { childId };
}

/** What `reader` may see of `sessions`, with entry notes and addenda. */
export async function loadSessionDetails(
  context: ServiceContext,
  reader: SessionReader,
  sessions: StoredSession[],
): Promise<Session[]> {
  const records = await context.store.addenda.listAddenda(sessions.map((session) => session.id));
  const getDisplayName = await loadDisplayNames(
    context,
    records.map((record) => record.authorId),
  );
  const addenda = records.map((record) => serializeAddendum(record, getDisplayName(record.authorId)));
  return sessions.flatMap((session) => {
    const sessionAddenda = addenda.filter((addendum) => addendum.sessionId === session.id);
    return serializeSession(reader, session, sessionAddenda) ?? [];
  });
}

/** A `goalId` that is out of scope or another child's selects nothing, as an unknown one does. */
async function selectGoalSessions(
  context: ServiceContext,
  membership: Membership,
  goalId: string,
): Promise<SessionSelection> {
  const goal = await context.store.goals.findGoal(goalId);
  const isVisible = goal?.childId === membership.childId && isAreaInScope(membership, goal.areaKey);
  return { childId: membership.childId, goalIds: isVisible ? [goalId] : [] };
}

async function buildPageQuery(
  context: ServiceContext,
  membership: Membership,
  { goalId, authorId, cursor, limit }: SessionListQuery,
): Promise<{ reader: SessionReader; selection: SessionSelection; request: SessionPageRequest }> {
  const before = parseCursor(cursorSchema, cursor);
  const reader = await loadSessionReader(context, membership);
  const selection = goalId
    ? await selectGoalSessions(context, membership, goalId)
    : selectVisibleSessions(membership.childId, reader);
  return { reader, selection, request: { authorId, before, limit, maxBytes: LIMITS.pageBytes } };
}

function buildNextCursor(page: BoundedPage<Pick<StoredSession, "id" | "startedAt">>): string | null {
  return addNextCursor(page, (session) => [session.startedAt, session.id]).nextCursor;
}

export async function listSessions(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  query: SessionListQuery,
): Promise<{ sessions: SessionSummary[]; nextCursor: string | null }> {
  const membership = authorize(context, caller, childId, "read");
  const { reader, selection, request } = await buildPageQuery(context, membership, query);
  const page = await context.store.sessions.listSessions(selection, request);
  const sessions = page.items.flatMap((session) => serializeSessionSummary(reader, session) ?? []);
  return { sessions, nextCursor: buildNextCursor(page) };
}

export async function listCompactSessions(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  query: SessionListQuery,
): Promise<{ sessions: CompactSession[]; nextCursor: string | null }> {
  const membership = authorize(context, caller, childId, "read");
  const { reader, selection, request } = await buildPageQuery(context, membership, query);
  const page = await context.store.sessions.listCompactSessions(selection, request);
  const sessions = page.items.map((session) => {
    const authorName = page.authorNamesById[session.authorId ?? ""] ?? context.t("labels.formerMember");
    return serializeCompactSession(reader, session, authorName, query.goalId);
  });
  return { sessions: sessions.filter((session) => session !== undefined), nextCursor: buildNextCursor(page) };
}

export async function listSessionDetails(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  query: SessionListQuery,
): Promise<{ sessions: Session[]; nextCursor: string | null }> {
  const membership = authorize(context, caller, childId, "read");
  const { reader, selection, request } = await buildPageQuery(context, membership, query);
  const page = await context.store.sessions.listSessions(selection, { ...request, countsAddenda: true });
  return {
    sessions: await loadSessionDetails(context, reader, page.items),
    nextCursor: buildNextCursor(page),
  };
}

export async function listSessionAuthors(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<SessionAuthor[]> {
  const reader = await loadSessionReader(context, authorize(context, caller, childId, "read"));
  const authors = await context.store.sessions.listAuthors(selectVisibleSessions(childId, reader));
  return authors.sort((a, b) => a.displayName.localeCompare(b.displayName) || a.id.localeCompare(b.id));
}

export async function getSession(
  context: ServiceContext,
  caller: Caller,
  sessionId: string,
): Promise<Session> {
  const stored = await context.store.sessions.findSession(sessionId);
  if (!stored) throw createForbiddenError();
  const reader = await loadSessionReader(context, authorize(context, caller, stored.childId, "read"));
  const [session] = await loadSessionDetails(context, reader, [stored]);
  if (!session) throw createForbiddenError();
  return session;
}
