import { DAY_MS, PURGE_DELAY_DAYS, type Child, type DeletedChild } from "@inchstones/core";
import { buildChildDeletedMail, buildChildRestoredMail } from "../../mail/childMail";
import type { Recipient } from "../../mail/formatting";
import type { ChildRecord } from "../../models/tables/children";
import type { MailMessage } from "../../ports/mailer";
import { lockCallerUser } from "../accounts/accountService";
import { reloadCaller } from "../accounts/tokenService";
import { createForbiddenError, type Caller } from "../authorization";
import { getChild } from "../children/childService";
import { runInTransaction, type ServiceContext } from "../context";
import { enqueueMail } from "../mailService";

function getPurgeTime(deletedAt: Date): Date {
  return new Date(deletedAt.getTime() + PURGE_DELAY_DAYS * DAY_MS);
}

/** Tells open sockets, and every active member but the owner by mail, that `child` was hidden or restored. */
async function notifyMembers(
  transaction: ServiceContext,
  child: ChildRecord,
  buildMail: (to: Recipient, ownerName: string) => MailMessage,
): Promise<void> {
  const { store } = transaction;
  await store.clusterEvents.publishEvent({ type: "access.changed", childId: child.id });

  const memberships = await store.memberships.listMemberships(child.id);
  const users = await store.users.listUsers(
    memberships.filter(({ status }) => status === "active").map(({ userId }) => userId),
  );
  const owner = users.find(({ id }) => id === child.ownerId)!;
  for (const member of users.filter((user) => user !== owner && !user.deletionRequestedAt)) {
    await enqueueMail(transaction, buildMail(member, owner.displayName));
  }
}

/** Hides `child` from everyone until it is restored or purged. `transaction` must hold its row lock. */
export async function hideChild(
  transaction: ServiceContext,
  child: ChildRecord,
  deletedAt: Date,
  cause: DeletedChild["cause"],
): Promise<void> {
  await transaction.store.children.saveChild({ ...child, deletedAt });
  await notifyMembers(transaction, child, (to, ownerName) => buildChildDeletedMail(to, ownerName, cause));
}

/** Reverses `hideChild`. `transaction` must hold the child's row lock. */
export async function unhideChild(transaction: ServiceContext, child: ChildRecord): Promise<void> {
  await transaction.store.children.saveChild({ ...child, deletedAt: null });
  await notifyMembers(transaction, child, buildChildRestoredMail);
}

/** Throws 403 unless the caller owns the child. Unlike `authorize`, it accepts a deleted child until its purge is due. */
async function lockOwnedChild(
  { store, clock }: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<ChildRecord> {
  const child = await store.children.lockOwnedChild(childId, caller.userId);
  if (!child || (child.deletedAt && getPurgeTime(child.deletedAt) <= clock.now()))
    throw createForbiddenError();
  return child;
}

/** A repeated request succeeds and changes nothing. */
export function deleteChild(context: ServiceContext, caller: Caller, childId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const child = await lockOwnedChild(transaction, caller, childId);
    if (!child.deletedAt) await hideChild(transaction, child, context.clock.now(), "child");
  });
}

/** A repeated request succeeds and changes nothing. */
export async function restoreChild(context: ServiceContext, caller: Caller, childId: string): Promise<Child> {
  await runInTransaction(context, async (transaction) => {
    // The lock keeps a concurrent account deletion from missing this child.
    await lockCallerUser(transaction, caller);
    const child = await lockOwnedChild(transaction, caller, childId);
    if (child.deletedAt) await unhideChild(transaction, child);
  });
  return getChild(context, await reloadCaller(context, caller), childId);
}

export async function listDeletedChildren(
  { store, clock }: ServiceContext,
  caller: Caller,
): Promise<DeletedChild[]> {
  const children = await store.children.listDeletedChildren(caller.userId);
  const owners =
    children.length > 0 ? await store.users.listUsers(children.map(({ ownerId }) => ownerId)) : [];

  return children.flatMap(({ id, ownerId, firstName, deletedAt }) => {
    const owner = owners.find((user) => user.id === ownerId);
    if (!owner || !deletedAt || getPurgeTime(deletedAt) <= clock.now()) return [];
    const canRestore = ownerId === caller.userId;
    return {
      id,
      firstName: canRestore ? firstName : null,
      ownerName: owner.displayName,
      cause: deletedAt.getTime() === owner.deletionRequestedAt?.getTime() ? "account" : "child",
      deletedAt: deletedAt.toISOString(),
      purgeAt: getPurgeTime(deletedAt).toISOString(),
      canRestore,
    };
  });
}
