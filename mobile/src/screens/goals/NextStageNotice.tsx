import { listStages, type Goal } from "@inchstones/core";
import type { ReactNode } from "react";
import { Notice } from "../../components/Notice";
import { t } from "../../i18n";

/** Names the goal that a new stage follows, or the stage that someone else has added meanwhile. */
export function NextStageNotice({ previousGoal, goals }: { previousGoal: Goal; goals: Goal[] }): ReactNode {
  const addedStage = listStages(goals, previousGoal).find(
    ({ previousGoalId }) => previousGoalId === previousGoal.id,
  );
  return (
    <Notice
      icon="trending-up"
      tone={addedStage ? "warning" : "neutral"}
      title={t("goals.stages.editorTitle")}
      message={
        addedStage
          ? t("goals.stages.alreadyAdded", { title: addedStage.title })
          : t("goals.stages.editorMessage", { title: previousGoal.title })
      }
    />
  );
}
