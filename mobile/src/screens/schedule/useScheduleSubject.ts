import {
  canSetAppointment,
  hasPermission,
  isParent,
  type Allowance,
  type AppointmentList,
  type Child,
  type Member,
  type Org,
} from "@inchstones/core";
import { use } from "react";
import type { QueryState } from "../../components/QueryContent";
import { CurrentChildContext } from "../../hooks/useChildren";
import { useEndpointQuery } from "../../hooks/useEndpoint";
import { CurrentOrgContext } from "../../hooks/useOrgs";

/** The child whose timetable a screen shows. The same screens serve a member and, in the Organisation tab, an admin. */
export interface ScheduleSubject {
  childId: string;
  /** Null for an admin. */
  child: Child | null;
  /** Null for a member. */
  org: Org | null;
  /** The scope of its queries. An admin's data is not part of the child's cache. */
  cacheScope: string | null;
  canAddAppointment: boolean;
  canSetAppointmentOf(therapistId: string | null): boolean;
  canSeeHours: boolean;
  canEditAllowance(allowance: Allowance): boolean;
}

export function useScheduleSubject(childId: string): ScheduleSubject {
  const org = use(CurrentOrgContext);
  const child = use(CurrentChildContext);
  const canSetAppointmentOf = (therapistId: string | null): boolean =>
    !child || canSetAppointment(child.membership, therapistId);
  return {
    childId,
    child,
    org,
    cacheScope: child ? childId : null,
    canAddAppointment: canSetAppointmentOf(child?.membership.userId ?? null),
    canSetAppointmentOf,
    canSeeHours: !child || isParent(child.membership),
    canEditAllowance: ({ isOrgOwned, orgId }) => (org ? isOrgOwned && orgId === org.id : !isOrgOwned),
  };
}

export function useAppointments({ childId, cacheScope }: ScheduleSubject): QueryState<AppointmentList> {
  return useEndpointQuery(cacheScope, "listAppointments", { params: { id: childId } });
}

export function useAllowances({
  childId,
  cacheScope,
}: ScheduleSubject): QueryState<{ allowances: Allowance[] }> {
  return useEndpointQuery(cacheScope, "listAllowances", { params: { id: childId } });
}

export type Provider = Pick<Member, "userId" | "displayName" | "orgs">;

/** Those whose appointments the user may set: the therapists, or while there are none, anyone who may log. */
export function useProviders({ childId, org, canSetAppointmentOf }: ScheduleSubject): QueryState<Provider[]> {
  const orgInput = { params: { id: org?.id ?? "" } };
  const circle = useEndpointQuery(childId, "listMembers", { params: { id: childId } }, { enabled: !org });
  const roster = useEndpointQuery(null, "listOrgMembers", orgInput, { enabled: Boolean(org) });
  const caseload = useEndpointQuery(null, "listLinkedChildren", orgInput, { enabled: Boolean(org) });

  if (!org) {
    const members = circle.data?.members.filter(
      (member) => hasPermission(member, "logSession") && canSetAppointmentOf(member.userId),
    );
    const therapists = members?.filter(({ role }) => role === "therapist");
    return { ...circle, data: therapists?.length ? therapists : members };
  }
  const therapistIds = caseload.data?.children.find(({ id }) => id === childId)?.therapistIds ?? [];
  const data =
    caseload.data &&
    roster.data?.members
      .filter(({ userId }) => therapistIds.includes(userId))
      .map((member) => ({ ...member, orgs: [org] }));
  return { ...(roster.data ? caseload : roster), data };
}
