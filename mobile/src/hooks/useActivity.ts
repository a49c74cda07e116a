import { activityKindSchema, type Activity, type Child, type SeenMark } from "@inchstones/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";
import { applySeenMarks, subtractSeenItems, type UnreadCounts } from "../offline/cache/unreadMarks";
import { useEndpointQuery } from "./useEndpoint";
import { useOutboxRecords } from "./useOutbox";

function useUnsentMarks(): SeenMark[] {
  const records = useOutboxRecords("seenMark");
  return useMemo(() => records.map(({ revision }) => revision), [records]);
}

/** The news of the kinds that this app knows, with unsent seen marks applied. */
export function useActivity(limit?: number): UseQueryResult<Activity> {
  const marks = useUnsentMarks();
  const select = useCallback(
    (activity: Activity) => {
      const knownItems = activity.items.filter(({ kind }) => activityKindSchema.options.includes(kind));
      return { ...activity, items: applySeenMarks(knownItems, marks) };
    },
    [marks],
  );
  return useEndpointQuery(null, "listActivity", limit ? { query: { limit } } : {}, { select });
}

/** Returns a function that gives a child's counts, with unsent seen marks applied. */
export function useUnreadCounts(): (child: Child) => UnreadCounts {
  const marks = useUnsentMarks();
  const items = useEndpointQuery(null, "listActivity", {}, { enabled: false }).data?.items ?? [];
  return (child) => subtractSeenItems(child, items, marks);
}
