import {
  computeAssignedGrant,
  hasPermission,
  membershipSchema,
  type Member,
  type MemberList,
} from "@inchstones/core";
import { keyBy, uniq } from "es-toolkit";
import type { CallerMembership } from "../../models/authTokenModel";
import type { MembershipRecord } from "../../models/tables/memberships";
import type { AssignmentRecord } from "../../models/tables/orgs";
import { authorize, type Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { isExpiryDue } from "./membershipRemoval";
import { settleCircle } from "./revocationService";

/** Loads the names and organisations of `memberships`, and returns a function that serializes any of them. */
export async function loadMemberSerializer(
  context: ServiceContext,
  memberships: MembershipRecord[],
  assignments: AssignmentRecord[],
): Promise<(membership: MembershipRecord) => Member> {
  const userIds = memberships.map((membership) => membership.userId);
  const [users, orgs] = await Promise.all([
    context.store.users.listUsers(userIds),
    context.store.orgs.listOrgs(uniq(assignments.map((assignment) => assignment.orgId))),
  ]);
  const usersById = keyBy(users, ({ id }) => id);

  return (membership) => ({
    ...membershipSchema.parse(membership),
    displayName: usersById[membership.userId]?.displayName ?? context.t("labels.formerMember"),
    profession: usersById[membership.userId]?.profession,
    source: membership.source,
    orgs: orgs
      .filter((org) =>
        assignments.some(({ orgId, therapistId }) => orgId === org.id && therapistId === membership.userId),
      )
      .map(({ id, name }) => ({ id, name })),
  });
}

/** The former members among `memberships` whom a linked organisation could assign if the owner allowed it. */
async function listBlockedMemberships(
  { store }: ServiceContext,
  childId: string,
  memberships: MembershipRecord[],
): Promise<(MembershipRecord & { missingAreas?: string[] })[]> {
  const formerMemberships = memberships.filter(
    ({ status, expiredOrgIds }) => status === "removed" && !expiredOrgIds,
  );
  if (formerMemberships.length === 0) return [];
  const links = await store.orgLinks.listChildLinks(childId);
  const rosterMembers = await store.orgMembers.listMembersAmong(
    links.map(({ orgId }) => orgId),
    formerMemberships.map(({ userId }) => userId),
  );

  return formerMemberships.flatMap((membership) => {
    const ownLinks = links.filter((link) =>
      rosterMembers.some(
        ({ orgId, userId, status }) =>
          orgId === link.orgId && userId === membership.userId && status === "active",
      ),
    );
    const missingAreas = ownLinks
      .filter(({ areaScope }) => !computeAssignedGrant(membership, { before: [], after: [areaScope] }))
      .flatMap(({ areaScope }) => areaScope);
    if (missingAreas.length > 0) return { ...membership, missingAreas: uniq(missingAreas) };
    const isAssignable = membership.role === "therapist" || ownLinks.length > 0;
    return membership.removedByOwner && isAssignable ? membership : [];
  });
}

interface Circle {
  assignments: AssignmentRecord[];
  memberships: MembershipRecord[];
}

async function loadCircle({ store }: ServiceContext, childId: string): Promise<Circle> {
  return {
    assignments: await store.assignments.listChildAssignments(childId),
    memberships: await store.memberships.listMemberships(childId),
  };
}

/** Settles the circle first if needed, so that nobody is listed whose access has ended. */
async function loadSettledCircle(
  context: ServiceContext,
  { childId, childTimeZone }: CallerMembership,
): Promise<Circle> {
  const circle = await loadCircle(context, childId);
  const isUnsettled =
    circle.assignments.some(({ revokedAt }) => revokedAt) ||
    circle.memberships.some((membership) => isExpiryDue(membership, childTimeZone, context.clock.now()));
  if (!isUnsettled) return circle;
  await settleCircle(context, childId);
  return loadCircle(context, childId);
}

export async function listMembers(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<MemberList> {
  const ownMembership = authorize(context, caller, childId, "read");
  const { assignments, memberships } = await loadSettledCircle(context, ownMembership);
  const serializeMember = await loadMemberSerializer(context, memberships, assignments);
  const members = memberships
    .filter(({ status }) => status === "active")
    .sort((a, b) => Number(b.role === "owner") - Number(a.role === "owner"))
    .map(serializeMember);
  if (!hasPermission(ownMembership, "manageCircle")) return { members, removedTherapists: [] };

  const blockedMemberships = await listBlockedMemberships(context, childId, memberships);
  return {
    members,
    removedTherapists: blockedMemberships.map((blocked) => ({
      ...serializeMember(blocked),
      missingAreas: blocked.missingAreas,
    })),
    leavingMembers: memberships.filter(({ status }) => status === "suspended").map(serializeMember),
    endedMembers: memberships.filter(({ expiredOrgIds }) => expiredOrgIds).map(serializeMember),
  };
}
