import type { NewPost, Post, PostListQuery, PostPage } from "@inchstones/core";
import { z } from "zod";
import type { PostRecord } from "../../models/tables/posts";
import { runWithCircleLock, type Caller } from "../authorization";
import { insertUnlessRetried, listReadableRecords } from "../childRecords";
import type { ServiceContext } from "../context";
import { loadDisplayNames } from "../displayNames";
import { addFiles, loadFileIds } from "../files/attachments";
import { buildPage, parseCursor } from "../pagination";
import { createFieldError, ServiceError } from "../serviceError";
import { buildExcerpt } from "../textExcerpt";

const NEWEST_FIRST = { orderBy: ["sequenceNumber"], direction: "desc" } as const;

const cursorKeySchema = z.tuple([z.coerce.number().pipe(z.int32())]);

/** Loads the parents, files and author names that `records` refer to, in at most three queries. */
export async function loadPostSerializer(
  context: ServiceContext,
  records: PostRecord[],
): Promise<(record: PostRecord) => Post> {
  const parentIds = records.flatMap((record) => record.parentId ?? []);
  const parents =
    parentIds.length > 0
      ? await context.store
          .getModel("posts")
          .listRecords({ where: { id: { in: parentIds }, deletedAt: null } })
      : [];
  const parentsById = new Map<string | null, PostRecord>(parents.map((parent) => [parent.id, parent]));
  const getDisplayName = await loadDisplayNames(
    context,
    [...records, ...parents].map((record) => record.authorId),
  );
  const getFileIds = await loadFileIds(context, "post", records);

  return (record) => {
    const parent = parentsById.get(record.parentId);
    return {
      ...record,
      authorName: getDisplayName(record.authorId),
      fileIds: getFileIds(record.id),
      parentQuote: parent
        ? { authorName: getDisplayName(parent.authorId), excerpt: buildExcerpt(parent.body) }
        : null,
      createdAt: record.createdAt.toISOString(),
      editedAt: record.editedAt?.toISOString() ?? null,
      deletedAt: record.deletedAt?.toISOString() ?? null,
    };
  };
}

export async function serializePost(context: ServiceContext, record: PostRecord): Promise<Post> {
  const serializeRecord = await loadPostSerializer(context, [record]);
  return serializeRecord(record);
}

/** The newest post or reply. Does not check access. */
export async function findLatestPost(context: ServiceContext, childId: string): Promise<Post | null> {
  const [record] = await context.store
    .getModel("posts")
    .listRecords({ where: { childId, deletedAt: null }, ...NEWEST_FIRST, limit: 1 });
  return record ? serializePost(context, record) : null;
}

export async function listPosts(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  { cursor, limit, pinned }: PostListQuery,
): Promise<PostPage> {
  const beforeSequenceNumber = parseCursor(cursorKeySchema, cursor)?.[0];
  const records = await listReadableRecords(
    context,
    caller,
    { tableName: "posts", childId },
    {
      where: { deletedAt: null, pinned, sequenceNumber: { lt: beforeSequenceNumber } },
      ...NEWEST_FIRST,
      limit: limit + 1,
    },
  );
  const { items, nextCursor } = buildPage(records, limit, (record) => [record.sequenceNumber]);
  return { posts: items.map(await loadPostSerializer(context, items)), nextCursor };
}

/** A deleted parent is accepted, since it may have been deleted while the reply was being typed. */
async function validateParent({ store }: ServiceContext, childId: string, parentId: string): Promise<void> {
  const parent = await store.getModel("posts").findRecord(parentId);
  if (parent?.childId !== childId) throw createFieldError("parentId", "errors.parentPostMissing");
}

async function getNextSequenceNumber({ store }: ServiceContext, childId: string): Promise<number> {
  const [last] = await store.getModel("posts").listRecords({ where: { childId }, ...NEWEST_FIRST, limit: 1 });
  return (last?.sequenceNumber ?? 0) + 1;
}

/** Returns `stored`, unless `retry` says something else. */
function resolveRetry(stored: PostRecord, retry: PostRecord): PostRecord {
  // The original text is gone, so there is nothing to compare the retry with.
  if (stored.editedAt || stored.deletedAt) return stored;
  if (stored.body !== retry.body || stored.parentId !== retry.parentId)
    throw new ServiceError("conflict", "errors.postRepeated");
  return stored;
}

/** The circle lock makes sequence numbers, commits and therefore events follow one order. */
export async function createPost(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  { fileIds, ...input }: NewPost,
): Promise<Post> {
  const stored = await runWithCircleLock(context, caller, childId, "writeBoard", async (transaction) => {
    const { store, clock } = transaction;
    if (input.parentId) await validateParent(transaction, childId, input.parentId);
    const record: PostRecord = {
      ...input,
      childId,
      sequenceNumber: await getNextSequenceNumber(transaction, childId),
      authorId: caller.userId,
      pinned: false,
      createdAt: clock.now(),
      editedAt: null,
      deletedAt: null,
    };
    const earlier = await insertUnlessRetried(transaction, "posts", record);
    if (earlier) return resolveRetry(earlier, record);

    await addFiles(transaction, caller.userId, { type: "post", id: record.id, childId }, fileIds);
    const type = record.parentId ? "post.reply" : "post.created";
    await store.clusterEvents.publishEvent({ type, childId, postId: record.id });
    return record;
  });
  return serializePost(context, stored);
}
