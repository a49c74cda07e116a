import type { InitialState } from "@react-navigation/native";
import type { QueryClient } from "@tanstack/react-query";
import type { ApiResponse } from "../api/client";
import { buildQueryKey } from "../api/queries";
import { getCachedChildren } from "../offline/cache/cachedQueries";

/** Opens an only child, or the Organisation tab for an admin who is in no circle. Undefined opens Children. */
export function buildLaunchState(queryClient: QueryClient): InitialState | undefined {
  const [child, ...otherChildren] = getCachedChildren(queryClient);
  if (!child) {
    const orgs = queryClient.getQueryData<ApiResponse<"listOrgs">>(buildQueryKey(null, "listOrgs", {}))?.orgs;
    return orgs?.some(({ role }) => role === "admin") ? { routes: [{ name: "OrgTab" }] } : undefined;
  }
  if (otherChildren.length > 0) return undefined;

  const routes = [{ name: "Children" }, { name: "ChildHome", params: { childId: child.id } }];
  return { routes: [{ name: "ChildrenTab", state: { routes } }] };
}
