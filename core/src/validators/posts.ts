import { z } from "zod";
import { LIMITS } from "../limits";
import { encodeMessage } from "../locales";
import { createChangesSchema } from "./changes";
import type { Endpoint } from "./endpoint";
import {
  createTextField,
  idField,
  instantSchema,
  nextCursorSchema,
  pageQuerySchema,
  replaceBlank,
} from "./fields";
import { fileIdsField, fileIdsSchema } from "./fileIds";

const postQuoteSchema = z.object({ authorName: z.string(), excerpt: z.string() });

export const postSchema = z.object({
  id: idField,
  childId: idField,
  sequenceNumber: z.number().describe("Position on the child's board, from 1, in order of arrival."),
  authorId: idField
    .nullable()
    .describe(
      "Null once the author's account is purged. `body` is then empty, unless they left their posts.",
    ),
  authorName: z.string(),
  parentId: idField.nullable(),
  parentQuote: postQuoteSchema
    .nullable()
    .describe("The start of the post that this one replies to, unless that was deleted."),
  body: z.string(),
  fileIds: fileIdsSchema,
  pinned: z.boolean(),
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
  deletedAt: instantSchema.nullable().describe("Null in lists. A deleted post has an empty `body`."),
  unreadable: z.literal(true).optional().describe("Set if the stored text is damaged."),
});
export type Post = z.infer<typeof postSchema>;

const newPostSchema = z.object({
  id: idField,
  body: createTextField("fields.postBody", { min: 1, max: LIMITS.shortText }),
  parentId: replaceBlank(idField.nullable(), null).default(null),
  fileIds: fileIdsField,
});
export type NewPost = z.output<typeof newPostSchema>;

export const postTextSchema = newPostSchema.pick({ body: true });

const postChangesSchema = createChangesSchema(
  postTextSchema.extend({ pinned: z.boolean(encodeMessage("validation.pinned")), fileIds: fileIdsField }),
);
export type PostChanges = z.output<typeof postChangesSchema>;

const postListQuerySchema = pageQuerySchema.extend({
  pinned: z.stringbool(encodeMessage("validation.pinned")).optional(),
});
export type PostListQuery = z.output<typeof postListQuerySchema>;

const postPageSchema = z.object({ posts: z.array(postSchema), nextCursor: nextCursorSchema });
export type PostPage = z.infer<typeof postPageSchema>;

/** `post.pinned` is also sent for an unpinned post. */
const postEventSchema = z.object({
  type: z.enum(["post.created", "post.reply", "post.pinned", "post.edited", "post.deleted"]),
  post: postSchema,
});
export type PostEvent = z.infer<typeof postEventSchema>;

/** A message of the WebSocket. `access.changed` goes only to a member who may now see or do something else. */
export const boardEventSchema = z.union([postEventSchema, z.object({ type: z.literal("access.changed") })]);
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
    cache: { mode: "stored", isRefreshed: true },
    query: postListQuerySchema,
    response: postPageSchema,
  },
  createPost: {
    method: "POST",
    path: "/children/:id/posts",
    summary:
      "Adds a post, or a reply to `parentId`. A retry with the same `id` returns the post as it is now, edited or deleted; other content for an unchanged post gets 409.",
    body: newPostSchema,
    response: postResponseSchema,
    status: 201,
  },
  updatePost: {
    method: "PATCH",
    path: "/posts/:id",
    summary: "Pins or unpins a post, or changes its text. Only the author changes the text.",
    body: postChangesSchema,
    response: postResponseSchema,
  },
  deletePost: {
    method: "DELETE",
    path: "/posts/:id",
    summary: "Erases a post, for its author or the owner. Replies to it stay. A retry succeeds.",
  },
} as const satisfies Record<string, Endpoint>;
