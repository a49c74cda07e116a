import { BUNDLED_CARE_AREAS, type CareArea } from "@inchstones/core";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useAccount } from "../auth/AccountProvider";
import { buildCareAreasQuery } from "../offline/cache/cachedQueries";

/** Every known care area in display order, inactive ones included. */
export function useCareAreas(): CareArea[] {
  const { client } = useAccount();
  // The prefetcher refreshes them at launch and on foreground, so opening a screen does not.
  const { data } = useQuery({ ...buildCareAreasQuery(client, useQueryClient()), staleTime: Infinity });
  return data?.areas ?? BUNDLED_CARE_AREAS;
}
