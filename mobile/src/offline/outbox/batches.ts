import { LIMITS } from "@inchstones/core";
import { countUtf8Bytes } from "../../utils/byteLength";
import { getKind, type OutboxRecord } from "./kinds";

/** Well under the server's limit, so that a batch uploads within the request timeout on a weak signal. */
const MAX_BATCH_BYTES = LIMITS.requestBodyBytes / 8;

/** The records of one request. They are all of one kind. */
export type Batch = [OutboxRecord, ...OutboxRecord[]];

function countRevisionBytes({ revision }: OutboxRecord): number {
  return countUtf8Bytes(JSON.stringify(revision));
}

/** A revision over MAX_BATCH_BYTES is sent alone. The largest valid revision fits the server's limit. */
export function selectFirstBatch([first, ...rest]: OutboxRecord[]): Batch | undefined {
  if (!first) return undefined;
  const maxSize = getKind(first).batching?.maxSize ?? 1;
  const batch: Batch = [first];
  let batchBytes = countRevisionBytes(first);

  for (const record of rest.filter(({ kind }) => kind === first.kind).slice(0, maxSize - 1)) {
    batchBytes += countRevisionBytes(record);
    if (batchBytes > MAX_BATCH_BYTES) break;
    batch.push(record);
  }
  return batch;
}
