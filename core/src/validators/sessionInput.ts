import { z } from "zod";
import { LIMITS } from "../limits";
import { encodeMessage } from "../locales";
import { countTrials, matchesTrials } from "../rules/trials";
import {
  createInstantField,
  createIntegerField,
  createLineField,
  createNumberField,
  createTextField,
  idField,
  replaceBlank,
} from "./fields";
import { fileIdsField } from "./fileIds";
import { episodeSummarySchema, measureTypeSchema } from "./goals";

export const locationTypeSchema = z.enum(
  ["clinic", "home", "school", "online"],
  encodeMessage("validation.chooseLocation"),
);
export type LocationType = z.infer<typeof locationTypeSchema>;

export const trialsSchema = z.object({
  independent: createIntegerField("fields.independentTrials", 0, LIMITS.trialsPerEntry),
  prompted: createIntegerField("fields.promptedTrials", 0, LIMITS.trialsPerEntry),
  missed: createIntegerField("fields.missedTrials", 0, LIMITS.trialsPerEntry),
});
export type Trials = z.output<typeof trialsSchema>;

const STEPS_MESSAGE = encodeMessage("validation.steps", { max: LIMITS.stepsPerGoal });
const STEP_RESULTS_MESSAGE = encodeMessage("validation.stepResults");

/** Null for a step that was not observed. */
export const stepResultSchema = z
  .enum(["independent", "prompted", "missed"], STEP_RESULTS_MESSAGE)
  .nullable();
export type StepResult = z.infer<typeof stepResultSchema>;

const stepResultsField = z
  .array(stepResultSchema, STEP_RESULTS_MESSAGE)
  .max(LIMITS.stepsPerGoal, STEPS_MESSAGE)
  .refine((results) => results.some(Boolean), encodeMessage("validation.noStepObserved"));

const markedStepsField = z
  .array(createLineField("fields.step", { max: LIMITS.goalTitleMax }), STEPS_MESSAGE)
  .max(LIMITS.stepsPerGoal, STEPS_MESSAGE);

/** The options of a goal that give a value its meaning. `allowsHelp` is whether it has an `allowedHelp`. */
export const scoringSchema = z.object({
  allowsHelp: z.boolean(),
  countsDistinct: z.boolean(),
  episodeSummary: episodeSummarySchema,
});
export type Scoring = z.infer<typeof scoringSchema>;

export const entryInputSchema = z
  .object({
    id: idField,
    goalId: idField,
    value: createNumberField("fields.value"),
    note: replaceBlank(createTextField("fields.goalNote", { max: LIMITS.shortText }), "").default(""),
    measureType: replaceBlank(measureTypeSchema.optional(), undefined).describe(
      "The entry is refused if the goal's type differs.",
    ),
    scoring: replaceBlank(scoringSchema.optional(), undefined).describe(
      "The goal's options when the value was entered. The entry is refused if they have changed since, which only a goal without entries allows.",
    ),
    trials: trialsSchema.nullable().default(null),
    stepResults: replaceBlank(stepResultsField.optional(), undefined).describe(
      "One for each step of the goal; null if not observed. The stored value is the percent of the observed steps.",
    ),
    steps: replaceBlank(markedStepsField.optional(), undefined).describe(
      "The goal's steps as they were marked. The entry is refused if they have been reordered since, which only a goal without entries allows.",
    ),
    observedMinutes: replaceBlank(
      createIntegerField("fields.observedMinutes", 1, LIMITS.durationMinutes).optional(),
      undefined,
    ).describe("For a count that does not cover the whole session."),
  })
  .superRefine(({ trials, value }, context) => {
    if (!trials) return;
    if (countTrials(trials) === 0) {
      context.addIssue({ code: "custom", path: ["trials"], message: encodeMessage("validation.emptyTally") });
    } else if (!matchesTrials(value, trials) && !matchesTrials(value, trials, true)) {
      context.addIssue({
        code: "custom",
        path: ["value"],
        message: encodeMessage("validation.tallyMismatch"),
      });
    }
  });
export type EntryInput = z.output<typeof entryInputSchema>;

const revisionKeySchema = z.object({
  id: idField,
  childId: idField,
  updatedAt: createInstantField("fields.changedAt"),
});

function hasDistinctValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

export const sessionUpsertSchema = revisionKeySchema.extend({
  deleted: z.literal(false).optional(),
  startedAt: createInstantField("fields.start"),
  durationMin: createIntegerField("fields.duration", 1, LIMITS.durationMinutes),
  locationType: locationTypeSchema,
  whatHappened: replaceBlank(createTextField("fields.whatHappened", { max: LIMITS.longText }), "").default(
    "",
  ),
  rating: createIntegerField("fields.overallRating", 1, 5),
  nextSteps: replaceBlank(createTextField("fields.nextSteps", { max: LIMITS.longText }), "").default(""),
  orgId: replaceBlank(idField.nullable(), null)
    .default(null)
    .describe(
      "An organisation that assigns the author now, or did on the session's day. Null means the one that did on that day (refused if several did), or in an edit the stored one.",
    ),
  isPrivate: replaceBlank(z.boolean(encodeMessage("validation.private")).optional(), undefined).describe(
    "Credits no organisation, whatever `orgId` is.",
  ),
  groupId: replaceBlank(idField.optional(), undefined).describe(
    "Shared by the sessions of children who were seen together. An edit without it keeps the stored one.",
  ),
  fileIds: fileIdsField,
  entries: z
    .array(entryInputSchema, encodeMessage("validation.entryList"))
    .max(
      LIMITS.entriesPerSession,
      encodeMessage("validation.tooManyEntries", { max: LIMITS.entriesPerSession }),
    )
    .refine(
      (entries) => hasDistinctValues(entries.map((entry) => entry.goalId)),
      encodeMessage("validation.duplicateGoal"),
    )
    .refine(
      (entries) => hasDistinctValues(entries.map((entry) => entry.id)),
      encodeMessage("validation.duplicateEntryId"),
    )
    .default([]),
});
export type SessionUpsert = z.output<typeof sessionUpsertSchema>;

const sessionDeletionSchema = revisionKeySchema.extend({
  deleted: z.literal(true),
  movedTo: z
    .object({ id: idField, childId: idField }, encodeMessage("validation.session"))
    .optional()
    .describe("Another session of the caller's, which receives this one's files."),
});
export type SessionDeletion = z.output<typeof sessionDeletionSchema>;

/** One item of a sync batch. */
export const sessionRevisionSchema = z.discriminatedUnion(
  "deleted",
  [sessionUpsertSchema, sessionDeletionSchema],
  encodeMessage("validation.session"),
);
export type SessionRevision = z.output<typeof sessionRevisionSchema>;
