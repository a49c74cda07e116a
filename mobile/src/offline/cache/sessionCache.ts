import type { Session, SessionSummary } from "@inchstones/core";
import type { Query, QueryClient, QueryKey } from "@tanstack/react-query";
import { buildQueryKey, buildScopeKey } from "../../api/queries";
import { getDistinctChildName } from "../../format/childNames";
import type { ChangeContext, SessionChange, SyncOutcome } from "../queue/sessionQueue";
import {
  findCachedChild,
  getCachedChildren,
  getCachedGoals,
  parseQueryKey,
  RECENT_SESSIONS_QUERY_NAME,
} from "./cachedQueries";
import { isPagedData } from "./pages";

const DETAIL_LIST_QUERY_NAMES = [RECENT_SESSIONS_QUERY_NAME, "listSessionDetails"];
const LIST_QUERY_NAMES = [...DETAIL_LIST_QUERY_NAMES, "listSessions"];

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

export function getChangeContext(queryClient: QueryClient, change: SessionChange): ChangeContext {
  const child = findCachedChild(queryClient, change.childId);
  const stored = findCachedSession(queryClient, change.childId, change.id);
  const entries = "entries" in change ? change.entries : [];
  const goals = getCachedGoals(queryClient, change.childId)
    .filter((goal) => entries.some(({ goalId }) => goalId === goal.id))
    .map(({ id, title, measureType, unit }) => ({ id, title, measureType, unit }));

  return {
    labels: child && {
      childName: getDistinctChildName(getCachedChildren(queryClient), child.id),
      timeZone: child.timeZone,
      startedAt: stored?.startedAt,
      goals,
    },
    storedUpdatedAt: stored?.updatedAt,
  };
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

function storeSyncedSessions(queryClient: QueryClient, childId: string, outcomes: SyncOutcome[]): void {
  const replacedIds = new Set(outcomes.map(({ revision }) => revision.id));
  const sessions = outcomes.flatMap(({ result }) => result?.session ?? []);

  // A list keeps its fetch time, because the rest of it is as old as before.
  for (const { queryKey, state } of findQueriesWithData(queryClient, childId, LIST_QUERY_NAMES)) {
    const data = replaceInList(state.data, replacedIds, sessions);
    queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
  }
  for (const { revision, result } of outcomes) {
    const queryKey = buildSessionKey(childId, revision.id);
    if (result?.session) queryClient.setQueryData(queryKey, { session: result.session });
    else void queryClient.resetQueries({ queryKey });
  }
}

/** Writes the server's version of each session into the cache, and starts a refetch of all that depends on it. */
export async function applySyncOutcomes(queryClient: QueryClient, outcomes: SyncOutcome[]): Promise<void> {
  for (const childId of new Set(outcomes.map(({ revision }) => revision.childId))) {
    if (!findCachedChild(queryClient, childId)) continue;
    const queryKey = buildScopeKey(childId);
    // A response that was requested before the sync would remove the sessions again.
    await queryClient.cancelQueries({ queryKey });
    const storedOutcomes = outcomes.filter(
      ({ revision, result }) => revision.childId === childId && result && result.status !== "refused",
    );
    storeSyncedSessions(queryClient, childId, storedOutcomes);
    void queryClient.invalidateQueries({ queryKey });
  }
  void queryClient.invalidateQueries({ queryKey: buildScopeKey(null) });
}
