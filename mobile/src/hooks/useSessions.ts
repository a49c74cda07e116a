import type { CompactSession, Session } from "@inchstones/core";
import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import { DisplayableError, hasErrorCode, isOutage } from "../api/requestError";
import { useAccount, useCredentials } from "../auth/AccountProvider";
import type { Pager } from "../components/Page";
import { getQueryStatus, type QueryState } from "../components/QueryContent";
import { t } from "../i18n";
import { buildRecentSessionsQuery, findCachedChild } from "../offline/cache/cachedQueries";
import { mergeRecentSessions, type SessionSnapshot } from "../offline/cache/recentSessions";
import { findCachedSession } from "../offline/cache/sessionCache";
import {
  overlaySession,
  overlaySessionList,
  type Author,
  type ListedSession,
  type LocalSession,
  type LocalSessionSummary,
  type SessionFilter,
  type QueueStatus,
} from "../offline/sessions/localSessions";
import { useEndpointPages, useEndpointQuery } from "./useEndpoint";
import { useIsOnline } from "./useIsOnline";
import { useOfflineStore } from "./useOfflineStore";
import { useOutboxRecords } from "./useOutbox";
import { useStructuralSharing } from "./useStructuralSharing";

export type { LocalSession, LocalSessionSummary, SessionFilter };

const DETAIL_PAGE_SIZE = 20;

export type LocalSessionRow = (CompactSession & QueueStatus) | LocalSessionSummary;

export interface SessionState<Data> extends QueryState<Data> {
  refetch(): Promise<unknown>;
}

export interface SessionListState<Item> extends SessionState<Item[]>, Pager {
  /** True if the list may lack older sessions, and they cannot be fetched now. */
  needsConnectionForOlder: boolean;
}

export class SessionUnavailableError extends DisplayableError {
  constructor() {
    super(t("sessions.unavailable.message"));
  }
}

/** Reads what the prefetcher has cached, and makes no request itself. */
function useRecentSessions(childId: string): SessionSnapshot<Session> | undefined {
  const { client } = useAccount();
  const query = buildRecentSessionsQuery(client, useQueryClient(), childId);
  const { data, dataUpdatedAt } = useQuery({ ...query, enabled: false });
  return useMemo(
    () => data && { sessions: data.sessions, isComplete: !data.nextCursor, fetchedAtMs: dataUpdatedAt },
    [data, dataUpdatedAt],
  );
}

function useAuthor(childId: string): Author {
  const { id, displayName } = useCredentials().user;
  const assignments = findCachedChild(useQueryClient(), childId);
  return useMemo(() => ({ id, displayName, assignments }), [id, displayName, assignments]);
}

/** One session, with any unsent change laid over it. */
export function useSession(childId: string, sessionId: string): SessionState<LocalSession> {
  const author = useAuthor(childId);
  const { queryClient } = useOfflineStore();
  const record = useOutboxRecords("session").find(({ revision }) => revision.id === sessionId);
  const input = { params: { id: sessionId } };
  const query = useEndpointQuery(childId, "getSession", input, { enabled: !record?.isNew });

  const isUnavailable = hasErrorCode(query.error, "forbidden", "not-found", "session-deleted");
  const fetched = query.data?.session;
  const stored = isUnavailable ? undefined : (findCachedSession(queryClient, childId, sessionId) ?? fetched);
  const data = useMemo(() => overlaySession(stored, record, author), [stored, record, author]);

  const { refetch } = query;
  if (!data && (isUnavailable || record))
    return { data, error: new SessionUnavailableError(), fetchStatus: "idle", refetch };
  return { data, ...getQueryStatus(query, data), refetch };
}

function useOverlaidList<Item extends ListedSession>(
  childId: string,
  { goalId, authorId }: SessionFilter,
  query: UseInfiniteQueryResult<InfiniteData<{ sessions: Item[] }>>,
): SessionListState<(Item | Session) & QueueStatus> {
  const author = useAuthor(childId);
  const records = useOutboxRecords("session");
  const recent = useRecentSessions(childId);
  const isOnline = useIsOnline();
  const { data: pagedData, dataUpdatedAt, hasNextPage } = query;

  const overlaidSessions = useMemo(() => {
    const listed = pagedData && {
      sessions: pagedData.pages.flatMap((page) => page.sessions),
      isComplete: !hasNextPage,
      fetchedAtMs: dataUpdatedAt,
    };
    const stored = mergeRecentSessions<Item | Session>(listed, recent) ?? [];
    const childRecords = records.filter(({ revision }) => revision.childId === childId);
    const sessions = overlaySessionList(stored, childRecords, author, { goalId, authorId });
    // No match among the recent sessions does not mean that there is none.
    return sessions.length > 0 || listed || recent?.isComplete ? sessions : undefined;
  }, [pagedData, dataUpdatedAt, hasNextPage, recent, records, childId, author, goalId, authorId]);
  const data = useStructuralSharing(overlaidSessions);

  const { error, fetchStatus, isFetching, isFetchNextPageError } = query;
  const mayLackOlder = pagedData ? hasNextPage : !recent?.isComplete;
  const isDisconnected = !isOnline || isOutage(error);
  return {
    data,
    needsConnectionForOlder: data !== undefined && mayLackOlder && isDisconnected,
    error,
    fetchStatus,
    hasNextPage,
    isFetching,
    isFetchNextPageError,
    refetch: () => query.refetch(),
    fetchNextPage: () => query.fetchNextPage(),
  };
}

/** The child's cached recent sessions, newest first, with unsent work laid over them. Makes no request. */
export function useSessionList(childId: string): { data: LocalSession[] } {
  const author = useAuthor(childId);
  const records = useOutboxRecords("session");
  const recent = useRecentSessions(childId);
  return useMemo(() => {
    const childRecords = records.filter(({ revision }) => revision.childId === childId);
    return { data: overlaySessionList(recent?.sessions ?? [], childRecords, author, {}) };
  }, [recent, records, childId, author]);
}

/** The rows of the child's list of sessions, newest first, with unsent work laid over them. */
export function useSessionRows(
  childId: string,
  filter: SessionFilter = {},
): SessionListState<LocalSessionRow> {
  const input = { params: { id: childId }, query: { ...filter, view: "compact" as const } };
  return useOverlaidList(childId, filter, useEndpointPages(childId, "listSessions", input));
}

/** As `useSessionRows`, with all text, entries, entry notes and addenda. */
export function useSessionDetailList(
  childId: string,
  filter: SessionFilter = {},
): SessionListState<LocalSession> {
  const input = { params: { id: childId }, query: { ...filter, limit: DETAIL_PAGE_SIZE } };
  return useOverlaidList(childId, filter, useEndpointPages(childId, "listSessionDetails", input));
}
