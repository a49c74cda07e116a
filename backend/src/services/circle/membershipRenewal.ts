import { computeAssignedGrant, getEndOfDate } from "@inchstones/core";
import { compact } from "es-toolkit";
import type { MembershipRecord } from "../../models/tables/memberships";
import type { OrgChildLinkRecord } from "../../models/tables/orgs";
import type { ServiceContext } from "../context";
import { loadConfirmedStatus } from "../holds/circleHoldService";
import { resumeMemberVisits } from "../schedule/appointmentLifecycle";
import { ServiceError } from "../serviceError";
import { requireRoomInCircle } from "./membershipLimits";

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

/** Restores each assignment that the end date ended and that its organisation could still make. Returns their links. */
async function restoreAssignments(
  { store }: ServiceContext,
  { childId, userId: therapistId, expiredOrgIds }: MembershipRecord,
  expiredAt: Date,
): Promise<OrgChildLinkRecord[]> {
  const links = [];
  for (const link of await store.orgLinks.listChildLinks(childId)) {
    const { orgId } = link;
    if (!expiredOrgIds?.includes(orgId)) continue;
    if ((await store.orgMembers.findOrgMember(orgId, therapistId))?.status !== "active") continue;
    await store.assignments.saveAssignment({
      orgId,
      childId,
      therapistId,
      active: true,
      // Work done before the renewal is credited to the organisation too.
      createdAt: expiredAt,
      revokedAt: null,
      revokedBy: null,
    });
    links.push(link);
  }
  return links;
}

/** Gives back a membership that its end date ended, and returns it. Requires `lockForRenewal` and the child's lock. */
export async function renewMembership(
  transaction: ServiceContext,
  expired: MembershipRecord,
  timeZone: string,
): Promise<MembershipRecord> {
  await requireRoomInCircle(transaction, expired.childId, expired.userId);
  const expiredAt = getEndOfDate(expired.endsOn!, timeZone);
  const links = await restoreAssignments(transaction, expired, expiredAt);
  const scopes = links.map(({ areaScope }) => areaScope);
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
  // The two times differ if the end was backdated, or if the child's time zone has changed since.
  const removedAt = await transaction.store.accessEvents.findLastRemovalTime(expired.childId, expired.userId);
  await resumeMemberVisits(
    transaction,
    membership,
    compact([expiredAt, removedAt]),
    links.map(({ orgId }) => orgId),
  );
  return membership;
}
