import type { Child } from "@inchstones/core";
import type { InitialState } from "@react-navigation/native";
import { useState } from "react";
import { buildQueryKey } from "../api/queries";
import { useAccount } from "../auth/AccountProvider";

/** Opens the only child of an account that was already signed in at launch. A sign-in starts at Children. */
export function useLaunchState(): InitialState | undefined {
  const { offlineStore } = useAccount();
  const [launchStore] = useState(offlineStore);
  const [cachedChildren] = useState(
    () =>
      launchStore?.queryClient.getQueryData<{ children: Child[] }>(buildQueryKey(null, "listChildren", {}))
        ?.children ?? [],
  );
  const [child] = cachedChildren;
  if (offlineStore !== launchStore || !child || cachedChildren.length > 1) return undefined;

  const routes = [{ name: "Children" }, { name: "ChildHome", params: { childId: child.id } }];
  return { routes: [{ name: "ChildrenTab", state: { routes } }] };
}
