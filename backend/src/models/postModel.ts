import { and, desc, eq, gt, inArray, isNull, lt, max } from "drizzle-orm";
import type { Database } from "./database";
import { createEncryptedTable } from "./encryptedTable";
import { posts, type PostRecord } from "./tables/posts";

export interface PostFilter {
  beforeSequenceNumber?: number;
  pinned?: boolean;
  limit: number;
}

export interface PostModel {
  /** Also finds a tombstone, which the lists leave out. */
  findPost(id: string): Promise<PostRecord | undefined>;
  listPostsByIds(ids: string[]): Promise<PostRecord[]>;
  /** Newest first. */
  listPosts(childId: string, filter: PostFilter): Promise<PostRecord[]>;
  /** Oldest first. Pass 0 as `sequenceNumber` to start at the first post. */
  listPostsAfter(childId: string, sequenceNumber: number, limit: number): Promise<PostRecord[]>;
  countPinnedPosts(childId: string): Promise<number>;
  /** Returns 0 for an empty board. */
  getLastSequenceNumber(childId: string): Promise<number>;
  /** Resolves to false, and changes nothing, if a post with that id exists. */
  insertPost(post: PostRecord): Promise<boolean>;
  /** Inserts or replaces the post. */
  savePost(post: PostRecord): Promise<void>;
  updatePinned(id: string, pinned: boolean): Promise<void>;
}

export function createPostModel(database: Database): PostModel {
  const { orm } = database;
  const table = createEncryptedTable<PostRecord>(database, posts);
  const isNotDeleted = isNull(posts.deletedAt);
  return {
    findPost: (id) => table.findRecord(eq(posts.id, id)),
    listPostsByIds: (ids) => table.listRecords(and(inArray(posts.id, ids), isNotDeleted)),

    listPosts: (childId, { beforeSequenceNumber, pinned, limit }) =>
      table.listRecords(
        and(
          eq(posts.childId, childId),
          isNotDeleted,
          beforeSequenceNumber === undefined ? undefined : lt(posts.sequenceNumber, beforeSequenceNumber),
          pinned === undefined ? undefined : eq(posts.pinned, pinned),
        ),
        { orderBy: [desc(posts.sequenceNumber)], limit },
      ),

    listPostsAfter: (childId, sequenceNumber, limit) =>
      table.listRecords(
        and(eq(posts.childId, childId), isNotDeleted, gt(posts.sequenceNumber, sequenceNumber)),
        {
          orderBy: [posts.sequenceNumber],
          limit,
        },
      ),

    countPinnedPosts: async (childId) =>
      orm.$count(posts, and(eq(posts.childId, childId), eq(posts.pinned, true))),

    async getLastSequenceNumber(childId) {
      const [row] = await orm
        .select({ sequenceNumber: max(posts.sequenceNumber) })
        .from(posts)
        .where(eq(posts.childId, childId));
      return row?.sequenceNumber ?? 0;
    },

    insertPost: table.insertRecord,
    savePost: table.saveRecord,

    async updatePinned(id, pinned) {
      await orm.update(posts).set({ pinned }).where(eq(posts.id, id));
    },
  };
}
