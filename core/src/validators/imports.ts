import { z } from "zod";
import { LIMITS } from "../limits";
import { encodeMessage } from "../locales";
import type { Endpoint } from "./endpoint";
import {
  createDateField,
  createIntegerField,
  createNumberField,
  dateSchema,
  idField,
  instantSchema,
} from "./fields";
import { newGoalSchema } from "./goals";

/** Phones label a CSV file with almost any of these. The server tells the formats apart by their content. */
export const SHEET_MEDIA_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/plain",
  "application/octet-stream",
  "application/vnd.ms-excel",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
] as const;

/** An index keeps names out of the URL. */
const selectionSchema = z
  .string()
  .regex(/^(all|\d{1,6})$/)
  .describe("`all`, or the value of one option.");

/** Each field answers the question whose `code` is its name. */
const sheetAnswersSchema = z
  .object({
    part: selectionSchema,
    child: selectionSchema,
    blanks: z.enum(["repeat", "skip"]),
    monthNumber: z.enum(["day", "year"]),
    months: z.enum(["first-day", "skip"]),
    dateOrder: z.enum(["dmy", "mdy", "ymd"]),
    year: z.string().regex(/^(19|20)\d\d$/),
    firstDate: createDateField("fields.startDate"),
    lastDate: createDateField("fields.endDate"),
    decimalMark: z.enum(["point", "comma"]),
    clock: z.enum(["minutes", "hours"]),
    fractions: z.enum(["percent", "as-written"]),
  })
  .partial();
export type SheetAnswers = z.output<typeof sheetAnswersSchema>;

const sheetQuestionSchema = z.object({
  code: sheetAnswersSchema.keyof().describe("The query parameter that answers it."),
  message: z.string(),
  options: z
    .array(z.object({ value: z.string(), label: z.string() }))
    .describe("Empty if the answer is a date."),
});
export type SheetQuestion = z.infer<typeof sheetQuestionSchema>;

const sheetEntrySchema = z.object({
  date: dateSchema,
  column: z.string(),
  value: z.number(),
  cell: z.string(),
  unit: z.enum(["percent", "seconds", "minutes", "hours"]).optional(),
  ratio: z.object({ count: z.number(), outOf: z.number() }).optional(),
  observedMinutes: z.int().optional(),
});
export type SheetEntry = z.infer<typeof sheetEntrySchema>;

const sheetColumnSchema = z.object({
  name: z.string(),
  goalTitle: z.string(),
  holdsTotals: z.boolean().optional(),
});
export type SheetColumn = z.infer<typeof sheetColumnSchema>;

const sheetProblemSchema = z.object({
  row: z.int(),
  column: z.string(),
  cell: z.string(),
  message: z.string(),
});
export type SheetProblem = z.infer<typeof sheetProblemSchema>;

const sheetPreviewSchema = z.object({
  entries: z
    .array(sheetEntrySchema)
    .describe("Oldest first. `8/10` is 80 percent with its `ratio`, and `5 min` is 300 seconds."),
  columns: z.array(sheetColumnSchema).describe("Each `column` of `entries`, in the sheet's order."),
  problems: z.array(sheetProblemSchema).describe("Cells that could not be read. Rows count from 1."),
  omissions: z.array(z.string()).describe("What holds no results, such as a column of notes."),
  questions: z.array(sheetQuestionSchema).describe("A cell that needs an answer is not yet in `entries`."),
  answeredQuestions: z.array(sheetQuestionSchema),
});
export type SheetPreview = z.infer<typeof sheetPreviewSchema>;

const importEntrySchema = z.object({
  date: createDateField("imports.fields.date"),
  goalId: idField,
  value: createNumberField("fields.value"),
  observedMinutes: createIntegerField("fields.observedMinutes", 1, LIMITS.durationMinutes).optional(),
});
export type ImportEntry = z.output<typeof importEntrySchema>;

const newImportSchema = z.object({
  id: idField,
  // The length is checked first, so that an oversized list is refused without validating its items.
  entries: z
    .array(
      z.unknown().meta({ title: "{ date: date, goalId: uuid, value: number, observedMinutes?: integer }" }),
    )
    .min(1, encodeMessage("imports.errors.noEntries"))
    .max(
      LIMITS.entriesPerImport,
      encodeMessage("imports.errors.tooManyEntries", { max: LIMITS.entriesPerImport }),
    )
    .pipe(z.array(importEntrySchema)),
  newGoals: z
    .array(z.unknown().meta({ title: "object" }))
    .max(LIMITS.goalsPerChild, encodeMessage("imports.errors.tooManyGoals", { max: LIMITS.goalsPerChild }))
    .pipe(z.array(newGoalSchema.safeExtend({ id: idField })))
    .default([])
    .describe("Goals to add with the entries, each as for `POST /children/:id/goals`, with its `id`."),
});
export type NewImport = z.output<typeof newImportSchema>;

const importSchema = z.object({
  id: idField,
  authorName: z.string(),
  createdAt: instantSchema,
  entryCount: z.int(),
  goals: z.array(
    z.object({ goalId: idField, entryCount: z.int(), firstDate: dateSchema, lastDate: dateSchema }),
  ),
  canUndo: z.boolean(),
});
export type Import = z.infer<typeof importSchema>;

const importOutcomeSchema = importSchema.extend({
  skipped: z.array(z.object({ date: dateSchema, goalId: idField, value: z.number() })),
});
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;

export const importEndpoints = {
  previewImport: {
    method: "POST",
    path: "/children/:id/imports/preview",
    summary:
      "Reads a CSV or .xlsx file, and stores nothing. The query answers the questions of an earlier preview.",
    query: sheetAnswersSchema,
    upload: { maxBytes: LIMITS.importBytes, permission: "logSession", mediaTypes: SHEET_MEDIA_TYPES },
    response: sheetPreviewSchema,
  },
  createImport: {
    method: "POST",
    path: "/children/:id/imports",
    summary:
      "Adds entries that belong to no session, all or none. Those that the record already holds are returned as `skipped`.",
    body: newImportSchema,
    upload: { maxBytes: LIMITS.importBytes, permission: "logSession" },
    status: 201,
    response: z.object({ import: importOutcomeSchema }),
  },
  listImports: {
    method: "GET",
    path: "/children/:id/imports",
    summary: "Lists the child's imports, newest first, as far as they are in the caller's areas.",
    cache: { mode: "stored" },
    response: z.object({ imports: z.array(importSchema) }),
  },
  undoImport: {
    method: "DELETE",
    path: "/imports/:id",
    summary: "Deletes every entry of an import. For the member who made it, and the owner.",
  },
} as const satisfies Record<string, Endpoint>;
