import type { SeenMark } from "@inchstones/core";
import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import { useIsForeground } from "./useIsForeground";
import { useOutbox } from "./useOutbox";

/** Returns a stable function that marks news as read, offline too. */
export function useMarkSeen(): (mark: SeenMark) => void {
  const { enqueueRecord } = useOutbox();
  // On a full device the news only stays unread.
  return useCallback(
    (revision) => void enqueueRecord({ kind: "seenMark", revision }).catch(() => {}),
    [enqueueRecord],
  );
}

/** While the calling screen is in view, marks the child's news on `topic` as read up to `through`. */
export function useSeenMark(childId: string, topic: string, through: string | undefined): void {
  const markSeen = useMarkSeen();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const markedThrough = useRef<string>(undefined);

  useEffect(() => {
    if (!through || through === markedThrough.current || !isFocused || !isForeground) return;
    markedThrough.current = through;
    markSeen({ childId, topic, through });
  }, [markSeen, childId, topic, through, isFocused, isForeground]);
}
