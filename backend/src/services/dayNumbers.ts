import { createDayNumberLookup, formatDayNumber, type DayNumberLookup } from "@inchstones/core";
import { LRUCache } from "lru-cache";

const lookupsByTimeZone = new LRUCache<string, DayNumberLookup>({
  max: 100,
  memoMethod: (timeZone) => createDayNumberLookup(timeZone),
});

/** Requests share each zone's UTC offsets, which are slow to look up. */
export function getDayNumberLookup(timeZone: string): DayNumberLookup {
  return lookupsByTimeZone.memo(timeZone);
}

/** `getZonedDate` for thousands of instants. */
export function lookUpZonedDate(instant: Date, timeZone: string): string {
  return formatDayNumber(getDayNumberLookup(timeZone)(instant.getTime()));
}
