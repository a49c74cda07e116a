import {
  endpoints,
  MAX_READS_PER_BATCH,
  type BatchRead,
  type BatchResult,
  type EndpointName,
} from "@inchstones/core";
import { resolveTimeZones, type ApiInput, type ApiResponse, type ServerClient } from "./client";
import { convertErrorBody, createNetworkError } from "./requestError";

/** Long enough for the screens of a launch to mount. */
const BATCH_DELAY_MS = 20;

interface QueuedRead {
  read: BatchRead;
  resolve(result: BatchResult): void;
  reject(error: unknown): void;
}

/** Returns a client for GETs that sends the calls made within BATCH_DELAY_MS in one request. */
export function createReadBatcher(client: ServerClient, options?: { timeoutMs: number }): ServerClient {
  const queue: QueuedRead[] = [];

  async function sendQueuedReads(): Promise<void> {
    const unanswered = queue.splice(0);
    try {
      // A full response answers only the first reads.
      while (unanswered.length > 0) {
        const reads = unanswered.slice(0, MAX_READS_PER_BATCH).map(({ read }) => read);
        const { results } = await client.callEndpoint("readBatch", { body: { reads } }, options);
        if (!results?.length) throw createNetworkError();
        for (const result of results) unanswered.shift()?.resolve(result);
      }
    } catch (error) {
      for (const { reject } of unanswered) reject(error);
    }
  }

  return {
    async callEndpoint<Name extends EndpointName>(name: Name, input: ApiInput<Name>) {
      const read = { route: endpoints[name].path, ...input } as BatchRead;
      if (queue.length === 0) setTimeout(sendQueuedReads, BATCH_DELAY_MS);
      const result = await new Promise<BatchResult>((resolve, reject) =>
        queue.push({ read, resolve, reject }),
      );
      if (result.error) throw convertErrorBody(result.error);
      return resolveTimeZones(name, result.body) as ApiResponse<Name>;
    },
  };
}
