import type { MemberStatus } from "@inchstones/core";
import type { ServiceContext } from "../context";
import { requireBelowLimit } from "../growthLimits";

/** Held and suspended members count, because they can return without another check. */
function countCurrentMembers(members: { status: MemberStatus }[]): number {
  return members.filter(({ status }) => status !== "removed").length;
}

/** Call it before adding the user, with the child's row lock held. */
export async function requireRoomInCircle(
  { store }: ServiceContext,
  childId: string,
  userId: string,
): Promise<void> {
  requireBelowLimit(
    "membersPerCircle",
    countCurrentMembers(await store.memberships.listMemberships(childId)),
  );
  requireBelowLimit("circlesPerAccount", await store.memberships.countUserCircles(userId));
}

/** Call it before adding the user, with the organisation's row lock held. */
export async function requireRoomOnRoster(
  { store }: ServiceContext,
  orgId: string,
  userId: string,
): Promise<void> {
  requireBelowLimit("membersPerOrg", countCurrentMembers(await store.orgMembers.listOrgMembers(orgId)));
  requireBelowLimit(
    "orgsPerAccount",
    countCurrentMembers(await store.orgMembers.listUserOrgMemberships(userId)),
  );
}
