export interface Fit {
  slope: number;
  /** Of `slope`, if the residuals are independent. */
  standardError: number;
  degreesOfFreedom: number;
  /** The lag-1 correlation of the residuals. */
  serialCorrelation: number;
}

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

/** Least squares with one slope, and an intercept for each of `groups`. Null if `predictor` varies in no group. */
export function fitSlope(predictor: number[], values: number[], groups = values.map(() => 0)): Fit | null {
  const x = subtractGroupMeans(predictor, groups);
  const y = subtractGroupMeans(values, groups);
  const sumXX = sumProducts(x, x);
  const degreesOfFreedom = values.length - new Set(groups).size - 1;
  if (sumXX < EPSILON || degreesOfFreedom < 2) return null;

  const slope = sumProducts(x, y) / sumXX;
  const residuals = y.map((value, index) => value - slope * x[index]!);
  const sumOfSquares = sumProducts(residuals, residuals);
  return {
    slope,
    standardError: Math.sqrt(sumOfSquares / degreesOfFreedom / sumXX),
    degreesOfFreedom,
    serialCorrelation: sumOfSquares < EPSILON ? 0 : sumProducts(residuals.slice(1), residuals) / sumOfSquares,
  };
}
