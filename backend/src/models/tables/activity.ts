import { ALL_TOPICS } from "@inchstones/core";
import { index, pgTable, text, timestamp, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { users } from "./accounts";
import { children } from "./children";
import { INSTANT, NOT_IN_CHILD_RECORD } from "./columns";

/** The user has read the child's news on `topic` that arrived up to `seenThrough`. */
export const seenMarks = pgTable(
  "seen_marks",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: "cascade" }),
    /** ALL_TOPICS, a kind of news, or the id of one record. */
    topic: text().notNull().default(ALL_TOPICS),
    seenThrough: timestamp(INSTANT).notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.childId, table.topic),
    index().on(table.childId, table.userId, table.seenThrough),
  ],
);
export type SeenMarkRecord = typeof seenMarks.$inferSelect;

export const seenMarksDeclaration: TableDeclaration<typeof seenMarks> = NOT_IN_CHILD_RECORD;
