import { z } from "zod";
import { LIMITS } from "../limits";
import { encodeMessage } from "../locales";
import { createChangesSchema } from "./changes";
import type { Endpoint } from "./endpoint";
import {
  areaKeyField,
  createDateField,
  createInstantField,
  createIntegerField,
  createTextField,
  dateSchema,
  idField,
  instantSchema,
  nextCursorSchema,
  pageQuerySchema,
  replaceBlank,
  unreadableSchema,
} from "./fields";
import { fileIdsField, fileIdsSchema } from "./fileIds";

export const noteKindSchema = z.enum(
  ["win", "change", "incident", "general"],
  encodeMessage("notes.validation.kind"),
);
export type NoteKind = z.infer<typeof noteKindSchema>;

export const audienceSchema = z.enum(
  ["circle", "area", "parents"],
  encodeMessage("notes.validation.audience"),
);
export type Audience = z.infer<typeof audienceSchema>;

const CHOICE_MESSAGE = encodeMessage("notes.validation.choice");

export const incidentPlaceSchema = z.enum(["home", "school", "clinic", "out", "travelling"], CHOICE_MESSAGE);
export const antecedentSchema = z.enum(
  ["demand", "refusal", "transition", "waiting", "sensory", "tired", "hungry", "unwell", "unknown"],
  CHOICE_MESSAGE,
);
export const behaviourSchema = z.enum(
  ["crying", "hitting", "biting", "selfInjury", "throwing", "runningOff", "shutdown"],
  CHOICE_MESSAGE,
);
export const consequenceSchema = z.enum(
  ["comfort", "break", "distraction", "requestMet", "taskStopped", "settledAlone"],
  CHOICE_MESSAGE,
);
export const timeOfDaySchema = z.enum(["morning", "afternoon", "evening", "night"]);
export type TimeOfDay = z.infer<typeof timeOfDaySchema>;

/** A set of choices, in the order of `schema`, so that equal sets are equal arrays. */
function createChoicesField<Schema extends z.ZodEnum>(schema: Schema): z.ZodDefault<z.ZodArray<Schema>> {
  return z
    .array(schema, CHOICE_MESSAGE)
    .max(schema.options.length, CHOICE_MESSAGE)
    .overwrite((choices) => (schema.options as typeof choices).filter((option) => choices.includes(option)))
    .default([]);
}

const incidentSchema = z.object(
  {
    antecedents: createChoicesField(antecedentSchema),
    behaviours: createChoicesField(behaviourSchema),
    consequences: createChoicesField(consequenceSchema),
    durationMin: replaceBlank(
      createIntegerField("fields.duration", 1, LIMITS.durationMinutes).nullable(),
      null,
    ).default(null),
    place: incidentPlaceSchema.nullable().default(null),
  },
  CHOICE_MESSAGE,
);
export type Incident = z.output<typeof incidentSchema>;

const editableFieldsSchema = z.object({
  kind: noteKindSchema,
  body: createTextField("fields.note", { max: LIMITS.shortText }),
  occurredAt: createInstantField("notes.fields.occurredAt"),
  audience: audienceSchema,
  areaKey: replaceBlank(areaKeyField.nullable(), null).describe("Kept only if `audience` is `area`."),
  incident: incidentSchema.nullable().describe("Kept only if `kind` is `incident`."),
});
export type NoteFields = z.output<typeof editableFieldsSchema>;

export const NOTE_FIELD_NAMES = editableFieldsSchema.keyof().options;

function hasIncidentDetails({ kind, incident }: NoteFields): boolean {
  return (
    kind === "incident" &&
    Object.values(incident ?? {})
      .flat()
      .some(Boolean)
  );
}

function checkNoteFields(fields: NoteFields, context: z.RefinementCtx): void {
  if (!fields.body && !hasIncidentDetails(fields))
    context.addIssue({ code: "custom", path: ["body"], message: encodeMessage("notes.validation.body") });
  if (fields.audience === "area" && !fields.areaKey)
    context.addIssue({ code: "custom", path: ["areaKey"], message: encodeMessage("validation.chooseArea") });
}

function clearUnusedFields<Fields extends NoteFields>(fields: Fields): Fields {
  return {
    ...fields,
    areaKey: fields.audience === "area" ? fields.areaKey : null,
    incident: hasIncidentDetails(fields) ? fields.incident : null,
  };
}

/** A whole note, as its form holds it or as it is after a PATCH. */
export const noteFieldsSchema = editableFieldsSchema
  .superRefine(checkNoteFields)
  .overwrite(clearUnusedFields);

