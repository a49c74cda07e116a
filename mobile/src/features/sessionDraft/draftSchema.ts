import {
  episodeSummarySchema,
  idField,
  instantSchema,
  locationTypeSchema,
  measureTypeSchema,
  scoringSchema,
  trialsSchema,
  type EntryInput,
} from "@inchstones/core";
import { z } from "zod";

// Drafts are stored on phones and outlive app updates, so a new field needs a default.

const trialOutcomeSchema = trialsSchema.keyof();
export type TrialOutcome = z.infer<typeof trialOutcomeSchema>;

const draftEntrySchema = z.object({
  id: idField,
  goalId: idField,
  /** The goal's measure type when the value was entered. Absent if the goal is not cached, or its measure is unknown. */
  measureType: measureTypeSchema.optional().catch(undefined),
  /** The goal's when the value was entered. Absent for an entry that the server has. */
  scoring: scoringSchema.optional().catch(undefined),
  /** A saved entry whose measure is unknown. Unless it is edited, it is sent back with every field that it came with. */
  savedEntry: z.custom<EntryInput>().optional(),
  /** Text as it was typed, or a number that was tapped, confirmed or loaded from a session. */
  value: z.union([z.string(), z.number()]),
  /** In the order tapped. While there are any, they take precedence over `value`. */
  trialOutcomes: z.array(trialOutcomeSchema),
  /** How many of the first `trialOutcomes` came from a saved session, which keeps their counts but not their order. */
  savedTrialCount: z.number().default(0),
  /** One for each of the goal's steps; null if the step was not observed. */
  stepResults: z.array(trialOutcomeSchema.nullable()).optional(),
  /** The goal's steps when `stepResults` were marked. */
  steps: z.array(z.string()).optional(),
  /** As typed. */
  observedMinutes: z.string().optional(),
  /** The stopwatch's finished episodes, which `value` includes. */
  episodeSeconds: z.array(z.number()).optional(),
  /** The length of the episode that Finish stopped, if there is one. */
  autoStoppedSeconds: z.number().optional(),
  /** The goal's when the stopwatch started. Absent means the total. */
  episodeSummary: episodeSummarySchema.optional(),
  /** Present while the stopwatch runs. */
  episodeStartMs: z.number().optional(),
  note: z.string(),
});
export type DraftEntry = z.infer<typeof draftEntrySchema>;

const timerSchema = z.discriminatedUnion("status", [
  z.object({ status: z.enum(["idle", "paused", "stopped"]), accumulatedMs: z.number() }),
  z.object({ status: z.literal("running"), accumulatedMs: z.number(), resumedAtMs: z.number() }),
]);
export type SessionTimer = z.infer<typeof timerSchema>;

/** The serialized parts of a saved session, by field name or goal id. */
const versionSchema = z.record(z.string(), z.string());

const moveSourceSchema = z.object({ id: idField, childId: idField, version: versionSchema });
export type MoveSource = z.infer<typeof moveSourceSchema>;

/** The state of the Log Session form. It may hold incomplete or invalid input. */
export const sessionDraftSchema = z.object({
  /** The session's id. It is fixed with the draft, so saving twice makes one session. */
  id: idField,
  childId: idField,
  startedAt: instantSchema,
  /** False while `startedAt` is a default, which starting the timer replaces. */
  isStartChosen: z.boolean(),
  durationMin: z.string(),
  /** What `durationMin` was before the timer replaced it; null if the timer has not. */
  untimedDurationMin: z.string().nullable().default(null),
  /** The planned length of the visit that the session logs, if any. */
  visitDurationMin: z.number().optional(),
  timer: timerSchema,
  locationType: locationTypeSchema,
  orgId: idField.nullable(),
  /** A null `orgId` means none if this is true, and otherwise the default for the session's day. */
  isOrgChosen: z.boolean().default(false),
  rating: z.number().nullable(),
  whatHappened: z.string(),
  nextSteps: z.string(),
  entries: z.array(draftEntrySchema),
  /** For an edit, the version that it changes. If it is empty, every difference from the session is a conflict. */
  baseVersion: versionSchema.default({}),
  /** True once an edit has taken a change from a newer version. */
  hasMergedChanges: z.boolean().default(false),
  /** Another child's session that this new one replaces. */
  moveSource: moveSourceSchema.optional(),
  groupId: idField.optional(),
  /** The child's position in a group that is being logged. Absent once the child has been taken out. */
  groupIndex: z.number().optional(),
  /** True until the first change to a child who was added to a group, whose goals may not have loaded yet. */
  needsDefaultGoals: z.boolean().optional(),
});
export type SessionDraft = z.infer<typeof sessionDraftSchema>;

export type UpdateDraft = (update: (draft: SessionDraft) => SessionDraft) => void;
export type UpdateEntry = (update: (entry: DraftEntry) => DraftEntry) => void;
