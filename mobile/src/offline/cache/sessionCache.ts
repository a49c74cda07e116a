import type { Addendum, Session, SessionRevision, SessionSummary, SyncResult } from "@inchstones/core";
import type { Query, QueryClient, QueryKey } from "@tanstack/react-query";
import { buildQueryKey, buildScopeKey } from "../../api/queries";
import type { SendOutcome } from "../outbox/outboxRecord";
import { storeDeliveredVisits } from "../visits/visitCache";
import { findCachedChild, parseQueryKey, RECENT_SESSIONS_QUERY_NAME } from "./cachedQueries";
import { isPagedData } from "./pages";

const DETAIL_LIST_QUERY_NAMES = [RECENT_SESSIONS_QUERY_NAME, "listSessionDetails"];
const LIST_QUERY_NAMES = [...DETAIL_LIST_QUERY_NAMES, "listSessions"];

type SyncOutcome = SendOutcome<SessionRevision, SyncResult | undefined>;

interface SessionPage<Item = SessionSummary> {
  sessions: Item[];
}

function buildSessionKey(childId: string, sessionId: string): QueryKey {
  return buildQueryKey(childId, "getSession", { params: { id: sessionId } });
}

function findQueriesWithData(queryClient: QueryClient, childId: string, names: string[]): Query[] {
  return queryClient.getQueryCache().findAll({
    queryKey: buildScopeKey(childId),
    predicate: ({ queryKey, state }) =>
      state.data !== undefined && names.includes(parseQueryKey(queryKey).name ?? ""),
  });
}

function extractSessions(data: unknown): Session[] {
  if (isPagedData(data)) return data.pages.flatMap(extractSessions);
  const response = data as SessionPage<Session> | { session: Session };
  return "session" in response ? [response.session] : response.sessions;
}

/** The most recently fetched full copy of a session, from its own query or from a list. */
export function findCachedSession(
  queryClient: QueryClient,
  childId: string,
  sessionId: string,
): Session | undefined {
  return findQueriesWithData(queryClient, childId, [...DETAIL_LIST_QUERY_NAMES, "getSession"])
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => extractSessions(state.data))
    .find(({ id }) => id === sessionId);
}

/** Puts `sessions` at the top of the first page. The hooks that read a list sort and filter it. */
function replaceInList(data: unknown, replacedIds: Set<string>, sessions: Session[]): unknown {
  if (isPagedData(data)) {
    const pages = data.pages.map((page, index) =>
      replaceInList(page, replacedIds, index === 0 ? sessions : []),
    );
    return { ...data, pages };
  }
  const page = data as SessionPage;
  return { ...page, sessions: [...sessions, ...page.sessions.filter(({ id }) => !replacedIds.has(id))] };
}

/** Replaces every cached copy of the sessions with `ids`. One that `sessions` lacks has been deleted. */
function storeSessions(queryClient: QueryClient, childId: string, ids: string[], sessions: Session[]): void {
  // A list keeps its fetch time, because the rest of it is as old as before.
  for (const { queryKey, state } of findQueriesWithData(queryClient, childId, LIST_QUERY_NAMES)) {
    const data = replaceInList(state.data, new Set(ids), sessions);
    queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
  }
  for (const id of ids) {
    const queryKey = buildSessionKey(childId, id);
    const session = sessions.find((candidate) => candidate.id === id);
    if (session) queryClient.setQueryData(queryKey, { session });
    else void queryClient.resetQueries({ queryKey });
  }
}

/** Runs `writeData` if the child is cached, and starts a refetch of the child's data. */
async function updateChildCache(
  queryClient: QueryClient,
  childId: string,
  writeData: () => void,
): Promise<void> {
  if (!findCachedChild(queryClient, childId)) return;
  const queryKey = buildScopeKey(childId);
  // A response that was requested before the change would undo the write.
  await queryClient.cancelQueries({ queryKey });
  writeData();
  void queryClient.invalidateQueries({ queryKey });
}

/** Writes the server's version of each session into the cache, and starts a refetch of all that depends on it. */
export async function applySyncOutcomes(queryClient: QueryClient, outcomes: SyncOutcome[]): Promise<void> {
  for (const childId of new Set(outcomes.map(({ revision }) => revision.childId))) {
    const storedOutcomes = outcomes.filter(
      ({ revision, result }) =>
        revision.childId === childId && result && result.status !== "refused" && !result.sessionOmitted,
    );
    const ids = storedOutcomes.map(({ revision }) => revision.id);
    const sessions = storedOutcomes.flatMap(({ result }) => result?.session ?? []);
    await updateChildCache(queryClient, childId, () => storeSessions(queryClient, childId, ids, sessions));
  }
  for (const { revision } of outcomes) {
    // The deletion has moved the session's photos.
    if (revision.deleted && revision.movedTo)
      void queryClient.invalidateQueries({ queryKey: buildScopeKey(revision.movedTo.childId) });
  }
  await storeDeliveredVisits(queryClient, outcomes);
  void queryClient.invalidateQueries({ queryKey: buildScopeKey(null) });
}

function appendAddendum(session: Session, addendum: Addendum): Session {
  return {
    ...session,
    voided: session.voided || addendum.voidSession,
    entries: session.entries.map((entry) => ({
      ...entry,
      voided: entry.voided || addendum.voidEntryIds.includes(entry.id),
    })),
    addenda: [...session.addenda.filter(({ id }) => id !== addendum.id), addendum],
  };
}

/** Adds `addendum` to its cached session, and starts a refetch of all that depends on it. */
export async function applyAddendum(
  queryClient: QueryClient,
  childId: string,
  addendum: Addendum,
): Promise<void> {
  await updateChildCache(queryClient, childId, () => {
    const session = findCachedSession(queryClient, childId, addendum.sessionId);
    if (session) storeSessions(queryClient, childId, [session.id], [appendAddendum(session, addendum)]);
  });
  void queryClient.invalidateQueries({ queryKey: buildScopeKey(null) });
}
