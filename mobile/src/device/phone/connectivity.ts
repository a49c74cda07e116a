import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import type { Unsubscribe } from "../types";

// Unless it is configured before the first subscription, NetInfo polls a third-party host on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  // `isConnected` is null while it is unknown, and a request is then worth trying.
  const unsubscribe = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  // iOS reports no network change to an app in the background.
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") void NetInfo.refresh();
  });
  return () => {
    unsubscribe();
    subscription.remove();
  };
}
