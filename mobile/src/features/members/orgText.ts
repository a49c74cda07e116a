import {
  describeAreaScope,
  type CareArea,
  type DeliveryTotal,
  type LinkedChild,
  type OrgMember,
  type ScopeChange,
  type TherapistAccess,
} from "@inchstones/core";
import { difference, upperFirst } from "es-toolkit";
import { DateTime } from "luxon";
import { forceLeftToRight } from "../../format/names";
import { formatMinutes } from "../../format/numbers";
import { t } from "../../i18n";

/** `month` is YYYY-MM. The record follows Gregorian months whatever the phone's calendar. */
export function formatMonth(month: string): string {
  const start = DateTime.fromISO(month, { outputCalendar: "gregory" });
  return upperFirst(start.toLocaleString({ month: "long", year: "numeric" }));
}

export function describeAssignedChildren(children: LinkedChild[], userId: string): string {
  const count = children.filter((child) => child.therapistIds.includes(userId)).length;
  return count === 0 ? t("org.assignments.noChildren") : t("org.assignments.childCount", { count });
}

export function describeTotal({ sessions, minutes }: DeliveryTotal): string {
  return `${t("common.sessionCount", { count: sessions })} · ${formatMinutes(minutes)}`;
}

/** A missing second factor holds back only the access that the organisation gave. */
export function findTherapistAccess(
  child: LinkedChild,
  { userId: therapistId, lacksSecondFactor }: OrgMember,
): TherapistAccess {
  const access = child.accessExceptions?.find((exception) => exception.therapistId === therapistId) ?? {
    therapistId,
    canLogSessions: child.therapistIds.includes(therapistId),
    isInvitedByFamily: false,
  };
  return lacksSecondFactor && !access.isInvitedByFamily ? { ...access, canLogSessions: false } : access;
}

function describeScopeChange({ displayName: name, before, after }: ScopeChange, areas: CareArea[]): string {
  if (!after) return t("circle.scopeChange.leaves", { name });
  if (after.length === 0) return t("circle.scopeChange.gainsAll", { name });
  if (before.length === 0)
    return t("circle.scopeChange.keepsOnly", { name, areas: describeAreaScope(after, areas, t) });

  const lostKeys = difference(before, after);
  const gainedKeys = difference(after, before);
  const lostAreas = describeAreaScope(lostKeys, areas, t);
  const gainedAreas = describeAreaScope(gainedKeys, areas, t);
  if (gainedKeys.length === 0) return t("circle.scopeChange.loses", { name, lostAreas });
  if (lostKeys.length === 0) return t("circle.scopeChange.gains", { name, gainedAreas });
  return t("circle.scopeChange.losesAndGains", { name, lostAreas, gainedAreas });
}

/** One paragraph per person. */
export function describeScopeChanges(changes: ScopeChange[], areas: CareArea[]): string {
  if (changes.length === 0) return t("circle.scopeChange.none");
  return changes.map((change) => forceLeftToRight(describeScopeChange(change, areas))).join("\n\n");
}
