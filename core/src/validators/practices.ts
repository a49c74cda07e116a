import { z } from "zod";
import { LIMITS } from "../limits";
import { encodeMessage } from "../locales";
import { createChangesSchema } from "./changes";
import type { Endpoint } from "./endpoint";
import {
  createInstantField,
  createIntegerField,
  createLineField,
  createTextField,
  idField,
  instantSchema,
  replaceBlank,
  unreadableSchema,
} from "./fields";
import { fileIdsField, fileIdsSchema } from "./fileIds";

export const checkInOutcomeSchema = z.enum(["done", "too-hard"], encodeMessage("practices.errors.outcome"));
export type CheckInOutcome = z.infer<typeof checkInOutcomeSchema>;

const checkInSchema = z.object({
  id: idField,
  authorId: idField.nullable(),
  authorName: z.string(),
  occurredAt: instantSchema,
  outcome: checkInOutcomeSchema,
  comment: z.string(),
  unreadable: unreadableSchema,
});
export type CheckIn = z.infer<typeof checkInSchema>;

export const practiceSchema = z.object({
  id: idField,
  childId: idField,
  goalId: idField,
  authorId: idField.nullable(),
  authorName: z.string(),
  title: z.string(),
  instructions: z.string(),
  link: z.string().describe("An http or https address, or empty."),
  fileIds: fileIdsSchema,
  timesPerWeek: z.int(),
  createdAt: instantSchema,
  endedAt: instantSchema.nullable(),
  doneThisWeek: z.int().describe("`done` check-ins by anyone, in the child's week."),
  checkIns: z.array(checkInSchema).describe("Those of today and the seven days before, oldest first."),
  unreadable: unreadableSchema,
});
export type Practice = z.infer<typeof practiceSchema>;

const SCHEME_PATTERN = /^[a-z][a-z\d+-]*:/i;
const webAddressSchema = z.httpUrl().regex(/^\S+$/);

/** People leave out the scheme, and keyboards capitalise it, which Android does not open. */
function normalizeLink(text: string): string {
  if (text === "") return text;
  return SCHEME_PATTERN.test(text)
    ? text.replace(SCHEME_PATTERN, (scheme) => scheme.toLowerCase())
    : `https://${text}`;
}

const linkField = createTextField("practices.fields.link", { max: LIMITS.link })
  .overwrite(normalizeLink)
  .refine(
    (link) => link === "" || webAddressSchema.safeParse(link).success,
    encodeMessage("practices.errors.link"),
  );

export const practiceFieldsSchema = z.object({
  title: createLineField("practices.fields.title", { min: 1, max: LIMITS.goalTitleMax }),
  instructions: replaceBlank(createTextField("practices.fields.instructions", { max: LIMITS.shortText }), ""),
  link: replaceBlank(linkField, ""),
  timesPerWeek: createIntegerField("practices.fields.timesPerWeek", 1, LIMITS.practiceTimesPerWeek),
});
export type PracticeFields = z.output<typeof practiceFieldsSchema>;

const newPracticeSchema = practiceFieldsSchema.extend({
  id: idField,
  goalId: idField,
  instructions: practiceFieldsSchema.shape.instructions.default(""),
  link: practiceFieldsSchema.shape.link.default(""),
  fileIds: fileIdsField,
});
export type NewPractice = z.output<typeof newPracticeSchema>;

const practiceChangesSchema = createChangesSchema(
  practiceFieldsSchema.extend({
    isEnded: z.boolean(encodeMessage("practices.errors.isEnded")),
    fileIds: fileIdsField,
  }),
);
export type PracticeChanges = z.output<typeof practiceChangesSchema>;

export const checkInCommentSchema = z.object({
  comment: replaceBlank(createTextField("practices.fields.comment", { max: LIMITS.checkInComment }), ""),
});

const newCheckInSchema = checkInCommentSchema.partial().extend({
  id: idField,
  occurredAt: createInstantField("practices.fields.occurredAt"),
  outcome: checkInOutcomeSchema,
});
export type NewCheckIn = z.output<typeof newCheckInSchema>;

const practiceResponseSchema = z.object({ practice: practiceSchema });

export const practiceEndpoints = {
  listPractices: {
    method: "GET",
    path: "/children/:id/practices",
    summary: "Lists the practices of the goals that the caller can see, ended ones included, oldest first.",
    cache: { mode: "prefetched", priority: 55, isDateIndependent: true },
    response: z.object({ practices: z.array(practiceSchema) }),
  },
  createPractice: {
    method: "POST",
    path: "/children/:id/practices",
    summary: "Gives a goal a home practice. For a parent or therapist who may log that goal.",
    body: newPracticeSchema,
    response: practiceResponseSchema,
    status: 201,
  },
  updatePractice: {
    method: "PATCH",
    path: "/practices/:id",
    summary: "Edits, ends or resumes a practice. For a parent or therapist who may log its goal.",
    body: practiceChangesSchema,
    response: practiceResponseSchema,
  },
  deletePractice: {
    method: "DELETE",
    path: "/practices/:id",
    summary: "Erases a practice and its check-ins, for its author or the owner. A retry succeeds.",
  },
  createCheckIn: {
    method: "POST",
    path: "/practices/:id/check-ins",
    summary:
      "Records that a practice was done or was too hard. It is no goal entry. Repeating the `id` changes only `comment`.",
    body: newCheckInSchema,
    response: practiceResponseSchema,
    status: 201,
  },
  deleteCheckIn: {
    method: "DELETE",
    path: "/practices/:id/check-ins/:checkInId",
    summary: "Undoes a check-in, for its author or the owner, even before it arrives. A retry succeeds.",
  },
} as const satisfies Record<string, Endpoint>;
