import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
