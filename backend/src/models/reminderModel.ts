import { desc, eq, inArray, lt } from "drizzle-orm";
import type { Database } from "./database";
import {
  digestDeliveries,
  pushDevices,
  reminders,
  seenMarks,
  type DigestDeliveryRecord,
  type PushDeviceRecord,
  type ReminderRecord,
  type SeenMarkRecord,
} from "./tables/reminders";

export interface DueDigest extends Pick<ReminderRecord, "userId" | "weekdays" | "time" | "timeZone"> {
  dueAt: Date;
  /** Unseen posts by others in the user's circles since `digestedUntil`; 0 while the account awaits deletion. */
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
  /** Stores `mark`, unless the stored one is later. */
  advanceSeenMark(mark: SeenMarkRecord): Promise<void>;
  listDueDigests(now: Date): Promise<DueDigest[]>;
  /** Updates each digest that is still scheduled for its `dueAt`, and returns how many were. */
  rescheduleDigests(changes: DigestReschedule[]): Promise<number>;
  /** Resolves to false, and changes nothing, if the user has a delivery on that local date. */
  insertDigestDelivery(delivery: DigestDeliveryRecord): Promise<boolean>;
  updateDigestedUntil(userId: string, digestedUntil: Date): Promise<void>;
}

const DUE_DIGESTS_SQL = `
  select r.user_id as "userId", r.weekdays, r.time, r.time_zone as "timeZone", r.next_digest_at as "dueAt",
    (select count(*)::int
      from memberships m
      join users u on u.id = m.user_id and u.deletion_requested_at is null
      join children c on c.id = m.child_id and c.deleted_at is null
      left join seen_marks s on s.user_id = m.user_id and s.child_id = m.child_id
      join posts p on p.child_id = m.child_id and p.author_id <> m.user_id and p.deleted_at is null
      where m.user_id = r.user_id and m.status = 'active'
        and p.created_at > greatest(r.digested_until, s.seen_through) and p.created_at <= $1) as "newPostCount"
  from reminders r
  where r.next_digest_at <= $1`;

/** The subquery locks the rows in user id order, so that two servers cannot deadlock. */
const RESCHEDULE_DIGESTS_SQL = `
  update reminders set next_digest_at = locked.next_digest_at
  from (
    select r.user_id, r.type, change.next_digest_at
    from unnest($1::uuid[], $2::timestamptz[], $3::timestamptz[]) as change(user_id, due_at, next_digest_at)
    join reminders r on r.user_id = change.user_id and r.type = 'boardDigest' and r.next_digest_at = change.due_at
    order by r.user_id for no key update of r
  ) as locked
  where reminders.user_id = locked.user_id and reminders.type = locked.type`;

const UPDATE_DIGESTED_UNTIL_SQL = `
  update reminders set digested_until = $2 where user_id = $1 and type = 'boardDigest'`;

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

    async advanceSeenMark(mark) {
      await orm
        .insert(seenMarks)
        .values(mark)
        .onConflictDoUpdate({
          target: [seenMarks.userId, seenMarks.childId],
          set: { seenThrough: mark.seenThrough },
          setWhere: lt(seenMarks.seenThrough, mark.seenThrough),
        });
    },

    listDueDigests: async (now) => (await client.query<DueDigest>(DUE_DIGESTS_SQL, [now])).rows,

    async rescheduleDigests(changes) {
      const { rowCount } = await client.query(RESCHEDULE_DIGESTS_SQL, [
        changes.map((change) => change.userId),
        changes.map((change) => change.dueAt),
        changes.map((change) => change.nextDigestAt),
      ]);
      return rowCount ?? 0;
    },

    async insertDigestDelivery(delivery) {
      const { rowCount } = await orm.insert(digestDeliveries).values(delivery).onConflictDoNothing();
      return rowCount === 1;
    },

    async updateDigestedUntil(userId, digestedUntil) {
      await client.query(UPDATE_DIGESTED_UNTIL_SQL, [userId, digestedUntil]);
    },
  };
}
