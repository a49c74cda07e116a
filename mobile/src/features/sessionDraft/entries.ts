import {
  calculateEntryValue,
  findFractionReadings,
  findMeasureRangeError,
  getEntryScale,
  getScoring,
  hasMovedStep,
  hasScoringChanged,
  LIMITS,
  MEASURES,
  parseTypedNumber,
  type Goal,
  type Trials,
} from "@inchstones/core";
import type { Measurement } from "../sessions/sessionLabels";
import type { DraftEntry, SessionDraft, TrialOutcome } from "./draftSchema";
import { isStopwatchRunning } from "./stopwatch";

export function hasValue(entry: DraftEntry): boolean {
  if (entry.trialOutcomes.length > 0 || entry.stepResults || typeof entry.value === "number") return true;
  return parseTypedNumber(entry.value).status !== "blank";
}

export function isEntryBlank(entry: DraftEntry): boolean {
  return !hasValue(entry) && !isStopwatchRunning(entry) && entry.note.trim() === "";
}

/** True if anything about the child has been entered. */
export function hasResults({ entries, rating, whatHappened, nextSteps }: SessionDraft): boolean {
  return rating !== null || (whatHappened + nextSteps).trim() !== "" || !entries.every(isEntryBlank);
}

/** True if the goal's measure type, steps or scoring changed after the value was entered. */
export function hasStaleMeasure(entry: DraftEntry, goal: Goal): boolean {
  const { stepResults, steps = [], trialOutcomes, measureType = goal.measureType, scoring } = entry;
  if (stepResults && (stepResults.length !== goal.steps.length || hasMovedStep(steps, goal.steps)))
    return true;
  if (!hasValue(entry) && !isStopwatchRunning(entry)) return false;
  const hasOutcomes = trialOutcomes.length > 0 || stepResults !== undefined;
  if (scoring && hasScoringChanged(scoring, getScoring(goal), hasOutcomes)) return true;
  return measureType !== goal.measureType;
}

export function setValue(entry: DraftEntry, value: string | number): DraftEntry {
  const { stepResults, steps, episodeSeconds, episodeStartMs, autoStoppedSeconds, ...kept } = entry;
  return { ...kept, value, trialOutcomes: [], savedTrialCount: 0 };
}

/** An entry without any observed step is blank. */
export function setStepResult(
  entry: DraftEntry,
  { steps }: Pick<Goal, "steps">,
  stepIndex: number,
  result: TrialOutcome | null,
): DraftEntry {
  const stepResults = steps.map((_step, index) =>
    index === stepIndex ? result : (entry.stepResults?.[index] ?? null),
  );
  const blankEntry = setValue(entry, "");
  return stepResults.some(Boolean) ? { ...blankEntry, stepResults, steps } : blankEntry;
}

export function sumTrials({ trialOutcomes }: DraftEntry): Trials {
  const trials = { independent: 0, prompted: 0, missed: 0 };
  for (const outcome of trialOutcomes) trials[outcome] += 1;
  return trials;
}

export function findTrials(entry: DraftEntry): Trials | null {
  return entry.trialOutcomes.length > 0 ? sumTrials(entry) : null;
}

export function addTrial(entry: DraftEntry, outcome: TrialOutcome): DraftEntry {
  if (sumTrials(entry)[outcome] >= LIMITS.trialsPerEntry) return entry;
  return { ...entry, trialOutcomes: [...entry.trialOutcomes, outcome] };
}

export function canUndoTrial({ trialOutcomes, savedTrialCount }: DraftEntry): boolean {
  return trialOutcomes.length > savedTrialCount;
}

export function undoTrial(entry: DraftEntry): DraftEntry {
  return canUndoTrial(entry) ? { ...entry, trialOutcomes: entry.trialOutcomes.slice(0, -1) } : entry;
}

