import type { QueryClient } from "@tanstack/react-query";
import { DateTime } from "luxon";
import { useEffect, useState } from "react";
import type { ApiResponse } from "../api/client";
import { useCredentials } from "../auth/AccountProvider";
import { useIsForeground } from "../hooks/useIsForeground";
import { useOfflineStore } from "../hooks/useOfflineStore";
import { useOutboxRecords } from "../hooks/useOutbox";
import { parseQueryKey, RECENT_SESSIONS_QUERY_NAME } from "../offline/cache/cachedQueries";
import { subscribeToQueryData } from "../offline/cache/queryEvents";

function listCachedStartTimes(queryClient: QueryClient, authorId: string): string[] {
  return queryClient
    .getQueriesData<ApiResponse<"listSessionDetails">>({
      predicate: ({ queryKey }) => parseQueryKey(queryKey).name === RECENT_SESSIONS_QUERY_NAME,
    })
    .flatMap(([, data]) => data?.sessions ?? [])
    .filter((session) => session.authorId === authorId)
    .map((session) => session.startedAt);
}

function findLoggedDate(startTimes: string[]): string | null {
  const now = DateTime.now();
  const startMs = now.startOf("day").toMillis();
  const endMs = now.endOf("day").toMillis();
  return startTimes.map(Date.parse).some((timeMs) => timeMs >= startMs && timeMs <= endMs)
    ? now.toISODate()
    : null;
}

/**
 * Today's date on this phone if the user has logged a session for it, sent or not, and otherwise null.
 * Undefined until the cache has been read.
 */
export function useLoggedDate(): string | null | undefined {
  const { queryClient, cacheRestored } = useOfflineStore();
  const userId = useCredentials().user.id;
  const queuedSessions = useOutboxRecords("session");
  const isForeground = useIsForeground();
  const [loggedDate, setLoggedDate] = useState<string | null>();

  // Runs on each return to the foreground too, since the date may have changed.
  useEffect(() => {
    const queuedStartTimes = queuedSessions.flatMap(({ revision }) =>
      revision.deleted ? [] : revision.startedAt,
    );
    function updateLoggedDate(): void {
      setLoggedDate(findLoggedDate([...queuedStartTimes, ...listCachedStartTimes(queryClient, userId)]));
    }
    void cacheRestored.then(updateLoggedDate);
    return subscribeToQueryData(queryClient, updateLoggedDate);
  }, [queryClient, cacheRestored, userId, queuedSessions, isForeground]);

  return loggedDate;
}
