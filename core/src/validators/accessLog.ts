import { z } from "zod";
import type { Endpoint } from "./endpoint";
import { dateSchema, idField, instantSchema, nextCursorSchema, pageQuerySchema } from "./fields";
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
]);
export type AccessEventType = z.infer<typeof accessEventTypeSchema>;

/** The role, access and areas after the change. */
const accessEventDetailsSchema = membershipSchema
  .pick({ role: true, access: true, areaScope: true })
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

export const accessLogEndpoints = {
  listAccessEvents: {
    method: "GET",
    path: "/children/:id/access-log",
    summary:
      "Lists who loaded or exported a child's record and every change of access, newest first. Owner only.",
    query: pageQuerySchema,
    response: z.object({ events: z.array(accessEventSchema), nextCursor: nextCursorSchema }),
  },
} as const satisfies Record<string, Endpoint>;
