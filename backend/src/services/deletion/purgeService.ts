import { randomUUID } from "node:crypto";
import { DAY_MS, PURGE_DELAY_DAYS } from "@inchstones/core";
import { DECLARED_TABLES, type DeclaredTable } from "../../models/declaredTables";
import type { UserRecord } from "../../models/tables/accounts";
import { TOKEN_IDLE_TIMEOUT_MS } from "../accounts/tokenService";
import { runInTransaction, type ServiceContext } from "../context";
import { EXPORTED_LISTS } from "../exports/exportLists";

/** For this long after an invite expires, its code is answered with "expired" instead of "not found". */
const EXPIRED_INVITE_RETENTION_MS = 7 * DAY_MS;
/** The job queue makes its last attempt to send a mail after about four days. */
const UNSENT_MAIL_RETENTION_MS = 5 * DAY_MS;
/** A digest delivery only prevents a second digest on the same local date. */
const DIGEST_DELIVERY_RETENTION_MS = 7 * DAY_MS;
/** A goal is created only online, so a repeated request follows the first within minutes. */
const GOAL_TOMBSTONE_RETENTION_MS = 30 * DAY_MS;
const UNATTACHED_FILE_RETENTION_MS = DAY_MS;
/** An upload whose response was lost is repeated when the phone is next online. */
const FILE_TOMBSTONE_RETENTION_MS = 90 * DAY_MS;
/** A file takes up to 10 MB of chunks with it. */
const FILE_BATCH_SIZE = 10;

/** The most rows of one kind that a transaction erases, so that no lock is held for long. */
export const PURGE_BATCH_SIZE = 200;

/** One transaction of a purge. Resolves to whether another is needed. */
type PurgeStep = (transaction: ServiceContext) => Promise<boolean>;

/** What was deleted at or before this time is due to be purged. */
export function getPurgeCutoff(now: Date): Date {
  return new Date(now.getTime() - PURGE_DELAY_DAYS * DAY_MS);
}

async function purgeChildBatch({ store }: ServiceContext, childId: string, cutoff: Date): Promise<boolean> {
  const child = await store.children.lockChild(childId);
  // Since the ids were listed, the deletion may have been cancelled or another server may have purged the child.
  if (!child?.deletedAt || child.deletedAt > cutoff) return false;

  if ((await store.getModel("files").deleteRecords({ where: { childId }, limit: FILE_BATCH_SIZE })) > 0)
    return true;
  if ((await store.purge.deleteChildSessions(childId, PURGE_BATCH_SIZE)) > 0) return true;
  const batch = { where: { childId }, limit: PURGE_BATCH_SIZE };
  // Newest first, so that none cascades to replies.
  const postCount = await store
    .getModel("posts")
    .deleteRecords({ ...batch, orderBy: ["sequenceNumber"], direction: "desc" });
  if (postCount > 0) return true;
  for (const { name } of EXPORTED_LISTS) {
    if ((await store.getUntypedModel(name).deleteRecords(batch)) > 0) return true;
  }
  await store.purge.deleteChild(childId);
  return false;
}

/** Applies a table's `onAuthorPurge` to one batch of the user's rows, and resolves to their number. */
async function purgeAuthoredRows(
  { store }: ServiceContext,
  { name, onAuthorPurge }: DeclaredTable,
  user: UserRecord,
): Promise<number> {
  if (onAuthorPurge === "foreignKeys" || onAuthorPurge === "keep") return 0;
  const model = store.getUntypedModel(name);
  const batch = { where: { authorId: user.id }, limit: PURGE_BATCH_SIZE };
  if (onAuthorPurge === "delete") return model.deleteRecords(batch);

  const { erase, unlessUserChose } = onAuthorPurge;
  if (unlessUserChose && user[unlessUserChose]) return 0;
  const records = await model.listRecords(batch);
  if (name === "posts")
    await store.getModel("files").deleteRecords({ where: { postId: { in: records.map(({ id }) => id) } } });
  for (const record of records) await model.saveRecord({ ...record, ...erase, authorId: null });
  return records.length;
}

