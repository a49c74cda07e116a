import { applySessions, getZonedDate, isVisitOver, type Visit } from "@inchstones/core";
import { minBy } from "es-toolkit";
import type { SessionDraft } from "../sessionDraft/draftSchema";
import type { VisitPreset } from "../sessionDraft/sessionSetup";
import { findBegunDraft } from "../sessionDraft/visitDrafts";
import type { VisitGroup } from "./visitGroups";

export interface VisitContext {
  /** Has every planned visit of the days in question. */
  timetable: Visit[];
  storedDrafts: SessionDraft[];
}

/** The draft that has begun and would deliver `visit`, one of the user's own in `timetable`, if it were saved. */
export function findVisitDraft(
  visit: Visit,
  { timetable, storedDrafts }: VisitContext,
): SessionDraft | undefined {
  const draft = findBegunDraft(storedDrafts, visit.childId);
  if (!draft || draft.moveSource) return undefined;
  const startedAt = new Date(draft.startedAt);
  const session = {
    ...visit,
    id: draft.id,
    orgId: draft.orgId,
    startedAt,
    localDate: getZonedDate(startedAt, visit.timeZone),
  };
  const isDelivered = applySessions(timetable, [session])[timetable.indexOf(visit)]?.sessionId === draft.id;
  return isDelivered ? draft : undefined;
}

export function buildVisitPreset(visits: VisitGroup, context: VisitContext, now: Date): VisitPreset {
  return {
    startsAt: visits[0].startsAt,
    isOver: visits.every((visit) => isVisitOver(visit, now)),
    children: visits.map((visit) => {
      const { childId, orgId, durationMin, locationType } = visit;
      const otherDraft = findVisitDraft(visit, context)
        ? undefined
        : findBegunDraft(context.storedDrafts, childId);
      return { childId, orgId, durationMin, locationType, otherDraftId: otherDraft?.id };
    }),
  };
}

/** The visit among one child's `timetable` that a session by `userId` would deliver if it started `now`. */
export function findImpliedVisit(timetable: Visit[], userId: string, now: Date): VisitPreset | undefined {
  const visit = minBy(
    timetable.filter(
      ({ therapistId, status, localDate, timeZone }) =>
        therapistId === userId && status === "planned" && localDate === getZonedDate(now, timeZone),
    ),
    ({ startsAt }) => Math.abs(Date.parse(startsAt) - now.getTime()),
  );
  // The author did not choose this visit, so the timer may still replace its start.
  return visit && { startsAt: visit.startsAt, isOver: false, children: [visit] };
}
