import type { membershipEndpoints } from "@inchstones/core";
import { listMembers } from "../services/circle/memberListService";
import * as membershipService from "../services/circle/membershipService";
import { transferOwnership } from "../services/circle/ownershipService";
import type { Controller } from "./types";

export const membershipController: Controller<typeof membershipEndpoints> = {
  listMembers: (context, { caller, params }) => listMembers(context, caller, params.id),

  updateMember: async (context, { caller, params: { id: childId, membershipId }, body }) => ({
    member: await membershipService.updateMember(context, caller, { childId, membershipId }, body),
  }),

  removeMember: (context, { caller, params: { id: childId, membershipId } }) =>
    membershipService.removeMember(context, caller, { childId, membershipId }),

  allowReassignment: (context, { caller, params: { id: childId, membershipId }, body }) =>
    membershipService.allowReassignment(context, caller, { childId, membershipId }, body.addedAreas),

  transferOwnership: (context, { caller, params: { id: childId }, body: { membershipId } }) =>
    transferOwnership(context, caller, { childId, membershipId }),
};
