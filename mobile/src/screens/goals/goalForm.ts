import {
  canStayAtOrBelow,
  findFractionReadings,
  getGoalDirection,
  MEASURES,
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
import { t } from "../../i18n";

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
  const { takesLabels, takesUnit } = MEASURES[values.measureType];
  const hasRatingLabels = takesLabels && values.ratingLabels.some(Boolean);
  return {
    ...values,
    unit: takesUnit ? values.unit : "",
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
  return t(`goals.direction.${getGoalDirection(scale)}`, {
    baseline: formatGoalValue(scale, scale.baseline),
    target: formatGoalValue(scale, scale.target),
  });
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
    const value = formatGoalValue(values, readings.typed);
    confirmations.push({
      title: t(`goals.fraction.${field}Question`, { value }),
      message: t("goals.fraction.message", { value: formatGoalValue(values, readings.suggested) }),
      confirmLabel: t("goals.fraction.keep", { value }),
      cancelLabel: t("goals.fraction.goBack"),
    });
  }

  if (
    original?.hasEntries &&
    (changedFields.length > 0 || values.staysAtOrBelow !== original.staysAtOrBelow)
  ) {
    const subject = changedFields.length > 1 ? "both" : (changedFields[0] ?? "aim");
    confirmations.push({
      title: t(`goals.scaleChange.${subject}Title`),
      message: t("goals.scaleChange.message"),
      confirmLabel: t("goals.scaleChange.confirm"),
    });
  }
  return confirmations;
}
