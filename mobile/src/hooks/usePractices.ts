import {
  getPracticeCalendar,
  MINUTE_MS,
  type CheckIn,
  type Child,
  type Practice,
  type PracticeCalendar,
} from "@inchstones/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { applyCheckIn } from "../offline/cache/localCheckIns";
import { isSendable } from "../offline/outbox/outboxRecord";
import { useEndpointQuery } from "./useEndpoint";
import { useOutbox, useOutboxRecords } from "./useOutbox";
import { useTickingTime } from "./useSchedule";

/** Lays the unsent check-ins over `practices`, except those that the server has refused. */
export function useLocalPractices(practices: Practice[] | undefined): Practice[] {
  const records = useOutboxRecords("checkIn");
  return useMemo(
    () =>
      records
        .filter(isSendable)
        .reduce((result, { revision }) => applyCheckIn(result, revision), practices ?? []),
    [practices, records],
  );
}

export function usePracticesQuery(childId: string): UseQueryResult<{ practices: Practice[] }> {
  return useEndpointQuery(childId, "listPractices", { params: { id: childId } });
}

/** The child's practices, ended ones included. Empty until they have loaded. */
export function usePractices(childId: string): Practice[] {
  return useLocalPractices(usePracticesQuery(childId).data?.practices);
}

export function usePracticeCalendar({ timeZone, weekStartDay }: Child): PracticeCalendar {
  const epochMinute = Math.floor(useTickingTime().getTime() / MINUTE_MS);
  return useMemo(
    () => getPracticeCalendar({ timeZone, weekStartDay }, new Date(epochMinute * MINUTE_MS)),
    [timeZone, weekStartDay, epochMinute],
  );
}

/** Returns a function that queues a check-in, a change to its comment, or its deletion. */
export function useSaveCheckIn(
  child: Child,
  practice: Practice,
): (
  checkIn: CheckIn,
  options?: { isNew?: boolean; isDeleted?: boolean; clearsComment?: boolean },
) => Promise<void> {
  const { enqueueRecord } = useOutbox();
  return (checkIn, options) =>
    enqueueRecord({
      kind: "checkIn",
      revision: { childId: child.id, practiceId: practice.id, checkIn, isDeleted: false, ...options },
      labels: { childName: child.firstName, timeZone: child.timeZone, practiceTitle: practice.title },
    });
}
