import pLimit from "p-limit";

export type RunExclusive = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in the order of the calls. */
export function createMutex(): RunExclusive {
  return pLimit(1);
}
