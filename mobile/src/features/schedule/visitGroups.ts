import { isVisitOver, LIMITS, type Visit } from "@inchstones/core";
import { chunk, groupBy } from "es-toolkit";

const MIN_FOLDED_GROUPS = 3;

/** The visits that share a therapist and a start, and so are logged together. */
export type VisitGroup = [Visit, ...Visit[]];

export function groupVisits(visits: Visit[]): VisitGroup[] {
  return Object.values(groupBy(visits, ({ startsAt, therapistId }) => `${startsAt} ${therapistId}`)).flatMap(
    (group) => chunk(group, LIMITS.childrenPerGroup) as VisitGroup[],
  );
}

/** The past visits of a long day that need nothing more, and so can be folded away. The latest is not among them. */
export function listSettledVisits(dayVisits: Visit[], now: Date): Visit[] {
  const groups = groupVisits(dayVisits)
    .filter((group) =>
      group.every(({ status, startsAt }) => status !== "planned" && new Date(startsAt) <= now),
    )
    .slice(0, -1);
  return groups.length >= MIN_FOLDED_GROUPS ? groups.flat() : [];
}

/** `visits` are in order of their starts. */
export function findNextVisit(visits: Visit[], now: Date): Visit | undefined {
  return visits.find((visit) => visit.status === "planned" && !isVisitOver(visit, now));
}
