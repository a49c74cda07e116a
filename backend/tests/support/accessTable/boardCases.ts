import { randomUUID } from "node:crypto";
import { createPost } from "../../../../test/support/posts";
import { MEMBERS, targetChild, WRITERS, type AccessCase } from "./accessCase";

export const BOARD_CASES: AccessCase[] = [
  { endpoint: "listPosts", allowed: MEMBERS, buildCall: targetChild() },
  {
    endpoint: "createPost",
    allowed: WRITERS,
    changes: "posts",
    buildCall: ({ child }) => ({ params: { id: child.id }, body: { id: randomUUID(), body: "Hello" } }),
  },
  {
    endpoint: "updatePost",
    allowed: WRITERS,
    changes: "posts",
    buildCall: async ({ users, child }) => ({
      params: { id: (await createPost(users.owner, child.id)).id },
      body: { pinned: true },
    }),
  },
];
