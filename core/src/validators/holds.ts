import { z } from "zod";
import { LIMITS } from "../limits";
import type { Endpoint } from "./endpoint";
import { idField } from "./fields";
import { membershipSchema } from "./memberships";
import { rosterRoleSchema } from "./orgs";

const backupDateSchema = z.iso.date().describe("The day on which the restored backup was made.");

const circleHoldSchema = z.object({
  childId: idField,
  backupDate: backupDateSchema,
  members: z.array(
    membershipSchema
      .pick({ userId: true, role: true, access: true, areaScope: true, endsOn: true })
      .extend({ displayName: z.string() }),
  ),
  orgNames: z.array(z.string()).describe("Linked organisations. They can assign nobody during the hold."),
});
export type CircleHold = z.infer<typeof circleHoldSchema>;

const rosterHoldSchema = z.object({
  orgId: idField,
  backupDate: backupDateSchema,
  members: z.array(
    z.object({ userId: idField, role: rosterRoleSchema, displayName: z.string(), email: z.string() }),
  ),
});
export type RosterHold = z.infer<typeof rosterHoldSchema>;

const holdListSchema = z.object({
  circles: z.array(circleHoldSchema).describe("Held circles that the caller owns."),
  rosters: z.array(rosterHoldSchema).describe("Held rosters that the caller administers."),
  isCallerHeld: z.boolean().describe("Whether the caller awaits confirmation in a circle or on a roster."),
});
export type HoldList = z.infer<typeof holdListSchema>;

const releaseSchema = z.object({
  confirmedUserIds: z
    .array(idField)
    .max(LIMITS.membersPerOrg)
    .describe("Every other held member is removed."),
});

export const holdEndpoints = {
  listHolds: {
    method: "GET",
    path: "/holds",
    summary: "Lists the members who await the caller's confirmation since a backup was restored.",
    cache: { mode: "stored" },
    response: holdListSchema,
  },
  releaseCircleHold: {
    method: "POST",
    path: "/children/:id/confirm-members",
    summary: "Confirms a circle's held members and ends its hold, if it has one. Owner only.",
    body: releaseSchema,
  },
  releaseRosterHold: {
    method: "POST",
    path: "/orgs/:id/confirm-members",
    summary: "Confirms a roster's held members and ends its hold, if it has one. Admin only.",
    body: releaseSchema,
  },
} as const satisfies Record<string, Endpoint>;
