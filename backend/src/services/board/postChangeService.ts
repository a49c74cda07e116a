import { hasPermission, type FileHolder, type Post, type PostChanges } from "@inchstones/core";
import type { PostRecord } from "../../models/tables/posts";
import { createForbiddenError, type Caller } from "../authorization";
import { runWithLockedRecord } from "../childRecords";
import type { ServiceContext } from "../context";
import { extractCheckedChanges } from "../editConflicts";
import { eraseHeldFiles, listFileIds, replaceFiles } from "../files/attachments";
import { requireBelowLimit } from "../growthLimits";
import { ServiceError } from "../serviceError";
import { serializePost } from "./postService";

async function saveBody(
  { store, clock }: ServiceContext,
  post: PostRecord,
  body: string,
): Promise<PostRecord> {
  if (body === post.body) return post;
  const edited = { ...post, body, unreadable: undefined, editedAt: clock.now() };
  await store.getModel("posts").saveRecord(edited);
  await store.clusterEvents.publishEvent({ type: "post.edited", childId: post.childId, postId: post.id });
  return edited;
}

async function savePinned({ store }: ServiceContext, post: PostRecord, pinned: boolean): Promise<PostRecord> {
  if (pinned === post.pinned) return post;
  const model = store.getModel("posts");
  if (pinned)
    requireBelowLimit("pinsPerBoard", await model.countRecords({ where: { childId: post.childId, pinned } }));
  await model.saveRecord({ ...post, pinned });
  await store.clusterEvents.publishEvent({ type: "post.pinned", childId: post.childId, postId: post.id });
  return { ...post, pinned };
}

export async function updatePost(
  context: ServiceContext,
  caller: Caller,
  postId: string,
  changes: PostChanges,
): Promise<Post> {
  const target = { tableName: "posts", id: postId, permission: "writeBoard" } as const;
  const updated = await runWithLockedRecord(context, caller, target, async (transaction, stored) => {
    const isEdit = changes.body !== undefined || changes.fileIds !== undefined;
    if (isEdit && stored.authorId !== caller.userId) throw createForbiddenError();
    if (stored.deletedAt) throw new ServiceError("conflict", "errors.postDeleted");
    const { childId } = stored;
    const holder: FileHolder = { type: "post", id: postId, childId };
    const {
      body = stored.body,
      pinned = stored.pinned,
      fileIds,
    } = extractCheckedChanges({ ...stored, fileIds: await listFileIds(transaction, holder) }, changes);
    if (await replaceFiles(transaction, caller.userId, holder, fileIds))
      await transaction.store.clusterEvents.publishEvent({ type: "post.edited", childId, postId });
    const edited = await saveBody(transaction, stored, body);
    return savePinned(transaction, edited, pinned);
  });
  return serializePost(context, updated);
}

export function deletePost(context: ServiceContext, caller: Caller, postId: string): Promise<void> {
  const target = { tableName: "posts", id: postId, permission: "writeBoard" } as const;
  return runWithLockedRecord(context, caller, target, async (transaction, stored, { membership }) => {
    const { store, clock } = transaction;
    if (stored.authorId !== caller.userId && !hasPermission(membership, "manageCircle"))
      throw createForbiddenError();
    if (stored.deletedAt) return;
    await eraseHeldFiles(transaction, "post", postId);
    await store.getModel("posts").saveRecord({
      ...stored,
      body: "",
      unreadable: undefined,
      pinned: false,
      deletedAt: clock.now(),
    });
    await store.clusterEvents.publishEvent({ type: "post.deleted", childId: stored.childId, postId });
  });
}
