import type { Goal } from "@inchstones/core";
import { sendChangedFields } from "../../api/editConflicts";
import { useAccount } from "../../auth/AccountProvider";
import { useConflictChoice } from "../../components/ConflictProvider";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { resolveFieldConflict } from "../../hooks/useSaveChanges";
import { t } from "../../i18n";
import {
  buildFieldDescriptions,
  describeGoalScale,
  GOAL_SCALE_GROUP,
  type GoalValues,
} from "./goalConflicts";

/** Returns a function that saves `changes` to the goal that the user saw as `original`. */
export function useSaveGoal(
  childId: string,
): (original: Goal, changes: Partial<GoalValues>) => Promise<{ goal: Goal }> {
  const { client } = useAccount();
  const areas = useCareAreas();
  const requestChoice = useConflictChoice();
  const updateGoal = useEndpointMutation(childId, "updateGoal");

  async function chooseScale(ownGoal: Goal): Promise<"own" | "current" | undefined> {
    // A conflict's details omit a field that both edits changed to the same value.
    const { goal } = await client.callEndpoint("getGoal", { params: { id: ownGoal.id } });
    const choice = await requestChoice({
      label: t("goals.fields.measure"),
      ownText: describeGoalScale(ownGoal),
      currentText: describeGoalScale(goal),
      canKeepBoth: false,
    });
    return choice === "both" ? undefined : choice;
  }

  return (original, changes) => {
    const goal = { ...original, ...changes };
    return sendChangedFields<GoalValues, { goal: Goal }>(
      {
        original,
        values: goal,
        group: { ...GOAL_SCALE_GROUP, chooseVersion: () => chooseScale(goal) },
        sendChanges: (body) => updateGoal.mutateAsync({ params: { id: goal.id }, body }),
      },
      (conflict) => resolveFieldConflict(conflict, buildFieldDescriptions(goal, areas), requestChoice),
    );
  };
}
