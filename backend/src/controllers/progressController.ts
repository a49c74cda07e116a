import type { progressEndpoints } from "@inchstones/core";
import { getProgress } from "../services/progressService";
import type { Controller } from "./types";

export const progressController: Controller<typeof progressEndpoints> = {
  getProgress: (context, { caller, params, query }) => getProgress(context, caller, params.id, query),
};
