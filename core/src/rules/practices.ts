import type { Child } from "../validators/children";
import type { CheckIn, CheckInOutcome, Practice } from "../validators/practices";
import { hasPermission, type AccessGrant } from "./access";
import { getStartOfDate, getTrailingPeriod, getWeekBounds } from "./progress/period";

const DAYS_PER_WEEK = 7;

/** Applies to the goals in the member's areas. A caregiver checks in, but does not set the programme. */
export function canManagePractices(grant: AccessGrant): boolean {
  return grant.role !== "caregiver" && hasPermission(grant, "logSession");
}

/** The instants at which a child's current periods began. */
export interface PracticeCalendar {
  todayStart: Date;
  weekStart: Date;
  /** Seven days before `todayStart`, so that a weekly session sees all that followed the previous one. */
  recentStart: Date;
}

export function getPracticeCalendar(
  child: Pick<Child, "timeZone" | "weekStartDay">,
  now: Date,
): PracticeCalendar {
  const { from, to } = getTrailingPeriod({ days: DAYS_PER_WEEK + 1 }, child.timeZone, now);
  return {
    todayStart: getStartOfDate(to, child.timeZone),
    weekStart: getWeekBounds(child, now).from,
    recentStart: getStartOfDate(from, child.timeZone),
  };
}

export function listCheckInsSince(checkIns: CheckIn[], start: Date): CheckIn[] {
  return checkIns.filter(({ occurredAt }) => new Date(occurredAt) >= start);
}

export function countOutcomesSince(checkIns: CheckIn[], outcome: CheckInOutcome, start: Date): number {
  return listCheckInsSince(checkIns, start).filter((checkIn) => checkIn.outcome === outcome).length;
}

export function getTimesPerDay({ timesPerWeek }: Pick<Practice, "timesPerWeek">): number {
  return Math.ceil(timesPerWeek / DAYS_PER_WEEK);
}

/** A try that was too hard still counts for the day, and missed days add nothing to later ones. */
export function isPracticeDue(
  practice: Pick<Practice, "timesPerWeek" | "checkIns" | "endedAt">,
  { todayStart, weekStart }: PracticeCalendar,
): boolean {
  return (
    !practice.endedAt &&
    countOutcomesSince(practice.checkIns, "done", weekStart) < practice.timesPerWeek &&
    listCheckInsSince(practice.checkIns, todayStart).length < getTimesPerDay(practice)
  );
}
