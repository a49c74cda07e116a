import { canBecomeOwner } from "@inchstones/core";
import { buildNewOwnerMail } from "../mail/circleMail";
import type { MembershipRecord } from "../models/tables/memberships";
import { recordAccessChange } from "./accessChanges";
import { authorize, runWithCircleLock, type Caller } from "./authorization";
import { runInTransaction, type ServiceContext } from "./context";
import { enqueueMail } from "./mailService";
import { loadMembership, type MembershipKey } from "./membershipService";
import { ServiceError } from "./serviceError";

/** What the previous and the new owner both hold after a transfer. */
const UNRESTRICTED_DIRECT_GRANT = {
  access: "full",
  areaScope: [],
  source: "direct",
  ownerAccess: null,
  ownerAreaScope: null,
} satisfies Partial<MembershipRecord>;

export async function transferOwnership(
  context: ServiceContext,
  caller: Caller,
  key: MembershipKey,
): Promise<void> {
  const { childId } = key;
  authorize(context, caller, childId, "manageCircle");
  const { userId } = await loadMembership(context, key);

  await runInTransaction(context, async (transaction) => {
    // The user lock keeps a concurrent deletion of the new owner's account from missing this child.
    const newOwner = await transaction.store.users.lockUser(userId);
    await runWithCircleLock(transaction, caller, childId, "manageCircle", async ({ store }, circle) => {
      const membership = await loadMembership(transaction, key);
      if (!canBecomeOwner(membership)) {
        throw new ServiceError("conflict", "Only a parent who is in the circle can become its owner.");
      }
      if (!newOwner || newOwner.deletionRequestedAt) {
        throw new ServiceError(
          "conflict",
          "This person is deleting their account, so they can't become the owner.",
        );
      }

      // The previous owner is saved first because of the unique index on the owner role.
      await store.memberships.saveMembership({
        ...circle.membership,
        ...UNRESTRICTED_DIRECT_GRANT,
        role: "parent",
      });
      await store.memberships.saveMembership({ ...membership, ...UNRESTRICTED_DIRECT_GRANT, role: "owner" });
      await store.children.saveChild({ ...circle.child, ownerId: userId });
      await store.invites.revokePendingInvites({ childId });
      await recordAccessChange(transaction, {
        type: "owner-changed",
        childId,
        actorId: caller.userId,
        subjectId: userId,
      });
      await enqueueMail(transaction, buildNewOwnerMail(newOwner.email, caller.displayName));
    });
  });
}
