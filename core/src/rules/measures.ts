import { omit, round } from "es-toolkit";
import type { Message, MessageKey } from "../locales";
import { parseTypedNumber, suggestPercentForFraction } from "../text/numbers";
import type { CountBasis, Goal, MeasureType } from "../validators/goals";
import type { SuccessRule } from "../validators/successRule";

export interface MeasureDefinition {
  min: number;
  max: number;
  isInteger: boolean;
  /** The message for a value outside the scale. */
  rangeMessageKey: MessageKey;
  /** How a value is written: "3 of 5", "62.5%", "12 words", "1 min 30 s" or "+1". */
  format: "out-of-max" | "percent" | "with-unit" | "duration" | "signed";
  /** The decimals shown for a value that was calculated, such as a share of trials. Null if values are only typed. */
  calculatedDecimals: number | null;
  /** Whether a chart's value axis runs to `max`, or only as far as the goal's own values. */
  axis: "full-range" | "fit-values";
  /** Null means the goal's own `unit`. */
  csvUnit: string | null;
  takesTrials: boolean;
  takesUnit: boolean;
  /** Whether each whole value from `min` to `max` can have words, in `ratingLabels`. */
  takesLabels: boolean;
  needsLabels: boolean;
  takesStayAtOrBelow: boolean;
  takesHelp: boolean;
  /** Whether a value is a share of tries or steps. */
  isShare: boolean;
  bases: readonly CountBasis[];
  takesObservedMinutes: boolean;
  takesItems: boolean;
  takesEpisodes: boolean;
  takesSteps: boolean;
}

const NO_OPTIONS = {
  takesTrials: false,
  takesUnit: false,
  takesLabels: false,
  needsLabels: false,
  takesStayAtOrBelow: false,
  takesHelp: false,
  isShare: false,
  bases: ["session"],
  takesObservedMinutes: false,
  takesItems: false,
  takesEpisodes: false,
  takesSteps: false,
} as const;

const LEVEL_SCALE = {
  ...NO_OPTIONS,
  isInteger: true,
  rangeMessageKey: "validation.integerRange",
  calculatedDecimals: null,
  axis: "full-range",
  csvUnit: null,
  takesLabels: true,
} as const;

const PERCENT_SCALE = {
  ...NO_OPTIONS,
  min: 0,
  max: 100,
  isInteger: false,
  rangeMessageKey: "validation.percentRange",
  format: "percent",
  calculatedDecimals: 1,
  axis: "full-range",
  csvUnit: "%",
  takesHelp: true,
  isShare: true,
} as const;

const AMOUNT_SCALE = {
  ...NO_OPTIONS,
  min: 0,
  // An amount can be a mean of several observations, or of a unit such as miles.
  isInteger: false,
  rangeMessageKey: "validation.numberRange",
  calculatedDecimals: null,
  axis: "fit-values",
  takesStayAtOrBelow: true,
  takesHelp: true,
} as const;

/** Everything that differs between measures, except their controls in the app. */
export const MEASURES: Record<MeasureType, MeasureDefinition> = {
  rating: { ...LEVEL_SCALE, min: 1, max: 5, format: "out-of-max" },
  percent: { ...PERCENT_SCALE, takesTrials: true },
  count: {
    ...AMOUNT_SCALE,
    max: 100_000,
    format: "with-unit",
    csvUnit: null,
    takesUnit: true,
    bases: ["session", "hour", "day", "week", "month", "total"],
    takesObservedMinutes: true,
    takesItems: true,
  },
  duration: {
    ...AMOUNT_SCALE,
    max: 24 * 60 * 60,
    rangeMessageKey: "validation.durationRange",
    format: "duration",
    csvUnit: "s",
    bases: ["session", "day", "week", "month"],
    takesEpisodes: true,
  },
  steps: { ...PERCENT_SCALE, takesSteps: true },
  attainment: { ...LEVEL_SCALE, min: -2, max: 2, format: "signed", needsLabels: true },
};

export type MeasureOptions = Pick<
  Goal,
  | "measureType"
  | "ratingLabels"
  | "allowedHelp"
  | "countBasis"
  | "countsDistinct"
  | "episodeSummary"
  | "steps"
  | "successRule"
>;

/** The longest or average episodes of several sessions cannot be added up. */
export function listBases({
  measureType,
  episodeSummary,
}: Pick<Goal, "measureType" | "episodeSummary">): readonly CountBasis[] {
  const { bases, takesEpisodes } = MEASURES[measureType];
  return takesEpisodes && episodeSummary !== "total" ? ["session"] : bases;
}

