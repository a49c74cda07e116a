import * as Notifications from "expo-notifications";
import pLimit from "p-limit";
import { Platform } from "react-native";
import { runWithSystemUi } from "../systemUi";
import type { LocalNotifications } from "../types/notifications";
import { applySchedule, createChannel, getNotificationKind } from "./notificationSchedule";

export function createLocalNotifications(): LocalNotifications {
  let wasPermissionRefused = false;
  // A force stop cancels Android's alarms, although expo-notifications still lists their requests.
  let mayHaveLostAlarms = Platform.OS === "android";
  const runExclusive = pLimit(1);

  // Without a handler, a notification that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      if (status === "granted") return "granted";
      // Android 13 reports "denied" with `canAskAgain` both before the first prompt and after one refusal.
      return canAskAgain && !wasPermissionRefused ? "undetermined" : "denied";
    },

    async requestPermission() {
      await createChannel();
      const { status } = await runWithSystemUi(() => Notifications.requestPermissionsAsync());
      wasPermissionRefused = status !== "granted";
      return wasPermissionRefused ? "denied" : "granted";
    },

    // One change at a time, or an earlier one could add notifications after a later one has cancelled them.
    replaceSchedule: (notifications, visitNotifications = []) =>
      runExclusive(async () => {
        await applySchedule(notifications, visitNotifications, mayHaveLostAlarms);
        mayHaveLostAlarms = false;
      }),

    subscribeToTaps(listener) {
      function handleTap({ notification }: Notifications.NotificationResponse): void {
        // Otherwise the next subscriber would take this tap for the one that launched the app.
        Notifications.clearLastNotificationResponse();
        listener(getNotificationKind(notification));
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
