import { isDeepStrictEqual } from "node:util";
import {
  calculateEntryValue,
  calculateSampleSize,
  findEntryError,
  getEntryTrials,
  idField,
  isGoalVisible,
  sessionUpsertSchema,
  type EntryInput,
  type SessionReader,
  type SessionUpsert,
} from "@inchstones/core";
import { z } from "zod";
import type { StoredSession } from "../../models/sessionRows";
import type { SyncChild } from "../../models/sessionSyncModel";
import type { SessionWrite } from "../../models/sessionWriteInput";
import { createFieldError, parseInput, type ServiceError } from "../serviceError";

/** The same error for a goal that is unknown, deleted, another child's or out of scope. */
function createGoalError(index: number): ServiceError {
  return createFieldError(`entries.${index}.goalId`, "errors.entryGoalUnavailable", "forbidden");
}

/** The entries of `session` that are outside the areas of its author, whose scope has narrowed since. */
export function listHiddenEntries(reader: SessionReader, session: StoredSession): EntryInput[] {
  return session.entries
    .filter((entry) => !isGoalVisible(reader, entry.goalId))
    .map((entry) => ({ ...entry, note: session.entryNotesByGoalId[entry.goalId] ?? "" }));
}

function hasSameContent(a: EntryInput, b: EntryInput): boolean {
  return (
    a.goalId === b.goalId &&
    (a.value === b.value || getEntryTrials(a) !== null) &&
    a.note === b.note &&
    a.observedMinutes === b.observedMinutes &&
    isDeepStrictEqual(a.stepResults, b.stepResults) &&
    isDeepStrictEqual(a.trials, b.trials)
  );
}

/** An edit that was queued before the scope narrowed may repeat a hidden entry, but cannot change it. */
function mergeHiddenEntries(
  reader: SessionReader,
  entries: EntryInput[],
  hiddenEntries: EntryInput[],
): EntryInput[] {
  const forbiddenIndex = entries.findIndex(
    (entry) =>
      !isGoalVisible(reader, entry.goalId) && !hiddenEntries.some((hidden) => hasSameContent(hidden, entry)),
  );
  if (forbiddenIndex !== -1) throw createGoalError(forbiddenIndex);
  if (hiddenEntries.length === 0) return entries;

  const omittedEntries = hiddenEntries.filter(
    (hidden) => !entries.some(({ goalId }) => goalId === hidden.goalId),
  );
  // The entry limit and the distinct ids must hold for the merged list too.
  return parseInput(sessionUpsertSchema.shape.entries, [...entries, ...omittedEntries]);
}

const sentNotesSchema = z.object({
  entries: z.array(z.object({ goalId: idField, note: z.string().nullish() })).default([]),
});

/**
 * The stored notes, by goal id, of the entries that the valid batch `item` sends without a `note` field.
 * Lists omit entry notes, so an edit of a listed session would otherwise erase them.
 */
export function findOmittedNotes(item: unknown, stored: StoredSession): Record<string, string> {
  const entries = sentNotesSchema.parse(item).entries.filter(({ note }) => note === undefined);
  return Object.fromEntries(entries.map(({ goalId }) => [goalId, stored.entryNotesByGoalId[goalId] ?? ""]));
}

export interface EntryTarget {
  reader: SessionReader;
  child: SyncChild;
  stored?: StoredSession;
  omittedNotes?: Record<string, string>;
}

/** Validates the entries of `revision` against the child's goals, and returns them as they are stored. */
export function buildEntryWrites(
  revision: SessionUpsert,
  { reader, child, stored, omittedNotes }: EntryTarget,
): Pick<SessionWrite, "entries" | "entryNotesByGoalId"> {
  const sentEntries = omittedNotes
    ? revision.entries.map((entry) => ({ ...entry, note: omittedNotes[entry.goalId] ?? entry.note }))
    : revision.entries;
  const inputs = mergeHiddenEntries(reader, sentEntries, stored ? listHiddenEntries(reader, stored) : []);
  const entries = inputs.map((entry, index) => {
    const goal = child.goals.find(({ id }) => id === entry.goalId);
    if (!goal) throw createGoalError(index);
    const error = findEntryError(entry, goal);
    if (error) throw createFieldError(`entries.${index}.${error.field}`, error.message, error.code);
    return {
      id: entry.id,
      sessionId: revision.id,
      goalId: goal.id,
      areaKey: goal.areaKey,
      measureType: goal.measureType,
      allowsHelp: goal.allowsHelp,
      stepCount: goal.stepCount,
      value: calculateEntryValue(entry, goal),
      sampleSize: calculateSampleSize(entry, goal.measureType, revision.durationMin),
      position: index + 1,
      trials: entry.trials,
      stepResults: entry.stepResults,
      observedMinutes: entry.observedMinutes,
      voided: false,
    };
  });
  const notes = inputs
    .filter((entry) => entry.note !== "")
    .map((entry) => [entry.goalId, entry.note] as const);
  return { entries, entryNotesByGoalId: Object.fromEntries(notes) };
}
