import {
  describeAreaScope,
  type CareArea,
  type DeliveryTotal,
  type LinkedChild,
  type RosterRole,
  type ScopeChange,
  type TherapistAccess,
} from "@inchstones/core";
import { DateTime } from "luxon";
import { forceLeftToRight } from "../../format/names";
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

export function findTherapistAccess(child: LinkedChild, therapistId: string): TherapistAccess {
  const exception = child.accessExceptions?.find((access) => access.therapistId === therapistId);
  return (
    exception ?? {
      therapistId,
      canLogSessions: child.therapistIds.includes(therapistId),
      isInvitedByFamily: false,
    }
  );
}

function describeScopeEffect({ before, after }: ScopeChange, areas: CareArea[]): string {
  if (!after) return "leaves the circle";
  if (after.length === 0) return "gains all areas";
  if (before.length === 0) return `loses every area except: ${describeAreaScope(after, areas)}`;
  const lostAreas = before.filter((key) => !after.includes(key));
  const gainedAreas = after.filter((key) => !before.includes(key));
  const loss = `loses: ${describeAreaScope(lostAreas, areas)}`;
  if (gainedAreas.length === 0) return loss;
  const gain = `gains: ${describeAreaScope(gainedAreas, areas)}`;
  return lostAreas.length === 0 ? gain : `${loss}; and ${gain}`;
}

/** One paragraph per person. */
export function describeScopeChanges(changes: ScopeChange[], areas: CareArea[]): string {
  if (changes.length === 0) return "No one's access changes now.";
  return changes
    .map((change) => forceLeftToRight(`${change.displayName} ${describeScopeEffect(change, areas)}.`))
    .join("\n\n");
}
