import { mean } from "es-toolkit";

export interface Fit {
  slope: number;
  /** Of `slope`, if the residuals are independent. */
  standardError: number;
  degreesOfFreedom: number;
  /** The lag-1 correlation of the residuals, corrected for its bias in short series. */
  serialCorrelation: number;
}

const MIN_DEGREES_OF_FREEDOM = 2;
/** A sum of products below this is floating-point error. */
const EPSILON = 1e-12;

interface GroupTotal {
  count: number;
  sumX: number;
  sumY: number;
}

function sumByGroup(xs: number[], ys: number[], groups: number[]): GroupTotal[] {
  const totals: GroupTotal[] = [];
  for (let index = 0; index < xs.length; index++) {
    const total = (totals[groups[index]!] ??= { count: 0, sumX: 0, sumY: 0 });
    total.count += 1;
    total.sumX += xs[index]!;
    total.sumY += ys[index]!;
  }
  return totals;
}

/** Least squares with one slope, and an intercept for each of `groups`. Null if the data cannot give a slope. */
export function fitSlope(
  xs: number[],
  ys: number[],
  groups = new Array<number>(xs.length).fill(0),
): Fit | null {
  const totals = sumByGroup(xs, ys, groups);
  const degreesOfFreedom = xs.length - totals.filter(Boolean).length - 1;

  let sumXX = 0;
  let sumXY = 0;
  for (let index = 0; index < xs.length; index++) {
    const { count, sumX, sumY } = totals[groups[index]!]!;
    const x = xs[index]! - sumX / count;
    sumXX += x * x;
    sumXY += x * (ys[index]! - sumY / count);
  }
  if (sumXX < EPSILON || degreesOfFreedom < MIN_DEGREES_OF_FREEDOM) return null;
  const slope = Math.abs(sumXY) < EPSILON ? 0 : sumXY / sumXX;

  let sumOfSquares = 0;
  let sumOfLagProducts = 0;
  let previousResidual = 0;
  for (let index = 0; index < xs.length; index++) {
    const { count, sumX, sumY } = totals[groups[index]!]!;
    const residual = ys[index]! - sumY / count - slope * (xs[index]! - sumX / count);
    sumOfSquares += residual * residual;
    sumOfLagProducts += residual * previousResidual;
    previousResidual = residual;
  }
  const correlation = sumOfSquares < EPSILON ? 0 : sumOfLagProducts / sumOfSquares;
  return {
    slope,
    standardError: Math.sqrt(sumOfSquares / degreesOfFreedom / sumXX),
    degreesOfFreedom,
    serialCorrelation: correlation + (2 + 4 * correlation) / xs.length,
  };
}

/** A predictor that is 0 before `stepIndex` and 1 from it on, so that its slope is a difference of means. */
export function buildStepPredictor(values: number[], stepIndex: number): number[] {
  return values.map((_value, index) => (index < stepIndex ? 0 : 1));
}

/** The index of the step that fits `values` best, with at least `minRunLength` values on each side. */
export function findBestStepIndex(values: number[], minRunLength: number): number {
  const count = values.length;
  const average = mean(values);
  let best = { index: minRunLength, score: 0 };
  let deviationSum = 0;
  for (let index = 1; index <= count - minRunLength; index++) {
    deviationSum += values[index - 1]! - average;
    const score = deviationSum ** 2 / (index * (count - index));
    if (index >= minRunLength && score > best.score) best = { index, score };
  }
  return best.index;
}
