import { canBecomeOwner } from "@inchstones/core";
import { buildNewOwnerMail } from "../../mail/circleMail";
import type { ChildRecord } from "../../models/tables/children";
import type { MembershipRecord } from "../../models/tables/memberships";
import { authorize, runWithCircleLock, type Caller } from "../authorization";
import { runInTransaction, type ServiceContext } from "../context";
import { notifyOfLeavingMembers } from "../deletion/accountDeletionService";
import { enqueueMail } from "../mailService";
import { acceptRepeatedWrite } from "../repeatedWrites";
import { ServiceError } from "../serviceError";
import { recordAccessChange } from "./accessChanges";
import { loadMembership, type MembershipKey } from "./membershipService";
import { settleLockedCircle } from "./revocationService";

/** What the previous and the new owner both hold after a transfer. */
const UNRESTRICTED_DIRECT_GRANT = {
  access: "full",
  areaScope: [],
  source: "direct",
  ownerAccess: null,
  ownerAreaScope: null,
  endsOn: null,
} satisfies Partial<MembershipRecord>;

/** `circle.membership` is the present owner's. Requires the child's row lock. */
export async function saveOwnerChange(
  transaction: Pick<ServiceContext, "store" | "clock">,
  circle: { child: ChildRecord; membership: MembershipRecord },
  newOwner: MembershipRecord,
): Promise<void> {
  const { store } = transaction;
  const { childId, userId } = newOwner;
  // The previous owner is saved first because of the unique index on the owner role.
  await store.memberships.saveMembership({
    ...circle.membership,
    ...UNRESTRICTED_DIRECT_GRANT,
    role: "parent",
  });
  await store.memberships.saveMembership({ ...newOwner, ...UNRESTRICTED_DIRECT_GRANT, role: "owner" });
  await store.children.saveChild({ ...circle.child, ownerId: userId });
  await store.invites.revokePendingInvites({ childId });
  await recordAccessChange(transaction, {
    type: "owner-changed",
    childId,
    actorId: circle.membership.userId,
    subjectId: userId,
  });
}

async function changeOwner(context: ServiceContext, caller: Caller, key: MembershipKey): Promise<void> {
  const { childId } = key;
  authorize(context, caller, childId, "manageCircle");
  const { userId } = await loadMembership(context, key);

  await runInTransaction(context, async (transaction) => {
    // The user locks keep a concurrent deletion of either account from missing this child.
    for (const id of [caller.userId, userId].sort()) await transaction.store.users.lockUser(id);
    const newOwner = await transaction.store.users.findUser(userId);
    await runWithCircleLock(transaction, caller, childId, "manageCircle", async (_, circle) => {
      await settleLockedCircle(transaction, childId);
      const membership = await loadMembership(transaction, key);
      if (!canBecomeOwner(membership)) {
        throw new ServiceError("conflict", "errors.ownerMustBeParent");
      }
      if (!newOwner || newOwner.deletionRequestedAt) {
        throw new ServiceError("conflict", "errors.ownerDeletingAccount");
      }

      await saveOwnerChange(transaction, circle, membership);
      await enqueueMail(transaction, buildNewOwnerMail(newOwner, caller.displayName));
      await notifyOfLeavingMembers(transaction, childId, newOwner);
    });
  });
}

export function transferOwnership(
  context: ServiceContext,
  caller: Caller,
  key: MembershipKey,
): Promise<void> {
  return acceptRepeatedWrite({
    write: () => changeOwner(context, caller, key),
    async isAlreadyDone() {
      authorize(context, caller, key.childId, "read");
      const lastTransfer = await context.store.accessEvents.findLastAccessEvent(key.childId, "owner-changed");
      return lastTransfer?.actorId === caller.userId && (await loadMembership(context, key)).role === "owner";
    },
  });
}
