import { randomUUID } from "node:crypto";
import { createPost } from "../../../../test/support/posts";
import type { AccessScenario } from "../accessScenario";
import { AUTHOR, MEMBERS, OWNER, targetChild, WRITERS, type AccessCase } from "./accessCase";

function targetPost(body?: object) {
  return async ({ users, child }: AccessScenario) => ({
    params: { id: (await createPost(users.contributor, child.id)).id },
    body,
  });
}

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
    variant: "text",
    allowed: AUTHOR,
    changes: "posts",
    buildCall: targetPost({ body: "Edited" }),
  },
  {
    endpoint: "updatePost",
    variant: "pin",
    allowed: WRITERS,
    changes: "posts",
    buildCall: targetPost({ pinned: true }),
  },
  { endpoint: "deletePost", allowed: [...OWNER, ...AUTHOR], changes: "posts", buildCall: targetPost() },
];
