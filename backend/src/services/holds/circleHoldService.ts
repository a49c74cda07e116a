import type { CircleHold, MemberStatus } from "@inchstones/core";
import type { MembershipRecord } from "../../models/tables/memberships";
import { authorize, runWithCircleLock, type Caller } from "../authorization";
import { recordAccessChange } from "../circle/accessChanges";
import { endMembership } from "../circle/membershipRemoval";
import { settleLockedCircle } from "../circle/revocationService";
import { runInTransaction, type ServiceContext } from "../context";
import { loadDisplayNames } from "../displayNames";
import { ServiceError } from "../serviceError";

async function listHeldMemberships({ store }: ServiceContext, childId: string): Promise<MembershipRecord[]> {
  return (await store.memberships.listMemberships(childId)).filter(({ status }) => status === "held");
}

async function listLinkedOrgIds({ store }: ServiceContext, childId: string): Promise<string[]> {
  return (await store.orgLinks.listChildLinks(childId)).map(({ orgId }) => orgId).sort();
}

export async function listCircleHolds(context: ServiceContext, caller: Caller): Promise<CircleHold[]> {
  const { store } = context;
  const holds: CircleHold[] = [];
  for (const hold of await store.holds.listOwnedCircleHolds(caller.userId)) {
    const memberships = await listHeldMemberships(context, hold.childId);
    const getDisplayName = await loadDisplayNames(
      context,
      memberships.map(({ userId }) => userId),
    );
    const orgs = await store.orgs.listOrgs(await listLinkedOrgIds(context, hold.childId));
    holds.push({
      ...hold,
      members: memberships.map(({ userId, role, access, areaScope, endsOn }) => ({
        userId,
        role,
        access,
        areaScope,
        endsOn: endsOn ?? undefined,
        displayName: getDisplayName(userId),
      })),
      orgNames: orgs.map(({ name }) => name),
    });
  }
  return holds;
}

/** The owner may have ended an organisation's link after the backup, so a held circle takes no new assignment. */
export async function requireNoCircleHold({ store }: ServiceContext, childId: string): Promise<void> {
  if (!(await store.holds.hasCircleHold(childId))) return;
  throw new ServiceError("circle-held", "errors.assignmentHeld");
}

/** A family cannot know who has left a roster, so access through an organisation needs its confirmation too. */
async function isConfirmedByRosters(
  { store }: ServiceContext,
  { childId, userId, source }: MembershipRecord,
): Promise<boolean> {
  if (source === "direct") return true;
  const assignments = await store.assignments.listChildAssignments(childId);
  const rosterStatuses = (await store.orgMembers.listUserOrgMemberships(userId))
    .filter((member) =>
      assignments.some(({ orgId, therapistId }) => orgId === member.orgId && therapistId === userId),
    )
    .map(({ status }) => status);
  return rosterStatuses.some((status) => status !== "removed") && !rosterStatuses.includes("held");
}

/** A user whose account awaits deletion regains access only by cancelling it. */
export async function loadConfirmedStatus({ store }: ServiceContext, userId: string): Promise<MemberStatus> {
  return (await store.users.findUser(userId))?.deletionRequestedAt ? "suspended" : "active";
}

/** Call it with the child's row lock held, after the circle's hold has ended. */
export async function activateConfirmedMemberships(
  transaction: ServiceContext,
  childId: string,
): Promise<void> {
  const { store } = transaction;
  await settleLockedCircle(transaction, childId);
  for (const membership of await listHeldMemberships(transaction, childId)) {
    if (!(await isConfirmedByRosters(transaction, membership))) continue;
    const status = await loadConfirmedStatus(transaction, membership.userId);
    await store.memberships.updateMembership(membership.id, { status });
  }
  await store.clusterEvents.publishEvent({ type: "access.changed", childId });
}

export function releaseCircleHold(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  confirmedUserIds: string[],
): Promise<void> {
  const actorId = caller.userId;

  async function releaseHold(transaction: ServiceContext): Promise<void> {
    if (!(await transaction.store.holds.hasCircleHold(childId))) return;
    for (const membership of await listHeldMemberships(transaction, childId)) {
      const subjectId = membership.userId;
      if (confirmedUserIds.includes(subjectId))
        await recordAccessChange(transaction, { type: "member-confirmed", childId, actorId, subjectId });
      else await endMembership(transaction, membership, { actorId, removedByOwner: true });
    }
    await transaction.store.holds.deleteCircleHold(childId);
    await activateConfirmedMemberships(transaction, childId);
  }

  authorize(context, caller, childId, "manageCircle");
  return runInTransaction(context, async (transaction) => {
    // Without these locks, this and a roster's concurrent release could each leave a therapist to the other.
    for (const orgId of await listLinkedOrgIds(transaction, childId))
      await transaction.store.orgs.lockOrg(orgId);
    await runWithCircleLock(transaction, caller, childId, "manageCircle", releaseHold);
  });
}
