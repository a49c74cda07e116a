import { isInSpan, MINUTE_MS, type DateSpan, type Schedule, type Visit } from "@inchstones/core";
import { useCallback, useEffect, useMemo, useReducer } from "react";
import { useCredentials } from "../auth/AccountProvider";
import { getQueryStatus, type QueryState } from "../components/QueryContent";
import { isSendable } from "../offline/outbox/outboxRecord";
import {
  applySessionRevisions,
  applyVisitRevisions,
  type VisitRevision,
} from "../offline/visits/localVisits";
import { useChildren } from "./useChildren";
import { useEndpointQuery } from "./useEndpoint";
import { useIsForeground } from "./useIsForeground";
import { useOutbox, useOutboxRecords } from "./useOutbox";
import { useServerClock } from "./useServerClock";

/** The corrected time. It renders the caller again each minute, and on each return to the foreground. */
export function useTickingTime(): Date {
  const getServerTime = useServerClock();
  const isForeground = useIsForeground();
  const [, requestRender] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    if (!isForeground) return;
    const timer = setInterval(requestRender, MINUTE_MS);
    return () => clearInterval(timer);
  }, [isForeground]);
  return getServerTime();
}

/** Lays the marks, moves and sessions that are waiting to be sent over the server's visits. */
function useLocalVisits(query: QueryState<Schedule>): QueryState<Visit[]> {
  const userId = useCredentials().user.id;
  const visitRecords = useOutboxRecords("visit");
  const sessionRecords = useOutboxRecords("session");
  const visits = query.data?.visits;
  const data = useMemo(() => {
    if (!visits) return undefined;
    const markedVisits = applyVisitRevisions(
      visits,
      visitRecords.filter(isSendable).map(({ revision }) => revision),
    );
    return applySessionRevisions(
      markedVisits,
      sessionRecords.filter(isSendable).map(({ revision }) => revision),
      userId,
    );
  }, [visits, visitRecords, sessionRecords, userId]);
  return { data, refetch: query.refetch, ...getQueryStatus(query, data) };
}

/** The visits in the user's circles around today, which the phone keeps for offline use. */
export function useTimetable(): QueryState<Visit[]> & { span: DateSpan | undefined } {
  const query = useEndpointQuery(null, "getTimetable", {});
  const { data: visits, ...state } = useLocalVisits(query);
  const children = useChildren().data?.children;
  const data = useMemo(
    () => visits?.filter(({ childId }) => children?.some(({ id }) => id === childId)),
    [visits, children],
  );
  return { ...state, data, span: query.data };
}

export function useHasVisits(): boolean {
  return Boolean(useTimetable().data?.length);
}

/** One child's part of the timetable. */
export function useChildTimetable(childId: string): Visit[] {
  const select = useCallback(
    (schedule: Schedule) => ({
      ...schedule,
      visits: schedule.visits.filter((visit) => visit.childId === childId),
    }),
    [childId],
  );
  return useLocalVisits(useEndpointQuery(null, "getTimetable", {}, { select })).data ?? [];
}

export interface VisitFilter {
  childId?: string;
  /** Set for an admin's view. */
  orgId?: string;
}

/** The visits within `span`. It makes no request if the timetable covers them. */
export function useVisits(span: DateSpan, { childId, orgId }: VisitFilter): QueryState<Visit[]> {
  const timetable = useTimetable();
  const isCovered =
    !orgId && [span.from, span.to].every((date) => timetable.span && isInSpan(date, timetable.span));
  const fetched = useLocalVisits(
    useEndpointQuery(null, "getSchedule", { query: { ...span, childId, orgId } }, { enabled: !isCovered }),
  );
  const { data, ...state } = isCovered ? timetable : fetched;
  return {
    ...state,
    data: data?.filter((visit) => isInSpan(visit.localDate, span) && (!childId || visit.childId === childId)),
  };
}

/** Returns a function that saves a mark or a move in the outbox. */
export function useVisitUpdate(): (
  visit: Visit,
  update: Pick<VisitRevision, "status" | "moveTo">,
) => Promise<unknown> {
  const outbox = useOutbox();
  const getServerTime = useServerClock();
  return ({ appointmentId, date, childId, childFirstName, startsAt, timeZone }, update) =>
    outbox.enqueueRecord({
      kind: "visit",
      revision: { appointmentId, date, childId, ...update, updatedAt: getServerTime().toISOString() },
      labels: { childName: childFirstName, startsAt, timeZone },
    });
}
