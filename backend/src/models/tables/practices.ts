import { checkInOutcomeSchema, type PracticeFields } from "@inchstones/core";
import { index, pgEnum, pgTable, smallint, text, timestamp, uuid } from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { users } from "./accounts";
import { children } from "./children";
import { bytea, INSTANT, UNREADABLE_TEXT, type DecryptedRow } from "./columns";
import { goals } from "./goals";

export const checkInOutcome = pgEnum("check_in_outcome", checkInOutcomeSchema.enum);

export const practices = pgTable(
  "practices",
  {
    id: uuid().primaryKey(),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: "cascade" }),
    goalId: uuid()
      .notNull()
      .references(() => goals.id, { onDelete: "cascade" }),
    authorId: uuid().references(() => users.id, { onDelete: "set null" }),
    timesPerWeek: smallint().notNull(),
    /** The names of the fields that a PATCH has set. */
    editedFields: text().array().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
    endedAt: timestamp(INSTANT),
    /** Set on a tombstone, which has no text. */
    deletedAt: timestamp(INSTANT),
    ciphertext: bytea().notNull(),
  },
  (table) => [
    index().on(table.childId, table.createdAt, table.id),
    index().on(table.goalId),
    index().on(table.authorId),
  ],
);
export type PracticeContent = Pick<PracticeFields, "title" | "instructions" | "link">;
export type PracticeRecord = DecryptedRow<typeof practices, PracticeContent>;

export const checkIns = pgTable(
  "check_ins",
  {
    id: uuid().primaryKey(),
    practiceId: uuid()
      .notNull()
      .references(() => practices.id, { onDelete: "cascade" }),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: "cascade" }),
    /** A copy from the practice, whose goal never changes. */
    goalId: uuid().notNull(),
    authorId: uuid().references(() => users.id, { onDelete: "set null" }),
    outcome: checkInOutcome().notNull(),
    occurredAt: timestamp(INSTANT).notNull(),
    /** Set on a tombstone, which has no text. */
    deletedAt: timestamp(INSTANT),
    ciphertext: bytea().notNull(),
  },
  (table) => [
    index().on(table.childId, table.occurredAt, table.id),
    index().on(table.practiceId),
    index().on(table.authorId),
  ],
);
export interface CheckInContent {
  comment: string;
}
export type CheckInRecord = DecryptedRow<typeof checkIns, CheckInContent>;

export const practicesDeclaration: TableDeclaration<typeof practices, PracticeContent> = {
  scope: ["goal"],
  export: {
    fields: [
      "id",
      "goalId",
      "authorId",
      "title",
      "instructions",
      "link",
      "timesPerWeek",
      "createdAt",
      "endedAt",
    ],
    orderBy: "createdAt",
    where: { deletedAt: null },
  },
  onAuthorPurge: "keep",
  placeholder: { title: UNREADABLE_TEXT, instructions: "", link: "" },
};

export const checkInsDeclaration: TableDeclaration<typeof checkIns, CheckInContent> = {
  scope: ["goal"],
  export: {
    fields: ["id", "practiceId", "authorId", "occurredAt", "outcome", "comment"],
    orderBy: "occurredAt",
    where: { deletedAt: null },
  },
  onAuthorPurge: "keep",
  placeholder: { comment: UNREADABLE_TEXT },
};
