import { accessSchema, memberStatusSchema, roleSchema } from "@inchstones/core";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { users } from "./accounts";
import { children } from "./children";
import { INSTANT } from "./columns";

export const memberRole = pgEnum("member_role", roleSchema.enum);
export const memberAccess = pgEnum("member_access", accessSchema.enum);
export const memberStatus = pgEnum("member_status", memberStatusSchema.enum);
export const membershipSource = pgEnum("membership_source", ["direct", "org"]);

/** One row per child and user. A member who returns reuses their row. */
export const memberships = pgTable(
  "memberships",
  {
    id: uuid().primaryKey(),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    role: memberRole().notNull(),
    access: memberAccess().notNull(),
    areaScope: text().array().notNull(),
    status: memberStatus().notNull(),
    source: membershipSource().notNull(),
    /** The owner's own last choices for this member, which an organisation's reassignment must not undo. */
    ownerAccess: memberAccess(),
    ownerAreaScope: text().array(),
    /** Blocks reassignment by an organisation until the owner allows it. */
    removedByOwner: boolean().notNull(),
    /** The last day of access, in the child's time zone. */
    endsOn: date({ mode: "string" }),
    /** Set once `endsOn` has ended the membership: the organisations whose assignments an extension restores. */
    expiredOrgIds: uuid().array(),
    addedBy: uuid().references(() => users.id, { onDelete: "set null" }),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    uniqueIndex().on(table.childId, table.userId),
    uniqueIndex("memberships_one_owner")
      .on(table.childId)
      .where(sql`role = 'owner'`),
    index().on(table.userId),
    index("memberships_pending_end")
      .on(table.endsOn)
      .where(sql`ends_on is not null and not removed_by_owner`),
    check("memberships_owner_never_ends", sql`role <> 'owner' or ends_on is null`),
    check(
      "memberships_owner_unrestricted",
      sql`role <> 'owner' or (access = 'full' and area_scope = '{}' and status = 'active')`,
    ),
  ],
);
type EndDateColumn = "endsOn" | "expiredOrgIds";
export type MembershipRecord = Omit<typeof memberships.$inferSelect, EndDateColumn> &
  Pick<typeof memberships.$inferInsert, EndDateColumn>;

export const membershipsDeclaration: TableDeclaration<typeof memberships> = {
  scope: ["circle"],
  export: { within: "members" },
  onAuthorPurge: "foreignKeys",
};
