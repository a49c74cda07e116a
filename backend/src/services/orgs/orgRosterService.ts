import {
  isSecondFactorMissing,
  type Changes,
  type MemberStatus,
  type OrgMember,
  type Roster,
  type RosterRole,
} from "@inchstones/core";
import type { OrgMemberRecord } from "../../models/tables/orgs";
import { createForbiddenError, type Caller } from "../authorization";
import { revokeAssignments, settleFirstCircles } from "../circle/revocationService";
import { runInTransaction, type ServiceContext } from "../context";
import { extractCheckedChanges } from "../editConflicts";
import { acceptRepeatedWrite } from "../repeatedWrites";
import { ServiceError } from "../serviceError";
import { authorizeOrgAdmin, runWithOrgLock } from "./orgAuthorization";

type MemberKey = Pick<OrgMemberRecord, "orgId" | "userId">;

async function loadActiveMember(
  { store }: ServiceContext,
  { orgId, userId }: MemberKey,
): Promise<OrgMemberRecord> {
  const member = await store.orgMembers.findOrgMember(orgId, userId);
  if (member?.status !== "active") throw createForbiddenError();
  return member;
}

export async function isLastAdmin({ store }: ServiceContext, { orgId, userId }: MemberKey): Promise<boolean> {
  return (await store.orgMembers.listOrgMembers(orgId))
    .filter(({ status, role }) => status === "active" && role === "admin")
    .every((admin) => admin.userId === userId);
}

async function requireAnotherAdmin(transaction: ServiceContext, member: MemberKey): Promise<void> {
  if (await isLastAdmin(transaction, member)) throw new ServiceError("conflict", "errors.lastAdmin");
}

export async function listOrgMembers(
  context: ServiceContext,
  caller: Caller,
  orgId: string,
): Promise<Roster> {
  const org = await authorizeOrgAdmin(context, caller, orgId);
  const { store } = context;
  const members = (await store.orgMembers.listOrgMembers(orgId)).filter(({ status }) => status !== "removed");
  const users = await store.users.listUsers(members.map((member) => member.userId));
  const usersById = new Map(users.map((user) => [user.id, user]));

  function serializeMembers(status: MemberStatus): OrgMember[] {
    return members
      .filter((member) => member.status === status)
      .flatMap(({ userId, role }) => {
        const user = usersById.get(userId);
        if (!user) return [];
        const lacksSecondFactor = isSecondFactorMissing(org, user) || undefined;
        return { userId, role, displayName: user.displayName, email: user.email, lacksSecondFactor };
      })
      .sort((a, b) => a.displayName.localeCompare(b.displayName) || a.email.localeCompare(b.email));
  }

  return { members: serializeMembers("active"), leavingMembers: serializeMembers("suspended") };
}

/** The caller's own row of any status, if `key` names it. */
async function findOwnMember(
  { store }: ServiceContext,
  caller: Caller,
  { orgId, userId }: MemberKey,
): Promise<OrgMemberRecord | undefined> {
  return userId === caller.userId ? store.orgMembers.findOrgMember(orgId, userId) : undefined;
}

export function changeRosterRole(
  context: ServiceContext,
  caller: Caller,
  key: MemberKey,
  changes: Changes<{ role: RosterRole }>,
): Promise<void> {
  return acceptRepeatedWrite({
    write: () =>
      runWithOrgLock(context, caller, key.orgId, async (transaction) => {
        const member = await loadActiveMember(transaction, key);
        const { role = member.role } = extractCheckedChanges(member, changes);
        if (role !== "admin") {
          await requireAnotherAdmin(transaction, member);
          await transaction.store.invites.revokePendingInvites({ orgId: key.orgId, invitedBy: key.userId });
        }
        await transaction.store.orgMembers.saveOrgMember({ ...member, role });
      }),
    async isAlreadyDone() {
      const member = await findOwnMember(context, caller, key);
      return member?.status === "active" && member.role === changes.role;
    },
  });
}

/** Requires the organisation's row lock. Resolves to the children whose circles need settling. */
async function endRosterMembership(
  transaction: ServiceContext,
  { orgId, userId }: MemberKey,
  actorId: string,
): Promise<string[]> {
  const { store, clock } = transaction;
  const member = await store.orgMembers.findOrgMember(orgId, userId);
  if (!member) throw createForbiddenError();
  if (member.status === "removed") return [];
  await requireAnotherAdmin(transaction, member);

  await store.orgMembers.saveOrgMember({ ...member, status: "removed", removedAt: clock.now() });
  // A pending invite from or to this person would let them rejoin.
  await store.invites.revokePendingInvites({ orgId, invitedBy: userId });
  const user = await store.users.findUser(userId);
  if (user) await store.invites.revokePendingInvites({ orgId, emailHash: user.emailHash });
  return revokeAssignments(transaction, { orgId, therapistId: userId }, actorId);
}

async function leaveRoster(context: ServiceContext, key: MemberKey): Promise<string[]> {
  await loadActiveMember(context, key);
  return runInTransaction(context, async (transaction) => {
    await transaction.store.orgs.lockOrg(key.orgId);
    return endRosterMembership(transaction, key, key.userId);
  });
}

/** An admin removes any member, and any member removes themselves. */
export function removeOrgMember(context: ServiceContext, caller: Caller, key: MemberKey): Promise<void> {
  return acceptRepeatedWrite({
    async write() {
      const childIds =
        key.userId === caller.userId
          ? await leaveRoster(context, key)
          : await runWithOrgLock(context, caller, key.orgId, (transaction) =>
              endRosterMembership(transaction, key, caller.userId),
            );
      await settleFirstCircles(context, childIds);
    },
    isAlreadyDone: async () => (await findOwnMember(context, caller, key))?.status === "removed",
  });
}
