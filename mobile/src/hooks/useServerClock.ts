import { useOfflineStore } from "./useOfflineStore";

/** Returns a stable function that gives the current time, corrected by the server's clock. */
export function useServerClock(): () => Date {
  return useOfflineStore().clock.getTime;
}
