import { z } from "zod";
import { LIMITS } from "../limits";
import { countTrials, matchesTrials } from "../rules/trials";
import type { Endpoint } from "./endpoint";
import { errorBodySchema } from "./errors";
import {
  createInstantField,
  createIntegerField,
  createNumberField,
  createTextField,
  idField,
  instantSchema,
  nextCursorSchema,
  optionalIdField,
  pageQuerySchema,
  replaceBlank,
  unreadableSchema,
} from "./fields";
import { measureTypeSchema } from "./goals";

export const locationTypeSchema = z.enum(
  ["clinic", "home", "school", "online"],
  "Choose where the session took place.",
);
export type LocationType = z.infer<typeof locationTypeSchema>;

export const trialsSchema = z.object({
  independent: createIntegerField("Independent trials", 0, LIMITS.trialsPerEntry),
  prompted: createIntegerField("Prompted trials", 0, LIMITS.trialsPerEntry),
  missed: createIntegerField("Missed trials", 0, LIMITS.trialsPerEntry),
});
export type Trials = z.output<typeof trialsSchema>;

export const entryInputSchema = z
  .object({
    id: idField,
    goalId: idField,
    value: createNumberField("Value"),
    note: replaceBlank(createTextField("Goal note", { max: LIMITS.shortText }), "").default(""),
    measureType: replaceBlank(measureTypeSchema.optional(), undefined).describe(
      "The entry is refused if the goal's type differs.",
    ),
    trials: trialsSchema.nullable().default(null),
  })
  .superRefine(({ trials, value }, context) => {
    if (!trials) return;
    if (countTrials(trials) === 0) {
      context.addIssue({ code: "custom", path: ["trials"], message: "A tally needs at least one trial." });
    } else if (!matchesTrials(value, trials)) {
      context.addIssue({ code: "custom", path: ["value"], message: "The value does not match the tally." });
    }
  });
export type EntryInput = z.output<typeof entryInputSchema>;

const revisionKeySchema = z.object({
  id: idField,
  childId: idField,
  updatedAt: createInstantField("Time of the change"),
});

function hasDistinctValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

export const sessionUpsertSchema = revisionKeySchema.extend({
  deleted: z.literal(false).optional(),
  startedAt: createInstantField("Start"),
  durationMin: createIntegerField("Duration in minutes", 1, LIMITS.durationMinutes),
  locationType: locationTypeSchema,
  whatHappened: replaceBlank(createTextField("What happened", { max: LIMITS.longText }), "").default(""),
  rating: createIntegerField("Overall rating", 1, 5),
  nextSteps: replaceBlank(createTextField("Next steps", { max: LIMITS.longText }), "").default(""),
  orgId: replaceBlank(idField.nullable(), null)
    .default(null)
    .describe(
      "An organisation that assigns the author now, or did on the session's day. Null means the one that did on that day (refused if several did), or in an edit the stored one.",
    ),
  isPrivate: replaceBlank(z.boolean("Private must be true or false.").optional(), undefined).describe(
    "Credits no organisation, whatever `orgId` is.",
  ),
  entries: z
    .array(entryInputSchema, "Entries must be a list.")
    .max(LIMITS.entriesPerSession, `A session can have up to ${LIMITS.entriesPerSession} entries.`)
    .refine(
      (entries) => hasDistinctValues(entries.map((entry) => entry.goalId)),
      "A session takes one entry per goal.",
    )
    .refine((entries) => hasDistinctValues(entries.map((entry) => entry.id)), "Each entry needs its own id.")
    .default([]),
});
export type SessionUpsert = z.output<typeof sessionUpsertSchema>;

const sessionDeletionSchema = revisionKeySchema.extend({ deleted: z.literal(true) });
export type SessionDeletion = z.output<typeof sessionDeletionSchema>;

/** One item of a sync batch. */
export const sessionRevisionSchema = z.discriminatedUnion(
  "deleted",
  [sessionUpsertSchema, sessionDeletionSchema],
  "This session could not be read.",
);
export type SessionRevision = z.output<typeof sessionRevisionSchema>;

const entrySummarySchema = z.object({
  id: idField,
  sessionId: idField,
  goalId: idField,
  value: z.number(),
  trials: z.object({ independent: z.int(), prompted: z.int(), missed: z.int() }).nullable(),
  voided: z.boolean().describe("Marked as entered in error."),
});
export type EntrySummary = z.infer<typeof entrySummarySchema>;

export const goalEntrySchema = entrySummarySchema.extend({ note: z.string() });
export type GoalEntry = z.infer<typeof goalEntrySchema>;

export const addendumSchema = z.object({
  id: idField,
  sessionId: idField,
  authorId: idField.nullable(),
  authorName: z.string(),
  body: z.string(),
  voidEntryIds: z.array(idField),
  voidSession: z.boolean(),
  createdAt: instantSchema,
  unreadable: unreadableSchema,
});
export type Addendum = z.infer<typeof addendumSchema>;

