import type { activityEndpoints } from "@inchstones/core";
import { listActivity } from "../services/activity/activityService";
import { markSeen } from "../services/activity/seenService";
import type { Controller } from "./types";

export const activityController: Controller<typeof activityEndpoints> = {
  listActivity: (context, { caller, query }) => listActivity(context, caller, query.limit),

  markSeen: (context, { caller, params, body }) => markSeen(context, caller, params.id, body),
};
