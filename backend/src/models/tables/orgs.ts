import { boolean, index, pgEnum, pgTable, primaryKey, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { children } from "./children";
import { bytea, INSTANT, type DecryptedRow } from "./columns";
import { memberStatus } from "./memberships";

export const orgs = pgTable("orgs", {
  id: uuid().primaryKey(),
  timeZone: text().notNull(),
  linkCodeHash: bytea().notNull().unique("orgs_link_code_hash_unique"),
  createdBy: uuid().references(() => users.id, { onDelete: "set null" }),
  createdAt: timestamp(INSTANT).notNull(),
  closedAt: timestamp(INSTANT),
  ciphertext: bytea().notNull(),
});
export interface OrgContent {
  name: string;
  linkCode: string;
}
export type OrgRecord = DecryptedRow<typeof orgs, OrgContent>;

export const orgRole = pgEnum("org_role", ["admin", "therapist"]);

export const orgMembers = pgTable(
  "org_members",
  {
    orgId: uuid()
      .notNull()
      .references(() => orgs.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    role: orgRole().notNull(),
    status: memberStatus().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.userId] }), index().on(table.userId)],
);
export type OrgMemberRecord = typeof orgMembers.$inferSelect;

export const orgLinkStatus = pgEnum("org_link_status", ["active", "revoked"]);

export const orgChildLinks = pgTable(
  "org_child_links",
  {
    orgId: uuid()
      .notNull()
      .references(() => orgs.id, { onDelete: "cascade" }),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: "cascade" }),
    areaScope: text().array().notNull(),
    status: orgLinkStatus().notNull(),
    linkedBy: uuid().references(() => users.id, { onDelete: "set null" }),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.childId] }), index().on(table.childId)],
);
export type OrgChildLinkRecord = typeof orgChildLinks.$inferSelect;

export const assignments = pgTable(
  "assignments",
  {
    orgId: uuid()
      .notNull()
      .references(() => orgs.id, { onDelete: "cascade" }),
    therapistId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: "cascade" }),
    active: boolean().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.therapistId, table.childId] }),
    index().on(table.childId, table.therapistId),
  ],
);
export type AssignmentRecord = typeof assignments.$inferSelect;
