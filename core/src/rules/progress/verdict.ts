import { clamp, mean } from "es-toolkit";
import type { Goal } from "../../validators/goals";
import type { Verdict } from "../../validators/progress";
import { MEASURES } from "../measures";
import { isLowerBetter, type GoalRange } from "../percentOfTarget";
import { buildStepPredictor, findBestStepIndex, fitSlope, type Fit } from "./regression";
import { calculateTypicalValues, removeOutlier, type Sample } from "./sample";
import { adjustForSessionLength } from "./sessionLength";

export type MeasuredRange = GoalRange & Pick<Goal, "measureType">;

/** The quantile function of Student's t distribution. */
export type TQuantileLookup = (probability: number, degreesOfFreedom: number) => number;

const MIN_STEP_RUN_LENGTH = 3;
export const MIN_VERDICT_ENTRIES = 2 * MIN_STEP_RUN_LENGTH;

const MAX_SERIAL_CORRELATION = 0.5;
const MIN_CHANGE_SHARE = 0.15;
const LARGE_CHANGE_SHARE = 0.6;

/** One-sided significance levels. Noise seldom makes a large change, so a small one needs stronger evidence. */
const LINE_LEVELS = { large: 0.035, small: 0.008, withinAuthors: 0.06 };
const STEP_LEVELS = { large: 0.002, small: 0.0005, withinAuthors: 0.04 };

/** Sizes `change` against the child's own level, so that an ambitious target cannot hide it. Null if negligible. */
export function classifyChange(
  goal: MeasuredRange,
  values: number[],
  change: number,
): "large" | "small" | null {
  const { min, max } = MEASURES[goal.measureType];
  const level = Math.min(mean(values) - min, (max - min) / 2);
  const distanceToTarget = Math.abs(goal.target - goal.baseline) || Infinity;
  if (change <= MIN_CHANGE_SHARE * Math.min(level, distanceToTarget)) return null;
  return change >= LARGE_CHANGE_SHARE * level ? "large" : "small";
}

/** Neighbouring sessions that are alike carry less evidence than independent ones. */
export function getAdjustedStandardError({ standardError, serialCorrelation }: Fit): number {
  const correlation = clamp(serialCorrelation, 0, MAX_SERIAL_CORRELATION);
  return standardError * Math.sqrt((1 + correlation) / (1 - correlation));
}

/** Tests the real values for a change, along a line or in one step, that also holds within authors. */
function judgeValues(goal: MeasuredRange, sample: Sample, getTQuantile: TQuantileLookup): Verdict {
  const entryCount = sample.values.length;
  if (entryCount < MIN_VERDICT_ENTRIES || sample.days[0] === sample.days.at(-1)) return "too-early";
  const { days, values, authors } = entryCount > MIN_VERDICT_ENTRIES ? removeOutlier(sample) : sample;
  // Only this direction is tested, so a verdict never contradicts the values that are shown beside it.
  const { startValue, currentValue } = calculateTypicalValues(goal.measureType, sample);
  const direction = Math.sign(currentValue - startValue);

  function isSignificant(fit: Fit | null, level: number): boolean {
    if (!fit) return false;
    return (
      direction * fit.slope > getTQuantile(1 - level, fit.degreesOfFreedom) * getAdjustedStandardError(fit)
    );
  }

  /** `candidateCount` is how many predictors `predictor` was chosen from (Bonferroni's correction). */
  function showsChange(predictor: number[], levels: typeof LINE_LEVELS, candidateCount = 1): boolean {
    const fit = fitSlope(predictor, values);
    const size =
      fit && classifyChange(goal, values, direction * fit.slope * (predictor.at(-1)! - predictor[0]!));
    return (
      size !== null &&
      isSignificant(fit, levels[size] / candidateCount) &&
      isSignificant(fitSlope(predictor, values, authors), levels.withinAuthors / candidateCount)
    );
  }

  function showsStep(): boolean {
    const step = buildStepPredictor(values, findBestStepIndex(values, MIN_STEP_RUN_LENGTH));
    return showsChange(step, STEP_LEVELS, values.length - MIN_VERDICT_ENTRIES + 1);
  }

  if (!showsChange(days, LINE_LEVELS) && !showsStep()) return "no-clear-change";
  return direction === getBetterDirection(goal) ? "better" : "worse";
}

/** A change in a count per session must also hold once the length of the sessions is allowed for. */
export function judgeChange(
  goal: MeasuredRange,
  sample: Sample,
  getTQuantile: TQuantileLookup,
): { verdict: Verdict; followsSessionLength?: true } {
  const verdict = judgeValues(goal, sample, getTQuantile);
  if (verdict !== "better" && verdict !== "worse") return { verdict };
  const adjusted = adjustForSessionLength(goal, sample, sample.days);
  if (!adjusted || judgeValues(goal, adjusted, getTQuantile) === verdict) return { verdict };
  return { verdict: "no-clear-change", followsSessionLength: true };
}

export function getBetterDirection(goal: GoalRange): number {
  return isLowerBetter(goal) ? -1 : 1;
}
