import { z } from "zod";
import { encodeMessage } from "../locales";
import type { Endpoint } from "./endpoint";
import { createInstantField, idField, instantSchema, pageQuerySchema, replaceBlank } from "./fields";
import { practiceSchema } from "./practices";

export const activityKindSchema = z.enum([
  "session",
  "post",
  "goal-set",
  "goal-achieved",
  "note",
  "import",
  "access-request",
  "review-request",
]);
export type ActivityKind = z.infer<typeof activityKindSchema>;

const activityItemSchema = z.object({
  kind: activityKindSchema,
  id: idField.describe("The id of the record that the item is about."),
  childId: idField,
  actorName: z.string(),
  arrivedAt: instantSchema.describe("When it reached the server, which can be long after it happened."),
  isUnread: z.boolean(),
  awaitsAnswer: z.boolean().describe("True of a request, which is listed first until it is answered."),
  excerpt: z.string().describe("The start of the record's text, or empty."),
  variant: z.string().optional().describe("A note's `kind`."),
});
export type ActivityItem = z.infer<typeof activityItemSchema>;

const activitySchema = z.object({
  items: z.array(activityItemSchema),
  hasMore: z.boolean().describe("True if `limit` left items out. Read ones are left out first."),
  practices: z
    .array(practiceSchema)
    .describe("The running practices of children whose therapist the caller is not."),
});
export type Activity = z.infer<typeof activitySchema>;

/** The topic of a seen mark that covers every kind. */
export const ALL_TOPICS = "all";

const seenMarkSchema = z.object({
  through: replaceBlank(createInstantField("fields.through").optional(), undefined),
  topic: z
    .union([z.literal(ALL_TOPICS), activityKindSchema, idField], encodeMessage("activity.errors.topic"))
    .default(ALL_TOPICS)
    .meta({ title: "string", description: "`all`, an item's `kind`, or an item's `id`." }),
});
export type NewSeenMark = z.output<typeof seenMarkSchema>;
export type SeenMark = Required<NewSeenMark> & { childId: string };

export const activityEndpoints = {
  listActivity: {
    method: "GET",
    path: "/activity",
    summary:
      "Lists what others added for the caller's children in the last 30 days, newest first, after the requests that await the caller's answer.",
    cache: { mode: "prefetched", priority: 65, isDateIndependent: true },
    query: pageQuerySchema.pick({ limit: true }),
    response: activitySchema,
  },
  markSeen: {
    method: "POST",
    path: "/children/:id/seen",
    summary:
      "Marks as read what arrived up to `through` (by default, everything), for unread counts and digests. A mark never moves back.",
    body: seenMarkSchema,
  },
} as const satisfies Record<string, Endpoint>;
