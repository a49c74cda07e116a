import type { Visit } from "@inchstones/core";
import { useEffect, type ReactNode } from "react";
import { usePreferences } from "../components/preferences/PreferencesProvider";
import { useDevice } from "../device/DeviceContext";
import { useIsForeground } from "../hooks/useIsForeground";
import { useReminders } from "../hooks/useReminders";
import { useTimetable } from "../hooks/useSchedule";
import { useServerClock } from "../hooks/useServerClock";
import { resolveReminderSchedule } from "./reminderSchedule";
import { useDeviceRegistration } from "./useDeviceRegistration";
import { useLoggedDate } from "./useLoggedDate";
import { useReminderTaps } from "./useReminderTaps";
import { buildVisitReminders } from "./visitReminders";

const NO_VISITS: Visit[] = [];

/**
 * Keeps this phone's notifications in sync with the account's reminders. It does not cancel them on unmount,
 * which also happens when Android destroys the activity; signing out does.
 */
export function ReminderScheduler(): ReactNode {
  const { notifications } = useDevice();
  const isForeground = useIsForeground();
  const reminders = useReminders().data ?? [];
  const sessionReminder = reminders.find(({ type }) => type === "sessionLog");
  useDeviceRegistration(reminders.some(({ type, enabled }) => type === "boardDigest" && enabled));
  useReminderTaps();
  const loggedDate = useLoggedDate();
  const getServerTime = useServerClock();
  const { visitLeadMinutes } = usePreferences().preferences;
  const visits = useTimetable().data;
  const remindedVisits = visitLeadMinutes ? visits : NO_VISITS;

  // Runs on each return to the foreground, since the permission or the time zone may have changed meanwhile.
  useEffect(() => {
    if (!sessionReminder || !isForeground || loggedDate === undefined || !remindedVisits) return;
    let isCurrent = true;
    const visitReminders = buildVisitReminders(remindedVisits, visitLeadMinutes ?? 0, getServerTime());
    void resolveReminderSchedule(notifications, sessionReminder, loggedDate).then(async (schedule) => {
      if (isCurrent) await notifications.replaceSchedule(schedule, visitReminders);
    });
    return () => {
      isCurrent = false;
    };
  }, [
    notifications,
    sessionReminder,
    loggedDate,
    isForeground,
    remindedVisits,
    visitLeadMinutes,
    getServerTime,
  ]);

  return null;
}
