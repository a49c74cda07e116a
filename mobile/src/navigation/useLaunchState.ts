import type { InitialState } from "@react-navigation/native";
import { useState } from "react";
import { useAccount } from "../auth/AccountProvider";
import { getCachedChildren } from "../offline/cache/cachedQueries";

/** Opens the only child of an account that was already signed in at launch. A sign-in starts at Children. */
export function useLaunchState(): InitialState | undefined {
  const { offlineStore } = useAccount();
  const [launchStore] = useState(offlineStore);
  const [cachedChildren] = useState(() => (launchStore ? getCachedChildren(launchStore.queryClient) : []));
  const [child] = cachedChildren;
  if (offlineStore !== launchStore || !child || cachedChildren.length > 1) return undefined;

  const routes = [{ name: "Children" }, { name: "ChildHome", params: { childId: child.id } }];
  return { routes: [{ name: "ChildrenTab", state: { routes } }] };
}
