import { z } from "zod";
import { LIMITS } from "../limits";
import { encodeMessage } from "../locales";
import type { Endpoint } from "./endpoint";
import { errorBodySchema } from "./errors";
import {
  createTextField,
  idField,
  instantSchema,
  nextCursorSchema,
  optionalIdField,
  pageQuerySchema,
  replaceBlank,
  unreadableSchema,
} from "./fields";
import { fileIdsSchema } from "./fileIds";
import { measureTypeSchema } from "./goals";
import { locationTypeSchema, stepResultSchema } from "./sessionInput";

const entrySummarySchema = z.object({
  id: idField,
  sessionId: idField,
  goalId: idField,
  value: z.number(),
  trials: z.object({ independent: z.int(), prompted: z.int(), missed: z.int() }).nullable(),
  stepResults: z.array(stepResultSchema).optional(),
  observedMinutes: z.int().optional(),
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
  groupId: idField.optional().describe("For the author only."),
  editCount: z.int().optional().describe("How often it was edited, if at all. For the author only."),
  hasHiddenEntries: z
    .boolean()
    .optional()
    .describe("True, for the author only, if some entries are outside their areas. They cannot delete it."),
  unreadable: unreadableSchema,
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

const MAX_PREVIEWED_ENTRIES = 3;

/** The entries that a row of the list shows. `goalId` is the list's filter. */
export function selectPreviewedEntries<Entry extends { goalId: string }>(
  entries: Entry[],
  goalId?: string,
): Entry[] {
  return goalId
    ? entries.filter((entry) => entry.goalId === goalId)
    : entries.slice(0, MAX_PREVIEWED_ENTRIES);
}

/** What a row of the list shows of a session. */
const compactSessionSchema = sessionSummarySchema
  .pick({
    id: true,
    authorId: true,
    authorName: true,
    startedAt: true,
    durationMin: true,
    locationType: true,
    whatHappened: true,
    voided: true,
    unreadable: true,
  })
  .extend({
    entries: z.array(entrySummarySchema.pick({ goalId: true, value: true, trials: true, voided: true })),
    entryCount: z.int(),
  });
export type CompactSession = z.infer<typeof compactSessionSchema>;

export const sessionSchema = sessionSummarySchema.extend({
  entries: z.array(goalEntrySchema),
  addenda: z.array(addendumSchema),
  fileIds: fileIdsSchema,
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
  body: createTextField("fields.note", { min: 1, max: LIMITS.longText }),
  voidEntryIds: replaceBlank(
    z
      .array(idField, encodeMessage("validation.entryList"))
      .max(
        LIMITS.entriesPerSession,
        encodeMessage("validation.tooManyVoidedEntries", { max: LIMITS.entriesPerSession }),
      ),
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
        .array(z.unknown(), encodeMessage("validation.sessionList"))
        .max(
          LIMITS.sessionsPerBatch,
          encodeMessage("validation.tooManySessions", { max: LIMITS.sessionsPerBatch }),
        ),
    }),
    response: z.object({ results: z.array(syncResultSchema) }),
  },
  listSessions: {
    method: "GET",
    path: "/children/:id/sessions",
    summary:
      "Lists the sessions that the caller may see, newest first, without entry notes and addenda. A page of long sessions can be shorter than `limit`. With `view=compact` each has only what a row of the list shows: the start of `whatHappened`, and the first three of its `entryCount` entries, or the one for `goalId`.",
    cache: { mode: "stored" },
    query: sessionListQuerySchema.extend({ view: z.enum(["full", "compact"]).optional() }),
    response: z.object({
      sessions: z.array(z.union([sessionSummarySchema, compactSessionSchema])),
      nextCursor: nextCursorSchema,
    }),
  },
  listSessionDetails: {
    method: "GET",
    path: "/children/:id/session-details",
    summary: "Lists the same sessions with their entry notes and addenda.",
    cache: { mode: "prefetched", priority: 40 },
    query: sessionListQuerySchema,
    response: z.object({ sessions: z.array(sessionSchema), nextCursor: nextCursorSchema }),
  },
  listSessionAuthors: {
    method: "GET",
    path: "/children/:id/session-authors",
    summary: "Lists the authors of the sessions that the caller may see.",
    cache: { mode: "stored" },
    response: z.object({ authors: z.array(sessionAuthorSchema) }),
  },
  getSession: {
    method: "GET",
    path: "/sessions/:id",
    summary: "Returns one session.",
    cache: { mode: "stored" },
    response: z.object({ session: sessionSchema }),
  },
  listSessionVersions: {
    method: "GET",
    path: "/sessions/:id/versions",
    summary:
      "Lists the versions of a session that edits replaced, newest first. For the author, and empty once the session has locked. To restore one, sync it as an edit.",
    cache: { mode: "stored" },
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
