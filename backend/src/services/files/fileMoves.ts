import type { FileHolder } from "@inchstones/core";
import { reloadCaller } from "../accounts/tokenService";
import { authorize, createForbiddenError, type Caller } from "../authorization";
import { runInTransaction, type ServiceContext } from "../context";
import { changeHeldFiles, listHeldFiles } from "./attachments";
import { requireWritableHolder } from "./fileAccess";
import { requireQuota } from "./fileQuota";

type SessionKey = Pick<FileHolder, "id" | "childId">;

/**
 * Gives the files of `source`, which must be the caller's own session, to `target`. Throws if `target` cannot take them
 * all, so that `source` is not deleted with them.
 */
export function moveSessionFiles(
  context: ServiceContext,
  caller: Caller,
  source: SessionKey,
  target: SessionKey,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { store, clock } = transaction;
    const holder: FileHolder = { type: "session", ...target };
    // Sorted, so that two opposite moves cannot deadlock.
    for (const childId of [source.childId, target.childId].sort()) {
      const child = await store.children.lockChild(childId);
      if (!child || child.deletedAt) throw createForbiddenError();
    }
    if (!(await store.memberships.findMembership(target.childId, caller.userId)))
      throw createForbiddenError();
    const files = await listHeldFiles(transaction, "session", [source.id]);
    if (files.length === 0) return;

    // A sync request loads only the memberships of its sessions' children.
    const membership = authorize(
      transaction,
      await reloadCaller(transaction, caller),
      target.childId,
      "read",
    );
    await requireWritableHolder(transaction, membership, holder);
    await requireQuota(transaction, target.childId, files);
    // A replay of `target` keeps only those unlisted files that are newer than it.
    const movedFiles = files.map((file) => ({ ...file, childId: target.childId, createdAt: clock.now() }));
    await changeHeldFiles(transaction, holder, (held) => [...held, ...movedFiles]);
  });
}
