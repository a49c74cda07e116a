import { bigint, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { children } from "./children";
import { NOT_IN_CHILD_RECORD } from "./columns";

/**
 * Counts the writes to what one audience can read of a child. The SQL function `bump_revision` adds a row rather than
 * wait for a locked one, so an audience has as many rows as it ever had concurrent writers.
 */
export const revisionCounters = pgTable(
  "revision_counters",
  {
    id: uuid().primaryKey().defaultRandom(),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: "cascade" }),
    /** A session's audiences share one counter, with a key on each line, so that a save updates one row. */
    audienceKey: text().notNull(),
    writeCount: bigint({ mode: "number" }).notNull().default(1),
  },
  (table) => [index().on(table.childId, table.audienceKey)],
);

export const revisionCountersDeclaration: TableDeclaration<typeof revisionCounters> = NOT_IN_CHILD_RECORD;
