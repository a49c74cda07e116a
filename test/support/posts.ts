import { randomUUID } from "node:crypto";
import type { Post } from "@inchstones/core";
import { readSuccessBody, type TestUser } from "./api";

export async function createPost(
  user: TestUser,
  childId: string,
  body = "Hello",
  overrides = {},
): Promise<Post> {
  const input = { id: randomUUID(), body, ...overrides };
  return (await readSuccessBody(user.post(`/children/${childId}/posts`, input))).post;
}

export function pinPost(user: TestUser, postId: string, pinned = true) {
  return readSuccessBody(user.patch(`/posts/${postId}`, { pinned }));
}

/** A post as the server returns it, for tests that run without a server. */
export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    id: randomUUID(),
    childId: randomUUID(),
    sequenceNumber: 1,
    authorId: randomUUID(),
    authorName: "Test Member",
    parentId: null,
    parentQuote: null,
    body: "Hello",
    pinned: false,
    createdAt: "2030-01-07T09:00:00.000Z",
    editedAt: null,
    deletedAt: null,
    ...overrides,
  };
}
