import { z } from "zod";
import { encodeMessage } from "../locales";
import { createChangesSchema } from "./changes";
import type { Endpoint } from "./endpoint";
import { areaScopeField, createDateField, dateSchema, idField, instantSchema } from "./fields";

export const roleSchema = z.enum(
  ["owner", "parent", "caregiver", "therapist"],
  encodeMessage("validation.chooseRole"),
);
export type Role = z.infer<typeof roleSchema>;

export const accessSchema = z.enum(
  ["full", "contributor", "viewer"],
  encodeMessage("validation.chooseAccess"),
);
export type Access = z.infer<typeof accessSchema>;

/**
 * Only `active` gives access. `held` awaits the owner's confirmation after a backup was restored, and `suspended`
 * lasts while the deletion of the member's account can be cancelled.
 */
export const memberStatusSchema = z.enum(["active", "removed", "held", "suspended"]);
export type MemberStatus = z.infer<typeof memberStatusSchema>;

export const endDateField = createDateField("security.endDate.label")
  .nullable()
  .describe("The last day of access, in the child's time zone. Null for no end.");

export const membershipSchema = z.object({
  id: idField,
  childId: idField,
  userId: idField,
  role: roleSchema,
  access: accessSchema,
  areaScope: z.array(z.string()),
  status: memberStatusSchema,
  addedBy: idField.nullable(),
  endsOn: dateSchema.nullish().describe("The last day of access, if it ends."),
});
export type Membership = z.infer<typeof membershipSchema>;

export const orgReferenceSchema = z.object({ id: idField, name: z.string() });

export const assignmentPeriodSchema = z.object({
  orgId: idField,
  from: instantSchema,
  to: instantSchema.nullable().describe("Null while the assignment lasts."),
});
export type AssignmentPeriod = z.infer<typeof assignmentPeriodSchema>;

export const memberSchema = membershipSchema.extend({
  displayName: z.string(),
  profession: z.string().optional(),
  source: z.enum(["direct", "org"]).describe("Whether the owner or an organisation made the membership."),
  orgs: z.array(orgReferenceSchema).describe("Organisations that assign this member to the child."),
});
export type Member = z.infer<typeof memberSchema>;

const memberChangesSchema = createChangesSchema(
  z.object({ access: accessSchema, areaScope: areaScopeField, endsOn: endDateField }),
);
export type MemberChanges = z.output<typeof memberChangesSchema>;

const blockedMemberSchema = memberSchema.extend({
  missingAreas: z
    .array(z.string())
    .optional()
    .describe("Set if the areas shared with their organisation include none that the owner chose for them."),
});
export type BlockedMember = z.infer<typeof blockedMemberSchema>;

const memberListSchema = z.object({
  members: z.array(memberSchema).describe("Active members, the owner first."),
  removedTherapists: z
    .array(blockedMemberSchema)
    .describe(
      "Former members whom an organisation cannot assign until the owner allows it. Empty for other callers.",
    ),
  leavingMembers: z
    .array(memberSchema)
    .optional()
    .describe("Members who return if they cancel their account's deletion, unless removed. Owner only."),
  endedMembers: z.array(memberSchema).optional().describe("Members whose end date has passed. Owner only."),
});
export type MemberList = z.infer<typeof memberListSchema>;

export const membershipEndpoints = {
  listMembers: {
    method: "GET",
    path: "/children/:id/members",
    summary: "Lists the members of a child's circle.",
    cache: { mode: "stored" },
    response: memberListSchema,
  },
  updateMember: {
    method: "PATCH",
    path: "/children/:id/members/:membershipId",
    summary: "Changes a member's access, areas or end date, also after that date has passed. Owner only.",
    body: memberChangesSchema,
    response: z.object({ member: memberSchema }),
  },
  removeMember: {
    method: "DELETE",
    path: "/children/:id/members/:membershipId",
    summary: "Removes a member (owner only), or leaves the circle (anyone but the owner).",
  },
  allowReassignment: {
    method: "POST",
    path: "/children/:id/members/:membershipId/allow-reassignment",
    summary: "Lets linked organisations assign a former member again. Owner only.",
    body: z.object({
      addedAreas: areaScopeField.optional().describe("Added to the areas that the owner chose for them."),
    }),
  },
  transferOwnership: {
    method: "POST",
    path: "/children/:id/owner",
    summary: "Makes another parent the owner, and the caller a parent with full access. Owner only.",
    body: z.object({ membershipId: idField }),
  },
} as const satisfies Record<string, Endpoint>;
