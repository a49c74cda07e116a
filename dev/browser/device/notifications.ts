import { SECOND_MS } from "@inchstones/core";
import { DateTime } from "luxon";
import type { LocalNotifications, WeeklyNotification } from "../../../mobile/src/device/types/notifications";

const PERMISSIONS = { granted: "granted", denied: "denied", default: "undetermined" } as const;
const SCHEDULE_KEY = "notifications";
const POLL_INTERVAL_MS = SECOND_MS;

/** A browser cannot schedule notifications, so they are shown by a timer while the page is open. */
export function createLocalNotifications(): LocalNotifications {
  const tapListeners = new Set<() => void>();
  let lastPollTime = DateTime.now();

  function showNotification({ title, body }: WeeklyNotification, dueTime: DateTime): void {
    // The tag merges the copies that several tabs show.
    const notification = new Notification(title, { body, tag: dueTime.toString() });
    notification.addEventListener("click", () => {
      window.focus();
      notification.close();
      for (const listener of tapListeners) listener();
    });
  }

  function showDueNotifications(): void {
    const now = DateTime.now();
    const schedule: WeeklyNotification[] = JSON.parse(localStorage.getItem(SCHEDULE_KEY) ?? "[]");
    for (const entry of schedule.filter(({ weekday }) => weekday === now.weekday)) {
      const dueTime = now.set({ hour: entry.hour, minute: entry.minute }).startOf("minute");
      if (entry.skippedDate === now.toISODate()) continue;
      if (dueTime > lastPollTime && dueTime <= now) showNotification(entry, dueTime);
    }
    lastPollTime = now;
  }

  setInterval(showDueNotifications, POLL_INTERVAL_MS);

  return {
    getPermission: async () => PERMISSIONS[Notification.permission],
    requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],
    replaceSchedule: async (notifications) =>
      localStorage.setItem(SCHEDULE_KEY, JSON.stringify(notifications)),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
