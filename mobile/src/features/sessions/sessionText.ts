import { t } from "../../i18n";

export interface EntryText {
  goalTitle: string;
  valueText: string;
  note: string;
}

interface SessionTextParts {
  /** The start, duration and location, on one line. */
  setting: string;
  entries: EntryText[];
  rating: number | null;
  whatHappened: string;
  nextSteps: string;
}

/** A draft or an unsent session as plain text, in the order of the form. */
export function formatSessionText({
  setting,
  entries,
  rating,
  whatHappened,
  nextSteps,
}: SessionTextParts): string {
  const lines = [
    setting,
    ...entries.flatMap(({ goalTitle, valueText, note }) => [
      t("common.labeledValue", { label: goalTitle, value: valueText }),
      note.trim(),
    ]),
    rating && t("sessions.text.overall", { rating }),
    whatHappened && t("sessions.text.whatHappened", { text: whatHappened }),
    nextSteps && t("sessions.text.nextSteps", { text: nextSteps }),
  ];
  return lines.filter(Boolean).join("\n");
}
