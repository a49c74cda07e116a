import { mapValues, mean, median, range, sum } from "es-toolkit";
import type { MeasureType } from "../../validators/goals";
import type { GoalRange } from "../percentOfTarget";
import type { EntrySeries } from "./entrySeries";
import type { TrendDependencies } from "./trend";

export const MAX_SAMPLE_ENTRIES = 200;
/** Typical values and drops are read from this many entries at either end. */
export const END_ENTRY_COUNT = 16;
const MIN_TRIALS_FOR_MEDIAN = 4;

/** The entries that a statistical test reads, as parallel arrays, oldest first. */
export interface Sample {
  days: number[];
  values: number[];
  authors: number[];
  /** See `calculateSampleSize`. */
  sizes: number[];
}

/** Every index or, of a longer series, both ends in full and evenly spaced ones between them. */
function selectSampleIndexes(entryCount: number): number[] {
  if (entryCount <= MAX_SAMPLE_ENTRIES) return range(entryCount);
  const middleCount = MAX_SAMPLE_ENTRIES - 2 * END_ENTRY_COUNT;
  const stride = (entryCount - 2 * END_ENTRY_COUNT) / middleCount;
  const middle = range(middleCount).map((position) => END_ENTRY_COUNT + Math.floor(position * stride));
  return range(END_ENTRY_COUNT).concat(middle, range(entryCount - END_ENTRY_COUNT, entryCount));
}

/** Leaves out today's sum of a goal per day, which would read as a fall until the day is over. */
export function readSample(
  { countBasis }: GoalRange,
  series: EntrySeries,
  { getDayNumber, today }: TrendDependencies,
): Sample {
  const lastIndex = series.entryCount - 1;
  const endsWithOpenDay =
    countBasis === "day" && lastIndex >= 0 && getDayNumber(series.getTime(lastIndex)) >= today;
  const indexes = selectSampleIndexes(endsWithOpenDay ? lastIndex : series.entryCount);
  return {
    days: indexes.map((index) => getDayNumber(series.getTime(index))),
    values: indexes.map((index) => series.getValue(index)),
    authors: indexes.map((index) => series.getAuthorIndex(index)),
    sizes: indexes.map((index) => series.getSampleSize(index)),
  };
}

/** Leaves out an entry that is further from all the others than their whole range, since it would decide a fit. */
export function removeOutlier(sample: Sample): Sample {
  const sorted = Float64Array.from(sample.values).sort();
  const [lowest, highest] = [sorted[0]!, sorted.at(-1)!];
  const midpoint = (lowest + highest) / 2;
  const isHighestIsolated = sorted.at(-2)! < midpoint;
  const isLowestIsolated = sorted[1]! > midpoint;
  if (!isHighestIsolated && !isLowestIsolated) return sample;

  const outlierIndex = sample.values.indexOf(isHighestIsolated ? highest : lowest);
  return mapValues(sample, (column) => column.filter((_value, index) => index !== outlierIndex));
}

/** Even counts give two people who take turns equal weight. */
function countTypicalEntries(entryCount: number): number {
  if (entryCount >= 40) return 6;
  return entryCount >= 8 ? 4 : Math.min(3, entryCount - 1);
}

/** The median or, for tallies of a few tries, their pooled percent: the median of single tries is 0% or 100%. */
function calculateTypicalPercent(values: number[], trialCounts: number[]): number {
  const isPooled = !trialCounts.includes(0) && mean(trialCounts) < MIN_TRIALS_FOR_MEDIAN;
  if (!isPooled) return median(values);
  return sum(values.map((value, index) => value * trialCounts[index]!)) / sum(trialCounts);
}

/** The typical values of the first few and the last few of at least three entries. */
export function calculateTypicalValues(
  measureType: MeasureType,
  { values, sizes }: Sample,
): { startValue: number; currentValue: number } {
  const count = countTypicalEntries(values.length);
  const calculateForRange = (start: number, end?: number): number =>
    measureType === "percent"
      ? calculateTypicalPercent(values.slice(start, end), sizes.slice(start, end))
      : median(values.slice(start, end));
  return { startValue: calculateForRange(0, count), currentValue: calculateForRange(-count) };
}
