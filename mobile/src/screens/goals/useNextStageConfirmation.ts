import { listStages, type Goal } from "@inchstones/core";
import { useAccount } from "../../auth/AccountProvider";
import { useConfirm } from "../../components/ConfirmProvider";
import { t } from "../../i18n";

/** Returns a function that asks before a goal gets a second next stage. It resolves to whether to add it. */
export function useNextStageConfirmation(): (previousGoal: Goal, newGoalId: string) => Promise<boolean> {
  const { client } = useAccount();
  const requestConfirmation = useConfirm();

  return async (previousGoal, newGoalId) => {
    // The cached list lacks a stage that was added while the form was open.
    const { goals } = await client.callEndpoint("listGoals", { params: { id: previousGoal.childId } });
    const otherGoals = goals.filter(({ id }) => id !== newGoalId);
    const addedStage = listStages(otherGoals, previousGoal).find(
      ({ previousGoalId }) => previousGoalId === previousGoal.id,
    );
    if (!addedStage) return true;
    return requestConfirmation({
      title: t("goals.stages.duplicateTitle"),
      message: t("goals.stages.duplicateMessage", { title: addedStage.title }),
      confirmLabel: t("goals.stages.duplicateConfirm"),
    });
  };
}
