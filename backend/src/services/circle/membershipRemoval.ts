import { getEndOfDate, getZonedDate, hasAccessEnded } from "@inchstones/core";
import type { MembershipRecord } from "../../models/tables/memberships";
import type { ServiceContext } from "../context";
import { listAssignments } from "../orgs/assignedAccess";
import { endMemberVisits } from "../schedule/appointmentLifecycle";
import { recordAccessChange } from "./accessChanges";

interface Removal {
  actorId: string;
  removedByOwner: boolean;
  /** Set if the cause is the membership's end date, which the owner can still extend. */
  expiredAt?: Date;
}

/**
 * Ends a non-owner's `membership`, with their assignments and pending invites for that child.
 * `transaction` must hold the child's row lock.
 */
export async function endMembership(
  transaction: ServiceContext,
  membership: MembershipRecord,
  { actorId, removedByOwner, expiredAt }: Removal,
): Promise<void> {
  const { store } = transaction;
  const { childId, userId, endsOn } = membership;
  const assignments = await listAssignments(transaction, { childId, therapistId: userId });
  // Leaving and being assigned again must not lift the owner's end date.
  const keepsEndDate = expiredAt || !removedByOwner;
  await store.memberships.saveMembership({
    ...membership,
    status: "removed",
    removedByOwner,
    endsOn: keepsEndDate ? endsOn : null,
    expiredOrgIds: expiredAt ? assignments.map(({ orgId }) => orgId) : null,
  });
  await endMemberVisits(transaction, membership, expiredAt);

  for (const assignment of assignments)
    await store.assignments.endAssignment(assignment, transaction.clock.now());

  const user = await store.users.findUser(userId);
  if (user) await store.invites.revokePendingInvites({ childId, emailHash: user.emailHash });

  await recordAccessChange(
    transaction,
    {
      type: removedByOwner ? "member-removed" : "member-left",
      childId,
      actorId,
      subjectId: userId,
      details: expiredAt ? { endsOn } : null,
    },
    expiredAt,
  );
}

/** Whether the membership's end date has passed, and its row does not say so yet. */
export function isExpiryDue(membership: MembershipRecord, timeZone: string, now: Date): boolean {
  return !membership.removedByOwner && hasAccessEnded(membership, timeZone, now);
}

/**
 * Removes each member whose end date has passed, as the owner would. `expiredAt` defaults to the end of that day.
 * Requires the child's row lock.
 */
export async function endExpiredMemberships(
  transaction: ServiceContext,
  childId: string,
  expiredAt?: Date,
): Promise<void> {
  const { store, clock } = transaction;
  const memberships = (await store.memberships.listMemberships(childId)).filter(({ endsOn }) => endsOn);
  const child = memberships.length > 0 && (await store.children.lockChild(childId));
  if (!child) return;

  for (const membership of memberships) {
    if (!isExpiryDue(membership, child.timeZone, clock.now())) continue;
    if (membership.status === "removed")
      await store.memberships.updateMembership(membership.id, { removedByOwner: true, endsOn: null });
    else
      await endMembership(transaction, membership, {
        actorId: child.ownerId,
        removedByOwner: true,
        expiredAt: expiredAt ?? getEndOfDate(membership.endsOn!, child.timeZone),
      });
  }
}

export async function listChildIdsWithDueExpiry({ store, clock }: ServiceContext): Promise<string[]> {
  const now = clock.now();
  // No time zone is a whole day ahead of UTC, so no later date can have passed.
  return (await store.memberships.listPendingEnds(getZonedDate(now, "UTC")))
    .filter((pendingEnd) => hasAccessEnded(pendingEnd, pendingEnd.timeZone, now))
    .map(({ childId }) => childId);
}
