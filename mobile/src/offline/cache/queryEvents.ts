import { matchQuery, type Query, type QueryClient } from "@tanstack/react-query";
import type { Unsubscribe } from "../../device/types";
import { CHILDREN_KEY } from "./cachedQueries";

/** Calls `listener` whenever a query receives data, changed or not. */
export function subscribeToQueryData(
  queryClient: QueryClient,
  listener: (query: Query) => void,
): Unsubscribe {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type === "updated" && event.action.type === "success") listener(event.query);
  });
}

export function subscribeToChildList(queryClient: QueryClient, listener: () => void): Unsubscribe {
  return subscribeToQueryData(queryClient, (query) => {
    if (matchQuery({ queryKey: CHILDREN_KEY, exact: true }, query)) listener();
  });
}
