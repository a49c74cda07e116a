import type { Schedule, SessionRevision, SyncResult, Visit } from "@inchstones/core";
import type { QueryClient } from "@tanstack/react-query";
import { buildScopeKey } from "../../api/queries";
import type { SendOutcome } from "../outbox/outboxRecord";
import { applySessionRevisions } from "./localVisits";

/** Changes every cached list of visits, and starts a refetch of each. */
export async function updateCachedVisits(
  queryClient: QueryClient,
  updateVisits: (visits: Visit[]) => Visit[],
): Promise<void> {
  for (const name of ["getTimetable", "getSchedule"]) {
    const queryKey = [...buildScopeKey(null), name];
    // A response that was requested before the change would undo the write.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueriesData<Schedule>(
      { queryKey },
      (schedule) => schedule && { ...schedule, visits: updateVisits(schedule.visits) },
    );
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Keeps a visit delivered between its session leaving the outbox and the next fetch of the timetable. */
export function storeDeliveredVisits(
  queryClient: QueryClient,
  outcomes: SendOutcome<SessionRevision, SyncResult | undefined>[],
): Promise<void> {
  const syncedOutcomes = outcomes.filter(({ result }) => result?.status === "synced");
  const authorId = syncedOutcomes.find(({ result }) => result?.session)?.result?.session?.authorId ?? null;
  const revisions = syncedOutcomes.map(({ revision }) => revision);
  return updateCachedVisits(queryClient, (visits) => applySessionRevisions(visits, revisions, authorId));
}
