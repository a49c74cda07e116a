import type { QueuedWork } from "@inchstones/core";
import { useMemo } from "react";
import { useCurrentChild } from "./useChildren";
import { useQueuedRevisions } from "./useSessionQueue";

/** The current child's unsent sessions, as the progress rules take them. */
export function useQueuedWork(): QueuedWork {
  const {
    id,
    timeZone,
    membership: { userId },
  } = useCurrentChild();
  const revisions = useQueuedRevisions(id);
  return useMemo(() => ({ revisions, userId, timeZone }), [revisions, userId, timeZone]);
}
