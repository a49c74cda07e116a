import type { Message } from "../locales/messages";
import type { ErrorCode } from "../validators/errors";
import type { MeasureType } from "../validators/goals";
import type { EntryInput } from "../validators/sessions";
import { findMeasureRangeError, MEASURES } from "./measures";
import { calculateTrialPercent } from "./trials";

export interface EntryError {
  field: "value" | "trials";
  code: ErrorCode;
  message: Message;
}

/** A tally's `value` may have been rounded. */
export function getExactValue({ trials, value }: EntryInput): number {
  return trials ? calculateTrialPercent(trials) : value;
}

/** Checks `entry` against its goal's `measureType`, for the form and the server alike. */
export function findEntryError(entry: EntryInput, measureType: MeasureType): EntryError | null {
  if (entry.measureType && entry.measureType !== measureType)
    return { field: "value", code: "measure-type-changed", message: { key: "errors.measureChanged" } };
  if (entry.trials && !MEASURES[measureType].takesTrials)
    return { field: "trials", code: "invalid-input", message: { key: "errors.tallyNotAllowed" } };
  const message = findMeasureRangeError("fields.value", measureType, getExactValue(entry));
  return message && { field: "value", code: "invalid-input", message };
}
