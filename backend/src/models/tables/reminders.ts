import {
  boolean,
  date,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { users } from "./accounts";
import { INSTANT, NOT_IN_CHILD_RECORD } from "./columns";

export const reminderType = pgEnum("reminder_type", ["sessionLog", "boardDigest"]);

export const reminders = pgTable(
  "reminders",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    type: reminderType().notNull(),
    enabled: boolean().notNull(),
    /** ISO weekdays: Monday is 1. */
    weekdays: smallint().array().notNull(),
    /** Wall-clock time in `timeZone`, as HH:mm. */
    time: text().notNull(),
    timeZone: text().notNull(),
    /** Set only on an enabled board digest. */
    nextDigestAt: timestamp(INSTANT),
    /** The next digest counts the posts created after this instant. */
    digestedUntil: timestamp(INSTANT),
    /** When the user made this choice, which can be long before a phone sent it. */
    updatedAt: timestamp(INSTANT),
  },
  (table) => [primaryKey({ columns: [table.userId, table.type] }), index().on(table.nextDigestAt)],
);
export type ReminderRecord = typeof reminders.$inferSelect;

export const pushDevices = pgTable(
  "push_devices",
  {
    deviceId: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    platform: text().notNull(),
    registeredAt: timestamp(INSTANT).notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);
export type PushDeviceRecord = typeof pushDevices.$inferSelect;

/** The primary key allows one digest per user and local date, however many servers run. */
export const digestDeliveries = pgTable(
  "digest_deliveries",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    localDate: date({ mode: "string" }).notNull(),
    sentAt: timestamp(INSTANT).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.localDate] })],
);
export type DigestDeliveryRecord = typeof digestDeliveries.$inferSelect;

export const remindersDeclaration: TableDeclaration<typeof reminders> = NOT_IN_CHILD_RECORD;
export const pushDevicesDeclaration: TableDeclaration<typeof pushDevices> = NOT_IN_CHILD_RECORD;
export const digestDeliveriesDeclaration: TableDeclaration<typeof digestDeliveries> = NOT_IN_CHILD_RECORD;
