import type { inviteEndpoints } from "@inchstones/core";
import * as inviteResponseService from "../services/circle/inviteResponseService";
import * as inviteService from "../services/circle/inviteService";
import type { Controller } from "./types";

export const inviteController: Controller<typeof inviteEndpoints> = {
  createInvite: async (context, { caller, body, ipAddress }) => ({
    invite: await inviteService.createInvite(context, caller, body, ipAddress),
  }),

  listChildInvites: async (context, { caller, params }) => ({
    invites: await inviteService.listChildInvites(context, caller, params.id),
  }),

  listOrgInvites: async (context, { caller, params }) => ({
    invites: await inviteService.listOrgInvites(context, caller, params.id),
  }),

  revokeInvite: (context, { caller, params }) => inviteService.revokeInvite(context, caller, params.id),

  previewInvite: async (context, { caller, body, ipAddress }) => ({
    invite: await inviteResponseService.previewInvite(context, caller, { code: body.code, ipAddress }),
  }),

  acceptInvite: (context, { caller, body, ipAddress }) =>
    inviteResponseService.acceptInvite(context, caller, { code: body.code, ipAddress }),

  declineInvite: (context, { caller, body, ipAddress }) =>
    inviteResponseService.declineInvite(context, caller, { code: body.code, ipAddress }),
};
