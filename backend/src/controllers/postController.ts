import type { postEndpoints } from "@inchstones/core";
import * as postService from "../services/postService";
import type { Controller } from "./types";

export const postController: Controller<typeof postEndpoints> = {
  listPosts: (context, { caller, params, query }) => postService.listPosts(context, caller, params.id, query),

  createPost: async (context, { caller, params, body }) => ({
    post: await postService.createPost(context, caller, params.id, body),
  }),

  updatePost: async (context, { caller, params, body }) => ({
    post: await postService.setPostPinned(context, caller, params.id, body.pinned),
  }),
};
