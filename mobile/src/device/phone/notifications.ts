import * as Notifications from "expo-notifications";
import type { LocalNotifications } from "../types/notifications";

export function createLocalNotifications(): LocalNotifications {
  return {
    getPermission: async () => (await Notifications.getPermissionsAsync()).status,
    requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,

    async replaceSchedule(notifications) {
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const { weekday, hour, minute, title, body } of notifications) {
        await Notifications.scheduleNotificationAsync({
          content: { title, body },
          // expo-notifications counts Sunday as 1.
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
            weekday: (weekday % 7) + 1,
            hour,
            minute,
          },
        });
      }
    },

    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
      return () => subscription.remove();
    },
  };
}
