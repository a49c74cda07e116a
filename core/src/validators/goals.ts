import { z } from "zod";
import { LIMITS } from "../limits";
import { encodeMessage } from "../locales";
import { listScaleErrors, type GoalScale } from "../rules/goalScale";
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
import { successRuleField, successRuleSchema } from "./successRule";

export const measureTypeSchema = z.enum(
  ["rating", "percent", "count", "duration", "steps", "attainment"],
  encodeMessage("validation.chooseMeasure"),
);
export type MeasureType = z.infer<typeof measureTypeSchema>;

export const goalStatusSchema = z.enum(
  ["active", "achieved", "archived"],
  encodeMessage("validation.goalStatus"),
);
export type GoalStatus = z.infer<typeof goalStatusSchema>;

export const countBasisSchema = z.enum(
  ["session", "hour", "day", "week", "month", "total"],
  encodeMessage("validation.chooseCountBasis"),
);
export type CountBasis = z.infer<typeof countBasisSchema>;

export const episodeSummarySchema = z.enum(
  ["total", "longest", "average"],
  encodeMessage("goals.errors.chooseEpisodeSummary"),
);
export type EpisodeSummary = z.infer<typeof episodeSummarySchema>;

const targetChangeSchema = z.object({
  changedAt: instantSchema,
  previousBaseline: z.number(),
  previousTarget: z.number(),
  previousStaysAtOrBelow: z.boolean().optional(),
  previousCountBasis: countBasisSchema.optional().describe("Present if the basis changed."),
  previousSuccessRule: successRuleSchema.nullish().describe("Present if the success rule changed."),
  baseline: z.number(),
  target: z.number(),
  countBasis: countBasisSchema.optional(),
});
export type TargetChange = z.infer<typeof targetChangeSchema>;

const statusChangeSchema = z.object({ changedAt: instantSchema, status: goalStatusSchema });
export type StatusChange = z.infer<typeof statusChangeSchema>;

export const progressPointSchema = z.object({
  sessionId: idField,
  startedAt: instantSchema,
  value: z.number(),
  isOpen: z
    .boolean()
    .optional()
    .describe("Marks today's sum, which can still grow, among the latest entries."),
});

export const goalSchema = z.object({
  id: idField,
  childId: idField,
  areaKey: z.string(),
  title: z.string(),
  description: z.string(),
  measureType: measureTypeSchema,
  unit: z.string().describe("What a count goal counts; empty if not set."),
  ratingLabels: z
    .array(z.string())
    .describe("Words for ratings 1 to 5, or levels -2 to 2; empty if not set."),
  allowedHelp: z.string().default("").describe("If not empty, prompted tries and steps count as correct."),
  countBasis: countBasisSchema
    .default("session")
    .describe(
      "The basis of the baseline, target, points and latest entry. A total starts at the baseline. A duration can be per `day`, `week` or `month`.",
    ),
  countsDistinct: z
    .boolean()
    .default(false)
    .describe(
      "A count of different items. An entry's `note` lists them, and a running total adds each only once.",
    ),
  episodeSummary: episodeSummarySchema
    .default("total")
    .describe("What a duration's `value` is, when a session has several episodes."),
  steps: z.array(z.string()).default([]),
  successRule: successRuleSchema.nullable().default(null),
  previousGoalId: idField.nullable().default(null).describe("The stage that this goal follows."),
  baseline: z.number(),
  target: z.number(),
  staysAtOrBelow: z
    .boolean()
    .describe("For a count or duration whose target equals its baseline: lower is better."),
  targetDate: dateSchema.nullable(),
  status: goalStatusSchema,
  achievedAt: instantSchema.nullable(),
  history: z
    .array(targetChangeSchema)
    .describe("Changes of baseline, target, basis or success rule, oldest first."),
  statusHistory: z
    .array(statusChangeSchema)
    .describe("Changes of status, oldest first. A goal starts active."),
  hasEntries: z.boolean(),
  hasOthersRecords: z
    .boolean()
    .optional()
    .describe(
      "In the list of goals, true if only other authors' records stop the caller from moving or deleting the goal.",
    ),
  latestEntry: progressPointSchema.nullable(),
  openSpan: progressPointSchema
    .optional()
    .describe("This week's or month's sum so far, for a goal with that basis."),
  countedItems: z
    .array(z.string())
    .optional()
    .describe("The latest items of a running total of different items."),
  createdBy: idField.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  unreadable: unreadableSchema,
});
export type Goal = z.infer<typeof goalSchema>;

const RATING_LABELS_MESSAGE = encodeMessage("validation.ratingLabels");
const STEPS_MESSAGE = encodeMessage("validation.steps", { max: LIMITS.stepsPerGoal });

