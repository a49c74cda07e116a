import type { ActivityItem } from "@inchstones/core";
import { findFocusedRoute, type NavigationState } from "@react-navigation/native";
import { useEffect } from "react";
import { useActivity } from "../../hooks/useActivity";
import { useIsForeground } from "../../hooks/useIsForeground";
import { getActivityView } from "./activityViews";
import { useMarkOpened } from "./useMarkOpened";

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
  const markOpened = useMarkOpened();

  useEffect(() => {
    if (!route || !items || !isForeground) return;
    for (const item of items) if (isShownByRoute(item, route)) markOpened(item);
  }, [route, items, isForeground, markOpened]);
  return null;
}
