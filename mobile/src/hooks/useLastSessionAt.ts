import type { Child } from "@inchstones/core";
import { maxBy } from "es-toolkit";
import { useUnsentSessions } from "./useSessionQueue";

/** The start of the child's latest session, counting those that are waiting to be sent. */
export function useLastSessionAt({ id, lastSessionAt }: Child): string | undefined {
  const unsentStarts = useUnsentSessions(id).map(({ startedAt }) => startedAt);
  return maxBy(unsentStarts.concat(lastSessionAt ?? []), Date.parse);
}
