import { isVisitOver, LIMITS, type Visit } from "@inchstones/core";
import { chunk, groupBy } from "es-toolkit";

const MIN_FOLDED_GROUPS = 3;
const MIN_FOLDED_WEEK_VISITS = 6;

/** The visits that share a therapist and a start, and so are logged together. */
export type VisitGroup = [Visit, ...Visit[]];

export function groupVisits(visits: Visit[]): VisitGroup[] {
  const getGroupKey = (visit: Visit): string =>
    `${visit.startsAt} ${visit.therapistId ?? visit.formerTherapistKey}`;
  return Object.values(groupBy(visits, getGroupKey)).flatMap(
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

/** The visits before `today` in a long week that has more to come, which can be folded away. */
export function listEarlierVisits(weekVisits: Visit[], today: string): Visit[] {
  const visits = weekVisits.filter(({ localDate }) => localDate < today);
  return visits.length >= MIN_FOLDED_WEEK_VISITS && visits.length < weekVisits.length ? visits : [];
}

/** `visits` are in order of their starts. */
export function findNextVisit(visits: Visit[], now: Date): Visit | undefined {
  return visits.find((visit) => visit.status === "planned" && !isVisitOver(visit, now));
}