const newNoteSchema = z
  .object({
    id: idField,
    ...editableFieldsSchema.shape,
    body: editableFieldsSchema.shape.body.default("").describe("May be empty only with `incident`."),
    areaKey: editableFieldsSchema.shape.areaKey.default(null),
    incident: editableFieldsSchema.shape.incident.default(null),
    fileIds: fileIdsField,
  })
  .superRefine(checkNoteFields)
  .overwrite(clearUnusedFields);
export type NewNote = z.output<typeof newNoteSchema>;

const noteChangesSchema = createChangesSchema(editableFieldsSchema.extend({ fileIds: fileIdsField }));
export type NoteChanges = z.output<typeof noteChangesSchema>;

export const noteSchema = z.object({
  id: idField,
  childId: idField,
  authorId: idField.nullable().describe("Null once the author's account is purged."),
  authorName: z.string(),
  kind: noteKindSchema,
  body: z.string(),
  occurredAt: instantSchema,
  audience: audienceSchema,
  areaKey: z.string().nullable(),
  incident: incidentSchema.extend({ durationMin: z.int().nullable() }).nullable(),
  fileIds: fileIdsSchema,
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
  deletedAt: instantSchema.nullable().describe("Null in lists. A deleted note has no content."),
  unreadable: unreadableSchema,
});
export type Note = z.infer<typeof noteSchema>;

const typicalValueSchema = z.object({ value: z.number(), entryCount: z.int() });

/** A note of the kind `change`, as one goal's chart shows it. */
export const changeMarkSchema = z.object({
  noteId: idField,
  occurredAt: instantSchema,
  label: z.string().describe("The start of the note's text."),
  comparison: z
    .object({ before: typicalValueSchema, after: typicalValueSchema })
    .nullable()
    .describe("The medians of the nearest entries on each side. Null with fewer than 3 on either."),
});
export type ChangeMark = z.infer<typeof changeMarkSchema>;

const noteListQuerySchema = pageQuerySchema.extend({
  kind: noteKindSchema.optional(),
  audience: audienceSchema.optional(),
  from: createDateField("fields.startDate").optional(),
  to: createDateField("fields.endDate").optional(),
});
export type NoteListQuery = z.output<typeof noteListQuerySchema>;

const notePageSchema = z.object({ notes: z.array(noteSchema), nextCursor: nextCursorSchema });
export type NotePage = z.infer<typeof notePageSchema>;

export const incidentWindowSchema = z.enum(["4w", "3m"], encodeMessage("notes.validation.window"));
export type IncidentWindow = z.infer<typeof incidentWindowSchema>;

const incidentSummarySchema = z.object({
  period: z.object({ from: dateSchema, to: dateSchema }),
  total: z.int(),
  byTimeOfDay: z.array(z.object({ key: timeOfDaySchema, count: z.int() })),
  byPlace: z.array(z.object({ key: incidentPlaceSchema, count: z.int() })),
  byAntecedent: z.array(z.object({ key: antecedentSchema, count: z.int() })),
});
export type IncidentSummary = z.infer<typeof incidentSummarySchema>;

const noteResponseSchema = z.object({ note: noteSchema });

export const noteEndpoints = {
  listNotes: {
    method: "GET",
    path: "/children/:id/notes",
    summary: "Lists the notes whose audience includes the caller, latest `occurredAt` first.",
    cache: { mode: "stored", isRefreshed: true },
    query: noteListQuerySchema,
    response: notePageSchema,
  },
  createNote: {
    method: "POST",
    path: "/children/:id/notes",
    summary:
      "Adds a note. A retry with the same `id` replaces it, unless it has since been edited or deleted.",
    body: newNoteSchema,
    response: noteResponseSchema,
    status: 201,
  },
  getNote: {
    method: "GET",
    path: "/notes/:id",
    summary: "Returns one note.",
    cache: { mode: "stored" },
    response: noteResponseSchema,
  },
  updateNote: {
    method: "PATCH",
    path: "/notes/:id",
    summary: "Edits a note. Author only.",
    body: noteChangesSchema,
    response: noteResponseSchema,
  },
  deleteNote: {
    method: "DELETE",
    path: "/notes/:id",
    summary:
      "Erases a note, for its author or the owner. A retry succeeds. With `childId`, it also withdraws a note that has not arrived yet.",
    query: z.object({ childId: idField.optional() }),
  },
  getIncidentSummary: {
    method: "GET",
    path: "/children/:id/incident-summary",
    summary:
      "Counts the hard moments that the caller may read, by time of day in the child's zone, place and what came before.",
    cache: { mode: "stored", isRefreshed: true },
    query: z.object({ window: incidentWindowSchema.default("4w") }),
    response: incidentSummarySchema,
  },
} as const satisfies Record<string, Endpoint>;
