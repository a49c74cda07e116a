import { locationTypeSchema, type EntrySeries, type LocationType } from "@inchstones/core";

interface SeriesEntry {
  sessionId: string;
  startedAt: Date | string;
  value: number;
  locationType?: LocationType;
  authorId?: string | null;
}

export function buildEntrySeries(entries: SeriesEntry[]): EntrySeries {
  const keys = entries.map(({ authorId }) => authorId ?? "00000000-0000-0000-0000-000000000000");
  const authorKeys = [...new Set(keys)];
  return {
    entryCount: entries.length,
    authorKeys,
    getAuthorIndex: (index) => authorKeys.indexOf(keys[index]!),
    getTime: (index) => new Date(entries[index]!.startedAt).getTime(),
    getValue: (index) => entries[index]!.value,
    getLocationIndex: (index) => locationTypeSchema.options.indexOf(entries[index]!.locationType ?? "home"),
    getSessionId: (index) => entries[index]!.sessionId,
  };
}
