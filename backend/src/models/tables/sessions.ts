import { locationTypeSchema, type SessionVersion, type StepResult, type Trials } from "@inchstones/core";
import { sql } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { PACKED_ENTRY_SQL } from "../packedSeries";
import { users } from "./accounts";
import { children } from "./children";
import { bytea, INSTANT, type DecryptedRow } from "./columns";
import { goals, measureType } from "./goals";
import { orgs } from "./orgs";

export const locationType = pgEnum("location_type", locationTypeSchema.enum);

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey(),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: "cascade" }),
    authorId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** Random, and the same for all sessions of one purged author, so that their work is not merged with another's. */
    formerAuthorKey: uuid(),
    orgId: uuid().references(() => orgs.id, { onDelete: "set null" }),
    /** Client-made, so it identifies a group only together with the author. */
    groupId: uuid(),
    startedAt: timestamp(INSTANT).notNull(),
    durationMin: smallint().notNull(),
    locationType: locationType().notNull(),
    rating: smallint().notNull(),
    voided: boolean().notNull(),
    /** Lets SQL find the latest next steps without decrypting. */
    hasNextSteps: boolean().notNull().default(false),
    /** Keyed hashes of the revisions applied so far, oldest first, by which a replay is recognised. */
    revisionHashes: text().array().notNull(),
    lockedAt: timestamp(INSTANT).notNull(),
    createdAt: timestamp(INSTANT).notNull(),
    updatedAt: timestamp(INSTANT).notNull(),
    ciphertext: bytea().notNull(),
  },
  (table) => [
    index().on(table.childId, table.startedAt, table.id),
    index().on(table.childId, table.createdAt),
    index("sessions_voided")
      .on(table.childId)
      .where(sql`voided`),
    index().on(table.authorId, table.childId, table.startedAt, table.id),
    index()
      .on(table.orgId, table.startedAt, table.id)
      .where(sql`org_id is not null`),
  ],
);
/** All of a session's text is one ciphertext, because a decryption costs about the same at any size. */
export interface SessionContent {
  whatHappened: string;
  nextSteps: string;
  entryNotesByGoalId: Record<string, string>;
}
export type SessionRecord = DecryptedRow<typeof sessions, SessionContent>;

/** The versions of a session that edits replaced. They are kept until the session locks. */
export const sessionVersions = pgTable(
  "session_versions",
  {
    id: uuid().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    versionNumber: integer().notNull(),
    ciphertext: bytea().notNull(),
  },
  (table) => [uniqueIndex().on(table.sessionId, table.versionNumber)],
);
export type SessionVersionContent = Omit<SessionVersion, "versionNumber" | "unreadable">;
export type SessionVersionRecord = DecryptedRow<typeof sessionVersions, SessionVersionContent>;

/** What is left of a deleted session. It stops a stale phone from creating the session again. */
export const sessionTombstones = pgTable(
  "session_tombstones",
  {
    id: uuid().primaryKey(),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: "cascade" }),
    authorId: uuid().references(() => users.id, { onDelete: "set null" }),
    deletedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.childId)],
);
export type SessionTombstoneRecord = typeof sessionTombstones.$inferSelect;

export const goalEntries = pgTable(
  "goal_entries",
  {
    /** Client-made, and unique only within its session. */
    id: uuid().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    goalId: uuid().notNull(),
    measureType: measureType().notNull(),
    allowsHelp: boolean().notNull().default(false),
    stepCount: smallint().notNull().default(0),
    value: doublePrecision().notNull(),
    position: smallint().notNull(),
    voided: boolean().notNull(),
    trials: jsonb().$type<Trials>(),
    stepResults: jsonb().$type<StepResult[]>(),
    observedMinutes: smallint(),
    /** See `calculateSampleSize` in core. */
    sampleSize: smallint().notNull().default(0),
    /**
     * These four are copies from the session, so that progress and filters each read one index alone.
     * The session's foreign key checks the author. When the author is purged, the trigger
     * `sessions_copy_author` replaces this copy with the session's `formerAuthorKey`.
     */
    authorId: uuid(),
    startedAt: timestamp(INSTANT).notNull(),
    locationType: locationType().notNull(),
    sessionVoided: boolean().notNull(),
    packedEntry: text().notNull().generatedAlwaysAs(sql.raw(PACKED_ENTRY_SQL)),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.goalId] }),
    // Including the scale makes a change of it and a concurrent first entry exclude each other.
    foreignKey({
      name: "goal_entries_goal_fk",
      columns: [table.goalId, table.measureType, table.allowsHelp, table.stepCount],
      foreignColumns: [goals.id, goals.measureType, goals.allowsHelp, goals.stepCount],
    }).onDelete("cascade"),
    index("goal_entries_progress").on(
      table.goalId,
      table.startedAt,
      table.sessionId,
      table.value,
      table.voided,
      table.sessionVoided,
      table.packedEntry,
    ),
    index("goal_entries_voided")
      .on(table.goalId)
      .where(sql`voided`),
    index("goal_entries_by_author").on(table.authorId, table.goalId, table.startedAt, table.sessionId),
  ],
);
export type GoalEntryRecord = Omit<typeof goalEntries.$inferSelect, "packedEntry">;

export const addenda = pgTable(
  "addenda",
  {
    id: uuid().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    authorId: uuid().references(() => users.id, { onDelete: "set null" }),
    voidEntryIds: uuid().array().notNull(),
    voidSession: boolean().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
    ciphertext: bytea().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);
export interface AddendumContent {
  body: string;
}
export type AddendumRecord = DecryptedRow<typeof addenda, AddendumContent>;
