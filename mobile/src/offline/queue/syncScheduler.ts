import { SECOND_MS } from "@inchstones/core";
import { focusManager, onlineManager } from "@tanstack/react-query";
import type { Unsubscribe } from "../../device/types";
import { isSendable } from "./queuedSession";
import type { SessionQueue } from "./sessionQueue";

const INITIAL_RETRY_DELAY_MS = 2 * SECOND_MS;
/** Work is sent within 30 seconds even when the device reports no reconnection. */
const MAX_RETRY_DELAY_MS = 15 * SECOND_MS;

/** Syncs now, on reconnection, on foreground, and with backoff while anything is sendable. */
export function startSyncScheduler(queue: SessionQueue): Unsubscribe {
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function retrySync(): void {
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    retryTimer = setTimeout(retrySync, retryDelayMs);
    void queue.syncSessions();
  }

  function resetRetryTimer(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
  }

  function updateRetryTimer(): void {
    if (queue.records.getValue().some(isSendable)) retryTimer ??= setTimeout(retrySync, retryDelayMs);
    else resetRetryTimer();
  }

  const subscriptions = [
    queue.records.subscribe(updateRetryTimer),
    onlineManager.subscribe((isOnline) => isOnline && void queue.syncSessions()),
    focusManager.subscribe((isFocused) => isFocused && void queue.syncSessions()),
  ];
  updateRetryTimer();
  void queue.syncSessions();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    resetRetryTimer();
  };
}
