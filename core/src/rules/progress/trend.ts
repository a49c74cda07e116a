import type { ProgressPoint, TrendResult } from "../../validators/progress";
import { calculatePercentOfTarget, type GoalRange } from "../percentOfTarget";
import type { DayNumberLookup } from "./calendarDays";
import type { EntrySeries } from "./entrySeries";
import { readSample } from "./sample";
import { judgeChange, type MeasuredRange, type TQuantileLookup } from "./verdict";

export const MIN_TREND_ENTRIES = 3;
const STEADY_SLOPE_PER_WEEK = 0.5;
const DAYS_PER_WEEK = 7;
/** The upper tail of a two-sided 95% interval. */
const INTERVAL_PROBABILITY = 0.975;
/** Rounding to this many decimals keeps floating-point error from moving a slope across the threshold. */
const COMPARISON_DECIMALS = 9;

type SlopeLabel = Omit<TrendResult, "certainty">;

const NOT_ENOUGH_DATA: SlopeLabel = {
  trend: "not-enough-data",
  slopePerWeek: null,
  slopeInterval: null,
};

export interface TrendDependencies {
  getDayNumber: DayNumberLookup;
  /** Today's day number. */
  today: number;
  getTQuantile: TQuantileLookup;
}

interface SlopeEstimate {
  slope: number;
  standardError: number;
}

/** Least squares of percent of target on day number. Returns null if the entries are too few or all on one day. */
function estimateSlope(
  { measureType, baseline, target, staysAtOrBelow, countBasis }: GoalRange,
  series: Pick<EntrySeries, "entryCount" | "getTime" | "getValue">,
  getDayNumber: DayNumberLookup,
): SlopeEstimate | null {
  const range = { measureType, baseline, target, staysAtOrBelow };
  const count = series.entryCount;
  // A running total can only rise, so its slope says nothing.
  if (count < MIN_TREND_ENTRIES || countBasis === "total") return null;
  // Measuring from the first entry keeps the sums small, which limits cancellation error.
  const firstDay = getDayNumber(series.getTime(0));
  const firstPercent = calculatePercentOfTarget(range, series.getValue(0));

  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  for (let index = 0; index < count; index++) {
    const x = getDayNumber(series.getTime(index)) - firstDay;
    const y = calculatePercentOfTarget(range, series.getValue(index)) - firstPercent;
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumXY += x * y;
    sumYY += y * y;
  }

  const centeredXX = sumXX - (sumX * sumX) / count;
  const centeredXY = sumXY - (sumX * sumY) / count;
  const centeredYY = sumYY - (sumY * sumY) / count;
  if (centeredXX === 0) return null;

  const slope = centeredXY / centeredXX;
  // For a perfect fit, rounding can make the difference slightly negative.
  const residualSumOfSquares = Math.max(0, centeredYY - slope * centeredXY);
  return { slope, standardError: Math.sqrt(residualSumOfSquares / (count - 2) / centeredXX) };
}

function classifySlope(slopePerWeek: number): TrendResult["trend"] {
  if (Math.abs(Number(slopePerWeek.toFixed(COMPARISON_DECIMALS))) <= STEADY_SLOPE_PER_WEEK) return "steady";
  return slopePerWeek > 0 ? "improving" : "declining";
}

/** Regresses percent of target on calendar days, and classifies the slope. */
export function calculateSlopeLabel(
  goal: GoalRange,
  series: EntrySeries,
  { getDayNumber, getTQuantile }: TrendDependencies,
): SlopeLabel {
  const entryCount = series.entryCount;
  const estimate = estimateSlope(goal, series, getDayNumber);
  if (!estimate) return NOT_ENOUGH_DATA;

  const slopePerWeek = estimate.slope * DAYS_PER_WEEK;
  const margin = getTQuantile(INTERVAL_PROBABILITY, entryCount - 2) * estimate.standardError * DAYS_PER_WEEK;
  const slopeInterval = { low: slopePerWeek - margin, high: slopePerWeek + margin };
  return { trend: classifySlope(slopePerWeek), slopePerWeek, slopeInterval };
}

/** The label of a chart's points. They have no sample sizes to test it with, so it is never clear. */
export function calculateUntestedTrend(
  goal: GoalRange,
  points: ProgressPoint[],
  getDayNumber: DayNumberLookup,
): TrendResult {
  const series = {
    entryCount: points.length,
    getTime: (index: number): number => Date.parse(points[index]!.startedAt),
    getValue: (index: number): number => points[index]!.value,
  };
  const estimate = estimateSlope(goal, series, getDayNumber);
  if (!estimate) return { ...NOT_ENOUGH_DATA, certainty: null };

  const slopePerWeek = estimate.slope * DAYS_PER_WEEK;
  const trend = classifySlope(slopePerWeek);
  return { trend, slopePerWeek, slopeInterval: null, certainty: trend === "steady" ? null : "unclear" };
}

/** The label of `series`, which is clear when the verdict on its real values agrees with it. */
export function calculateTrend(
  goal: MeasuredRange,
  series: EntrySeries,
  dependencies: TrendDependencies,
): TrendResult {
  const label = calculateSlopeLabel(goal, series, dependencies);
  if (label.trend !== "improving" && label.trend !== "declining") return { ...label, certainty: null };

  const { verdict } = judgeChange(goal, readSample(goal, series, dependencies), dependencies.getTQuantile);
  const expectedVerdict = label.trend === "improving" ? "better" : "worse";
  return { ...label, certainty: verdict === expectedVerdict ? "clear" : "unclear" };
}
