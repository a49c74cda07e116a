import type { accessLogEndpoints } from "@inchstones/core";
import * as accessLogService from "../services/circle/accessLogService";
import type { Controller } from "./types";

export const accessLogController: Controller<typeof accessLogEndpoints> = {
  listAccessEvents: (context, { caller, params, query }) =>
    accessLogService.listAccessEvents(context, caller, params.id, query),

  recordOpenings: (context, { caller, body }) =>
    accessLogService.recordOpenings(context, caller, body.openings),
};
