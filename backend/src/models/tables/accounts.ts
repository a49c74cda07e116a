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
