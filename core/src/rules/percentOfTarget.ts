export interface GoalRange {
  baseline: number;
  target: number;
}

export type GoalDirection = "higher" | "lower" | "maintain";

export function getGoalDirection({ baseline, target }: GoalRange): GoalDirection {
  if (target === baseline) return "maintain";
  return target > baseline ? "higher" : "lower";
}

/** How far `value` is from baseline to target, clamped to 0..100. */
export function calculatePercentOfTarget({ baseline, target }: GoalRange, value: number): number {
  if (target === baseline) return value >= target ? 100 : 0;
  return Math.min(100, Math.max(0, ((value - baseline) / (target - baseline)) * 100));
}

/** Detects a decline that the clamp at 0 would hide. */
export function isWorseThanBaseline(goal: GoalRange, value: number): boolean {
  return getGoalDirection(goal) === "lower" ? value > goal.baseline : value < goal.baseline;
}

/** Rounds to a whole percent, but never up to 100. */
export function roundPercentForDisplay(percent: number): number {
  return percent >= 100 ? 100 : Math.min(99, Math.round(percent));
}
