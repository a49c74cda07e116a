import { SECOND_MS } from "@inchstones/core";
import { focusManager, onlineManager } from "@tanstack/react-query";
import type { Unsubscribe } from "../../device/types";
import type { Observable } from "../../utils/observable";
import type { Outbox } from "./outbox";
import { isSendable } from "./outboxRecord";

const INITIAL_RETRY_DELAY_MS = 2 * SECOND_MS;
/** Work is sent within 30 seconds even when the device reports no reconnection. */
const MAX_RETRY_DELAY_MS = 15 * SECOND_MS;

/** Syncs now, on reconnection, on foreground, and with backoff while anything is sendable. */
export function startSyncScheduler(outbox: Outbox, isServerReachable: Observable<boolean>): Unsubscribe {
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function retrySync(): void {
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    retryTimer = setTimeout(retrySync, retryDelayMs);
    void outbox.syncRecords();
  }

  function resetRetryTimer(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
  }

  function updateRetryTimer(): void {
    if (outbox.records.getValue().some(isSendable)) retryTimer ??= setTimeout(retrySync, retryDelayMs);
    else resetRetryTimer();
  }

  const subscriptions = [
    outbox.records.subscribe(updateRetryTimer),
    onlineManager.subscribe((isOnline) => isOnline && void outbox.syncRecords()),
    isServerReachable.subscribe(() => isServerReachable.getValue() && void outbox.syncRecords()),
    focusManager.subscribe((isFocused) => isFocused && void outbox.syncRecords()),
  ];
  updateRetryTimer();
  void outbox.syncRecords();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    resetRetryTimer();
  };
}
