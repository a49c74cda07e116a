import NetInfo from "@react-native-community/netinfo";
import type { Unsubscribe } from "../types";

// Unless it is configured before the first subscription, NetInfo polls a third-party host on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  // `isConnected` is null while it is unknown, and a request is then worth trying.
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
