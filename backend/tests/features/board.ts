import { createPost } from "../../../test/support/posts";
import { BOARD_CASES } from "../support/accessTable/boardCases";
import type { Feature } from "../support/features";

export const feature: Feature = {
  accessCases: BOARD_CASES,
  patchCases: {
    updatePost: async ({ users, child }) => ({
      params: { id: (await createPost(users.owner, child.id, "Stored")).id },
      field: "body",
      values: ["Stored", "Stale", "New"],
    }),
  },
};
