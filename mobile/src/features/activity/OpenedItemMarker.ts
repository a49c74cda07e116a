import type { ActivityItem } from "@inchstones/core";
import { findFocusedRoute, type NavigationState } from "@react-navigation/native";
import { useEffect } from "react";
import { useActivity } from "../../hooks/useActivity";
import { useIsForeground } from "../../hooks/useIsForeground";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useOfflineStore } from "../../hooks/useOfflineStore";
import { useMarkSeen } from "../../hooks/useSeenMark";
import { useObservable } from "../../utils/useObservable";
import { getActivityView } from "./activityViews";

function isShownByRoute(item: ActivityItem, route: { name: string; params?: object }): boolean {
  const { name, params = {} } = getActivityView(item).getRoute(item);
  const openParams: Record<string, unknown> = { ...route.params };
  return name === route.name && Object.entries(params).every(([key, value]) => openParams[key] === value);
}

/** Marks as read the news whose screen is in view, however the user got there. */
export function OpenedItemMarker({ state }: { state: NavigationState }): null {
  const route = findFocusedRoute(state);
  const items = useActivity().data?.items;
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const isConnected = useObservable(useOfflineStore().isServerReachable) && isOnline;
  const markSeen = useMarkSeen();

  useEffect(() => {
    if (!route || !items || !isForeground) return;
    for (const { childId, id, arrivedAt } of items.filter(
      (item) =>
        item.isUnread &&
        isShownByRoute(item, route) &&
        (isConnected || !getActivityView(item).needsConnection),
    ))
      markSeen({ childId, topic: id, through: arrivedAt });
  }, [route, items, isForeground, isConnected, markSeen]);
  return null;
}
