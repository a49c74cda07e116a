import { reviewCommentKindSchema, reviewStatusSchema, type Role, type SavedReview } from "@inchstones/core";
import { boolean, date, index, pgEnum, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { users } from "./accounts";
import { careAreas } from "./careAreas";
import { children } from "./children";
import { bytea, INSTANT, UNREADABLE_TEXT } from "./columns";
import { goals } from "./goals";

export const reviewStatus = pgEnum("review_status", reviewStatusSchema.enum);
export const reviewCommentKind = pgEnum("review_comment_kind", reviewCommentKindSchema.enum);

const authoredColumns = {
  id: uuid().primaryKey(),
  childId: uuid()
    .notNull()
    .references(() => children.id, { onDelete: "cascade" }),
  authorId: uuid().references(() => users.id, { onDelete: "set null" }),
  createdAt: timestamp(INSTANT).notNull(),
};

/** A withdrawn review keeps its row, which stops a replayed request from creating it again. */
export const reviews = pgTable(
  "reviews",
  {
    ...authoredColumns,
    from: date({ mode: "string" }).notNull(),
    to: date({ mode: "string" }).notNull(),
    /** Empty for all areas. It never changes, because it decides who reads the comments. */
    areaKeys: text().array().notNull(),
    omittedWinIds: uuid().array().notNull(),
    parentNoteIds: uuid().array().notNull(),
    status: reviewStatus().notNull(),
    issuedAt: timestamp(INSTANT),
    issuedBy: uuid().references(() => users.id, { onDelete: "set null" }),
  },
  (table) => [index().on(table.childId), index().on(table.authorId), index().on(table.issuedBy)],
);
export type ReviewRecord = typeof reviews.$inferSelect;

const reviewPartColumns = {
  ...authoredColumns,
  reviewId: uuid()
    .notNull()
    .references(() => reviews.id, { onDelete: "cascade" }),
};

/** One row for each area of a review, through which news and revisions reach the members who see that area. */
export const reviewAreas = pgTable(
  "review_areas",
  {
    ...reviewPartColumns,
    areaKey: text()
      .notNull()
      .references(() => careAreas.key),
    isDraft: boolean().notNull(),
  },
  (table) => [
    index().on(table.childId, table.isDraft, table.createdAt),
    index().on(table.reviewId),
    index().on(table.authorId),
  ],
);

export const reviewComments = pgTable(
  "review_comments",
  {
    ...reviewPartColumns,
    kind: reviewCommentKind().notNull(),
    /** Set only if `kind` is "goal". */
    goalId: uuid().references(() => goals.id, { onDelete: "cascade" }),
    ciphertext: bytea().notNull(),
  },
  (table) => [
    index().on(table.reviewId, table.authorId),
    index().on(table.childId),
    index().on(table.goalId),
    index().on(table.authorId),
  ],
);
interface ReviewCommentContent {
  body: string;
}
/**
 * Holds no user id, name or text of a note, so that their deletion wins: an `authorKey` is a membership's id, and
 * each `authorName` and change mark's `label` is empty.
 */
export interface ReviewFigures extends Pick<SavedReview, "goals" | "sessionTime" | "attendance"> {
  team: { authorKey: string; role: Role }[];
  allowances: Omit<SavedReview["allowances"][number], "name">[];
  noteIds: string[];
}

/** The records that figures were calculated from. */
export interface ReviewSources {
  sessionIds: string[];
  /** The ids of sessions and of imports. */
  idsByGoalId: Record<string, string[]>;
}

/** What issuing froze. It has its own table, so that a list of reviews decrypts nothing. */
export const reviewSnapshots = pgTable("review_snapshots", {
  id: uuid()
    .primaryKey()
    .references(() => reviews.id, { onDelete: "cascade" }),
  ciphertext: bytea().notNull(),
});
export interface ReviewSnapshot {
  figures: ReviewFigures;
  sources: ReviewSources;
}

export const reviewsDeclaration: TableDeclaration<typeof reviews> = {
  scope: ["allAreas"],
  export: { within: "reviews" },
  onAuthorPurge: "keep",
};

export const reviewAreasDeclaration: TableDeclaration<typeof reviewAreas> = {
  scope: ["area"],
  export: "omitted",
  onAuthorPurge: "keep",
};

export const reviewCommentsDeclaration: TableDeclaration<typeof reviewComments, ReviewCommentContent> = {
  // `reviewReadService.ts` decides which scoped members read a comment that has no goal.
  scope: ["goal"],
  export: { within: "reviews" },
  onAuthorPurge: "keep",
  placeholder: { body: UNREADABLE_TEXT },
};

export const reviewSnapshotsDeclaration: TableDeclaration<typeof reviewSnapshots, ReviewSnapshot> = {
  // It is written only together with its review.
  scope: [],
  export: { within: "reviews" },
  onAuthorPurge: "foreignKeys",
  placeholder: {
    figures: { goals: [], sessionTime: [], attendance: null, team: [], allowances: [], noteIds: [] },
    sources: { sessionIds: [], idsByGoalId: {} },
  },
};
