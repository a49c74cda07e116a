import { locationTypeSchema, type EntrySeries, type LocationType } from "@inchstones/core";

interface SeriesEntry {
  sessionId: string;
  startedAt: Date | string;
  value: number;
  locationType?: LocationType;
}

export function buildEntrySeries(entries: SeriesEntry[]): EntrySeries {
  return {
    entryCount: entries.length,
    getTime: (index) => new Date(entries[index]!.startedAt).getTime(),
    getValue: (index) => entries[index]!.value,
    getLocationIndex: (index) => locationTypeSchema.options.indexOf(entries[index]!.locationType ?? "home"),
    getSessionId: (index) => entries[index]!.sessionId,
  };
}
