import type { InfiniteData, QueryClient } from "@tanstack/react-query";
import type { Unsubscribe } from "../../device/types";

export function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

/** Returns `data` itself unless it has several pages. */
export function keepFirstPage(data: unknown): unknown {
  if (!isPagedData(data) || data.pages.length <= 1) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** A refetch requests every loaded page, so a list that is closed keeps only its first. */
export function trimClosedLists(queryClient: QueryClient): Unsubscribe {
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== "observerRemoved" || query.getObserversCount() > 0) return;
    const data = keepFirstPage(query.state.data);
    if (data !== query.state.data) query.setState({ data });
  });
}
