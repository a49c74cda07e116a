import type { InitialState } from "@react-navigation/native";
import { useState } from "react";
import { useAccount } from "../auth/AccountProvider";
import { buildLaunchState } from "./launchState";

/** The first screen of an account that was already signed in at launch. A sign-in starts at Children. */
export function useLaunchState(): InitialState | undefined {
  const { offlineStore } = useAccount();
  const [launchStore] = useState(offlineStore);
  const [launchState] = useState(() => (launchStore ? buildLaunchState(launchStore.queryClient) : undefined));
  return offlineStore === launchStore ? launchState : undefined;
}
