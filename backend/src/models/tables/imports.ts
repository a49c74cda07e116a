import {
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  pgTable,
  smallint,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { users } from "./accounts";
import { children } from "./children";
import { INSTANT, NOT_IN_CHILD_RECORD } from "./columns";
import { goals, measureType } from "./goals";

/** One request to import. It outlives an undo, so that a replayed request cannot bring the entries back. */
export const imports = pgTable(
  "imports",
  {
    id: uuid().primaryKey(),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: "cascade" }),
    authorId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** Indexes of the request's entries that the record already held. */
    skippedIndexes: integer().array().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
    undoneAt: timestamp(INSTANT),
  },
  (table) => [index().on(table.childId), index().on(table.authorId)],
);
export type ImportRecord = typeof imports.$inferSelect;

/** What one import added to one goal. A member sees only those parts of an import that are in their areas. */
export const importedGoals = pgTable(
  "imported_goals",
  {
    id: uuid().primaryKey(),
    importId: uuid()
      .notNull()
      .references(() => imports.id, { onDelete: "cascade" }),
    childId: uuid().notNull(),
    goalId: uuid()
      .notNull()
      .references(() => goals.id, { onDelete: "cascade" }),
    authorId: uuid().references(() => users.id, { onDelete: "set null" }),
    entryCount: integer().notNull(),
    firstDate: date({ mode: "string" }).notNull(),
    lastDate: date({ mode: "string" }).notNull(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index().on(table.childId, table.createdAt),
    index().on(table.importId),
    index().on(table.goalId),
    index().on(table.authorId),
  ],
);
export type ImportedGoalRecord = typeof importedGoals.$inferSelect;

export const importedEntries = pgTable(
  "imported_entries",
  {
    id: uuid().primaryKey(),
    importId: uuid()
      .notNull()
      .references(() => imports.id, { onDelete: "cascade" }),
    childId: uuid().notNull(),
    goalId: uuid().notNull(),
    measureType: measureType().notNull(),
    /** Who imported the entry. Who scored it is not known. */
    authorId: uuid().references(() => users.id, { onDelete: "set null" }),
    date: date({ mode: "string" }).notNull(),
    /** An instant within `date`, which only orders the entry among logged ones. */
    startedAt: timestamp(INSTANT).notNull(),
    value: doublePrecision().notNull(),
    /** 60 for a value that was imported as a rate per hour. */
    observedMinutes: smallint(),
  },
  (table) => [
    foreignKey({
      name: "imported_entries_goal_fk",
      columns: [table.goalId, table.measureType],
      foreignColumns: [goals.id, goals.measureType],
    }).onDelete("cascade"),
    index("imported_entries_progress").on(
      table.goalId,
      table.startedAt,
      table.id,
      table.value,
      table.authorId,
    ),
    index().on(table.childId, table.startedAt, table.id),
    index().on(table.importId),
    index().on(table.authorId),
  ],
);
export type ImportedEntryRecord = typeof importedEntries.$inferSelect;

export const importsDeclaration: TableDeclaration<typeof imports> = {
  ...NOT_IN_CHILD_RECORD,
  onAuthorPurge: "keep",
};

export const importedGoalsDeclaration: TableDeclaration<typeof importedGoals> = {
  scope: ["goal"],
  export: "omitted",
  onAuthorPurge: "keep",
};

export const importedEntriesDeclaration: TableDeclaration<typeof importedEntries> = {
  scope: ["goal"],
  export: {
    fields: ["id", "importId", "goalId", "date", "value", "observedMinutes", "authorId"],
    orderBy: "startedAt",
  },
  onAuthorPurge: "keep",
};