async function purgeUserBatch(context: ServiceContext, userId: string, cutoff: Date): Promise<boolean> {
  const { store } = context;
  const user = await store.users.lockUser(userId);
  if (!user?.deletionRequestedAt || user.deletionRequestedAt > cutoff) return false;
  // A child remains only if its own purge failed, which the next run retries.
  if ((await store.children.listOwnedChildren(userId)).length > 0) return false;

  for (const table of DECLARED_TABLES) {
    if ((await purgeAuthoredRows(context, table, user)) > 0) return true;
  }

  // What was sent to an unconfirmed address belongs to the mailbox's owner, who may be someone else.
  if (user.emailConfirmedAt) {
    await store.emailCodes.deleteAddressCodes(user.emailHash);
    await store.purge.deleteInvitesTo(user.emailHash);
    await store.purge.deleteMailTo(user.email);
  }
  const authorKey = randomUUID();
  await store.sessions.anonymizeAuthor(userId, authorKey);
  await store.deliveries.anonymizeTherapist(userId, authorKey);
  await store.purge.deleteUser(userId);
  return false;
}

/** Repeats `step` until it is done. A failure is logged and blocks no other purge; the next run resumes it. */
async function runPurgeSteps(context: ServiceContext, step: PurgeStep): Promise<void> {
  try {
    let hasMoreWork = true;
    while (hasMoreWork) hasMoreWork = await runInTransaction(context, step);
  } catch (error) {
    context.logger.error({ error }, "purge failed");
  }
}

/** Erases the accounts and children deleted PURGE_DELAY_DAYS ago, and expired codes, tokens, invites, mail and files. */
export async function purgeExpiredData(context: ServiceContext): Promise<void> {
  const { purge, sessions } = context.store;
  const now = context.clock.now();
  const subtractFromNow = (durationMs: number): Date => new Date(now.getTime() - durationMs);

  // A deletion request hides the account's children with its own timestamp, so they are due by now too.
  const cutoff = getPurgeCutoff(now);
  for (const childId of await purge.listChildIdsDeletedBy(cutoff))
    await runPurgeSteps(context, (transaction) => purgeChildBatch(transaction, childId, cutoff));
  for (const userId of await purge.listUserIdsDeletedBy(cutoff))
    await runPurgeSteps(context, (transaction) => purgeUserBatch(transaction, userId, cutoff));

  const expiryCutoffs = {
    codeExpiresAt: now,
    tokenLastUsedAt: subtractFromNow(TOKEN_IDLE_TIMEOUT_MS),
    inviteExpiresAt: subtractFromNow(EXPIRED_INVITE_RETENTION_MS),
    mailCreatedAt: subtractFromNow(UNSENT_MAIL_RETENTION_MS),
    digestSentAt: subtractFromNow(DIGEST_DELIVERY_RETENTION_MS),
    goalDeletedAt: subtractFromNow(GOAL_TOMBSTONE_RETENTION_MS),
  };
  await runPurgeSteps(
    context,
    async ({ store }) => (await store.purge.deleteExpiredRows(expiryCutoffs, PURGE_BATCH_SIZE)) > 0,
  );
  const expiredFiles = {
    where: {},
    anyOf: [
      { holderType: null, createdAt: { lt: subtractFromNow(UNATTACHED_FILE_RETENTION_MS) } },
      { deletedAt: { lt: subtractFromNow(FILE_TOMBSTONE_RETENTION_MS) } },
    ],
    limit: FILE_BATCH_SIZE,
  };
  await runPurgeSteps(
    context,
    async ({ store }) => (await store.getModel("files").deleteRecords(expiredFiles)) > 0,
  );
  await sessions.deleteLockedVersions(now);
  // The name of a one-person practice often is that person's name.
  await purge.deleteOrphanedOrgs();
}
