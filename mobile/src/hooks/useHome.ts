import type { Home } from "@inchstones/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEndpointQuery } from "./useEndpoint";

export function useHome(childId: string): UseQueryResult<Home> {
  return useEndpointQuery(childId, "getHome", { params: { id: childId } });
}
