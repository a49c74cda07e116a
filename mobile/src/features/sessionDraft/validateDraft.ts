import {
  calculateTrialPercent,
  entryInputSchema,
  findChosenStartError,
  findEntryError,
  getEntryScale,
  getEntryTrials,
  LIMITS,
  resolveSessionCredit,
  sessionUpsertSchema,
  translateIssue,
  translateMessage,
  type Child,
  type EntryInput,
  type Goal,
} from "@inchstones/core";
import { hasKnownMeasure } from "../../api/knownMeasures";
import { formatMinutes } from "../../format/numbers";
import type { SessionContent } from "../../hooks/useSessionQueue";
import { t } from "../../i18n";
import { buildCreditRequest, type StoredSession } from "./credit";
import type { DraftEntry, SessionDraft } from "./draftSchema";
import { findTrials, findUnconfirmedFraction, hasStaleMeasure, hasValue, isEntryBlank } from "./entries";
import { isStopwatchRunning } from "./stopwatch";
import { getTimedMinutes } from "./timer";

/** Entries are parsed one by one, so that an entry of an unknown measure keeps all of its fields. */
const sessionContentSchema = sessionUpsertSchema.omit({ updatedAt: true, deleted: true, entries: true });

/** A timer that ran for more than this many minutes was probably left on after the session. */
const MAX_TIMED_MINUTES = 240;
/** So was one that ran this much longer than the session's visit. */
const MAX_OVERRUN_MINUTES = 15;

function getMaxTimedMinutes({ visitDurationMin }: SessionDraft): number {
  return visitDurationMin ? visitDurationMin + MAX_OVERRUN_MINUTES : MAX_TIMED_MINUTES;
}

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
}

/** An episode of its goal's scale is never questioned, since one of sleep outlasts the session. */
function wasStopwatchLeftOn(
  { episodeSeconds = [], autoStoppedSeconds }: DraftEntry,
  goal: Goal,
  maxTimedMinutes: number,
): boolean {
  return episodeSeconds
    .filter((seconds) => seconds > 2 * Math.max(goal.baseline, goal.target))
    .some((seconds) => seconds === autoStoppedSeconds || seconds > maxTimedMinutes * 60);
}

function parseEntry(entry: DraftEntry, goal: Goal | undefined): { input: EntryInput } | { message: string } {
  if (entry.savedEntry) return { input: entry.savedEntry };
  if (goal && !hasKnownMeasure(goal)) return { message: t("logSession.errors.unknownMeasure") };
  if (!goal && entry.measureType) return { message: t("logSession.errors.goalHidden") };
  if (goal && hasStaleMeasure(entry, goal)) return { message: t("logSession.errors.measureChanged") };
  if (isStopwatchRunning(entry)) return { message: t("logSession.errors.stopwatchRunning") };
  if (!hasValue(entry)) return { message: t("logSession.errors.valueMissing") };
  if (findUnconfirmedFraction(entry)) return { message: t("logSession.errors.fraction") };

  const trials = findTrials(entry);
  const tally = getEntryTrials({ ...entry, trials });
  const value = tally ? calculateTrialPercent(tally, Boolean(goal?.allowedHelp)) : entry.value;
  // Minutes that were typed before the goal stopped being a count are no longer shown.
  const observedMinutes = goal && goal.measureType !== "count" ? undefined : entry.observedMinutes;
  // A goal's scoring and order of steps are fixed once it has entries, which spares the server those checks.
  const steps = goal?.hasEntries ? undefined : entry.steps;
  const scoring = goal?.hasEntries ? undefined : entry.scoring;
  const result = entryInputSchema.safeParse({ ...entry, trials, value, observedMinutes, steps, scoring });
  if (!result.success)
    return { message: result.error.issues.map((issue) => translateIssue(issue, t)).join(" ") };

  const error = goal && findEntryError(result.data, getEntryScale(goal));
  return error ? { message: translateMessage(error.message, t) } : { input: result.data };
}

/** Converts a draft to a session. `content` is null if there are `errors`, of which each field has at most one. */
export function validateDraft(
  draft: SessionDraft,
  { goals, child, storedSession, serverTime }: ValidationContext,
): { content: SessionContent | null; errors: DraftError[] } {
  const errors: DraftError[] = [];
  function addError(field: string, message: string): void {
    if (!errors.some((error) => error.field === field)) errors.push({ field, message });
  }

  const maxTimedMinutes = getMaxTimedMinutes(draft);
  const entries: EntryInput[] = [];
  for (const entry of draft.entries) {
    if (isEntryBlank(entry)) continue;
    const goal = goals.find(({ id }) => id === entry.goalId);
    if (goal && wasStopwatchLeftOn(entry, goal, maxTimedMinutes))
      addError(entry.id, t("logSession.errors.stopwatchTooLong"));
    const result = parseEntry(entry, goal);
    if ("input" in result) entries.push(result.input);
    else addError(entry.id, result.message);
  }

  if (entries.length > LIMITS.entriesPerSession)
    addError("entries", t("logSession.errors.tooManyEntries", { max: LIMITS.entriesPerSession }));
  if (draft.rating === null) addError("rating", t("logSession.errors.ratingMissing"));

  const startError = findChosenStartError(new Date(draft.startedAt), serverTime, child);
  if (startError && draft.startedAt !== storedSession?.startedAt) addError("startedAt", t(startError));

  const timedMinutes = getTimedMinutes(draft, serverTime.getTime());
  if (timedMinutes !== null && timedMinutes > maxTimedMinutes)
    addError("durationMin", t("logSession.errors.timerTooLong", { duration: formatMinutes(timedMinutes) }));

  const creditRequest = buildCreditRequest(draft, child);
  const credit = resolveSessionCredit(child, creditRequest, storedSession);
  if ("error" in credit) addError("orgId", t(credit.error));

  const durationMin = timedMinutes ?? draft.durationMin;
  const result = sessionContentSchema.safeParse({ ...draft, ...creditRequest, durationMin });
  for (const issue of result.error?.issues ?? []) addError(String(issue.path[0]), translateIssue(issue, t));

  return { content: result.success && errors.length === 0 ? { ...result.data, entries } : null, errors };
}

export function hasEntryError({ entries }: SessionDraft, errors: DraftError[]): boolean {
  return errors.some(({ field }) => entries.some(({ id }) => id === field));
}
