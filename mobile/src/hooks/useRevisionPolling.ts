import { SECOND_MS, type Child } from "@inchstones/core";
import { useIsFocused } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";
import { useAccount } from "../auth/AccountProvider";
import { getCachedChildren } from "../offline/cache/cachedQueries";
import { useRefresh } from "./useEndpoint";
import { useIsForeground } from "./useIsForeground";
import { useIsOnline } from "./useIsOnline";

const POLLING_INTERVAL_MS = 4 * SECOND_MS;

function joinRevisions(children: Child[]): string {
  return children.map(({ revision }) => revision).join();
}

/**
 * While the calling screen is in view, refetches as `useRefresh` does whenever a child's revision changes.
 * For screens whose records can be withdrawn without a socket event.
 */
export function useRevisionPolling(childId: string | null): void {
  const { client } = useAccount();
  const queryClient = useQueryClient();
  const refreshData = useRefresh(childId);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const isChecking = useRef(false);

  const checkRevisions = useEffectEvent(async () => {
    if (isChecking.current) return;
    isChecking.current = true;
    // Bypasses the cache, which would write to the phone's storage after every response.
    const response = await client.callEndpoint("listChildren", {}).catch(() => undefined);
    if (response && joinRevisions(response.children) !== joinRevisions(getCachedChildren(queryClient)))
      await refreshData();
    isChecking.current = false;
  });

  useEffect(() => {
    if (!isFocused || !isForeground || !isOnline) return;
    const timer = setInterval(checkRevisions, POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isFocused, isForeground, isOnline]);
}
