import type { Goal, NewGoal } from "@inchstones/core";
import { upperFirst } from "es-toolkit";
import { formatDate } from "../../format/dates";
import { describeMaintenance } from "../../format/progress";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useSaveChanges } from "../../hooks/useSaveChanges";

type GoalValues = NewGoal & Pick<Goal, "status">;

/** Returns a function that saves `changes` to the goal that the user saw as `original`. */
export function useSaveGoal(
  childId: string,
): (original: Goal, changes: Partial<GoalValues>) => Promise<{ goal: Goal }> {
  const areas = useCareAreas();
  const updateGoal = useEndpointMutation(childId, "updateGoal");
  const saveChanges = useSaveChanges<GoalValues>({
    areaKey: {
      label: "Care area",
      formatValue: (key) => areas.find((area) => area.key === key)?.plainName ?? key,
    },
    title: { label: "Title" },
    description: { label: "Description", isMultiline: true },
    measureType: { label: "How it is measured", formatValue: upperFirst },
    unit: { label: "What is counted" },
    ratingLabels: {
      label: "Words for each rating",
      formatValue: (labels) => labels.map((label, index) => `${index + 1}: ${label}`).join("\n"),
    },
    baseline: { label: "Baseline" },
    target: { label: "Target" },
    staysAtOrBelow: { label: "The aim", formatValue: (value) => upperFirst(describeMaintenance(value)) },
    targetDate: { label: "Target date", formatValue: formatDate },
    status: { label: "Status", formatValue: upperFirst },
  });

  return (original, changes) =>
    saveChanges({
      original,
      values: { ...original, ...changes },
      sendChanges: (body) => updateGoal.mutateAsync({ params: { id: original.id }, body }),
    });
}
