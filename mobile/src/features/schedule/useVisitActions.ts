import {
  canChangeVisit,
  canSetAppointment,
  getZonedDate,
  hasPermission,
  isScoped,
  type Membership,
  type Visit,
} from "@inchstones/core";
import { use } from "react";
import { useCredentials } from "../../auth/AccountProvider";
import { getDistinctChildName } from "../../format/childNames";
import { CurrentChildContext, useChildren } from "../../hooks/useChildren";
import { CurrentOrgContext, useLinkedNamesakeNames } from "../../hooks/useOrgs";
import { useTickingTime } from "../../hooks/useSchedule";
import { getVisitState, type VisitState } from "./visitText";

/** What the user sees of a visit and may do with it: as an admin in the Organisation tab, and elsewhere as a member. */
export interface VisitActions {
  now: Date;
  getState(visit: Visit): VisitState;
  getChildName(visit: Visit): string;
  isOwn(visit: Visit): boolean;
  canStart(visit: Visit): boolean;
  canChange(visit: Visit): boolean;
  canEditAppointment(visit: Visit): boolean;
  canOpenChild(visit: Visit): boolean;
  canOpenSession(visit: Visit): boolean;
}

export function useVisitActions(): VisitActions {
  const userId = useCredentials().user.id;
  const children = useChildren().data?.children ?? [];
  const isAdmin = use(CurrentOrgContext) !== null;
  const currentChild = use(CurrentChildContext);
  const linkedNames = useLinkedNamesakeNames();
  const now = useTickingTime();

  function checkMembership({ childId }: Visit, predicate: (membership: Membership) => boolean): boolean {
    return !isAdmin && children.some(({ id, membership }) => id === childId && predicate(membership));
  }

  function canUpdate(visit: Visit, isAllowed: typeof canChangeVisit): boolean {
    if (visit.isLocked) return false;
    return isAdmin || checkMembership(visit, (membership) => isAllowed(membership, visit.therapistId));
  }

  function isOwn({ therapistId }: Visit): boolean {
    return !isAdmin && therapistId === userId;
  }

  return {
    now,
    isOwn,
    // A member who sees only some areas is not told whether someone else logged a session.
    getState: (visit) =>
      !isOwn(visit) && checkMembership(visit, isScoped) ? visit.status : getVisitState(visit, now),
    getChildName: ({ childId, childFirstName }) =>
      linkedNames[childId] ?? getDistinctChildName(children, childId) ?? childFirstName,
    canStart: (visit) =>
      isOwn(visit) &&
      visit.status === "planned" &&
      checkMembership(visit, (membership) => hasPermission(membership, "logSession")) &&
      visit.localDate <= getZonedDate(now, visit.timeZone),
    canChange: (visit) => canUpdate(visit, canChangeVisit),
    canEditAppointment: (visit) => canUpdate(visit, canSetAppointment),
    canOpenChild: (visit) => !currentChild && checkMembership(visit, () => true),
    canOpenSession: ({ sessionId }) => !isAdmin && sessionId !== null,
  };
}
