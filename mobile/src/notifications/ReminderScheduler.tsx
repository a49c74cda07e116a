import { useEffect, type ReactNode } from "react";
import { useDevice } from "../device/DeviceContext";
import { useIsForeground } from "../hooks/useIsForeground";
import { useNotificationPermission } from "../hooks/useNotificationPermission";
import { useReminders } from "../hooks/useReminders";
import { buildReminderSchedule } from "./reminderSchedule";
import { useDeviceRegistration } from "./useDeviceRegistration";
import { useReminderTaps } from "./useReminderTaps";

/**
 * Keeps this phone's notifications in step with the account's reminders. It does not cancel them on unmount,
 * which also happens when Android destroys the activity; signing out does.
 */
export function ReminderScheduler(): ReactNode {
  const { notifications } = useDevice();
  const { permission, requestPermission } = useNotificationPermission();
  const isForeground = useIsForeground();
  const reminders = useReminders().data?.reminders ?? [];
  const sessionReminder = reminders.find(({ type }) => type === "sessionLog");
  useDeviceRegistration(reminders.some(({ type, enabled }) => type === "boardDigest" && enabled));
  useReminderTaps();

  // A reminder that was turned on from another phone needs this phone's permission.
  const needsPermission = sessionReminder?.enabled && permission === "undetermined";
  useEffect(() => {
    if (needsPermission) void requestPermission();
  }, [needsPermission, requestPermission]);

  // Repeated when `isForeground` changes, because Android's alarms do not follow a change of time zone.
  useEffect(() => {
    if (!sessionReminder || !permission) return;
    void notifications.replaceSchedule(
      permission === "granted" ? buildReminderSchedule(sessionReminder) : [],
    );
  }, [notifications, sessionReminder, permission, isForeground]);

  return null;
}
