import { LOCATION_LABELS, type Goal } from "@inchstones/core";
import { getUnitLabel } from "../../../format/numbers";
import { describeTrials, UNAVAILABLE_GOAL_TITLE } from "../../sessions/sessionLabels";
import type { DraftEntry, SessionDraft } from "./draftSchema";
import { hasValue, isEntryBlank, sumTrials } from "./entries";

/** The value as it was entered, in the measure type that it was entered in. */
export function describeValue(entry: DraftEntry, goal: Goal | undefined): string {
  if (!hasValue(entry)) return "No value";
  if (entry.trialOutcomes.length > 0) return describeTrials(sumTrials(entry));
  return `${entry.value} ${getUnitLabel({ measureType: entry.measureType ?? "count", unit: goal?.unit ?? "" })}`.trim();
}

export function describeEntry(entry: DraftEntry, goal: Goal | undefined): string {
  return `${describeValue(entry, goal)}\n${entry.note}`.trim();
}

/** When and where, on one line. `startText` is the formatted start. */
export function describeSetting(
  { timer, durationMin, locationType }: SessionDraft,
  startText: string,
): string {
  const durationText = timer.status === "running" ? "Timing" : `${durationMin.trim() || "?"} min`;
  return `${startText} · ${durationText} · ${LOCATION_LABELS[locationType]}`;
}

/** Everything that was entered, as text that stays readable after access to the child has ended. */
export function describeDraft(draft: SessionDraft, goals: Goal[], startText: string): string {
  const entryLines = draft.entries
    .filter((entry) => !isEntryBlank(entry))
    .map((entry) => {
      const goal = goals.find(({ id }) => id === entry.goalId);
      return `${goal?.title ?? UNAVAILABLE_GOAL_TITLE}: ${describeEntry(entry, goal)}`;
    });
  const lines = [
    describeSetting(draft, startText),
    ...entryLines,
    draft.rating && `Overall: ${draft.rating} of 5`,
    draft.whatHappened && `What happened: ${draft.whatHappened}`,
    draft.nextSteps && `Next steps: ${draft.nextSteps}`,
  ];
  return lines.filter(Boolean).join("\n");
}
