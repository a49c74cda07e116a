import { z } from "zod";
import { encodeMessage } from "../locales";
import { createChangesSchema } from "./changes";
import type { Endpoint } from "./endpoint";
import {
  areaScopeField,
  codeField,
  createNameField,
  idField,
  instantSchema,
  optionalIdField,
  timeZoneField,
} from "./fields";
import { orgReferenceSchema } from "./memberships";
import { deliveryFilterSchema, deliveryPageSchema, deliveryQuerySchema } from "./orgDeliveries";

export const rosterRoleSchema = z.enum(["admin", "therapist"], encodeMessage("validation.chooseRosterRole"));
export type RosterRole = z.infer<typeof rosterRoleSchema>;

export const orgSchema = orgReferenceSchema.extend({
  timeZone: z.string(),
  createdBy: idField.nullable(),
  role: rosterRoleSchema.describe("The caller's role."),
  requiresSecondFactor: z.boolean().default(false),
  linkCode: z.string().optional().describe("Sent to admins only."),
});
export type Org = z.infer<typeof orgSchema>;

export const newOrgSchema = z.object({ name: createNameField("fields.name"), timeZone: timeZoneField });
export type NewOrg = z.output<typeof newOrgSchema>;

const orgChangesSchema = createChangesSchema(
  newOrgSchema.extend({
    requiresSecondFactor: z
      .boolean()
      .describe("Holds back the access that the organisation gave from each member without a second factor."),
  }),
);
export type OrgChanges = z.output<typeof orgChangesSchema>;

const orgMemberSchema = z.object({
  userId: idField,
  displayName: z.string(),
  email: z.string(),
  role: rosterRoleSchema,
  lacksSecondFactor: z.literal(true).optional().describe("Set while the organisation requires one."),
});
export type OrgMember = z.infer<typeof orgMemberSchema>;

const rosterSchema = z.object({
  members: z.array(orgMemberSchema),
  leavingMembers: z
    .array(orgMemberSchema)
    .optional()
    .describe("Members who return if they cancel their account's deletion, unless removed."),
});
export type Roster = z.infer<typeof rosterSchema>;

const therapistAccessSchema = z.object({
  therapistId: idField,
  canLogSessions: z.boolean(),
  isInvitedByFamily: z.boolean().describe("Their access does not end with the assignment."),
  endsOn: z.iso.date().optional().describe("The assignment's last day, if the family has set one."),
});
export type TherapistAccess = z.infer<typeof therapistAccessSchema>;

/** All that an organisation sees of a linked child. */
const linkedChildSchema = z.object({
  id: idField,
  firstName: z.string(),
  ownerName: z.string(),
  therapistIds: z.array(idField).describe("The members whom this organisation assigns to the child."),
  accessExceptions: z
    .array(therapistAccessSchema)
    .optional()
    .describe("Members whose access is not what assigning or unassigning them would suggest."),
});
export type LinkedChild = z.infer<typeof linkedChildSchema>;

const orgLinkSchema = z.object({
  orgId: idField,
  orgName: z.string(),
  childId: idField,
  areaScope: z.array(z.string()),
  createdAt: instantSchema,
});
export type OrgLink = z.infer<typeof orgLinkSchema>;

const scopeChangeSchema = z.object({
  userId: idField,
  displayName: z.string(),
  before: z.array(z.string()),
  after: z.array(z.string()).nullable().describe("Null if they would leave the circle."),
});
export type ScopeChange = z.infer<typeof scopeChangeSchema>;

const linkPreviewSchema = z.object({
  org: orgReferenceSchema,
  link: orgLinkSchema.optional().describe("Set if the child is already linked to it."),
});
export type LinkPreview = z.infer<typeof linkPreviewSchema>;

const linkCodeBodySchema = z.object({ linkCode: codeField });

const newOrgLinkSchema = linkCodeBodySchema.extend({ areaScope: areaScopeField });
export type NewOrgLink = z.output<typeof newOrgLinkSchema>;

const assignmentSchema = z.object({ orgId: idField, therapistId: idField, childId: idField });
export type Assignment = z.output<typeof assignmentSchema>;

const orgResponseSchema = z.object({ org: orgSchema });
const linkResponseSchema = z.object({ link: orgLinkSchema });

