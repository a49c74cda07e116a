import { z } from "zod";
import { encodeMessage } from "../locales";
import { codeBodySchema } from "./accounts";
import type { Endpoint } from "./endpoint";
import { areaScopeField, emailField, idField, instantSchema } from "./fields";
import { accessSchema, endDateField, membershipSchema } from "./memberships";
import { rosterRoleSchema } from "./orgs";

const circleRoleSchema = z.enum(
  ["parent", "caregiver", "therapist"],
  encodeMessage("validation.chooseCircleRole"),
);
const inviteRoleSchema = z.enum(
  { ...circleRoleSchema.enum, ...rosterRoleSchema.enum },
  encodeMessage("validation.chooseRole"),
);

export const inviteSchema = z.object({
  id: idField,
  childId: idField.nullable(),
  orgId: idField.nullable(),
  email: z.string().nullable().describe("Null for a QR invite."),
  role: inviteRoleSchema,
  access: accessSchema.nullable().describe("Null for an organisation invite."),
  areaScope: z.array(z.string()),
  endsOn: membershipSchema.shape.endsOn,
  status: z.enum(["pending", "accepted", "declined", "expired", "revoked"]),
  undeliverable: z.boolean().describe("The mail server permanently rejected the address."),
  createdAt: instantSchema,
  expiresAt: instantSchema,
  code: z.string().optional().describe("Returned when a QR invite is created. A retry replaces it."),
});
export type Invite = z.infer<typeof inviteSchema>;

const invitePreviewSchema = inviteSchema
  .pick({ role: true, access: true, areaScope: true, endsOn: true })
  .extend({
    childFirstName: z.string().nullable(),
    orgName: z.string().nullable(),
    inviterName: z.string(),
    inviterRole: z.enum(["owner", "admin"]),
  });
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

const retryFields = {
  id: idField.optional().describe("Client-made, so that a retry creates no second invite."),
  attempt: z
    .int()
    .optional()
    .describe("Counts the requests for this `id`. One that arrives after a later one changes nothing."),
};

export const newCircleInviteSchema = z.object({
  ...retryFields,
  childId: idField,
  role: circleRoleSchema,
  access: accessSchema,
  areaScope: areaScopeField,
  endsOn: endDateField.default(null),
  email: emailField.nullable().default(null),
});
export type NewCircleInvite = z.output<typeof newCircleInviteSchema>;

export const newOrgInviteSchema = z.object({
  ...retryFields,
  orgId: idField,
  role: rosterRoleSchema,
  email: emailField,
});
export type NewOrgInvite = z.output<typeof newOrgInviteSchema>;

/** Selects the schema by target, because a zod union would report its errors without their fields. */
const newInviteSchema = z
  .object({
    ...retryFields,
    childId: idField.nullish(),
    orgId: idField.nullish(),
    role: inviteRoleSchema,
    access: accessSchema.nullish().describe("Required with childId."),
    areaScope: areaScopeField.nullish().describe("Required with childId."),
    endsOn: endDateField.optional(),
    email: emailField.nullish().describe("Required with orgId."),
  })
  .refine(({ childId, orgId }) => Boolean(childId) !== Boolean(orgId), {
    path: ["childId"],
    error: encodeMessage("validation.inviteTarget"),
  })
  .refine(({ orgId, endsOn }) => !(orgId && endsOn), {
    path: ["endsOn"],
    error: encodeMessage("security.errors.rosterEndDate"),
  })
  .transform((input, context) => {
    const result = (input.childId ? newCircleInviteSchema : newOrgInviteSchema).safeParse(input);
    if (result.success) return result.data;
    for (const { path, message } of result.error.issues)
      context.issues.push({ code: "custom", input, path, message });
    return z.NEVER;
  });
export type NewInvite = NewCircleInvite | NewOrgInvite;

const inviteListSchema = z.object({ invites: z.array(inviteSchema) });

export const inviteEndpoints = {
  createInvite: {
    method: "POST",
    path: "/invites",
    summary:
      "Invites someone to a circle (owner only) or an organisation (admins only). The code is mailed, or returned if there is no email. Revokes earlier invites to that address.",
    body: newInviteSchema,
    response: z.object({ invite: inviteSchema }),
    status: 201,
  },
  listChildInvites: {
    method: "GET",
    path: "/children/:id/invites",
    summary: "Lists a circle's pending invites. Owner only.",
    cache: { mode: "stored" },
    response: inviteListSchema,
  },
  listOrgInvites: {
    method: "GET",
    path: "/orgs/:id/invites",
    summary: "Lists an organisation's pending invites. Admins only.",
    cache: { mode: "stored" },
    response: inviteListSchema,
  },
  revokeInvite: {
    method: "DELETE",
    path: "/invites/:id",
    summary: "Revokes a pending invite. For the circle's owner or the organisation's admins.",
  },
  previewInvite: {
    method: "POST",
    path: "/invites/preview",
    summary: "Shows what an invite is for, without using it up.",
    body: codeBodySchema,
    response: z.object({ invite: invitePreviewSchema }),
  },
  acceptInvite: {
    method: "POST",
    path: "/invites/accept",
    summary:
      "Accepts an invite. An emailed code confirms the caller's address; a QR code needs a confirmed one.",
    body: codeBodySchema,
    response: inviteSchema.pick({ childId: true, orgId: true }),
  },
  declineInvite: {
    method: "POST",
    path: "/invites/decline",
    summary: "Declines an invite, which uses it up.",
    body: codeBodySchema,
  },
} as const satisfies Record<string, Endpoint>;
