import type { Goal } from "@inchstones/core";
import { hasKnownMeasure } from "../../api/knownMeasures";
import { t } from "../../i18n";
import { describeEntry } from "../sessions/sessionLabels";
import type { SessionDraft } from "./draftSchema";
import { findMeasurement, hasStaleMeasure } from "./entries";

// A session's text is shared with everyone who can see all of its entries. A summary line that outlived its entry
// would therefore show that goal to people outside its area, so each line follows its entry.

/** One line for each entry that has a value, by goal id. */
function buildSummaryLines({ entries }: Pick<SessionDraft, "entries">, goals: Goal[]): Map<string, string> {
  const lines = new Map<string, string>();
  for (const entry of entries) {
    const goal = goals.find(({ id }) => id === entry.goalId);
    if (!goal || !hasKnownMeasure(goal) || hasStaleMeasure(entry, goal)) continue;
    const measurement = findMeasurement(entry, goal);
    if (measurement)
      lines.set(
        goal.id,
        t("common.labeledValue", { label: goal.title, value: describeEntry(goal, measurement) }),
      );
  }
  return lines;
}

export function listMissingSummaryLines(draft: SessionDraft, goals: Goal[]): string[] {
  return [...buildSummaryLines(draft, goals).values()].filter((line) => !draft.whatHappened.includes(line));
}

export function appendSummary(draft: SessionDraft, goals: Goal[]): SessionDraft {
  const paragraphs = [draft.whatHappened.trimEnd(), listMissingSummaryLines(draft, goals).join("\n")];
  return { ...draft, whatHappened: `${paragraphs.filter(Boolean).join("\n\n")}\n` };
}

/** Rewrites or removes each summary line of `previous` whose entry has changed in `draft`. */
export function syncSummary(previous: SessionDraft, draft: SessionDraft, goals: Goal[]): SessionDraft {
  if (previous.entries === draft.entries || draft.whatHappened === "") return draft;
  const goalIdsByLine = new Map([...buildSummaryLines(previous, goals)].map(([id, line]) => [line, id]));
  const currentLines = buildSummaryLines(draft, goals);
  const lines = draft.whatHappened.split("\n").flatMap((line) => {
    const goalId = goalIdsByLine.get(line);
    return goalId ? (currentLines.get(goalId) ?? []) : line;
  });
  return { ...draft, whatHappened: lines.join("\n") };
}
