import { MINUTE_MS, type Visit } from "@inchstones/core";
import { uniq } from "es-toolkit";
import { MAX_VISIT_NOTIFICATIONS, type VisitNotification } from "../device/types/notifications";
import { formatTime } from "../format/dates";
import { t } from "../i18n";

/** One for each of the next planned starts. The text shows on the lock screen, so it names no child or place. */
export function buildVisitReminders(visits: Visit[], leadMinutes: number, now: Date): VisitNotification[] {
  const starts = visits
    .filter(({ status, startsAt }) => status === "planned" && new Date(startsAt) > now)
    .map(({ startsAt }) => startsAt);
  return uniq(starts)
    .slice(0, MAX_VISIT_NOTIFICATIONS)
    .map((startsAt) => ({
      timeMs: Date.parse(startsAt) - leadMinutes * MINUTE_MS,
      title: t("reminders.visit.notificationTitle"),
      body: t("reminders.visit.notificationBody", { time: formatTime(startsAt) }),
    }));
}
