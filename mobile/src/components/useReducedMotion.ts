import { useSyncExternalStore } from "react";
import { AccessibilityInfo } from "react-native";

// Kept outside React so that a sheet knows the setting on its first render.
let isMotionReduced = false;

function subscribeToSetting(onChange: () => void): () => void {
  function updateSetting(isEnabled: boolean): void {
    isMotionReduced = isEnabled;
    onChange();
  }
  void AccessibilityInfo.isReduceMotionEnabled().then(updateSetting);
  const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", updateSetting);
  return () => subscription.remove();
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribeToSetting, () => isMotionReduced);
}