/** Removes the latest trial with `outcome`, if there is one. */
export function removeTrial(entry: DraftEntry, outcome: TrialOutcome): DraftEntry {
  const { trialOutcomes, savedTrialCount } = entry;
  const removedIndex = trialOutcomes.lastIndexOf(outcome);
  if (removedIndex === -1) return entry;
  return {
    ...entry,
    trialOutcomes: trialOutcomes.filter((_outcome, index) => index !== removedIndex),
    savedTrialCount: removedIndex < savedTrialCount ? savedTrialCount - 1 : savedTrialCount,
  };
}

export function parseNumber(input: string | number = ""): number | undefined {
  if (typeof input === "number") return input;
  const result = parseTypedNumber(input);
  return result.status === "ok" ? result.value : undefined;
}

/** What has been entered so far, or null if that is not a number. It is not checked against the goal's range. */
export function findMeasurement(entry: DraftEntry, goal: Goal): Measurement | null {
  const { stepResults } = entry;
  const trials = findTrials(entry);
  const typedValue = trials || stepResults ? 0 : parseNumber(entry.value);
  if (typedValue === undefined) return null;
  const value = calculateEntryValue({ value: typedValue, trials, stepResults }, getEntryScale(goal));
  return { value, trials, stepResults, observedMinutes: parseNumber(entry.observedMinutes) };
}

/** The entry's value as a valid count, or null if it is blank or invalid. */
export function parseCount({ value }: DraftEntry): number | null {
  const count = parseNumber(value);
  return count === undefined || findMeasureRangeError("fields.value", "count", count) ? null : count;
}

/** Rounds away the floating-point error of a fractional `count`: 2.2 - 1 is 1.2000000000000002. */
function addToCount(count: number, delta: number): number {
  return Number((count + delta).toFixed(6));
}

export function incrementCount(entry: DraftEntry): DraftEntry {
  return setValue(entry, Math.min(addToCount(parseCount(entry) ?? 0, 1), MEASURES.count.max));
}

/** Undoing the first +1 leaves the entry blank: zero is recorded only when it is chosen. */
export function decrementCount(entry: DraftEntry): DraftEntry {
  const count = parseCount(entry) ?? 0;
  return setValue(entry, count > 1 ? addToCount(count, -1) : "");
}

/** Both readings of a typed fraction, until the author chooses one and `entry.value` becomes a number. */
export function findUnconfirmedFraction(entry: DraftEntry): ReturnType<typeof findFractionReadings> {
  if (entry.trialOutcomes.length > 0 || typeof entry.value === "number") return null;
  return findFractionReadings(entry.measureType, entry.value);
}

function getMeasure(goal: Goal): Pick<DraftEntry, "measureType" | "scoring"> {
  return { measureType: goal.measureType, scoring: getScoring(goal) };
}

/** Appends a blank entry for each of `goals` that the draft does not have. */
export function addGoals(draft: SessionDraft, goals: Goal[], generateId: () => string): SessionDraft {
  const addedEntries = goals
    .filter((goal) => !draft.entries.some((entry) => entry.goalId === goal.id))
    .map((goal) => ({
      id: generateId(),
      goalId: goal.id,
      ...getMeasure(goal),
      value: "",
      trialOutcomes: [],
      savedTrialCount: 0,
      note: "",
    }));
  return { ...draft, entries: [...draft.entries, ...addedEntries] };
}

export function removeGoal(draft: SessionDraft, goalId: string): SessionDraft {
  return { ...draft, entries: draft.entries.filter((entry) => entry.goalId !== goalId) };
}

/** Applies `update` to the entry of `goal`. The entry takes the goal's measure unless its value is stale. */
export function updateGoalEntry(
  draft: SessionDraft,
  goal: Goal,
  update: (entry: DraftEntry) => DraftEntry,
): SessionDraft {
  const entries = draft.entries.map((entry) => {
    if (entry.goalId !== goal.id) return entry;
    const { savedEntry, ...editable } = entry;
    return update(hasStaleMeasure(entry, goal) ? editable : { ...editable, ...getMeasure(goal) });
  });
  return { ...draft, entries };
}
