import type { ActivityItem } from "@inchstones/core";
import { useCallback } from "react";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useOfflineStore } from "../../hooks/useOfflineStore";
import { useMarkSeen } from "../../hooks/useSeenMark";
import { useObservable } from "../../utils/useObservable";
import { getActivityView } from "./activityViews";

/** Returns a function that marks an item as read when its screen opens, unless the screen may lack its record. */
export function useMarkOpened(): (item: ActivityItem) => void {
  const markSeen = useMarkSeen();
  const isOnline = useIsOnline();
  const isConnected = useObservable(useOfflineStore().isServerReachable) && isOnline;
  return useCallback(
    (item) => {
      if (item.isUnread && (isConnected || !getActivityView(item).needsConnection))
        markSeen({ childId: item.childId, topic: item.id, through: item.arrivedAt });
    },
    [markSeen, isConnected],
  );
}
