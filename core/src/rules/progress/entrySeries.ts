import { formatIsoInstant } from "../../text/instants";
import type { LocationAverage, ProgressPoint } from "../../validators/progress";
import { locationTypeSchema } from "../../validators/sessions";

/** One goal's entries, ordered by start time and then by session id, without an object for each. */
export interface EntrySeries {
  readonly entryCount: number;
  /** Epoch milliseconds. */
  getTime(index: number): number;
  getValue(index: number): number;
  /** An index into `locationTypeSchema.options`. */
  getLocationIndex(index: number): number;
  getSessionId(index: number): string;
}

export const MAX_CHART_POINTS = 60;
const THINNING_BUCKET_COUNT = 16;

/** The indexes of the lowest and the highest value from `startIndex` to just before `endIndex`, in order. */
function findExtremeIndexes(series: EntrySeries, startIndex: number, endIndex: number): [number, number] {
  let minIndex = startIndex;
  let maxIndex = startIndex;
  let minValue = Infinity;
  let maxValue = -Infinity;
  for (let index = startIndex; index < endIndex; index++) {
    const value = series.getValue(index);
    if (value < minValue) {
      minIndex = index;
      minValue = value;
    }
    if (value > maxValue) {
      maxIndex = index;
      maxValue = value;
    }
  }
  return minIndex < maxIndex ? [minIndex, maxIndex] : [maxIndex, minIndex];
}

/** Keeps the first entry, the last, and the lowest and highest of each equal-sized run of entries. */
function selectChartIndexes(series: EntrySeries): number[] {
  const { entryCount } = series;
  if (entryCount <= MAX_CHART_POINTS) return Array.from({ length: entryCount }, (_item, index) => index);

  const indexes = [0];
  for (let bucket = 0; bucket < THINNING_BUCKET_COUNT; bucket++) {
    const startIndex = Math.floor((bucket * entryCount) / THINNING_BUCKET_COUNT);
    const endIndex = Math.floor(((bucket + 1) * entryCount) / THINNING_BUCKET_COUNT);
    indexes.push(...findExtremeIndexes(series, startIndex, endIndex));
  }
  indexes.push(entryCount - 1);
  return [...new Set(indexes)];
}

/**
 * A class, because V8 may decide to allocate all later objects of a literal in its old generation
 * (pretenuring). At hundreds of points a response, that causes frequent full garbage collections.
 */
class SeriesPoint implements ProgressPoint {
  sessionId: string;
  startedAt: string;
  value: number;

  constructor(series: EntrySeries, index: number) {
    this.sessionId = series.getSessionId(index);
    this.startedAt = formatIsoInstant(series.getTime(index));
    this.value = series.getValue(index);
  }
}

export function selectChartPoints(series: EntrySeries): ProgressPoint[] {
  return selectChartIndexes(series).map((index) => new SeriesPoint(series, index));
}

/** The mean value at each location, in the goal's own unit. */
export function calculateLocationAverages(series: EntrySeries): LocationAverage[] {
  const totals = locationTypeSchema.options.map((locationType) => ({ locationType, entryCount: 0, sum: 0 }));
  for (let index = 0; index < series.entryCount; index++) {
    const total = totals[series.getLocationIndex(index)]!;
    total.entryCount += 1;
    total.sum += series.getValue(index);
  }
  return totals.map(({ locationType, entryCount, sum }) => ({
    locationType,
    entryCount,
    averageValue: entryCount > 0 ? sum / entryCount : null,
  }));
}
