import { isVisitOver, LIMITS, type Visit } from "@inchstones/core";
import { chunk, groupBy } from "es-toolkit";

/** The visits that share a therapist and a start, and so are logged together. */
export type VisitGroup = [Visit, ...Visit[]];

export function groupVisits(visits: Visit[]): VisitGroup[] {
  return Object.values(groupBy(visits, ({ startsAt, therapistId }) => `${startsAt} ${therapistId}`)).flatMap(
    (group) => chunk(group, LIMITS.childrenPerGroup) as VisitGroup[],
  );
}

/** `visits` are in order of their starts. */
export function findNextVisit(visits: Visit[], now: Date): Visit | undefined {
  return visits.find((visit) => visit.status === "planned" && !isVisitOver(visit, now));
}
