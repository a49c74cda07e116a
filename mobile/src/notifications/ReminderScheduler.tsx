import { useEffect, type ReactNode } from "react";
import { useDevice } from "../device/DeviceContext";
import { useIsForeground } from "../hooks/useIsForeground";
import { useReminders } from "../hooks/useReminders";
import { resolveReminderSchedule } from "./reminderSchedule";
import { useDeviceRegistration } from "./useDeviceRegistration";
import { useLoggedDate } from "./useLoggedDate";
import { useReminderTaps } from "./useReminderTaps";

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

  // Runs on each return to the foreground, since the permission or the time zone may have changed meanwhile.
  useEffect(() => {
    if (!sessionReminder || !isForeground || loggedDate === undefined) return;
    let isCurrent = true;
    void resolveReminderSchedule(notifications, sessionReminder, loggedDate).then(async (schedule) => {
      if (isCurrent) await notifications.replaceSchedule(schedule);
    });
    return () => {
      isCurrent = false;
    };
  }, [notifications, sessionReminder, loggedDate, isForeground]);

  return null;
}
