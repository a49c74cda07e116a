import { locationTypeSchema, type EntrySeries, type LocationType } from "@inchstones/core";

interface SeriesEntry {
  sessionId: string;
  startedAt: Date | string;
  value: number;
  locationType?: LocationType;
  authorKey?: string;
}

/** Each author's tag is their whole key. */
export function buildEntrySeries(entries: SeriesEntry[]): EntrySeries {
  const times = entries.map(({ startedAt }) => new Date(startedAt).getTime());
  const authorTags = [...new Set(entries.map(({ authorKey }) => authorKey ?? ""))];
  return {
    entryCount: entries.length,
    authorTags,
    getTime: (index) => times[index]!,
    getValue: (index) => entries[index]!.value,
    getAuthorIndex: (index) => authorTags.indexOf(entries[index]!.authorKey ?? ""),
    getLocationIndex: (index) => locationTypeSchema.options.indexOf(entries[index]!.locationType ?? "home"),
    getSessionId: (index) => entries[index]!.sessionId,
    slice: (startIndex) => buildEntrySeries(entries.slice(startIndex)),
  };
}
