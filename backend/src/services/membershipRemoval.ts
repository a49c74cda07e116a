import type { MembershipRecord } from "../models/tables/memberships";
import { recordAccessChange } from "./accessChanges";
import type { ServiceContext } from "./context";

/**
 * Ends a non-owner's `membership`, with their assignments and pending invites for that child.
 * `transaction` must hold the child's row lock.
 */
export async function endMembership(
  transaction: ServiceContext,
  membership: MembershipRecord,
  { actorId, removedByOwner }: { actorId: string; removedByOwner: boolean },
): Promise<void> {
  const { store } = transaction;
  const { childId, userId } = membership;
  await store.memberships.saveMembership({ ...membership, status: "removed", removedByOwner });

  for (const assignment of await store.assignments.listChildAssignments(childId)) {
    if (assignment.therapistId === userId)
      await store.assignments.endAssignment(assignment, transaction.clock.now());
  }

  const user = await store.users.findUser(userId);
  if (user) await store.invites.revokePendingInvites({ childId, emailHash: user.emailHash });

  await recordAccessChange(transaction, {
    type: removedByOwner ? "member-removed" : "member-left",
    childId,
    actorId,
    subjectId: userId,
  });
}
