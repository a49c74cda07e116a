import { groupBy, mapValues, omit } from "es-toolkit";
import { MINUTE_MS } from "../../durations";
import { MISSED_STATUSES, type Attendance, type Visit } from "../../validators/schedule";

/** What the timetable and allowances need of a session. */
export interface SessionTime {
  id: string;
  childId: string;
  therapistId: string | null;
  formerAuthorKey?: string | null;
  orgId: string | null;
  startedAt: Date;
  /** The day of `startedAt` in the child's time zone. */
  localDate: string;
  durationMin: number;
}

export function isMissedVisit({ status }: Pick<Visit, "status">): boolean {
  return MISSED_STATUSES.some((missedStatus) => missedStatus === status);
}

export function isVisitOver({ startsAt, durationMin }: Visit, now: Date): boolean {
  return Date.parse(startsAt) + durationMin * MINUTE_MS <= now.getTime();
}

export function needsNote(visit: Visit, now: Date): boolean {
  return visit.status === "planned" && isVisitOver(visit, now);
}

export function getVisitKey({ appointmentId, date }: Pick<Visit, "appointmentId" | "date">): string {
  return `${appointmentId}/${date}`;
}

export function compareVisits(first: Visit, second: Visit): number {
  if (first.startsAt !== second.startsAt) return first.startsAt < second.startsAt ? -1 : 1;
  if (first.childFirstName !== second.childFirstName)
    return first.childFirstName < second.childFirstName ? -1 : 1;
  return getVisitKey(first) < getVisitKey(second) ? -1 : 1;
}

function isSameTherapist({ therapistId, formerTherapistKey }: Visit, session: SessionTime): boolean {
  return (
    therapistId === session.therapistId &&
    (!formerTherapistKey || formerTherapistKey === session.formerAuthorKey)
  );
}

interface Candidate {
  visit: PossibleVisit;
  session: SessionTime;
}

/** Prefers the same organisation, then a visit that is not marked as missed, then the nearest start. */
function compareCandidates(first: Candidate, second: Candidate): number {
  const compareBy = (getCost: (candidate: Candidate) => number): number => getCost(first) - getCost(second);
  return (
    compareBy(({ visit, session }) => Number(visit.orgId !== session.orgId)) ||
    compareBy(({ visit }) => Number(isMissedVisit(visit))) ||
    compareBy(({ visit, session }) => Math.abs(Date.parse(visit.startsAt) - session.startedAt.getTime())) ||
    (first.visit === second.visit
      ? first.session.id.localeCompare(second.session.id)
      : compareVisits(first.visit, second.visit))
  );
}

/** `endedAt` is set if the appointment ended before this visit's start. */
export type PossibleVisit = Visit & { endedAt?: Date };

function canDeliverVisit(session: SessionTime, visit: PossibleVisit): boolean {
  const isInTime = !visit.endedAt || session.startedAt <= visit.endedAt;
  return visit.sessionId === null && isInTime && isSameTherapist(visit, session);
}

/**
 * Marks visits as delivered by the sessions of the same therapist, child and day, one session to one visit.
 * A visit with `endedAt` is dropped, unless a session had delivered it by then.
 */
export function applySessions(visits: PossibleVisit[], sessions: SessionTime[]): Visit[] {
  const sessionsByChildAndDate = mapValues(
    groupBy(sessions, ({ childId }) => childId),
    (childSessions) => groupBy(childSessions, ({ localDate }) => localDate),
  );
  const candidates: Candidate[] = [];
  for (const visit of visits) {
    for (const session of sessionsByChildAndDate[visit.childId]?.[visit.localDate] ?? []) {
      if (canDeliverVisit(session, visit)) candidates.push({ visit, session });
    }
  }

  const usedSessionIds = new Set(visits.map(({ sessionId }) => sessionId));
  const deliveredVisits = new Map<Visit, Visit>();
  for (const { visit, session } of candidates.sort(compareCandidates)) {
    if (deliveredVisits.has(visit) || usedSessionIds.has(session.id)) continue;
    usedSessionIds.add(session.id);
    const fields = visit.endedAt ? omit(visit, ["endedAt"]) : visit;
    deliveredVisits.set(visit, { ...fields, status: "delivered", sessionId: session.id });
  }
  return visits
    .filter((visit) => !visit.endedAt || deliveredVisits.has(visit))
    .map((visit) => deliveredVisits.get(visit) ?? visit);
}

export function sumDurations(items: { durationMin: number }[]): number {
  return items.reduce((total, { durationMin }) => total + durationMin, 0);
}

export function countAttendance(visits: Visit[], now: Date): Attendance {
  const countStatus = (status: Visit["status"]): number =>
    visits.filter((visit) => visit.status === status).length;
  const needsNoteCount = visits.filter((visit) => needsNote(visit, now)).length;
  return {
    delivered: countStatus("delivered"),
    cancelledByFamily: countStatus("cancelled-by-family"),
    cancelledByProvider: countStatus("cancelled-by-provider"),
    noShow: countStatus("no-show"),
    needsNote: needsNoteCount,
    planned: countStatus("planned") - needsNoteCount,
    missedMinutes: sumDurations(visits.filter(isMissedVisit)),
  };
}
