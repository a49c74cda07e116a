import type { reviewEndpoints } from "@inchstones/core";
import { getSavedReview, listReviews } from "../services/reviews/reviewReadService";
import * as reviewWriteService from "../services/reviews/reviewWriteService";
import type { Controller } from "./types";

export const reviewController: Controller<typeof reviewEndpoints> = {
  listReviews: async (context, { caller, params }) => ({
    reviews: await listReviews(context, caller, params.id),
  }),

  getSavedReview: async (context, { caller, params }) => ({
    review: await getSavedReview(context, caller, params.id),
  }),

  async createReview(context, { caller, params, body }) {
    await reviewWriteService.createReview(context, caller, params.id, body);
    return { review: await getSavedReview(context, caller, body.id) };
  },

  async updateReview(context, { caller, params, body }) {
    await reviewWriteService.updateReview(context, caller, params.id, body);
    return { review: await getSavedReview(context, caller, params.id) };
  },

  saveReviewComment: async (context, { caller, params, body }) => ({
    body: await reviewWriteService.saveReviewComment(context, caller, params.id, body),
  }),

  deleteReviewComment: (context, { caller, params }) =>
    reviewWriteService.deleteReviewComment(context, caller, params.id, params.commentId),

  async issueReview(context, { caller, params }) {
    await reviewWriteService.issueReview(context, caller, params.id);
    return { review: await getSavedReview(context, caller, params.id) };
  },

  withdrawReview: (context, { caller, params }) =>
    reviewWriteService.withdrawReview(context, caller, params.id),
};
