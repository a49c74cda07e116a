import type { Trials } from "../validators/sessions";

/** Accepts a share that the client rounded to one decimal (2 of 3 as 66.7). */
const ROUNDING_TOLERANCE = 0.0501;

export function countTrials(trials: Trials): number {
  return trials.independent + trials.prompted + trials.missed;
}

/** The independent share of `trials` as a percent. `trials` must hold at least one trial. */
export function calculateTrialPercent(trials: Trials): number {
  return (100 * trials.independent) / countTrials(trials);
}

export function matchesTrials(value: number, trials: Trials): boolean {
  return Math.abs(value - calculateTrialPercent(trials)) <= ROUNDING_TOLERANCE;
}
