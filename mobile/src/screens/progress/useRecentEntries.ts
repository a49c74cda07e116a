import type { EntrySummary, Goal } from "@inchstones/core";
import { useSessionDetailList } from "../../hooks/useSessions";

export type DatedEntry = EntrySummary & { startedAt: string };

/** The entries that Goal Detail has loaded, unsent ones included and voided ones not, oldest first. */
export function useRecentEntries({ id: goalId, childId }: Goal): DatedEntry[] {
  const sessions = useSessionDetailList(childId, { goalId }).data ?? [];
  return sessions
    .flatMap(({ entries, startedAt, voided }) => {
      const entry = entries.find((candidate) => candidate.goalId === goalId);
      return entry && !entry.voided && !voided ? { ...entry, startedAt } : [];
    })
    .reverse();
}
