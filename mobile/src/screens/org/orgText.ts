import type { DeliveryTotal, LinkedChild, RosterRole } from "@inchstones/core";
import { DateTime } from "luxon";
import { formatCount, formatMinutes } from "../../format/numbers";

export const ROSTER_ROLE_DESCRIPTIONS: Record<RosterRole, string> = {
  therapist: "A therapist sees only the children they are assigned to, and can't manage the organisation.",
  admin:
    "An admin manages the roster and assignments, sees delivered sessions, and can close the organisation.",
};

/** `month` is YYYY-MM. The record follows Gregorian months whatever the phone's calendar. */
export function formatMonth(month: string): string {
  return DateTime.fromISO(month, { outputCalendar: "gregory" }).toLocaleString({
    month: "long",
    year: "numeric",
  });
}

export function describeAssignedChildren(children: LinkedChild[], userId: string): string {
  const count = children.filter((child) => child.therapistIds.includes(userId)).length;
  return count === 0 ? "No children assigned" : `${formatCount(count, "child", "children")} assigned`;
}

export function describeTotal({ sessions, minutes }: DeliveryTotal): string {
  return `${formatCount(sessions, "session")} · ${formatMinutes(minutes)}`;
}
