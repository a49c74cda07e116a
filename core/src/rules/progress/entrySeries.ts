import type { AuthorAverage, LocationAverage } from "../../validators/progress";
import { locationTypeSchema } from "../../validators/sessions";

/** One goal's entries, ordered by start time and then by session id, without an object for each. */
export interface EntrySeries {
  readonly entryCount: number;
  /** Each author's id, or the key that replaced it at their purge, in the order of their first entries. */
  readonly authorKeys: string[];
  /** Epoch milliseconds. */
  getTime(index: number): number;
  getValue(index: number): number;
  /** An index into `authorKeys`. */
  getAuthorIndex(index: number): number;
  /** An index into `locationTypeSchema.options`. */
  getLocationIndex(index: number): number;
  getSessionId(index: number): string;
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

export function calculateAuthorAverages(
  series: EntrySeries,
  getAuthorName: (authorKey: string) => string,
): AuthorAverage[] {
  const totals = series.authorKeys.map((authorKey) => ({ authorKey, entryCount: 0, sum: 0 }));
  for (let index = 0; index < series.entryCount; index++) {
    const total = totals[series.getAuthorIndex(index)]!;
    total.entryCount += 1;
    total.sum += series.getValue(index);
  }
  return totals.map(({ authorKey, entryCount, sum }) => ({
    authorKey,
    authorName: getAuthorName(authorKey),
    entryCount,
    averageValue: sum / entryCount,
  }));
}
