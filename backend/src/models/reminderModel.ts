import { and, desc, eq, inArray, sql, type SQL } from "drizzle-orm";
import { buildUnreadSql } from "./activityModel";
import type { Database } from "./database";
import { runPreparedQuery } from "./preparedQuery";
import {
  digestDeliveries,
  pushDevices,
  reminders,
  type DigestDeliveryRecord,
  type PushDeviceRecord,
  type ReminderRecord,
} from "./tables/reminders";

export interface DueDigest extends Pick<ReminderRecord, "userId" | "weekdays" | "time" | "timeZone"> {
  dueAt: Date;
  /** Unread posts by others in the user's circles since `digestedUntil`; 0 while the account awaits deletion. */
  newPostCount: number;
}

export interface DigestReschedule extends Pick<DueDigest, "userId" | "dueAt"> {
  nextDigestAt: Date;
}

export interface ReminderModel {
  listReminders(userId: string): Promise<ReminderRecord[]>;
  /** Reads the user's reminders and holds their row locks until the transaction ends. */
  lockReminders(userId: string): Promise<ReminderRecord[]>;
  /** Inserts or replaces the reminder. */
  saveReminder(reminder: ReminderRecord): Promise<void>;
  /** Inserts the device, or moves it to `device.userId`. */
  savePushDevice(device: PushDeviceRecord): Promise<void>;
  /** Most recently registered first. */
  listPushDeviceIds(userId: string): Promise<string[]>;
  deletePushDevices(deviceIds: string[]): Promise<void>;
  listDueDigests(now: Date): Promise<DueDigest[]>;
  /** Updates each digest that is still scheduled for its `dueAt`, and returns how many were. */
  rescheduleDigests(changes: DigestReschedule[]): Promise<number>;
  /** Resolves to false, and changes nothing, if the user has a delivery on that local date. */
  insertDigestDelivery(delivery: DigestDeliveryRecord): Promise<boolean>;
  updateDigestedUntil(userId: string, digestedUntil: Date): Promise<void>;
}

function buildDueDigestsSql(now: Date): SQL {
  return sql`
  select r.user_id as "userId", r.weekdays, r.time, r.time_zone as "timeZone", r.next_digest_at as "dueAt",
    (select count(*)::int
      from memberships m
      join users u on u.id = m.user_id and u.deletion_requested_at is null
      join children c on c.id = m.child_id and c.deleted_at is null
      join posts changed on changed.child_id = m.child_id and changed.author_id <> m.user_id
      where m.user_id = r.user_id and m.status = 'active' and changed.deleted_at is null
        and (m.source <> 'org' or exists (
          select from assignments a join orgs o on o.id = a.org_id
          where a.child_id = m.child_id and a.therapist_id = m.user_id and a.active and a.revoked_at is null
            and (u.has_second_factor or not o.requires_second_factor)))
        and changed.created_at > r.digested_until and changed.created_at <= ${now}
        and ${sql.raw(buildUnreadSql("post"))}) as "newPostCount"
  from reminders r
  where r.next_digest_at <= ${now}`;
}

/** The subquery locks the rows in user id order, so that two servers cannot deadlock. */
function buildRescheduleSql(changes: DigestReschedule[]): SQL {
  return sql`
  update reminders set next_digest_at = locked.next_digest_at
  from (
    select r.user_id, r.type, change."nextDigestAt" as next_digest_at
    from json_to_recordset(${JSON.stringify(changes)})
      as change("userId" uuid, "dueAt" timestamptz, "nextDigestAt" timestamptz)
    join reminders r on r.user_id = change."userId" and r.type = 'boardDigest' and r.next_digest_at = change."dueAt"
    order by r.user_id for no key update of r
  ) as locked
  where reminders.user_id = locked.user_id and reminders.type = locked.type`;
}

export function createReminderModel({ orm, client }: Database): ReminderModel {
  return {
    listReminders: async (userId) => orm.select().from(reminders).where(eq(reminders.userId, userId)),

    lockReminders: async (userId) =>
      orm.select().from(reminders).where(eq(reminders.userId, userId)).for("no key update"),

    async saveReminder(reminder) {
      await orm
        .insert(reminders)
        .values(reminder)
        .onConflictDoUpdate({ target: [reminders.userId, reminders.type], set: reminder });
    },

    async savePushDevice(device) {
      await orm
        .insert(pushDevices)
        .values(device)
        .onConflictDoUpdate({ target: pushDevices.deviceId, set: device });
    },

    async listPushDeviceIds(userId) {
      const rows = await orm
        .select({ deviceId: pushDevices.deviceId })
        .from(pushDevices)
        .where(eq(pushDevices.userId, userId))
        .orderBy(desc(pushDevices.registeredAt));
      return rows.map((row) => row.deviceId);
    },

    async deletePushDevices(deviceIds) {
      await orm.delete(pushDevices).where(inArray(pushDevices.deviceId, deviceIds));
    },

    listDueDigests: (now) => runPreparedQuery({ client }, buildDueDigestsSql(now)),

    rescheduleDigests: async (changes) => (await orm.execute(buildRescheduleSql(changes))).rowCount ?? 0,

    async insertDigestDelivery(delivery) {
      const { rowCount } = await orm.insert(digestDeliveries).values(delivery).onConflictDoNothing();
      return rowCount === 1;
    },

    async updateDigestedUntil(userId, digestedUntil) {
      await orm
        .update(reminders)
        .set({ digestedUntil })
        .where(and(eq(reminders.userId, userId), eq(reminders.type, "boardDigest")));
    },
  };
}
