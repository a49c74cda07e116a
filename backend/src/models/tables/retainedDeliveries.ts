import { index, pgTable, smallint, timestamp, uuid } from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { users } from "./accounts";
import { INSTANT, NOT_IN_CHILD_RECORD } from "./columns";
import { orgs } from "./orgs";
import { locationType } from "./sessions";

/** What an organisation keeps of a delivered session after the child is purged. */
export const retainedDeliveries = pgTable(
  "retained_deliveries",
  {
    id: uuid().primaryKey(),
    orgId: uuid()
      .notNull()
      .references(() => orgs.id, { onDelete: "cascade" }),
    therapistId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** Tells purged therapists apart, and identifies nobody. */
    therapistKey: uuid(),
    /** Random, and shared by the sessions of one group, so that its time still counts once. */
    groupId: uuid(),
    startedAt: timestamp(INSTANT).notNull(),
    durationMin: smallint().notNull(),
    locationType: locationType().notNull(),
  },
  (table) => [index().on(table.orgId, table.startedAt, table.id)],
);
export type RetainedDeliveryRecord = typeof retainedDeliveries.$inferInsert;

export const retainedDeliveriesDeclaration: TableDeclaration<typeof retainedDeliveries> = NOT_IN_CHILD_RECORD;
