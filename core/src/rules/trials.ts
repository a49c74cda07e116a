import type { Trials } from "../validators/sessions";

/** The largest error of rounding to one decimal, plus a margin for floating-point error. */
const ROUNDING_TOLERANCE = 0.0501;

export function countTrials(trials: Trials): number {
  return trials.independent + trials.prompted + trials.missed;
}

/** The independent share of `trials` as a percent. `trials` must hold at least one trial. */
export function calculateTrialPercent(trials: Trials): number {
  return (100 * trials.independent) / countTrials(trials);
}

/** True if `value` is the share of `trials`, exact or rounded: 2 of 3 matches 66.67, 66.7 and 67. */
export function matchesTrials(value: number, trials: Trials): boolean {
  const percent = calculateTrialPercent(trials);
  return value === Math.round(percent) || Math.abs(value - percent) <= ROUNDING_TOLERANCE;
}
