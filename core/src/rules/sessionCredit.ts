import { DateTime } from "luxon";
import type { MessageKey } from "../locales";
import type { SessionUpsert } from "../validators/sessionInput";

/** When organisations have assigned one author to one child, and that child's time zone. */
export interface AssignmentHistory {
  assignmentPeriods: readonly { orgId: string; from: string; to: string | null }[];
  timeZone: string;
}

export type SessionCredit = { orgId: string | null } | { error: MessageKey };

/** The organisations whose assignment covered any part of the child's calendar day of `startedAt`. */
export function listCoveringOrgIds(
  { assignmentPeriods, timeZone }: AssignmentHistory,
  startedAt: string,
): string[] {
  const startMs = Date.parse(startedAt);
  const isSameDay = (instant: string): boolean =>
    DateTime.fromISO(instant, { zone: timeZone }).hasSame(
      DateTime.fromMillis(startMs, { zone: timeZone }),
      "day",
    );
  const periods = assignmentPeriods.filter(
    ({ from, to }) =>
      (Date.parse(from) <= startMs || isSameDay(from)) &&
      (to === null || Date.parse(to) >= startMs || isSameDay(to)),
  );
  return [...new Set(periods.map((period) => period.orgId))];
}

/** The organisations that the author may choose: those that covered the day, then those that assign them now. */
export function listCreditableOrgIds(history: AssignmentHistory, startedAt: string): string[] {
  const currentOrgIds = history.assignmentPeriods.filter(({ to }) => to === null).map(({ orgId }) => orgId);
  return [...new Set([...listCoveringOrgIds(history, startedAt), ...currentOrgIds])];
}

/** Decides which organisation `revision` is credited to. `stored` is the session that it edits, if any. */
export function resolveSessionCredit(
  history: AssignmentHistory,
  { startedAt, orgId, isPrivate }: Pick<SessionUpsert, "startedAt" | "orgId" | "isPrivate">,
  stored?: { orgId: string | null },
): SessionCredit {
  if (isPrivate) return { orgId: null };
  if (stored && (orgId === null || orgId === stored.orgId)) return { orgId: stored.orgId };
  // Someone whom no organisation has ever assigned has nothing to choose from.
  if (history.assignmentPeriods.length === 0) return { orgId: stored?.orgId ?? null };

  if (orgId !== null) {
    return listCreditableOrgIds(history, startedAt).includes(orgId)
      ? { orgId }
      : { error: "validation.orgNotAssigned" };
  }
  const [defaultOrgId = null, ...otherOrgIds] = listCoveringOrgIds(history, startedAt);
  return otherOrgIds.length === 0 ? { orgId: defaultOrgId } : { error: "validation.chooseOrg" };
}
