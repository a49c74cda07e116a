import {
  createEntrySeries,
  locationTypeSchema,
  NO_LOCATION_INDEX,
  type EntrySeries,
  type LocationType,
} from "@inchstones/core";

export interface TestEntry {
  sessionId: string;
  startedAt: Date | string;
  value: number;
  locationType?: LocationType | null;
  authorKey?: string;
  sampleSize?: number;
}

/** Each author's tag is their whole key. */
export function buildEntrySeries(entries: TestEntry[]): EntrySeries {
  return createEntrySeries(
    entries.map(
      ({ sessionId, startedAt, value, locationType = "home", authorKey = "author-1", sampleSize = 0 }) => ({
        sessionId,
        time: new Date(startedAt).getTime(),
        value,
        authorTag: authorKey,
        locationIndex: locationType ? locationTypeSchema.options.indexOf(locationType) : NO_LOCATION_INDEX,
        sampleSize,
      }),
    ),
  );
}
