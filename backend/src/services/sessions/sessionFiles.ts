import type { FileHolder, SessionUpsert } from "@inchstones/core";
import type { FileRecord } from "../../models/tables/files";
import { runWithCircleLock, type Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { changeHeldFiles, loadAttachableFiles, loadFileIds } from "../files/attachments";
import { applyUpsert, hashRevision, type RevisionOutcome, type RevisionTarget } from "./sessionRevisions";

/** The files are attached after the session's own write. If that step fails, the client's replay completes it. */
export async function applyUpsertWithFiles(
  context: ServiceContext,
  caller: Caller,
  revision: SessionUpsert,
  target: RevisionTarget,
): Promise<RevisionOutcome> {
  const { id, childId, fileIds } = revision;
  if (!fileIds) return applyUpsert(context, revision, target);

  const holder: FileHolder = { type: "session", id, childId };
  await loadAttachableFiles(context, caller.userId, holder, fileIds);
  const outcome = await applyUpsert(context, revision, target);
  if (outcome === "conflict" || outcome.status !== "synced") return outcome;

  const { stored } = target;
  const isReplay = stored !== undefined && stored.revisionHashes.includes(hashRevision(context, revision));
  const wasAddedLater = (file: FileRecord): boolean =>
    isReplay && !fileIds.includes(file.id) && file.createdAt >= new Date(stored.updatedAt);
  await runWithCircleLock(context, caller, childId, "read", async (transaction) => {
    const files = await loadAttachableFiles(transaction, caller.userId, holder, fileIds);
    await changeHeldFiles(transaction, holder, (held) => [...files, ...held.filter(wasAddedLater)]);
  });
  const getFileIds = await loadFileIds(context, "session", [holder]);
  return { ...outcome, session: outcome.session && { ...outcome.session, fileIds: getFileIds(id) } };
}
