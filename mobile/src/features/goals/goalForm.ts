import {
  canStayAtOrBelow,
  clearUnsupportedOptions,
  findFractionReadings,
  getEndOfDate,
  getGoalDirection,
  getMaxLevel,
  MEASURES,
  newGoalSchema,
  parseTypedNumber,
  resolveStaysAtOrBelow,
  type Goal,
  type MeasureOptions,
  type NewGoal,
  type SuccessRule,
} from "@inchstones/core";
import { pick } from "es-toolkit";
import { useWatch, type DefaultValues, type UseFormReturn } from "react-hook-form";
import { z } from "zod";
import type { ConfirmOptions } from "../../components/ConfirmProvider";
import { formatDate } from "../../format/dates";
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
    allowedHelp: goal?.allowedHelp ?? "",
    countBasis: goal?.countBasis ?? "session",
    countsDistinct: goal?.countsDistinct ?? false,
    episodeSummary: goal?.episodeSummary ?? "total",
    steps: goal?.steps ?? [],
    successRule: goal?.successRule ?? null,
    baseline: goal?.baseline ?? "",
    target: goal?.target ?? "",
    // Undefined until the user has answered.
    staysAtOrBelow: goal && canStayAtOrBelow(goal) ? goal.staysAtOrBelow : undefined,
    targetDate: goal?.targetDate ?? null,
  };
}

/** A copy is measured like `goal` until the user changes that, but it starts from its own baseline. */
export function buildCopiedValues(goal: Goal): DefaultValues<GoalFormValues> {
  return { ...buildDefaultValues(goal, goal.areaKey), baseline: "", staysAtOrBelow: undefined };
}

export function buildNextStageValues(previous: Goal): DefaultValues<GoalFormValues> {
  return { ...buildCopiedValues(previous), title: "", description: "", targetDate: null };
}

/** A rule that asks for more observed steps than the goal has could never be met. */
function limitRuleToSteps({ successRule, steps }: MeasureOptions): SuccessRule | null {
  if (!successRule?.minTrials || successRule.poolsTrials || steps.length === 0) return successRule;
  return { ...successRule, minTrials: Math.min(successRule.minTrials, steps.length) };
}

/** Clears the fields that belong to another measure type, which the form keeps but does not show. */
function clearHiddenFields(formValues: GoalFormValues): GoalFormValues & MeasureOptions {
  // `buildDefaultValues` gives each option a value, and none of them holds a typed number.
  const values = clearUnsupportedOptions(formValues as GoalFormValues & MeasureOptions);
  const { needsLabels, takesUnit } = MEASURES[values.measureType];
  return {
    ...values,
    ...(!takesUnit && { unit: "" }),
    ...(!needsLabels && values.ratingLabels.every((label) => !label.trim()) && { ratingLabels: [] }),
    successRule: values.countBasis === "total" ? null : limitRuleToSteps(values),
  };
}

/** The measure and its options as they would be saved. */
export function useMeasureOptions({
  control,
}: GoalForm): Pick<MeasureOptions, "measureType" | "countBasis" | "episodeSummary"> {
  return useWatch({
    control,
    compute: (values) => pick(clearHiddenFields(values), ["measureType", "countBasis", "episodeSummary"]),
  });
}

/** The success rule as it would be saved. */
export function useSuccessRule({ control }: GoalForm): SuccessRule | null {
  return useWatch({ control, compute: (values) => clearHiddenFields(values).successRule });
}

export const goalFormSchema = z
  .preprocess(clearHiddenFields, newGoalSchema)
  .transform((goal): NewGoal => ({ ...goal, staysAtOrBelow: resolveStaysAtOrBelow(goal) }));

type GoalScale = Pick<Goal, "measureType" | "unit" | "countBasis" | "baseline" | "target" | "staysAtOrBelow">;

/** Returns null until `baseline` and `target` both parse, and are within the measure's range. */
export function parseScale(values: Pick<GoalFormValues, keyof GoalScale>): GoalScale | null {
  const { measureType, unit = "", countBasis = "session", staysAtOrBelow = false } = values;
  const baseline = parseTypedNumber(String(values.baseline));
  const target = parseTypedNumber(String(values.target));
  if (baseline.status !== "ok" || target.status !== "ok") return null;
  const { min } = MEASURES[measureType];
  const max = getMaxLevel({ measureType, countBasis });
  if ([baseline, target].some(({ value }) => value < min || value > max)) return null;
  return { measureType, unit, countBasis, baseline: baseline.value, target: target.value, staysAtOrBelow };
}

/** True if `scale` can mean both "stay at or above this" and "stay at or below this". */
export function isDirectionAmbiguous(scale: GoalScale): boolean {
  return canStayAtOrBelow(scale) && scale.target > 0 && scale.countBasis !== "total";
}

export function describeDirection(scale: GoalScale): string {
  return t(`goals.direction.${getGoalDirection(scale)}`, {
    baseline: formatGoalValue(scale, scale.baseline),
    target: formatGoalValue(scale, scale.target),
  });
}

/** The questions to ask, in order, before `values` replace `original` or make a new goal. */
export function listSaveConfirmations(
  values: NewGoal,
  original: Goal | undefined,
  { now, timeZone }: { now: Date; timeZone: string },
): ConfirmOptions[] {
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

  const { targetDate } = values;
  if (targetDate && targetDate !== original?.targetDate && getEndOfDate(targetDate, timeZone) <= now) {
    confirmations.push({
      title: t("goals.pastDate.title"),
      message: t("goals.pastDate.message", { date: formatDate(targetDate) }),
      confirmLabel: t("goals.pastDate.keep"),
      cancelLabel: t("goals.fraction.goBack"),
    });
  }

  const isBasisChanged = values.countBasis !== original?.countBasis;
  if (
    original?.hasEntries &&
    (isBasisChanged || changedFields.length > 0 || values.staysAtOrBelow !== original.staysAtOrBelow)
  ) {
    const subject = changedFields.length > 1 ? "both" : (changedFields[0] ?? "direction");
    confirmations.push({
      title: t(`goals.scaleChange.${isBasisChanged ? "basis" : subject}Title`),
      message: t("goals.scaleChange.message"),
      confirmLabel: t("goals.scaleChange.confirm"),
    });
  }
  return confirmations;
}
