import { LOCATION_LABELS, type SessionUpsert } from "@inchstones/core";
import { formatGoalValue, formatMinutes } from "../../format/numbers";
import type { SessionLabels } from "../../offline/outbox/kinds/session";
import {
  describeTrials,
  formatDateAndTime,
  getEntryMeasure,
  UNAVAILABLE_GOAL_TITLE,
} from "../sessions/sessionLabels";
import { formatSessionText } from "../sessions/sessionText";

/** Everything that the user entered for a session, as plain text. */
export function formatRevisionText(revision: SessionUpsert, labels: SessionLabels): string {
  const setting = [
    formatDateAndTime(revision.startedAt, labels.timeZone),
    formatMinutes(revision.durationMin),
    LOCATION_LABELS[revision.locationType],
  ].join(" · ");

  const entries = revision.entries.map((entry) => {
    const goal = labels.goals.find(({ id }) => id === entry.goalId);
    const trialsText = entry.trials ? ` (${describeTrials(entry.trials)})` : "";
    return {
      goalTitle: goal?.title ?? UNAVAILABLE_GOAL_TITLE,
      valueText: formatGoalValue(getEntryMeasure(goal, entry), entry.value) + trialsText,
      note: entry.note,
    };
  });

  return formatSessionText({ ...revision, setting, entries });
}
