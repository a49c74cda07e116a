import { recordAccessChange } from "./accessChanges";
import { suspendUserVisits } from "./appointmentLifecycle";
import type { ServiceContext } from "./context";
import { isLastAdmin } from "./orgRosterService";
import { closeLockedOrg } from "./orgService";

// Both functions require the user's row lock, and lock no child.

/**
 * Ends the user's access to other people's circles and to organisations, reversibly, and closes each organisation
 * that they are the last admin of. Resolves to the child ids to pass to `settleFirstCircles` after the commit.
 */
export async function suspendUserMemberships(transaction: ServiceContext, userId: string): Promise<string[]> {
  const { store } = transaction;
  const orgIds = (await store.orgMembers.listUserOrgMemberships(userId))
    .filter(({ status }) => status === "active")
    .map(({ orgId }) => orgId);
  const unsettledChildIds: string[][] = [];
  for (const orgId of orgIds.sort()) {
    const org = await store.orgs.lockOrg(orgId);
    const member = await store.orgMembers.findOrgMember(orgId, userId);
    if (!org || member?.status !== "active") continue;
    if (await isLastAdmin(transaction, member))
      unsettledChildIds.push(await closeLockedOrg(transaction, org, userId));
    else await store.orgMembers.saveOrgMember({ ...member, status: "suspended" });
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

/** Restores what is still suspended. Whatever an owner or admin has ended in the meantime stays ended. */
export async function resumeUserMemberships(transaction: ServiceContext, userId: string): Promise<void> {
  const { store } = transaction;
  await store.orgMembers.resumeOrgMemberships(userId);
  for (const childId of await store.memberships.changeUserStatus(userId, { from: "suspended", to: "active" }))
    await recordAccessChange(transaction, {
      type: "member-resumed",
      childId,
      actorId: userId,
      subjectId: userId,
    });
  await suspendUserVisits(transaction, userId, null);
}
