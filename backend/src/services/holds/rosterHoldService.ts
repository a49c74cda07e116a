import { isSecondFactorMissing, type RosterHold } from "@inchstones/core";
import type { OrgMemberRecord } from "../../models/tables/orgs";
import type { Caller } from "../authorization";
import { runInTransaction, type ServiceContext } from "../context";
import { runWithOrgLock } from "../orgs/orgAuthorization";
import { removeOrgMember } from "../orgs/orgRosterService";
import { activateConfirmedMemberships, loadConfirmedStatus } from "./circleHoldService";

async function listHeldMembers({ store }: ServiceContext, orgId: string): Promise<OrgMemberRecord[]> {
  return (await store.orgMembers.listOrgMembers(orgId)).filter(({ status }) => status === "held");
}

/** The held rosters among those of which `ownMemberships` make their user an admin. */
export async function listRosterHolds(
  context: ServiceContext,
  caller: Caller,
  ownMemberships: OrgMemberRecord[],
): Promise<RosterHold[]> {
  const { store } = context;
  const orgIds = ownMemberships
    .filter(({ role, status }) => role === "admin" && status === "active")
    .map(({ orgId }) => orgId);
  if (orgIds.length === 0) return [];

  const holds: RosterHold[] = [];
  for (const hold of await store.holds.listRosterHolds(orgIds)) {
    const org = await store.orgs.findOrg(hold.orgId);
    if (!org || isSecondFactorMissing(org, caller)) continue;
    const rolesByUserId = new Map(
      (await listHeldMembers(context, hold.orgId)).map(({ userId, role }) => [userId, role]),
    );
    const members = (await store.users.listUsers([...rolesByUserId.keys()]))
      .map(({ id, displayName, email }) => ({ userId: id, role: rolesByUserId.get(id)!, displayName, email }))
      .sort((a, b) => a.displayName.localeCompare(b.displayName));
    holds.push({ ...hold, members });
  }
  return holds;
}

/** Works in small transactions and ends the hold last, so an interrupted release is finished by repeating it. */
export async function releaseRosterHold(
  context: ServiceContext,
  caller: Caller,
  orgId: string,
  confirmedUserIds: string[],
): Promise<void> {
  await runWithOrgLock(context, caller, orgId, async (transaction) => {
    for (const member of await listHeldMembers(transaction, orgId)) {
      if (!confirmedUserIds.includes(member.userId)) continue;
      const status = await loadConfirmedStatus(transaction, member.userId);
      await transaction.store.orgMembers.saveOrgMember({ ...member, status });
    }
  });
  for (const { userId } of await listHeldMembers(context, orgId))
    await removeOrgMember(context, caller, { orgId, userId });

  for (const childId of await context.store.holds.listChildIdsAwaitingRoster(orgId)) {
    await runInTransaction(context, async (transaction) => {
      await transaction.store.children.lockChild(childId);
      await activateConfirmedMemberships(transaction, childId);
    });
  }
  await context.store.holds.deleteRosterHold(orgId);
}
