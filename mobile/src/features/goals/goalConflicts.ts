import { GOAL_SCALE_FIELDS, type CareArea, type Goal, type NewGoal } from "@inchstones/core";
import { formatDate } from "../../format/dates";
import { describeGoalTerms, describeSuccessRule } from "../../format/goalTerms";
import { formatGoalValue } from "../../format/numbers";
import { describeGoalRange } from "../../format/progress";
import type { FieldDescriptions } from "../../hooks/useSaveChanges";
import { t } from "../../i18n";

export type GoalValues = NewGoal & Pick<Goal, "status">;

/** A baseline, target or success rule means something else under another measure. */
export const GOAL_SCALE_GROUP = {
  fields: GOAL_SCALE_FIELDS,
  definingFields: ["measureType", "unit", "allowedHelp", "countBasis", "countsDistinct", "episodeSummary"],
} as const;

function formatNumberedLines(lines: string[]): string {
  return lines.map((line, index) => `${index + 1}: ${line}`).join("\n");
}

/** The values of GOAL_SCALE_FIELDS, as lines of text. */
export function describeGoalScale(goal: Goal): string {
  return [
    t(`measures.type.${goal.measureType}.name`),
    describeGoalRange({ ...goal, targetDate: null }),
    ...describeGoalTerms(goal),
    formatNumberedLines(goal.steps),
    ...goal.ratingLabels,
  ]
    .filter(Boolean)
    .join("\n");
}

export function buildFieldDescriptions(goal: Goal, areas: CareArea[]): FieldDescriptions<GoalValues> {
  const formatLevel = (value: number): string => formatGoalValue(goal, value);
  return {
    areaKey: {
      label: t("goals.fields.area"),
      formatValue: (key) => areas.find((area) => area.key === key)?.plainName ?? key,
    },
    title: { label: t("goals.fields.title") },
    description: { label: t("goals.fields.description"), isMultiline: true },
    measureType: { label: t("goals.fields.measure"), formatValue: (type) => t(`measures.type.${type}.name`) },
    unit: { label: t("goals.fields.unit") },
    ratingLabels: {
      label: t("goals.fields.ratingLabels"),
      formatValue: formatNumberedLines,
    },
    allowedHelp: { label: t("fields.allowedHelp") },
    countBasis: { label: t("goals.basis.label"), formatValue: (basis) => t(`goals.basis.${basis}.name`) },
    countsDistinct: {
      label: t("goals.distinct.label"),
      formatValue: (value) => t(value ? "csv.yes" : "csv.no"),
    },
    episodeSummary: {
      label: t("goals.episodes.label"),
      formatValue: (summary) => t(`goals.episodes.${summary}.name`),
    },
    steps: { label: t("measures.type.steps.name"), formatValue: formatNumberedLines },
    successRule: {
      label: t("goals.rule.title"),
      formatValue: (rule) => describeSuccessRule(goal, rule),
    },
    baseline: { label: t("goals.fields.baseline"), formatValue: formatLevel },
    target: { label: t("goals.fields.target"), formatValue: formatLevel },
    staysAtOrBelow: {
      label: t("goals.fields.direction"),
      formatValue: (value) =>
        t(value ? "goals.directionChoice.atOrBelow" : "goals.directionChoice.atOrAbove"),
    },
    targetDate: { label: t("goals.fields.targetDate"), formatValue: formatDate },
    status: { label: t("goals.fields.status"), formatValue: (status) => t(`goals.status.${status}`) },
  };
}
