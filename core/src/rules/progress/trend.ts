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
  /** Today's day number. */
  today: number;
  /** The quantile function of Student's t distribution. */
  getTQuantile(probability: number, degreesOfFreedom: number): number;
}

interface SlopeEstimate {
  slope: number;
  standardError: number;
}

/** Least squares of percent of target on day number. Returns null if every entry is on the same day. */
function estimateSlope(
  { measureType, baseline, target, staysAtOrBelow }: GoalRange,
  series: EntrySeries,
  getDayNumber: DayNumberLookup,
): SlopeEstimate | null {
  const range = { measureType, baseline, target, staysAtOrBelow };
  const count = series.entryCount;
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

/** Regresses percent of target on calendar days, and classifies the slope and its 95% interval. */
export function calculateTrend(
  goal: GoalRange,
  series: EntrySeries,
  { getDayNumber, getTQuantile }: TrendDependencies,
): TrendResult {
  const entryCount = series.entryCount;
  if (entryCount < MIN_TREND_ENTRIES) return NOT_ENOUGH_DATA;
  const estimate = estimateSlope(goal, series, getDayNumber);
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
