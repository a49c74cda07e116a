import {
  idField,
  instantSchema,
  locationTypeSchema,
  measureTypeSchema,
  trialsSchema,
} from "@inchstones/core";
import { z } from "zod";

// Drafts are stored on phones and outlive app updates, so a new field needs a default.

const trialOutcomeSchema = trialsSchema.keyof();
export type TrialOutcome = z.infer<typeof trialOutcomeSchema>;

const draftEntrySchema = z.object({
  id: idField,
  goalId: idField,
  /** The goal's measure type when the value was entered. Absent for a stored entry whose goal is not cached. */
  measureType: measureTypeSchema.optional(),
  /** Text as it was typed, or a number that was tapped, confirmed or loaded from a session. */
  value: z.union([z.string(), z.number()]),
  /** In the order tapped. While there are any, they take precedence over `value`. */
  trialOutcomes: z.array(trialOutcomeSchema),
  note: z.string(),
});
export type DraftEntry = z.infer<typeof draftEntrySchema>;

const timerSchema = z.discriminatedUnion("status", [
  z.object({ status: z.enum(["idle", "paused", "stopped"]), accumulatedMs: z.number() }),
  z.object({ status: z.literal("running"), accumulatedMs: z.number(), resumedAtMs: z.number() }),
]);
export type SessionTimer = z.infer<typeof timerSchema>;

/** The state of the Log Session form. It may hold incomplete or invalid input. */
export const sessionDraftSchema = z.object({
  /** The session's id. It is fixed with the draft, so saving twice makes one session. */
  id: idField,
  childId: idField,
  startedAt: instantSchema,
  /** False while `startedAt` is a default, which starting the timer replaces. */
  isStartChosen: z.boolean(),
  durationMin: z.string(),
  timer: timerSchema,
  locationType: locationTypeSchema,
  orgId: idField.nullable(),
  rating: z.number().nullable(),
  whatHappened: z.string(),
  nextSteps: z.string(),
  entries: z.array(draftEntrySchema),
});
export type SessionDraft = z.infer<typeof sessionDraftSchema>;

export type UpdateDraft = (update: (draft: SessionDraft) => SessionDraft) => void;
export type UpdateEntry = (update: (entry: DraftEntry) => DraftEntry) => void;
