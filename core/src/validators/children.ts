import { z } from "zod";
import { LIMITS } from "../limits";
import { createChangesSchema } from "./changes";
import type { Endpoint } from "./endpoint";
import {
  createDateField,
  createNameField,
  createTextField,
  dateSchema,
  idField,
  instantSchema,
  optionalIdField,
  replaceBlank,
  timeZoneField,
} from "./fields";
import { membershipSchema, orgReferenceSchema } from "./memberships";

export const childSchema = z.object({
  id: idField,
  firstName: z.string(),
  dob: dateSchema.nullable(),
  notes: z.string(),
  timeZone: z.string(),
  ownerId: idField,
  ownerName: z.string(),
  createdAt: instantSchema,
  lastSessionAt: instantSchema.nullable().describe("Start of the latest session that the caller may see."),
  membership: membershipSchema,
  assignedOrgs: z.array(orgReferenceSchema).describe("Organisations that assign the caller to this child."),
});
export type Child = z.infer<typeof childSchema>;

const childFieldsSchema = z.object({
  firstName: createNameField("First name"),
  timeZone: timeZoneField,
  dob: replaceBlank(createDateField("Date of birth").nullable(), null),
  notes: replaceBlank(createTextField("Notes", { max: LIMITS.longText }), ""),
});

export const newChildSchema = childFieldsSchema.extend({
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
    summary: "Hides a child from everyone at once; the record is purged 14 days later. Owner only.",
  },
} as const satisfies Record<string, Endpoint>;
