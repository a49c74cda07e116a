import type { Goal } from "../validators/goals";
import { MEASURES, roundValueForDisplay } from "./measures";

export type GoalRange = Pick<Goal, "baseline" | "target"> &
  Partial<Pick<Goal, "measureType" | "staysAtOrBelow" | "countBasis" | "episodeSummary">>;

const LARGEST_ROUNDING_STEP = 0.1;

export type GoalDirection = "higher" | "lower" | "at-or-above" | "at-or-below";

/** Only a goal whose target equals its baseline can mean "stay at or below this". */
export function canStayAtOrBelow({ measureType, baseline, target }: GoalRange): boolean {
  return target === baseline && measureType !== undefined && MEASURES[measureType].takesStayAtOrBelow;
}

/** Every count is at or above 0, so 0 to 0 means "at or below" whatever `goal.staysAtOrBelow` says. */
export function resolveStaysAtOrBelow(goal: GoalRange): boolean {
  return canStayAtOrBelow(goal) && (goal.staysAtOrBelow === true || goal.target === 0);
}

export function getGoalDirection(goal: GoalRange): GoalDirection {
  if (goal.target === goal.baseline) return resolveStaysAtOrBelow(goal) ? "at-or-below" : "at-or-above";
  return goal.target > goal.baseline ? "higher" : "lower";
}

export function isLowerBetter(goal: GoalRange): boolean {
  return goal.target < goal.baseline || resolveStaysAtOrBelow(goal);
}

/** A `value` that is displayed as `threshold` meets it: 2 of 3 trials meets 66.7%. */
function meetsThreshold(goal: GoalRange, value: number, threshold: number): boolean {
  const direction = isLowerBetter(goal) ? -1 : 1;
  const shortfall = direction * (threshold - value);
  if (shortfall <= 0) return true;
  if (shortfall >= LARGEST_ROUNDING_STEP) return false;
  return direction * (threshold - roundValueForDisplay(goal.measureType, value, goal.countBasis)) <= 0;
}

/** How far `value` is from baseline to target, clamped to 0..100. */
export function calculatePercentOfTarget(goal: GoalRange, value: number): number {
  const { baseline, target } = goal;
  if (meetsThreshold(goal, value, target)) return 100;
  return target === baseline ? 0 : Math.max(0, ((value - baseline) / (target - baseline)) * 100);
}

/** Detects a decline that the clamp at 0 would hide. */
export function isWorseThanBaseline(goal: GoalRange, value: number): boolean {
  return !meetsThreshold(goal, value, goal.baseline);
}

/** A sum that can still grow has not yet fallen short of the baseline. */
export function isResultWorseThanBaseline(
  goal: GoalRange,
  { value, isOpen }: { value: number; isOpen?: boolean },
): boolean {
  return (!isOpen || isLowerBetter(goal)) && isWorseThanBaseline(goal, value);
}

/** A percent that should fall tallies when something happened, not when the child succeeded. */
export function talliesOccurrences({ measureType, baseline = 0, target = 0 }: Partial<GoalRange>): boolean {
  return measureType === "percent" && target < baseline;
}

/** Rounds to a whole percent, but never up to 100. */
export function roundPercentForDisplay(percent: number): number {
  return percent >= 100 ? 100 : Math.min(99, Math.round(percent));
}
