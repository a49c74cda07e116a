import type { ReminderModel } from "../../../backend/src/models/reminderModel";
import type { ReminderRecord } from "../../../backend/src/models/tables/reminders";
import { upsertRow, type MemoryDatabase } from "../database";
import { listSourceArrivals } from "./activityModel";

export function createReminderModel({ tables }: MemoryDatabase): ReminderModel {
  const listReminders: ReminderModel["listReminders"] = async (userId) =>
    tables.reminders.filter((reminder) => reminder.userId === userId);

  function saveReminder(reminder: ReminderRecord): void {
    upsertRow(tables.reminders, reminder, ["userId", "type"]);
  }

  function findDigest(userId: string): ReminderRecord | undefined {
    return tables.reminders.find((reminder) => reminder.userId === userId && reminder.type === "boardDigest");
  }

  /** False if every assignment is revoked, or withheld for want of a second factor. */
  function hasEffectiveAssignment(userId: string, childId: string): boolean {
    const hasSecondFactor = tables.users.some((user) => user.id === userId && user.hasSecondFactor);
    return tables.assignments
      .filter((row) => row.childId === childId && row.therapistId === userId && row.active && !row.revokedAt)
      .some(
        ({ orgId }) =>
          hasSecondFactor || tables.orgs.some((org) => org.id === orgId && !org.requiresSecondFactor),
      );
  }

  function countNewPosts({ userId, digestedUntil }: ReminderRecord, now: Date): number {
    if (!digestedUntil || tables.users.some((user) => user.id === userId && user.deletionRequestedAt))
      return 0;
    return tables.memberships
      .filter((membership) => membership.userId === userId && membership.status === "active")
      .filter(({ childId }) => tables.children.some((child) => child.id === childId && !child.deletedAt))
      .filter(({ source, childId }) => source !== "org" || hasEffectiveAssignment(userId, childId))
      .flatMap((membership) => listSourceArrivals(tables, membership, "post", digestedUntil))
      .filter(({ isUnread, arrivedAt }) => isUnread && arrivedAt > digestedUntil && arrivedAt <= now).length;
  }

  return {
    listReminders,
    lockReminders: listReminders,
    saveReminder: async (reminder) => saveReminder(reminder),
    savePushDevice: async (device) => upsertRow(tables.pushDevices, device, ["deviceId"]),
    listPushDeviceIds: async (userId) =>
      tables.pushDevices
        .filter((device) => device.userId === userId)
        .sort((a, b) => b.registeredAt.getTime() - a.registeredAt.getTime())
        .map((device) => device.deviceId),
    async deletePushDevices(deviceIds) {
      tables.pushDevices = tables.pushDevices.filter((device) => !deviceIds.includes(device.deviceId));
    },
    listDueDigests: async (now) =>
      tables.reminders.flatMap((reminder) => {
        const { userId, weekdays, time, timeZone, nextDigestAt: dueAt } = reminder;
        if (!dueAt || dueAt > now) return [];
        return { userId, weekdays, time, timeZone, dueAt, newPostCount: countNewPosts(reminder, now) };
      }),
    async rescheduleDigests(changes) {
      let rowCount = 0;
      for (const { userId, dueAt, nextDigestAt } of changes) {
        const digest = findDigest(userId);
        if (!digest || digest.nextDigestAt?.getTime() !== dueAt.getTime()) continue;
        saveReminder({ ...digest, nextDigestAt });
        rowCount += 1;
      }
      return rowCount;
    },
    async insertDigestDelivery(delivery) {
      const isDuplicate = tables.digestDeliveries.some(
        ({ userId, localDate }) => userId === delivery.userId && localDate === delivery.localDate,
      );
      if (!isDuplicate) tables.digestDeliveries.push(delivery);
      return !isDuplicate;
    },
    async updateDigestedUntil(userId, digestedUntil) {
      const digest = findDigest(userId);
      if (digest) saveReminder({ ...digest, digestedUntil });
    },
  };
}
