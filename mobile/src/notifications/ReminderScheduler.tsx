import { useEffect, type ReactNode } from "react";
import { useDevice } from "../device/DeviceContext";
import { useIsForeground } from "../hooks/useIsForeground";
import { useReminders } from "../hooks/useReminders";
import { resolveReminderSchedule } from "./reminderSchedule";
import { useDeviceRegistration } from "./useDeviceRegistration";
import { useReminderTaps } from "./useReminderTaps";

/**
 * Keeps this phone's notifications in sync with the account's reminders. It does not cancel them on unmount,
 * which also happens when Android destroys the activity; signing out does.
 */
export function ReminderScheduler(): ReactNode {
  const { notifications } = useDevice();
  const isForeground = useIsForeground();
  const reminders = useReminders().data?.reminders ?? [];
  const sessionReminder = reminders.find(({ type }) => type === "sessionLog");
  useDeviceRegistration(reminders.some(({ type, enabled }) => type === "boardDigest" && enabled));
  useReminderTaps();

  // Runs on each return to the foreground, since the permission or the time zone may have changed meanwhile.
  useEffect(() => {
    if (!sessionReminder || !isForeground) return;
    let isCurrent = true;
    void resolveReminderSchedule(notifications, sessionReminder).then(async (schedule) => {
      if (isCurrent) await notifications.replaceSchedule(schedule);
    });
    return () => {
      isCurrent = false;
    };
  }, [notifications, sessionReminder, isForeground]);

  return null;
}
