import {
  getEndOfDate,
  getGoalAt,
  getStartOfDate,
  type Goal,
  type Review,
  type ReviewRequest,
  type TrackedGoal,
} from "@inchstones/core";
import type { CallerMembership } from "../../models/authTokenModel";
import { authorize, type Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { listGoals } from "../goals/goalService";
import { listGoalProgress } from "../goals/progressService";
import { buildPackFilters, listPackWins, loadChartChanges, type ChartChanges } from "../notes/chartNotes";
import { serializeNotes } from "../notes/noteReadService";
import { listLatestNextSteps, sumSessionTime } from "../sessions/sessionAggregates";

/** Returns `goals` as they stood at `to`, so that nothing later is presented as the period's result. */
export async function listGoalsAtPeriodEnd(
  context: ServiceContext,
  membership: CallerMembership,
  goals: Goal[],
  { from, to }: { from: Date; to: Date },
  changes: ChartChanges,
): Promise<TrackedGoal[]> {
  const pastGoals = goals.map((goal) => getGoalAt(goal, to));
  const measuredGoals = pastGoals.map((goal) => ({ ...goal, createdAt: new Date(goal.createdAt) }));
  const bounds = { from, to, isReviewPeriod: true };
  const results = await listGoalProgress(context, membership, measuredGoals, bounds, changes);
  return results
    .map((progress, index) => ({
      goal: { ...pastGoals[index]!, latestEntry: progress.recentPoints.at(-1) ?? null },
      progress,
    }))
    .filter(({ progress }) => new Date(progress.trackedSince) < to);
}

export async function getReview(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  { areaKeys, parentNoteIds = [], ...period }: ReviewRequest,
): Promise<Review> {
  const membership = authorize(context, caller, childId, "read");
  const from = getStartOfDate(period.from, membership.childTimeZone);
  const to = getEndOfDate(period.to, membership.childTimeZone);
  const goalsInScope = await listGoals(context, caller, childId);
  const selectedGoals = goalsInScope.filter(
    (goal) => areaKeys.length === 0 || areaKeys.includes(goal.areaKey),
  );

  const noteFilters = buildPackFilters(membership, { areaKeys, parentNoteIds });
  const changes = await loadChartChanges(context, membership, { from, to }, noteFilters);
  const [goals, sessionTime, nextSteps, wins] = await Promise.all([
    listGoalsAtPeriodEnd(context, membership, selectedGoals, { from, to }, changes),
    sumSessionTime(context, membership, { from, to, areaKeys }),
    listLatestNextSteps(context, membership, { from, to, areaKeys }),
    listPackWins(context, membership, { from, to }, noteFilters),
  ]);
  return {
    period,
    goals,
    sessionTime,
    nextSteps,
    changes: await serializeNotes(context, changes.records),
    wins: await serializeNotes(context, wins),
  };
}
