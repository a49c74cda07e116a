import { BackHandler } from "react-native";
import type { Unsubscribe } from "../types";

export function interceptBackButton(listener: () => void): Unsubscribe {
  // The latest handler runs first, and true keeps the event from the navigator's.
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
