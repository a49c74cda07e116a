import { HOUR_MS } from "@inchstones/core";
import * as Notifications from "expo-notifications";
import { DateTime } from "luxon";
import { t } from "../../i18n";
import type { NotificationKind, VisitNotification, WeeklyNotification } from "../types/notifications";

const CHANNEL_ID = "session-reminders";
const VISIT_CHANNEL_ID = "visit-reminders";
const VISIT_ID_PREFIX = "visit";
/** Android 12 may fire an alarm an hour late, and later still while the phone dozes. */
const MAX_DELIVERY_DELAY_MS = 2 * HOUR_MS;
/** With six weekly requests and the visits', this stays under the 64 that iOS keeps. */
const DATED_WEEK_COUNT = 26;

type Request = Notifications.NotificationRequestInput & { identifier: string };

/** Also renames an existing channel. Android 13 prompts for permission only once one exists. Does nothing on iOS. */
export async function createChannel(
  id: string = CHANNEL_ID,
  name: string = t("reminders.session.title"),
): Promise<void> {
  await Notifications.setNotificationChannelAsync(id, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Includes the time zone, because Android sets each alarm for an instant. */
function buildIdentifier({ weekday, hour, minute, title, body }: WeeklyNotification, now: DateTime): string {
  return JSON.stringify([weekday, hour, minute, now.zoneName, title, body]);
}

/** The first occurrence that may not have been delivered yet. It can be in the recent past. */
function getPendingOccurrence({ weekday, hour, minute }: WeeklyNotification, now: DateTime): DateTime {
  const earliest = now.minus(MAX_DELIVERY_DELAY_MS);
  const occurrence = earliest
    .plus({ days: weekday - earliest.weekday })
    .set({ hour, minute })
    .startOf("minute");
  return occurrence >= earliest ? occurrence : occurrence.plus({ weeks: 1 });
}

function isSkipping(notification: WeeklyNotification, now: DateTime): boolean {
  return getPendingOccurrence(notification, now).toISODate() === notification.skippedDate;
}

function buildRequests(notification: WeeklyNotification, now: DateTime): Request[] {
  const { weekday, hour, minute, title, body } = notification;
  const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const identifier = buildIdentifier(notification, now);
  const content = { title, body, sound: true };

  if (!isSkipping(notification, now)) {
    // A weekly trigger keeps its wall-clock time across daylight saving. It counts Sunday as 1.
    return [
      {
        identifier,
        content,
        trigger: { type: WEEKLY, channelId: CHANNEL_ID, weekday: (weekday % 7) + 1, hour, minute },
      },
    ];
  }
  // A weekly trigger cannot skip a week, so dated ones replace it until the app is next opened.
  const skippedOccurrence = getPendingOccurrence(notification, now);
  return Array.from({ length: DATED_WEEK_COUNT }, (_, index) => {
    const date = skippedOccurrence
      .plus({ weeks: index + 1 })
      .set({ hour, minute })
      .toMillis();
    return {
      identifier: `${identifier}${date}`,
      content,
      trigger: { type: DATE, channelId: CHANNEL_ID, date },
    };
  });
}

function buildVisitRequest({ timeMs, title, body }: VisitNotification): Request {
  return {
    identifier: VISIT_ID_PREFIX + JSON.stringify([timeMs, title, body]),
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      channelId: VISIT_CHANNEL_ID,
      date: timeMs,
    },
  };
}

export function getNotificationKind({ request }: Notifications.Notification): NotificationKind {
  return request.identifier.startsWith(VISIT_ID_PREFIX) ? "visit" : "weekly";
}

/** Changes only what differs from the system's schedule. With `shouldRenew`, unchanged requests are made again. */
export async function applySchedule(
  notifications: WeeklyNotification[],
  visitNotifications: VisitNotification[],
  shouldRenew: boolean,
): Promise<void> {
  // Alarms follow the device's clock, while `DateTime.now` is corrected by the server's.
  const now = DateTime.fromMillis(Date.now());
  const scheduledIds = (await Notifications.getAllScheduledNotificationsAsync()).map(
    ({ identifier }) => identifier,
  );
  const keptIds: string[] = [];
  const newRequests: Request[] = [];

  for (const notification of notifications) {
    const ownIds = scheduledIds.filter((id) => id.startsWith(buildIdentifier(notification, now)));
    const mayBeLate = getPendingOccurrence(notification, now) <= now && !isSkipping(notification, now);
    if (mayBeLate && ownIds.length > 0) {
      // Scheduling it again would move a late alarm to next week.
      keptIds.push(...ownIds);
      continue;
    }
    const requests = buildRequests(notification, now);
    keptIds.push(...requests.map(({ identifier }) => identifier));
    newRequests.push(...requests.filter(({ identifier }) => shouldRenew || !ownIds.includes(identifier)));
  }

  for (const notification of visitNotifications) {
    const request = buildVisitRequest(notification);
    // One whose time has passed is not made again, but an alarm that is only late is left to fire.
    keptIds.push(request.identifier);
    if (notification.timeMs > now.toMillis() && (shouldRenew || !scheduledIds.includes(request.identifier)))
      newRequests.push(request);
  }

  for (const id of scheduledIds) {
    if (!keptIds.includes(id)) await Notifications.cancelScheduledNotificationAsync(id);
  }
  if (newRequests.length > 0) await createChannel();
  if (visitNotifications.length > 0) await createChannel(VISIT_CHANNEL_ID, t("reminders.visit.title"));
  for (const request of newRequests) await Notifications.scheduleNotificationAsync(request);
}
