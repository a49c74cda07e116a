import { LIMITS } from "../limits";
import type { Message, MessageKey } from "../locales";
import { countCodePoints } from "../validators/fields";
import type { Goal } from "../validators/goals";
import {
  canCountDistinct,
  findMeasureRangeError,
  getMaxLevel,
  listBases,
  listUnsupportedRuleTerms,
  MEASURES,
  type MeasureOptions,
} from "./measures";

/** The fields of a goal that are only valid together. */
export type GoalScale = MeasureOptions & Pick<Goal, "baseline" | "target" | "staysAtOrBelow">;

interface ScaleError {
  path: [field: keyof GoalScale] | [field: keyof GoalScale, index: number];
  message: Message;
}

function listRangeErrors(goal: GoalScale): ScaleError[] {
  return (["baseline", "target"] as const).flatMap((field) => {
    const message = findMeasureRangeError(
      `fields.${field}`,
      goal.measureType,
      goal[field],
      getMaxLevel(goal),
    );
    return message ? { path: [field], message } : [];
  });
}

function listLabelErrors({ measureType, ratingLabels }: GoalScale): ScaleError[] {
  const { needsLabels } = MEASURES[measureType];
  return ratingLabels.flatMap((label, index): ScaleError | [] => {
    const path: ScaleError["path"] = ["ratingLabels", index];
    if (needsLabels) return label === "" ? { path, message: { key: "validation.attainmentLevels" } } : [];
    if (countCodePoints(label) <= LIMITS.name) return [];
    return {
      path,
      message: {
        key: "validation.tooLong",
        params: { field: { key: "fields.ratingLabel" }, max: LIMITS.name },
      },
    };
  });
}

/** Options that the measure lacks, or needs. */
function listOptionErrors(goal: GoalScale): ScaleError[] {
  const measure = MEASURES[goal.measureType];
  const unsupportedTerm = listUnsupportedRuleTerms(goal).find((term) => goal.successRule?.[term]);
  const checks: [field: keyof GoalScale, isInvalid: boolean, key: MessageKey][] = [
    ["staysAtOrBelow", goal.staysAtOrBelow && !measure.takesStayAtOrBelow, "validation.staysAtOrBelow"],
    ["ratingLabels", goal.ratingLabels.length === 0 && measure.needsLabels, "validation.attainmentLevels"],
    ["allowedHelp", goal.allowedHelp !== "" && !measure.takesHelp, "validation.allowedHelp"],
    [
      "successRule",
      unsupportedTerm !== undefined,
      unsupportedTerm === "minTrials" ? "validation.minTrials" : "goals.errors.ruleTerm",
    ],
    ["countBasis", !listBases(goal).includes(goal.countBasis), "validation.countBasis"],
    ["countsDistinct", goal.countsDistinct && !canCountDistinct(goal), "goals.errors.countsDistinct"],
    [
      "episodeSummary",
      goal.episodeSummary !== "total" && !measure.takesEpisodes,
      "goals.errors.episodeSummary",
    ],
    ["target", goal.countBasis === "total" && goal.target <= goal.baseline, "validation.totalTarget"],
    ["steps", goal.steps.length > 0 && !measure.takesSteps, "validation.stepsNotAllowed"],
    ["steps", goal.steps.length === 0 && measure.takesSteps, "validation.noSteps"],
  ];
  return checks.flatMap(([field, isInvalid, key]) => (isInvalid ? { path: [field], message: { key } } : []));
}

export function listScaleErrors(goal: GoalScale): ScaleError[] {
  return [...listRangeErrors(goal), ...listLabelErrors(goal), ...listOptionErrors(goal)];
}
