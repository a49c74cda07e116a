import { useEffect, useState } from "react";
import { useDevice } from "../device/DeviceContext";
import type { NotificationKind } from "../device/types/notifications";
import { filterLoggableChildren, useChildren } from "../hooks/useChildren";
import { useAppNavigation } from "../navigation/routes";

/**
 * Opens Today when a visit's reminder is tapped, and otherwise Log Session, by way of ChooseChild unless there is
 * exactly one child.
 */
export function useReminderTaps(): void {
  const { notifications } = useDevice();
  const navigation = useAppNavigation();
  const { data, isLoading } = useChildren();
  const [pendingTap, setPendingTap] = useState<NotificationKind | null>(null);

  useEffect(() => notifications.subscribeToTaps(setPendingTap), [notifications]);

  useEffect(() => {
    // After a cold start, the tap arrives before the children do.
    if (pendingTap === null || isLoading) return;
    setPendingTap(null);
    if (pendingTap === "visit") return navigation.navigate("TodayTab");
    const [child, ...otherChildren] = filterLoggableChildren(data?.children);
    // `initial: false` keeps Children under the new screen, and `merge` keeps the parameters of an open form.
    navigation.navigate(
      "ChildrenTab",
      child && otherChildren.length === 0
        ? { screen: "LogSession", params: { childId: child.id }, initial: false, merge: true }
        : { screen: "ChooseChild", initial: false },
    );
  }, [pendingTap, isLoading, data, navigation]);
}
