import type { MemberStatus } from "@inchstones/core";
import { recordAccessChange } from "../circle/accessChanges";
import type { ServiceContext } from "../context";
import { isLastAdmin } from "../orgs/orgRosterService";
import { closeLockedOrg } from "../orgs/orgService";
import { suspendUserVisits } from "../schedule/appointmentLifecycle";

// Suspending and resuming require the user's row lock, and lock no child.

/** Sorted, which is the order of locking. */
async function listRosterOrgIds(
  { store }: ServiceContext,
  userId: string,
  status: MemberStatus,
): Promise<string[]> {
  return (await store.orgMembers.listUserOrgMemberships(userId))
    .filter((member) => member.status === status)
    .map(({ orgId }) => orgId)
    .sort();
}

/**
 * Ends the user's access to other people's circles and to organisations, reversibly, and closes each organisation
 * that they are the last admin of. Resolves to the child ids to pass to `settleFirstCircles` after the commit.
 */
export async function suspendUserMemberships(transaction: ServiceContext, userId: string): Promise<string[]> {
  const { store } = transaction;
  const unsettledChildIds: string[][] = [];
  for (const orgId of await listRosterOrgIds(transaction, userId, "active")) {
    const org = await store.orgs.lockOrg(orgId);
    const member = await store.orgMembers.findOrgMember(orgId, userId);
    if (!org || member?.status !== "active") continue;
    if (await isLastAdmin(transaction, member))
      unsettledChildIds.push(await closeLockedOrg(transaction, org, userId));
    await store.orgMembers.saveOrgMember({ ...member, status: "suspended" });
  }

  for (const childId of await store.memberships.changeUserStatus(userId, { from: "active", to: "suspended" }))
    await recordAccessChange(transaction, {
      type: "member-suspended",
      childId,
      actorId: userId,
      subjectId: userId,
    });
  await suspendUserVisits(transaction, userId, transaction.clock.now());
  return unsettledChildIds.flat();
}

/**
 * Restores what is still suspended, and reopens each organisation that the suspension closed, without its roster and
 * links. Whatever an owner or admin has ended in the meantime stays ended.
 */
export async function resumeUserMemberships(transaction: ServiceContext, userId: string): Promise<void> {
  const { store } = transaction;
  for (const orgId of await listRosterOrgIds(transaction, userId, "suspended")) {
    const org = await store.orgs.lockOrg(orgId);
    const member = await store.orgMembers.findOrgMember(orgId, userId);
    if (!org || member?.status !== "suspended") continue;
    await store.orgMembers.saveOrgMember({ ...member, status: "active" });
    // Closing removes every member, so one who is suspended in a closed organisation closed it by their suspension.
    if (org.closedAt) await store.orgs.saveOrg({ ...org, closedAt: null, closedBy: null });
  }
  for (const childId of await store.memberships.changeUserStatus(userId, { from: "suspended", to: "active" }))
    await recordAccessChange(transaction, {
      type: "member-resumed",
      childId,
      actorId: userId,
      subjectId: userId,
    });
  await suspendUserVisits(transaction, userId, null);
}
