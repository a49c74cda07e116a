import { isSecondFactorMissing, type Org } from "@inchstones/core";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useCredentials } from "../../auth/AccountProvider";

/** Whether `org` requires a second factor that the user lacks. Its cached data is then dropped. */
export function useIsOrgWithheld(org: Org): boolean {
  const queryClient = useQueryClient();
  const isWithheld = isSecondFactorMissing(org, useCredentials().user);
  useEffect(() => {
    if (isWithheld) queryClient.removeQueries({ predicate: ({ queryHash }) => queryHash.includes(org.id) });
  }, [queryClient, isWithheld, org.id]);
  return isWithheld;
}
