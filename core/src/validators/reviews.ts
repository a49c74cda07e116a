import { z } from "zod";
import { LIMITS } from "../limits";
import { encodeMessage } from "../locales";
import { allowanceSchema } from "./allowances";
import { createChangesSchema } from "./changes";
import type { Endpoint } from "./endpoint";
import {
  areaScopeField,
  createDateField,
  createTextField,
  dateSchema,
  idField,
  instantSchema,
  unreadableSchema,
} from "./fields";
import { roleSchema } from "./memberships";
import { reviewSchema } from "./progress";
import { attendanceSchema } from "./schedule";

export const reviewStatusSchema = z.enum(["draft", "issued", "withdrawn"]);

export const reviewCommentKindSchema = z.enum(
  ["goal", "barriers", "recommendations", "family"],
  encodeMessage("validation.invalid"),
);
export type ReviewCommentKind = z.infer<typeof reviewCommentKindSchema>;

const noteIdsField = z
  .array(idField, encodeMessage("validation.invalid"))
  .max(LIMITS.maxPageSize, encodeMessage("reviews.errors.tooManyNotes", { max: LIMITS.maxPageSize }))
  .overwrite((ids) => [...new Set(ids)].sort());

const reviewFieldsSchema = z.object({
  from: createDateField("fields.startDate"),
  to: createDateField("fields.endDate"),
  omittedWinIds: noteIdsField.describe("The wins to leave out. Only for parents."),
  parentNoteIds: noteIdsField.describe("The parents-only wins and changes to include. Only for parents."),
});
export type ReviewFields = z.output<typeof reviewFieldsSchema>;

const newReviewSchema = reviewFieldsSchema.pick({ from: true, to: true }).extend({
  id: idField,
  areaKeys: areaScopeField.default([]).describe("Empty means all of the caller's areas."),
});
export type NewReview = z.output<typeof newReviewSchema>;

const reviewChangesSchema = createChangesSchema(reviewFieldsSchema);
export type ReviewChanges = z.output<typeof reviewChangesSchema>;

export const reviewCommentField = createTextField("reviews.fields.comment", { max: LIMITS.longText });

const commentChangesSchema = createChangesSchema(z.object({ body: reviewCommentField }))
  .extend({ kind: reviewCommentKindSchema.optional(), goalId: idField.nullish() })
  .refine(({ kind, goalId }) => !kind || (kind === "goal") === Boolean(goalId), {
    path: ["goalId"],
    message: encodeMessage("validation.invalid"),
  });
export type ReviewCommentChanges = z.output<typeof commentChangesSchema>;

const signatureSchema = z.object({ authorName: z.string(), profession: z.string() });
export type Signature = z.infer<typeof signatureSchema>;

const reviewCommentSchema = signatureSchema.extend({
  id: idField,
  kind: reviewCommentKindSchema,
  goalId: idField.nullable(),
  body: z.string(),
  authorId: idField.nullable(),
  unreadable: unreadableSchema,
});
export type ReviewComment = z.infer<typeof reviewCommentSchema>;

const reviewSummarySchema = z.object({
  id: idField,
  childId: idField,
  authorId: idField.nullable(),
  from: dateSchema,
  to: dateSchema,
  areaKeys: z.array(z.string()).describe("Those of its areas that the caller sees. Empty for all areas."),
  status: reviewStatusSchema,
  createdAt: instantSchema,
  issuedAt: instantSchema.nullable(),
});
export type ReviewSummary = z.infer<typeof reviewSummarySchema>;

const savedReviewSchema = reviewSummarySchema.extend({
  ...reviewSchema.pick({ goals: true, changes: true, wins: true }).shape,
  child: z.object({ firstName: z.string(), dob: dateSchema.nullable() }),
  issuerName: z.string().nullable(),
  team: z.array(signatureSchema.extend({ role: roleSchema })),
  comments: z.array(reviewCommentSchema),
  sessionTime: z
    .array(reviewSchema.shape.sessionTime.element.omit({ authorId: true }))
    .describe("Empty if `isPartial`."),
  attendance: attendanceSchema.nullable().describe("Only for parents."),
  allowances: z
    .array(
      allowanceSchema.pick({ id: true, name: true, from: true, to: true, minutes: true, usedMinutes: true }),
    )
    .describe("Only for parents."),
  omittedWinIds: z.array(idField),
  parentNoteIds: z.array(idField),
  isPartial: z.boolean().describe("True if the caller does not see all of its areas and goals."),
  isFlagged: z
    .boolean()
    .describe("True if data behind the caller's figures was marked as an error or deleted after the issue."),
  flaggedGoalIds: z.array(idField),
  unreadable: unreadableSchema,
});
export type SavedReview = z.infer<typeof savedReviewSchema>;

const reviewResponseSchema = z.object({ review: savedReviewSchema });

export const reviewEndpoints = {
  listReviews: {
    method: "GET",
    path: "/children/:id/reviews",
    summary: "Lists the reviews that cover any of the caller's areas, the latest period first.",
    cache: { mode: "stored", isRefreshed: true },
    response: z.object({ reviews: z.array(reviewSummarySchema) }),
  },
  createReview: {
    method: "POST",
    path: "/children/:id/reviews",
    summary:
      "Starts a review and asks the team for comments. Needs full access. A retry with the same `id` returns it as it is now.",
    body: newReviewSchema,
    response: reviewResponseSchema,
    status: 201,
  },
  getSavedReview: {
    method: "GET",
    path: "/reviews/:id",
    summary: "Returns those parts of a review that the caller may read now.",
    cache: { mode: "stored", isRefreshed: true },
    response: reviewResponseSchema,
  },
  updateReview: {
    method: "PATCH",
    path: "/reviews/:id",
    summary: "Changes a draft, for a parent or whoever started it.",
    body: reviewChangesSchema,
    response: reviewResponseSchema,
  },
  saveReviewComment: {
    method: "PATCH",
    path: "/reviews/:id/comments",
    summary:
      "Writes one of the caller's comments in a draft; an empty `body` removes it. `kind` defaults to `goal` with a `goalId`, otherwise to `recommendations` for a therapist and `family` for others.",
    body: commentChangesSchema,
    response: z.object({ body: z.string() }),
  },
  deleteReviewComment: {
    method: "DELETE",
    path: "/reviews/:id/comments/:commentId",
    summary: "Removes any member's comment from a draft. Owner only. A retry succeeds.",
  },
  issueReview: {
    method: "POST",
    path: "/reviews/:id/issue",
    summary: "Freezes a review's figures, goal wording and comments, for a parent. A retry succeeds.",
    response: reviewResponseSchema,
  },
  withdrawReview: {
    method: "DELETE",
    path: "/reviews/:id",
    summary:
      "Erases a review's figures and comments. The owner withdraws an issued one; a parent or whoever started it discards a draft. A retry succeeds.",
  },
} as const satisfies Record<string, Endpoint>;
