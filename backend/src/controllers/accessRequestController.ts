import type { accessRequestEndpoints } from "@inchstones/core";
import * as accessRequestService from "../services/circle/accessRequestService";
import type { Controller } from "./types";

export const accessRequestController: Controller<typeof accessRequestEndpoints> = {
  listAccessRequests: async (context, { caller, params }) => ({
    requests: await accessRequestService.listAccessRequests(context, caller, params.id),
  }),

  createAccessRequest: (context, { caller, params }) =>
    accessRequestService.createAccessRequest(context, caller, params.id),

  answerAccessRequest: (context, { caller, params, body }) =>
    accessRequestService.answerAccessRequest(context, caller, params.id, body.isGranted),

  withdrawAccessRequest: (context, { caller, params }) =>
    accessRequestService.withdrawAccessRequest(context, caller, params.id),
};
