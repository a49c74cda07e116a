import { DAY_MS, type Child } from "@inchstones/core";
import type { Query, QueryClient } from "@tanstack/react-query";
import { isEqual } from "es-toolkit";
import { getCachedChildren, getQueryCachePolicy, hasData, parseQueryKey } from "./cachedQueries";
import { getConfirmationTime, getRevisionMarks } from "./revisionMarks";

const MAX_CACHE_AGE_MS = 14 * DAY_MS;
const EXPIRED_CHILD_FIELDS = { notes: "", unreadCount: 0, unreadPostCount: 0 } satisfies Partial<Child>;

function expireQuery(queryClient: QueryClient, query: Query): void {
  const { queryKey } = query;
  const policy = getQueryCachePolicy(queryKey);
  if (policy.mode === "prefetched" && policy.isNeededToLog) return;
  if (parseQueryKey(queryKey).name !== "listChildren")
    return void queryClient.resetQueries({ queryKey, exact: true });

  const children = getCachedChildren(queryClient).map((child) => ({ ...child, ...EXPIRED_CHILD_FIELDS }));
  // Unlike `setQueryData`, this does not count as the arrival of a list.
  if (!isEqual(query.state.data, { children })) query.setState({ data: { children } });
}

/** Drops what the server has not confirmed for MAX_CACHE_AGE_MS, except what is needed to log a session. */
export function dropExpiredData(queryClient: QueryClient, now: Date): void {
  const marks = getRevisionMarks(queryClient);
  const expiredQueries = queryClient.getQueryCache().findAll({
    predicate: (query) =>
      hasData(query) && now.getTime() - getConfirmationTime(query, marks) > MAX_CACHE_AGE_MS,
  });
  for (const query of expiredQueries) expireQuery(queryClient, query);
}
