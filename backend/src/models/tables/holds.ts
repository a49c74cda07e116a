import { date, pgTable, uuid } from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { children } from "./children";
import { orgs } from "./orgs";
import { NOT_IN_CHILD_RECORD } from "./columns";

// A restored backup brings back members who were removed after it was made. A hold lasts until the circle's owner,
// or an admin of the organisation, has confirmed who still belongs.

export const circleHolds = pgTable("circle_holds", {
  childId: uuid()
    .primaryKey()
    .references(() => children.id, { onDelete: "cascade" }),
  backupDate: date({ mode: "string" }).notNull(),
});
export type CircleHoldRecord = typeof circleHolds.$inferSelect;

export const rosterHolds = pgTable("roster_holds", {
  orgId: uuid()
    .primaryKey()
    .references(() => orgs.id, { onDelete: "cascade" }),
  backupDate: date({ mode: "string" }).notNull(),
});
export type RosterHoldRecord = typeof rosterHolds.$inferSelect;

export const circleHoldsDeclaration: TableDeclaration<typeof circleHolds> = {
  scope: ["owner"],
  export: "omitted",
  onAuthorPurge: "foreignKeys",
};

export const rosterHoldsDeclaration: TableDeclaration<typeof rosterHolds> = NOT_IN_CHILD_RECORD;
