import { hasPermission, type Child } from "@inchstones/core";
import { useEffect, useState } from "react";
import { useDevice } from "../device/DeviceContext";
import { useChildren } from "../hooks/useChildren";
import { useAppNavigation } from "../navigation/routes";

export function filterLoggableChildren(children: Child[] = []): Child[] {
  return children.filter((child) => hasPermission(child.membership, "logSession"));
}

/** Opens Log Session when a reminder is tapped, by way of ChooseChild unless there is exactly one child. */
export function useReminderTaps(): void {
  const { notifications } = useDevice();
  const navigation = useAppNavigation();
  const { data, isLoading } = useChildren();
  const [hasPendingTap, setHasPendingTap] = useState(false);

  useEffect(() => notifications.subscribeToTaps(() => setHasPendingTap(true)), [notifications]);

  useEffect(() => {
    // After a cold start, the tap arrives before the children do.
    if (!hasPendingTap || isLoading) return;
    setHasPendingTap(false);
    const [child, ...otherChildren] = filterLoggableChildren(data?.children);
    // `initial: false` keeps Children under the new screen, and `merge` keeps the parameters of an open form.
    navigation.navigate(
      "ChildrenTab",
      child && otherChildren.length === 0
        ? { screen: "LogSession", params: { childId: child.id }, initial: false, merge: true }
        : { screen: "ChooseChild", initial: false },
    );
  }, [hasPendingTap, isLoading, data, navigation]);
}
