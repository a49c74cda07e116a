import { SECOND_MS } from "@inchstones/core";
import type { QueryClient } from "@tanstack/react-query";
import { hasErrorCode } from "../../api/requestError";
import type { Unsubscribe } from "../../device/types";
import type { MutableObservable } from "../observable";
import { CHILDREN_KEY } from "./cachedQueries";

const PROBE_INTERVAL_MS = 15 * SECOND_MS;

/** Tracks outages that the device does not report, such as a weak signal, and refetches until they end. */
export function watchReachability(
  queryClient: QueryClient,
  isServerReachable: MutableObservable<boolean>,
): Unsubscribe {
  let probeTimer: ReturnType<typeof setInterval> | undefined;

  function refetchFailedQueries(): void {
    const options = { cancelRefetch: false };
    void queryClient.refetchQueries({ queryKey: CHILDREN_KEY, type: "active" }, options);
    void queryClient.refetchQueries(
      { type: "active", predicate: ({ state }) => isOutage(state.error) },
      options,
    );
  }

  function setReachable(isReachable: boolean): void {
    if (isReachable === isServerReachable.getValue()) return;
    isServerReachable.setValue(isReachable);
    clearInterval(probeTimer);
    if (!isReachable) probeTimer = setInterval(refetchFailedQueries, PROBE_INTERVAL_MS);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated") return;
    if (event.action.type === "error") setReachable(!isOutage(event.action.error));
    if (event.action.type === "success" && !event.action.manual) setReachable(true);
  });

  return () => {
    unsubscribe();
    clearInterval(probeTimer);
  };
}

function isOutage(error: unknown): boolean {
  return hasErrorCode(error, "network", "timeout", "unavailable");
}
