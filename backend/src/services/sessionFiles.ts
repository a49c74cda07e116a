import type { FileHolder, SessionUpsert } from "@inchstones/core";
import { addFiles, loadAttachableFiles, loadFileIds, replaceFiles } from "./attachments";
import { runWithCircleLock, type Caller } from "./authorization";
import type { ServiceContext } from "./context";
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

  const isReplay = target.stored?.revisionHashes.includes(hashRevision(context, revision));
  await runWithCircleLock(context, caller, childId, "read", async (transaction) => {
    await (isReplay ? addFiles : replaceFiles)(transaction, caller.userId, holder, fileIds);
  });
  const getFileIds = await loadFileIds(context, "session", [holder]);
  return { ...outcome, session: outcome.session && { ...outcome.session, fileIds: getFileIds(id) } };
}
