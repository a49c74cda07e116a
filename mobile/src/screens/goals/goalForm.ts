import {
  findFractionReadings,
  getGoalDirection,
  parseTypedNumber,
  type Goal,
  type GoalChanges,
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
  };
}

/** Only edited fields are sent, so that a save does not undo another member's change to a different field. */
export function pickChangedFields(original: Goal, values: NewGoal): GoalChanges {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(original[field as keyof NewGoal]),
    ),
  );
}

/** Describes the goal's direction, or returns null until `baseline` and `target` both parse. */
export function describeDirection(
  values: Pick<GoalFormValues, "measureType" | "unit" | "baseline" | "target">,
): string | null {
  const baseline = parseTypedNumber(String(values.baseline));
  const target = parseTypedNumber(String(values.target));
  if (baseline.status !== "ok" || target.status !== "ok") return null;

  const measure = { measureType: values.measureType, unit: values.unit ?? "" };
  const from = formatGoalValue(measure, baseline.value);
  const to = formatGoalValue(measure, target.value);
  return {
    higher: `Higher is better: from ${from} up to ${to}.`,
    lower: `Lower is better: from ${from} down to ${to}.`,
    "at-or-above": `The target equals the baseline, which means “stay at or above this”: ${to}.`,
    "at-or-below": `The target equals the baseline, which means “stay at or below this”: ${to}.`,
  }[getGoalDirection({ baseline: baseline.value, target: target.value })];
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

  if (original?.hasEntries && changedFields.length > 0) {
    confirmations.push({
      title: `Change the ${changedFields.join(" and ")}?`,
      message:
        "Every percent of target for this goal will be worked out again, past ones too. The entries stay as they are, and the change is kept in the goal's history.",
      confirmLabel: "Change it",
    });
  }
  return confirmations;
}
