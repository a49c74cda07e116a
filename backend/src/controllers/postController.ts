import type { postEndpoints } from "@inchstones/core";
import * as postChangeService from "../services/board/postChangeService";
import * as postService from "../services/board/postService";
import type { Controller } from "./types";

export const postController: Controller<typeof postEndpoints> = {
  listPosts: (context, { caller, params, query }) => postService.listPosts(context, caller, params.id, query),

  createPost: async (context, { caller, params, body }) => ({
    post: await postService.createPost(context, caller, params.id, body),
  }),

  updatePost: async (context, { caller, params, body }) => ({
    post: await postChangeService.updatePost(context, caller, params.id, body),
  }),

  deletePost: (context, { caller, params }) => postChangeService.deletePost(context, caller, params.id),
};
