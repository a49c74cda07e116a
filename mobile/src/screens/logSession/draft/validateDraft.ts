import {
  calculateTrialPercent,
  entryInputSchema,
  findMeasureValueError,
  findStartTimeError,
  sessionUpsertSchema,
  type EntryInput,
  type Goal,
} from "@inchstones/core";
import { formatMinutes } from "../../../format/numbers";
import type { SessionContent } from "../../../hooks/useSessionQueue";
import type { DraftEntry, SessionDraft } from "./draftSchema";
import { findUnconfirmedFraction, hasStaleMeasure, hasValue, isEntryBlank, sumTrials } from "./entries";
import { getElapsedMinutes } from "./timer";

const sessionContentSchema = sessionUpsertSchema.omit({ updatedAt: true, deleted: true });

/** A timer that is still running after this many minutes was probably left on after the session. */
const MAX_RUNNING_TIMER_MINUTES = 240;

const ORG_UNASSIGNED_MESSAGE =
  "The organisation you chose has unassigned you. Ask its admin to assign you again, or choose another.";

export interface DraftError {
  /** A key of the draft, or the id of one of its entries. */
  field: string;
  message: string;
}

export interface ValidationContext {
  goals: Goal[];
  /** The organisations that the author must choose between; empty if there is no choice to make. */
  orgChoices: { id: string }[];
  serverTime: Date;
  deviceTimeMs: number;
}

/**
 * The organisations that the author must choose between. Once `chosenOrgId` is set, a single one is listed too,
 * so that the end of the chosen assignment does not silently credit the session to the other organisation.
 */
export function listOrgChoices<Org>(assignedOrgs: Org[], chosenOrgId: string | null): Org[] {
  return assignedOrgs.length > 1 || chosenOrgId !== null ? assignedOrgs : [];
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
  { goals, orgChoices, serverTime, deviceTimeMs }: ValidationContext,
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

  const startError = findStartTimeError(new Date(draft.startedAt), serverTime);
  if (startError) addError("startedAt", startError);

  const timedMinutes = draft.timer.status === "running" ? getElapsedMinutes(draft.timer, deviceTimeMs) : null;
  if (timedMinutes !== null && timedMinutes > MAX_RUNNING_TIMER_MINUTES)
    addError(
      "durationMin",
      `The timer has run for ${formatMinutes(timedMinutes)}. Type how many minutes the session lasted.`,
    );

  const orgId = orgChoices.find(({ id }) => id === draft.orgId)?.id ?? null;
  if (orgChoices.length > 0 && !orgId)
    addError(
      "orgId",
      draft.orgId ? ORG_UNASSIGNED_MESSAGE : "Choose which organisation this session was for.",
    );

  const durationMin = timedMinutes ?? draft.durationMin;
  const result = sessionContentSchema.safeParse({ ...draft, durationMin, orgId, entries });
  for (const { path, message } of result.error?.issues ?? []) addError(String(path[0]), message);

  return { content: result.success && errors.length === 0 ? result.data : null, errors };
}
