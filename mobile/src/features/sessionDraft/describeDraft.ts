import type { Goal } from "@inchstones/core";
import { getUnitLabel } from "../../format/numbers";
import { t } from "../../i18n";
import {
  describeEntry,
  describeSteps,
  describeTrials,
  findEntryMeasure,
  getGoalTitle,
  listStepLines,
} from "../sessions/sessionLabels";
import { formatSessionText, type EntryText } from "../sessions/sessionText";
import type { DraftEntry, SessionDraft } from "./draftSchema";
import { hasValue, isEntryBlank, parseNumber, sumTrials } from "./entries";

/** The value as it was entered, in the measure type that it was entered in. */
export function describeValue(entry: DraftEntry, goal: Goal | undefined): string {
  if (!hasValue(entry)) return t("logSession.entry.noValue");
  const measure = findEntryMeasure(goal, entry);
  if (!measure) return t("common.updateApp");
  if (entry.trialOutcomes.length > 0) return describeTrials(sumTrials(entry));
  const { value, observedMinutes, stepResults, steps = goal?.steps } = entry;
  if (stepResults) return [describeSteps(stepResults), ...listStepLines(stepResults, steps)].join("\n");
  if (typeof value === "number")
    return describeEntry(measure, { value, trials: null, observedMinutes: parseNumber(observedMinutes) });
  return `${value} ${getUnitLabel(measure)}`.trim();
}

/** The start, duration and location, on one line. `startText` is the formatted start. */
export function describeSetting(
  { timer, durationMin, locationType }: SessionDraft,
  startText: string,
): string {
  const durationText =
    timer.status === "running"
      ? t("logSession.timer.timing")
      : t("sessions.minutes", { minutes: durationMin.trim() || "?" });
  return [startText, durationText, t(`labels.location.${locationType}`)].join(" · ");
}

export function describeEntries(draft: SessionDraft, goals: Goal[]): EntryText[] {
  return draft.entries
    .filter((entry) => !isEntryBlank(entry))
    .map((entry) => {
      const goal = goals.find(({ id }) => id === entry.goalId);
      return {
        goalTitle: getGoalTitle(goal),
        valueText: describeValue(entry, goal),
        note: entry.note,
      };
    });
}

/** Everything that was entered, as text that stays readable after access to the child has ended. */
export function describeDraft(draft: SessionDraft, goals: Goal[], startText: string): string {
  const entries = describeEntries(draft, goals);
  return formatSessionText({ ...draft, setting: describeSetting(draft, startText), entries });
}
