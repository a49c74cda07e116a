import {
  countTrials,
  talliesOccurrences,
  tallySteps,
  type Child,
  type EntrySummary,
  type Goal,
  type StepResult,
  type Trials,
} from "@inchstones/core";
import { isKnownMeasure } from "../../api/knownMeasures";
import { formatDate, formatTime } from "../../format/dates";
import { formatEntryValue, formatMinutes } from "../../format/numbers";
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

type Levels = Partial<Pick<Goal, "baseline" | "target">>;
export type Measure = Pick<Goal, "measureType" | "unit" | "ratingLabels"> & Levels;

/**
 * Undefined if this version of the app does not know the measure. An unsent entry keeps the measure type that it was
 * entered in, even if its goal has since changed. A count's basis is left out, because an entry is a plain count.
 */
export function findEntryMeasure(
  goal: ({ measureType: string; unit: string; ratingLabels?: string[] } & Levels) | undefined,
  entry: { value: unknown; measureType?: string },
): Measure | undefined {
  const measureType = entry.measureType ?? goal?.measureType ?? "count";
  return isKnownMeasure(measureType)
    ? {
        measureType,
        unit: goal?.unit ?? "",
        ratingLabels: goal?.ratingLabels ?? [],
        baseline: goal?.baseline,
        target: goal?.target,
      }
    : undefined;
}

/** The trials that count for `goal` out of all trials: "7 of 10". */
export function formatTally(trials: Trials, goal?: Pick<Goal, "allowedHelp">): string {
  const correct = trials.independent + (goal?.allowedHelp ? trials.prompted : 0);
  return t("sessions.tally", { correct, total: countTrials(trials) });
}

export function describeTrials(trials: Trials): string {
  return t("sessions.trials", { ...trials, total: countTrials(trials) });
}

export function formatStep(steps: string[], stepIndex: number): string {
  return t("sessions.steps.numbered", { number: stepIndex + 1, step: steps[stepIndex] ?? "" });
}

/** A line for each step, with its outcome. */
export function listStepLines(stepResults: StepResult[] = [], steps: string[] = []): string[] {
  return stepResults.map((result, index) =>
    t("common.labeledValue", {
      label: formatStep(steps, index).trim(),
      value: t(result ? `logSession.trials.${result}.label` : "sessions.steps.unobserved"),
    }),
  );
}

export function describeSteps(stepResults: StepResult[]): string {
  const tally = describeTrials(tallySteps(stepResults));
  const unobserved = stepResults.filter((result) => result === null).length;
  return unobserved > 0 ? t("sessions.steps.withUnobserved", { tally, unobserved }) : tally;
}

export type Measurement = Pick<EntrySummary, "value" | "trials" | "stepResults" | "observedMinutes">;

/** What a value rests on: its tries, its steps or the time observed. */
export function describeObservation(
  { trials, stepResults, observedMinutes }: Measurement,
  measure?: Measure,
): string | undefined {
  if (trials && measure && talliesOccurrences(measure) && trials.prompted === 0)
    return t("measures.occurrence.tally", { current: trials.independent, total: countTrials(trials) });
  if (trials) return describeTrials(trials);
  if (stepResults) return describeSteps(stepResults);
  return observedMinutes
    ? t("sessions.observedFor", { duration: formatMinutes(observedMinutes) })
    : undefined;
}

/** A value and what it rests on, on one line. */
export function describeEntry(measure: Measure, measurement: Measurement): string {
  const valueText = formatEntryValue(measure, measurement.value);
  const observationText = describeObservation(measurement, measure);
  return observationText ? `${valueText} (${observationText})` : valueText;
}
