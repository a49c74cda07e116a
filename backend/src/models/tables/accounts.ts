import { revocationReasonSchema, type Language } from "@inchstones/core";
import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { bytea, INSTANT, NOT_IN_CHILD_RECORD, UNREADABLE_TEXT, type DecryptedRow } from "./columns";

/** An address has at most one confirmed account, and any number of unconfirmed ones. */
export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey(),
    emailHash: bytea().notNull(),
    passwordHash: text(),
    /** A keyed hash of the address and `passwordFingerprint`, by which sign-in finds an unconfirmed account. */
    signInKey: bytea(),
    hasSecondFactor: boolean().notNull().default(false),
    emailConfirmedAt: timestamp(INSTANT),
    createdAt: timestamp(INSTANT).notNull(),
    deletionRequestedAt: timestamp(INSTANT),
    ciphertext: bytea().notNull(),
  },
  (table) => [
    uniqueIndex("users_confirmed_email")
      .on(table.emailHash)
      .where(sql`email_confirmed_at is not null`),
    index().on(table.emailHash, table.signInKey),
  ],
);
export interface UserContent {
  email: string;
  displayName: string;
  profession?: string;
  /** The language of mail. Absent means the default one. */
  locale?: Language;
  /** Set only while the address is unconfirmed. See `passwordLookup.ts`. */
  passwordFingerprint?: string;
  /** The address of the latest change request. It equals `email` once that change is made. */
  requestedEmail?: string;
  /** The ISO instant at which the password was last replaced or removed. */
  passwordChangedAt?: string;
  /** Whether the purge leaves the user's posts in other families' circles. Set with a deletion request. */
  keepPosts?: boolean;
}
export type UserRecord = DecryptedRow<typeof users, UserContent>;

export const signInMethod = pgEnum("sign_in_method", ["password", "email-link"]);

export const authTokens = pgTable(
  "auth_tokens",
  {
    tokenHash: bytea().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    signInId: uuid().notNull().defaultRandom(),
    method: signInMethod().notNull(),
    deviceName: text(),
    createdAt: timestamp(INSTANT).notNull(),
    lastUsedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.userId)],
);
export type AuthTokenRecord = typeof authTokens.$inferSelect;

export const revocationReason = pgEnum("revocation_reason", revocationReasonSchema.enum);

/** The tokens that a user's latest revocation ended, so that each phone can be told why. They grant nothing. */
export const revokedTokens = pgTable(
  "revoked_tokens",
  {
    tokenHash: bytea().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    signInId: uuid(),
    reason: revocationReason().notNull(),
  },
  (table) => [index().on(table.userId)],
);
export type RevokedTokenRecord = typeof revokedTokens.$inferSelect;

export const emailCodePurpose = pgEnum("email_code_purpose", ["sign-in", "confirm"]);

export const emailCodes = pgTable(
  "email_codes",
  {
    /** For a confirmation code, this also covers the id of the account that asked for it. */
    emailHash: bytea().notNull(),
    purpose: emailCodePurpose().notNull(),
    codeHash: bytea().notNull(),
    failedAttempts: integer().notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [primaryKey({ columns: [table.emailHash, table.purpose] })],
);
export type EmailCodeRecord = typeof emailCodes.$inferSelect;

export const usersDeclaration: TableDeclaration<typeof users, UserContent> = {
  // Removed members count, because their name stays on their work.
  scope: {
    audiencesSql:
      "select child_id, 'circle' from memberships where user_id = any(array(select id from changed))",
  },
  export: { within: "members" },
  onAuthorPurge: "foreignKeys",
  placeholder: { email: UNREADABLE_TEXT, displayName: UNREADABLE_TEXT },
};

export const authTokensDeclaration: TableDeclaration<typeof authTokens> = NOT_IN_CHILD_RECORD;
export const revokedTokensDeclaration: TableDeclaration<typeof revokedTokens> = NOT_IN_CHILD_RECORD;
export const emailCodesDeclaration: TableDeclaration<typeof emailCodes> = NOT_IN_CHILD_RECORD;
