import { BUNDLED_CARE_AREAS, mergeCareAreas, type CareArea } from "@inchstones/core";
import { useQuery } from "@tanstack/react-query";
import type { ApiResponse } from "../api/client";
import { useAccount } from "../auth/AccountProvider";

type CareAreaCache = ApiResponse<"listCareAreas">;

const BUNDLED_CACHE: CareAreaCache = { areas: BUNDLED_CARE_AREAS, version: 0 };

/** Every known care area in display order, inactive ones included. */
export function useCareAreas(): CareArea[] {
  const { client } = useAccount();
  const { data = BUNDLED_CACHE } = useQuery({
    queryKey: ["careAreas"],
    async queryFn({ client: queryClient, queryKey }): Promise<CareAreaCache> {
      const cached = queryClient.getQueryData<CareAreaCache>(queryKey) ?? BUNDLED_CACHE;
      const { areas, version } = await client.callEndpoint("listCareAreas", {
        query: { since: cached.version },
      });
      return { areas: mergeCareAreas(cached.areas, areas), version };
    },
  });
  return data.areas;
}
