import type { AuthorAverage, LocationAverage } from "../../validators/progress";
import { locationTypeSchema } from "../../validators/sessions";

/** One goal's entries, ordered by start time and then by session id, without an object for each. */
export interface EntrySeries {
  readonly entryCount: number;
  /** One for each author, purged or not, in the order of their first entries. */
  readonly authorTags: string[];
  /** Epoch milliseconds. */
  getTime(index: number): number;
  getValue(index: number): number;
  /** An index into `authorTags`. */
  getAuthorIndex(index: number): number;
  /** An index into `locationTypeSchema.options`. */
  getLocationIndex(index: number): number;
  getSessionId(index: number): string;
  /** The entries from `startIndex` on. */
  slice(startIndex: number): EntrySeries;
}

export type Author = Pick<AuthorAverage, "authorKey" | "authorName">;
export type AuthorLookup = (authorTag: string) => Author;

function addToTotals(
  series: EntrySeries,
  getTotal: (index: number) => { entryCount: number; sum: number },
): void {
  for (let index = 0; index < series.entryCount; index++) {
    const total = getTotal(index);
    total.entryCount += 1;
    total.sum += series.getValue(index);
  }
}

/** The mean value at each location, in the goal's own unit. */
export function calculateLocationAverages(series: EntrySeries): LocationAverage[] {
  const totals = locationTypeSchema.options.map((locationType) => ({ locationType, entryCount: 0, sum: 0 }));
  addToTotals(series, (index) => totals[series.getLocationIndex(index)]!);
  return totals.map(({ locationType, entryCount, sum }) => ({
    locationType,
    entryCount,
    averageValue: entryCount > 0 ? sum / entryCount : null,
  }));
}

/** `authors` has one item for each of `series.authorTags`. */
export function calculateAuthorAverages(series: EntrySeries, authors: Author[]): AuthorAverage[] {
  const totals = authors.map((author) => ({ author, entryCount: 0, sum: 0 }));
  addToTotals(series, (index) => totals[series.getAuthorIndex(index)]!);
  return totals.map(({ author, entryCount, sum }) => ({
    entryCount,
    averageValue: sum / entryCount,
    ...author,
  }));
}
