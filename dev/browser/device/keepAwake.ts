import type { Unsubscribe } from "../../../mobile/src/device/types";

/** A browser refuses the lock to a hidden page, and releases it when the page is hidden. */
export function keepScreenAwake(): Unsubscribe {
  let pendingLock: Promise<WakeLockSentinel | null>;
  function requestLock(): void {
    pendingLock = navigator.wakeLock.request("screen").catch(() => null);
  }

  requestLock();
  document.addEventListener("visibilitychange", requestLock);
  return () => {
    document.removeEventListener("visibilitychange", requestLock);
    void pendingLock.then((lock) => lock?.release());
  };
}
