import { z } from "zod";
import type { Endpoint } from "./endpoint";
import { areaScopeField, idField } from "./fields";

export const roleSchema = z.enum(["owner", "parent", "caregiver", "therapist"], "Choose a role.");
export type Role = z.infer<typeof roleSchema>;

export const accessSchema = z.enum(["full", "contributor", "viewer"], "Choose what this person can do.");
export type Access = z.infer<typeof accessSchema>;

export const membershipSchema = z.object({
  id: idField,
  childId: idField,
  userId: idField,
  role: roleSchema,
  access: accessSchema,
  areaScope: z.array(z.string()),
  status: z.enum(["active", "removed"]),
  addedBy: idField.nullable(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const orgReferenceSchema = z.object({ id: idField, name: z.string() });
export type OrgReference = z.infer<typeof orgReferenceSchema>;

export const memberSchema = membershipSchema.extend({
  displayName: z.string(),
  source: z.enum(["direct", "org"]).describe("Whether the owner or an organisation made the membership."),
  orgs: z.array(orgReferenceSchema).describe("Organisations that assign this member to the child."),
});
export type Member = z.infer<typeof memberSchema>;

export const memberChangesSchema = z.object({
  access: accessSchema.optional(),
  areaScope: areaScopeField.optional(),
});
export type MemberChanges = z.output<typeof memberChangesSchema>;

export const membershipEndpoints = {} as const satisfies Record<string, Endpoint>;
