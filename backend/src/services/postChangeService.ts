import { hasPermission, type Post, type PostChanges } from "@inchstones/core";
import type { MembershipRecord } from "../models/tables/memberships";
import type { PostRecord } from "../models/tables/posts";
import { createForbiddenError, runWithCircleLock, type Caller } from "./authorization";
import type { ServiceContext } from "./context";
import { extractCheckedChanges } from "./editConflicts";
import { requireBelowLimit } from "./growthLimits";
import { serializePost } from "./postService";
import { ServiceError } from "./serviceError";

/** Runs `work` with the post as it is under its circle's lock, if the caller may write to that board. */
async function runWithLockedPost<Result>(
  context: ServiceContext,
  caller: Caller,
  postId: string,
  work: (transaction: ServiceContext, post: PostRecord, membership: MembershipRecord) => Promise<Result>,
): Promise<Result> {
  const childId = (await context.store.posts.findPost(postId))?.childId;
  if (!childId) throw createForbiddenError();
  return runWithCircleLock(context, caller, childId, "writeBoard", async (transaction, { membership }) => {
    const post = await transaction.store.posts.findPost(postId);
    if (!post) throw createForbiddenError();
    return work(transaction, post, membership);
  });
}

async function saveBody(
  { store, clock }: ServiceContext,
  post: PostRecord,
  body: string,
): Promise<PostRecord> {
  if (body === post.body) return post;
  const edited = { ...post, body, unreadable: undefined, editedAt: clock.now() };
  await store.posts.savePost(edited);
  await store.clusterEvents.publishEvent({ type: "post.edited", childId: post.childId, postId: post.id });
  return edited;
}

async function savePinned({ store }: ServiceContext, post: PostRecord, pinned: boolean): Promise<PostRecord> {
  if (pinned === post.pinned) return post;
  if (pinned) requireBelowLimit("pinsPerBoard", await store.posts.countPinnedPosts(post.childId));
  await store.posts.updatePinned(post.id, pinned);
  await store.clusterEvents.publishEvent({ type: "post.pinned", childId: post.childId, postId: post.id });
  return { ...post, pinned };
}

export async function updatePost(
  context: ServiceContext,
  caller: Caller,
  postId: string,
  changes: PostChanges,
): Promise<Post> {
  const updated = await runWithLockedPost(context, caller, postId, async (transaction, stored) => {
    if (changes.body !== undefined && stored.authorId !== caller.userId) throw createForbiddenError();
    if (stored.deletedAt) throw new ServiceError("conflict", "errors.postDeleted");
    const { body = stored.body, pinned = stored.pinned } = extractCheckedChanges(stored, changes);
    const edited = await saveBody(transaction, stored, body);
    return savePinned(transaction, edited, pinned);
  });
  return serializePost(context, updated);
}

export function deletePost(context: ServiceContext, caller: Caller, postId: string): Promise<void> {
  return runWithLockedPost(context, caller, postId, async ({ store, clock }, stored, membership) => {
    if (stored.authorId !== caller.userId && !hasPermission(membership, "manageCircle"))
      throw createForbiddenError();
    if (stored.deletedAt) return;
    await store.posts.savePost({
      ...stored,
      body: "",
      unreadable: undefined,
      pinned: false,
      deletedAt: clock.now(),
    });
    await store.clusterEvents.publishEvent({ type: "post.deleted", childId: stored.childId, postId });
  });
}
