import type { PostModel } from "../../../backend/src/models/postModel";
import type { PostRecord } from "../../../backend/src/models/tables/posts";
import { insertRow, upsertRow, type MemoryDatabase } from "../database";

export function createPostModel({ tables }: MemoryDatabase): PostModel {
  function listOldestFirst(childId: string): PostRecord[] {
    return tables.posts
      .filter((post) => post.childId === childId)
      .sort((a, b) => a.sequenceNumber - b.sequenceNumber);
  }

  return {
    findPost: async (id) => tables.posts.find((post) => post.id === id),
    listPostsByIds: async (ids) => tables.posts.filter((post) => ids.includes(post.id) && !post.deletedAt),
    listPosts: async (childId, { beforeSequenceNumber = Infinity, pinned, limit }) =>
      listOldestFirst(childId)
        .filter((post) => !post.deletedAt && post.sequenceNumber < beforeSequenceNumber)
        .filter((post) => pinned === undefined || post.pinned === pinned)
        .reverse()
        .slice(0, limit),
    listPostsAfter: async (childId, sequenceNumber, limit) =>
      listOldestFirst(childId)
        .filter((post) => !post.deletedAt && post.sequenceNumber > sequenceNumber)
        .slice(0, limit),
    countPinnedPosts: async (childId) => listOldestFirst(childId).filter((post) => post.pinned).length,
    getLastSequenceNumber: async (childId) => listOldestFirst(childId).at(-1)?.sequenceNumber ?? 0,
    insertPost: async (post) => insertRow(tables.posts, post),
    savePost: async (post) => upsertRow(tables.posts, post, ["id"]),
    async updatePinned(id, pinned) {
      tables.posts = tables.posts.map((post) => (post.id === id ? { ...post, pinned } : post));
    },
  };
}
