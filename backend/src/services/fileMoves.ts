import type { FileHolder } from "@inchstones/core";
import { changeHeldFiles, listHeldFiles } from "./attachments";
import { createForbiddenError } from "./authorization";
import { runInTransaction, type ServiceContext } from "./context";
import { requireWritableHolder } from "./fileAccess";
import { requireQuota } from "./fileQuota";

type SessionKey = Pick<FileHolder, "id" | "childId">;

/**
 * Gives the files of `source`, which must be the user's own session, to `target`. Throws if `target` cannot take them
 * all, so that `source` is not deleted with them.
 */
export function moveSessionFiles(
  context: ServiceContext,
  userId: string,
  source: SessionKey,
  target: SessionKey,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { children, memberships } = transaction.store;
    const holder: FileHolder = { type: "session", ...target };
    // Sorted, so that two opposite moves cannot deadlock.
    for (const childId of [source.childId, target.childId].sort()) {
      const child = await children.lockChild(childId);
      if (!child || child.deletedAt) throw createForbiddenError();
    }
    const membership = await memberships.findMembership(target.childId, userId);
    if (!membership) throw createForbiddenError();
    const files = await listHeldFiles(transaction, "session", [source.id]);
    if (files.length === 0) return;

    await requireWritableHolder(transaction, membership, holder);
    await requireQuota(transaction, target.childId, files);
    const movedFiles = files.map((file) => ({ ...file, childId: target.childId }));
    await changeHeldFiles(transaction, holder, (held) => [...held, ...movedFiles]);
  });
}
