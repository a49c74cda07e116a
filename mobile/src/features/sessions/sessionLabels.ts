import { countTrials, type Child, type Goal, type MeasureType, type Trials } from "@inchstones/core";
import { formatDate, formatTime } from "../../format/dates";
import { formatNumber } from "../../format/numbers";

/** Words for a session's overall rating of 1 to 5. They describe the session, never the child. */
export const SESSION_RATING_LABELS = ["Hard", "Mixed", "OK", "Good", "Great"];

export const UNAVAILABLE_GOAL_TITLE = "A goal that you can't see at the moment";

/** An absolute date, for text that may still be read after "Today" has become wrong. */
export function formatDateAndTime(instant: string, zone?: string): string {
  return `${formatDate(instant, zone)}, ${formatTime(instant, zone)}`;
}

/** `orgId` is an organisation that has assigned the user to `child`, or null for none. */
export function getOrgName({ assignmentPeriods }: Child, orgId: string | null): string {
  if (orgId === null) return "None";
  return assignmentPeriods.find((period) => period.orgId === orgId)?.orgName ?? "A former organisation";
}

export type Measure = Pick<Goal, "measureType" | "unit" | "ratingLabels">;

/** An unsent entry keeps the measure type that it was entered in, even if its goal has since changed. */
export function getEntryMeasure(
  goal: Partial<Measure> | undefined,
  entry: { value: number; measureType?: MeasureType },
): Measure {
  return {
    unit: "",
    ratingLabels: [],
    ...goal,
    measureType: entry.measureType ?? goal?.measureType ?? "count",
  };
}

/** The goal's own words for a rating `value`, if it has any. */
export function getRatingLabel(measure: Measure, value: number): string | undefined {
  return measure.measureType === "rating" ? measure.ratingLabels[value - 1] || undefined : undefined;
}

/** The independent trials out of all trials: "7 of 10". */
export function formatTally(trials: Trials): string {
  return `${formatNumber(trials.independent)} of ${formatNumber(countTrials(trials))}`;
}

export function describeTrials(trials: Trials): string {
  return `${formatTally(trials)} independent · ${formatNumber(trials.prompted)}\u00a0prompted · ${formatNumber(trials.missed)}\u00a0missed`;
}
