import { SECOND_MS } from "@inchstones/core";
import { debounce } from "es-toolkit";

export const STALL_TIMEOUT_MS = 15 * SECOND_MS;

export class StalledTransferError extends Error {}

/** Aborts `transfer` and rejects once it has not called `onProgress` for `timeoutMs`. */
export function runWithStallTimeout<Result>(
  transfer: (options: { signal: AbortSignal; onProgress(): void }) => Promise<Result>,
  timeoutMs = STALL_TIMEOUT_MS,
): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const restartTimer = debounce(() => {
      reject(new StalledTransferError(`No bytes were transferred for ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
    restartTimer();
    transfer({ signal: controller.signal, onProgress: restartTimer })
      .then(resolve, reject)
      .finally(restartTimer.cancel);
  });
}
