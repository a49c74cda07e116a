import { computeAssignedGrant } from "@inchstones/core";
import type { MembershipRecord } from "../models/tables/memberships";
import type { ServiceContext } from "./context";
import { loadConfirmedStatus } from "./circleHoldService";
import { requireRoomInCircle } from "./membershipLimits";
import { ServiceError } from "./serviceError";

/** Takes the locks that precede the child's, so that a renewal cannot race a deletion or a roster's change. */
export async function lockForRenewal(
  { store }: ServiceContext,
  { childId, userId }: MembershipRecord,
): Promise<void> {
  await store.users.lockUser(userId);
  const links = await store.orgLinks.listChildLinks(childId);
  const rosterMembers = await store.orgMembers.listMembersAmong(
    links.map(({ orgId }) => orgId),
    [userId],
  );
  for (const orgId of rosterMembers.map((member) => member.orgId).sort()) await store.orgs.lockOrg(orgId);
}

/** Restores each assignment that the end date ended and that its organisation could still make. Returns their scopes. */
async function restoreAssignments(
  { store, clock }: ServiceContext,
  { childId, userId: therapistId, expiredOrgIds }: MembershipRecord,
): Promise<string[][]> {
  const scopes = [];
  for (const { orgId, areaScope } of await store.orgLinks.listChildLinks(childId)) {
    if (!expiredOrgIds?.includes(orgId)) continue;
    if ((await store.orgMembers.findOrgMember(orgId, therapistId))?.status !== "active") continue;
    await store.assignments.saveAssignment({
      orgId,
      childId,
      therapistId,
      active: true,
      createdAt: clock.now(),
      revokedAt: null,
      revokedBy: null,
    });
    scopes.push(areaScope);
  }
  return scopes;
}

/** Gives back a membership that its end date ended, and returns it. Requires `lockForRenewal` and the child's lock. */
export async function renewMembership(
  transaction: ServiceContext,
  expired: MembershipRecord,
): Promise<MembershipRecord> {
  await requireRoomInCircle(transaction, expired.childId, expired.userId);
  const scopes = await restoreAssignments(transaction, expired);
  const grant =
    expired.source === "org" ? computeAssignedGrant(expired, { before: [], after: scopes }) : expired;
  if (!grant) throw new ServiceError("conflict", "security.errors.noLongerAssignable");

  const membership = {
    ...expired,
    areaScope: grant.areaScope,
    status: await loadConfirmedStatus(transaction, expired.userId),
    removedByOwner: false,
    expiredOrgIds: null,
  };
  await transaction.store.memberships.saveMembership(membership);
  return membership;
}