const goalFieldsSchema = z.object({
  areaKey: areaKeyField,
  title: createLineField("fields.title", { min: LIMITS.goalTitleMin, max: LIMITS.goalTitleMax }),
  description: replaceBlank(createTextField("fields.description", { max: LIMITS.shortText }), ""),
  measureType: measureTypeSchema,
  unit: createLineField("fields.unit", { max: LIMITS.goalUnit }),
  ratingLabels: z
    .array(createLineField("fields.ratingLabel", { max: LIMITS.attainmentLevelText }), RATING_LABELS_MESSAGE)
    .max(5, { error: RATING_LABELS_MESSAGE, abort: true })
    .refine((labels) => labels.length === 0 || labels.length === 5, RATING_LABELS_MESSAGE),
  allowedHelp: replaceBlank(createLineField("fields.allowedHelp", { max: LIMITS.name }), ""),
  countBasis: replaceBlank(countBasisSchema, "session"),
  countsDistinct: z.boolean(encodeMessage("goals.errors.countsDistinct")),
  episodeSummary: episodeSummarySchema,
  steps: z
    .array(createLineField("fields.step", { min: 1, max: LIMITS.goalTitleMax }), STEPS_MESSAGE)
    .max(LIMITS.stepsPerGoal, STEPS_MESSAGE),
  successRule: successRuleField.nullable(),
  baseline: createNumberField("fields.baseline"),
  target: createNumberField("fields.target"),
  staysAtOrBelow: z
    .boolean(encodeMessage("validation.chooseDirection"))
    .describe(
      "Only for a count or duration, and only read when its target equals its baseline. Always true for 0 to 0.",
    ),
  targetDate: replaceBlank(createDateField("fields.targetDate").nullable(), null),
});

function checkGoalScale(goal: GoalScale, context: z.RefinementCtx): void {
  for (const { path, message } of listScaleErrors(goal)) {
    context.addIssue({ code: "custom", path, message: encodeMessage(message.key, message.params) });
  }
}

/** Validates a stored goal with changes applied, since a partial update can change any one of these fields. */
export const goalScaleSchema = goalSchema
  .pick({
    measureType: true,
    ratingLabels: true,
    allowedHelp: true,
    countBasis: true,
    countsDistinct: true,
    episodeSummary: true,
    steps: true,
    successRule: true,
    baseline: true,
    target: true,
    staysAtOrBelow: true,
  })
  .superRefine(checkGoalScale);

export const newGoalSchema = goalFieldsSchema
  .extend({
    description: goalFieldsSchema.shape.description.default(""),
    unit: goalFieldsSchema.shape.unit.default(""),
    ratingLabels: goalFieldsSchema.shape.ratingLabels.default([]),
    allowedHelp: goalFieldsSchema.shape.allowedHelp.default(""),
    countBasis: goalFieldsSchema.shape.countBasis.default("session"),
    countsDistinct: goalFieldsSchema.shape.countsDistinct.default(false),
    episodeSummary: goalFieldsSchema.shape.episodeSummary.default("total"),
    steps: goalFieldsSchema.shape.steps.default([]),
    successRule: goalFieldsSchema.shape.successRule.default(null),
    staysAtOrBelow: goalFieldsSchema.shape.staysAtOrBelow.default(false),
    targetDate: goalFieldsSchema.shape.targetDate.default(null),
  })
  .superRefine(checkGoalScale);
export type NewGoal = z.output<typeof newGoalSchema>;

/** The fields that say how a goal is measured and judged, which only make sense together. */
export const GOAL_SCALE_FIELDS: (keyof NewGoal)[] = [
  "measureType",
  "unit",
  "ratingLabels",
  "allowedHelp",
  "countBasis",
  "countsDistinct",
  "episodeSummary",
  "steps",
  "successRule",
  "baseline",
  "target",
  "staysAtOrBelow",
];

const goalCreationSchema = newGoalSchema.safeExtend({
  id: optionalIdField,
  previousGoalId: idField.nullish().describe("A goal of the same child, of which this is the next stage."),
});
export type GoalCreation = z.output<typeof goalCreationSchema>;

const goalChangesSchema = createChangesSchema(goalFieldsSchema.extend({ status: goalStatusSchema }));
export type GoalChanges = z.output<typeof goalChangesSchema>;

const goalResponseSchema = z.object({ goal: goalSchema });

export const goalEndpoints = {
  listGoals: {
    method: "GET",
    path: "/children/:id/goals",
    summary: "Lists a child's goals within the caller's areas; every status unless `status` is given.",
    cache: { mode: "prefetched", priority: 80, isNeededToLog: true },
    query: z.object({ status: goalStatusSchema.optional() }),
    response: z.object({ goals: z.array(goalSchema) }),
  },
  createGoal: {
    method: "POST",
    path: "/children/:id/goals",
    summary: "Adds a goal. Needs full access to its area.",
    body: goalCreationSchema,
    response: goalResponseSchema,
    status: 201,
  },
  getGoal: {
    method: "GET",
    path: "/goals/:id",
    summary: "Returns one goal.",
    cache: { mode: "stored" },
    response: goalResponseSchema,
  },
  updateGoal: {
    method: "PATCH",
    path: "/goals/:id",
    summary:
      "Edits a goal or changes its status. Once it has entries, its measure type, `countsDistinct`, `episodeSummary`, whether help is allowed, and the number and order of its steps are fixed, and only the owner moves it to another area. A new `countBasis` needs `baseline` and `target` with it.",
    body: goalChangesSchema,
    response: goalResponseSchema,
  },
  deleteGoal: {
    method: "DELETE",
    path: "/goals/:id",
    summary:
      "Deletes a goal, or answers 409 if it has entries. Needs full access to its area. Only the owner deletes or moves a goal that has another author's practices, check-ins or review comments.",
  },
} as const satisfies Record<string, Endpoint>;
