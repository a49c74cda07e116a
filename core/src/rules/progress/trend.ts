import type { TrendResult } from "../../validators/progress";
import { calculatePercentOfTarget, type GoalRange } from "../percentOfTarget";
import type { DayNumberLookup } from "./calendarDays";
import type { EntrySeries } from "./entrySeries";

export const MIN_TREND_ENTRIES = 3;
const STEADY_SLOPE_PER_WEEK = 0.5;
const DAYS_PER_WEEK = 7;
/** The upper tail of a two-sided 95% interval. */
const INTERVAL_PROBABILITY = 0.975;
/** Rounding to this many decimals keeps floating-point error from moving a slope across the threshold. */
const COMPARISON_DECIMALS = 9;

const NOT_ENOUGH_DATA: TrendResult = {
  trend: "not-enough-data",
  certainty: null,
  slopePerWeek: null,
  slopeInterval: null,
};

export interface TrendDependencies {
  getDayNumber: DayNumberLookup;
  /** The quantile function of Student's t distribution. */
  getTQuantile(probability: number, degreesOfFreedom: number): number;
}

interface SlopeEstimate {
  slope: number;
  standardError: number;
}

/** Ordinary least squares over at least three points. Returns null if every x is the same. */
function estimateSlope(xs: Float64Array, ys: Float64Array): SlopeEstimate | null {
  const count = xs.length;
  let sumX = 0;
  let sumY = 0;
  for (let index = 0; index < count; index++) {
    sumX += xs[index]!;
    sumY += ys[index]!;
  }

  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  for (let index = 0; index < count; index++) {
    const deviationX = xs[index]! - sumX / count;
    const deviationY = ys[index]! - sumY / count;
    sumXX += deviationX * deviationX;
    sumXY += deviationX * deviationY;
    sumYY += deviationY * deviationY;
  }
  if (sumXX === 0) return null;

  const slope = sumXY / sumXX;
  // For a perfect fit, rounding can make the difference slightly negative.
  const residualSumOfSquares = Math.max(0, sumYY - slope * sumXY);
  return { slope, standardError: Math.sqrt(residualSumOfSquares / (count - 2) / sumXX) };
}

/** Regresses percent of target on calendar days, and classifies the slope and its 95% interval. */
export function calculateTrend(
  goal: GoalRange,
  { times, values }: Pick<EntrySeries, "times" | "values">,
  { getDayNumber, getTQuantile }: TrendDependencies,
): TrendResult {
  const entryCount = times.length;
  if (entryCount < MIN_TREND_ENTRIES) return NOT_ENOUGH_DATA;

  const days = new Float64Array(entryCount);
  const percents = new Float64Array(entryCount);
  for (let index = 0; index < entryCount; index++) {
    days[index] = getDayNumber(times[index]!);
    percents[index] = calculatePercentOfTarget(goal, values[index]!);
  }
  const estimate = estimateSlope(days, percents);
  if (!estimate) return NOT_ENOUGH_DATA;

  const slopePerWeek = estimate.slope * DAYS_PER_WEEK;
  const margin = getTQuantile(INTERVAL_PROBABILITY, entryCount - 2) * estimate.standardError * DAYS_PER_WEEK;
  const slopeInterval = { low: slopePerWeek - margin, high: slopePerWeek + margin };

  if (Math.abs(Number(slopePerWeek.toFixed(COMPARISON_DECIMALS))) <= STEADY_SLOPE_PER_WEEK) {
    return { trend: "steady", certainty: null, slopePerWeek, slopeInterval };
  }
  return {
    trend: slopePerWeek > 0 ? "improving" : "declining",
    certainty: slopeInterval.low > 0 || slopeInterval.high < 0 ? "clear" : "unclear",
    slopePerWeek,
    slopeInterval,
  };
}
