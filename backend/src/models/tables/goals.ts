import {
  countBasisSchema,
  episodeSummarySchema,
  goalStatusSchema,
  measureTypeSchema,
  type Goal,
  type StatusChange,
  type SuccessRule,
  type TargetChange,
} from "@inchstones/core";
import {
  boolean,
  date,
  doublePrecision,
  index,
  json,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  timestamp,
  unique,
  uuid,
  type AnyPgColumn,
} from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { users } from "./accounts";
import { careAreas } from "./careAreas";
import { children } from "./children";
import { bytea, INSTANT, NOT_IN_CHILD_RECORD, UNREADABLE_TEXT, type DecryptedRow } from "./columns";

export const measureType = pgEnum("measure_type", measureTypeSchema.enum);
export const countBasis = pgEnum("count_basis", countBasisSchema.enum);
export const episodeSummary = pgEnum("episode_summary", episodeSummarySchema.enum);
export const goalStatus = pgEnum("goal_status", goalStatusSchema.enum);

export const goals = pgTable(
  "goals",
  {
    id: uuid().primaryKey(),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: "cascade" }),
    areaKey: text()
      .notNull()
      .references(() => careAreas.key),
    measureType: measureType().notNull(),
    /** These two are derived from the encrypted text, so that a session is validated without decrypting goals. */
    allowsHelp: boolean().notNull().default(false),
    stepCount: smallint().notNull().default(0),
    countBasis: countBasis().notNull().default("session"),
    countsDistinct: boolean().notNull().default(false),
    episodeSummary: episodeSummary().notNull().default("total"),
    /** Unlike jsonb, json keeps the order of keys, on which a form's check for changes relies. */
    successRule: json().$type<SuccessRule>(),
    previousGoalId: uuid().references((): AnyPgColumn => goals.id, { onDelete: "set null" }),
    baseline: doublePrecision().notNull(),
    target: doublePrecision().notNull(),
    staysAtOrBelow: boolean().notNull().default(false),
    targetDate: date({ mode: "string" }),
    status: goalStatus().notNull(),
    achievedAt: timestamp(INSTANT),
    achievedBy: uuid().references(() => users.id, { onDelete: "set null" }),
    history: jsonb().$type<TargetChange[]>().notNull(),
    statusHistory: jsonb().$type<StatusChange[]>().notNull().default([]),
    /** The names of the fields that a PATCH has set. */
    editedFields: text().array().notNull().default([]),
    createdBy: uuid().references(() => users.id, { onDelete: "set null" }),
    createdAt: timestamp(INSTANT).notNull(),
    updatedAt: timestamp(INSTANT).notNull(),
    ciphertext: bytea().notNull(),
  },
  (table) => [
    index().on(table.childId),
    index().on(table.previousGoalId),
    unique("goals_id_measure_type_unique").on(table.id, table.measureType),
    unique("goals_id_scale_unique").on(table.id, table.measureType, table.allowsHelp, table.stepCount),
  ],
);
export type GoalContent = Pick<
  Goal,
  "title" | "description" | "unit" | "ratingLabels" | "allowedHelp" | "steps"
>;
export type GoalRecord = DecryptedRow<typeof goals, GoalContent>;

/** What is left of a deleted goal. A repeated deletion then succeeds, and a repeated creation does not. */
export const goalTombstones = pgTable(
  "goal_tombstones",
  {
    id: uuid().primaryKey(),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: "cascade" }),
    areaKey: text().notNull(),
    deletedAt: timestamp(INSTANT).notNull().defaultNow(),
  },
  (table) => [index().on(table.childId)],
);
export type GoalTombstoneRecord = typeof goalTombstones.$inferSelect;

export const goalsDeclaration: TableDeclaration<typeof goals, GoalContent> = {
  scope: ["area"],
  export: { within: "goals" },
  onAuthorPurge: "foreignKeys",
  placeholder: {
    title: UNREADABLE_TEXT,
    description: "",
    unit: "",
    ratingLabels: [],
    allowedHelp: "",
    steps: [],
  },
};

export const goalTombstonesDeclaration: TableDeclaration<typeof goalTombstones> = NOT_IN_CHILD_RECORD;
