import {
  countDaysUntilPurge,
  PURGE_DELAY_DAYS,
  type AccountDeletionInput,
  type User,
} from "@inchstones/core";
import { buildDeletionMail, buildMemberLeavingMail, buildMemberStayingMail } from "../../mail/accountMail";
import type { Recipient } from "../../mail/formatting";
import type { PostCounts } from "../../models/purgeModel";
import type { UserRecord } from "../../models/tables/accounts";
import type { ChildRecord } from "../../models/tables/children";
import type { MailMessage } from "../../ports/mailer";
import { loadCallerUser, lockCallerUser, saveAccount, serializeUser } from "../accounts/accountService";
import { RevokedTokenError, revokeUserTokens } from "../accounts/tokenService";
import type { Caller } from "../authorization";
import { settleFirstCircles } from "../circle/revocationService";
import { runInTransaction, type ServiceContext } from "../context";
import { enqueueMail } from "../mailService";
import { ServiceError } from "../serviceError";
import { hideChild, unhideChild } from "./childDeletionService";
import { resumeUserMemberships, suspendUserMemberships } from "./membershipSuspension";
import { getPurgeCutoff } from "./purgeService";

/** Locks each of `childIds`, and returns those that the user owns. */
async function lockOwnedChildren(
  { store }: ServiceContext,
  userId: string,
  childIds: string[],
): Promise<ChildRecord[]> {
  const ownedChildren: ChildRecord[] = [];
  for (const childId of [...childIds].sort()) {
    // The owner is read under the child's lock, because a concurrent transfer may have changed it.
    const child = await store.children.lockChild(childId);
    if (child?.ownerId === userId) ownedChildren.push(child);
  }
  return ownedChildren;
}

/** Sends one mail to each owner of a circle that has the user as a member or holds a post of theirs. */
async function notifyOwners(
  transaction: ServiceContext,
  userId: string,
  buildMail: (to: Recipient, counts: PostCounts) => MailMessage,
): Promise<void> {
  const { store } = transaction;
  for (const { ownerId, ...counts } of await store.purge.listAffectedOwners(userId)) {
    const owner = await store.users.findUser(ownerId);
    if (owner) await enqueueMail(transaction, buildMail(owner, counts));
  }
}

/** Tells a circle's new owner what its previous one was told about each pending deletion. */
export async function notifyOfLeavingMembers(
  transaction: ServiceContext,
  childId: string,
  owner: Recipient,
): Promise<void> {
  const { store, clock } = transaction;
  const posts = store.getModel("posts");
  const memberships = await store.memberships.listMemberships(childId);
  for (const user of await store.users.listUsers(memberships.map(({ userId }) => userId))) {
    const { id: authorId, displayName, deletionRequestedAt, keepPosts = false } = user;
    if (!deletionRequestedAt) continue;
    const where = { childId, authorId, deletedAt: null };
    const postCount = await posts.countRecords({ where });
    const canReturn = memberships.some(({ userId, status }) => userId === authorId && status !== "removed");
    if (postCount === 0 && !canReturn) continue;

    const pinnedPostCount = await posts.countRecords({ where: { ...where, pinned: true } });
    const remainingDays = countDaysUntilPurge(deletionRequestedAt, clock.now());
    const member = { displayName, keepPosts, postCount, pinnedPostCount, remainingDays };
    await enqueueMail(transaction, buildMemberLeavingMail(owner, member));
  }
}

export async function requestAccountDeletion(
  context: ServiceContext,
  caller: Caller,
  { keepPosts = false }: AccountDeletionInput,
): Promise<User> {
  const { emailHash } = await loadCallerUser(context, caller);
  const outcome = await runInTransaction(context, async (transaction) => {
    const { store, clock } = transaction;
    // Redeeming a code locks the code and then the user, so the same order here avoids a deadlock.
    if (caller.emailConfirmed) await store.emailCodes.deleteAddressCodes(emailHash);
    const user = await lockCallerUser(transaction, caller);
    const deletionRequestedAt = clock.now();

    // Listed before the suspension, to include a circle that is being transferred to the user.
    const childIds = await store.purge.listMemberChildIds(user.id);
    const unsettledChildIds = await suspendUserMemberships(transaction, user.id);
    for (const child of await lockOwnedChildren(transaction, user.id, childIds)) {
      if (!child.deletedAt) await hideChild(transaction, child, deletionRequestedAt, "account");
    }
    await store.invites.revokePendingInvites({ invitedBy: user.id });
    await revokeUserTokens(transaction, user.id, {
      getReason: (tokenHash) =>
        tokenHash.equals(caller.token.tokenHash) ? "deleted-here" : "deleted-elsewhere",
    });
    // An unconfirmed address may be someone else's mailbox.
    if (user.emailConfirmedAt) {
      await store.invites.revokePendingInvites({ emailHash: user.emailHash });
      await enqueueMail(transaction, buildDeletionMail(user));
    }
    await notifyOwners(transaction, user.id, (to, counts) =>
      buildMemberLeavingMail(to, {
        displayName: user.displayName,
        keepPosts,
        remainingDays: PURGE_DELAY_DAYS,
        ...counts,
      }),
    );
    return {
      user: await saveAccount(transaction, { ...user, deletionRequestedAt, keepPosts }),
      unsettledChildIds,
    };
  });
  await settleFirstCircles(context, outcome.unsettledChildIds);
  return outcome.user;
}

/** The account whose pending deletion was requested by the token that `error` rejects, if any. */
export async function findDeletedAccount(
  { store }: ServiceContext,
  error: unknown,
): Promise<User | undefined> {
  if (!(error instanceof RevokedTokenError) || error.token.reason !== "deleted-here") return undefined;
  const user = await store.users.findUser(error.token.userId);
  return user && serializeUser(user);
}

/** The purge takes several transactions, so once it is due a cancellation could find the account half erased. */
export function requireCancellableDeletion(requestedAt: Date, now: Date): void {
  if (requestedAt > getPurgeCutoff(now)) return;
  throw new ServiceError("conflict", "errors.accountBeingErased");
}

/** Undoes `user`'s deletion request, and returns the saved user. `transaction` must hold their row lock. */
export async function cancelAccountDeletion(
  transaction: ServiceContext,
  user: UserRecord,
): Promise<UserRecord> {
  const { store } = transaction;
  const restoredUser = { ...user, deletionRequestedAt: null };
  await store.users.saveUser(restoredUser);
  await store.authTokens.replaceRevokedTokens(user.id, []);

  const childIds = await store.purge.listMemberChildIds(user.id);
  await resumeUserMemberships(transaction, user.id);
  for (const child of await lockOwnedChildren(transaction, user.id, childIds)) {
    // The children that the request hid are those that carry its timestamp.
    if (child.deletedAt?.getTime() === user.deletionRequestedAt?.getTime())
      await unhideChild(transaction, child);
  }
  await notifyOwners(transaction, user.id, (to) => buildMemberStayingMail(to, user.displayName));
  return restoredUser;
}
