import type { Message, MessageKey } from "../locales";
import type { ErrorCode } from "../validators/errors";
import type { Goal, MeasureType } from "../validators/goals";
import type { EntryInput, Scoring, Trials } from "../validators/sessionInput";
import { findMeasureRangeError, MEASURES } from "./measures";
import { calculateTrialPercent, countTrials, matchesTrials, tallySteps } from "./trials";

export interface EntryError {
  field: "value" | "trials" | "stepResults" | "observedMinutes";
  code: ErrorCode;
  message: Message;
}

/** What gives a goal's entries their meaning. It is fixed once there are any. */
export interface EntryScale {
  measureType: MeasureType;
  allowsHelp: boolean;
  stepCount: number;
}

type Observation = Pick<EntryInput, "value" | "trials" | "stepResults" | "observedMinutes">;

export function getEntryScale({
  measureType,
  allowedHelp = "",
  steps = [],
}: Pick<Goal, "measureType" | "allowedHelp" | "steps">): EntryScale {
  return { measureType, allowsHelp: allowedHelp !== "", stepCount: steps.length };
}

export function getScoring({
  allowedHelp = "",
  countsDistinct = false,
  episodeSummary = "total",
}: Goal): Scoring {
  return { allowsHelp: allowedHelp !== "", countsDistinct, episodeSummary };
}

/** Tries and steps record the help that was given, so with `hasOutcomes` the value just follows `allowsHelp`. */
export function hasScoringChanged(entered: Scoring, current: Scoring, hasOutcomes: boolean): boolean {
  return (
    entered.countsDistinct !== current.countsDistinct ||
    entered.episodeSummary !== current.episodeSummary ||
    (entered.allowsHelp !== current.allowsHelp && !hasOutcomes)
  );
}

/** The tally of the entry's tries or observed steps. Null for a typed value. */
export function getEntryTrials({
  trials,
  stepResults,
}: Pick<Observation, "trials" | "stepResults">): Trials | null {
  return stepResults ? tallySteps(stepResults) : trials;
}

/** Tries and steps decide the value, since the `value` that was sent with them may be rounded. */
export function calculateEntryValue(
  entry: Observation,
  { allowsHelp }: Pick<EntryScale, "allowsHelp">,
): number {
  const trials = getEntryTrials(entry);
  return trials ? calculateTrialPercent(trials, allowsHelp) : entry.value;
}

/** How much was observed: minutes for a count or duration, otherwise tries or steps. 0 if unknown. */
export function calculateSampleSize(
  entry: Observation,
  measureType: MeasureType,
  durationMin: number,
): number {
  const { takesObservedMinutes, takesEpisodes } = MEASURES[measureType];
  if (takesObservedMinutes || takesEpisodes) return entry.observedMinutes ?? durationMin;
  const trials = getEntryTrials(entry);
  return trials ? countTrials(trials) : 0;
}

function createInputError(field: EntryError["field"], key: MessageKey): EntryError {
  return { field, code: "invalid-input", message: { key } };
}

/** Checks `entry` against its goal's `scale`, for the form and the server alike. */
export function findEntryError(entry: EntryInput, scale: EntryScale): EntryError | null {
  const { measureType, allowsHelp, stepCount } = scale;
  const { takesTrials, takesSteps, takesObservedMinutes } = MEASURES[measureType];
  const { value, trials, stepResults, observedMinutes } = entry;
  if (entry.measureType && entry.measureType !== measureType)
    return { field: "value", code: "measure-type-changed", message: { key: "errors.measureChanged" } };
  if (trials && !takesTrials) return createInputError("trials", "errors.tallyNotAllowed");
  if (trials && !allowsHelp && !matchesTrials(value, trials))
    return createInputError("value", "validation.tallyMismatch");
  if (stepResults && !takesSteps) return createInputError("stepResults", "validation.stepsNotAllowed");
  if (stepResults && stepResults.length !== stepCount)
    return createInputError("stepResults", "validation.stepsChanged");
  if (observedMinutes && !takesObservedMinutes)
    return createInputError("observedMinutes", "validation.observedMinutes");
  const message = findMeasureRangeError("fields.value", measureType, calculateEntryValue(entry, scale));
  return message && { field: "value", code: "invalid-input", message };
}
