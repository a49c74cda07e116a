import {
  canStayAtOrBelow,
  findFractionReadings,
  getGoalDirection,
  parseTypedNumber,
  resolveStaysAtOrBelow,
  type Goal,
  type NewGoal,
  type newGoalSchema,
} from "@inchstones/core";
import type { DefaultValues, UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import type { ConfirmOptions } from "../../components/ConfirmProvider";
import { formatGoalValue } from "../../format/numbers";

type GoalFormValues = z.input<typeof newGoalSchema>;
export type GoalForm = UseFormReturn<GoalFormValues, unknown, NewGoal>;

export const EMPTY_RATING_LABELS = ["", "", "", "", ""];

export function buildDefaultValues(
  goal: Goal | undefined,
  defaultAreaKey: string,
): DefaultValues<GoalFormValues> {
  return {
    areaKey: goal?.areaKey ?? defaultAreaKey,
    title: goal?.title ?? "",
    description: goal?.description ?? "",
    measureType: goal?.measureType ?? "rating",
    unit: goal?.unit ?? "",
    ratingLabels: goal?.ratingLabels.length ? goal.ratingLabels : EMPTY_RATING_LABELS,
    baseline: goal?.baseline ?? "",
    target: goal?.target ?? "",
    // Undefined until the user has answered.
    staysAtOrBelow: goal && canStayAtOrBelow(goal) ? goal.staysAtOrBelow : undefined,
    targetDate: goal?.targetDate ?? null,
  };
}

/** Clears the fields that belong to another measure type, which the form keeps but does not show. */
export function clearHiddenFields(values: NewGoal): NewGoal {
  const hasRatingLabels = values.measureType === "rating" && values.ratingLabels.some(Boolean);
  return {
    ...values,
    unit: values.measureType === "count" ? values.unit : "",
    ratingLabels: hasRatingLabels ? values.ratingLabels : [],
    staysAtOrBelow: resolveStaysAtOrBelow(values),
  };
}

type GoalScale = Pick<Goal, "measureType" | "unit" | "baseline" | "target" | "staysAtOrBelow">;

/** Returns null until `baseline` and `target` both parse. */
export function parseScale(values: Pick<GoalFormValues, keyof GoalScale>): GoalScale | null {
  const { measureType, unit = "", staysAtOrBelow = false } = values;
  const baseline = parseTypedNumber(String(values.baseline));
  const target = parseTypedNumber(String(values.target));
  if (baseline.status !== "ok" || target.status !== "ok") return null;
  return { measureType, unit, baseline: baseline.value, target: target.value, staysAtOrBelow };
}

/** True if `scale` can mean both "stay at or above this" and "stay at or below this". */
export function isDirectionAmbiguous(scale: GoalScale): boolean {
  return canStayAtOrBelow(scale) && scale.target > 0;
}

export function describeDirection(scale: GoalScale): string {
  const from = formatGoalValue(scale, scale.baseline);
  const to = formatGoalValue(scale, scale.target);
  return {
    higher: `Higher is better: from ${from} up to ${to}.`,
    lower: `Lower is better: from ${from} down to ${to}.`,
    "at-or-above": `The target equals the baseline, which means “stay at or above this”: ${to}.`,
    "at-or-below": `Lower is better: anything above ${to} misses the target.`,
  }[getGoalDirection(scale)];
}

/** The questions to ask, in order, before `values` replace `original` or make a new goal. */
export function listSaveConfirmations(values: NewGoal, original: Goal | undefined): ConfirmOptions[] {
  const confirmations: ConfirmOptions[] = [];
  const changedFields = (["baseline", "target"] as const).filter(
    (field) => values[field] !== original?.[field],
  );

  for (const field of changedFields) {
    const readings = findFractionReadings(values.measureType, values[field]);
    if (!readings) continue;
    confirmations.push({
      title: `Keep a ${field} of ${readings.typed}%?`,
      message: `That is less than one in a hundred. You may have meant ${readings.suggested}%.`,
      confirmLabel: `Keep ${readings.typed}%`,
      cancelLabel: "Go back and change it",
    });
  }

  if (
    original?.hasEntries &&
    (changedFields.length > 0 || values.staysAtOrBelow !== original.staysAtOrBelow)
  ) {
    confirmations.push({
      title: `Change the ${changedFields.join(" and ") || "aim"}?`,
      message:
        "Every percent of target for this goal will be worked out again, past ones too. The entries and the review packs for earlier dates stay as they are, and the change is kept in the goal's history.",
      confirmLabel: "Change it",
    });
  }
  return confirmations;
}
