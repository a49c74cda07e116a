import { z } from "zod";
import type { Endpoint } from "./endpoint";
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
]);
export type AccessEventType = z.infer<typeof accessEventTypeSchema>;

/** The role, access and areas after the change. */
export const accessEventDetailsSchema = membershipSchema
  .pick({ role: true, access: true, areaScope: true })
  .partial();
export type AccessEventDetails = z.infer<typeof accessEventDetailsSchema>;

export const accessLogEndpoints = {} as const satisfies Record<string, Endpoint>;
