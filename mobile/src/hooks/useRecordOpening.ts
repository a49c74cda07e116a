import type { Child } from "@inchstones/core";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useIsForeground } from "./useIsForeground";
import { useOfflineStore } from "./useOfflineStore";

/** Records in the access history that this screen showed `child`, even if it made no request. */
export function useRecordOpening(child: Child | undefined): void {
  const { recordOpening } = useOfflineStore();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (child && isFocused && isForeground) void recordOpening(child);
  }, [child, isFocused, isForeground, recordOpening]);
}
