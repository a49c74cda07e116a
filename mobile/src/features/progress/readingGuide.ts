import { MIN_VERDICT_ENTRIES } from "@inchstones/core";
import { t } from "../../i18n";
import type { Paragraph } from "./ParagraphList";

const TOPICS = ["overall", "certainty", "recentDrop", "trend", "split", "percent", "aim"] as const;

export function buildReadingGuide(): Paragraph[] {
  return TOPICS.map((topic) => ({
    heading: t(`progress.guide.${topic}.heading`),
    text: t(`progress.guide.${topic}.text`, { minimum: MIN_VERDICT_ENTRIES }),
  }));
}
