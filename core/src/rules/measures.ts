import { formatLimit } from "../validators/fields";
import type { MeasureType } from "../validators/goals";

export const MEASURE_RANGES: Record<MeasureType, { min: number; max: number; isInteger: boolean }> = {
  rating: { min: 1, max: 5, isInteger: true },
  percent: { min: 0, max: 100, isInteger: false },
  count: { min: 0, max: 100_000, isInteger: true },
};

/** Returns the message for a `value` outside the scale of `measureType`, or null if it is valid. */
export function findMeasureValueError(label: string, measureType: MeasureType, value: number): string | null {
  const { min, max, isInteger } = MEASURE_RANGES[measureType];
  if (value >= min && value <= max && (!isInteger || Number.isInteger(value))) return null;
  return `${label} must be ${isInteger ? "a whole number" : "a percent"} from ${min} to ${formatLimit(max)}.`;
}
