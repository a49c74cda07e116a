import { createDayNumberLookup, type DayNumberLookup, type TrendDependencies } from "@inchstones/core";
import calculateTQuantile from "@stdlib/stats-base-dists-t-quantile";
import { LRUCache } from "lru-cache";

const dayNumberLookups = new LRUCache<string, DayNumberLookup>({
  max: 100,
  memoMethod: (timeZone) => createDayNumberLookup(timeZone),
});

export function getTrendDependencies(timeZone: string): TrendDependencies {
  return { getDayNumber: dayNumberLookups.memo(timeZone), getTQuantile: calculateTQuantile };
}
