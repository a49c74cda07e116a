import { BUNDLED_CARE_AREAS, localizeCareArea, type CareArea } from "@inchstones/core";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { useAccount } from "../auth/AccountProvider";
import { getLanguage } from "../i18n";
import { buildCareAreasQuery } from "../offline/cache/cachedQueries";

/** Every known care area in display order and the app's language, inactive ones included. */
export function useCareAreas(): CareArea[] {
  const { client } = useAccount();
  // The prefetcher refreshes them at launch and on foreground, so opening a screen does not.
  const { data } = useQuery({ ...buildCareAreasQuery(client, useQueryClient()), staleTime: Infinity });
  const areas = data?.areas ?? BUNDLED_CARE_AREAS;
  // A cached area holds every language, so a change of language needs no request.
  return useMemo(() => areas.map((area) => localizeCareArea(area, getLanguage())), [areas]);
}
