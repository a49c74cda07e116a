import { z } from "zod";
import { aboutMeSchema } from "./aboutMe";
import type { Endpoint } from "./endpoint";
import { idField, instantSchema } from "./fields";
import { postSchema } from "./posts";
import { goalTrendSchema } from "./progress";
import { locationTypeSchema } from "./sessionInput";
import { nextStepsSchema } from "./sessions";

const homeTrendSchema = goalTrendSchema.extend({
  sparkline: z.array(z.number()).describe("Up to 12 values over the span of `overall`, oldest first."),
});
export type HomeTrend = z.infer<typeof homeTrendSchema>;

const homeSchema = z.object({
  activeGoals: z.int(),
  sessionsThisWeek: z.int().describe("From the child's `weekStartDay`, in the child's time zone."),
  weekEndsAt: instantSchema.describe("When `sessionsThisWeek` goes out of date."),
  aboutMe: aboutMeSchema.nullable().default(null).describe("Null until a parent has written it."),
  latestPost: postSchema.nullable(),
  trends: z.array(homeTrendSchema).describe("The active goals over the last 4 weeks."),
  nextSteps: z
    .array(nextStepsSchema)
    .describe("Each therapist's latest next steps that the caller may read."),
  lastOwnSession: z
    .object({ goalIds: z.array(idField), locationType: locationTypeSchema, durationMin: z.int() })
    .nullable()
    .describe("The choices in the caller's own latest session."),
});
export type Home = z.infer<typeof homeSchema>;

export const homeEndpoints = {
  getHome: {
    method: "GET",
    path: "/children/:id/home",
    summary: "Summarises a child's record as the caller may see it.",
    cache: { mode: "prefetched", priority: 75 },
    response: homeSchema,
  },
} as const satisfies Record<string, Endpoint>;
