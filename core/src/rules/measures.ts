import { parseTypedNumber, suggestPercentForFraction } from "../text/numbers";
import { formatLimit } from "../validators/fields";
import type { MeasureType } from "../validators/goals";

export const MEASURE_RANGES: Record<MeasureType, { min: number; max: number; isInteger: boolean }> = {
  rating: { min: 1, max: 5, isInteger: true },
  percent: { min: 0, max: 100, isInteger: false },
  // A count can be a mean of several observations, or of a unit such as minutes.
  count: { min: 0, max: 100_000, isInteger: false },
};

const VALUE_DESCRIPTIONS: Record<MeasureType, string> = {
  rating: "a whole number",
  percent: "a percent",
  count: "a number",
};

/** Returns the message for a `value` outside the scale of `measureType`, or null if it is valid. */
export function findMeasureValueError(label: string, measureType: MeasureType, value: number): string | null {
  const { min, max, isInteger } = MEASURE_RANGES[measureType];
  if (value >= min && value <= max && (!isInteger || Number.isInteger(value))) return null;
  return `${label} must be ${VALUE_DESCRIPTIONS[measureType]} from ${min} to ${formatLimit(max)}.`;
}

/** A percent with more than three decimals is a share of trials, and gets one. Any other value is as it was typed. */
export function roundValueForDisplay(measureType: MeasureType | undefined, value: number): number {
  const isCalculated = measureType === "percent" && Math.round(value * 1000) / 1000 !== value;
  return isCalculated ? Math.round(value * 10) / 10 : value;
}

/** For a fraction typed as a percent, returns both readings: 0.8 and 80. */
export function findFractionReadings(
  measureType: MeasureType | undefined,
  input: string | number,
): { typed: number; suggested: number } | null {
  const result = parseTypedNumber(String(input));
  if (measureType !== "percent" || result.status !== "ok") return null;
  const suggested = suggestPercentForFraction(result.value);
  return suggested === null ? null : { typed: result.value, suggested };
}
