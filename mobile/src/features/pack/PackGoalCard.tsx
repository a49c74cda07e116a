import type { Language } from "@inchstones/core";
import { memo, type ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { GoalChart } from "../../components/charts/GoalChart";
import { Notice } from "../../components/Notice";
import { GoalHeadline } from "../progress/GoalHeadline";
import { GoalProgressCard } from "../progress/GoalProgressCard";
import { ParagraphList } from "../progress/ParagraphList";
import { useOpenSession } from "../sessions/useOpenSession";
import type { PackGoal } from "./packGoals";

interface PackGoalCardProps {
  packGoal: PackGoal;
  language?: Language;
}

/** A goal as it will be printed, so its chart offers no choice of lines. */
export const PackGoalCard = memo(function PackGoalCard({ packGoal, language }: PackGoalCardProps): ReactNode {
  const { chart, wording, concern, tags, headline, range, sentence, notes, comments = [] } = packGoal;
  const openSession = useOpenSession(chart.goal.childId);
  return (
    <GoalProgressCard item={packGoal}>
      {wording.length > 0 && <AppText variant="small">{wording.join("\n")}</AppText>}
      {concern ? <Notice tone="warning" icon="chatbubbles-outline" message={concern} /> : null}
      <GoalHeadline tags={tags} headline={headline} />
      <AppText variant="small" tone="neutral">
        {range}
      </AppText>
      <GoalChart data={chart} canChooseSplit={false} language={language} onPressPoint={openSession} />
      <AppText variant="small">{sentence}</AppText>
      {notes.length > 0 && (
        <AppText variant="small" tone="neutral">
          {notes.join(" ")}
        </AppText>
      )}
      <ParagraphList paragraphs={comments} />
    </GoalProgressCard>
  );
});
