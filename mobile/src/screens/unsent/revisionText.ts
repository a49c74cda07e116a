import { LOCATION_LABELS, type EntryInput, type SessionUpsert } from "@inchstones/core";
import { formatDate, formatTime } from "../../format/dates";
import { formatGoalValue, formatMinutes } from "../../format/numbers";
import type { SessionLabels } from "../../offline/queue/queuedSession";

function formatEntry(
  { goalId, value, note, trials, measureType }: EntryInput,
  labels: SessionLabels,
): string {
  const goal = labels.goals.find(({ id }) => id === goalId);
  const measure = { measureType: measureType ?? goal?.measureType ?? "count", unit: goal?.unit ?? "" };
  const tally = trials
    ? ` (${trials.independent} independent, ${trials.prompted} prompted, ${trials.missed} missed)`
    : "";
  return `${goal?.title ?? "Goal"}: ${formatGoalValue(measure, value)}${tally}\n${note}`.trim();
}

/** Everything that the user entered for a session, as plain text. */
export function formatRevisionText(revision: SessionUpsert, labels: SessionLabels): string {
  const { startedAt, whatHappened, nextSteps } = revision;
  const details = [
    `${formatDate(startedAt, labels.timeZone)}, ${formatTime(startedAt, labels.timeZone)}`,
    formatMinutes(revision.durationMin),
    LOCATION_LABELS[revision.locationType],
  ];
  const lines = [
    details.join(" · "),
    whatHappened && `What happened: ${whatHappened}`,
    ...revision.entries.map((entry) => formatEntry(entry, labels)),
    `Overall: ${revision.rating} of 5`,
    nextSteps && `Next steps: ${nextSteps}`,
  ];
  return lines.filter(Boolean).join("\n");
}
