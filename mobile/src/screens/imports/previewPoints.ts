import {
  DAY_MS,
  getImportedMinutes,
  listResults,
  NO_AUTHOR_TAG,
  NO_LOCATION_INDEX,
  type Goal,
  type ImportEntry,
  type ChartPoint,
} from "@inchstones/core";

const MAX_POINT_COUNT = 120;

/** The chart points of `entries` in the goal's basis, at noon UTC. `entries` must be oldest first. */
export function listPreviewPoints(goal: Goal, entries: ImportEntry[], weekStartDay: number): ChartPoint[] {
  const seriesEntries = entries.map((entry, index) => ({
    time: Date.parse(`${entry.date}T12:00:00Z`),
    value: entry.value,
    sampleSize: getImportedMinutes(entry, goal) ?? 0,
    sessionId: String(index),
    authorTag: NO_AUTHOR_TAG,
    locationIndex: NO_LOCATION_INDEX,
  }));
  const results = listResults(seriesEntries, goal.countBasis, {
    getDayNumber: (epochMs) => Math.floor(epochMs / DAY_MS),
    weekStartDay,
    initialTotal: goal.baseline,
  });
  const stride = Math.ceil(results.length / MAX_POINT_COUNT);
  return results
    .filter((_, index) => index % stride === 0 || index === results.length - 1)
    .map(({ time, value, sessionId }) => ({
      value,
      sessionId,
      startedAt: new Date(time).toISOString(),
      authorKey: "",
      locationType: null,
    }));
}
