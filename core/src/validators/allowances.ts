import { z } from "zod";
import { LIMITS } from "../limits";
import { encodeMessage } from "../locales";
import { createChangesSchema } from "./changes";
import type { Endpoint } from "./endpoint";
import {
  createDateField,
  createIntegerField,
  createNameField,
  dateSchema,
  idField,
  replaceBlank,
  unreadableSchema,
} from "./fields";

export const MAX_ALLOWANCE_HOURS = 20_000;

export const allowanceFieldsSchema = z.object({
  name: createNameField("fields.name"),
  from: createDateField("fields.startDate"),
  to: createDateField("fields.endDate").describe("Inclusive, in the child's time zone."),
  minutes: createIntegerField("allowances.fields.minutes", 1, MAX_ALLOWANCE_HOURS * 60),
  therapistIds: replaceBlank(
    z
      .array(idField, encodeMessage("allowances.errors.chooseProvider"))
      .max(LIMITS.membersPerCircle, encodeMessage("allowances.errors.chooseProvider"))
      .overwrite((ids) => [...new Set(ids)].sort()),
    [],
  ).describe("If not empty, only these people's sessions count."),
  orgId: replaceBlank(idField.nullable(), null).describe("If set, only sessions credited to it count."),
});
export type AllowanceFields = z.output<typeof allowanceFieldsSchema>;

const newAllowanceSchema = allowanceFieldsSchema.extend({
  id: idField,
  therapistIds: allowanceFieldsSchema.shape.therapistIds.default([]),
  orgId: allowanceFieldsSchema.shape.orgId.default(null),
  isOrgOwned: z
    .boolean(encodeMessage("validation.invalid"))
    .optional()
    .describe("For a parent who is also an admin of `orgId`: adds the organisation's."),
});
export type NewAllowance = z.output<typeof newAllowanceSchema>;

const allowanceChangesSchema = createChangesSchema(allowanceFieldsSchema);
export type AllowanceChanges = z.output<typeof allowanceChangesSchema>;

const allowanceUsageSchema = z.object({
  usedMinutes: z.int(),
  plannedMinutes: z.int().describe("Planned visits from today on."),
  missedMinutes: z.int().describe("Cancelled visits and no-shows, which use nothing."),
  leftMinutes: z.int().describe("`minutes` less `usedMinutes`. Negative if more was delivered."),
  runsOutOn: dateSchema.nullable().describe("The day on which it ran out, or will at this pace."),
  unusedMinutes: z.int().describe("What lapses after `to` at this pace."),
});
export type AllowanceUsage = z.infer<typeof allowanceUsageSchema>;

export const allowanceSchema = allowanceUsageSchema.extend({
  id: idField,
  childId: idField,
  name: z.string(),
  from: dateSchema,
  to: dateSchema,
  minutes: z.int(),
  therapistIds: z.array(idField),
  orgId: idField.nullable(),
  providerNames: z.array(z.string()).describe("The organisation and the therapists that it pays for."),
  isOrgOwned: z.boolean().describe("True if the organisation keeps it, false if the family does."),
  isOrgUnlinked: z.boolean().optional().describe("True if the link to `orgId` has ended."),
  unreadable: unreadableSchema,
});
export type Allowance = z.infer<typeof allowanceSchema>;

const caseloadAllowanceSchema = allowanceSchema.extend({
  childFirstName: z.string(),
  ownerName: z.string(),
  runsOutSoon: z.boolean().describe("True if its hours have run out, or will within 30 days."),
  endsSoon: z.boolean().describe("True if `to` is within 30 days."),
});
export type CaseloadAllowance = z.infer<typeof caseloadAllowanceSchema>;

const allowanceResponseSchema = z.object({ allowance: allowanceSchema });

export const allowanceEndpoints = {
  listAllowances: {
    method: "GET",
    path: "/children/:id/allowances",
    summary:
      "Lists a child's funded hours: all for a parent, the organisation's own for an admin, and none for other members.",
    cache: { mode: "stored" },
    response: z.object({ allowances: z.array(allowanceSchema) }),
  },
  createAllowance: {
    method: "POST",
    path: "/children/:id/allowances",
    summary:
      "Adds funded hours for `therapistIds` or `orgId`: the family's for a parent, the organisation's for an admin. A retry with the same `id` returns them as they are now.",
    body: newAllowanceSchema,
    response: allowanceResponseSchema,
    status: 201,
  },
  updateAllowance: {
    method: "PATCH",
    path: "/allowances/:id",
    summary: "Changes an allowance, for those who keep it.",
    body: allowanceChangesSchema,
    response: allowanceResponseSchema,
  },
  deleteAllowance: {
    method: "DELETE",
    path: "/allowances/:id",
    summary:
      "Deletes an allowance, for those who keep it. Parents can also delete an unlinked organisation's. A retry succeeds.",
  },
  listCaseloadAllowances: {
    method: "GET",
    path: "/orgs/:id/allowances",
    summary: "Lists the organisation's own allowances that have not ended, the first to run out first.",
    cache: { mode: "stored" },
    response: z.object({ allowances: z.array(caseloadAllowanceSchema) }),
  },
} as const satisfies Record<string, Endpoint>;
