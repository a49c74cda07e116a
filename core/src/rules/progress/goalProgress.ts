import type { Goal } from "../../validators/goals";
import type { GoalProgress, GoalTrend, LatestResult, ProgressPoint } from "../../validators/progress";
import { calculatePercentOfTarget, isResultWorseThanBaseline } from "../percentOfTarget";
import { selectChartPoints } from "./chartPoints";
import { calculateAuthorAverages, calculateLocationAverages, groupEntries } from "./entryGroups";
import { NO_AUTHOR_TAG, type AuthorLookup, type EntrySeries } from "./entrySeries";
import { calculateOverall } from "./overallReading";
import type { RuleResult } from "./success";
import { calculateTrend, type TrendDependencies } from "./trend";

export const RECENT_ENTRY_COUNT = 3;
const NO_AUTHOR = { authorKey: NO_AUTHOR_TAG, authorName: "" };

export type MeasuredGoal = Pick<
  Goal,
  | "id"
  | "areaKey"
  | "status"
  | "achievedAt"
  | "measureType"
  | "baseline"
  | "target"
  | "staysAtOrBelow"
  | "countBasis"
  | "countsDistinct"
  | "episodeSummary"
  | "successRule"
>;

/** What the rules need of one goal's entries, in its basis. */
export interface GoalEntryData extends Pick<Goal, "openSpan" | "countedItems"> {
  /** The entries of the period. */
  series: EntrySeries;
  /** The entries of the overall reading. */
  overallSeries: EntrySeries;
  /** The last RECENT_ENTRY_COUNT entries, oldest first. They may lie outside the period. */
  recentPoints: ProgressPoint[];
  ruleResult: RuleResult | null;
  firstEntryAt: Date | null;
}

export function calculateLatestResult(goal: MeasuredGoal, recentPoints: ProgressPoint[]): LatestResult {
  const latest = recentPoints.at(-1);
  const percents = recentPoints.map(({ value }) => calculatePercentOfTarget(goal, value));
  const latestPercent = percents.at(-1) ?? null;
  return {
    latestPercent,
    worseThanBaseline: latest !== undefined && isResultWorseThanBaseline(goal, latest),
    suggestAchieved: goal.status === "active" && latestPercent === 100,
    recentAtTarget: percents.filter((percent) => percent === 100).length,
  };
}

export function calculateGoalTrend(
  goal: MeasuredGoal,
  { series, overallSeries, recentPoints, ruleResult }: GoalEntryData,
  dependencies: TrendDependencies,
): GoalTrend {
  return {
    goalId: goal.id,
    areaKey: goal.areaKey,
    status: goal.status,
    achievedAt: goal.achievedAt,
    entryCount: series.entryCount,
    success: ruleResult?.success ?? null,
    unmetRuleTerm: ruleResult?.unmetRuleTerm,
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
  const authors = series.authorTags.map((tag) => (tag === NO_AUTHOR_TAG ? NO_AUTHOR : getAuthor(tag)));
  const groups = groupEntries(series);
  // The mean of a running total says nothing about an author or a location.
  const averagedGroups = goal.countBasis === "total" ? [] : groups;
  const trackedSince = firstEntryAt && firstEntryAt < goal.createdAt ? firstEntryAt : goal.createdAt;
  return {
    trackedSince: trackedSince.toISOString(),
    ...calculateGoalTrend(goal, entryData, dependencies),
    points: selectChartPoints(series, groups, authors),
    recentPoints,
    locationAverages: calculateLocationAverages(averagedGroups),
    authorAverages: calculateAuthorAverages(averagedGroups, authors),
  };
}
