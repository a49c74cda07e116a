import { revocationReasonSchema, type Language } from "@inchstones/core";
import { index, integer, pgEnum, pgTable, primaryKey, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { bytea, INSTANT, type DecryptedRow } from "./columns";

export const users = pgTable("users", {
  id: uuid().primaryKey(),
  emailHash: bytea().notNull().unique("users_email_hash_unique"),
  passwordHash: text(),
  emailConfirmedAt: timestamp(INSTANT),
  createdAt: timestamp(INSTANT).notNull(),
  deletionRequestedAt: timestamp(INSTANT),
  ciphertext: bytea().notNull(),
});
export interface UserContent {
  email: string;
  displayName: string;
  profession?: string;
  /** The language of mail. Absent means the default one. */
  locale?: Language;
  /** The `requestId` of the sign-up, by which its retry is recognised. */
  signUpRequestId?: string;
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
    method: signInMethod().notNull(),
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
    reason: revocationReason().notNull(),
  },
  (table) => [index().on(table.userId)],
);
export type RevokedTokenRecord = typeof revokedTokens.$inferSelect;

export const emailCodePurpose = pgEnum("email_code_purpose", ["sign-in", "confirm"]);

export const emailCodes = pgTable(
  "email_codes",
  {
    emailHash: bytea().notNull(),
    purpose: emailCodePurpose().notNull(),
    codeHash: bytea().notNull(),
    failedAttempts: integer().notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [primaryKey({ columns: [table.emailHash, table.purpose] })],
);
export type EmailCodeRecord = typeof emailCodes.$inferSelect;
