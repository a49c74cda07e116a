import type { Reminder } from "@inchstones/core";
import { DateTime } from "luxon";
import type { LocalNotifications, WeeklyNotification } from "../device/types/notifications";
import { t } from "../i18n";

/** Leaves out `loggedDate`. The text shows on the lock screen, so it says nothing about a child. */
export function buildReminderSchedule(
  { weekdays, time }: Pick<Reminder, "weekdays" | "time">,
  loggedDate: string | null = null,
): WeeklyNotification[] {
  const loggedWeekday = loggedDate && DateTime.fromISO(loggedDate).weekday;
  return weekdays.map((weekday) => ({
    weekday,
    hour: Number(time.slice(0, 2)),
    minute: Number(time.slice(3)),
    title: t("reminders.notification.title"),
    body: t("reminders.notification.body"),
    skippedDate: loggedDate && weekday === loggedWeekday ? loggedDate : undefined,
  }));
}

/** What this phone should schedule. Asks for permission if `reminder` was turned on from another phone. */
export async function resolveReminderSchedule(
  notifications: LocalNotifications,
  reminder: Reminder,
  loggedDate: string | null,
): Promise<WeeklyNotification[]> {
  if (!reminder.enabled) return [];
  let permission = await notifications.getPermission();
  if (permission === "undetermined") permission = await notifications.requestPermission();
  return permission === "granted" ? buildReminderSchedule(reminder, loggedDate) : [];
}
