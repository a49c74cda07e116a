import { countTrials, type Child, type Goal, type Trials } from "@inchstones/core";
import { isKnownMeasure } from "../../api/knownMeasures";
import { formatDate, formatTime } from "../../format/dates";
import { t } from "../../i18n";

/** Words for a session's overall rating of 1 to 5. They describe the session, never the child. */
export function listSessionRatingLabels(): string[] {
  return (["hard", "mixed", "ok", "good", "great"] as const).map((name) => t(`sessions.rating.${name}`));
}

export function getGoalTitle(goal: Pick<Goal, "title"> | undefined): string {
  return goal?.title ?? t("sessions.unavailableGoal");
}

/** An absolute date, for text that may still be read after "Today" has become wrong. */
export function formatDateAndTime(instant: string, zone?: string): string {
  return `${formatDate(instant, zone)}, ${formatTime(instant, zone)}`;
}

/** `orgId` is an organisation that has assigned the user to `child`, or null for none. */
export function getOrgName({ assignmentPeriods }: Child, orgId: string | null): string {
  if (orgId === null) return t("sessions.org.none");
  return assignmentPeriods.find((period) => period.orgId === orgId)?.orgName ?? t("sessions.org.former");
}

export type Measure = Pick<Goal, "measureType" | "unit" | "ratingLabels">;

/**
 * Undefined if this version of the app does not know the measure. An unsent entry keeps the measure type that it was
 * entered in, even if its goal has since changed.
 */
export function findEntryMeasure(
  goal: { measureType: string; unit: string; ratingLabels?: string[] } | undefined,
  entry: { value: unknown; measureType?: string },
): Measure | undefined {
  const measureType = entry.measureType ?? goal?.measureType ?? "count";
  return isKnownMeasure(measureType) ? { unit: "", ratingLabels: [], ...goal, measureType } : undefined;
}

/** The independent trials out of all trials: "7 of 10". */
export function formatTally(trials: Trials): string {
  return t("sessions.tally", { ...trials, total: countTrials(trials) });
}

export function describeTrials(trials: Trials): string {
  return t("sessions.trials", { ...trials, total: countTrials(trials) });
}
