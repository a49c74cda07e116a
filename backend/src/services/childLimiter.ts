import { LIMITS } from "@inchstones/core";
import { LRUCache } from "lru-cache";
import pLimit, { type Limit } from "p-limit";

export type ChildLimiter = <Result>(childId: string, runTask: () => Promise<Result>) => Promise<Result>;

/** Runs up to `concurrency` tasks of uploads at once. A child takes one slot at most, so a locked circle delays no other. */
export function createChildLimiter(concurrency: number): ChildLimiter {
  const limitAll = pLimit(concurrency);
  const limitsByChildId = new LRUCache<string, Limit>({
    max: LIMITS.uploadsPerServer,
    memoMethod: () => pLimit(1),
  });
  return (childId, runTask) => limitsByChildId.memo(childId)(() => limitAll(runTask));
}
