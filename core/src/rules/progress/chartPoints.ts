import { groupBy, range } from "es-toolkit";
import type { ChartPoint, ProgressPoint } from "../../validators/progress";
import { locationTypeSchema } from "../../validators/sessionInput";
import type { EntryGroup } from "./entryGroups";
import type { Author, EntrySeries } from "./entrySeries";

export const MAX_CHART_POINTS = 60;
const THINNING_RUN_COUNT = 10;
const LOCATION_TYPES = locationTypeSchema.options;

/** Splits `items` into `runCount` consecutive runs whose lengths differ by at most one. */
export function splitIntoRuns<Item>(items: Item[], runCount: number): Item[][] {
  const getRunStart = (run: number): number => Math.floor((run * items.length) / runCount);
  return range(runCount).map((run) => items.slice(getRunStart(run), getRunStart(run + 1)));
}

/** Of `indexes`, those of the lowest and the highest value. */
function findExtremeIndexes(series: EntrySeries, indexes: number[]): number[] {
  let minIndex = 0;
  let maxIndex = 0;
  let minValue = Infinity;
  let maxValue = -Infinity;
  for (let position = 0; position < indexes.length; position++) {
    const index = indexes[position]!;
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
  return [minIndex, maxIndex];
}

/** The first and last index of each line of a chart that is split by `field`. */
function listLineEnds(groups: EntryGroup[], field: "authorIndex" | "locationIndex"): number[] {
  return Object.values(groupBy(groups, (group) => group[field])).flatMap((line) => [
    Math.min(...line.map(({ indexes }) => indexes[0]!)),
    Math.max(...line.map(({ indexes }) => indexes.at(-1)!)),
  ]);
}

/** Thins each of `groups` separately, so that a split chart loses no line. */
function selectChartIndexes(series: EntrySeries, groups: EntryGroup[]): number[] {
  if (series.entryCount <= MAX_CHART_POINTS) return range(series.entryCount);

  const selected = new Set([
    ...listLineEnds(groups, "authorIndex"),
    ...listLineEnds(groups, "locationIndex"),
  ]);
  for (const { indexes } of groups) {
    const runCount = Math.max(1, Math.floor((THINNING_RUN_COUNT * indexes.length) / series.entryCount));
    for (const run of splitIntoRuns(indexes, runCount)) {
      for (const index of findExtremeIndexes(series, run)) selected.add(index);
    }
  }
  return [...selected].sort((a, b) => a - b);
}

export function readPoint(series: EntrySeries, index: number): ProgressPoint {
  return {
    sessionId: series.getSessionId(index),
    startedAt: new Date(series.getTime(index)).toISOString(),
    value: series.getValue(index),
  };
}

/** `authors` has one item for each of `series.authorTags`. */
export function selectChartPoints(
  series: EntrySeries,
  groups: EntryGroup[],
  authors: Author[],
): ChartPoint[] {
  return selectChartIndexes(series, groups).map((index) => {
    const { sessionId, startedAt, value } = readPoint(series, index);
    const { authorKey } = authors[series.getAuthorIndex(index)]!;
    return {
      sessionId,
      startedAt,
      value,
      authorKey,
      locationType: LOCATION_TYPES[series.getLocationIndex(index)] ?? null,
    };
  });
}
