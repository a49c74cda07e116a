import {
  applySessions,
  compareVisits,
  getVisitKey,
  getZonedDate,
  resolveSlotStart,
  type SessionRevision,
  type Visit,
  type VisitMark,
  type VisitSlot,
} from "@inchstones/core";

/** A mark, a move or both, as the outbox holds them. */
export interface VisitRevision extends Pick<Visit, "appointmentId" | "date" | "childId"> {
  status?: VisitMark;
  moveTo?: VisitSlot;
  updatedAt: string;
}

function applyVisitRevision(visit: Visit, { status, moveTo }: VisitRevision): Visit {
  const move = moveTo && {
    localDate: moveTo.date,
    startsAt: resolveSlotStart(moveTo, visit.timeZone).toISOString(),
    isMoved: true,
  };
  return { ...visit, ...move, status: visit.sessionId || !status ? visit.status : status };
}

export function applyVisitRevisions(visits: Visit[], revisions: VisitRevision[]): Visit[] {
  const revisionsByKey = new Map(revisions.map((revision) => [getVisitKey(revision), revision]));
  return visits
    .map((visit) => {
      const revision = revisionsByKey.get(getVisitKey(visit));
      return revision ? applyVisitRevision(visit, revision) : visit;
    })
    .sort(compareVisits);
}

/** What the server will make of `visits` once it has these sessions, edits and deletions by `authorId`. */
export function applySessionRevisions(
  visits: Visit[],
  revisions: SessionRevision[],
  authorId: string | null,
): Visit[] {
  const releasedVisits = visits.map((visit): Visit =>
    revisions.some(({ id }) => id === visit.sessionId)
      ? { ...visit, status: "planned", sessionId: null }
      : visit,
  );
  const sessions = revisions.flatMap((revision) => {
    const timeZone = visits.find(({ childId }) => childId === revision.childId)?.timeZone;
    if (revision.deleted || !timeZone) return [];
    const startedAt = new Date(revision.startedAt);
    return { ...revision, therapistId: authorId, startedAt, localDate: getZonedDate(startedAt, timeZone) };
  });
  return applySessions(releasedVisits, sessions);
}