export const orgEndpoints = {
  listOrgs: {
    method: "GET",
    path: "/orgs",
    summary: "Lists the organisations whose roster the caller is on.",
    cache: { mode: "stored", priority: 70 },
    response: z.object({ orgs: z.array(orgSchema) }),
  },
  createOrg: {
    method: "POST",
    path: "/orgs",
    summary: "Creates an organisation, with the caller as admin. Needs a confirmed address.",
    body: newOrgSchema.extend({ id: optionalIdField }),
    response: orgResponseSchema,
    status: 201,
  },
  updateOrg: {
    method: "PATCH",
    path: "/orgs/:id",
    summary: "Changes an organisation's name, time zone or second-factor requirement. Admins only.",
    body: orgChangesSchema,
    response: orgResponseSchema,
  },
  closeOrg: {
    method: "DELETE",
    path: "/orgs/:id",
    summary: "Closes an organisation, which ends its roster, invites, links and assignments. Admins only.",
  },
  replaceLinkCode: {
    method: "POST",
    path: "/orgs/:id/link-code",
    summary: "Replaces the link code. Existing links stay. Admins only.",
    body: z.object({
      replacedCode: codeField.optional().describe("If this code has been replaced already, nothing changes."),
    }),
    response: orgResponseSchema,
  },
  listOrgMembers: {
    method: "GET",
    path: "/orgs/:id/members",
    summary: "Lists the roster. Admins only.",
    cache: { mode: "stored" },
    response: rosterSchema,
  },
  updateOrgMember: {
    method: "PATCH",
    path: "/orgs/:id/members/:userId",
    summary: "Changes a member's role. The last admin cannot step down. Admins only.",
    body: createChangesSchema(z.object({ role: rosterRoleSchema })),
  },
  removeOrgMember: {
    method: "DELETE",
    path: "/orgs/:id/members/:userId",
    summary:
      "Removes a member and ends their assignments. Admins, or the member. The last admin cannot leave.",
  },
  listLinkedChildren: {
    method: "GET",
    path: "/orgs/:id/children",
    summary: "Lists the linked children and who is assigned to each. Admins only.",
    cache: { mode: "stored" },
    response: z.object({ children: z.array(linkedChildSchema) }),
  },
  assignTherapist: {
    method: "POST",
    path: "/orgs/:id/assignments",
    summary: "Assigns a member of the roster to a linked child, and tells the child's owner. Admins only.",
    body: assignmentSchema.omit({ orgId: true }),
    response: z.object({ assignment: assignmentSchema }),
    status: 201,
  },
  unassignTherapist: {
    method: "DELETE",
    path: "/orgs/:id/assignments/:therapistId/:childId",
    summary: "Ends an assignment and the access that it gave. Admins only.",
  },
  listDeliveries: {
    method: "GET",
    path: "/orgs/:id/sessions",
    summary: "Lists a month's delivered sessions, oldest first, with totals. Admins only.",
    cache: { mode: "stored" },
    query: deliveryQuerySchema,
    response: deliveryPageSchema,
  },
  exportDeliveries: {
    method: "GET",
    path: "/orgs/:id/sessions.csv",
    summary: "Downloads a month's delivered sessions. Admins only.",
    cache: { mode: "notStored" },
    query: deliveryFilterSchema,
    download: "text/csv",
  },
  listOrgLinks: {
    method: "GET",
    path: "/children/:id/org-links",
    summary: "Lists the organisations that a child is linked to. Owner only.",
    cache: { mode: "stored" },
    response: z.object({ links: z.array(orgLinkSchema) }),
  },
  previewOrgLink: {
    method: "POST",
    path: "/children/:id/org-links/preview",
    summary: "Names the organisation that a link code belongs to. Owner only.",
    body: linkCodeBodySchema,
    response: linkPreviewSchema,
  },
  linkOrg: {
    method: "POST",
    path: "/children/:id/org-links",
    summary:
      "Lets an organisation assign therapists to the child, within `areaScope`. 409 if it is already linked with other areas. Owner only.",
    body: newOrgLinkSchema,
    response: linkResponseSchema,
    status: 201,
  },
  previewLinkChange: {
    method: "POST",
    path: "/children/:id/org-links/:orgId/preview",
    summary:
      "Lists whose areas would change with the link's, or at an unlink (`areaScope` null). Owner only.",
    body: z.object({ areaScope: areaScopeField.nullable() }),
    response: z.object({ changes: z.array(scopeChangeSchema) }),
  },
  updateOrgLink: {
    method: "PATCH",
    path: "/children/:id/org-links/:orgId",
    summary: "Changes a link's areas, also for the therapists already assigned. Owner only.",
    body: createChangesSchema(newOrgLinkSchema.pick({ areaScope: true })).extend({
      areaScope: areaScopeField,
    }),
    response: linkResponseSchema,
  },
  unlinkOrg: {
    method: "DELETE",
    path: "/children/:id/org-links/:orgId",
    summary: "Ends a link and its assignments. Owner only.",
  },
} as const satisfies Record<string, Endpoint>;
