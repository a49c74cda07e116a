import { getZonedDate, REVIEW_LIMITS, type TrackedGoal } from "@inchstones/core";
import { uniq } from "es-toolkit";
import type { ReviewRecord, ReviewSources } from "../../models/tables/reviews";
import type { ServiceContext } from "../context";
import { ServiceError } from "../serviceError";
import { getReviewBounds } from "./reviewFigures";

export function createReviewTooLargeError(): ServiceError {
  return new ServiceError("limit-reached", "reviews.errors.tooLarge", {
    entries: REVIEW_LIMITS.entries,
    megabytes: REVIEW_LIMITS.snapshotBytes / 1024 ** 2,
  });
}

/** A goal's latest results can be older than `from`. Undefined for a running total, which rests on every date. */
function findFirstShownDate(
  { goal, progress }: TrackedGoal,
  from: string,
  timeZone: string,
): string | undefined {
  if (goal.countBasis === "total") return undefined;
  const recentDates = progress.recentPoints.map(({ startedAt }) =>
    getZonedDate(new Date(startedAt), timeZone),
  );
  return [from, ...recentDates].sort()[0];
}

export async function loadReviewSources(
  { store }: ServiceContext,
  review: ReviewRecord,
  goals: TrackedGoal[],
  timeZone: string,
): Promise<ReviewSources> {
  const { childId, areaKeys } = review;
  const bounds = getReviewBounds(review, timeZone);
  // A running total also holds everything from before the period.
  const entryFilters = goals.map(({ goal }) => ({
    goalId: goal.id,
    startedAt: goal.countBasis === "total" ? { lt: bounds.to } : { gte: bounds.from, lt: bounds.to },
  }));
  // One goal at a time, so that each query is one index range and only ids stay in memory.
  const sessionIdsByGoalId = new Map<string, string[]>();
  let remainingCount = REVIEW_LIMITS.entries;
  for (const filter of entryFilters) {
    const where = { voided: false, sessionVoided: false, ...filter };
    const entries = await store.getModel("goalEntries").listRecords({ where, limit: remainingCount + 1 });
    remainingCount -= entries.length;
    if (remainingCount < 0) throw createReviewTooLargeError();
    sessionIdsByGoalId.set(
      filter.goalId,
      entries.map(({ sessionId }) => sessionId),
    );
  }
  const importedGoals = await store.getModel("importedGoals").listRecords({
    where: { childId, firstDate: { lte: review.to } },
    anyOf: goals.map((tracked) => ({
      goalId: tracked.goal.id,
      lastDate: { gte: findFirstShownDate(tracked, review.from, timeZone) },
    })),
  });
  // The hours of a review of all areas also count sessions without entries.
  const sessions = areaKeys.length === 0 ? await store.deliveries.listSessionTimes([childId], bounds) : [];

  const listSourceIds = ({ goal, progress }: TrackedGoal): string[] =>
    uniq([
      ...sessionIdsByGoalId.get(goal.id)!,
      ...progress.recentPoints.map(({ sessionId }) => sessionId),
      ...importedGoals.filter(({ goalId }) => goalId === goal.id).map(({ importId }) => importId),
    ]);
  return {
    sessionIds: uniq([...sessions.map(({ id }) => id), ...[...sessionIdsByGoalId.values()].flat()]),
    idsByGoalId: Object.fromEntries(goals.map((tracked) => [tracked.goal.id, listSourceIds(tracked)])),
  };
}

/** Which figures rest on something that has since been marked as an error, deleted or undone. */
export async function findRetractions(
  { store }: ServiceContext,
  { childId, status }: ReviewRecord,
  { sessionIds, idsByGoalId }: ReviewSources,
): Promise<{ goalIds: string[]; affectsHours: boolean }> {
  if (status !== "issued") return { goalIds: [], affectsHours: false };
  const [tombstones, voidedSessions, imports, voidedEntries] = await Promise.all([
    store.getModel("sessionTombstones").listRecords({ where: { childId } }),
    store.getModel("sessions").listRecords({ where: { childId, voided: true } }),
    store.getModel("imports").listRecords({ where: { childId } }),
    store
      .getModel("goalEntries")
      .listRecords({ where: { goalId: { in: Object.keys(idsByGoalId) }, voided: true } }),
  ]);
  const retractedIds = new Set(
    [...tombstones, ...voidedSessions, ...imports.filter(({ undoneAt }) => undoneAt)].map(({ id }) => id),
  );
  const voidedEntryKeys = new Set(voidedEntries.map(({ goalId, sessionId }) => `${goalId} ${sessionId}`));
  return {
    goalIds: Object.entries(idsByGoalId)
      .filter(([goalId, ids]) =>
        ids.some((id) => retractedIds.has(id) || voidedEntryKeys.has(`${goalId} ${id}`)),
      )
      .map(([goalId]) => goalId),
    affectsHours: sessionIds.some((id) => retractedIds.has(id)),
  };
}
