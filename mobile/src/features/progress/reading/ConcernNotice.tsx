import type { ReactNode } from "react";
import { Notice } from "../../../components/Notice";
import { t } from "../../../i18n";
import { AskTeamButton } from "./AskTeamButton";
import { findConcern, type AdvisedReading } from "./readingText";

export const CONCERN_TONES = { recentDrop: "warning", planReview: "neutral" } as const;

/** Tells of a recent drop, or suggests a talk about the plan. Renders nothing if neither applies. */
export function ConcernNotice({ progress }: { progress: AdvisedReading }): ReactNode {
  const concern = findConcern(progress);
  if (!concern) return null;
  return (
    <Notice
      tone={CONCERN_TONES[concern]}
      icon="chatbubbles-outline"
      message={t(`home.reading.${concern}Detail`)}
    >
      <AskTeamButton concern={concern} variant="plain" />
    </Notice>
  );
}
