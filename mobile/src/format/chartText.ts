import {
  calculatePercentOfTarget,
  isLowerBetter,
  isSpan,
  MEASURES,
  MIN_TREND_ENTRIES,
  type Goal,
  type GoalProgress,
  type Span,
} from "@inchstones/core";
import { t } from "../i18n";
import { formatDate } from "./dates";
import { formatGoalValue, formatLeadingValue, getUnitLabel } from "./numbers";
import { formatShortValue } from "./progress";

/** What the axis cannot say: the goal's unit, the direction, and that points are thinned. Empty if none applies. */
export function describeChartScale(goal: Goal, { points, entryCount }: GoalProgress): string {
  if (points.length === 0) return "";
  return [
    MEASURES[goal.measureType].takesUnit && goal.unit && t("charts.scale.unit", { unit: getUnitLabel(goal) }),
    isLowerBetter(goal) && t("charts.scale.lowerIsBetter"),
    points.length < entryCount && t("charts.scale.thinned"),
  ]
    .filter(Boolean)
    .join(" · ");
}

function describeSteadyMovement(goal: Goal, { points, slopeInterval, overall }: GoalProgress): string {
  // Percent of target is clamped, so a steady slope at either limit does not mean steady values.
  const percents = points.map(({ value }) => calculatePercentOfTarget(goal, value));
  if (percents.every((percent) => percent === 100)) return t("charts.movement.allAtTarget");
  if (percents.every((percent) => percent === 0)) return t("charts.movement.noGain");
  // Over a long period, a slope within the steady band can still add up to a clear change.
  if (overall.verdict === "better" && slopeInterval && slopeInterval.low > 0)
    return t("charts.movement.slowlyTowards");
  if (overall.verdict === "worse" && slopeInterval && slopeInterval.high < 0)
    return t("charts.movement.slowlyAway");
  return t("charts.movement.none");
}

function describeMovement(goal: Goal, progress: GoalProgress): string {
  const { trend, certainty } = progress;
  if (trend === "not-enough-data")
    return t(
      isSpan(goal.countBasis) ? `progress.${goal.countBasis}.needsMore` : "charts.movement.needsEntries",
      {
        minimum: MIN_TREND_ENTRIES,
      },
    );
  if (trend === "steady") return describeSteadyMovement(goal, progress);
  return t(`charts.movement.${trend}.${certainty ?? "unclear"}`);
}

/** The points of a goal per week or month are whole spans, not entries. */
function getSummaryGroup({ countBasis }: Goal): `progress.${Span}.summary` | "charts.summary" {
  return isSpan(countBasis) ? `progress.${countBasis}.summary` : "charts.summary";
}

function describeValueRange(goal: Goal, { points, entryCount: count }: GoalProgress): string {
  const values = points.map(({ value }) => value);
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  if (lowest === highest)
    return t(`${getSummaryGroup(goal)}.oneValue`, { count, value: formatShortValue(goal, lowest) });
  return t(`${getSummaryGroup(goal)}.range`, {
    count,
    lowest: formatLeadingValue(goal, lowest),
    highest: formatShortValue(goal, highest),
  });
}

function describeLatestEntry(goal: Goal, progress: GoalProgress, timeZone: string): string | null {
  const latest = progress.recentPoints.at(-1);
  if (!latest) return null;
  const params = {
    value: formatGoalValue(goal, latest.value),
    date: formatDate(latest.startedAt, timeZone),
    baseline: formatShortValue(goal, goal.baseline),
  };
  if (!progress.worseThanBaseline) return t(`${getSummaryGroup(goal)}.latest`, params);
  return latest.value < goal.baseline
    ? t(`${getSummaryGroup(goal)}.latestBelowBaseline`, params)
    : t(`${getSummaryGroup(goal)}.latestAboveBaseline`, params);
}

/** The chart in words. */
export function describeChart(goal: Goal, progress: GoalProgress, timeZone: string): string {
  const periodSentences =
    progress.points.length > 0
      ? [
          describeValueRange(goal, progress),
          ...(goal.countBasis === "total" ? [] : [describeMovement(goal, progress)]),
        ]
      : [t(`${getSummaryGroup(goal)}.empty`)];
  return [describeLatestEntry(goal, progress, timeZone), ...periodSentences].filter(Boolean).join(" ");
}
