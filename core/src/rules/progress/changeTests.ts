import { clamp, range, sum } from "es-toolkit";
import type { Verdict } from "../../validators/progress";
import { isLowerBetter, type GoalRange } from "../percentOfTarget";
import type { DayNumberLookup } from "./calendarDays";
import type { EntrySeries } from "./entrySeries";
import { fitSlope, type Fit } from "./regression";

export const MIN_VERDICT_ENTRIES = 6;
export const MAX_SAMPLE_ENTRIES = 200;
export const DROP_ENTRY_COUNT = 4;

/** The quantile function of Student's t distribution. */
export type TQuantileLookup = (probability: number, degreesOfFreedom: number) => number;

/** Entries as parallel arrays, oldest first. */
export interface Sample {
  days: number[];
  values: number[];
  authors: number[];
}

export function readSample(series: EntrySeries, getDayNumber: DayNumberLookup): Sample {
  const indexes = range(Math.max(0, series.entryCount - MAX_SAMPLE_ENTRIES), series.entryCount);
  return {
    days: indexes.map((index) => getDayNumber(series.getTime(index))),
    values: indexes.map((index) => series.getValue(index)),
    authors: indexes.map((index) => series.getAuthorIndex(index)),
  };
}

function findBestStep(values: number[]): number {
  const total = sum(values);
  let best = { index: 3, score: 0 };
  let sumBefore = sum(values.slice(0, 2));
  for (let index = 3; index <= values.length - 3; index++) {
    sumBefore += values[index - 1]!;
    const score = (sumBefore - (total * index) / values.length) ** 2 / (index * (values.length - index));
    if (score > best.score) best = { index, score };
  }
  return best.index;
}

export function judgeChange(
  goal: GoalRange,
  { days, values, authors }: Sample,
  getTQuantile: TQuantileLookup,
): Verdict {
  const count = values.length;
  if (count < MIN_VERDICT_ENTRIES || days[0] === days.at(-1)) return "too-early";
  function getClearSign(fit: Fit | null, level: number): number {
    if (!fit) return 0;
    const r = clamp(fit.serialCorrelation + (2 + 4 * fit.serialCorrelation) / count, 0, 0.5);
    const margin =
      getTQuantile(1 - level, fit.degreesOfFreedom) * fit.standardError * Math.sqrt((1 + r) / (1 - r));
    return Math.abs(fit.slope) > margin ? Math.sign(fit.slope) : 0;
  }
  function testPredictor(predictor: number[], level: number, authorLevel: number): number {
    const fit = fitSlope(predictor, values);
    const sign = getClearSign(fit, level);
    if (
      !fit ||
      sign * fit.slope * (predictor.at(-1)! - predictor[0]!) <= 0.15 * Math.abs(goal.target - goal.baseline)
    )
      return 0;
    return getClearSign(fitSlope(predictor, values, authors), authorLevel) === sign ? sign : 0;
  }
  const stepIndex = findBestStep(values);
  const sign =
    testPredictor(days, 0.025, 0.05) ||
    testPredictor(
      values.map((_value, index) => Number(index >= stepIndex)),
      0.002 / (count - 5),
      0.002,
    );
  if (sign === 0) return "no-clear-change";
  return sign < 0 === isLowerBetter(goal) ? "better" : "worse";
}

export function hasRecentDrop(goal: GoalRange, sample: Sample, getTQuantile: TQuantileLookup): boolean {
  const values = sample.values.slice(-16);
  const isRecent = values.map((_value, index) => Number(index >= values.length - DROP_ENTRY_COUNT));
  const fit = values.length >= 7 && fitSlope(isRecent, values, sample.authors.slice(-16));
  if (!fit) return false;
  const drop = isLowerBetter(goal) ? fit.slope : -fit.slope;
  return (
    drop >
    Math.max(
      getTQuantile(0.99, fit.degreesOfFreedom) * fit.standardError,
      0.3 * Math.abs(goal.target - goal.baseline),
    )
  );
}
