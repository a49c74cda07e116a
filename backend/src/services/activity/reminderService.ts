import {
  DAY_MS,
  DEFAULT_REMINDERS,
  LIMITS,
  MINUTE_MS,
  type NewDevice,
  type Reminder,
  type ReminderInput,
} from "@inchstones/core";
import type { ReminderRecord } from "../../models/tables/reminders";
import type { Caller } from "../authorization";
import { resolveClientInstant } from "../clientInstants";
import { runInTransaction, type ServiceContext } from "../context";
import { computeNextDigestTime } from "./digestSchedule";

type DigestState = Pick<ReminderRecord, "nextDigestAt" | "digestedUntil">;

function getDefaultTimeZone(caller: Caller): string {
  return caller.memberships[0]?.childTimeZone ?? "UTC";
}

export async function listReminders({ store }: ServiceContext, caller: Caller): Promise<Reminder[]> {
  const records = await store.reminders.listReminders(caller.userId);
  return DEFAULT_REMINDERS.map((defaults) => {
    const record = records.find(({ type }) => type === defaults.type);
    const { type, enabled, weekdays, time } = record ?? defaults;
    return { type, enabled, weekdays, time, timeZone: record?.timeZone ?? getDefaultTimeZone(caller) };
  });
}

function computeDigestState(reminder: Reminder, stored: ReminderRecord | undefined, now: Date): DigestState {
  const digestedUntil = stored?.digestedUntil ?? null;
  if (reminder.type !== "boardDigest" || !reminder.enabled) return { nextDigestAt: null, digestedUntil };

  // A digest that is set for the current minute is still due today.
  const nextDigestAt = computeNextDigestTime(reminder, new Date(now.getTime() - MINUTE_MS));
  if (stored?.enabled) return { nextDigestAt, digestedUntil };

  // The first digest after turning it on looks back one day, not over the whole time that it was off.
  const lookBackMs = Math.max(now.getTime() - DAY_MS, digestedUntil?.getTime() ?? 0);
  return { nextDigestAt, digestedUntil: new Date(lookBackMs) };
}

export function saveReminders(
  context: ServiceContext,
  caller: Caller,
  inputs: ReminderInput[],
): Promise<Reminder[]> {
  const { userId } = caller;
  return runInTransaction(context, async (transaction) => {
    const { store, clock } = transaction;
    // The user lock serializes saves, and the reminder locks exclude the digest job.
    await store.users.lockUser(userId);
    const records = await store.reminders.lockReminders(userId);
    for (const input of inputs) {
      const stored = records.find(({ type }) => type === input.type);
      if (input.updatedAt && stored?.updatedAt && new Date(input.updatedAt) < stored.updatedAt) continue;
      const reminder = {
        ...input,
        timeZone: input.timeZone ?? stored?.timeZone ?? getDefaultTimeZone(caller),
      };
      await store.reminders.saveReminder({
        ...reminder,
        ...computeDigestState(reminder, stored, clock.now()),
        userId,
        updatedAt: resolveClientInstant(input.updatedAt, clock.now()),
      });
    }
    return listReminders(transaction, caller);
  });
}

/** Past the limit, the device replaces the one that was registered longest ago. */
export async function registerDevice(
  context: ServiceContext,
  { userId }: Caller,
  { deviceId, platform }: NewDevice,
): Promise<void> {
  await runInTransaction(context, async ({ store, clock }) => {
    await store.users.lockUser(userId);
    const otherIds = (await store.reminders.listPushDeviceIds(userId)).filter((id) => id !== deviceId);
    await store.reminders.deletePushDevices(otherIds.slice(LIMITS.devicesPerAccount - 1));
    await store.reminders.savePushDevice({ deviceId, platform, userId, registeredAt: clock.now() });
  });
  await context.pushSender.register(deviceId, platform);
}
