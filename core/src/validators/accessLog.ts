import { z } from "zod";
import type { Endpoint } from "./endpoint";
import {
  createInstantField,
  dateSchema,
  idField,
  instantSchema,
  nextCursorSchema,
  pageQuerySchema,
} from "./fields";
import { membershipSchema } from "./memberships";

export const accessEventTypeSchema = z.enum([
  "opened",
  "exported",
  "member-joined",
  "member-changed",
  "member-removed",
  "member-left",
  "owner-changed",
  "org-linked",
  "org-unlinked",
  "therapist-assigned",
  "therapist-unassigned",
  "reassignment-allowed",
  "member-suspended",
  "member-resumed",
  "member-confirmed",
  "downloaded",
]);
export type AccessEventType = z.infer<typeof accessEventTypeSchema>;

/** The role, access, areas and end date after the change. */
const accessEventDetailsSchema = membershipSchema
  .pick({ role: true, access: true, areaScope: true })
  .extend({ endsOn: dateSchema.nullable() })
  .partial();
export type AccessEventDetails = z.infer<typeof accessEventDetailsSchema>;

const accessEventSchema = z.object({
  id: z.int(),
  type: accessEventTypeSchema,
  occurredAt: instantSchema,
  date: dateSchema.describe("The day in the child's time zone."),
  actorId: idField.nullable(),
  displayName: z.string().describe("The person who acted."),
  subjectName: z.string().nullable().describe("The member whom the event is about. Null if none, or purged."),
  orgName: z.string().nullable(),
  details: accessEventDetailsSchema,
});
export type AccessEvent = z.infer<typeof accessEventSchema>;

export const MAX_OPENINGS_PER_REQUEST = 50;

const openingSchema = z.object({ childId: idField, openedAt: createInstantField("fields.changedAt") });
export type Opening = z.output<typeof openingSchema>;

export const accessLogEndpoints = {
  listAccessEvents: {
    method: "GET",
    path: "/children/:id/access-log",
    summary:
      "Lists who opened, downloaded or exported a child's record and every change of access, newest first. Owner only.",
    cache: { mode: "notStored" },
    query: pageQuerySchema,
    response: z.object({ events: z.array(accessEventSchema), nextCursor: nextCursorSchema }),
  },
  recordOpenings: {
    method: "POST",
    path: "/openings",
    summary:
      "Adds the days on which the caller opened children's records on their device to each access history. A child outside the caller's circles, or a time over 90 days ago, is ignored.",
    body: z.object({ openings: z.array(openingSchema).max(MAX_OPENINGS_PER_REQUEST) }),
  },
} as const satisfies Record<string, Endpoint>;
