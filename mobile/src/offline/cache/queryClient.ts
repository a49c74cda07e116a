import { SECOND_MS } from "@inchstones/core";
import { QueryClient, type Query } from "@tanstack/react-query";

const SHARED_QUERY_MAX_AGE_MS = 10 * SECOND_MS;

/** True if a query that is already on a screen is due for a refetch. */
export function isRefetchDue({ state }: Pick<Query, "state">): boolean {
  return state.isInvalidated || Math.abs(Date.now() - state.dataUpdatedAt) > SHARED_QUERY_MAX_AGE_MS;
}

export function createQueryClient(): QueryClient {
  /** The queries that have been fetched since their first component mounted. */
  const refreshedQueries = new WeakSet<object>();
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        retry: false,
        // Data is kept for offline use, and removed by its age or when access to it ends.
        gcTime: Infinity,
        // The first component to show a query refreshes it. List rows that share it do not, each in turn.
        // The observer count cannot decide this: it changes between render and mount, which forces a second render.
        refetchOnMount: (query) => !refreshedQueries.has(query) || isRefetchDue(query),
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });

  queryClient.getQueryCache().subscribe((event) => {
    const isFetched = event.type === "updated" && event.action.type === "success" && !event.action.manual;
    if (event.query.getObserversCount() === 0) refreshedQueries.delete(event.query);
    else if (isFetched) refreshedQueries.add(event.query);
  });
  return queryClient;
}
