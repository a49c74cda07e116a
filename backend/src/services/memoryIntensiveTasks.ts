import { LIMITS } from "@inchstones/core";
import pLimit from "p-limit";
import type { Spool } from "./spool";

const limitConcurrency = pLimit(1);
/** Shared by all tasks, because the garbage collector would let 64 MB of separate buffers accumulate. */
const inputBuffer = new Uint8Array(Math.max(LIMITS.fileBytes, LIMITS.importBytes));

/**
 * Runs one task at a time, because each can take a quarter of the server's memory. `bytes` holds the content of `input`
 * until `runTask` settles, and is then overwritten.
 */
export function runMemoryIntensiveTask<Result>(
  input: Spool,
  runTask: (bytes: Uint8Array) => Promise<Result>,
): Promise<Result> {
  return limitConcurrency(async () => {
    let byteCount = 0;
    for await (const chunk of input.generateChunks()) {
      inputBuffer.set(chunk, byteCount);
      byteCount += chunk.length;
    }
    return runTask(inputBuffer.subarray(0, byteCount));
  });
}
