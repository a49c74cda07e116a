import type { progressEndpoints } from "@inchstones/core";
import { getProgress } from "../services/goals/progressService";
import { getReview } from "../services/reviews/reviewService";
import type { Controller } from "./types";

export const progressController: Controller<typeof progressEndpoints> = {
  getProgress: (context, { caller, params, query }) => getProgress(context, caller, params.id, query),

  getReview: (context, { caller, params, body }) => getReview(context, caller, params.id, body),
};
