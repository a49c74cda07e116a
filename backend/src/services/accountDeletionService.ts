import { canBecomeOwner, type AccountDeletionPreview, type User } from "@inchstones/core";
import { buildDeletionMail } from "../mail/accountMail";
import type { UserRecord } from "../models/tables/accounts";
import type { ChildRecord } from "../models/tables/children";
import { loadCallerUser, lockCallerUser, saveAccount } from "./accountService";
import type { Caller } from "./authorization";
import { runInTransaction, type ServiceContext } from "./context";
import { loadDisplayNames } from "./displayNames";
import { enqueueMail } from "./mailService";
import { endMembership } from "./membershipRemoval";
import { removeUserFromOrgs } from "./orgRosterService";
import { revokeUserTokens } from "./tokenService";

async function listOwnedChildren(
  context: ServiceContext,
  userId: string,
): Promise<AccountDeletionPreview["children"]> {
  const { store } = context;
  const children = (await store.children.listOwnedChildren(userId))
    .filter((child) => !child.deletedAt)
    .sort((a, b) => a.firstName.localeCompare(b.firstName));

  return Promise.all(
    children.map(async ({ id, firstName }) => {
      const otherMembers = (await store.memberships.listMemberships(id)).filter(
        (member) => member.status === "active" && member.userId !== userId,
      );
      const parents = otherMembers.filter(canBecomeOwner);
      const getDisplayName = await loadDisplayNames(
        context,
        parents.map((parent) => parent.userId),
      );
      const candidates = parents.map((parent) => ({
        membershipId: parent.id,
        displayName: getDisplayName(parent.userId),
      }));
      return { id, firstName, otherMemberCount: otherMembers.length, candidates };
    }),
  );
}

async function listSoleAdminOrgs(
  context: ServiceContext,
  userId: string,
): Promise<AccountDeletionPreview["orgs"]> {
  const { store } = context;
  const adminOrgIds = (await store.orgMembers.listUserOrgMemberships(userId))
    .filter((member) => member.status === "active" && member.role === "admin")
    .map((member) => member.orgId);

  const soleAdminOrgs: AccountDeletionPreview["orgs"] = [];
  for (const { id, name, closedAt } of await store.orgs.listOrgs(adminOrgIds)) {
    const otherMembers = (await store.orgMembers.listOrgMembers(id)).filter(
      (member) => member.status === "active" && member.userId !== userId,
    );
    if (closedAt || otherMembers.some((member) => member.role === "admin")) continue;

    const memberIds = otherMembers.map((member) => member.userId);
    const getDisplayName = await loadDisplayNames(context, memberIds);
    const candidates = memberIds.map((memberId) => ({
      userId: memberId,
      displayName: getDisplayName(memberId),
    }));
    soleAdminOrgs.push({ id, name, candidates });
  }
  return soleAdminOrgs.sort((a, b) => a.name.localeCompare(b.name));
}

export async function previewAccountDeletion(
  context: ServiceContext,
  { userId }: Caller,
): Promise<AccountDeletionPreview> {
  return {
    children: await listOwnedChildren(context, userId),
    orgs: await listSoleAdminOrgs(context, userId),
  };
}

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
