import { bigint, integer, pgTable, varchar } from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { NOT_IN_CHILD_RECORD } from "./columns";

/** The column names and order are those that rate-limiter-flexible's PostgreSQL store expects. */
export const attemptCounters = pgTable("attempt_counters", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});

export const attemptCountersDeclaration: TableDeclaration<typeof attemptCounters> = NOT_IN_CHILD_RECORD;
