import type { SessionUpsert } from "@inchstones/core";
import { formatMinutes } from "../../format/numbers";
import { t } from "../../i18n";
import type { SessionLabels } from "../../offline/outbox/kinds/session";
import {
  describeEntry,
  formatDateAndTime,
  findEntryMeasure,
  getGoalTitle,
  listStepLines,
} from "../sessions/sessionLabels";
import { formatSessionText } from "../sessions/sessionText";

/** Everything that the user entered for a session, as plain text. */
export function formatRevisionText(revision: SessionUpsert, labels: SessionLabels): string {
  const setting = [
    formatDateAndTime(revision.startedAt, labels.timeZone),
    formatMinutes(revision.durationMin),
    t(`labels.location.${revision.locationType}`),
  ].join(" · ");

  const entries = revision.entries.map((entry) => {
    const goal = labels.goals.find(({ id }) => id === entry.goalId);
    const measure = findEntryMeasure(goal, entry);
    const valueText = measure ? describeEntry(measure, entry) : t("common.updateApp");
    return {
      goalTitle: getGoalTitle(goal),
      valueText: [valueText, ...listStepLines(entry.stepResults, goal?.steps)].join("\n"),
      note: entry.note,
    };
  });

  return formatSessionText({ ...revision, setting, entries });
}
