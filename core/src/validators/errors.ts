import { z } from "zod";
import { revocationReasonSchema } from "./accounts";

/** HTTP status of each error code. */
export const ERROR_STATUSES = {
  "invalid-input": 400,
  "invalid-code": 400,
  "profile-required": 400,
  "wrong-password": 400,
  unauthenticated: 401,
  "invalid-credentials": 401,
  forbidden: 403,
  "https-required": 403,
  "email-unconfirmed": 403,
  "deletion-pending": 403,
  "second-factor-required": 403,
  "circle-held": 403,
  "invite-wrong-address": 403,
  "not-found": 404,
  conflict: 409,
  "edit-conflict": 409,
  "limit-reached": 409,
  "already-member": 409,
  "invite-limit": 409,
  "session-locked": 409,
  "session-deleted": 409,
  "measure-type-changed": 409,
  "org-required": 409,
  "invite-expired": 410,
  "invite-used": 410,
  "invite-revoked": 410,
  "payload-too-large": 413,
  "rate-limited": 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

const errorTextSchema = z.object({
  message: z.string().describe("In the language of `Accept-Language`."),
  key: z.string().optional().describe("Names `message` in every language."),
  params: z.record(z.string(), z.unknown()).optional().describe("The values in `message`."),
});
export type ErrorText = z.infer<typeof errorTextSchema>;

const fieldErrorSchema = z.object({
  field: z.string(),
  ...errorTextSchema.shape,
  currentValue: z.unknown().optional().describe("The stored value, in an `edit-conflict`."),
});
export type FieldError = z.infer<typeof fieldErrorSchema>;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  ...errorTextSchema.shape,
  details: z.array(fieldErrorSchema).optional(),
  reason: revocationReasonSchema.optional().describe("Why the token was revoked, in an `unauthenticated`."),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
