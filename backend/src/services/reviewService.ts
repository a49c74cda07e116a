import {
  getEndOfDate,
  getGoalAt,
  getStartOfDate,
  type Goal,
  type Review,
  type ReviewRequest,
  type TrackedGoal,
} from "@inchstones/core";
import type { CallerMembership } from "../models/authTokenModel";
import { authorize, type Caller } from "./authorization";
import type { ServiceContext } from "./context";
import { listGoals } from "./goalService";
import { listGoalProgress } from "./progressService";
import { listLatestNextSteps, sumSessionTime } from "./sessionAggregates";

/** Returns `goals` as they stood at `to`, so that nothing later is presented as the period's result. */
async function listGoalsAtPeriodEnd(
  context: ServiceContext,
  membership: CallerMembership,
  goals: Goal[],
  { from, to }: { from: Date; to: Date },
): Promise<TrackedGoal[]> {
  const pastGoals = goals.map((goal) => getGoalAt(goal, to));
  const measuredGoals = pastGoals.map((goal) => ({ ...goal, createdAt: new Date(goal.createdAt) }));
  const results = await listGoalProgress(context, membership, measuredGoals, {
    from,
    to,
    isReviewPeriod: true,
  });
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
  { areaKeys, ...period }: ReviewRequest,
): Promise<Review> {
  const membership = authorize(context, caller, childId, "read");
  const from = getStartOfDate(period.from, membership.childTimeZone);
  const to = getEndOfDate(period.to, membership.childTimeZone);
  const goalsInScope = await listGoals(context, caller, childId);
  const selectedGoals = goalsInScope.filter(
    (goal) => areaKeys.length === 0 || areaKeys.includes(goal.areaKey),
  );

  const [goals, sessionTime, nextSteps] = await Promise.all([
    listGoalsAtPeriodEnd(context, membership, selectedGoals, { from, to }),
    sumSessionTime(context, membership, { from, to, areaKeys }),
    listLatestNextSteps(context, membership, { from, to, areaKeys }),
  ]);
  return { period, goals, sessionTime, nextSteps };
}
