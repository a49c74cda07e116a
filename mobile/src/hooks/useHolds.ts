import type { CircleHold, HoldList } from "@inchstones/core";
import { useEndpointQuery } from "./useEndpoint";

/** Undefined while loading or after an error. Holds are rare, so no screen waits for them. */
export function useHolds(): HoldList | undefined {
  return useEndpointQuery(null, "listHolds", {}).data;
}

export function useCircleHold(childId: string): CircleHold | undefined {
  return useHolds()?.circles.find((hold) => hold.childId === childId);
}
