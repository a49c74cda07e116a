import {
  isLowerBetter,
  roundPercentForDisplay,
  roundValueForDisplay,
  type CountBasis,
  type Goal,
  type GoalProgress,
  type LocationAverage,
  type TargetChange,
} from "@inchstones/core";
import { t } from "../i18n";
import { formatDate } from "./dates";
import { describeSuccessRule } from "./goalTerms";
import { formatGoalValue, formatLeadingValue, formatNumber } from "./numbers";

export function formatPercent(percent: number): string {
  return `${formatNumber(roundPercentForDisplay(percent))}%`;
}

export function formatPercentOfTarget(percent: number | null): string {
  return percent === null
    ? t("progress.noEntries")
    : t("progress.percentOfTarget", { percent: formatPercent(percent) });
}

/** Leaves out a count's unit, which can be 30 characters long. */
export function formatShortValue({ measureType, countBasis }: Goal, value: number): string {
  return formatGoalValue({ measureType, unit: "" }, roundValueForDisplay(measureType, value, countBasis));
}

export function describeGoalRange(goal: Goal): string {
  const maintenanceKind = isLowerBetter(goal) ? "atOrBelow" : "atOrAbove";
  const kind = goal.target === goal.baseline ? maintenanceKind : "change";
  const levels = {
    baseline: formatLeadingValue(goal, goal.baseline),
    target: formatGoalValue(goal, goal.target),
  };
  if (!goal.targetDate) return t(`progress.range.${kind}`, levels);
  return t(`progress.range.${kind}ByDate`, { ...levels, date: formatDate(goal.targetDate) });
}

/** For a goal whose latest entry is at target. */
export function describeRecentAtTarget(goal: Goal, { recentAtTarget, recentPoints }: GoalProgress): string {
  if (isLowerBetter(goal) && recentPoints.at(-1)?.isOpen) return t("progress.atTarget.openDay");
  const { countBasis } = goal;
  const counts = { current: recentAtTarget, total: recentPoints.length };
  if (countBasis === "day") return t("progress.atTarget.recentDays", counts);
  if (countBasis === "week") return t("progress.atTarget.recentWeeks", counts);
  if (countBasis === "month") return t("progress.atTarget.recentMonths", counts);
  if (recentPoints.length === 1) return t("progress.atTarget.onlySession");
  return t("progress.atTarget.recent", { count: recentAtTarget, total: recentPoints.length });
}

/** For a goal whose change follows the length of its sessions. */
export function describeLengthEffect({ measureType }: Goal): string {
  return t(measureType === "duration" ? "progress.followsLengthTime" : "home.reading.followsLengthDetail");
}

function describeRuleChange(
  goal: Goal,
  { previousSuccessRule: rule, previousCountBasis: countBasis = goal.countBasis }: TargetChange,
): string[] {
  if (rule === undefined) return [];
  return [
    rule
      ? t("progress.history.ruleChanged", { rule: describeSuccessRule({ ...goal, countBasis }, rule) })
      : t("progress.history.ruleAdded"),
  ];
}

function describeLevelChanges(goal: Goal, change: TargetChange): string[] {
  const formatLevel = (value: number, countBasis?: CountBasis): string =>
    countBasis
      ? t(`progress.history.basis.${countBasis}`, {
          value: formatGoalValue({ measureType: goal.measureType, unit: "" }, value),
        })
      : formatShortValue(goal, value);
  const levels = [
    { name: "target", previous: change.previousTarget, current: change.target },
    { name: "baseline", previous: change.previousBaseline, current: change.baseline },
  ] as const;
  return levels
    .filter(({ previous, current }) => previous !== current || change.countBasis)
    .map(({ name, previous, current }) =>
      t(`progress.history.${name}`, {
        previous: formatLevel(previous, change.previousCountBasis),
        current: formatLevel(current, change.countBasis),
      }),
    );
}

export function describeTargetChange(goal: Goal, change: TargetChange): string {
  const sentences = [...describeLevelChanges(goal, change), ...describeRuleChange(goal, change)];
  if (sentences.length > 0) return sentences.join(" ");
  return t(change.previousStaysAtOrBelow ? "progress.history.atOrAbove" : "progress.history.atOrBelow", {
    target: formatShortValue(goal, change.target),
  });
}

/** One decimal, or two significant digits for a mean below 1. */
export function formatAverage(goal: Goal, average: number): string {
  return formatShortValue(goal, Number(Math.abs(average) < 1 ? average.toPrecision(2) : average.toFixed(1)));
}

/** Empty without entries. */
export function describeAverage(
  goal: Goal,
  { averageValue, entryCount }: Omit<LocationAverage, "locationType">,
): string {
  if (averageValue === null) return "";
  return t("charts.split.average", { count: entryCount, value: formatAverage(goal, averageValue) });
}

export function describeLocationAverage(
  goal: Goal,
  { locationType, averageValue, entryCount }: LocationAverage,
): string {
  const place = t(`labels.location.${locationType}`);
  if (averageValue === null) return t("progress.places.none", { place });
  return t("progress.places.average", { place, count: entryCount, value: formatAverage(goal, averageValue) });
}
