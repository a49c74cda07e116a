import {
  calculateTrialPercent,
  entryInputSchema,
  findChosenStartError,
  findMeasureValueError,
  resolveSessionCredit,
  sessionUpsertSchema,
  type Child,
  type EntryInput,
  type Goal,
} from "@inchstones/core";
import { formatMinutes } from "../../format/numbers";
import type { SessionContent } from "../../hooks/useSessionQueue";
import { buildCreditRequest, type StoredSession } from "./credit";
import type { DraftEntry, SessionDraft } from "./draftSchema";
import { findUnconfirmedFraction, hasStaleMeasure, hasValue, isEntryBlank, sumTrials } from "./entries";
import { getTimedMinutes } from "./timer";

const sessionContentSchema = sessionUpsertSchema.omit({ updatedAt: true, deleted: true });

/** A timer that ran for more than this many minutes was probably left on after the session. */
const MAX_TIMED_MINUTES = 240;

export interface DraftError {
  /** A key of the draft, or the id of one of its entries. */
  field: string;
  message: string;
}

export interface ValidationContext {
  goals: Goal[];
  child: Child;
  storedSession?: StoredSession;
  serverTime: Date;
  deviceTimeMs: number;
}

function parseEntry(entry: DraftEntry, goal: Goal | undefined): { input: EntryInput } | { message: string } {
  if (!goal && entry.measureType)
    return { message: "This goal is no longer shared with you. Remove it to save the session." };
  if (goal && hasStaleMeasure(entry, goal))
    return { message: "This goal is now measured differently. Enter its value again." };
  if (!hasValue(entry)) return { message: "Add a value to go with this note." };
  if (findUnconfirmedFraction(entry)) return { message: "Choose which percent you meant." };

  const trials = entry.trialOutcomes.length > 0 ? sumTrials(entry) : null;
  const value = trials ? calculateTrialPercent(trials) : entry.value;
  const result = entryInputSchema.safeParse({ ...entry, trials, value });
  if (!result.success) return { message: result.error.issues.map((issue) => issue.message).join(" ") };

  const message = goal && findMeasureValueError("Value", goal.measureType, result.data.value);
  return message ? { message } : { input: result.data };
}

/** Converts a draft to a session. `content` is null if there are `errors`, of which each field has at most one. */
export function validateDraft(
  draft: SessionDraft,
  { goals, child, storedSession, serverTime, deviceTimeMs }: ValidationContext,
): { content: SessionContent | null; errors: DraftError[] } {
  const errors: DraftError[] = [];
  function addError(field: string, message: string): void {
    if (!errors.some((error) => error.field === field)) errors.push({ field, message });
  }

  const entries: EntryInput[] = [];
  for (const entry of draft.entries) {
    if (isEntryBlank(entry)) continue;
    const goal = goals.find(({ id }) => id === entry.goalId);
    const result = parseEntry(entry, goal);
    if ("input" in result) entries.push(result.input);
    else addError(entry.id, result.message);
  }

  if (draft.rating === null) addError("rating", "Choose how the session went overall.");

  const startError = findChosenStartError(new Date(draft.startedAt), serverTime, child);
  if (startError && draft.startedAt !== storedSession?.startedAt) addError("startedAt", startError);

  const timedMinutes = getTimedMinutes(draft, deviceTimeMs);
  if (timedMinutes !== null && timedMinutes > MAX_TIMED_MINUTES)
    addError(
      "durationMin",
      `The timer has run for ${formatMinutes(timedMinutes)}. Type how many minutes the session lasted.`,
    );

  const creditRequest = buildCreditRequest(draft, child);
  const credit = resolveSessionCredit(child, creditRequest, storedSession);
  if ("error" in credit) addError("orgId", credit.error);

  const durationMin = timedMinutes ?? draft.durationMin;
  const result = sessionContentSchema.safeParse({ ...draft, ...creditRequest, durationMin, entries });
  for (const { path, message } of result.error?.issues ?? []) addError(String(path[0]), message);

  return { content: result.success && errors.length === 0 ? result.data : null, errors };
}
