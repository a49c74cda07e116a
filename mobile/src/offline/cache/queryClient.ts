import { SECOND_MS } from "@inchstones/core";
import { QueryClient, type Query } from "@tanstack/react-query";
import type { ServerClock } from "../../api/serverClock";
import { followsRevisions } from "./cachedQueries";

const SHARED_QUERY_MAX_AGE_MS = 10 * SECOND_MS;

type QueryInfo = Pick<Query, "queryKey" | "state">;

function isLeftToPrefetcher({ queryKey, state }: QueryInfo): boolean {
  return state.status === "success" && !state.isInvalidated && followsRevisions(queryKey);
}

/** True if a query that is already on a screen is due for a refetch. */
export function isRefetchDue(query: QueryInfo, clock: ServerClock): boolean {
  if (isLeftToPrefetcher(query)) return false;
  const { state } = query;
  const ageMs = clock.getTime().getTime() - state.dataUpdatedAt;
  return state.isInvalidated || Math.abs(ageMs) > SHARED_QUERY_MAX_AGE_MS;
}

/** In the returned client, `dataUpdatedAt` is the time on `clock`, so the device's time orders and expires nothing. */
export function createQueryClient(clock: ServerClock): QueryClient {
  /** The queries that have been fetched since their first component mounted. */
  const refreshedQueries = new WeakSet<object>();
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        retry: false,
        // TanStack Query compares with the device's time. With 0, a slow clock would make data count as fresh.
        staleTime: -Infinity,
        // Data is kept for offline use, and removed by its age or when access to it ends.
        gcTime: Infinity,
        // The first component to show a query refreshes it. List rows that share it do not, each in turn.
        // The observer count cannot decide this: it changes between render and mount, which forces a second render.
        refetchOnMount: (query) =>
          refreshedQueries.has(query) ? isRefetchDue(query, clock) : !isLeftToPrefetcher(query),
        refetchOnWindowFocus: (query) => !isLeftToPrefetcher(query),
        refetchOnReconnect: (query) => !isLeftToPrefetcher(query),
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });

  queryClient.getQueryCache().subscribe((event) => {
    const isFetched = event.type === "updated" && event.action.type === "success" && !event.action.manual;
    if (event.query.getObserversCount() === 0) refreshedQueries.delete(event.query);
    else if (isFetched) refreshedQueries.add(event.query);
  });
  queryClient.getQueryCache().subscribe((event) => {
    if (
      event.type === "updated" &&
      event.action.type === "success" &&
      event.action.dataUpdatedAt === undefined
    )
      event.query.setState({ dataUpdatedAt: clock.getTime().getTime() });
  });
  return queryClient;
}
