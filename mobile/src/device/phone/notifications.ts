import * as Notifications from "expo-notifications";
import { createMutex } from "../../offline/mutex";
import type { LocalNotifications, WeeklyNotification } from "../types/notifications";

const CHANNEL_ID = "session-reminders";

/** Android 13 shows its permission prompt only once a channel exists. Does nothing on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Session reminders",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function applySchedule(notifications: WeeklyNotification[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (notifications.length > 0) await createChannel();
  for (const { weekday, hour, minute, title, body } of notifications) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      // A weekly trigger follows the calendar, so it keeps its wall-clock time across daylight saving.
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
        channelId: CHANNEL_ID,
        // expo-notifications counts Sunday as 1.
        weekday: (weekday % 7) + 1,
        hour,
        minute,
      },
    });
  }
}

export function createLocalNotifications(): LocalNotifications {
  let wasPermissionRefused = false;
  const runExclusive = createMutex();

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
      const { status } = await Notifications.requestPermissionsAsync();
      wasPermissionRefused = status !== "granted";
      return wasPermissionRefused ? "denied" : "granted";
    },

    // One change at a time, or an earlier one could add notifications after a later one has cancelled them.
    replaceSchedule: (notifications) => runExclusive(() => applySchedule(notifications)),

    subscribeToTaps(listener) {
      function handleTap(): void {
        // Otherwise the next subscriber would take this tap for the one that launched the app.
        Notifications.clearLastNotificationResponse();
        listener();
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
      if (Notifications.getLastNotificationResponse()) handleTap();
      return () => subscription.remove();
    },
  };
}
