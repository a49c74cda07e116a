import {
  activityKindSchema,
  createSessionReader,
  isCoveredByMark,
  isGoalVisible,
  isScoped,
  type ActivityKind,
  type Membership,
} from "@inchstones/core";
import { difference, orderBy, uniqBy } from "es-toolkit";
import { GENERAL_TOPICS, type ActivityModel, type Arrival } from "../../../backend/src/models/activityModel";
import { ACTIVITY_SOURCES } from "../../../backend/src/models/activitySources";
import { buildReadFilters } from "../../../backend/src/models/readScope";
import { matchesFilter } from "../../../backend/src/models/recordFilter";
import type { UntypedRecord } from "../../../backend/src/models/recordModel";
import { upsertRow, type MemoryDatabase, type MemoryTables } from "../database";

/** The twin of each source's `buildGoalMatchSql`. */
const GOAL_ID_SELECTORS: Partial<Record<ActivityKind, (tables: MemoryTables, id: string) => string[]>> = {
  session: ({ goalEntries }, id) =>
    goalEntries.filter(({ sessionId }) => sessionId === id).map(({ goalId }) => goalId),
};

/** The twin of each source's `conditionSql`. */
const CONDITIONS: Partial<
  Record<ActivityKind, (tables: MemoryTables, membership: Membership, row: UntypedRecord) => boolean>
> = {
  "review-request": ({ reviewComments }, { access, userId }, { reviewId }) =>
    access !== "viewer" &&
    !reviewComments.some((comment) => matchesFilter(comment, { reviewId, authorId: userId })),
};

function isReadable(
  tables: MemoryTables,
  membership: Membership,
  kind: ActivityKind,
  row: UntypedRecord,
): boolean {
  const reader = { ...createSessionReader(membership, tables.goals), membership };
  const goalIds = GOAL_ID_SELECTORS[kind]?.(tables, row.id);
  if (goalIds) return !isScoped(membership) || goalIds.some((goalId) => isGoalVisible(reader, goalId));
  return buildReadFilters(ACTIVITY_SOURCES[kind].tableName, reader).some((filter) =>
    matchesFilter(row, filter),
  );
}

export function listSourceArrivals(
  tables: MemoryTables,
  membership: Membership,
  kind: ActivityKind,
  since: Date,
): Arrival[] {
  const { childId, userId } = membership;
  const {
    tableName,
    itemIdColumn = "id",
    arrivalColumn,
    actorColumn,
    where,
    awaitsAnswer = false,
  } = ACTIVITY_SOURCES[kind];
  const joinedAt = tables.memberships.find(({ id }) => id === membership.id)!.createdAt;
  const marks = tables.seenMarks
    .filter((mark) => mark.userId === userId)
    .map((mark) => ({ ...mark, through: mark.seenThrough.toISOString() }));
  const filter = { ...where, childId, [arrivalColumn]: awaitsAnswer ? undefined : { gte: since } };

  const arrivals = (tables[tableName] as unknown as UntypedRecord[])
    .filter((row) => matchesFilter(row, filter) && row[actorColumn] && row[actorColumn] !== userId)
    .filter((row) => isReadable(tables, membership, kind, row))
    .filter((row) => CONDITIONS[kind]?.(tables, membership, row) ?? true)
    .map((row) => {
      const arrivedAt = row[arrivalColumn] as Date;
      const item = { kind, id: row[itemIdColumn] as string, childId, arrivedAt: arrivedAt.toISOString() };
      const isUnread = arrivedAt >= joinedAt && !marks.some((mark) => isCoveredByMark(item, mark));
      return { ...item, actorId: row[actorColumn] as string, arrivedAt, isUnread, awaitsAnswer };
    });
  return uniqBy(arrivals, ({ id }) => id);
}

export function createActivityModel({ tables }: MemoryDatabase): ActivityModel {
  const listAllArrivals = (memberships: Membership[], since: Date): Arrival[] =>
    memberships.flatMap((membership) =>
      activityKindSchema.options.flatMap((kind) => listSourceArrivals(tables, membership, kind, since)),
    );

  return {
    listArrivals: async ({ memberships, since, limit }) =>
      orderBy(listAllArrivals(memberships, since), ["awaitsAnswer", "isUnread", "arrivedAt"], ["desc"]).slice(
        0,
        limit,
      ),

    countUnread: async ({ memberships, since, limit }) =>
      memberships.map((membership) => {
        const unread = listAllArrivals([membership], since).filter(({ isUnread }) => isUnread);
        return {
          childId: membership.childId,
          count: Math.min(limit, unread.length),
          postCount: Math.min(limit, unread.filter(({ kind }) => kind === "post").length),
        };
      }),

    async advanceSeenMark(mark) {
      const laterMarkFilter = { ...mark, seenThrough: { gte: mark.seenThrough } };
      if (!tables.seenMarks.some((stored) => matchesFilter(stored, laterMarkFilter)))
        upsertRow(tables.seenMarks, mark, ["userId", "childId", "topic"]);
    },

    async pruneRecordMarks({ userId, childId }, keepCount) {
      const marks = tables.seenMarks.filter(
        (mark) => matchesFilter(mark, { userId, childId }) && !GENERAL_TOPICS.includes(mark.topic),
      );
      tables.seenMarks = difference(
        tables.seenMarks,
        orderBy(marks, ["seenThrough"], ["desc"]).slice(keepCount),
      );
    },
  };
}
