import { z } from "zod";
import { LIMITS } from "../limits";
import type { Endpoint } from "./endpoint";
import {
  createTextField,
  idField,
  instantSchema,
  nextCursorSchema,
  pageQuerySchema,
  replaceBlank,
} from "./fields";

const postQuoteSchema = z.object({ authorName: z.string(), excerpt: z.string() });

export const postSchema = z.object({
  id: idField,
  childId: idField,
  sequenceNumber: z.number().describe("Position on the child's board, from 1, in order of arrival."),
  authorId: idField.nullable().describe("Null once the author's account is purged; `body` is then empty."),
  authorName: z.string(),
  parentId: idField.nullable(),
  parentQuote: postQuoteSchema.nullable().describe("The start of the post that this one replies to."),
  body: z.string(),
  pinned: z.boolean(),
  createdAt: instantSchema,
});
export type Post = z.infer<typeof postSchema>;

export const newPostSchema = z.object({
  id: idField,
  body: createTextField("A post's text", { min: 1, max: LIMITS.shortText }),
  parentId: replaceBlank(idField.nullable(), null).default(null),
});
export type NewPost = z.output<typeof newPostSchema>;

const postListQuerySchema = pageQuerySchema.extend({
  pinned: z.stringbool("Pinned must be true or false.").optional(),
});
export type PostListQuery = z.output<typeof postListQuerySchema>;

const postPageSchema = z.object({ posts: z.array(postSchema), nextCursor: nextCursorSchema });
export type PostPage = z.infer<typeof postPageSchema>;

/** A message of the board's WebSocket. `post.pinned` is also sent for an unpinned post. */
export const boardEventSchema = z.object({
  type: z.enum(["post.created", "post.reply", "post.pinned"]),
  post: postSchema,
});
export type BoardEvent = z.infer<typeof boardEventSchema>;

export const BOARD_SOCKET = {
  path: "/ws",
  /** A browser cannot set headers, so it offers this subprotocol followed by the token. */
  subprotocol: "bearer",
  /** JavaScript clients cannot see ping frames, so they probe the connection with this text exchange. */
  pingMessage: "ping",
  pongMessage: "pong",
  closeCodes: { unauthenticated: 4401, forbidden: 4403, tryAgainLater: 1013 },
} as const;

const postResponseSchema = z.object({ post: postSchema });

export const postEndpoints = {
  listPosts: {
    method: "GET",
    path: "/children/:id/posts",
    summary: "Lists a board's posts and replies, newest first. `pinned=true` lists the pinned ones.",
    query: postListQuerySchema,
    response: postPageSchema,
  },
  createPost: {
    method: "POST",
    path: "/children/:id/posts",
    summary:
      "Adds a post, or a reply to `parentId`. A retry with the same `id` returns the stored post; with other content it gets 409.",
    body: newPostSchema,
    response: postResponseSchema,
    status: 201,
  },
  updatePost: {
    method: "PATCH",
    path: "/posts/:id",
    summary: "Pins or unpins a post.",
    body: z.object({ pinned: z.boolean("Pinned must be true or false.") }),
    response: postResponseSchema,
  },
} as const satisfies Record<string, Endpoint>;
