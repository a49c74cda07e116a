import type { TrendDependencies } from "@inchstones/core";
import calculateTQuantile from "@stdlib/stats-base-dists-t-quantile";
import { LRUCache } from "lru-cache";
import { getDayNumberLookup } from "../dayNumbers";

/** Each quantile is found by iteration. */
const tQuantiles = new LRUCache<string, number>({ max: 10_000 });

function getTQuantile(probability: number, degreesOfFreedom: number): number {
  const key = `${probability}:${degreesOfFreedom}`;
  const quantile = tQuantiles.get(key) ?? calculateTQuantile(probability, degreesOfFreedom);
  tQuantiles.set(key, quantile);
  return quantile;
}

export function getTrendDependencies(timeZone: string, now: Date): TrendDependencies {
  const getDayNumber = getDayNumberLookup(timeZone);
  return { getDayNumber, today: getDayNumber(now.getTime()), getTQuantile };
}
