import { Linking } from "react-native";
import type { Unsubscribe } from "../types";

export function subscribeToLinks(listener: (url: string) => void): Unsubscribe {
  void Linking.getInitialURL().then((url) => url && listener(url));
  const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
  return () => subscription.remove();
}
