import type { Goal, NewGoal } from "@inchstones/core";
import { formatDate } from "../../format/dates";
import { describeSuccessRule } from "../../format/goalTerms";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useSaveChanges } from "../../hooks/useSaveChanges";
import { t } from "../../i18n";
import { GOAL_FIELD_DEPENDENCIES } from "./fieldDependencies";

type GoalValues = NewGoal & Pick<Goal, "status">;

function formatNumberedLines(lines: string[]): string {
  return lines.map((line, index) => `${index + 1}: ${line}`).join("\n");
}

/** Returns a function that saves `changes` to the goal that the user saw as `original`. */
export function useSaveGoal(
  childId: string,
): (original: Goal, changes: Partial<GoalValues>) => Promise<{ goal: Goal }> {
  const areas = useCareAreas();
  const updateGoal = useEndpointMutation(childId, "updateGoal");
  const saveChanges = useSaveChanges<GoalValues>({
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
      formatValue: (rule) => describeSuccessRule({ measureType: "percent", countBasis: "session" }, rule),
    },
    baseline: { label: t("goals.fields.baseline") },
    target: { label: t("goals.fields.target") },
    staysAtOrBelow: {
      label: t("goals.fields.direction"),
      formatValue: (value) =>
        t(value ? "goals.directionChoice.atOrBelow" : "goals.directionChoice.atOrAbove"),
    },
    targetDate: { label: t("goals.fields.targetDate"), formatValue: formatDate },
    status: { label: t("goals.fields.status"), formatValue: (status) => t(`goals.status.${status}`) },
  });

  return (original, changes) =>
    saveChanges({
      original,
      values: { ...original, ...changes },
      dependencies: GOAL_FIELD_DEPENDENCIES,
      sendChanges: (body) => updateGoal.mutateAsync({ params: { id: original.id }, body }),
    });
}
