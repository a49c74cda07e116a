import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import type { Device } from "../device/types";

/** Makes queries pause while offline, and refetch on reconnection and when the app returns to the foreground. */
export function connectQueryManagers(device: Device): void {
  onlineManager.setEventListener(device.subscribeToConnectivity);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) => setFocused(state === "active"));
    return () => subscription.remove();
  });
}
