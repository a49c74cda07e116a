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
/** A sum of squares below this is floating-point error. */
const EPSILON = 1e-12;

function subtractGroupMeans(values: number[], groups: number[]): number[] {
  const totals: { sum: number; count: number }[] = [];
  values.forEach((value, index) => {
    const total = (totals[groups[index]!] ??= { sum: 0, count: 0 });
    total.sum += value;
    total.count += 1;
  });
  return values.map((value, index) => {
    const { sum, count } = totals[groups[index]!]!;
    return value - sum / count;
  });
}

function sumProducts(left: number[], right: number[]): number {
  return left.reduce((sum, value, index) => sum + value * right[index]!, 0);
}

/** Least squares with one slope, and an intercept for each of `groups`. Null if the data cannot give a slope. */
export function fitSlope(predictor: number[], values: number[], groups = values.map(() => 0)): Fit | null {
  const x = subtractGroupMeans(predictor, groups);
  const y = subtractGroupMeans(values, groups);
  const sumXX = sumProducts(x, x);
  const degreesOfFreedom = values.length - new Set(groups).size - 1;
  if (sumXX < EPSILON || degreesOfFreedom < MIN_DEGREES_OF_FREEDOM) return null;

  const slope = sumProducts(y, y) < EPSILON ? 0 : sumProducts(x, y) / sumXX;
  const residuals = y.map((value, index) => value - slope * x[index]!);
  const sumOfSquares = sumProducts(residuals, residuals);
  const correlation = sumOfSquares < EPSILON ? 0 : sumProducts(residuals.slice(1), residuals) / sumOfSquares;
  return {
    slope,
    standardError: Math.sqrt(sumOfSquares / degreesOfFreedom / sumXX),
    degreesOfFreedom,
    serialCorrelation: correlation + (2 + 4 * correlation) / values.length,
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
