import { clamp, mapValues, mean, median, range } from "es-toolkit";
import type { Goal } from "../../validators/goals";
import type { Verdict } from "../../validators/progress";
import { MEASURES } from "../measures";
import { isLowerBetter, type GoalRange } from "../percentOfTarget";
import { buildStepPredictor, findBestStepIndex, fitSlope, type Fit } from "./regression";
import { calculateTypicalValues, END_ENTRY_COUNT, type Sample } from "./sample";
import { adjustForSessionLength } from "./sessionLength";

export type MeasuredRange = GoalRange & Pick<Goal, "measureType">;

/** The quantile function of Student's t distribution. */
export type TQuantileLookup = (probability: number, degreesOfFreedom: number) => number;

const MIN_STEP_RUN_LENGTH = 3;
export const MIN_VERDICT_ENTRIES = 2 * MIN_STEP_RUN_LENGTH;
const DROP_ENTRY_COUNT = 4;
export const MIN_DROP_SAMPLE_ENTRIES = 2 * DROP_ENTRY_COUNT;

const MAX_SERIAL_CORRELATION = 0.5;
const MIN_CHANGE_SHARE = 0.15;
const LARGE_CHANGE_SHARE = 0.6;

/** One-sided significance levels. Noise seldom makes a large change, so a small one needs stronger evidence. */
const LINE_LEVELS = { large: 0.035, small: 0.008, withinAuthors: 0.06 };
const STEP_LEVELS = { large: 0.002, small: 0.0005, withinAuthors: 0.04 };
const DROP_LEVELS = { large: 0.007, small: 0.0002 };

/** Sizes `change` against the child's own level, so that an ambitious target cannot hide it. Null if negligible. */
function classifyChange(goal: MeasuredRange, values: number[], change: number): "large" | "small" | null {
  const { min, max } = MEASURES[goal.measureType];
  const level = Math.min(mean(values) - min, (max - min) / 2);
  const distanceToTarget = Math.abs(goal.target - goal.baseline) || Infinity;
  if (change <= MIN_CHANGE_SHARE * Math.min(level, distanceToTarget)) return null;
  return change >= LARGE_CHANGE_SHARE * level ? "large" : "small";
}

/** Neighbouring sessions that are alike carry less evidence than independent ones. */
function getAdjustedStandardError({ standardError, serialCorrelation }: Fit): number {
  const correlation = clamp(serialCorrelation, 0, MAX_SERIAL_CORRELATION);
  return standardError * Math.sqrt((1 + correlation) / (1 - correlation));
}

/** Tests the real values for a change, along a line or in one step, that also holds within authors. */
function judgeValues(goal: MeasuredRange, sample: Sample, getTQuantile: TQuantileLookup): Verdict {
  const { days, values, authors } = sample;
  if (values.length < MIN_VERDICT_ENTRIES || days[0] === days.at(-1)) return "too-early";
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

function getBetterDirection(goal: GoalRange): number {
  return isLowerBetter(goal) ? -1 : 1;
}

/** If `values` were improving, moves each along their line to the level reached at the last but one. */
function carryGainsForward(goal: GoalRange, values: number[], authors: number[]): number[] {
  const slope = fitSlope(range(values.length), values, authors)?.slope ?? 0;
  if (Math.sign(slope) !== getBetterDirection(goal)) return values;
  return values.map((value, index) => value + slope * (values.length - 2 - index));
}

/** Whether the last four entries are clearly worse than the level reached before them, within authors. */
function endsWithDrop(
  goal: MeasuredRange,
  { days, values, authors }: Sample,
  getTQuantile: TQuantileLookup,
): boolean {
  const isSingleDay = days.at(-DROP_ENTRY_COUNT) === days.at(-1);
  if (values.length < MIN_DROP_SAMPLE_ENTRIES || isSingleDay) return false;

  const dropIndex = values.length - DROP_ENTRY_COUNT;
  const earlier = carryGainsForward(goal, values.slice(0, dropIndex), authors.slice(0, dropIndex));
  const recent = values.slice(dropIndex);
  const worseDirection = -getBetterDirection(goal);
  const previousValue = median(values.slice(dropIndex - DROP_ENTRY_COUNT, dropIndex));
  const isOngoing = recent.slice(1).every((value) => Math.sign(value - previousValue) === worseDirection);
  const fit = fitSlope(buildStepPredictor(values, dropIndex), [...earlier, ...recent], authors);
  if (!isOngoing || !fit) return false;

  const drop = worseDirection * fit.slope;
  const size = classifyChange(goal, values, drop);
  return (
    size !== null && drop > getTQuantile(1 - DROP_LEVELS[size], fit.degreesOfFreedom) * fit.standardError
  );
}

/** As for a verdict, a drop that the length of the sessions explains is none. */
export function hasRecentDrop(goal: MeasuredRange, sample: Sample, getTQuantile: TQuantileLookup): boolean {
  const recent = mapValues(sample, (column) => column.slice(-END_ENTRY_COUNT));
  if (!endsWithDrop(goal, recent, getTQuantile)) return false;
  const step = buildStepPredictor(recent.values, recent.values.length - DROP_ENTRY_COUNT);
  const adjusted = adjustForSessionLength(goal, recent, step);
  return !adjusted || endsWithDrop(goal, adjusted, getTQuantile);
}
