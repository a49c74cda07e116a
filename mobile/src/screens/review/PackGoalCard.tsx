import { memo, type ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { GoalChart } from "../../components/charts/GoalChart";
import { Notice } from "../../components/Notice";
import { GoalHeadline } from "../../features/progress/GoalHeadline";
import { GoalProgressCard } from "../../features/progress/GoalProgressCard";
import { useOpenSession } from "../../features/sessions/useOpenSession";
import type { PackGoal } from "./packGoals";

/** A goal as it will be printed, so its chart offers no choice of lines. */
export const PackGoalCard = memo(function PackGoalCard({ packGoal }: { packGoal: PackGoal }): ReactNode {
  const { chart, wording, concern, tags, headline, range, sentence, notes } = packGoal;
  const openSession = useOpenSession(chart.goal.childId);
  return (
    <GoalProgressCard item={packGoal}>
      {wording.length > 0 && <AppText variant="small">{wording.join("\n")}</AppText>}
      {concern ? <Notice tone="warning" icon="chatbubbles-outline" message={concern} /> : null}
      <GoalHeadline tags={tags} headline={headline} />
      <AppText variant="small" tone="neutral">
        {range}
      </AppText>
      <GoalChart data={chart} canChooseSplit={false} onPressPoint={openSession} />
      <AppText variant="small">{sentence}</AppText>
      {notes.length > 0 && (
        <AppText variant="small" tone="neutral">
          {notes.join(" ")}
        </AppText>
      )}
    </GoalProgressCard>
  );
});
