import type { orgEndpoints } from "@inchstones/core";
import { exportDeliveries } from "../services/deliveries/deliveryExport";
import { listDeliveries } from "../services/deliveries/deliveryService";
import * as assignmentService from "../services/orgs/assignmentService";
import * as linkService from "../services/orgs/orgLinkService";
import * as rosterService from "../services/orgs/orgRosterService";
import * as orgService from "../services/orgs/orgService";
import type { Controller } from "./types";

export const orgController: Controller<typeof orgEndpoints> = {
  listOrgs: async (context, { caller }) => ({ orgs: await orgService.listOrgs(context, caller) }),

  createOrg: async (context, { caller, body }) => ({
    org: await orgService.createOrg(context, caller, body),
  }),

  updateOrg: async (context, { caller, params, body }) => ({
    org: await orgService.updateOrg(context, caller, params.id, body),
  }),

  closeOrg: (context, { caller, params }) => orgService.closeOrg(context, caller, params.id),

  replaceLinkCode: async (context, { caller, params, body }) => ({
    org: await orgService.replaceLinkCode(context, caller, params.id, body.replacedCode),
  }),

  listOrgMembers: (context, { caller, params }) => rosterService.listOrgMembers(context, caller, params.id),

  updateOrgMember: (context, { caller, params: { id: orgId, userId }, body }) =>
    rosterService.changeRosterRole(context, caller, { orgId, userId }, body),

  removeOrgMember: (context, { caller, params: { id: orgId, userId } }) =>
    rosterService.removeOrgMember(context, caller, { orgId, userId }),

  listLinkedChildren: async (context, { caller, params }) => ({
    children: await assignmentService.listLinkedChildren(context, caller, params.id),
  }),

  async assignTherapist(context, { caller, params, body }) {
    const assignment = { ...body, orgId: params.id };
    await assignmentService.assignTherapist(context, caller, assignment);
    return { assignment };
  },

  unassignTherapist: (context, { caller, params: { id: orgId, therapistId, childId } }) =>
    assignmentService.unassignTherapist(context, caller, { orgId, therapistId, childId }),

  listDeliveries: (context, { caller, params, query }) => listDeliveries(context, caller, params.id, query),

  exportDeliveries: (context, { caller, params, query }) =>
    exportDeliveries(context, caller, params.id, query),

  listOrgLinks: async (context, { caller, params }) => ({
    links: await linkService.listOrgLinks(context, caller, params.id),
  }),

  previewOrgLink: (context, { caller, params, body, ipAddress }) =>
    linkService.previewOrgLink(context, caller, { ...body, childId: params.id, ipAddress }),

  linkOrg: async (context, { caller, params, body, ipAddress }) => ({
    link: await linkService.linkOrg(context, caller, { ...body, childId: params.id, ipAddress }),
  }),

  previewLinkChange: async (context, { caller, params: { id: childId, orgId }, body }) => ({
    changes: await linkService.previewLinkChange(context, caller, { orgId, childId }, body.areaScope),
  }),

  updateOrgLink: async (context, { caller, params: { id: childId, orgId }, body }) => ({
    link: await linkService.changeLinkAreas(context, caller, { orgId, childId }, body),
  }),

  unlinkOrg: (context, { caller, params: { id: childId, orgId } }) =>
    linkService.unlinkOrg(context, caller, { orgId, childId }),
};
