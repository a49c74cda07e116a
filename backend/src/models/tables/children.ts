import { index, pgTable, smallint, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { bytea, INSTANT, type DecryptedRow } from "./columns";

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
