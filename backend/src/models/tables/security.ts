import { integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { users } from "./accounts";
import { bytea, NOT_IN_CHILD_RECORD, type DecryptedRow } from "./columns";

/** A user's authenticator, under their id. It is a pending setup until `users.hasSecondFactor` is set. */
export const secondFactors = pgTable("second_factors", {
  id: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  /** The token that started the setup, which alone can confirm it. */
  setupTokenHash: bytea().notNull(),
  /** The time step of the code that confirmed the setup, by which a retry is recognised. */
  setupCounter: integer(),
  /** The time step of the last accepted code. No code up to it works again. */
  lastCounter: integer().notNull(),
  /** Keyed hashes of the unused recovery codes, in hex. */
  recoveryCodeHashes: text().array().notNull(),
  ciphertext: bytea().notNull(),
});
export interface SecondFactorContent {
  /** Base32. Null if the ciphertext is damaged. */
  secret: string | null;
}
export type SecondFactorRecord = DecryptedRow<typeof secondFactors, SecondFactorContent>;

export const secondFactorsDeclaration: TableDeclaration<typeof secondFactors, SecondFactorContent> = {
  ...NOT_IN_CHILD_RECORD,
  placeholder: { secret: null },
};
