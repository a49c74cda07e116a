import { sql } from "drizzle-orm";
import { boolean, check, date, index, pgEnum, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { users } from "./accounts";
import { children } from "./children";
import { bytea, INSTANT, UNREADABLE_TEXT, type DecryptedRow } from "./columns";
import { memberAccess } from "./memberships";
import { orgs } from "./orgs";

export const inviteRole = pgEnum("invite_role", ["parent", "caregiver", "therapist", "admin"]);
export const inviteStatus = pgEnum("invite_status", [
  "pending",
  "accepted",
  "declined",
  "expired",
  "revoked",
]);

/** An invite to a child's circle or to an organisation's roster. */
export const invites = pgTable(
  "invites",
  {
    id: uuid().primaryKey(),
    childId: uuid().references(() => children.id, { onDelete: "cascade" }),
    orgId: uuid().references(() => orgs.id, { onDelete: "cascade" }),
    codeHash: bytea().notNull().unique("invites_code_hash_unique"),
    /** Null for a QR invite. */
    emailHash: bytea(),
    role: inviteRole().notNull(),
    /** Null for an organisation invite. */
    access: memberAccess(),
    areaScope: text().array().notNull(),
    endsOn: date({ mode: "string" }),
    status: inviteStatus().notNull(),
    invitedBy: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** Who accepted or declined it, by which their retry is recognised. */
    respondedBy: uuid().references(() => users.id, { onDelete: "set null" }),
    /** The mail server permanently rejected the address. */
    undeliverable: boolean().notNull().default(false),
    createdAt: timestamp(INSTANT).notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
    ciphertext: bytea().notNull(),
  },
  (table) => [
    index().on(table.childId),
    index().on(table.orgId),
    index().on(table.emailHash),
    index().on(table.invitedBy),
    index().on(table.respondedBy),
    check("invites_one_target", sql`(child_id is null) <> (org_id is null)`),
  ],
);
export interface InviteContent {
  email: string | null;
  /** The `attempt` of the request that last saved the invite. */
  attempt?: number;
}
export type InviteRecord = DecryptedRow<typeof invites, InviteContent>;

export const invitesDeclaration: TableDeclaration<typeof invites, InviteContent> = {
  scope: ["owner"],
  export: "omitted",
  onAuthorPurge: "foreignKeys",
  placeholder: { email: UNREADABLE_TEXT },
};
