import { hasPermission, type Child, type Goal } from "@inchstones/core";
import { useCallback } from "react";
import { findCachedChild, getCachedGoals } from "../offline/cache/cachedQueries";
import { useOfflineStore } from "./useOfflineStore";

/** Returns a stable function that reads a child and its goals from the cache, if the user may log for that child. */
export function useCachedChildData(): (childId: string) => { child: Child; goals: Goal[] } | undefined {
  const { queryClient } = useOfflineStore();
  return useCallback(
    (childId) => {
      const child = findCachedChild(queryClient, childId);
      if (!child || !hasPermission(child.membership, "logSession")) return undefined;
      return { child, goals: getCachedGoals(queryClient, childId) };
    },
    [queryClient],
  );
}
