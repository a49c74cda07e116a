import { index, pgTable, smallint, text, timestamp, uuid } from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { users } from "./accounts";
import { bytea, INSTANT, UNREADABLE_TEXT, type DecryptedRow } from "./columns";

/** Monday. */
export const DEFAULT_WEEK_START_DAY = 1;

export const children = pgTable(
  "children",
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    timeZone: text().notNull(),
    /** 1 is Monday and 7 is Sunday. */
    weekStartDay: smallint().notNull().default(DEFAULT_WEEK_START_DAY),
    /** The names of the fields that a PATCH has set. */
    editedFields: text().array().notNull().default([]),
    createdAt: timestamp(INSTANT).notNull(),
    deletedAt: timestamp(INSTANT),
    ciphertext: bytea().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
export interface ChildContent {
  firstName: string;
  dob: string | null;
  notes: string;
}
export type ChildRecord = DecryptedRow<typeof children, ChildContent>;

export const childrenDeclaration: TableDeclaration<typeof children, ChildContent> = {
  scope: { audiencesSql: "select id, 'circle' from changed" },
  export: { within: "child" },
  onAuthorPurge: "foreignKeys",
  placeholder: { firstName: UNREADABLE_TEXT, dob: null, notes: "" },
};
