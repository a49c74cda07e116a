import { SECOND_MS } from "@inchstones/core";
import { DateTime } from "luxon";
import type {
  LocalNotifications,
  NotificationKind,
  VisitNotification,
  WeeklyNotification,
} from "../../../mobile/src/device/types/notifications";

const PERMISSIONS = { granted: "granted", denied: "denied", default: "undetermined" } as const;
const SCHEDULE_KEY = "notifications";
const VISITS_KEY = "visit-notifications";
const POLL_INTERVAL_MS = SECOND_MS;

/** The system fires notifications by its own clock, while `DateTime.now()` is corrected by the server's. */
function getDeviceTime(): DateTime {
  return DateTime.fromMillis(Date.now());
}

/** A browser cannot schedule notifications, so they are shown by a timer while the page is open. */
export function createLocalNotifications(): LocalNotifications {
  const tapListeners = new Set<(kind: NotificationKind) => void>();
  let lastPollTime = getDeviceTime();

  function showNotification(
    kind: NotificationKind,
    { title, body }: WeeklyNotification | VisitNotification,
    dueTime: DateTime,
  ): void {
    if (dueTime <= lastPollTime) return;
    // The tag merges the copies that several tabs show.
    const notification = new Notification(title, { body, tag: `${kind} ${dueTime.toMillis()}` });
    notification.addEventListener("click", () => {
      window.focus();
      notification.close();
      for (const listener of tapListeners) listener(kind);
    });
  }

  function showDueNotifications(): void {
    const now = getDeviceTime();
    const schedule: WeeklyNotification[] = JSON.parse(localStorage.getItem(SCHEDULE_KEY) ?? "[]");
    for (const entry of schedule.filter(({ weekday }) => weekday === now.weekday)) {
      const dueTime = now.set({ hour: entry.hour, minute: entry.minute }).startOf("minute");
      if (entry.skippedDate === now.toISODate()) continue;
      if (dueTime <= now) showNotification("weekly", entry, dueTime);
    }
    const visitEntries: VisitNotification[] = JSON.parse(localStorage.getItem(VISITS_KEY) ?? "[]");
    for (const entry of visitEntries) {
      const dueTime = DateTime.fromMillis(entry.timeMs);
      if (dueTime <= now) showNotification("visit", entry, dueTime);
    }
    lastPollTime = now;
  }

  setInterval(showDueNotifications, POLL_INTERVAL_MS);

  return {
    getPermission: async () => PERMISSIONS[Notification.permission],
    requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],
    async replaceSchedule(notifications, visitNotifications = []) {
      localStorage.setItem(SCHEDULE_KEY, JSON.stringify(notifications));
      if (visitNotifications.length > 0) localStorage.setItem(VISITS_KEY, JSON.stringify(visitNotifications));
      else localStorage.removeItem(VISITS_KEY);
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
