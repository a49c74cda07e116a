import { mean, range, round } from "es-toolkit";
import type { GoalTrend, OverallReading, ProgressWindow } from "../../validators/progress";
import { calculatePercentOfTarget } from "../percentOfTarget";
import { splitIntoRuns } from "./chartPoints";
import type { EntrySeries } from "./entrySeries";
import { hasRecentDrop, MIN_DROP_SAMPLE_ENTRIES } from "./recentDrop";
import { calculateTypicalValues, MAX_SAMPLE_ENTRIES, readSample, type Sample } from "./sample";
import { calculateSlopeLabel, MIN_TREND_ENTRIES, type TrendDependencies } from "./trend";
import { judgeChange, type MeasuredRange } from "./verdict";

const OVERALL_DAYS = 365;
const SPARKLINE_VALUE_COUNT = 12;
const PLAN_REVIEW_DAYS = 12 * 7;
const FOUR_WEEK_DAYS = 28;
/** February to April. */
const SHORTEST_THREE_MONTH_DAYS = 89;

type ReadGoal = MeasuredRange & Pick<GoalTrend, "status">;

/** True if an entry of `day` is too old for the overall reading. Both are day numbers. */
export function isBeforeOverallPeriod(day: number, today: number): boolean {
  return today - day > OVERALL_DAYS;
}

/** The shortest window that reaches back to `firstDay`. */
export function findShortestWindow(firstDay: number, today: number): ProgressWindow {
  if (today - firstDay < FOUR_WEEK_DAYS) return "4w";
  return today - firstDay < SHORTEST_THREE_MONTH_DAYS ? "3m" : "all";
}

/** The latest MAX_SAMPLE_ENTRIES entries of the last 12 months. */
export function selectOverallEntries(
  series: EntrySeries,
  { getDayNumber, today }: TrendDependencies,
): EntrySeries {
  const isTooOld = (index: number): boolean =>
    isBeforeOverallPeriod(getDayNumber(series.getTime(index)), today);
  let startIndex = Math.max(0, series.entryCount - MAX_SAMPLE_ENTRIES);
  while (startIndex < series.entryCount && isTooOld(startIndex)) startIndex++;
  return series.slice(startIndex);
}

/** The shortest window that holds every entry or, after a drop, the drop and as many entries before it. */
function chooseWindow({ recentDrop }: OverallReading, { days }: Sample, today: number): ProgressWindow {
  return findShortestWindow(days.at(recentDrop ? -MIN_DROP_SAMPLE_ENTRIES : 0) ?? today, today);
}

function needsPlanReview(
  goal: ReadGoal,
  { verdict, currentValue }: OverallReading,
  { days }: Sample,
): boolean {
  if (goal.status !== "active" || verdict !== "no-clear-change" || currentValue === null) return false;
  return days.at(-1)! - days[0]! >= PLAN_REVIEW_DAYS && calculatePercentOfTarget(goal, currentValue) < 100;
}

/** A running total has no noise for a median to remove. */
function calculateStartAndCurrentValues(
  { measureType }: ReadGoal,
  { initialTotal }: EntrySeries,
  sample: Sample,
): Pick<OverallReading, "startValue" | "currentValue"> {
  if (initialTotal !== undefined) return { startValue: initialTotal, currentValue: sample.values.at(-1)! };
  if (sample.values.length < MIN_TREND_ENTRIES) return { startValue: null, currentValue: null };
  return calculateTypicalValues(measureType, sample);
}

export function calculateOverall(
  goal: ReadGoal,
  series: EntrySeries,
  dependencies: TrendDependencies,
): Pick<GoalTrend, "overall" | "suggestedWindow" | "suggestPlanReview" | "followsSessionLength"> {
  const { getTQuantile, today } = dependencies;
  const sample = readSample(goal, series, dependencies);
  const isTotal = goal.countBasis === "total";
  const judgement = isTotal ? null : judgeChange(goal, sample, getTQuantile);
  const overall = {
    trend: calculateSlopeLabel(goal, series, dependencies).trend,
    verdict: judgement?.verdict ?? "too-early",
    recentDrop: !isTotal && hasRecentDrop(goal, sample, getTQuantile),
    ...calculateStartAndCurrentValues(goal, series, sample),
    since: series.entryCount > 0 ? new Date(series.getTime(0)).toISOString() : null,
  };
  return {
    overall,
    // The shorter windows hold at most two whole months.
    suggestedWindow: goal.countBasis === "month" ? "all" : chooseWindow(overall, sample, today),
    suggestPlanReview: needsPlanReview(goal, overall, sample),
    followsSessionLength: judgement?.followsSessionLength,
  };
}

/** The means of equal runs of entries. */
export function buildSparkline(series: EntrySeries): number[] {
  const values = range(series.entryCount).map((index) => series.getValue(index));
  return splitIntoRuns(values, Math.min(values.length, SPARKLINE_VALUE_COUNT)).map((run) =>
    round(mean(run), 3),
  );
}
