import { LIMITS } from "@inchstones/core";
import { countUtf8Bytes } from "../byteLength";
import type { QueuedSession } from "./queuedSession";

/** Well under the server's limit, so that a batch uploads within the request timeout on a weak signal. */
const MAX_BATCH_BYTES = LIMITS.requestBodyBytes / 8;

/** A revision over MAX_BATCH_BYTES is sent alone. The largest valid revision fits the server's limit. */
export function splitIntoBatches(records: QueuedSession[]): QueuedSession[][] {
  const batches: QueuedSession[][] = [];
  let batchBytes = 0;

  for (const record of records) {
    const recordBytes = countUtf8Bytes(JSON.stringify(record.revision));
    const batch = batches.at(-1);
    if (batch && batch.length < LIMITS.sessionsPerBatch && batchBytes + recordBytes <= MAX_BATCH_BYTES) {
      batch.push(record);
      batchBytes += recordBytes;
    } else {
      batches.push([record]);
      batchBytes = recordBytes;
    }
  }
  return batches;
}
