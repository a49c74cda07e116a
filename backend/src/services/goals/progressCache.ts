import { hash } from "node:crypto";
import type { Progress } from "@inchstones/core";
import { sumBy } from "es-toolkit";
import { LRUCache } from "lru-cache";

const MAX_CACHE_BYTES = 4_000_000;
const ESTIMATED_RECORD_BYTES = 2000;
const ESTIMATED_POINT_BYTES = 250;

function estimateBytes({ goals, changes = [] }: Progress): number {
  const pointCount = sumBy(goals, ({ points, changeMarks = [] }) => points.length + changeMarks.length);
  return (
    (1 + goals.length + changes.length) * ESTIMATED_RECORD_BYTES +
    pointCount * ESTIMATED_POINT_BYTES +
    sumBy(changes, ({ body }) => 2 * body.length)
  );
}

const progressByKey = new LRUCache<string, Progress>({
  maxSize: MAX_CACHE_BYTES,
  sizeCalculation: estimateBytes,
});

/**
 * After a change, every phone in a circle asks for progress, and most members get the same answer.
 * `inputs` must identify all that `calculateProgress` reads, and must be read before it runs.
 */
export async function reuseProgress(
  inputs: unknown[],
  calculateProgress: () => Promise<Progress>,
): Promise<Progress> {
  const key = hash("sha256", JSON.stringify(inputs), "base64");
  const progress = progressByKey.get(key) ?? (await calculateProgress());
  progressByKey.set(key, progress);
  return progress;
}
