import { clamp, mean, median, range } from "es-toolkit";
import type { GoalTrend, OverallReading, ProgressWindow } from "../../validators/progress";
import { calculatePercentOfTarget, type GoalRange } from "../percentOfTarget";
import { DROP_ENTRY_COUNT, hasRecentDrop, judgeChange, readSample, type Sample } from "./changeTests";
import type { EntrySeries } from "./entrySeries";
import { calculateTrend, MIN_TREND_ENTRIES, type TrendDependencies } from "./trend";

export const OVERALL_MONTHS = 12;
const SPARKLINE_VALUE_COUNT = 12;
const PLAN_REVIEW_DAYS = 12 * 7;

function calculateTypicalValues({ values }: Sample): Pick<OverallReading, "startValue" | "currentValue"> {
  if (values.length < MIN_TREND_ENTRIES) return { startValue: null, currentValue: null };
  const count = clamp(Math.floor(values.length / 2), 2, DROP_ENTRY_COUNT);
  return { startValue: median(values.slice(0, count)), currentValue: median(values.slice(-count)) };
}

function chooseWindow({ days }: Sample, today: number): ProgressWindow {
  const ageDays = today - (days[0] ?? today);
  if (ageDays < 28) return "4w";
  return ageDays < 89 ? "3m" : "all";
}

export function calculateOverall(
  goal: GoalRange & Pick<GoalTrend, "status">,
  series: EntrySeries,
  dependencies: TrendDependencies,
): Pick<GoalTrend, "overall" | "suggestedWindow" | "suggestPlanReview"> {
  const sample = readSample(series, dependencies.getDayNumber);
  const overall = {
    trend: calculateTrend(goal, series, dependencies).trend,
    verdict: judgeChange(goal, sample, dependencies.getTQuantile),
    recentDrop: hasRecentDrop(goal, sample, dependencies.getTQuantile),
    ...calculateTypicalValues(sample),
    since: series.entryCount > 0 ? new Date(series.getTime(0)).toISOString() : null,
  };
  return {
    overall,
    suggestedWindow: chooseWindow(sample, dependencies.today),
    suggestPlanReview:
      goal.status === "active" &&
      overall.verdict === "no-clear-change" &&
      sample.days.at(-1)! - sample.days[0]! >= PLAN_REVIEW_DAYS &&
      calculatePercentOfTarget(goal, overall.currentValue!) < 100,
  };
}

/** The means of equal runs of entries. */
export function buildSparkline(series: EntrySeries): number[] {
  const values = range(series.entryCount).map((index) => series.getValue(index));
  const runCount = Math.min(values.length, SPARKLINE_VALUE_COUNT);
  const getRunStart = (run: number): number => Math.floor((run * values.length) / runCount);
  return range(runCount).map((run) => mean(values.slice(getRunStart(run), getRunStart(run + 1))));
}
