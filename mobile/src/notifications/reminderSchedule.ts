import type { Reminder } from "@inchstones/core";
import type { WeeklyNotification } from "../device/types/notifications";

/** The text shows on the lock screen, so it says nothing about a child. */
export function buildReminderSchedule({ enabled, weekdays, time }: Reminder): WeeklyNotification[] {
  if (!enabled) return [];
  return weekdays.map((weekday) => ({
    weekday,
    hour: Number(time.slice(0, 2)),
    minute: Number(time.slice(3)),
    title: "Time to log a session?",
    body: "A quick note now, while it's fresh.",
  }));
}
