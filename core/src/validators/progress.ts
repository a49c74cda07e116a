import { z } from "zod";
import { LIMITS } from "../limits";
import { encodeMessage } from "../locales";
import type { Endpoint } from "./endpoint";
import { areaScopeField, createDateField, dateSchema, idField, instantSchema } from "./fields";
import { goalSchema, goalStatusSchema, progressPointSchema } from "./goals";
import { changeMarkSchema, noteSchema } from "./notes";
import { locationTypeSchema } from "./sessionInput";
import { nextStepsSchema } from "./sessions";

const progressWindowSchema = z.enum(["4w", "3m", "all"], encodeMessage("validation.window"));
export type ProgressWindow = z.infer<typeof progressWindowSchema>;

export const DEFAULT_PROGRESS_WINDOW: ProgressWindow = "4w";

const startDateField = createDateField("fields.startDate");
const endDateField = createDateField("fields.endDate");
const DATE_ORDER_ISSUE = { path: ["to"], message: encodeMessage("validation.endBeforeStart") };

const progressQuerySchema = z
  .object({ window: progressWindowSchema, from: startDateField, to: endDateField })
  .partial()
  .refine(({ from, to }) => Boolean(from) === Boolean(to), {
    path: ["from"],
    message: encodeMessage("validation.bothDates"),
  })
  .refine(({ window, from }) => !(window && from), {
    path: ["window"],
    message: encodeMessage("validation.windowOrDates"),
  })
  .refine(({ from, to }) => !from || !to || from <= to, DATE_ORDER_ISSUE);
export type ProgressQuery = z.output<typeof progressQuerySchema>;

/** Inclusive calendar dates in the child's time zone. */
const periodSchema = z.object({
  from: dateSchema.nullable().describe("Null for all time."),
  to: dateSchema,
});
export type Period = z.infer<typeof periodSchema>;

const trendResultSchema = z.object({
  trend: z.enum(["improving", "declining", "steady", "not-enough-data"]),
  certainty: z.enum(["clear", "unclear"]).nullable().describe("Null unless improving or declining."),
  slopePerWeek: z.number().nullable().describe("Change in percent of target per week."),
  slopeInterval: z
    .object({ low: z.number(), high: z.number() })
    .nullable()
    .describe("95% confidence interval of `slopePerWeek`."),
});
export type TrendResult = z.infer<typeof trendResultSchema>;

const latestResultSchema = z.object({
  latestPercent: z
    .number()
    .nullable()
    .describe("Percent of target of the latest entry, whatever the window."),
  worseThanBaseline: z.boolean(),
  suggestAchieved: z.boolean(),
  recentAtTarget: z.int().describe("How many of the last three entries were at target."),
});
export type LatestResult = z.infer<typeof latestResultSchema>;

const overallReadingSchema = z.object({
  trend: trendResultSchema.shape.trend,
  verdict: z.enum(["better", "worse", "no-clear-change", "too-early"]),
  recentDrop: z.boolean().describe("The last four entries are clearly worse than those before them."),
  startValue: z
    .number()
    .nullable()
    .describe(
      "The typical value of the first few entries. Null with fewer than 3. For a running total, its amount before them.",
    ),
  currentValue: z
    .number()
    .nullable()
    .describe(
      "The typical value of the last few entries. Null with fewer than 3. For a running total, its latest amount.",
    ),
  since: instantSchema
    .nullable()
    .describe("The start of the first entry that was read. Null without entries."),
});
export type OverallReading = z.infer<typeof overallReadingSchema>;
export type Verdict = OverallReading["verdict"];

const successSchema = z.object({
  met: z.boolean(),
  sessionsAtTarget: z.int().describe("How many count toward the rule now, up to its `sessions`."),
});
export type Success = z.infer<typeof successSchema>;

export const goalTrendSchema = z.object({
  goalId: idField,
  areaKey: z.string(),
  status: goalStatusSchema,
  achievedAt: goalSchema.shape.achievedAt,
  entryCount: z.int().describe("Entries in the period; days, for a count per day."),
  ...latestResultSchema.shape,
  ...trendResultSchema.shape,
  overall: overallReadingSchema.describe(
    "Over the latest 200 entries of the last 12 months, whatever the window. In a progress summary, over its period.",
  ),
  success: successSchema.nullable().default(null).describe("Null without a success rule."),
  unmetRuleTerm: z
    .enum(["people", "places", "days", "weeks"])
    .optional()
    .describe("The first term of the success rule that is unmet although enough sessions are at target."),
  followsSessionLength: z
    .boolean()
    .optional()
    .describe(
      "True if a count or total time per session changed, but the length of the sessions explains it.",
    ),
  suggestedWindow: progressWindowSchema.describe("The shortest window that shows what `overall` reports."),
  suggestPlanReview: z
    .boolean()
    .describe("An active goal is short of its target after many weeks without a clear change."),
});
export type GoalTrend = z.infer<typeof goalTrendSchema>;

