import { accessEventTypeSchema, type AccessEventDetails } from "@inchstones/core";
import { sql } from "drizzle-orm";
import {
  bigint,
  date,
  index,
  jsonb,
  pgEnum,
  pgTable,
  timestamp,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { users } from "./accounts";
import { children } from "./children";
import { INSTANT, NOT_IN_CHILD_RECORD } from "./columns";
import { orgs } from "./orgs";

export const accessEventType = pgEnum("access_event_type", accessEventTypeSchema.enum);

/** Append-only: a trigger rejects every change except the foreign key actions of a purge. */
export const accessEvents = pgTable(
  "access_events",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: "cascade" }),
    type: accessEventType().notNull(),
    actorId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** The member whom the event is about. */
    subjectId: uuid().references(() => users.id, { onDelete: "set null" }),
    orgId: uuid().references(() => orgs.id, { onDelete: "set null" }),
    details: jsonb().$type<AccessEventDetails>(),
    /** The day in the child's time zone. Set on "opened" and "downloaded" events only. */
    localDate: date({ mode: "string" }),
    occurredAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index().on(table.childId, table.occurredAt, table.id),
    // For the foreign key actions of an account purge.
    index().on(table.actorId),
    index()
      .on(table.subjectId)
      .where(sql`subject_id is not null`),
    uniqueIndex("access_events_one_per_day")
      .on(table.childId, table.actorId, table.localDate, table.type)
      .where(sql`local_date is not null`),
  ],
);
export type AccessEventRecord = typeof accessEvents.$inferSelect;
export type NewAccessEvent = typeof accessEvents.$inferInsert;

/** The owner reads these, but they move no revision: reading a child would then count as changing it. */
export const accessEventsDeclaration: TableDeclaration<typeof accessEvents> = NOT_IN_CHILD_RECORD;
