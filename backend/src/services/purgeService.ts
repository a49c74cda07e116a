import { DAY_MS, PURGE_DELAY_DAYS } from "@inchstones/core";
import { runInTransaction, type ServiceContext } from "./context";
import { TOKEN_IDLE_TIMEOUT_MS } from "./tokenService";

/** For this long after an invite expires, its code is answered with "expired" instead of "not found". */
const EXPIRED_INVITE_RETENTION_MS = 7 * DAY_MS;
/** The job queue makes its last attempt to send a mail after about four days. */
const UNSENT_MAIL_RETENTION_MS = 5 * DAY_MS;
/** A digest delivery only prevents a second digest on the same local date. */
const DIGEST_DELIVERY_RETENTION_MS = 7 * DAY_MS;

type PurgeStep = (transaction: ServiceContext, id: string, cutoff: Date) => Promise<void>;

async function purgeChild({ store }: ServiceContext, childId: string, cutoff: Date): Promise<void> {
  const child = await store.children.lockChild(childId);
  // Since the ids were listed, the deletion may have been cancelled or another server may have purged the child.
  if (!child?.deletedAt || child.deletedAt > cutoff) return;
  await store.purge.retainDeliveries(childId);
  await store.purge.deleteChild(childId);
}

async function purgeUser(transaction: ServiceContext, userId: string, cutoff: Date): Promise<void> {
  const { store } = transaction;
  const user = await store.users.lockUser(userId);
  if (!user?.deletionRequestedAt || user.deletionRequestedAt > cutoff) return;

  const children = await store.children.listOwnedChildren(userId);
  for (const childId of children.map((child) => child.id).sort()) {
    await purgeChild(transaction, childId, cutoff);
  }
  // What was sent to an unconfirmed address belongs to the mailbox's owner, who may be someone else.
  if (user.emailConfirmedAt) {
    await store.emailCodes.deleteAddressCodes(user.emailHash);
    await store.purge.deleteInvitesTo(user.emailHash);
    await store.purge.deleteMailTo(user.email);
  }
  for (const post of await store.posts.listPostsByAuthor(userId)) {
    await store.posts.savePost({ ...post, body: "", pinned: false });
  }
  await store.purge.deleteUser(userId);
  // The name of a one-person practice often is that person's name.
  await store.purge.deleteOrphanedOrgs();
}

/** Runs `purge` in one transaction per id. A failure is logged and does not block the other ids. */
async function purgeEach(
  context: ServiceContext,
  ids: string[],
  cutoff: Date,
  purge: PurgeStep,
): Promise<void> {
  for (const id of ids) {
    try {
      await runInTransaction(context, (transaction) => purge(transaction, id, cutoff));
    } catch (error) {
      context.logger.error({ error }, "purge failed");
    }
  }
}

/** Erases the accounts and children deleted PURGE_DELAY_DAYS ago, and expired codes, tokens, invites and mail. */
export async function purgeExpiredData(context: ServiceContext): Promise<void> {
  const { purge } = context.store;
  const now = context.clock.now();
  const subtractFromNow = (durationMs: number): Date => new Date(now.getTime() - durationMs);

  const cutoff = subtractFromNow(PURGE_DELAY_DAYS * DAY_MS);
  await purgeEach(context, await purge.listUserIdsDeletedBy(cutoff), cutoff, purgeUser);
  await purgeEach(context, await purge.listChildIdsDeletedBy(cutoff), cutoff, purgeChild);
  await purge.deleteExpiredRows({
    codeExpiresAt: now,
    tokenLastUsedAt: subtractFromNow(TOKEN_IDLE_TIMEOUT_MS),
    inviteExpiresAt: subtractFromNow(EXPIRED_INVITE_RETENTION_MS),
    mailCreatedAt: subtractFromNow(UNSENT_MAIL_RETENTION_MS),
    digestSentAt: subtractFromNow(DIGEST_DELIVERY_RETENTION_MS),
  });
}