export type ProgressPoint = z.infer<typeof progressPointSchema>;

const authorKeySchema = z.string().describe("Tells authors apart, also after their accounts are purged.");

const chartPointSchema = progressPointSchema.extend({
  authorKey: authorKeySchema.describe("Empty for an imported entry, and for a day with several authors."),
  locationType: locationTypeSchema
    .nullable()
    .describe("Null for an imported entry, and for a day with several locations."),
});
export type ChartPoint = z.infer<typeof chartPointSchema>;

const authorAverageSchema = z.object({
  authorKey: authorKeySchema,
  authorName: z.string(),
  entryCount: z.int(),
  averageValue: z.number(),
});
export type AuthorAverage = z.infer<typeof authorAverageSchema>;

const locationAverageSchema = z.object({
  locationType: locationTypeSchema,
  entryCount: z.int(),
  averageValue: z.number().nullable(),
});
export type LocationAverage = z.infer<typeof locationAverageSchema>;

export const goalProgressSchema = goalTrendSchema.extend({
  trackedSince: instantSchema.describe("The earlier of the goal's creation and its first entry."),
  points: z.array(chartPointSchema).describe("Oldest first; thinned when fewer than `entryCount`."),
  recentPoints: z.array(progressPointSchema).describe("The last three entries, oldest first."),
  locationAverages: z.array(locationAverageSchema),
  authorAverages: z
    .array(authorAverageSchema)
    .describe("Everyone with an entry in the period, by first entry."),
  changeMarks: z
    .array(changeMarkSchema)
    .optional()
    .describe("One for each of the latest 12 `changes`, if the goal has entries in the period."),
});
export type GoalProgress = z.infer<typeof goalProgressSchema>;

const areaSummarySchema = z.object({
  areaKey: z.string(),
  active: z.int(),
  achieved: z.int().describe("Includes goals that were archived after being achieved."),
  averagePercent: z.number().nullable().describe("Over the active and achieved goals that have entries."),
});
export type AreaSummary = z.infer<typeof areaSummarySchema>;

export const progressSchema = z.object({
  period: periodSchema,
  goals: z.array(goalProgressSchema),
  areas: z.array(areaSummarySchema),
  changes: z
    .array(noteSchema)
    .default([])
    .describe("The period's latest 50 notes of the kind `change`, oldest first."),
});
export type Progress = z.infer<typeof progressSchema>;

const trackedGoalSchema = z.object({ goal: goalSchema, progress: goalProgressSchema });
export type TrackedGoal = z.infer<typeof trackedGoalSchema>;

export const reviewRequestSchema = z
  .object({
    from: startDateField,
    to: endDateField,
    areaKeys: areaScopeField.default([]).describe("Empty means all of the caller's areas."),
    parentNoteIds: z
      .array(idField)
      .max(LIMITS.maxPageSize)
      .optional()
      .describe("The parents-only notes to include."),
  })
  .refine(({ from, to }) => from <= to, DATE_ORDER_ISSUE);
export type ReviewRequest = z.output<typeof reviewRequestSchema>;

const sessionTimeSchema = z.object({
  authorId: idField.nullable(),
  authorKey: authorKeySchema,
  authorName: z.string(),
  locationType: locationTypeSchema,
  sessionCount: z.int(),
  minutes: z.int(),
});

export const reviewSchema = z.object({
  period: z.object({ from: dateSchema, to: dateSchema }),
  goals: z
    .array(trackedGoalSchema)
    .describe("Status, baseline, target and latest entries are as at the end of the period."),
  sessionTime: z.array(sessionTimeSchema),
  nextSteps: z.array(nextStepsSchema),
  changes: progressSchema.shape.changes,
  wins: z.array(noteSchema).default([]).describe("The period's latest 200 wins, oldest first."),
});
export type Review = z.infer<typeof reviewSchema>;

export const progressEndpoints = {
  getProgress: {
    method: "GET",
    path: "/children/:id/progress",
    summary:
      "Returns the trend and chart points of each goal in the caller's areas, and a summary per area, over `window` (4 weeks by default) or from `from` to `to`.",
    cache: { mode: "prefetched", priority: 30, query: { window: DEFAULT_PROGRESS_WINDOW } },
    query: progressQuerySchema,
    response: progressSchema,
  },
  getReview: {
    method: "POST",
    path: "/children/:id/review",
    summary:
      "Returns the data of a progress summary for the given dates and areas. It changes nothing; POST keeps the areas out of the URL.",
    body: reviewRequestSchema,
    response: reviewSchema,
  },
} as const satisfies Record<string, Endpoint>;
