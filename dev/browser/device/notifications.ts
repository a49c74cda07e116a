import type { LocalNotifications } from "../../../mobile/src/device/types/notifications";

const PERMISSIONS = { granted: "granted", denied: "denied", default: "undetermined" } as const;

export function createLocalNotifications(): LocalNotifications {
  return {
    getPermission: async () => PERMISSIONS[Notification.permission],
    requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],
    replaceSchedule: async (notifications) =>
      localStorage.setItem("notifications", JSON.stringify(notifications)),
    subscribeToTaps: () => () => {},
  };
}