/** A session as lists return it: without entry notes and addenda. */
export const sessionSummarySchema = z.object({
  id: idField,
  childId: idField,
  authorId: idField.nullable(),
  authorName: z.string(),
  orgId: idField.nullable(),
  startedAt: instantSchema,
  durationMin: z.int(),
  locationType: locationTypeSchema,
  textShared: z
    .boolean()
    .describe("False when `whatHappened`, `nextSteps`, `rating` and addenda are withheld."),
  whatHappened: z.string().nullable(),
  nextSteps: z.string().nullable(),
  rating: z.int().nullable(),
  voided: z.boolean().describe("Marked as entered in error; counts toward no total."),
  lockedAt: instantSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  entries: z.array(entrySummarySchema),
  editCount: z.int().optional().describe("How often it was edited, if at all. For the author only."),
  hasHiddenEntries: z
    .boolean()
    .optional()
    .describe("True, for the author only, if some entries are outside their areas. They cannot delete it."),
  unreadable: unreadableSchema,
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

export const sessionSchema = sessionSummarySchema.extend({
  entries: z.array(goalEntrySchema),
  addenda: z.array(addendumSchema),
});
export type Session = z.infer<typeof sessionSchema>;

/** A session as it was before an edit replaced it. */
export const sessionVersionSchema = sessionSummarySchema
  .pick({ orgId: true, startedAt: true, durationMin: true, locationType: true, updatedAt: true })
  .extend({
    versionNumber: z.int().describe("1 for the session as it was first saved."),
    whatHappened: z.string(),
    nextSteps: z.string(),
    rating: z.int(),
    entries: z.array(goalEntrySchema.extend({ measureType: measureTypeSchema })),
    unreadable: unreadableSchema,
  });
export type SessionVersion = z.infer<typeof sessionVersionSchema>;

export const syncResultSchema = z.object({
  id: z.string().nullable(),
  status: z.enum(["synced", "superseded", "refused"]),
  session: sessionSchema.optional().describe("The stored session; absent when it is deleted or was refused."),
  sessionOmitted: z
    .boolean()
    .optional()
    .describe("True if `session` exists but was left out because the response is full."),
  error: errorBodySchema.optional().describe("Why it was refused, or that a deletion superseded it."),
});
export type SyncResult = z.infer<typeof syncResultSchema>;

const sessionListQuerySchema = pageQuerySchema.extend({
  goalId: idField.optional(),
  authorId: idField.optional(),
});
export type SessionListQuery = z.output<typeof sessionListQuerySchema>;

export const newAddendumSchema = z.object({
  id: optionalIdField,
  body: createTextField("Note", { min: 1, max: LIMITS.longText }),
  voidEntryIds: replaceBlank(
    z
      .array(idField, "Entries must be a list.")
      .max(LIMITS.entriesPerSession, `A session has up to ${LIMITS.entriesPerSession} entries.`),
    [],
  ).default([]),
  voidSession: z.boolean().default(false),
});
export type NewAddendum = z.output<typeof newAddendumSchema>;

const sessionAuthorSchema = z.object({ id: idField, displayName: z.string() });
export type SessionAuthor = z.infer<typeof sessionAuthorSchema>;

export const nextStepsSchema = z.object({
  sessionId: idField,
  authorId: idField.nullable(),
  authorName: z.string(),
  startedAt: instantSchema,
  nextSteps: z.string(),
  goalIds: z.array(idField).describe("The goals that were worked on in that session."),
});
export type NextSteps = z.infer<typeof nextStepsSchema>;

export const sessionEndpoints = {
  syncSessions: {
    method: "POST",
    path: "/sessions/sync",
    summary:
      "Creates, edits and deletes sessions. Each item is validated and answered on its own, in the order sent. An edit replaces the whole session, but an entry without `note` keeps its note.",
    body: z.object({
      sessions: z
        .array(z.unknown(), "Sessions must be a list.")
        .max(LIMITS.sessionsPerBatch, `A batch can have up to ${LIMITS.sessionsPerBatch} sessions.`),
    }),
    response: z.object({ results: z.array(syncResultSchema) }),
  },
  listSessions: {
    method: "GET",
    path: "/children/:id/sessions",
    summary:
      "Lists the sessions that the caller may see, newest first, without entry notes and addenda. A page of long sessions can be shorter than `limit`.",
    query: sessionListQuerySchema,
    response: z.object({ sessions: z.array(sessionSummarySchema), nextCursor: nextCursorSchema }),
  },
  listSessionDetails: {
    method: "GET",
    path: "/children/:id/session-details",
    summary: "Lists the same sessions with their entry notes and addenda.",
    query: sessionListQuerySchema,
    response: z.object({ sessions: z.array(sessionSchema), nextCursor: nextCursorSchema }),
  },
  listSessionAuthors: {
    method: "GET",
    path: "/children/:id/session-authors",
    summary: "Lists the authors of the sessions that the caller may see.",
    response: z.object({ authors: z.array(sessionAuthorSchema) }),
  },
  getSession: {
    method: "GET",
    path: "/sessions/:id",
    summary: "Returns one session.",
    response: z.object({ session: sessionSchema }),
  },
  listSessionVersions: {
    method: "GET",
    path: "/sessions/:id/versions",
    summary:
      "Lists the versions of a session that edits replaced, newest first. For the author, and empty once the session has locked. To restore one, sync it as an edit.",
    query: pageQuerySchema,
    response: z.object({ versions: z.array(sessionVersionSchema), nextCursor: nextCursorSchema }),
  },
  createAddendum: {
    method: "POST",
    path: "/sessions/:id/addenda",
    summary:
      "Appends a dated note to a locked session, and can mark entries or the whole session as entered in error. For the author, or the owner once the author has left.",
    body: newAddendumSchema,
    response: z.object({ addendum: addendumSchema }),
    status: 201,
  },
} as const satisfies Record<string, Endpoint>;
