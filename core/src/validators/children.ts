import { z } from "zod";
import { LIMITS } from "../limits";
import { createChangesSchema } from "./changes";
import type { Endpoint } from "./endpoint";
import {
  createDateField,
  createIntegerField,
  createNameField,
  createTextField,
  dateSchema,
  idField,
  instantSchema,
  optionalIdField,
  replaceBlank,
  timeZoneField,
  unreadableSchema,
} from "./fields";
import { assignmentPeriodSchema, membershipSchema, orgReferenceSchema } from "./memberships";

export const childSchema = z.object({
  id: idField,
  firstName: z.string(),
  dob: dateSchema.nullable(),
  notes: z.string(),
  photoId: idField.optional().describe("The id of a file. Absent if the child has no photo."),
  timeZone: z.string(),
  weekStartDay: z.int().describe("1 is Monday and 7 is Sunday."),
  ownerId: idField,
  ownerName: z.string(),
  createdAt: instantSchema,
  lastSessionAt: instantSchema.nullable().describe("Start of the latest session that the caller may see."),
  revision: z
    .string()
    .describe(
      "Opaque. Changes whenever what the caller may read of the child does, the access history aside.",
    ),
  unreadCount: z
    .int()
    .optional()
    .describe("Unread items of `GET /activity`, up to 100. Only in `GET /children`."),
  unreadPostCount: z.int().optional().describe("The posts among them."),
  membership: membershipSchema,
  assignedOrgs: z.array(orgReferenceSchema).describe("Organisations that assign the caller to this child."),
  assignmentPeriods: z
    .array(assignmentPeriodSchema.extend({ orgName: z.string() }))
    .describe("The caller's assignments to the child, oldest first."),
  unreadable: unreadableSchema,
});
export type Child = z.infer<typeof childSchema>;

const deletedChildSchema = z.object({
  id: idField,
  firstName: z.string().nullable().describe("Null unless the caller is the owner."),
  ownerName: z.string(),
  cause: z.enum(["child", "account"]).describe("Whether the owner deleted the child or their own account."),
  deletedAt: instantSchema,
  purgeAt: instantSchema,
  canRestore: z.boolean(),
});
export type DeletedChild = z.infer<typeof deletedChildSchema>;

const childFieldsSchema = z.object({
  firstName: createNameField("fields.firstName"),
  timeZone: timeZoneField,
  weekStartDay: createIntegerField("fields.weekStartDay", 1, 7).describe("1 is Monday and 7 is Sunday."),
  dob: replaceBlank(createDateField("fields.dob").nullable(), null),
  notes: replaceBlank(createTextField("fields.notes", { max: LIMITS.longText }), ""),
});

export const newChildSchema = childFieldsSchema.extend({
  weekStartDay: childFieldsSchema.shape.weekStartDay.optional(),
  dob: childFieldsSchema.shape.dob.default(null),
  notes: childFieldsSchema.shape.notes.default(""),
});
export type NewChild = z.output<typeof newChildSchema>;

const childChangesSchema = createChangesSchema(childFieldsSchema);
export type ChildChanges = z.output<typeof childChangesSchema>;

const childResponseSchema = z.object({ child: childSchema });

export const childEndpoints = {
  listChildren: {
    method: "GET",
    path: "/children",
    summary: "Lists the children in the caller's circles.",
    cache: { mode: "stored", priority: 100 },
    response: z.object({ children: z.array(childSchema) }),
  },
  createChild: {
    method: "POST",
    path: "/children",
    summary: "Adds a child, with the caller as owner. Needs a confirmed address.",
    body: newChildSchema.extend({ id: optionalIdField }),
    response: childResponseSchema,
    status: 201,
  },
  getChild: {
    method: "GET",
    path: "/children/:id",
    summary: "Returns one child.",
    cache: { mode: "stored" },
    response: childResponseSchema,
  },
  updateChild: {
    method: "PATCH",
    path: "/children/:id",
    summary: "Edits a child's profile. Owner only.",
    body: childChangesSchema,
    response: childResponseSchema,
  },
  deleteChild: {
    method: "DELETE",
    path: "/children/:id",
    summary:
      "Hides a child from everyone at once, and tells the members; the record is purged 14 days later. Owner only.",
  },
  restoreChild: {
    method: "POST",
    path: "/children/:id/restore",
    summary: "Brings back a child that was deleted less than 14 days ago, with its circle. Owner only.",
    response: childResponseSchema,
  },
  listDeletedChildren: {
    method: "GET",
    path: "/deleted-children",
    summary: "Lists the children in the caller's circles that were deleted less than 14 days ago.",
    cache: { mode: "stored" },
    response: z.object({ children: z.array(deletedChildSchema) }),
  },
} as const satisfies Record<string, Endpoint>;
