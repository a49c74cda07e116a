import { range } from "es-toolkit";
import type { Goal } from "../../validators/goals";
import type { GoalProgress, GoalTrend, LatestResult, ProgressPoint } from "../../validators/progress";
import { calculatePercentOfTarget, isWorseThanBaseline } from "../percentOfTarget";
import { readPoint, selectChartPoints } from "./chartPoints";
import {
  calculateAuthorAverages,
  calculateLocationAverages,
  type AuthorLookup,
  type EntrySeries,
} from "./entrySeries";
import { calculateOverall } from "./overallReading";
import { calculateTrend, type TrendDependencies } from "./trend";

export const RECENT_ENTRY_COUNT = 3;

export type MeasuredGoal = Pick<
  Goal,
  "id" | "areaKey" | "status" | "achievedAt" | "measureType" | "baseline" | "target" | "staysAtOrBelow"
>;

/** What the rules need of one goal's entries. Voided entries and sessions are left out. */
export interface GoalEntryData {
  /** The entries of the period. */
  series: EntrySeries;
  /** The entries of the overall reading. */
  overallSeries: EntrySeries;
  /** The last RECENT_ENTRY_COUNT entries, oldest first. They may lie outside the period. */
  recentPoints: ProgressPoint[];
  firstEntryAt: Date | null;
}

export function listRecentPoints(series: EntrySeries): ProgressPoint[] {
  const startIndex = Math.max(0, series.entryCount - RECENT_ENTRY_COUNT);
  return range(startIndex, series.entryCount).map((index) => readPoint(series, index));
}

export function calculateLatestResult(goal: MeasuredGoal, recentPoints: ProgressPoint[]): LatestResult {
  const latest = recentPoints.at(-1);
  const percents = recentPoints.map(({ value }) => calculatePercentOfTarget(goal, value));
  const latestPercent = percents.at(-1) ?? null;
  return {
    latestPercent,
    worseThanBaseline: latest !== undefined && isWorseThanBaseline(goal, latest.value),
    suggestAchieved: goal.status === "active" && latestPercent === 100,
    recentAtTarget: percents.filter((percent) => percent === 100).length,
  };
}

export function calculateGoalTrend(
  goal: MeasuredGoal,
  { series, overallSeries, recentPoints }: GoalEntryData,
  dependencies: TrendDependencies,
): GoalTrend {
  return {
    goalId: goal.id,
    areaKey: goal.areaKey,
    status: goal.status,
    achievedAt: goal.achievedAt,
    entryCount: series.entryCount,
    ...calculateLatestResult(goal, recentPoints),
    ...calculateTrend(goal, series, dependencies),
    ...calculateOverall(goal, overallSeries, dependencies),
  };
}

export function calculateGoalProgress(
  goal: MeasuredGoal & { createdAt: Date },
  entryData: GoalEntryData,
  dependencies: TrendDependencies,
  getAuthor: AuthorLookup,
): GoalProgress {
  const { series, recentPoints, firstEntryAt } = entryData;
  const authors = series.authorTags.map(getAuthor);
  const trackedSince = firstEntryAt && firstEntryAt < goal.createdAt ? firstEntryAt : goal.createdAt;
  return {
    trackedSince: trackedSince.toISOString(),
    ...calculateGoalTrend(goal, entryData, dependencies),
    points: selectChartPoints(series, authors),
    recentPoints,
    locationAverages: calculateLocationAverages(series),
    authorAverages: calculateAuthorAverages(series, authors),
  };
}
