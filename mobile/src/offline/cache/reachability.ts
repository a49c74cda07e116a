import { SECOND_MS } from "@inchstones/core";
import type { QueryClient } from "@tanstack/react-query";
import type { SubscribeToRequests } from "../../api/client";
import { isOutage } from "../../api/requestError";
import type { Unsubscribe } from "../../device/types";
import type { MutableObservable } from "../../utils/observable";
import { CHILDREN_KEY } from "./cachedQueries";

const PROBE_INTERVAL_MS = 15 * SECOND_MS;

/** Tracks outages that the device does not report, such as a weak signal, and refetches until they end. */
export function watchReachability(
  queryClient: QueryClient,
  isServerReachable: MutableObservable<boolean>,
  subscribeToRequests: SubscribeToRequests,
): Unsubscribe {
  let probeTimer: ReturnType<typeof setInterval> | undefined;

  function refetchFailedQueries(): void {
    void queryClient.refetchQueries(
      { type: "active", predicate: ({ state }) => isOutage(state.error) },
      { cancelRefetch: false },
    );
  }

  function probeServer(): void {
    void queryClient.refetchQueries({ queryKey: CHILDREN_KEY, type: "active" }, { cancelRefetch: false });
    refetchFailedQueries();
  }

  function setReachable(isReachable: boolean): void {
    if (isReachable === isServerReachable.getValue()) return;
    isServerReachable.setValue(isReachable);
    clearInterval(probeTimer);
    if (isReachable) refetchFailedQueries();
    else probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);
  }

  const unsubscribeFromRequests = subscribeToRequests((error) => {
    if (!error) setReachable(true);
  });
  const unsubscribeFromQueries = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated") return;
    if (event.action.type === "error") setReachable(!isOutage(event.action.error));
    if (event.action.type === "success" && !event.action.manual) setReachable(true);
  });

  return () => {
    unsubscribeFromQueries();
    unsubscribeFromRequests();
    clearInterval(probeTimer);
  };
}
