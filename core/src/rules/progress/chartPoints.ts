import { range } from "es-toolkit";
import { formatIsoInstant } from "../../text/instants";
import type { ChartPoint } from "../../validators/progress";
import { locationTypeSchema } from "../../validators/sessions";
import type { EntrySeries } from "./entrySeries";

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
  if (entryCount <= MAX_CHART_POINTS) return range(entryCount);

  const indexes = [0];
  for (let bucket = 0; bucket < THINNING_BUCKET_COUNT; bucket++) {
    const startIndex = Math.floor((bucket * entryCount) / THINNING_BUCKET_COUNT);
    const endIndex = Math.floor(((bucket + 1) * entryCount) / THINNING_BUCKET_COUNT);
    indexes.push(...findExtremeIndexes(series, startIndex, endIndex));
  }
  indexes.push(entryCount - 1);
  return [...new Set(indexes)];
}

export function selectChartPoints(series: EntrySeries): ChartPoint[] {
  return selectChartIndexes(series).map((index) => ({
    sessionId: series.getSessionId(index),
    startedAt: formatIsoInstant(series.getTime(index)),
    value: series.getValue(index),
    authorKey: series.authorKeys[series.getAuthorIndex(index)]!,
    locationType: locationTypeSchema.options[series.getLocationIndex(index)]!,
  }));
}
