import { formatIsoInstant } from "../../text/instants";
import type { LocationAverage, ProgressPoint } from "../../validators/progress";
import { locationTypeSchema } from "../../validators/sessions";

/** One goal's entries as parallel arrays, ordered by start time and then by session id. */
export interface EntrySeries {
  /** Epoch milliseconds. */
  times: Float64Array;
  values: Float64Array;
  /** Indexes into `locationTypeSchema.options`. */
  locationIndexes: Uint8Array;
  /** A function, so that only the ids of the chart's points are decoded. */
  getSessionId(index: number): string;
}

export const MAX_CHART_POINTS = 60;
const THINNING_BUCKET_COUNT = 16;

/** Keeps the first entry, the last, and the lowest and highest of each equal-sized run of entries. */
function selectChartIndexes(values: Float64Array): number[] {
  const entryCount = values.length;
  if (entryCount <= MAX_CHART_POINTS) return [...values.keys()];

  const indexes = new Set([0]);
  for (let bucket = 0; bucket < THINNING_BUCKET_COUNT; bucket++) {
    const startIndex = Math.floor((bucket * entryCount) / THINNING_BUCKET_COUNT);
    const endIndex = Math.floor(((bucket + 1) * entryCount) / THINNING_BUCKET_COUNT);
    let minIndex = startIndex;
    let maxIndex = startIndex;
    for (let index = startIndex + 1; index < endIndex; index++) {
      if (values[index]! < values[minIndex]!) minIndex = index;
      if (values[index]! > values[maxIndex]!) maxIndex = index;
    }
    indexes.add(Math.min(minIndex, maxIndex)).add(Math.max(minIndex, maxIndex));
  }
  return [...indexes.add(entryCount - 1)];
}

export function selectChartPoints({ times, values, getSessionId }: EntrySeries): ProgressPoint[] {
  return selectChartIndexes(values).map((index) => ({
    sessionId: getSessionId(index),
    startedAt: formatIsoInstant(times[index]!),
    value: values[index]!,
  }));
}

/** The mean value at each location, in the goal's own unit. */
export function calculateLocationAverages({ values, locationIndexes }: EntrySeries): LocationAverage[] {
  const counts = new Uint32Array(locationTypeSchema.options.length);
  const sums = new Float64Array(locationTypeSchema.options.length);
  for (let index = 0; index < values.length; index++) {
    const locationIndex = locationIndexes[index]!;
    counts[locationIndex]! += 1;
    sums[locationIndex]! += values[index]!;
  }
  return locationTypeSchema.options.map((locationType, index) => {
    const entryCount = counts[index]!;
    return { locationType, entryCount, averageValue: entryCount > 0 ? sums[index]! / entryCount : null };
  });
}
