import { LAST_ADMIN_MESSAGE, type Changes, type OrgMember, type RosterRole } from "@inchstones/core";
import type { OrgMemberRecord, OrgRecord } from "../models/tables/orgs";
import { endAssignments, lockChildren } from "./assignedAccess";
import { createForbiddenError, type Caller } from "./authorization";
import { runInTransaction, type ServiceContext } from "./context";
import { extractCheckedChanges } from "./editConflicts";
import { authorizeOrgAdmin, runWithOrgLock } from "./orgAuthorization";
import { closeLockedOrg } from "./orgService";
import { ServiceError } from "./serviceError";

type MemberKey = Pick<OrgMemberRecord, "orgId" | "userId">;

async function listActiveMembers({ store }: ServiceContext, orgId: string): Promise<OrgMemberRecord[]> {
  return (await store.orgMembers.listOrgMembers(orgId)).filter((member) => member.status === "active");
}

async function loadActiveMember(
  { store }: ServiceContext,
  { orgId, userId }: MemberKey,
): Promise<OrgMemberRecord> {
  const member = await store.orgMembers.findOrgMember(orgId, userId);
  if (member?.status !== "active") throw createForbiddenError();
  return member;
}

async function isLastAdmin(transaction: ServiceContext, { orgId, userId }: MemberKey): Promise<boolean> {
  const admins = (await listActiveMembers(transaction, orgId)).filter((member) => member.role === "admin");
  return admins.every((admin) => admin.userId === userId);
}

async function requireAnotherAdmin(transaction: ServiceContext, member: MemberKey): Promise<void> {
  if (await isLastAdmin(transaction, member)) throw new ServiceError("conflict", LAST_ADMIN_MESSAGE);
}

/** Requires the organisation's row lock. */
async function endRosterMembership(
  transaction: ServiceContext,
  member: OrgMemberRecord,
  actorId: string,
): Promise<void> {
  const { store } = transaction;
  const { orgId, userId } = member;
  const childIds = (await store.assignments.listOrgAssignments(orgId))
    .filter((assignment) => assignment.therapistId === userId)
    .map((assignment) => assignment.childId);
  await lockChildren(transaction, childIds);
  for (const childId of childIds)
    await endAssignments(transaction, { orgId, childId, therapistId: userId }, actorId);

  await store.orgMembers.saveOrgMember({ ...member, status: "removed" });
  // A pending invite from or to this person would let them rejoin.
  await store.invites.revokePendingInvites({ orgId, invitedBy: userId });
  const user = await store.users.findUser(userId);
  if (user) await store.invites.revokePendingInvites({ orgId, emailHash: user.emailHash });
}

export async function listOrgMembers(
  context: ServiceContext,
  caller: Caller,
  orgId: string,
): Promise<OrgMember[]> {
  await authorizeOrgAdmin(context, caller, orgId);
  const members = await listActiveMembers(context, orgId);
  const users = await context.store.users.listUsers(members.map((member) => member.userId));
  const usersById = new Map(users.map((user) => [user.id, user]));
  return members
    .flatMap(({ userId, role }) => {
      const user = usersById.get(userId);
      return user ? { userId, role, displayName: user.displayName, email: user.email } : [];
    })
    .sort((a, b) => a.displayName.localeCompare(b.displayName) || a.email.localeCompare(b.email));
}

export function changeRosterRole(
  context: ServiceContext,
  caller: Caller,
  key: MemberKey,
  changes: Changes<{ role: RosterRole }>,
): Promise<void> {
  return runWithOrgLock(context, caller, key.orgId, async (transaction) => {
    const member = await loadActiveMember(transaction, key);
    const { role = member.role } = extractCheckedChanges(member, changes);
    if (role !== "admin") {
      await requireAnotherAdmin(transaction, member);
      await transaction.store.invites.revokePendingInvites({ orgId: key.orgId, invitedBy: key.userId });
    }
    await transaction.store.orgMembers.saveOrgMember({ ...member, role });
  });
}

/** An admin removes any member, and any member removes themselves. */
export async function removeOrgMember(
  context: ServiceContext,
  caller: Caller,
  key: MemberKey,
): Promise<void> {
  async function removeMember(transaction: ServiceContext): Promise<void> {
    const member = await loadActiveMember(transaction, key);
    await requireAnotherAdmin(transaction, member);
    await endRosterMembership(transaction, member, caller.userId);
  }

  if (key.userId !== caller.userId) return runWithOrgLock(context, caller, key.orgId, removeMember);

  await loadActiveMember(context, key);
  await runInTransaction(context, async (transaction) => {
    await transaction.store.orgs.lockOrg(key.orgId);
    await removeMember(transaction);
  });
}

/**
 * Removes the user from every roster, and closes each organisation that they were the last admin of.
 * Call it with the user's row lock held, and before locking any child. It locks the children of all the user's
 * circles and of the closing organisations in one pass, because separate passes would not be in id order.
 */
export async function removeUserFromOrgs(transaction: ServiceContext, userId: string): Promise<void> {
  const { store } = transaction;
  const orgIds = (await store.orgMembers.listUserOrgMemberships(userId)).map((member) => member.orgId);
  const closingOrgs: OrgRecord[] = [];
  const endingMemberships: OrgMemberRecord[] = [];
  for (const orgId of orgIds.sort()) {
    const org = await store.orgs.lockOrg(orgId);
    const member = await store.orgMembers.findOrgMember(orgId, userId);
    if (!org || member?.status !== "active") continue;
    if (await isLastAdmin(transaction, member)) closingOrgs.push(org);
    else endingMemberships.push(member);
  }

  const childIds = await store.purge.listMemberChildIds(userId);
  for (const org of closingOrgs) {
    for (const link of await store.orgLinks.listOrgLinks(org.id)) childIds.push(link.childId);
  }
  await lockChildren(transaction, childIds);

  for (const org of closingOrgs) await closeLockedOrg(transaction, org, userId);
  for (const member of endingMemberships) await endRosterMembership(transaction, member, userId);
}
