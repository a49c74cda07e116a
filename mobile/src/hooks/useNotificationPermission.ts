import { useCallback, useEffect, useState } from "react";
import { useDevice } from "../device/DeviceContext";
import type { NotificationPermission } from "../device/types/notifications";
import { useIsForeground } from "./useIsForeground";

interface NotificationPermissionState {
  /** Undefined until it has been read. */
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt if it still can, and resolves to the outcome. */
  requestPermission(): Promise<NotificationPermission>;
}

/** Reads the permission again on each return to the foreground, since it can change in system settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useDevice();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    if (isForeground) void notifications.getPermission().then(setPermission);
  }, [notifications, isForeground]);

  const requestPermission = useCallback(async () => {
    const outcome = await notifications.requestPermission();
    setPermission(outcome);
    return outcome;
  }, [notifications]);

  return { permission, requestPermission };
}
