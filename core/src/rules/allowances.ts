import type { Allowance, AllowanceUsage } from "../validators/allowances";
import type { Visit } from "../validators/schedule";
import {
  countDaysApart,
  isInSpan,
  isMissedVisit,
  shiftDate,
  sumDurations,
  type SessionTime,
} from "./schedule";

export const ALLOWANCE_WARNING_DAYS = 30;

export type AllowanceTerms = Pick<
  Allowance,
  "id" | "from" | "to" | "minutes" | "therapistIds" | "orgId" | "isOrgOwned" | "isOrgUnlinked"
>;

/** A session or a visit. */
type Work = Pick<SessionTime, "therapistId" | "orgId" | "localDate" | "durationMin">;

/** One child's. */
export interface AllowanceActivity {
  sessions: Work[];
  visits: (Work & Pick<Visit, "status">)[];
  today: string;
}

function paysFor(allowance: AllowanceTerms, work: Work): boolean {
  const { orgId, therapistIds } = allowance;
  return (
    isInSpan(work.localDate, allowance) &&
    (orgId === null || orgId === work.orgId) &&
    (therapistIds.length === 0 || therapistIds.some((id) => id === work.therapistId))
  );
}

/** Orders by end, then by start. */
export function compareAllowances(first: AllowanceTerms, second: AllowanceTerms): number {
  const getSortKey = ({ to, from, id }: AllowanceTerms): string => `${to} ${from} ${id}`;
  return getSortKey(first) < getSortKey(second) ? -1 : 1;
}

/** The day on which the running total of `work` reaches `minutes`. */
function findExhaustionDate(work: Work[], minutes: number): string | undefined {
  let totalMinutes = 0;
  for (const { localDate, durationMin } of [...work].sort((a, b) => (a.localDate < b.localDate ? -1 : 1))) {
    totalMinutes += durationMin;
    if (totalMinutes >= minutes) return localDate;
  }
  return undefined;
}

/** The pace is the timetable's, or the average so far if that is faster. An unlinked organisation has none. */
function computeUsage(
  { from, to, minutes, isOrgUnlinked }: AllowanceTerms,
  { sessions, visits, today }: AllowanceActivity,
): AllowanceUsage {
  const plannedVisits = visits.filter(({ status, localDate }) => status === "planned" && localDate >= today);
  const usedMinutes = sumDurations(sessions);
  const plannedMinutes = sumDurations(plannedVisits);
  const leftMinutes = minutes - usedMinutes;

  // Whole weeks, because therapy is weekly: one session on the first day is not one a day.
  const elapsedDays = 7 * Math.max(1, Math.ceil((countDaysApart(from, today) + 1) / 7));
  const totalDays = countDaysApart(from, to) + 1;
  const averageTotalMinutes = isOrgUnlinked
    ? usedMinutes
    : Math.floor((usedMinutes * totalDays) / elapsedDays);
  const averageDate =
    leftMinutes > 0 && averageTotalMinutes >= minutes
      ? shiftDate(from, Math.ceil((minutes * elapsedDays) / usedMinutes) - 1)
      : undefined;
  const timetableDate = findExhaustionDate([...sessions, ...plannedVisits], minutes);

  return {
    usedMinutes,
    plannedMinutes,
    missedMinutes: sumDurations(visits.filter(isMissedVisit)),
    leftMinutes,
    runsOutOn: [timetableDate, averageDate].filter((date) => date !== undefined).sort()[0] ?? null,
    unusedMinutes: Math.max(0, minutes - Math.max(usedMinutes + plannedMinutes, averageTotalMinutes)),
  };
}

/**
 * Adds its usage to each of one child's allowances. The family's and an organisation's count separately, and
 * within each a session or visit goes to the matching allowance that ends first.
 */
export function addAllowanceUsage<Terms extends AllowanceTerms>(
  allowances: Terms[],
  { sessions, visits, today }: AllowanceActivity,
): (Terms & AllowanceUsage)[] {
  const sortedAllowances = [...allowances].sort(compareAllowances);
  return sortedAllowances.map((allowance) => {
    const competingAllowances = sortedAllowances.filter(
      ({ isOrgOwned }) => isOrgOwned === allowance.isOrgOwned,
    );
    const isAllocated = (work: Work): boolean =>
      competingAllowances.find((candidate) => paysFor(candidate, work)) === allowance;
    const activity = { sessions: sessions.filter(isAllocated), visits: visits.filter(isAllocated), today };
    return { ...allowance, ...computeUsage(allowance, activity) };
  });
}
