import { sql } from "drizzle-orm";
import { boolean, index, pgEnum, pgTable, primaryKey, text, timestamp, uuid } from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { users } from "./accounts";
import { children } from "./children";
import { bytea, INSTANT, NOT_IN_CHILD_RECORD, UNREADABLE_TEXT, type DecryptedRow } from "./columns";
import { memberStatus } from "./memberships";

export const orgs = pgTable("orgs", {
  id: uuid().primaryKey(),
  timeZone: text().notNull(),
  linkCodeHash: bytea().notNull().unique("orgs_link_code_hash_unique"),
  requiresSecondFactor: boolean().notNull().default(false),
  createdBy: uuid().references(() => users.id, { onDelete: "set null" }),
  createdAt: timestamp(INSTANT).notNull(),
  closedAt: timestamp(INSTANT),
  closedBy: uuid().references(() => users.id, { onDelete: "set null" }),
  ciphertext: bytea().notNull(),
});
export interface OrgContent {
  name: string;
  linkCode: string;
  /** The fields that a PATCH has set, which a repeated POST leaves alone. */
  editedFields?: string[];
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
    /** When the member left or was removed. Closing the organisation does not set it. */
    removedAt: timestamp(INSTANT),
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

/**
 * A name as the organisation knew it when its link was revoked. The child's and the owner's are separate rows, so
 * that the purge of either deletes their name.
 */
export const nameSnapshots = pgTable(
  "name_snapshots",
  {
    id: uuid().primaryKey(),
    orgId: uuid()
      .notNull()
      .references(() => orgs.id, { onDelete: "cascade" }),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: "cascade" }),
    /** Null in the row that holds the child's name. */
    ownerId: uuid().references(() => users.id, { onDelete: "cascade" }),
    ciphertext: bytea().notNull(),
  },
  (table) => [index().on(table.childId, table.orgId), index().on(table.ownerId)],
);
interface NameSnapshotContent {
  name: string;
  /** Set only in the child's row. */
  timeZone?: string;
}
export type NameSnapshotRecord = DecryptedRow<typeof nameSnapshots, NameSnapshotContent>;

const assignmentKeyColumns = {
  orgId: uuid()
    .notNull()
    .references(() => orgs.id, { onDelete: "cascade" }),
  therapistId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" }),
  childId: uuid()
    .notNull()
    .references(() => children.id, { onDelete: "cascade" }),
};

/** One row per organisation, therapist and child. A reassignment reuses the row and resets `createdAt`. */
export const assignments = pgTable(
  "assignments",
  {
    ...assignmentKeyColumns,
    active: boolean().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
    /** Set in bulk, which ends the access. The row stays `active` until its circle has been updated. */
    revokedAt: timestamp(INSTANT),
    revokedBy: uuid().references(() => users.id, { onDelete: "set null" }),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.therapistId, table.childId] }),
    index().on(table.childId, table.therapistId),
    index("assignments_pending_revocation")
      .on(table.childId)
      .where(sql`active and revoked_at is not null`),
  ],
);
export type AssignmentRecord = typeof assignments.$inferSelect;

/** The periods of the assignments that have ended, by which a late session is credited. */
export const pastAssignments = pgTable(
  "past_assignments",
  {
    ...assignmentKeyColumns,
    startedAt: timestamp(INSTANT).notNull(),
    endedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    primaryKey({
      name: "past_assignments_pk",
      columns: [table.childId, table.therapistId, table.startedAt, table.orgId],
    }),
  ],
);
export type PastAssignmentRecord = typeof pastAssignments.$inferSelect;

export const orgsDeclaration: TableDeclaration<typeof orgs, OrgContent> = {
  scope: {
    audiencesSql:
      "select child_id, 'circle' from org_child_links where org_id = any(array(select id from changed))",
  },
  export: "omitted",
  onAuthorPurge: "foreignKeys",
  placeholder: { name: UNREADABLE_TEXT, linkCode: "" },
};

export const orgMembersDeclaration: TableDeclaration<typeof orgMembers> = NOT_IN_CHILD_RECORD;

export const orgChildLinksDeclaration: TableDeclaration<typeof orgChildLinks> = {
  scope: ["owner"],
  export: "omitted",
  onAuthorPurge: "foreignKeys",
};

export const nameSnapshotsDeclaration: TableDeclaration<typeof nameSnapshots, NameSnapshotContent> = {
  ...NOT_IN_CHILD_RECORD,
  placeholder: { name: UNREADABLE_TEXT },
};

export const assignmentsDeclaration: TableDeclaration<typeof assignments> = {
  scope: ["circle"],
  export: "omitted",
  onAuthorPurge: "foreignKeys",
};

export const pastAssignmentsDeclaration: TableDeclaration<typeof pastAssignments> = {
  scope: [{ user: "therapistId" }],
  export: "omitted",
  onAuthorPurge: "foreignKeys",
};
