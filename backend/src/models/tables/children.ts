import { index, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { bytea, INSTANT, type DecryptedRow } from "./columns";

export const children = pgTable(
  "children",
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    timeZone: text().notNull(),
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
