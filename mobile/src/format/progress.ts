import {
  calculatePercentOfTarget,
  isLowerBetter,
  LOCATION_LABELS,
  MIN_TREND_ENTRIES,
  roundPercentForDisplay,
  type Goal,
  type GoalProgress,
  type LocationAverage,
  type TargetChange,
} from "@inchstones/core";
import { formatDate } from "./dates";
import { formatCount, formatGoalValue, formatNumber } from "./numbers";

export function formatPercent(percent: number): string {
  return `${formatNumber(roundPercentForDisplay(percent))}%`;
}

export function formatPercentOfTarget(percent: number | null): string {
  return percent === null ? "No entries yet" : `${formatPercent(percent)} of target`;
}

export function formatEntryCount(entryCount: number): string {
  return formatCount(entryCount, "entry", "entries");
}

/** Leaves out a count's unit, which can be 30 characters long. */
export function formatShortValue({ measureType }: Goal, value: number): string {
  return formatGoalValue({ measureType, unit: "" }, value);
}

/** The first of two values, where the second carries the unit. */
function formatLeadingValue(goal: Goal, value: number): string {
  return goal.measureType === "percent" ? formatGoalValue(goal, value) : formatNumber(value);
}

export function describeMaintenance(staysAtOrBelow: boolean): string {
  return staysAtOrBelow ? "stay at or below" : "stay at or above";
}

export function describeGoalRange(goal: Goal): string {
  const deadline = goal.targetDate ? ` by ${formatDate(goal.targetDate)}` : "";
  const target = formatGoalValue(goal, goal.target);
  if (goal.target === goal.baseline)
    return `Target: ${describeMaintenance(isLowerBetter(goal))} ${target}${deadline}`;
  return `Baseline ${formatLeadingValue(goal, goal.baseline)} · Target ${target}${deadline}`;
}

/** What the axis cannot say: a count's unit, the direction, and that points are thinned. Empty if none applies. */
export function describeChartScale(goal: Goal, { points, entryCount }: GoalProgress): string {
  if (points.length === 0) return "";
  return [
    goal.measureType === "count" && goal.unit && `Number of ${goal.unit}`,
    isLowerBetter(goal) && "Lower is better",
    points.length < entryCount && "Showing the highs and lows",
  ]
    .filter(Boolean)
    .join(" · ");
}

function describeSteadyMovement(goal: Goal, { points, slopeInterval }: GoalProgress): string {
  // Percent of target is clamped, so a steady slope at either limit does not mean steady values.
  const percents = points.map(({ value }) => calculatePercentOfTarget(goal, value));
  if (percents.every((percent) => percent === 100)) return "are all at target";
  if (percents.every((percent) => percent === 0)) return "show no gain on the baseline so far";
  // Over a long period, a slope within the steady band can still add up to a large change.
  if (slopeInterval && slopeInterval.low > 0) return "are moving slowly towards the target";
  if (slopeInterval && slopeInterval.high < 0) return "are moving slowly away from the target";
  return "show no overall direction";
}

function describeMovement(goal: Goal, progress: GoalProgress): string {
  if (progress.trend === "steady") return describeSteadyMovement(goal, progress);
  const direction = progress.trend === "improving" ? "towards" : "away from";
  return progress.certainty === "clear"
    ? `are moving ${direction} the target`
    : `lean ${direction} the target, though that could be ordinary ups and downs`;
}

function describeValueRange(goal: Goal, values: number[]): string {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  if (lowest === highest) return `at ${formatShortValue(goal, lowest)}`;
  return `between ${formatLeadingValue(goal, lowest)} and ${formatShortValue(goal, highest)}`;
}

function describePeriodEntries(goal: Goal, progress: GoalProgress): string {
  if (progress.points.length === 0) return "Nothing was logged for this goal in this period.";

  const values = progress.points.map(({ value }) => value);
  const range = describeValueRange(goal, values);
  const summary = `This period has ${formatEntryCount(progress.entryCount)}, ${range}.`;
  return progress.trend === "not-enough-data"
    ? `${summary} A trend needs at least ${MIN_TREND_ENTRIES} entries, over more than one day.`
    : `${summary} They ${describeMovement(goal, progress)}.`;
}

/** The chart in words. */
export function describeChart(goal: Goal, progress: GoalProgress, timeZone: string): string {
  const periodText = describePeriodEntries(goal, progress);
  const latest = progress.recentPoints.at(-1);
  if (!latest) return periodText;

  const side = latest.value < goal.baseline ? "below" : "above";
  const comparison = progress.worseThanBaseline
    ? `, ${side} the baseline of ${formatShortValue(goal, goal.baseline)}`
    : "";
  const latestText = `${formatGoalValue(goal, latest.value)} on ${formatDate(latest.startedAt, timeZone)}`;
  return `The latest entry was ${latestText}${comparison}. ${periodText}`;
}

/** For a goal whose latest entry is at target. */
export function describeRecentAtTarget({ recentAtTarget, recentPoints }: GoalProgress): string {
  if (recentPoints.length === 1) return "There is only one session so far, and it was at target.";
  const verb = recentAtTarget === 1 ? "was" : "were";
  return `${formatNumber(recentAtTarget)} of the last ${formatNumber(recentPoints.length)} sessions ${verb} at target.`;
}

export function describeTargetChange(goal: Goal, change: TargetChange): string {
  const fields = [
    { name: "Target", previous: change.previousTarget, current: change.target },
    { name: "Baseline", previous: change.previousBaseline, current: change.baseline },
  ].filter(({ previous, current }) => previous !== current);
  if (fields.length === 0) {
    return `Target changed to ${describeMaintenance(!change.previousStaysAtOrBelow)} ${formatShortValue(goal, change.target)}.`;
  }
  return fields
    .map(
      ({ name, previous, current }) =>
        `${name} changed from ${formatShortValue(goal, previous)} to ${formatShortValue(goal, current)}.`,
    )
    .join(" ");
}

/** One decimal, or two significant digits for a mean below 1. */
export function roundAverage(average: number): number {
  return Number(average < 1 ? average.toPrecision(2) : average.toFixed(1));
}

export function describeLocationAverage(goal: Goal, average: LocationAverage): string {
  const location = LOCATION_LABELS[average.locationType];
  if (average.averageValue === null) return `${location}: no entries`;
  return `${location} ${formatShortValue(goal, roundAverage(average.averageValue))} (${formatEntryCount(average.entryCount)})`;
}
