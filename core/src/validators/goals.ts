import { z } from "zod";
import { LIMITS } from "../limits";
import { encodeMessage } from "../locales";
import { findMeasureRangeError, MEASURES } from "../rules/measures";
import { createChangesSchema } from "./changes";
import type { Endpoint } from "./endpoint";
import {
  areaKeyField,
  createDateField,
  createLineField,
  createNumberField,
  createTextField,
  dateSchema,
  idField,
  instantSchema,
  optionalIdField,
  replaceBlank,
  unreadableSchema,
} from "./fields";

export const measureTypeSchema = z.enum(
  ["rating", "percent", "count"],
  encodeMessage("validation.chooseMeasure"),
);
export type MeasureType = z.infer<typeof measureTypeSchema>;

export const goalStatusSchema = z.enum(
  ["active", "achieved", "archived"],
  encodeMessage("validation.goalStatus"),
);
export type GoalStatus = z.infer<typeof goalStatusSchema>;

const targetChangeSchema = z.object({
  changedAt: instantSchema,
  previousBaseline: z.number(),
  previousTarget: z.number(),
  previousStaysAtOrBelow: z.boolean().optional(),
  baseline: z.number(),
  target: z.number(),
});
export type TargetChange = z.infer<typeof targetChangeSchema>;

const statusChangeSchema = z.object({ changedAt: instantSchema, status: goalStatusSchema });
export type StatusChange = z.infer<typeof statusChangeSchema>;

export const goalSchema = z.object({
  id: idField,
  childId: idField,
  areaKey: z.string(),
  title: z.string(),
  description: z.string(),
  measureType: measureTypeSchema,
  unit: z.string().describe("What a count goal counts; empty if not set."),
  ratingLabels: z.array(z.string()).describe("Words for ratings 1 to 5; empty if not set."),
  baseline: z.number(),
  target: z.number(),
  staysAtOrBelow: z.boolean().describe("For a count whose target equals its baseline: lower is better."),
  targetDate: dateSchema.nullable(),
  status: goalStatusSchema,
  achievedAt: instantSchema.nullable(),
  history: z.array(targetChangeSchema).describe("Changes of baseline or target, oldest first."),
  statusHistory: z
    .array(statusChangeSchema)
    .describe("Changes of status, oldest first. A goal starts active."),
  hasEntries: z.boolean(),
  latestEntry: z.object({ sessionId: idField, startedAt: instantSchema, value: z.number() }).nullable(),
  createdBy: idField.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  unreadable: unreadableSchema,
});
export type Goal = z.infer<typeof goalSchema>;

const RATING_LABELS_MESSAGE = encodeMessage("validation.ratingLabels");

const goalFieldsSchema = z.object({
  areaKey: areaKeyField,
  title: createLineField("fields.title", { min: LIMITS.goalTitleMin, max: LIMITS.goalTitleMax }),
  description: replaceBlank(createTextField("fields.description", { max: LIMITS.shortText }), ""),
  measureType: measureTypeSchema,
  unit: createLineField("fields.unit", { max: LIMITS.goalUnit }),
  ratingLabels: z
    .array(createLineField("fields.ratingLabel", { max: LIMITS.name }), RATING_LABELS_MESSAGE)
    .max(5, { error: RATING_LABELS_MESSAGE, abort: true })
    .refine((labels) => labels.length === 0 || labels.length === 5, RATING_LABELS_MESSAGE),
  baseline: createNumberField("fields.baseline"),
  target: createNumberField("fields.target"),
  staysAtOrBelow: z
    .boolean(encodeMessage("validation.chooseDirection"))
    .describe("Only for a count, and only read when its target equals its baseline. Always true for 0 to 0."),
  targetDate: replaceBlank(createDateField("fields.targetDate").nullable(), null),
});

type GoalScale = Pick<Goal, "measureType" | "baseline" | "target" | "staysAtOrBelow">;

function checkGoalScale(goal: GoalScale, context: z.RefinementCtx): void {
  for (const field of ["baseline", "target"] as const) {
    const error = findMeasureRangeError(`fields.${field}`, goal.measureType, goal[field]);
    if (error)
      context.addIssue({ code: "custom", path: [field], message: encodeMessage(error.key, error.params) });
  }
  if (goal.staysAtOrBelow && !MEASURES[goal.measureType].takesStayAtOrBelow) {
    const message = encodeMessage("validation.staysAtOrBelow");
    context.addIssue({ code: "custom", path: ["staysAtOrBelow"], message });
  }
}

/** Validates a stored goal with changes applied, since a partial update can change any one of these fields. */
export const goalScaleSchema = goalSchema
  .pick({ measureType: true, baseline: true, target: true, staysAtOrBelow: true })
  .superRefine(checkGoalScale);

export const newGoalSchema = goalFieldsSchema
  .extend({
    description: goalFieldsSchema.shape.description.default(""),
    unit: goalFieldsSchema.shape.unit.default(""),
    ratingLabels: goalFieldsSchema.shape.ratingLabels.default([]),
    staysAtOrBelow: goalFieldsSchema.shape.staysAtOrBelow.default(false),
    targetDate: goalFieldsSchema.shape.targetDate.default(null),
  })
  .superRefine(checkGoalScale);
export type NewGoal = z.output<typeof newGoalSchema>;

const goalChangesSchema = createChangesSchema(goalFieldsSchema.extend({ status: goalStatusSchema }));
export type GoalChanges = z.output<typeof goalChangesSchema>;

const goalResponseSchema = z.object({ goal: goalSchema });

export const goalEndpoints = {
  listGoals: {
    method: "GET",
    path: "/children/:id/goals",
    summary: "Lists a child's goals within the caller's areas; every status unless `status` is given.",
    query: z.object({ status: goalStatusSchema.optional() }),
    response: z.object({ goals: z.array(goalSchema) }),
  },
  createGoal: {
    method: "POST",
    path: "/children/:id/goals",
    summary: "Adds a goal. Needs full access to its area.",
    body: newGoalSchema.safeExtend({ id: optionalIdField }),
    response: goalResponseSchema,
    status: 201,
  },
  getGoal: { method: "GET", path: "/goals/:id", summary: "Returns one goal.", response: goalResponseSchema },
  updateGoal: {
    method: "PATCH",
    path: "/goals/:id",
    summary:
      "Edits a goal or changes its status. Once it has entries, its measure type is fixed and only the owner moves it to another area.",
    body: goalChangesSchema,
    response: goalResponseSchema,
  },
  deleteGoal: {
    method: "DELETE",
    path: "/goals/:id",
    summary: "Deletes a goal, or answers 409 if it has entries. Needs full access to its area.",
  },
} as const satisfies Record<string, Endpoint>;
