import type { StepResult, Trials } from "../validators/sessionInput";

/** The largest error of rounding to one decimal, plus a margin for floating-point error. */
const ROUNDING_TOLERANCE = 0.0501;

export function countTrials(trials: Trials): number {
  return trials.independent + trials.prompted + trials.missed;
}

/** A step that was not observed is no trial. */
export function tallySteps(stepResults: StepResult[]): Trials {
  const trials = { independent: 0, prompted: 0, missed: 0 };
  for (const result of stepResults) if (result) trials[result] += 1;
  return trials;
}

/** The percent of `trials` that were independent or, if `allowsHelp`, prompted. `trials` must not be empty. */
export function calculateTrialPercent(trials: Trials, allowsHelp = false): number {
  return (100 * (trials.independent + (allowsHelp ? trials.prompted : 0))) / countTrials(trials);
}

/** True if `value` is the share of `trials`, exact or rounded: 2 of 3 matches 66.67, 66.7 and 67. */
export function matchesTrials(value: number, trials: Trials, allowsHelp = false): boolean {
  const percent = calculateTrialPercent(trials, allowsHelp);
  return value === Math.round(percent) || Math.abs(value - percent) <= ROUNDING_TOLERANCE;
}

/** A step can be reworded, but wording that moves to another index would take over that step's results. */
export function hasMovedStep(previousSteps: string[], steps: string[]): boolean {
  return steps.some((step, index) => step !== previousSteps[index] && previousSteps.includes(step));
}
