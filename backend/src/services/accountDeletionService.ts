import type { User } from "@inchstones/core";
import { buildDeletionMail } from "../mail/accountMail";
import type { UserRecord } from "../models/tables/accounts";
import type { ChildRecord } from "../models/tables/children";
import { loadCallerUser, lockCallerUser, saveAccount } from "./accountService";
import type { Caller } from "./authorization";
import { runInTransaction, type ServiceContext } from "./context";
import { enqueueMail } from "./mailService";
import { endMembership } from "./membershipRemoval";
import { removeUserFromOrgs } from "./orgRosterService";
import { revokeUserTokens } from "./tokenService";

async function setChildDeletedAt(
  { store }: ServiceContext,
  child: ChildRecord,
  deletedAt: Date | null,
): Promise<void> {
  await store.children.saveChild({ ...child, deletedAt });
  await store.clusterEvents.publishEvent({ type: "access.changed", childId: child.id });
}

/** Hides the user's own children and ends their membership of every other circle. */
async function withdrawFromCircles(
  transaction: ServiceContext,
  userId: string,
  requestedAt: Date,
): Promise<void> {
  const { store } = transaction;
  for (const childId of (await store.purge.listMemberChildIds(userId)).sort()) {
    // Both are read under the child's lock, because a concurrent transfer may have changed the owner.
    const child = await store.children.lockChild(childId);
    const membership = await store.memberships.findMembership(childId, userId);
    if (!child || membership?.status !== "active") continue;

    if (membership.role !== "owner") {
      await endMembership(transaction, membership, { actorId: userId, removedByOwner: false });
    } else if (!child.deletedAt) {
      await setChildDeletedAt(transaction, child, requestedAt);
    }
  }
}

export async function requestAccountDeletion(context: ServiceContext, caller: Caller): Promise<User> {
  const { emailHash } = await loadCallerUser(context, caller);
  return runInTransaction(context, async (transaction) => {
    const { store, clock } = transaction;
    // Redeeming a code locks the code and then the user, so the same order here avoids a deadlock.
    await store.emailCodes.deleteAddressCodes(emailHash);
    const user = await lockCallerUser(transaction, caller);
    const deletionRequestedAt = clock.now();

    await removeUserFromOrgs(transaction, user.id);
    await withdrawFromCircles(transaction, user.id, deletionRequestedAt);
    await store.invites.revokePendingInvites({ invitedBy: user.id });
    await revokeUserTokens(transaction, user.id);
    // An unconfirmed address may be someone else's mailbox.
    if (user.emailConfirmedAt) {
      await store.invites.revokePendingInvites({ emailHash: user.emailHash });
      await enqueueMail(transaction, buildDeletionMail(user.email));
    }
    return saveAccount(transaction, { ...user, deletionRequestedAt });
  });
}

/**
 * Restores the children that `user`'s deletion request hid, which are those that carry its timestamp.
 * `transaction` must hold the user's row lock.
 */
export async function restoreHiddenChildren(transaction: ServiceContext, user: UserRecord): Promise<void> {
  const { children } = transaction.store;
  const childIds = (await children.listOwnedChildren(user.id))
    .filter((child) => child.deletedAt?.getTime() === user.deletionRequestedAt?.getTime())
    .map((child) => child.id);
  for (const childId of childIds.sort()) {
    const child = await children.lockChild(childId);
    if (child) await setChildDeletedAt(transaction, child, null);
  }
}
