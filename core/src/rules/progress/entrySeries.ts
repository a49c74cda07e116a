import { range, uniq } from "es-toolkit";
import type { AuthorAverage } from "../../validators/progress";
import { locationTypeSchema } from "../../validators/sessionInput";

/** These two mark an imported entry, and a day's sum of the entries of several authors or locations. */
export const NO_AUTHOR_TAG = "";
export const NO_LOCATION_INDEX = locationTypeSchema.options.length;

/** One goal's entries, ordered by start time and then by session id, without an object for each. */
export interface EntrySeries {
  readonly entryCount: number;
  /** One for each author, purged or not, in the order of their first entries. */
  readonly authorTags: string[];
  /** For a running total, its amount before the first entry. */
  readonly initialTotal?: number;
  /** Epoch milliseconds. */
  getTime(index: number): number;
  getValue(index: number): number;
  /** An index into `authorTags`. */
  getAuthorIndex(index: number): number;
  /** An index into `locationTypeSchema.options`. */
  getLocationIndex(index: number): number;
  /** See `calculateSampleSize`. */
  getSampleSize(index: number): number;
  getSessionId(index: number): string;
  /** The entries from `startIndex` on. */
  slice(startIndex: number): EntrySeries;
}

export type Author = Pick<AuthorAverage, "authorKey" | "authorName">;
export type AuthorLookup = (authorTag: string) => Author;

export interface SeriesEntry {
  time: number;
  value: number;
  authorTag: string;
  locationIndex: number;
  sampleSize: number;
  sessionId: string;
  /** For a running total, its amount before this entry. */
  previousTotal?: number;
}

export function listSeriesEntries(series: EntrySeries): SeriesEntry[] {
  return range(series.entryCount).map((index) => ({
    time: series.getTime(index),
    value: series.getValue(index),
    authorTag: series.authorTags[series.getAuthorIndex(index)]!,
    locationIndex: series.getLocationIndex(index),
    sampleSize: series.getSampleSize(index),
    sessionId: series.getSessionId(index),
  }));
}

export function createEntrySeries(entries: SeriesEntry[]): EntrySeries {
  const authorTags = uniq(entries.map(({ authorTag }) => authorTag));
  return {
    entryCount: entries.length,
    authorTags,
    initialTotal: entries[0]?.previousTotal,
    getTime: (index) => entries[index]!.time,
    getValue: (index) => entries[index]!.value,
    getAuthorIndex: (index) => authorTags.indexOf(entries[index]!.authorTag),
    getLocationIndex: (index) => entries[index]!.locationIndex,
    getSampleSize: (index) => entries[index]!.sampleSize,
    getSessionId: (index) => entries[index]!.sessionId,
    slice: (startIndex) => createEntrySeries(entries.slice(startIndex)),
  };
}