export function canCountDistinct({
  measureType,
  countBasis,
}: Pick<Goal, "measureType" | "countBasis">): boolean {
  return MEASURES[measureType].takesItems && (countBasis === "session" || countBasis === "total");
}

type OptionalRuleTerm = Exclude<keyof SuccessRule, "sessions">;

/** A rule that counts days, weeks or months has no use for a term in that unit or a shorter one. */
const UNSUPPORTED_RULE_TERMS: Partial<Record<CountBasis, OptionalRuleTerm[]>> = {
  day: ["days", "withinDays"],
  week: ["days", "withinDays", "weeks"],
  month: ["days", "withinDays", "weeks"],
  total: ["isAverage"],
};

export function listUnsupportedRuleTerms({
  measureType,
  countBasis,
}: Pick<Goal, "measureType" | "countBasis">): OptionalRuleTerm[] {
  const basisTerms = UNSUPPORTED_RULE_TERMS[countBasis] ?? [];
  return MEASURES[measureType].isShare ? basisTerms : [...basisTerms, "minTrials", "poolsTrials"];
}

/** `goal` with the default of each option that its measure does not take. */
export function clearUnsupportedOptions<Options extends MeasureOptions>(goal: Options): Options {
  const { takesLabels, takesHelp, takesEpisodes, takesSteps } = MEASURES[goal.measureType];
  const countBasis = listBases(goal).includes(goal.countBasis) ? goal.countBasis : "session";
  return {
    ...goal,
    countBasis,
    successRule:
      goal.successRule && omit(goal.successRule, listUnsupportedRuleTerms({ ...goal, countBasis })),
    ...(!takesLabels && { ratingLabels: [] }),
    ...(!takesHelp && { allowedHelp: "" }),
    ...(!canCountDistinct({ ...goal, countBasis }) && { countsDistinct: false }),
    ...(!takesEpisodes && { episodeSummary: "total" }),
    ...(!takesSteps && { steps: [] }),
  };
}

const MAX_DAYS_BY_BASIS: Partial<Record<CountBasis, number>> = { week: 7, month: 31 };

/** The highest baseline or target. A duration's entry is at most a day, but its week or month holds more. */
export function getMaxLevel({ measureType, countBasis }: Pick<Goal, "measureType" | "countBasis">): number {
  const { max } = MEASURES[measureType];
  return measureType === "duration" ? max * (MAX_DAYS_BY_BASIS[countBasis] ?? 1) : max;
}

/** Returns the message for a `value` outside the scale of `measureType`, or null if it is valid. */
export function findMeasureRangeError(
  fieldKey: MessageKey,
  measureType: MeasureType,
  value: number,
  max = MEASURES[measureType].max,
): Message | null {
  const { min, isInteger, rangeMessageKey } = MEASURES[measureType];
  if (value >= min && value <= max && (!isInteger || Number.isInteger(value))) return null;
  return { key: rangeMessageKey, params: { field: { key: fieldKey }, min, max } };
}

/** A value with more than three decimals is taken for a calculated one. Any other is shown as it was typed. */
export function roundValueForDisplay(
  measureType: MeasureType | undefined,
  value: number,
  countBasis?: CountBasis,
): number {
  if (countBasis === "hour") return round(value, value < 1 || round(value, 2) === value ? 2 : 1);
  const decimals = measureType ? MEASURES[measureType].calculatedDecimals : null;
  return decimals === null || Math.round(value * 1000) / 1000 === value ? value : round(value, decimals);
}

/** The goal's own words for `value`, if it has any. */
export function findValueLabel(
  { measureType, ratingLabels }: Pick<Goal, "measureType" | "ratingLabels">,
  value: number,
): string | undefined {
  const { takesLabels, min } = MEASURES[measureType];
  return (takesLabels && ratingLabels[value - min]) || undefined;
}

/** For a fraction typed as a percent, returns both readings: 0.8 and 80. */
export function findFractionReadings(
  measureType: MeasureType | undefined,
  input: string | number,
): { typed: number; suggested: number } | null {
  const result = parseTypedNumber(String(input));
  if (!measureType || MEASURES[measureType].format !== "percent" || result.status !== "ok") return null;
  const suggested = suggestPercentForFraction(result.value);
  return suggested === null ? null : { typed: result.value, suggested };
}
