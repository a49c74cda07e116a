import { isScoped, type ActivityKind } from "@inchstones/core";
import { defineActivitySource, type ActivitySource } from "./activitySource";

/** News is read from the records themselves, so it follows their edits, deletions and readers. */
export const ACTIVITY_SOURCES: Record<ActivityKind, ActivitySource> = {
  session: defineActivitySource({
    tableName: "sessions",
    arrivalColumn: "createdAt",
    actorColumn: "authorId",
    where: { voided: false },
    // The first condition saves reading the entries of every session since those goals were last worked on.
    buildGoalMatchSql: (goalIdsSql) => `changed.started_at <= (
        select coalesce(max((select max(started_at) from goal_entries where goal_id = goal.id)), '-infinity')
        from (${goalIdsSql}) as goal)
      and array(select goal_id from goal_entries where session_id = changed.id) && array(${goalIdsSql})`,
    // Whether a scoped member may read the text depends on every entry, so their item has none.
    describeRecord: (session, reader) => ({ text: isScoped(reader) ? "" : session.whatHappened }),
  }),

  post: defineActivitySource({
    tableName: "posts",
    arrivalColumn: "createdAt",
    actorColumn: "authorId",
    where: { deletedAt: null },
    describeRecord: (post) => ({ text: post.body }),
  }),

  "goal-set": defineActivitySource({
    tableName: "goals",
    arrivalColumn: "createdAt",
    actorColumn: "createdBy",
    where: {},
    describeRecord: (goal) => ({ text: goal.title }),
  }),

  "goal-achieved": defineActivitySource({
    tableName: "goals",
    arrivalColumn: "achievedAt",
    actorColumn: "achievedBy",
    where: {},
    describeRecord: (goal) => ({ text: goal.title }),
  }),

  note: defineActivitySource({
    tableName: "notes",
    arrivalColumn: "sharedAt",
    actorColumn: "authorId",
    where: { deletedAt: null },
    describeRecord: (note) => ({ text: note.body, variant: note.kind }),
  }),

  import: defineActivitySource({
    tableName: "importedGoals",
    itemIdColumn: "importId",
    arrivalColumn: "createdAt",
    actorColumn: "authorId",
    where: {},
  }),

  "access-request": defineActivitySource({
    tableName: "accessRequests",
    arrivalColumn: "createdAt",
    actorColumn: "authorId",
    where: { status: "waiting" },
    awaitsAnswer: true,
  }),

  "review-request": defineActivitySource({
    tableName: "reviewAreas",
    itemIdColumn: "reviewId",
    arrivalColumn: "createdAt",
    actorColumn: "authorId",
    where: { isDraft: true },
    conditionSql: `m.access <> 'viewer'
      and not exists (select from review_comments where review_id = changed.review_id and author_id = m.user_id)`,
    awaitsAnswer: true,
  }),
};
