import { LIMITS } from "@inchstones/core";
import DataLoader from "dataloader";

/**
 * Returns a function whose calls within one turn of the event loop share one call of `runBatch`, which returns a
 * result or an Error for each input, in order. Nothing is cached, and no call joins a batch that has started.
 */
export function batchConcurrentCalls<Input, Result>(
  runBatch: DataLoader.BatchLoadFn<Input, Result>,
): (input: Input) => Promise<Result> {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: LIMITS.sessionsPerBatch,
    batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch),
  });
  return (input) => loader.load(input);
}
